import {splitPair} from '@exchange/core/assets';
import {formatPrice} from '@exchange/core/format';
import {negate} from '@exchange/core/money';
import {METHOD_NAMES} from '@exchange/core/pricing';

function summariseOrder({pair, side, amount, avgPrice, total, ...order}) {
  const {asset, currency} = splitPair(pair);
  const method = METHOD_NAMES[order.payMethod];
  return {
    action: side === 'buy' ? 'Buy' : 'Sell',
    asset,
    quantity: amount,
    notes: avgPrice ? [method, formatPrice(avgPrice, currency)] : [method],
    change: side === 'buy' ? negate(total) : total,
    unit: currency,
    isSettled: order.status === 'filled',
  };
}

const summariseTransfer =
  (action, signed, settledStatus) =>
  ({asset, amount, method, status}) => ({
    action,
    asset,
    notes: [METHOD_NAMES[method]],
    change: signed(amount),
    unit: asset,
    isSettled: status === settledStatus,
  });

/** The three histories. `summarise` gives their entries one shape. */
export const KINDS = {
  orders: {name: 'Order', label: 'Orders', summarise: summariseOrder},
  deposits: {
    name: 'Deposit',
    label: 'Deposits',
    summarise: summariseTransfer('Deposit', amount => amount, 'completed'),
  },
  withdrawals: {
    name: 'Withdrawal',
    label: 'Withdrawals',
    summarise: summariseTransfer('Withdraw', negate, 'sent'),
  },
};

export const isKind = text => Object.keys(KINDS).includes(text);
