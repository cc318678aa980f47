import {Decimal} from './money.js';

/** The server sends every ticker in full this often, so silence means a dead socket. */
export const HEARTBEAT_MS = 10_000;

// A frame's rows are arrays, since keys would be most of a phone's traffic.
const ROW_FIELDS = [
  'pair',
  'last',
  'change24hPct',
  'open24h',
  'high24h',
  'low24h',
  'volume24h',
  'ts',
  'stale',
];
const MOVE_FIELDS = ROW_FIELDS.slice(0, 3);

export const fullRow = ticker => ROW_FIELDS.map(field => ticker[field]);

/** Enough for a pair whose price has moved. */
export const moveRow = ticker => MOVE_FIELDS.map(field => ticker[field]);

/** The ticker after a row of either kind, in a frame sent at `frameTs`. */
export function applyRow(ticker, row, frameTs) {
  const fields = Object.fromEntries(
    row.map((value, index) => [ROW_FIELDS[index], value]),
  );
  if (row.length > MOVE_FIELDS.length) return fields;
  const {last} = fields;
  return {
    ...ticker,
    ...fields,
    high24h: Decimal.max(ticker.high24h, last).toFixed(),
    low24h: Decimal.min(ticker.low24h, last).toFixed(),
    ts: frameTs,
  };
}

/** The change from one price to another, in percent to 2 places, as a number. */
export function percentChange(from, to) {
  if (Decimal(from).isZero()) return 0;
  const percent = Decimal(to).minus(from).times(100).div(from);
  // Adding zero turns −0 into 0.
  return percent.decimalPlaces(2, Decimal.ROUND_HALF_UP).toNumber() + 0;
}
