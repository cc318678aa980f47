import {splitPair} from '../assets.js';
import {formatAmount} from '../format.js';

export const ORDER_WORDS = {
  'order.filled'({pair, side, amount, total, sweepId}) {
    const {asset, currency} = splitPair(pair);
    const verb = side === 'buy' ? 'bought' : 'sold';
    return {
      title: sweepId ? 'Small balance converted' : 'Order filled',
      body: `You ${verb} ${formatAmount(amount, asset)} for ${formatAmount(total, currency)}.`,
    };
  },

  'order.failed'({pair, side, amount, failReason}) {
    const coins = formatAmount(amount, splitPair(pair).asset);
    const reason = failReason.replace(/\.?$/, '.');
    return {
      title: 'Order failed',
      body: `Your order to ${side} ${coins} did not go through. ${reason}`,
    };
  },
};
