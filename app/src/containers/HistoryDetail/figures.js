// The lines of each kind of entry, as ValueRow props. A line without a value is left out.
import {isFiat, splitPair} from '@exchange/core/assets';
import {formatPrice} from '@exchange/core/format';
import {Decimal} from '@exchange/core/money';
import {METHOD_NAMES} from '@exchange/core/pricing';
import {formatDateTime} from '../../utils/dates';

const moment = (label, time) => ({label, value: time && formatDateTime(time)});
const copyable = (label, value) => ({label, value, copy: true});
const sum = (label, value, asset) => ({label, value, asset});

function orderFigures(order) {
  const {amount, avgPrice, fee, total} = order;
  const {asset, currency} = splitPair(order.pair);
  const isBuy = order.side === 'buy';
  const value = isBuy ? Decimal(total).minus(fee) : Decimal(total).plus(fee);
  return {
    terms: [
      sum('Amount', amount, asset),
      {
        label: `Price per ${asset}`,
        value: avgPrice && formatPrice(avgPrice, currency, {exact: true}),
      },
    ],
    charges: [
      sum('Order value', value.toFixed(), currency),
      sum('Fee', fee, currency),
    ],
    total: sum(isBuy ? 'Total' : 'Proceeds', total, currency),
    facts: [
      {
        label: isBuy ? 'Payment method' : 'Paid into',
        value: METHOD_NAMES[order.payMethod],
      },
      moment('Placed', order.createdAt),
      moment('Filled', order.filledAt),
    ],
  };
}

const depositFigures = ({asset, amount, ...deposit}) => ({
  terms: [
    {label: 'Method', value: METHOD_NAMES[deposit.method]},
    sum('Amount', amount, asset),
  ],
  charges: [{label: 'Fee', value: 'None'}],
  total: sum(
    deposit.completedAt ? 'Added to your balance' : 'You get',
    amount,
    asset,
  ),
  facts: [
    moment('Started', deposit.createdAt),
    moment('Received', deposit.completedAt),
    copyable(isFiat(asset) ? 'Payment ID' : 'Transaction', deposit.providerRef),
  ],
});

const withdrawalFigures = (
  {asset, amount, fee, net, ...withdrawal},
  outcome,
) => ({
  terms: [sum('Amount', amount, asset)],
  charges: [sum('Fee', fee, asset)],
  total: sum('After fee', net, asset),
  facts: [
    isFiat(asset)
      ? {
          label: 'To',
          value:
            withdrawal.method === 'card'
              ? 'Your card'
              : `Your ${METHOD_NAMES[withdrawal.method]} wallet`,
        }
      : copyable('Address', withdrawal.address),
    copyable('Memo / tag', withdrawal.memo),
    moment('Requested', withdrawal.createdAt),
    moment(outcome.label, withdrawal.decidedAt),
    copyable('Transaction', withdrawal.txHash),
  ],
});

export const FIGURES = {
  orders: orderFigures,
  deposits: depositFigures,
  withdrawals: withdrawalFigures,
};
