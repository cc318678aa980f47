const asset = (symbol, name, network, decimals, minOrder, withdrawFee, more) =>
  Object.freeze({
    symbol,
    name,
    network,
    decimals,
    minOrder,
    withdrawFee,
    needsMemo: false,
    tradable: true,
    ...more,
  });

// prettier-ignore
export const ASSETS = [
  //    symbol  name                      network              decimals, minOrder, withdrawFee
  asset('BTC',  'Bitcoin',                'Bitcoin',           8,  '0.00001', '0.0002'),
  asset('BCH',  'Bitcoin Cash',           'Bitcoin Cash',      8,  '0.001',   '0.001'),
  asset('ETH',  'Ethereum',               'Ethereum',          18, '0.0001',  '0.001'),
  asset('XRP',  'Ripple',                 'XRP Ledger',        6,  '1',       '0.2', {needsMemo: true}),
  asset('TRX',  'Tron',                   'Tron',              6,  '1',       '1'),
  asset('IOTA', 'IOTA',                   'IOTA',              9,  '1',       '0.5'),
  asset('DOGE', 'Dogecoin',               'Dogecoin',          8,  '1',       '4'),
  asset('ECA',  'Electra',                'Electra',           8,  '100',     '100'),
  asset('XD',   'Data Transaction Token', 'Ethereum (ERC-20)', 18, '100',     '2000'),
  asset('LTC',  'Litecoin',               'Litecoin',          8,  '0.001',   '0.001'),
  asset('GRN',  'GreenPower',             'Ethereum (ERC-20)', 18, '10',      '500'),
  asset('ADA',  'Cardano',                'Cardano',           6,  '1',       '1'),
  asset('EOS',  'EOS',                    'EOS',               4,  '1',       '0.1', {needsMemo: true, tradable: false}),
];

export const FIAT = {
  EUR: {symbol: 'EUR', name: 'Euro', sign: '€', decimals: 2},
  GBP: {symbol: 'GBP', name: 'Pound sterling', sign: '£', decimals: 2},
};

export const CURRENCIES = Object.keys(FIAT);
export const CRYPTO_SYMBOLS = ASSETS.map(({symbol}) => symbol);
export const ALL_SYMBOLS = [...CRYPTO_SYMBOLS, ...CURRENCIES];
export const TRADABLE_ASSETS = ASSETS.filter(({tradable}) => tradable);

const bySymbol = new Map(
  [...ASSETS, ...Object.values(FIAT)].map(entry => [entry.symbol, entry]),
);

/** The catalogue entry of a coin or a currency. */
export const assetOf = symbol => bySymbol.get(symbol);
export const decimalsOf = symbol => assetOf(symbol).decimals;
export const isFiat = symbol => CURRENCIES.includes(symbol);

export const pairOf = (symbol, currency) => `${symbol}-${currency}`;

export function splitPair(pair) {
  const [asset, currency] = pair.split('-');
  return {asset, currency};
}

/** Every priced pair, the hold-only ones included. */
export const PAIRS = CRYPTO_SYMBOLS.flatMap(symbol =>
  CURRENCIES.map(currency => pairOf(symbol, currency)),
);
