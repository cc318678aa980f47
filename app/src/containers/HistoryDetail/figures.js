// The lines of each kind of entry, as ValueRow props. A line without a value is left out.
import {isFiat, splitPair} from '@exchange/core/assets';
import {formatRate} from '@exchange/core/format';
import {Decimal} from '@exchange/core/money';
import {METHOD_NAMES, TRADING_FEE_RATE} from '@exchange/core/pricing';
import {fundsSetAside} from '@exchange/core/targets';
import {formatUnitPrice} from '../../utils/amounts';
import {formatDateTime} from '../../utils/dates';
import {TARGET_LABELS, formatTarget, targetsOf} from '../../utils/targets';

const moment = (label, time) => ({label, value: time && formatDateTime(time)});
const copyable = (label, value) => ({label, value, copy: true});
const sum = (label, value, asset) => ({label, value, asset});

const targetLines = order =>
  targetsOf(order).map(({name, price}) => ({
    label: TARGET_LABELS[order.side][name],
    value: formatTarget(price, splitPair(order.pair).currency),
  }));

function tradeFigures(order) {
  const {amount, avgPrice, fee, total} = order;
  const {asset, currency} = splitPair(order.pair);
  const isBuy = order.side === 'buy';
  const value = isBuy ? Decimal(total).minus(fee) : Decimal(total).plus(fee);
  return {
    terms: [
      sum('Amount', amount, asset),
      {
        label: `Price per ${asset}`,
        value: avgPrice && formatUnitPrice(avgPrice, currency, {exact: true}),
      },
    ],
    charges: [
      sum('Order value', value.toFixed(), currency),
      sum('Fee', fee, currency),
    ],
    total: sum(isBuy ? 'Total' : 'Proceeds', total, currency),
  };
}

/** Until an order at a price or a plan's run fills, only what it asked for is certain. */
function requestFigures(order) {
  const {amount, asset} = fundsSetAside(order);
  return {
    terms: [
      sum(order.side === 'buy' ? 'Spend' : 'Sell', amount, asset),
      ...targetLines(order),
    ],
    charges: [
      {label: 'Fee when it fills', value: formatRate(TRADING_FEE_RATE)},
    ],
    total: sum('Set aside', amount, asset),
  };
}

function orderFigures(order) {
  const isFilled = order.status === 'filled';
  const isRequest = !isFilled && ['target', 'plan'].includes(order.type);
  return {
    ...(isRequest ? requestFigures(order) : tradeFigures(order)),
    facts: [
      ...(isFilled ? targetLines(order) : []),
      {
        label: order.side === 'buy' ? 'Payment method' : 'Paid into',
        value: METHOD_NAMES[order.payMethod],
      },
      moment('Placed', order.createdAt),
      moment('End date', !isFilled && order.expiresAt),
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

const recoveryFigures = ({createdAt}) => ({
  terms: [{label: 'For', value: 'A chargeback'}],
  charges: [],
  facts: [moment('Taken', createdAt)],
});

export const FIGURES = {
  orders: orderFigures,
  deposits: depositFigures,
  withdrawals: (withdrawal, outcome) =>
    (withdrawal.method === 'chargeback' ? recoveryFigures : withdrawalFigures)(
      withdrawal,
      outcome,
    ),
};
