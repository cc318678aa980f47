import {splitPair} from '@exchange/core/assets';
import {isConversion} from '@exchange/core/conversions';
import {formatPrice} from '@exchange/core/format';
import {negate} from '@exchange/core/money';
import {METHOD_NAMES} from '@exchange/core/pricing';

export const SIDE_NAMES = {buy: 'Buy', sell: 'Sell'};
const TYPE_NAMES = {target: 'At a price', plan: 'Repeating'};

function summariseOrder({pair, side, amount, avgPrice, total, ...order}) {
  const {asset, currency} = splitPair(pair);
  const figures = {
    asset,
    quantity: amount,
    change: side === 'buy' ? negate(total) : total,
    unit: currency,
  };
  if (isConversion(pair))
    return {...figures, action: 'Convert', notes: [`To ${currency}`]};
  const method = order.sweepId
    ? 'Small balance'
    : (TYPE_NAMES[order.type] ?? METHOD_NAMES[order.payMethod]);
  // Until such an order fills, its price and what it comes to are only estimates.
  const isEstimate = order.type in TYPE_NAMES && order.status !== 'filled';
  return {
    ...figures,
    action: order.sweepId ? 'Convert' : SIDE_NAMES[side],
    ...(isEstimate &&
      side === 'buy' && {quantity: undefined, change: order.fiatAmount}),
    notes:
      avgPrice && !isEstimate
        ? [method, formatPrice(avgPrice, currency)]
        : [method],
  };
}

const summariseTransfer =
  (action, signed) =>
  ({asset, amount, method}) => ({
    action: method === 'chargeback' ? 'Repay' : action,
    asset,
    notes: [METHOD_NAMES[method]],
    change: signed(amount),
    unit: asset,
  });

/** The three histories. `summarise` gives their entries one shape. */
export const KINDS = {
  orders: {name: 'Order', label: 'Orders', summarise: summariseOrder},
  deposits: {
    name: 'Deposit',
    label: 'Deposits',
    summarise: summariseTransfer('Deposit', amount => amount),
  },
  withdrawals: {
    name: 'Withdrawal',
    label: 'Withdrawals',
    summarise: summariseTransfer('Withdraw', negate),
  },
};

export const isKind = text => Object.keys(KINDS).includes(text);
