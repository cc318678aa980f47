import {ASSETS, pairOf} from '@exchange/core/assets';
import {Decimal} from '@exchange/core/money';

export const FILTERS = [
  {value: 'all', label: 'All'},
  {value: 'favourites', label: 'Favourites', icon: 'star'},
  {value: 'gainers', label: 'Gainers'},
  {value: 'losers', label: 'Losers'},
];

const highestFirst = figureOf => (a, b) =>
  Decimal(figureOf(b.ticker)).comparedTo(figureOf(a.ticker));

const SORTS = {
  name: {label: 'Name, A to Z', compare: (a, b) => (a.name < b.name ? -1 : 1)},
  volume: {
    label: 'Most traded',
    compare: highestFirst(({volume24h, last}) =>
      Decimal(volume24h).times(last),
    ),
  },
  price: {label: 'Highest price', compare: highestFirst(({last}) => last)},
  gain: {
    label: 'Biggest gain',
    compare: highestFirst(({change24hPct}) => change24hPct),
  },
  loss: {
    label: 'Biggest loss',
    compare: highestFirst(({change24hPct}) => -change24hPct),
  },
};

export const SORT_OPTIONS = Object.entries(SORTS).map(([value, {label}]) => ({
  value,
  label,
}));

/** The order of a filter until the user chooses one. */
export const sortFor = filter =>
  ({gainers: 'gain', losers: 'loss'})[filter] ?? 'name';

export const pairsIn = currency =>
  ASSETS.map(({symbol}) => pairOf(symbol, currency));

const UNPRICED = {last: '0', volume24h: '0', change24hPct: 0};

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

/** The pairs to show, in order. */
export function listPairs(
  tickers,
  {currency, filter, sort, search, favourites},
) {
  const isKept = {
    all: () => true,
    favourites: ({symbol}) => favourites.includes(symbol),
    gainers: ({ticker}) => ticker.change24hPct > 0,
    losers: ({ticker}) => ticker.change24hPct < 0,
  }[filter];
  return ASSETS.map(({symbol, name}) => {
    const pair = pairOf(symbol, currency);
    const ticker = tickers[pair] ?? UNPRICED;
    return {symbol, name: name.toLowerCase(), pair, ticker};
  })
    .filter(entry => isKept(entry) && matches(entry, search))
    .sort(SORTS[sort].compare)
    .map(({pair}) => pair);
}
