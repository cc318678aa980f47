import {
  ASSETS,
  CRYPTO_SYMBOLS,
  CURRENCIES,
  pairOf,
} from '@exchange/core/assets';
import {MAX_CANDLES} from '@exchange/core/candles';
import {LRUCache} from 'lru-cache';
import {ApiError} from '../platform/errors.js';
import {object} from '../platform/schemas.js';
import {listCandles, listSparklines} from './candles.js';
import {INTERVAL, PAIR} from './schemas.js';

const SPARKLINES_KEPT_MS = 5_000;

const publicRoute = (summary, querystring) => ({
  config: {access: 'public'},
  schema: {summary, tags: ['market'], ...(querystring && {querystring})},
});

export function addPublicRoutes(app, {db, clock, market}) {
  // Every visitor asks for the same two answers.
  const sparklines = new LRUCache({
    max: CURRENCIES.length,
    ttl: SPARKLINES_KEPT_MS,
    fetchMethod: currency =>
      listSparklines(
        db,
        CRYPTO_SYMBOLS.map(asset => pairOf(asset, currency)),
        clock.now(),
      ),
  });

  app.get('/assets', publicRoute('The assets'), () => ({
    items: ASSETS.map(asset => ({
      ...asset,
      enabled: market.isEnabled(asset.symbol),
      maxOrder: market.limitsOf(asset.symbol).maxOrder,
    })),
  }));

  app.get('/tickers', publicRoute('Every pair that has had a price'), () => ({
    items: market.tickers(),
  }));

  app.get(
    '/candles',
    publicRoute(
      'A pair’s newest candles, oldest first',
      object(
        {pair: PAIR, interval: INTERVAL},
        {
          limit: {
            type: 'integer',
            minimum: 1,
            maximum: MAX_CANDLES,
            default: MAX_CANDLES,
          },
        },
      ),
    ),
    async ({query}) => ({items: await listCandles(db, query)}),
  );

  app.get(
    '/sparklines',
    publicRoute(
      'Each pair’s half-hourly prices over the last day',
      object(
        {},
        {currency: {type: 'string', enum: CURRENCIES, default: 'EUR'}},
      ),
    ),
    async ({query}) => ({items: await sparklines.fetch(query.currency)}),
  );

  app.get('/rates', publicRoute('The ECB’s latest reference rate'), () => {
    if (!market.rate()) {
      throw new ApiError(
        503,
        'prices_unavailable',
        'The exchange rate is not available yet.',
      );
    }
    const {date, ...rates} = market.rate();
    return {date, rates};
  });
}
