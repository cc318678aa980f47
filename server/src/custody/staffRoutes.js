import {CRYPTO_SYMBOLS} from '@exchange/core/assets';
import {
  BOOLEAN,
  DECIMAL,
  INSTANT,
  INTEGER,
  STRING,
  UUID,
  listOf,
  nullable,
  object,
  replies,
  text,
} from '../platform/schemas.js';
import {forChain, forTreasury} from '../platform/staffRoute.js';
import {TX_HASH, readTxHash} from './txHash.js';

const COIN = {enum: CRYPTO_SYMBOLS};
const ADDRESS = text(200);

const POOL_COUNTS = object({
  items: listOf(object({asset: STRING, loaded: INTEGER, available: INTEGER})),
});

const RESERVE = object({
  asset: STRING,
  owed: STRING,
  cold: STRING,
  hot: STRING,
  shortfall: STRING,
  offlinePercent: nullable(STRING),
  countedAt: nullable(INSTANT),
  flags: listOf(STRING),
});

export const TRANSFER = object({
  id: UUID,
  asset: STRING,
  txHash: STRING,
  address: STRING,
  output: INTEGER,
  memo: nullable(STRING),
  amount: STRING,
  userId: nullable(UUID),
  status: STRING,
  createdAt: INSTANT,
});

export function addStaffRoutes(app, {pool, transfers, reserves}) {
  app.get(
    '/ops/addresses',
    forChain('Count the deposit pool', {response: replies(POOL_COUNTS)}),
    async () => ({
      items: await pool.counts(),
    }),
  );

  app.post(
    '/ops/addresses',
    forChain('Add to the deposit pool', {
      body: object({
        asset: COIN,
        addresses: {type: 'array', items: ADDRESS, minItems: 1, maxItems: 1000},
      }),
      response: replies(object({added: INTEGER, alreadyKnown: INTEGER})),
    }),
    ({body}) => pool.load(body.asset, body.addresses),
  );

  app.post(
    '/ops/transfers',
    forChain('Report an incoming transfer; safe to repeat', {
      body: object(
        {
          asset: COIN,
          address: ADDRESS,
          amount: DECIMAL,
          txHash: TX_HASH,
          status: {enum: ['pending', 'confirmed', 'dropped']},
        },
        {
          memo: nullable(text(1000)),
          output: {type: 'integer', minimum: 0, maximum: 1_000_000},
          anotherOutput: BOOLEAN,
          correction: BOOLEAN,
        },
      ),
      response: replies(TRANSFER),
    }),
    ({body}) =>
      transfers.report({...body, txHash: readTxHash(body.txHash, body.asset)}),
  );

  app.get(
    '/ops/reserves',
    forTreasury('What is held against what is owed', {
      response: replies(object({ok: BOOLEAN, items: listOf(RESERVE)})),
    }),
    () => reserves.report(),
  );

  app.post(
    '/ops/reserves',
    forTreasury('Record a count of the coins held', {
      body: object({asset: COIN, cold: DECIMAL, hot: DECIMAL}),
      response: replies(RESERVE),
    }),
    ({body}) => reserves.record(body),
  );
}
