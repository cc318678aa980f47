import {sumOf} from './figures';
import {SUPPORT} from './payments';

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
  recovered: withdrawal => ({
    mood: 'good',
    label: 'Repaid',
    title: 'Chargeback repaid',
    reason:
      'Your bank or wallet took back a payment that we had already credited, so we took that money from your balance. If there was too little cash, we sold coins first: see Orders.',
    instead: {label: 'Taken from your balance', ...sumOf(withdrawal)},
    related: SUPPORT,
  }),
  cancelled: withdrawal => ({
    ...WITHDRAWALS.rejected(withdrawal),
    mood: 'over',
    label: 'Cancelled',
    title: 'Withdrawal cancelled',
    reason: undefined,
  }),
};
