// A report folds an account's whole history at each request, which takes several
// times as long in Decimal. So here cash is a BigInt of cents, and coins of 10^-18.

const CASH_DECIMALS = 2;
const COIN_DECIMALS = 18;

/** A decimal string of zero or more, rounded half up. */
function unitsOf(text, decimals) {
  const point = text.indexOf('.');
  const whole = point < 0 ? text : text.slice(0, point);
  const fraction = text.slice(whole.length + 1);
  const units = BigInt(
    whole + fraction.slice(0, decimals).padEnd(decimals, '0'),
  );
  return fraction[decimals] >= '5' ? units + 1n : units;
}

function textOf(units, decimals) {
  if (units < 0n) return `-${textOf(-units, decimals)}`;
  const digits = String(units).padStart(decimals + 1, '0');
  return `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

export const readCash = text => unitsOf(text, CASH_DECIMALS);
export const readCoins = text => unitsOf(text, COIN_DECIMALS);
export const cashText = cents => textOf(cents, CASH_DECIMALS);
export const coinsText = units =>
  textOf(units, COIN_DECIMALS).replace(/\.?0+$/, '');

export const least = (a, b) => (a < b ? a : b);
export const totalOf = (items, unitsIn) =>
  items.reduce((total, item) => total + unitsIn(item), 0n);

/** The part of `cents` that goes with `amount` of `whole`, rounded half up. */
export const shareOf = (cents, amount, whole) =>
  amount === whole ? cents : (2n * cents * amount + whole) / (2n * whole);
