import {formatAmount} from '@exchange/core/format';
import {Decimal, sum} from '@exchange/core/money';

const MOST_DECIMALS = 8;
const FEWEST_DECIMALS = 2;
const MOST_DIGITS = 10;

/**
 * "0.01658374… ETH". Ether's 18 decimals do not fit a row or a card; the screen
 * that it leads to has them all.
 */
export function formatShortAmount(value, asset, options) {
  const amount = Decimal(value);
  const room = Math.max(FEWEST_DECIMALS, MOST_DIGITS - (amount.e + 1));
  const cut = amount.decimalPlaces(
    Math.min(room, MOST_DECIMALS),
    Decimal.ROUND_DOWN,
  );
  // Dust would read as nothing at all.
  if (cut.eq(amount) || cut.isZero())
    return formatAmount(amount, asset, options);
  return formatAmount(cut, asset, options).replace(' ', '… ');
}

export const totalOf = (items, field) =>
  sum(items.map(item => item[field] ?? 0)).toFixed();
