// What keeps a wrong price or a one-sided day from draining the house. Sums are in euros.
// prettier-ignore
const TIERS = [
  [['BTC', 'ETH'],
    {bandPct: 2,  maxOrder: '1000000.00', maxPosition: '5000000.00'}],
  [['BCH', 'XRP', 'TRX', 'IOTA', 'DOGE', 'LTC', 'ADA', 'EOS'],
    {bandPct: 5,  maxOrder: '250000.00',  maxPosition: '1000000.00'}],
  [['ECA', 'XD', 'GRN'],
    {bandPct: 10, maxOrder: '10000.00',   maxPosition: '50000.00'}],
  [['GBP'],
    {maxPosition: '5000000.00'}],
];

/** Each asset's limits until staff change them. Net pounds are a position too. */
export const DEFAULT_LIMITS = Object.fromEntries(
  TIERS.flatMap(([symbols, limits]) => symbols.map(symbol => [symbol, limits])),
);
