import {sumOf} from './figures';

export const SUPPORT = {
  label: 'Contact support',
  route: 'Support',
  params: {tab: 'messages'},
};

const PAYMENTS = {
  charged_back: item => ({
    mood: 'bad',
    label: 'Charged back',
    title: 'Payment charged back',
    reason: 'Your bank took this payment back from us.',
    instead: {label: 'Taken back by your bank', ...sumOf(item)},
    related: SUPPORT,
  }),
  refunded: ({method, payMethod = method}) => ({
    mood: 'over',
    label: 'Refunded',
    title: 'Payment refunded',
    reason:
      'We could not accept this payment, so it goes back in full. That can take a few days.',
    instead: {
      label: `Sent back to your ${payMethod === 'card' ? 'card' : 'wallet'}`,
    },
  }),
  under_review: () => ({
    mood: 'waiting',
    label: 'Under review',
    title: 'Payment under review',
    reason:
      'Your payment arrived, but not as expected. Our team will add it to your balance or send it back.',
    instead: {label: 'Held until we have checked it'},
    related: SUPPORT,
  }),
};

const keptAsCash = item => ({
  mood: 'over',
  label: 'Kept as cash',
  title: 'Your money arrived as cash',
  reason: item.pair
    ? 'The order could not be filled when its payment reached us. No coins were bought and no fee was taken.'
    : 'Our team checked the payment and added it as a new deposit.',
  // A payment that staff credit has an id, and maybe a sum, of its own.
  instead: {
    label: 'Added to your balance',
    ...(item.depositId === item.id && sumOf(item)),
  },
  related: {
    label: 'View deposit',
    route: 'HistoryDetail',
    params: {kind: 'deposits', id: item.depositId},
  },
  isRepeatable: Boolean(item.pair),
});

/** What happened to a payment afterwards outranks how its order or deposit ended. */
export const paymentWords = ({paymentStatus, depositId}) =>
  PAYMENTS[paymentStatus] ?? (depositId ? keptAsCash : undefined);
