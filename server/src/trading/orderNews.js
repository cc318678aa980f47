import {splitPair} from '@exchange/core/assets';
import {formatAmount, formatFiat} from '@exchange/core/format';

export function filledNews({pair, side, amount, total}) {
  const {asset, currency} = splitPair(pair);
  const verb = side === 'buy' ? 'bought' : 'sold';
  return {
    title: 'Order filled',
    body: `You ${verb} ${formatAmount(amount, asset)} for ${formatFiat(total, currency)}.`,
  };
}

export function failedNews({pair, side, amount}, reason) {
  const coins = formatAmount(amount, splitPair(pair).asset);
  return {
    title: 'Order failed',
    body: `Your order to ${side} ${coins} did not go through. ${reason}`,
  };
}
