import {ALL_SYMBOLS, CURRENCIES} from '@exchange/core/assets';
import {PROVIDER_METHODS} from '@exchange/core/pricing';
import {stillUnderWay} from '../accounts/deletion.js';
import {IDEMPOTENCY_HEADERS, idempotent} from '../platform/idempotency.js';
import {ID_PARAMS, PAGE_QUERY, pageOf} from '../platform/paging.js';
import {DECIMAL, created, object, page, replies} from '../platform/schemas.js';
import {createArrivals} from './arrivals.js';
import {ENTER_COST, createDepositCosts} from './depositCosts.js';
import {
  DEPOSIT,
  DEPOSIT_COLUMNS,
  DEPOSIT_STATUSES,
  depositOf,
} from './depositRows.js';
import {createFiatDeposits} from './fiatDeposits.js';

const NEW_DEPOSIT = {
  summary: 'Start a deposit by card or e-wallet',
  headers: IDEMPOTENCY_HEADERS,
  body: object({
    asset: {enum: CURRENCIES},
    amount: DECIMAL,
    method: {enum: PROVIDER_METHODS},
  }),
  response: created(DEPOSIT),
};

const DEPOSIT_LIST = {
  summary: 'List deposits of cash and coins',
  querystring: object(
    {},
    {
      ...PAGE_QUERY,
      asset: {enum: ALL_SYMBOLS},
      status: {enum: DEPOSIT_STATUSES},
    },
  ),
  response: replies(page(DEPOSIT)),
};

const oneDeposit = summary => ({
  schema: {summary, params: ID_PARAMS, response: replies(DEPOSIT)},
});

export function setUpFunding(
  app,
  {db, clock, tellUser, accounts, notifications, ledger, market, payments},
) {
  const deposits = createFiatDeposits({
    db,
    clock,
    ledger,
    market,
    notifications,
    tellUser,
    payments,
  });
  const {enterCost, ...costs} = createDepositCosts({db, market, tellUser});

  ledger.expectPostings({
    subject: 'completed deposit',
    types: ['deposit'],
    expected: `SELECT user_id, 'deposit', id, '' FROM deposits WHERE status = 'completed'`,
  });
  accounts.onDeletion(async (tx, userId) => {
    const unfinished = await tx.one(
      `SELECT id FROM deposits WHERE user_id = $1 AND status = 'pending' LIMIT 1`,
      [userId],
    );
    if (unfinished)
      throw stillUnderWay(
        'A deposit is still under way. Cancel it in History or wait for it to finish.',
      );
  });

  app.post(
    '/deposits',
    {config: {access: 'trader'}, schema: NEW_DEPOSIT},
    idempotent(deposits.create),
  );

  app.get('/deposits', {schema: DEPOSIT_LIST}, async ({user, query}) => {
    const {asset = null, status = null, cursor = null, limit} = query;
    const rows = await db.query(
      `SELECT ${DEPOSIT_COLUMNS} FROM deposits
       WHERE user_id = $1 AND ($2::text IS NULL OR asset = $2)
         AND ($3::text IS NULL OR status = $3) AND ($4::uuid IS NULL OR id < $4)
       ORDER BY id DESC LIMIT $5`,
      [user.id, asset, status, cursor, limit + 1],
    );
    return pageOf(await payments.attach(db, rows.map(depositOf)), limit);
  });

  app.get('/deposits/:id', oneDeposit('One deposit'), ({user, params}) =>
    deposits.find(db, user.id, params.id),
  );

  app.patch('/deposits/:id', {schema: ENTER_COST}, ({user, params, body}) =>
    enterCost(user.id, params.id, body),
  );

  app.post(
    '/deposits/:id/cancel',
    oneDeposit('Cancel a deposit that is not yet paid'),
    ({user, params}) => deposits.cancel(user.id, params.id),
  );

  return {
    takeOver: deposits.takeOver,
    giveTo: deposits.giveTo,
    /** The `{id, txHash}` of those of these deposits that came by a chain. */
    txHashesOf: (source, userId, ids) =>
      source.query(
        `SELECT id, provider_ref AS tx_hash FROM deposits
         WHERE user_id = $1 AND id = ANY($2::uuid[]) AND method = 'crypto'`,
        [userId, ids],
      ),
    ...costs,
    ...createArrivals({clock, tellUser, ledger, market, notifications}),
  };
}
