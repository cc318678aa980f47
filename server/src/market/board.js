import {DEFAULT_LIMITS} from '@exchange/core/assetLimits';
import {CRYPTO_SYMBOLS, PAIRS, assetOf} from '@exchange/core/assets';
import {PRICE_STALE_AFTER_MS} from '@exchange/core/limits';
import {percentChange} from '@exchange/core/tickers';
import {ApiError} from '../platform/errors.js';

/**
 * This process's copy of the market, for answers that cannot wait for the
 * database. News may come twice or out of order, so each piece has a version.
 */
export function createBoard({clock}) {
  const rows = new Map();
  const listeners = [];
  let status = {version: -1, paused: false, disabledAssets: [], limits: {}};

  const isStale = row =>
    row.heldPrice !== null || clock.now() - row.timeMs > PRICE_STALE_AFTER_MS;

  function ticker(pair) {
    const row = rows.get(pair);
    if (!row) return undefined;
    const {last, change24hPct, open24h, high24h, low24h, volume24h, ts} = row;
    const stale = isStale(row);
    return {
      pair,
      last,
      change24hPct,
      open24h,
      high24h,
      low24h,
      volume24h,
      ts,
      stale,
    };
  }

  function apply({version, tickerRows = [], status: newStatus}) {
    for (const row of tickerRows) {
      if (rows.get(row.pair)?.version >= version) continue;
      rows.set(row.pair, {
        ...row,
        version,
        change24hPct: percentChange(row.open24h, row.last),
        ts: new Date(row.timeMs).toISOString(),
      });
    }
    if (newStatus && version > status.version) status = {...newStatus, version};
    listeners.forEach(listener => listener());
  }

  const isEnabled = asset =>
    !status.paused && !status.disabledAssets.includes(asset);

  const limitsOf = asset => ({
    ...DEFAULT_LIMITS[asset],
    ...status.limits[asset],
  });

  function goodPrice(pair) {
    const row = rows.get(pair);
    return row && !isStale(row) ? row.last : undefined;
  }

  const view = {
    ticker,
    tickers: () => PAIRS.map(ticker).filter(Boolean),
    /** However old it is. */
    lastPrice: pair => rows.get(pair)?.last,
    /** The latest ECB rate, as `{date, GBP}`. */
    rate: () => status.rate,
    switches: () => ({
      paused: status.paused,
      disabledAssets: status.disabledAssets,
    }),
    isEnabled,
    limitsOf,
    /** Each coin's largest order in euros, by symbol. */
    maxOrders: () =>
      Object.fromEntries(
        CRYPTO_SYMBOLS.map(asset => [asset, limitsOf(asset).maxOrder]),
      ),
    onChange: listener => listeners.push(listener),

    /** A price that may be traded at, or undefined. */
    goodPrice,

    /** The good price, for a request that must be refused without one. */
    freshPrice(pair) {
      const price = goodPrice(pair);
      if (price) return price;
      throw new ApiError(503, 'prices_unavailable', 'Prices unavailable');
    },

    assertTradable(asset) {
      if (isEnabled(asset)) return;
      const subject = status.paused
        ? 'Trading'
        : `Trading in ${assetOf(asset).name}`;
      throw new ApiError(422, 'not_tradable', `${subject} is paused for now.`);
    },
  };

  return {apply, view};
}
