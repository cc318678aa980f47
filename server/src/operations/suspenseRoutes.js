import {CRYPTO_SYMBOLS} from '@exchange/core/assets';
import {Decimal} from '@exchange/core/money';
import {invalid} from '../platform/errors.js';
import {ID_PARAMS, PAGE_QUERY, pageOf} from '../platform/paging.js';
import {object} from '../platform/schemas.js';
import {forStaff} from '../platform/staffRoute.js';

const LIST = {querystring: object({}, PAGE_QUERY)};

const RESOLUTION = {
  params: ID_PARAMS,
  body: object(
    {outcome: {enum: ['returned', 'credited']}},
    {userId: ID_PARAMS.properties.id},
  ),
};

/** Cash gets its two places, and is not rounded: a sum that Skrill converted can have more. */
function viewOf(row) {
  const amount = Decimal(row.amount);
  const leastPlaces = CRYPTO_SYMBOLS.includes(row.asset) ? 0 : 2;
  const places = Math.max(leastPlaces, amount.decimalPlaces());
  return {...row, amount: amount.toFixed(places)};
}

/** Money that staff must look into: what credits nobody yet, and what was taken back. */
export function addSuspenseRoutes(app, {db, payments, funding, custody}) {
  const creditors = {provider: funding.giveTo, chain: custody.giveTo};
  const credit = (tx, item, user) => creditors[item.source](tx, item, user);

  async function list(table, condition, {cursor = null, limit}) {
    const rows = await db.query(
      `SELECT * FROM ${table} WHERE ${condition} AND ($1::uuid IS NULL OR id < $1)
       ORDER BY id DESC LIMIT $2`,
      [cursor, limit + 1],
    );
    return pageOf(rows.map(viewOf), limit);
  }

  app.get('/ops/chargebacks', forStaff('List chargebacks', LIST), ({query}) =>
    list('chargebacks', 'true', query),
  );

  app.get(
    '/ops/suspense',
    forStaff('List money that credits nobody yet', LIST),
    ({query}) => list('suspense_items', 'resolution IS NULL', query),
  );

  app.post(
    '/ops/suspense/:id/resolve',
    forStaff(
      'Record that held money was returned, or credit it to a user',
      RESOLUTION,
    ),
    async ({params, body: {outcome, userId}}) => {
      if ((outcome === 'credited') !== Boolean(userId)) {
        throw invalid(
          'Give a user id to credit the money, and none to return it.',
          'userId',
        );
      }
      return viewOf(
        await payments.suspense.resolve(params.id, {userId, credit}),
      );
    },
  );
}
