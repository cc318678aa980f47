import {restyle} from '@exchange/core/figuresInText';
import {UNCHARGED} from './figures';

export const DEPOSITS = {
  completed: ({note}) => ({
    mood: 'good',
    label: 'Completed',
    title: 'Deposit complete',
    reason: note,
  }),
  pending: ({method}) => ({
    mood: 'waiting',
    label: 'Pending',
    title: 'Deposit pending',
    reason:
      method === 'crypto'
        ? 'Your balance updates once the network has confirmed it.'
        : 'If you have paid, there is nothing more to do. Your balance updates as soon as the payment is confirmed.',
    isPayable: method !== 'crypto',
  }),
  failed: ({method, failReason}) => ({
    mood: 'bad',
    label: 'Failed',
    title: 'Deposit failed',
    reason: failReason && restyle(failReason),
    ...(method === 'crypto'
      ? {instead: {label: 'Nothing was added'}}
      : UNCHARGED),
  }),
  cancelled: () => ({
    mood: 'over',
    label: 'Cancelled',
    title: 'Deposit cancelled',
    ...UNCHARGED,
  }),
};
