import {sumOf} from './figures';

export const WITHDRAWALS = {
  sent: () => ({mood: 'good', label: 'Sent', title: 'Withdrawal sent'}),
  requested: ({id}) => ({
    mood: 'waiting',
    label: 'Needs your code',
    title: 'Confirm this withdrawal',
    reason: 'It goes ahead once you enter the code from our e-mail.',
    related: {label: 'Enter the code', route: 'Withdraw', params: {id}},
  }),
  processing: ({id}) => ({
    mood: 'waiting',
    label: 'Processing',
    title: 'Withdrawal processing',
    reason:
      'Most funds are held offline, so our team releases each withdrawal. We will tell you when it is sent.',
    related: {label: 'Manage withdrawal', route: 'Withdraw', params: {id}},
  }),
  rejected: withdrawal => ({
    mood: 'bad',
    label: 'Rejected',
    title: 'Withdrawal rejected',
    reason: withdrawal.rejectReason,
    instead: {label: 'Returned to your balance', ...sumOf(withdrawal)},
  }),
  cancelled: withdrawal => ({
    ...WITHDRAWALS.rejected(withdrawal),
    mood: 'over',
    label: 'Cancelled',
    title: 'Withdrawal cancelled',
    reason: undefined,
  }),
};
