import {MAX_PASSWORD_LENGTH} from '@exchange/core/accounts';
import {MAX_ADDRESS_TEXT_LENGTH} from '@exchange/core/addresses';
import {ALL_SYMBOLS, CRYPTO_SYMBOLS} from '@exchange/core/assets';
import {PAYOUT_METHODS} from '@exchange/core/withdrawals';
import {walletsOf} from '../payments/wallets.js';
import {IDEMPOTENCY_HEADERS, idempotent} from '../platform/idempotency.js';
import {notFound, wrongPassword} from '../platform/errors.js';
import {ID_PARAMS, PAGE_QUERY, pageOf} from '../platform/paging.js';
import {DECIMAL, nullable, object, text} from '../platform/schemas.js';
import {withdrawalOf} from './withdrawalRows.js';

const PASSWORD = text(MAX_PASSWORD_LENGTH);

const NEW_WITHDRAWAL = {
  summary:
    'Request a withdrawal, confirmed by password or by biometric signature',
  headers: IDEMPOTENCY_HEADERS,
  body: {
    ...object(
      {asset: {enum: ALL_SYMBOLS}, amount: DECIMAL},
      {
        address: text(MAX_ADDRESS_TEXT_LENGTH),
        memo: nullable(text(1000)),
        method: {enum: [...PAYOUT_METHODS, 'crypto']},
        password: PASSWORD,
        challenge: text(100),
        signature: text(1400),
        checkOnly: {
          type: 'boolean',
          description:
            'Return the withdrawal made with this key or, if there is none, void the key',
        },
      },
    ),
    dependencies: {signature: ['challenge']},
  },
};

export function addDepositRoutes(app, {pool}) {
  app.get(
    '/deposit-addresses/:asset',
    {
      config: {access: 'trader'},
      schema: {
        summary: 'Where to send this coin',
        params: object({asset: {enum: CRYPTO_SYMBOLS}}),
      },
    },
    ({user, params}) => pool.addressFor(user.id, params.asset),
  );
}

export function addWithdrawalRoutes(app, {db, requests}) {
  // Not for traders only: a user frozen since must still learn of the first result.
  app.post(
    '/withdrawals',
    {schema: NEW_WITHDRAWAL},
    idempotent(requests.submit),
  );

  app.get(
    '/withdrawals',
    {
      schema: {
        summary: 'List withdrawals',
        querystring: object({}, {...PAGE_QUERY, asset: {enum: ALL_SYMBOLS}}),
      },
    },
    async ({user, query: {asset = null, cursor = null, limit}}) => {
      const rows = await db.query(
        `SELECT * FROM withdrawals
         WHERE user_id = $1 AND ($2::text IS NULL OR asset = $2) AND ($3::uuid IS NULL OR id < $3)
         ORDER BY id DESC LIMIT $4`,
        [user.id, asset, cursor, limit + 1],
      );
      return pageOf(rows.map(withdrawalOf), limit);
    },
  );

  app.get(
    '/withdrawals/:id',
    {schema: {summary: 'One withdrawal', params: ID_PARAMS}},
    async ({user, params}) => {
      const row = await db.one(
        'SELECT * FROM withdrawals WHERE user_id = $1 AND id = $2',
        [user.id, params.id],
      );
      if (!row) throw notFound('withdrawal');
      return withdrawalOf(row);
    },
  );

  app.get(
    '/payout-wallets',
    {schema: {summary: 'The e-wallets that cash can be withdrawn to'}},
    async ({user}) => {
      const wallets = await walletsOf(db, user.id);
      return {items: wallets.map(({method, email}) => ({method, email}))};
    },
  );
}

export function addBiometricRoutes(app, {accounts, biometricKeys}) {
  app.get(
    '/biometric-key',
    {schema: {summary: 'Whether this sign-in has a biometric key'}},
    async ({sessionId}) => ({
      enrolled: await biometricKeys.isEnrolled(sessionId),
    }),
  );

  app.put(
    '/biometric-key',
    {
      schema: {
        summary: 'Let this device’s biometric key confirm withdrawals',
        body: object({publicKey: text(1400), password: PASSWORD}),
      },
    },
    async ({user, sessionId, body}) => {
      if (!(await accounts.checkPassword(user.id, body.password))) {
        throw wrongPassword();
      }
      await biometricKeys.enrol(sessionId, body.publicKey);
      return {enrolled: true};
    },
  );

  app.post(
    '/biometric-key/challenge',
    {schema: {summary: 'A one-time challenge to sign with a withdrawal'}},
    ({sessionId}) => biometricKeys.newChallenge(sessionId),
  );
}
