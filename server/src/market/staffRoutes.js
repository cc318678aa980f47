import {DEFAULT_LIMITS} from '@exchange/core/assetLimits';
import {CANDLE_INTERVALS, candleProblem} from '@exchange/core/candles';
import {conflict, invalid} from '../platform/errors.js';
import {
  BOOLEAN,
  DECIMAL,
  INTEGER,
  STRING,
  TIME,
  choice,
  listOf,
  object,
  replies,
} from '../platform/schemas.js';
import {assertRole, forFeed, forTreasury} from '../platform/staffRoute.js';
import {ASSET_CHANGES, readAssetChanges} from './assetChanges.js';
import {importCandles} from './candleImport.js';
import {MAX_IMPORTED_CANDLES, MAX_TICKS_A_REQUEST} from './limits.js';
import {
  DOUBT,
  LIMITS,
  PAIR,
  POSITIVE_PRICE,
  SWITCHES,
  TICK_REPORT,
} from './schemas.js';

const TICK = object(
  {pair: PAIR, price: POSITIVE_PRICE, ts: TIME},
  {volume: DECIMAL},
);
const CANDLE = object(
  {
    pair: PAIR,
    interval: choice(Object.keys(CANDLE_INTERVALS)),
    openTime: TIME,
    open: POSITIVE_PRICE,
    high: POSITIVE_PRICE,
    low: POSITIVE_PRICE,
    close: POSITIVE_PRICE,
  },
  {volume: DECIMAL},
);

const list = (items, maxItems) => ({
  type: 'array',
  items,
  minItems: 1,
  maxItems,
});

async function keepLimitsToOperator({staff, body}) {
  const isOnlyASwitch = Object.keys(body ?? {}).join() === 'enabled';
  if (!isOnlyASwitch) assertRole(staff, []);
}

export function addStaffRoutes(app, {db, clock, market, editor}) {
  app.post(
    '/ops/prices',
    forFeed('Take in prices', {
      body: object({ticks: list(TICK, MAX_TICKS_A_REQUEST)}),
      response: replies(TICK_REPORT),
    }),
    async ({body: {ticks}}) => {
      const report = await db.transaction(tx =>
        market.changePrices(tx, batch => batch.feed(ticks)),
      );
      // One late pair must not hold up the others.
      if (report.refused.length < ticks.length) return report;
      throw invalid(report.refused[0].reason, 'ticks.0');
    },
  );

  app.get(
    '/ops/prices/doubts',
    forTreasury('The pairs that have no good price, and why', {
      response: replies(object({items: listOf(DOUBT)})),
    }),
    () => ({items: market.doubts()}),
  );

  app.post(
    '/ops/prices/accept',
    forTreasury('Accept a pair’s suspect level', {
      body: object({pair: PAIR}),
      response: replies(object({pair: PAIR, price: STRING})),
    }),
    async ({body: {pair}}) => {
      const price = await db.transaction(tx =>
        market.changePrices(tx, batch => batch.acceptSuspect(pair)),
      );
      if (price) return {pair, price};
      throw conflict('not_suspect', `${pair} has no suspect price.`);
    },
  );

  app.post(
    '/ops/candles',
    forFeed('Import past candles', {
      body: object(
        {candles: list(CANDLE, MAX_IMPORTED_CANDLES)},
        {replace: BOOLEAN},
      ),
      response: replies(object({stored: INTEGER})),
    }),
    async ({body: {candles, replace}}) => {
      candles.forEach((item, index) => {
        const reason = candleProblem(item, clock.now());
        if (reason) throw invalid(reason, `candles.${index}`);
      });
      const stored = await db.transaction(tx =>
        importCandles(tx, market, {candles, replace}),
      );
      return {stored};
    },
  );

  app.post(
    '/ops/trading',
    forTreasury('Pause or resume all trading', {
      body: object({paused: BOOLEAN}),
      response: replies(object(SWITCHES)),
    }),
    async ({body}) => {
      await editor.setPaused(body.paused);
      return market.switches();
    },
  );

  app.post(
    '/ops/assets/:symbol',
    {
      ...forTreasury(
        'Switch trading in an asset; OPS_TOKEN may also change its limits',
        {
          params: object({
            symbol: {type: 'string', enum: Object.keys(DEFAULT_LIMITS)},
          }),
          body: object({}, ASSET_CHANGES),
          response: replies(object(SWITCHES, LIMITS)),
        },
      ),
      preValidation: keepLimitsToOperator,
    },
    async ({params: {symbol}, body}) => {
      await editor.editAsset(symbol, readAssetChanges(symbol, body));
      return {...market.switches(), ...market.limitsOf(symbol)};
    },
  );
}
