import {assetOf, splitPair} from '../assets.js';
import {formatAmount, formatPrice} from '../format.js';
import {MAX_SHORT_RUNS} from '../plans.js';

/** What happens while its owner is away also goes by e-mail, unless they have switched that off. */
const withLetter = ({title, body}, asset) => ({
  title,
  body,
  letter: {
    subject: `${title}: ${assetOf(asset).name}`,
    text: body,
    isOptional: true,
  },
});

/** `wordsOf` gets the order's facts, with its sums in words. */
const aboutOrder = wordsOf => order => {
  const {asset, currency} = splitPair(order.pair);
  const words = wordsOf({
    asset,
    currency,
    coins: formatAmount(order.amount, asset),
    ...order,
  });
  const wasUnattended = order.type === 'target' || order.type === 'plan';
  return wasUnattended ? withLetter(words, asset) : words;
};

/** An order that waited for its price was for a sum, not for so many coins. */
const wishOf = ({type, side, coins, fiatAmount, asset, currency}) =>
  side === 'buy' && (type === 'target' || type === 'plan')
    ? `buy ${formatAmount(fiatAmount, currency)} of ${asset}`
    : `${type === 'convert' ? 'convert' : side} ${coins}`;

function filled({type, side, coins, total, currency, avgPrice, sweepId}) {
  const sum = formatAmount(total, currency);
  if (type === 'convert')
    return {title: 'Order filled', body: `You converted ${coins} to ${sum}.`};
  const trade = `${side === 'buy' ? 'bought' : 'sold'} ${coins} for ${sum}`;
  if (type === 'market') {
    const title = sweepId ? 'Small balance converted' : 'Order filled';
    return {title, body: `You ${trade}.`};
  }
  const cause = type === 'plan' ? 'repeating buy' : 'order';
  return {
    title: 'Order filled',
    body: `Your ${cause} ${trade}, at ${formatPrice(avgPrice, currency)}.`,
  };
}

const aboutPlan =
  (title, bodyOf) =>
  ({pair, fiatAmount}) => {
    const {asset, currency} = splitPair(pair);
    const buy = `${formatAmount(fiatAmount, currency)} of ${asset}`;
    return withLetter({title, body: bodyOf(buy)}, asset);
  };

export const ORDER_WORDS = {
  'order.filled': aboutOrder(filled),
  'order.failed': aboutOrder(order => ({
    title: order.type === 'plan' ? 'Repeating buy skipped' : 'Order failed',
    body: `Your order to ${wishOf(order)} did not go through. ${order.failReason.replace(/\.?$/, '.')}`,
  })),
  'order.expired': aboutOrder(order => ({
    title: 'Order expired',
    body: `Your order to ${wishOf(order)} ended without filling. What it set aside is available again.`,
  })),
  'order.held_up': aboutOrder(order => ({
    title: 'Order waiting',
    body: `Your order to ${wishOf(order)} reached its price, but we cannot trade ${order.asset} right now. It stays open, and you can cancel it.`,
  })),
  'order.plan_short': aboutPlan(
    'Cash is short for your next buy',
    buy =>
      `Your repeating buy of ${buy} is due within a day. Add cash, or it will be skipped.`,
  ),
  'order.plan_paused': aboutPlan(
    'Repeating buy paused',
    buy =>
      `Your repeating buy of ${buy} lacked the cash ${MAX_SHORT_RUNS} times in a row. Add cash, then resume it.`,
  ),
};
