import {restyle} from '@exchange/core/figuresInText';
import {describeWait} from '../targets';
import {UNCHARGED} from './figures';

const planOf = ({planId}) =>
  planId
    ? {label: 'View repeating buy', route: 'Plan', params: {planId}}
    : undefined;

function filledWords({sweepId, type}) {
  if (sweepId) return {label: 'Converted', title: 'Small balance converted'};
  if (type === 'convert') return {label: 'Converted', title: 'Coins converted'};
  return {label: 'Filled', title: 'Order filled'};
}

const HELD_UP =
  'Its price was met while we could not trade, so it is still open.';
const RELEASED = 'What it had set aside is available again.';

export const ORDERS = {
  filled: order => ({
    mood: 'good',
    ...filledWords(order),
    related: planOf(order),
  }),
  open: order => ({
    mood: 'set',
    label: 'Open',
    title: 'Order placed',
    reason: order.heldUpAt
      ? `${HELD_UP} ${describeWait(order)}`
      : describeWait(order),
    isOpen: true,
  }),
  awaiting_payment: () => ({
    mood: 'waiting',
    label: 'Awaiting payment',
    title: 'Awaiting payment',
    reason:
      'If you have paid, the order fills as soon as we get the confirmation. You can close this and we will tell you.',
    isPayable: true,
  }),
  failed: order => ({
    ...(order.planId
      ? {mood: 'skipped', label: 'Skipped', title: 'Buy skipped'}
      : {mood: 'bad', label: 'Failed', title: 'Order failed'}),
    reason: order.failReason && restyle(order.failReason),
    related: planOf(order),
    ...UNCHARGED,
  }),
  cancelled: ({type, failReason}) => ({
    mood: 'over',
    label: 'Cancelled',
    title: 'Order cancelled',
    reason:
      type === 'target'
        ? (failReason ?? RELEASED)
        : 'Should a payment still arrive, you get it back in full.',
    ...UNCHARGED,
    // It has a reason if it was changed into another, or its account was frozen.
    isRepeatable: !(type === 'target' && failReason),
  }),
  expired: () => ({
    mood: 'over',
    label: 'Expired',
    title: 'Order expired',
    reason: `The price did not get there in time. ${RELEASED}`,
    ...UNCHARGED,
  }),
};
