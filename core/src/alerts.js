import {splitPair} from './assets.js';
import {formatPrice} from './format.js';
import {Decimal, roundPrice} from './money.js';

export const MAX_ACTIVE_ALERTS = 50;
export const ALERT_DIRECTIONS = ['above', 'below'];

export const ALERT_LIMIT = {
  code: 'alert_limit',
  message: `You can have ${MAX_ACTIVE_ALERTS} active alerts. Delete one to add another.`,
};

/** Whether a tick at `last` fires the alert. */
export const isMet = ({direction, price}, last) =>
  direction === 'above' ? Decimal(last).gte(price) : Decimal(last).lte(price);

/** "BTC above €65,000.00" */
export function describeAlert({pair, direction, price}) {
  const {asset, currency} = splitPair(pair);
  return `${asset} ${direction} ${formatPrice(price, currency, {exact: true})}`;
}

/** The price `percent` away from `last`, to five significant digits. */
export const priceAfterMove = (last, percent) =>
  roundPrice(
    Decimal(last)
      .times(100 + percent)
      .div(100)
      .precision(5, Decimal.ROUND_HALF_UP),
  );
