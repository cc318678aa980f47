import {ALL_SYMBOLS, CRYPTO_SYMBOLS} from '@exchange/core/assets';

export const PRICES = ['open', 'high', 'low', 'close'];
export const REQUIRED = ['time', ...PRICES];

// Most exports are in dollars, which must not pass for euros.
const UNITS = [...ALL_SYMBOLS, 'USD', 'USDT', 'USDC'];

/** The headings that we recognise for each column, the most telling first. */
const HEADINGS = {
  pair: ['pair', 'symbol', 'market', 'ticker'],
  interval: ['interval', 'timeframe'],
  time: [
    ...['opentime', 'timeopen', 'starttime', 'timeperiodstart', 'timestamp'],
    ...['datetime', 'date', 'time', 'unix', 'unixtimestamp', 'unixtime', 'ts'],
  ],
  timeOfDay: ['time'],
  open: ['open', 'openprice', 'priceopen'],
  high: ['high', 'highprice', 'pricehigh'],
  low: ['low', 'lowprice', 'pricelow'],
  close: ['close', 'closeprice', 'priceclose', 'closelast', 'last', 'price'],
  volume: ['volume', 'vol', 'volumefrom', 'basevolume', 'volumetraded'],
  cashVolume: ['volumeto', 'quotevolume', 'quoteassetvolume', 'turnover'],
};

/** "Volume (BTC)" and "volume_btc" are both the volume, in BTC. */
function readHeading(cell, index) {
  const text = cell
    .toUpperCase()
    .replace('€', ' EUR')
    .replace('£', ' GBP')
    .replace('$', ' USD');
  const unit = text.split(/[^A-Z]+/).find(word => UNITS.includes(word));
  const name = text
    .replace(/\(.*\)/, '')
    .split(/[^A-Z]+/)
    .filter(word => word !== unit)
    .join('')
    .toLowerCase();
  return {index, name, unit, text: cell};
}

export const isTimeHeading = cell =>
  HEADINGS.time.includes(readHeading(cell).name);

/** Reads `--columns`, such as "time=Datum,close=5", into headings and numbers by column. */
export function readMapping(text = '') {
  const entries = text
    .split(',')
    .filter(Boolean)
    .map(pair => pair.split('=').map(part => part.trim()));
  const wrong = entries.find(
    ([name, source]) => !source || !Object.hasOwn(HEADINGS, name),
  );
  if (wrong) {
    throw new Error(
      `--columns cannot use "${wrong.join('=')}". Give NAME=HEADING or NAME=NUMBER for any of ${Object.keys(HEADINGS).join(', ')}`,
    );
  }
  return Object.fromEntries(entries);
}

const mapped = (headings, source) =>
  /^\d+$/.test(source)
    ? headings[source - 1]
    : headings.find(({text}) => text.toLowerCase() === source.toLowerCase());

/** The columns that a header row names. One that is named twice has a `twin`. */
export function namedColumns(cells, mapping) {
  const headings = cells.map(readHeading);
  const named = names =>
    names.flatMap(wanted => headings.filter(({name}) => name === wanted));
  const isCash = ({unit}) => unit && !CRYPTO_SYMBOLS.includes(unit);
  const volumes = named(HEADINGS.volume);
  const inCoins = volumes.filter(heading => !isCash(heading));
  const found = {
    volume: inCoins.sort((a, b) => Boolean(b.unit) - Boolean(a.unit)),
    cashVolume: [...volumes.filter(isCash), ...named(HEADINGS.cashVolume)],
  };
  return Object.fromEntries(
    Object.entries(HEADINGS).map(([name, names]) => {
      if (mapping[name]) return [name, mapped(headings, mapping[name])];
      const [first, second] = found[name] ?? named(names);
      const twin = second?.text === first?.text ? second : undefined;
      return [name, first && {...first, twin}];
    }),
  );
}

/** The columns of a file with no header: as exchanges order them, or as `mapping` numbers them. */
export function numberedColumns(width, mapping) {
  const headings = Array.from({length: width}, (_, index) => ({
    index,
    text: '',
  }));
  const sources =
    Object.keys(mapping).length > 0
      ? Object.entries(mapping)
      : [...REQUIRED, 'volume'].map((name, index) => [name, `${index + 1}`]);
  return Object.fromEntries(
    sources.map(([name, source]) => [name, mapped(headings, source)]),
  );
}
