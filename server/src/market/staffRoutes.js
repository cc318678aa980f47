import {CRYPTO_SYMBOLS} from '@exchange/core/assets';
import {candleProblem} from '@exchange/core/candles';
import {invalid} from '../platform/errors.js';
import {BOOLEAN, DECIMAL, TIME, object} from '../platform/schemas.js';
import {forStaff} from '../platform/staffRoute.js';
import {importCandles} from './candleImport.js';
import {MAX_IMPORTED_CANDLES, MAX_TICKS_A_REQUEST} from './limits.js';
import {INTERVAL, PAIR, POSITIVE_PRICE} from './schemas.js';

const TICK = object(
  {pair: PAIR, price: POSITIVE_PRICE, ts: TIME},
  {volume: DECIMAL},
);
const CANDLE = object(
  {
    pair: PAIR,
    interval: INTERVAL,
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

export function addStaffRoutes(app, {db, clock, market, editor}) {
  app.post(
    '/ops/prices',
    forStaff('Take in prices', {
      body: object({ticks: list(TICK, MAX_TICKS_A_REQUEST)}),
    }),
    async ({body: {ticks}}) => {
      const report = await db.transaction(tx => market.takeTicks(tx, ticks));
      // One late pair must not hold up the others.
      if (report.refused.length < ticks.length) return report;
      throw invalid(report.refused[0].reason, 'ticks.0');
    },
  );

  app.post(
    '/ops/candles',
    forStaff('Import past candles', {
      body: object(
        {candles: list(CANDLE, MAX_IMPORTED_CANDLES)},
        {replace: BOOLEAN},
      ),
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
    forStaff('Pause or resume all trading', {
      body: object({paused: BOOLEAN}),
    }),
    async ({body}) => {
      await editor.setPaused(body.paused);
      return market.switches();
    },
  );

  app.post(
    '/ops/assets/:symbol',
    forStaff('Disable or enable trading in an asset', {
      params: object({symbol: {type: 'string', enum: CRYPTO_SYMBOLS}}),
      body: object({enabled: BOOLEAN}),
    }),
    async ({params, body}) => {
      await editor.setEnabled(params.symbol, body.enabled);
      return market.switches();
    },
  );
}
