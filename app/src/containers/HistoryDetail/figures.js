// The lines of each kind of entry, as ValueRow props. A line without a value is left out.
import {isFiat, splitPair} from '@exchange/core/assets';
import {formatPrice} from '@exchange/core/format';
import {Decimal} from '@exchange/core/money';
import {METHOD_NAMES} from '@exchange/core/pricing';
import {formatDateTime} from '../../utils/dates';

const moment = (label, time) => ({label, value: time && formatDateTime(time)});
const copyable = (label, value) => ({label, value, copy: true});

function orderFigures(order) {
  const {amount, avgPrice, fee, total} = order;
  const {asset, currency} = splitPair(order.pair);
  const isBuy = order.side === 'buy';
  const cash = (label, value) => ({label, value, asset: currency});
  const value = isBuy ? Decimal(total).minus(fee) : Decimal(total).plus(fee);
  return {
    money: [
      {label: 'Amount', value: amount, asset},
      {
        label: `Price per ${asset}`,
        value: avgPrice && formatPrice(avgPrice, currency, {exact: true}),
      },
      cash('Order value', value.toFixed()),
      cash('Fee', fee),
    ],
    total: {label: isBuy ? 'Total' : 'Proceeds', total, asset: currency},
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
  money: [
    {label: 'Method', value: METHOD_NAMES[deposit.method]},
    {label: 'Fee', value: 'None'},
  ],
  total: {label: 'Amount', total: amount, asset},
  facts: [
    moment('Started', deposit.createdAt),
    moment('Completed', deposit.completedAt),
    copyable(isFiat(asset) ? 'Payment ID' : 'Transaction', deposit.providerRef),
  ],
});

function withdrawalFigures({asset, amount, fee, net, ...withdrawal}) {
  return {
    money: [
      {label: 'Amount', value: amount, asset},
      {label: 'Fee', value: fee, asset},
    ],
    total: {label: 'After fee', total: net, asset},
    facts: [
      isFiat(asset)
        ? {label: 'To', value: `Your ${METHOD_NAMES[withdrawal.method]} wallet`}
        : copyable('Address', withdrawal.address),
      copyable('Memo / tag', withdrawal.memo),
      moment('Requested', withdrawal.createdAt),
      moment(
        withdrawal.status === 'sent' ? 'Sent' : 'Rejected',
        withdrawal.decidedAt,
      ),
      copyable('Transaction', withdrawal.txHash),
    ],
  };
}

export const FIGURES = {
  orders: orderFigures,
  deposits: depositFigures,
  withdrawals: withdrawalFigures,
};
