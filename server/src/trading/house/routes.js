import {roundAmount, roundFiat} from '@exchange/core/money';
import {SIDES} from '@exchange/core/pricing';
import {
  DECIMAL,
  INSTANT,
  INTEGER,
  STRING,
  assertAmount,
  choice,
  created,
  listOf,
  nullable,
  object,
  replies,
  text,
} from '../../platform/schemas.js';
import {forRoles, forTreasury} from '../../platform/staffRoute.js';
import {ORDER_FIELDS} from '../schemas.js';
import {fillsAfter, recordHedge} from './books.js';
import {POSITION_ASSETS} from './position.js';

const POSITION = object({
  asset: choice(POSITION_ASSETS),
  position: STRING,
  valueEur: nullable(STRING),
  resultEur: nullable(STRING),
  feesEur: DECIMAL,
  maxPosition: DECIMAL,
});

const HEDGE_FIELDS = {
  asset: choice(POSITION_ASSETS),
  side: choice(SIDES),
  amount: DECIMAL,
  totalEur: DECIMAL,
  reference: {...text(200), pattern: '\\S'},
};

const FILLS = {
  querystring: object(
    {},
    {
      cursor: {type: 'string', pattern: '^\\d{1,15}$', default: '0'},
      limit: {type: 'integer', minimum: 1, maximum: 1000, default: 100},
    },
  ),
  response: replies(
    object({
      items: listOf(object({number: INTEGER, ...ORDER_FIELDS})),
      nextCursor: STRING,
    }),
  ),
};

const forReaders = forRoles('metrics', 'treasury');

export function addHouseRoutes(app, {db, clock, position}) {
  app.get(
    '/ops/position',
    forReaders('What the house is long or short of', {
      response: replies(object({items: listOf(POSITION)})),
    }),
    async () => ({items: await position.report()}),
  );

  app.post(
    '/ops/hedges',
    forTreasury('Record a trade made elsewhere; safe to repeat', {
      body: object(HEDGE_FIELDS),
      response: created(object({...HEDGE_FIELDS, createdAt: INSTANT})),
    }),
    async ({body}, reply) => {
      assertAmount(body);
      assertAmount({asset: 'EUR', amount: body.totalEur}, 'totalEur');
      const given = {
        ...body,
        amount: roundAmount(body.amount, body.asset),
        totalEur: roundFiat(body.totalEur),
        reference: body.reference.trim(),
      };
      const {hedge, isNew} = await db.transaction(tx =>
        recordHedge(tx, given, new Date(clock.now())),
      );
      await position.refresh();
      reply.code(isNew ? 201 : 200);
      return hedge;
    },
  );

  // The feed has no end, so the last page has a cursor too.
  app.get(
    '/ops/fills',
    forReaders('Every fill, oldest first, for a hedging program', FILLS),
    async ({query: {cursor, limit}}) => {
      await position.refresh();
      const items = await fillsAfter(db, cursor, limit);
      return {items, nextCursor: String(items.at(-1)?.number ?? cursor)};
    },
  );
}
