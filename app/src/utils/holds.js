import {CRYPTO_SYMBOLS, CURRENCIES} from '@exchange/core/assets';
import {totalOf} from './amounts';

const PURPOSES = {
  order: {one: 'an open order', many: 'open orders'},
  withdrawal: {one: 'a withdrawal', many: 'withdrawals'},
};

const describePurposes = holds =>
  Object.entries(PURPOSES)
    .map(([purpose, {one, many}]) => {
      const count = holds.filter(({reason}) => reason === purpose).length;
      return count > 1 ? `${count} ${many}` : count === 1 && one;
    })
    .filter(Boolean)
    .join(' and ');

/** "€500.00 and 0.5 ETH set aside", for a list of `{asset, amount}`. `print` is usePrint's. */
export function describeSetAside(funds, print) {
  const sums = [...CURRENCIES, ...CRYPTO_SYMBOLS].flatMap(symbol => {
    const own = funds.filter(({asset}) => asset === symbol);
    return own.length > 0 ? print.amount(totalOf(own, 'amount'), symbol) : [];
  });
  return `${sums.join(sums.length === 2 ? ' and ' : ', ')} set aside`;
}

/** The same, with what for: "… for 2 open orders and a withdrawal". */
export const describeHolds = (holds, print) =>
  `${describeSetAside(holds, print)} for ${describePurposes(holds)}`;

/** The screen that lists them, as the arguments of `goTo`. */
export const screenOfHolds = (holds, asset) => [
  'History',
  {
    tab: holds.some(({reason}) => reason === 'order')
      ? 'orders'
      : 'withdrawals',
    asset,
  },
];
