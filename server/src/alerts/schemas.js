import {ALERT_DIRECTIONS, MOVE_WINDOWS} from '@exchange/core/alerts';
import {PAIR, POSITIVE_PRICE} from '../market/schemas.js';
import {PAGE_QUERY} from '../platform/paging.js';
import {
  BOOLEAN,
  DECIMAL,
  INSTANT,
  STRING,
  UUID,
  choice,
  nullable,
  object,
} from '../platform/schemas.js';

const WINDOW = choice(Object.keys(MOVE_WINDOWS));
const SUBJECT = {pair: PAIR, direction: choice(ALERT_DIRECTIONS)};
const SWITCHES = {repeat: BOOLEAN, email: BOOLEAN};

const OPTIONS = {
  price: POSITIVE_PRICE,
  movePct: {anyOf: [{type: 'number'}, DECIMAL]},
  within: WINDOW,
  ...SWITCHES,
};

export const NEW_ALERT = object(SUBJECT, OPTIONS);
export const CHANGES = object({}, {...SUBJECT, ...OPTIONS, active: BOOLEAN});

export const ALERT = object({
  id: UUID,
  userId: UUID,
  ...SUBJECT,
  price: nullable(STRING),
  movePct: nullable({type: 'number'}),
  within: nullable(WINDOW),
  ...SWITCHES,
  active: BOOLEAN,
  phase: choice(['watching', 'returning', 'resting']),
  triggeredAt: nullable(INSTANT),
  triggeredPrice: nullable(STRING),
  createdAt: INSTANT,
});

/** A cursor is an id, which ends in "-active" among the active alerts. */
export const LIST_QUERY = object(
  {},
  {
    ...PAGE_QUERY,
    cursor: {
      ...STRING,
      pattern: PAGE_QUERY.cursor.pattern.replace(/\$$/, () => '(-active)?$'),
    },
  },
);
