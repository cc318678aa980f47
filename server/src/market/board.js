import {CRYPTO_SYMBOLS, PAIRS, assetOf} from '@exchange/core/assets';
import {doubtsAbout, pairsToDerive} from '@exchange/core/pairRules';
import {needsStaff} from '@exchange/core/tickRules';
import {percentChange} from '@exchange/core/tickers';
import {ApiError} from '../platform/errors.js';
import {isEnabledIn, limitsIn} from './status.js';

/** Without news only time raises doubts, and every order asks for them. */
const DOUBTS_KEPT_MS = 100;

const tickerOf = ({
  pair,
  last,
  open24h,
  high24h,
  low24h,
  volume24h,
  timeMs,
}) => ({
  pair,
  last,
  change24hPct: percentChange(open24h, last),
  open24h,
  high24h,
  low24h,
  volume24h,
  ts: new Date(timeMs).toISOString(),
});

/**
 * This process's copy of the market, for answers that cannot wait for the
 * database. News may come twice or out of order, so each piece has a version.
 */
export function createBoard({clock}) {
  const rows = new Map();
  const listeners = [];
  let status = {version: -1, paused: false, disabledAssets: [], limits: {}};
  let assessed;

  function apply({version, tickerRows = [], status: newStatus}) {
    for (const row of tickerRows) {
      if (rows.get(row.pair)?.version >= version) continue;
      rows.set(row.pair, {...row, version, ticker: tickerOf(row)});
    }
    if (newStatus && version > status.version) status = {...newStatus, version};
    assessed = undefined;
    listeners.forEach(listener => listener());
  }

  function doubtOf(pair) {
    const nowMs = clock.now();
    if (!assessed || Math.abs(nowMs - assessed.atMs) >= DOUBTS_KEPT_MS) {
      assessed = {atMs: nowMs, doubts: doubtsAbout(rows, nowMs)};
    }
    return assessed.doubts.get(pair);
  }

  const ticker = pair =>
    rows.has(pair)
      ? {...rows.get(pair).ticker, stale: Boolean(doubtOf(pair))}
      : undefined;

  function describeDoubt(pair) {
    const {last, suspect} = rows.get(pair) ?? {};
    return {
      pair,
      doubt: doubtOf(pair),
      last,
      ...(suspect && {
        suspectPrice: suspect.price,
        since: new Date(suspect.sinceMs),
        needsStaff: needsStaff(suspect.price, last),
      }),
    };
  }

  const goodPrice = pair => (doubtOf(pair) ? undefined : rows.get(pair)?.last);
  const isEnabled = asset => isEnabledIn(status, asset);
  const limitsOf = asset => limitsIn(status, asset);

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

    /** Why a pair has no good price: 'stale', 'suspect' or 'disagrees'. */
    doubtOf,
    doubts: () => PAIRS.filter(doubtOf).map(describeDoubt),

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

  const hasPairsToDerive = () =>
    pairsToDerive(rows, {rate: status.rate, nowMs: clock.now()}).length > 0;

  return {apply, view, hasPairsToDerive};
}
