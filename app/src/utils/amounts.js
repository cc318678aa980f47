// The app's only use of core's formatAmount. Screens print through usePrint or
// <Amount>, which obey "Hide balances".
import {CRYPTO_SYMBOLS} from '@exchange/core/assets';
// eslint-disable-next-line no-restricted-imports
import {formatAmount} from '@exchange/core/format';
import {sum} from '@exchange/core/money';

const MOST_DECIMALS = 8;
const FEWEST_DECIMALS = 2;
const MOST_DIGITS = 10;
const DOTS = '••••';

const WHOLE = String.raw`\d+(?:,\d{3})*`;
const UNIT = String.raw`(?= (?:${CRYPTO_SYMBOLS.join('|')})\b)`;
const CASH = new RegExp(String.raw`[€£]${WHOLE}(?:\.\d+)?`, 'g');
const COINS = new RegExp(String.raw`(${WHOLE})(?:\.(\d+))?${UNIT}`, 'g');

function shortenNumber(number, whole, fraction = '') {
  const room = MOST_DIGITS - whole.replaceAll(',', '').length;
  const kept = Math.min(MOST_DECIMALS, Math.max(FEWEST_DECIMALS, room));
  if (fraction.length <= kept) return number;
  return `${whole}.${fraction.slice(0, kept)}…`;
}

/** Cuts each amount of coins in a text to what fits a row: "0.01658374… ETH". */
export const shorten = text => text.replace(COINS, shortenNumber);

/** Puts dots for each amount in a sentence. */
export const conceal = text => text.replace(CASH, DOTS).replace(COINS, DOTS);

/**
 * An amount that shows even while balances are hidden: a limit, a fee from the
 * price list, or what the user is about to confirm. `exact` keeps every digit.
 */
export function formatUnhidden(value, asset, {signed, exact} = {}) {
  const text = formatAmount(value, asset, {signed});
  return exact ? text : shorten(text);
}

export const formatHidden = () => DOTS;

export const totalOf = (items, field) =>
  sum(items.map(item => item[field] ?? 0)).toFixed();
