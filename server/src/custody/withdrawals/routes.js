import {ALL_SYMBOLS} from '@exchange/core/assets';
import {readCode} from '@exchange/core/withdrawals';
import {walletsOf} from '../../payments/wallets.js';
import {invalid} from '../../platform/errors.js';
import {IDEMPOTENCY_HEADERS, idempotent} from '../../platform/idempotency.js';
import {ID_PARAMS, PAGE_QUERY, pageOf} from '../../platform/paging.js';
import {
  STRING,
  choice,
  created,
  listOf,
  object,
  page,
  replies,
  text,
} from '../../platform/schemas.js';
import {COLUMNS, findWithdrawal, withdrawalOf} from './rows.js';
import {LIMITS, NEW_WITHDRAWAL, WITHDRAWAL} from './schemas.js';

const ASSET = choice(ALL_SYMBOLS);
const WALLETS = object({
  items: listOf(object({method: STRING, email: STRING})),
});

const forOne = (summary, schema) => ({
  schema: {
    summary,
    params: ID_PARAMS,
    response: replies(WITHDRAWAL),
    ...schema,
  },
});
const ownedBy = ({user, params}) => ({id: params.id, userId: user.id});

export function addWithdrawalRoutes(
  app,
  {db, requests, codes, decisions, limits},
) {
  // Not for traders only: a user frozen since must still learn of the first result.
  app.post(
    '/withdrawals',
    {
      schema: {
        summary:
          'Request a withdrawal, approved by password or by biometric signature',
        headers: IDEMPOTENCY_HEADERS,
        body: NEW_WITHDRAWAL,
        response: created(WITHDRAWAL),
      },
    },
    idempotent(requests.submit),
  );

  app.get(
    '/withdrawals',
    {
      schema: {
        summary: 'List withdrawals',
        querystring: object({}, {...PAGE_QUERY, asset: ASSET}),
        response: replies(page(WITHDRAWAL)),
      },
    },
    async ({user, query: {asset = null, cursor = null, limit}}) => {
      const rows = await db.query(
        `SELECT ${COLUMNS} FROM withdrawals
         WHERE user_id = $1 AND ($2::text IS NULL OR asset = $2) AND ($3::uuid IS NULL OR id < $3)
         ORDER BY id DESC LIMIT $4`,
        [user.id, asset, cursor, limit + 1],
      );
      return pageOf(rows.map(withdrawalOf), limit);
    },
  );

  app.get('/withdrawals/:id', forOne('One withdrawal'), async request =>
    withdrawalOf(await findWithdrawal(db, ownedBy(request))),
  );

  app.post(
    '/withdrawals/:id/confirm',
    forOne('Confirm a new destination with the code from the e-mail', {
      body: object({code: text(100)}),
    }),
    async request => {
      const {code, error} = readCode(request.body.code);
      if (error) throw invalid(error, 'code');
      return withdrawalOf(await codes.confirm(ownedBy(request), code));
    },
  );

  app.post(
    '/withdrawals/:id/cancel',
    forOne('Cancel a withdrawal that staff have not released'),
    async request => withdrawalOf(await decisions.cancel(ownedBy(request))),
  );

  app.get(
    '/withdrawal-limits',
    {
      schema: {
        summary: 'How much of an asset can leave, and when the rest is free',
        querystring: object({}, {asset: {...ASSET, default: 'EUR'}}),
        response: replies(LIMITS),
      },
    },
    ({user, query}) => limits.limitsOf(db, user.id, query.asset),
  );

  app.get(
    '/payout-wallets',
    {
      schema: {
        summary: 'The e-wallets that cash can be withdrawn to',
        response: replies(WALLETS),
      },
    },
    async ({user}) => ({items: await walletsOf(db, user.id)}),
  );
}
