import {ASSETS, CURRENCIES} from '@exchange/core/assets';
import {MAX_CANDLES} from '@exchange/core/candles';
import {LRUCache} from 'lru-cache';
import {noRateYet} from '../platform/errors.js';
import {
  INTEGER,
  TIME,
  choice,
  listOf,
  object,
  replies,
} from '../platform/schemas.js';
import {listCandles} from './candles.js';
import {
  ASSET,
  CANDLE,
  INTERVAL,
  PAIR,
  RATES,
  SPARKLINE,
  STATISTICS,
  TICKER,
} from './schemas.js';
import {
  SPARKLINE_STEPS_MS,
  readSparklines,
  readStatistics,
  withChanges,
} from './statistics.js';

const SHARED_FOR_MS = 5_000;

const CURRENCY_QUERY = object(
  {},
  {currency: {...choice(CURRENCIES), default: 'EUR'}},
);
const SPARKLINE_RANGES = Object.keys(SPARKLINE_STEPS_MS);
const SPARKLINES_QUERY = object(
  {},
  {
    ...CURRENCY_QUERY.properties,
    range: {...choice(SPARKLINE_RANGES), default: '1D'},
  },
);
const CANDLES_QUERY = object(
  {pair: PAIR, interval: INTERVAL},
  {
    limit: {...INTEGER, minimum: 1, maximum: MAX_CANDLES, default: MAX_CANDLES},
    before: TIME,
  },
);

const publicRoute = (summary, body, schema) => ({
  config: {access: 'public'},
  schema: {summary, tags: ['market'], response: replies(body), ...schema},
});
const itemsOf = item => object({items: listOf(item)});

export function addPublicRoutes(app, {db, clock, market}) {
  /** Every visitor asks for the same two answers, one for each currency. */
  function shared(read) {
    const answers = new LRUCache({
      max: CURRENCIES.length,
      ttl: SHARED_FOR_MS,
      perf: clock,
      ttlResolution: 0,
      fetchMethod: currency => read(db, currency, clock.now()),
    });
    return currency => answers.fetch(currency);
  }
  const sparklines = Object.fromEntries(
    SPARKLINE_RANGES.map(range => [
      range,
      shared((...given) => readSparklines(...given, range)),
    ]),
  );
  const statisticsIn = shared(readStatistics);

  app.get('/assets', publicRoute('The assets', itemsOf(ASSET)), () => ({
    items: ASSETS.map(asset => ({
      ...asset,
      enabled: market.isEnabled(asset.symbol),
      maxOrder: market.limitsOf(asset.symbol).maxOrder,
    })),
  }));

  app.get(
    '/tickers',
    publicRoute('Every pair that has had a price', itemsOf(TICKER)),
    () => ({items: market.tickers()}),
  );

  app.get(
    '/candles',
    publicRoute('A pair’s newest candles, oldest first', itemsOf(CANDLE), {
      querystring: CANDLES_QUERY,
    }),
    async ({query}) => ({items: await listCandles(db, query)}),
  );

  app.get(
    '/sparklines',
    publicRoute(
      'Each pair’s prices over the last day, half-hourly, or the last week, four-hourly',
      itemsOf(SPARKLINE),
      {querystring: SPARKLINES_QUERY},
    ),
    async ({query}) => ({items: await sparklines[query.range](query.currency)}),
  );

  app.get(
    '/statistics',
    publicRoute(
      'Each pair’s changes, volume in cash and year',
      itemsOf(STATISTICS),
      {querystring: CURRENCY_QUERY},
    ),
    async ({query}) => ({
      items: (await statisticsIn(query.currency))
        .filter(({pair}) => market.lastPrice(pair))
        .map(item => withChanges(item, market.lastPrice(item.pair))),
    }),
  );

  app.get(
    '/rates',
    publicRoute('The ECB’s latest reference rate', RATES),
    () => {
      if (!market.rate()) throw noRateYet();
      const {date, ...rates} = market.rate();
      return {date, rates};
    },
  );
}
