import {restyle} from '@exchange/core/figuresInText';
import {UNCHARGED} from './figures';

export const ORDERS = {
  filled: ({sweepId}) => ({
    mood: 'good',
    label: sweepId ? 'Converted' : 'Filled',
    title: sweepId ? 'Small balance converted' : 'Order filled',
  }),
  awaiting_payment: () => ({
    mood: 'waiting',
    label: 'Awaiting payment',
    title: 'Awaiting payment',
    reason:
      'If you have paid, the order fills as soon as we get the confirmation. You can close this and we will tell you.',
    isPayable: true,
  }),
  failed: ({failReason}) => ({
    mood: 'bad',
    label: 'Failed',
    title: 'Order failed',
    reason: failReason && restyle(failReason),
    ...UNCHARGED,
  }),
  cancelled: ({payMethod}) => ({
    mood: 'over',
    label: 'Cancelled',
    title: 'Order cancelled',
    reason:
      payMethod === 'balance'
        ? undefined
        : 'Should a payment still arrive, you get it back in full.',
    ...UNCHARGED,
  }),
  expired: () => ({
    mood: 'over',
    label: 'Expired',
    title: 'Order expired',
    ...UNCHARGED,
  }),
};
