// Runs on Node and on Hermes alike, so it uses nothing but `core` and the language.
import {parseAddress, parseMemo} from '@exchange/core/addresses';
import {CRYPTO_SYMBOLS, CURRENCIES, pairOf} from '@exchange/core/assets';
import {NOTHING_HELD, applyMovement} from '@exchange/core/cost';
import {
  formatAmount,
  formatFiat,
  formatPrice,
  formatPriceChange,
  formatVolume,
} from '@exchange/core/format';
import {parseAmount} from '@exchange/core/parseAmount';
import {PAY_METHODS, SIDES, priceTrade} from '@exchange/core/pricing';

// prettier-ignore
const SUMS = [
  '0.000000000000000001', '0.00001234', '0.005', '0.1', '1.005', '49.995', '999.999', '60300.55',
  '9007199254740993.015', '99999999999999999999.999999999999999999',
];
// prettier-ignore
const TYPED = [
  '12,50', '1.234,56', '1,234.56', '1,234', '€ 45', '1\u202f000', '0.1 BTC', '\u200e5', '１２', '٣',
  '1e3', '-1', '0', '.5', '', '0.123456789',
];
const ADDRESSES = [
  'bc1qw508d6qejxtdg4y5r3zarvary0c5xw7kv8f3t4',
  'bitcoin:BC1QW508D6QEJXTDG4Y5R3ZARVARY0C5XW7KV8F3T4?amount=0.01&label=Caf%C3%A9',
  '1BpEi6DfDAUFd7GtittLSdBeYJvcoaVggu',
  'bitcoincash:qpm2qsznhks23z7629mms6s4cwef74vcwvy22gdx6a',
  '0xfB6916095ca1df60bB79Ce92cE3Ea74c37c5d359',
  'ethereum:0xfB6916095ca1df60bB79Ce92cE3Ea74c37c5d359?value=2.014e18',
  'rHb9CJAWyB4rj91VRWn96DkukG4bwdtyTh?dt=4294967295',
  'TR7NHqjeKQxGTCi8q8ZY4pL8otSzgjLj6t',
  'addr1vx2fxv2umyhttkxyxp8x0dlpdt3k6cwng5pxj3jhsydzers66hrl8',
  'Ae2tdPwUPEZFRbyhz3cpfC2CumGzNkFBN2L42rcUc2yjQpEkxDbkPodpMAi',
  'eosio.token',
];

/** Calls `work` with every combination of one item from each list. */
const forEvery = ([list, ...others], work, chosen = []) =>
  list
    ? list.flatMap(item => forEvery(others, work, [...chosen, item]))
    : [JSON.stringify([chosen, work(...chosen)])];

const mistyped = address => address.replace(/[2-8]/, digit => +digit + 1);

function boughtAndSold(first, second) {
  const worth = {EUR: second, GBP: first};
  return [
    {kind: 'buy', amount: '3', value: worth, fee: worth},
    {kind: 'buy', amount: first, value: worth, fee: worth},
    {kind: 'sell', amount: '0.7', value: worth, fee: worth},
  ].reduce(applyMovement, NOTHING_HELD);
}

/** What `core` makes of many inputs, a line for each. */
export const sampleLines = () => [
  ...forEvery([SUMS, CURRENCIES], (sum, currency) => [
    formatFiat(sum, currency),
    formatFiat(`-${sum}`, currency, {signed: true}),
    formatPrice(sum, currency),
    formatPriceChange('1.5', sum, currency),
  ]),
  ...forEvery([SUMS, CRYPTO_SYMBOLS], (sum, asset) => [
    formatAmount(sum, asset),
    formatVolume(sum, asset),
  ]),
  ...forEvery(
    [SUMS, ['BTC', 'ETH', 'XRP'], SIDES, PAY_METHODS],
    (price, asset, side, payMethod) =>
      [{amount: '1.23456'}, {fiatAmount: '49.99'}].map(size =>
        priceTrade({
          pair: pairOf(asset, 'EUR'),
          side,
          payMethod,
          price,
          ...size,
        }),
      ),
  ),
  ...forEvery([SUMS, SUMS], boughtAndSold),
  ...forEvery([TYPED, ['EUR', 'BTC']], parseAmount),
  ...forEvery([TYPED, ['XRP', 'EOS']], parseMemo),
  ...forEvery(
    [[...ADDRESSES, ...ADDRESSES.map(mistyped)], CRYPTO_SYMBOLS],
    parseAddress,
  ),
];
