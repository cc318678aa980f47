import {splitPair} from '@exchange/core/assets';
import {formatPrice} from '@exchange/core/format';
import {negate} from '@exchange/core/money';
import {METHOD_NAMES} from '@exchange/core/pricing';

const SIDE_NAMES = {buy: 'Buy', sell: 'Sell'};

function summariseOrder({pair, side, amount, avgPrice, total, ...order}) {
  const {asset, currency} = splitPair(pair);
  const method = order.sweepId
    ? 'Small balance'
    : METHOD_NAMES[order.payMethod];
  return {
    action: order.sweepId ? 'Convert' : SIDE_NAMES[side],
    asset,
    quantity: amount,
    notes: avgPrice ? [method, formatPrice(avgPrice, currency)] : [method],
    change: side === 'buy' ? negate(total) : total,
    unit: currency,
  };
}

const summariseTransfer =
  (action, signed) =>
  ({asset, amount, method}) => ({
    action,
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
