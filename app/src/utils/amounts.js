import {formatAmount} from '@exchange/core/format';
import {Decimal} from '@exchange/core/money';

const SHORT_DECIMALS = 8;

/**
 * "0.01658374… ETH". Ether's 18 decimals do not fit a row or a card; the screen
 * that it leads to has them all.
 */
export function formatShortAmount(value, asset, options) {
  const amount = Decimal(value);
  const cut = amount.decimalPlaces(SHORT_DECIMALS, Decimal.ROUND_DOWN);
  // Dust would read as nothing at all.
  if (cut.eq(amount) || cut.isZero())
    return formatAmount(amount, asset, options);
  return formatAmount(cut, asset, options).replace(' ', '… ');
}
