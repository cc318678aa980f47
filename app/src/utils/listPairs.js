import {ASSETS, pairOf} from '@exchange/core/assets';
import {Decimal} from '@exchange/core/money';
import {amountHeld} from '@exchange/core/portfolio';
import {percentChange} from '@exchange/core/tickers';

export const pairsIn = currency =>
  ASSETS.map(({symbol}) => pairOf(symbol, currency));

/** A pair's live change over '1h', '24h' or '7d'. It is undefined until the candles reach that far. */
export function changeOver(period, ticker, statistics) {
  if (period === '24h') return ticker?.change24hPct;
  const open = statistics?.[`open${period}`];
  return ticker && open ? percentChange(open, ticker.last) : undefined;
}

/** In cash. Without the statistics, as when offline, the day's coins are taken at the last price. */
export const volumeOf = (ticker, statistics) =>
  statistics?.cashVolume24h ??
  (ticker && Decimal(ticker.volume24h).times(ticker.last).toFixed(0));

const changeIn =
  period =>
  ({ticker, statistics}) =>
    changeOver(period, ticker, statistics);

const NAMES = ASSETS.map(({name}) => name.toLowerCase()).sort();

const FIGURES = {
  name: ({name}) => NAMES.indexOf(name),
  price: ({ticker}) => ticker?.last,
  '1h': changeIn('1h'),
  '24h': changeIn('24h'),
  '7d': changeIn('7d'),
  movement: ({ticker}) => ticker && Math.abs(ticker.change24hPct),
  volume: ({ticker, statistics}) => volumeOf(ticker, statistics),
  held: ({ticker, balance}) =>
    ticker && balance && amountHeld(balance).times(ticker.last),
};

export const MOST_TRADED = {by: 'volume', isRising: false};

/** Those without a figure come last either way. */
function sorted(entries, {by, isRising}) {
  const last = isRising ? Infinity : -Infinity;
  return entries
    .map(entry => ({...entry, figure: Decimal(FIGURES[by](entry) ?? last)}))
    .sort((a, b) => a.figure.comparedTo(b.figure) * (isRising ? 1 : -1));
}

/** What follows the asset in a pair, even half typed: "btc/eu", "BTC GBP", "btceur". */
const CURRENCY = /(\w)(?:[/ -]+(?:eu?|gb?)?|[/ -]*(?:eur|gbp))$/;

/** Looks in names and symbols only. "bitcoin cash" and " BTC " find something. */
function matches({symbol, name}, search) {
  const words = search
    .trim()
    .toLowerCase()
    .replace(CURRENCY, '$1')
    .split(/[\s/-]+/);
  const text = `${symbol.toLowerCase()} ${name}`;
  return words.every(word => text.includes(word));
}

/** The pairs to show, in order. `statistics` and `tickers` are by pair, `balances` by asset. */
export function listPairs(
  {tickers, statistics, balances, favourites},
  {currency, filter, period, sort, search},
) {
  const isKept = {
    all: () => true,
    tradable: ({tradable}) => tradable,
    priced: ({ticker}) => ticker,
    favourites: ({symbol}) => favourites.includes(symbol),
    gainers: entry => FIGURES[period](entry) > 0,
    losers: entry => FIGURES[period](entry) < 0,
  }[filter];
  const entries = ASSETS.map(({symbol, name, tradable}) => {
    const pair = pairOf(symbol, currency);
    return {
      ...{symbol, tradable, pair},
      name: name.toLowerCase(),
      ticker: tickers[pair],
      statistics: statistics?.[pair],
      balance: balances[symbol],
    };
  }).filter(entry => isKept(entry) && matches(entry, search));
  return sorted(entries, sort).map(({pair}) => pair);
}
