import {DEFAULT_LIMITS} from '@exchange/core/assetLimits';
import {candleProblem} from '@exchange/core/candles';
import {roundFiat} from '@exchange/core/money';
import {invalid} from '../platform/errors.js';
import {
  BOOLEAN,
  DECIMAL,
  TIME,
  assertAmount,
  object,
} from '../platform/schemas.js';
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

const ASSET_CHANGES = {
  enabled: BOOLEAN,
  bandPct: {...DECIMAL, type: ['number', 'string']},
  maxOrder: DECIMAL,
  maxPosition: DECIMAL,
};
const WIDEST_BAND_PCT = 50;

function readAssetChange(symbol, field, value) {
  if (symbol === 'GBP' && field !== 'maxPosition') {
    throw invalid('Pounds have only a largest position.', field);
  }
  if (field === 'enabled') return value;
  if (field === 'bandPct') {
    if (value > 0 && value <= WIDEST_BAND_PCT) return Number(value);
    throw invalid(`Give a band above 0 and up to ${WIDEST_BAND_PCT}%.`, field);
  }
  assertAmount({asset: 'EUR', amount: value}, field);
  return roundFiat(value);
}

function readAssetChanges(symbol, body) {
  const fields = Object.keys(ASSET_CHANGES);
  const given = fields.filter(field => field in body);
  if (given.length === 0) throw invalid(`Give any of ${fields.join(', ')}.`);
  return Object.fromEntries(
    given.map(field => [field, readAssetChange(symbol, field, body[field])]),
  );
}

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
    forStaff('Switch trading in an asset, or change its limits', {
      params: object({
        symbol: {type: 'string', enum: Object.keys(DEFAULT_LIMITS)},
      }),
      body: object({}, ASSET_CHANGES),
    }),
    async ({params: {symbol}, body}) => {
      await editor.editAsset(symbol, readAssetChanges(symbol, body));
      return {...market.switches(), ...market.limitsOf(symbol)};
    },
  );
}
