import {splitPair} from './assets.js';
import {Decimal, roundDown, roundFiat} from './money.js';

export const TRADING_FEE_RATE = '0.005';
export const PAYMENT_FEE_RATE = '0.025';

export const SIDES = ['buy', 'sell'];
export const PROVIDER_METHODS = ['card', 'skrill', 'neteller'];
export const PAY_METHODS = ['balance', ...PROVIDER_METHODS];

export const METHOD_NAMES = {
  balance: 'Balance',
  card: 'Card',
  skrill: 'Skrill',
  neteller: 'Neteller',
  crypto: 'Crypto',
  sandbox: 'Play money',
  chargeback: 'Chargeback',
};

const paysProvider = (side, payMethod) =>
  side === 'buy' && PROVIDER_METHODS.includes(payMethod);

export const feeRate = (side, payMethod) =>
  Decimal(TRADING_FEE_RATE)
    .plus(paysProvider(side, payMethod) ? PAYMENT_FEE_RATE : 0)
    .toFixed();

/** What the fee turns a price into. */
const FACTORS = {
  buy: Decimal(1).plus(feeRate('buy')),
  sell: Decimal(1).minus(feeRate('sell')),
  provider: Decimal(1).plus(feeRate('buy', 'card')),
};

/**
 * Prices a trade from either `amount` (crypto) or `fiatAmount`, which is what
 * leaves or reaches the user's cash. `value` is the trade before fees, and the
 * lines always add up: a buy's `total` is `value + fee`, a sell's `value − fee`,
 * and `fee` is `tradingFee + paymentFee`. A sale for the sum that all the
 * `available` coins would bring is a sale of all of them.
 */
export function priceTrade(terms) {
  const {pair, side, price, payMethod, amount, fiatAmount, available} = terms;
  const {asset} = splitPair(pair);
  const isByProvider = paysProvider(side, payMethod);
  const priceWithFee = FACTORS[isByProvider ? 'provider' : side].times(price);
  const sellsAll =
    side === 'sell' &&
    fiatAmount &&
    available &&
    Decimal(fiatAmount).eq(roundFiat(priceWithFee.times(available)));
  const traded = roundDown(
    amount ?? (sellsAll ? available : Decimal(fiatAmount).div(priceWithFee)),
    asset,
  );
  const exactValue = Decimal(traded).times(price);
  const value = roundFiat(exactValue);
  const total = roundFiat(priceWithFee.times(traded));
  const fee = roundFiat(Decimal(total).minus(value).abs());
  const tradingFee = isByProvider
    ? roundFiat(Decimal.min(exactValue.times(TRADING_FEE_RATE), fee))
    : fee;
  const paymentFee = isByProvider
    ? roundFiat(Decimal(fee).minus(tradingFee))
    : '0.00';
  return {amount: traded, price, value, fee, tradingFee, paymentFee, total};
}
