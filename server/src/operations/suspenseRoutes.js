import {CRYPTO_SYMBOLS} from '@exchange/core/assets';
import {Decimal} from '@exchange/core/money';
import {invalid} from '../platform/errors.js';
import {ID_PARAMS, PAGE_QUERY, pageOf} from '../platform/paging.js';
import {
  BOOLEAN,
  INSTANT,
  STRING,
  UUID,
  nullable,
  object,
  page,
  replies,
} from '../platform/schemas.js';
import {forTreasury} from '../platform/staffRoute.js';
import {createRecovery} from './recovery.js';

const SUSPENSE_ITEM = object({
  id: UUID,
  reference: STRING,
  reason: STRING,
  userId: nullable(UUID),
  asset: STRING,
  amount: STRING,
  source: STRING,
  method: nullable(STRING),
  createdAt: INSTANT,
  resolvedAt: nullable(INSTANT),
  resolution: nullable(STRING),
});

const CHARGEBACK = object({
  id: UUID,
  reference: STRING,
  paymentId: nullable(UUID),
  userId: nullable(UUID),
  amount: STRING,
  currency: STRING,
  isLoss: BOOLEAN,
  recovered: STRING,
  createdAt: INSTANT,
});

const pagesOf = item => ({
  querystring: object({}, PAGE_QUERY),
  response: replies(page(item)),
});

const RESOLUTION = {
  params: ID_PARAMS,
  body: object(
    {outcome: {enum: ['returned', 'credited']}},
    {userId: ID_PARAMS.properties.id},
  ),
  response: replies(SUSPENSE_ITEM),
};

/** Cash gets its two places, and is not rounded: a sum that Skrill converted can have more. */
function viewOf(row) {
  const amount = Decimal(row.amount);
  const leastPlaces = CRYPTO_SYMBOLS.includes(row.asset) ? 0 : 2;
  const places = Math.max(leastPlaces, amount.decimalPlaces());
  return {...row, amount: amount.toFixed(places)};
}

/** Money that staff must look into: what credits nobody yet, and what was taken back. */
export function addSuspenseRoutes(
  app,
  {db, ledger, market, payments, funding, custody, trading},
) {
  const recover = createRecovery({
    db,
    ledger,
    market,
    payments,
    custody,
    trading,
  });
  const creditors = {provider: funding.giveTo, chain: custody.giveTo};
  const credit = (tx, item, user) => creditors[item.source](tx, item, user);

  const pageFrom =
    list =>
    async ({query}) =>
      pageOf((await list(query)).map(viewOf), query.limit);

  app.get(
    '/ops/chargebacks',
    forTreasury('List chargebacks', pagesOf(CHARGEBACK)),
    pageFrom(payments.chargebacks.list),
  );

  app.post(
    '/ops/chargebacks/:id/recover',
    forTreasury('Take what a chargeback lost from its frozen account', {
      params: ID_PARAMS,
      response: replies(CHARGEBACK),
    }),
    async ({params}) => viewOf(await recover(params.id)),
  );

  app.get(
    '/ops/suspense',
    forTreasury('List money that credits nobody yet', pagesOf(SUSPENSE_ITEM)),
    pageFrom(payments.suspense.listUnresolved),
  );

  app.post(
    '/ops/suspense/:id/resolve',
    forTreasury(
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
