import {ALERT_DIRECTIONS} from '@exchange/core/alerts';
import {PAIR, POSITIVE_PRICE} from '../market/schemas.js';
import {PAGE_QUERY} from '../platform/paging.js';
import {
  BOOLEAN,
  INSTANT,
  STRING,
  UUID,
  choice,
  nullable,
  object,
} from '../platform/schemas.js';

export const TERMS = {
  pair: PAIR,
  direction: choice(ALERT_DIRECTIONS),
  price: POSITIVE_PRICE,
};

export const ALERT = object({
  id: UUID,
  userId: UUID,
  ...TERMS,
  active: BOOLEAN,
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
