// The app's only use of core's formatAmount. Screens print through usePrint or
// <Amount>, which obey "Hide balances".
import {isFiat} from '@exchange/core/assets';
import {figurePatterns} from '@exchange/core/figuresInText';
// eslint-disable-next-line no-restricted-imports
import {formatAmount, formatNumber, formatPrice} from '@exchange/core/format';
import {Decimal, sum} from '@exchange/core/money';
import {numberStyle} from '@exchange/core/numberStyle';

const MOST_DECIMALS = 8;
const FEWEST_DECIMALS = 2;
const MOST_DIGITS = 10;
const RATE_DIGITS = 7;
const DOTS = '••••';

function shortenNumber(number, whole, fraction = '') {
  const room = MOST_DIGITS - whole.replace(/\D/g, '').length;
  const kept = Math.min(MOST_DECIMALS, Math.max(FEWEST_DECIMALS, room));
  if (fraction.length <= kept) return number;
  return `${whole}${numberStyle().point}${fraction.slice(0, kept)}…`;
}

/** Cuts each amount of coins in a text to what fits a row: "0.01658374… ETH". */
export const shorten = text =>
  text.replace(figurePatterns().coins, shortenNumber);

/** Puts dots for each amount in a sentence. */
export function conceal(text) {
  const {cash, coins} = figurePatterns();
  return text.replace(cash, DOTS).replace(coins, DOTS);
}

/**
 * An amount that shows even while balances are hidden: a limit, a fee from the
 * price list, or what the user is about to confirm. `exact` keeps every digit.
 */
export function formatUnhidden(value, asset, {signed, exact} = {}) {
  const text = formatAmount(value, asset, {signed});
  return exact ? text : shorten(text);
}

/** What one coin costs, in cash or in another coin: "0.04693299 BTC". */
export const formatUnitPrice = (price, unit, options) =>
  isFiat(unit)
    ? formatPrice(price, unit, options)
    : `${formatNumber(Decimal(price).precision(RATE_DIGITS))} ${unit}`;

export const formatHidden = () => DOTS;

export const totalOf = (items, field) =>
  sum(items.map(item => item[field] ?? 0)).toFixed();
