import {isFiat} from '../assets.js';
import {formatAmount} from '../format.js';

const telling =
  (title, outcome) =>
  ({amount, asset}) => ({
    title,
    body: `${formatAmount(amount, asset)} ${outcome}`,
  });

const refunded = telling(
  'Payment refunded',
  'would have passed your daily card limit, so it is going back to your card.',
);

export const DEPOSIT_WORDS = {
  'deposit.refunded': refunded,
  // A payment that bought nothing would otherwise have become a deposit.
  'order.refunded': refunded,
  'deposit.recovered': telling(
    'Payment charged back',
    'was taken from your balance, for a payment that your bank or wallet took back.',
  ),
  'deposit.pending': telling(
    'Deposit on its way',
    'is waiting to be confirmed.',
  ),
  'deposit.dropped': telling('Deposit failed', 'did not arrive.'),
  'deposit.retracted': telling(
    'Deposit failed',
    'was not meant for your account.',
  ),
  'deposit.failed': ({reason}) => ({title: 'Deposit failed', body: reason}),

  'deposit.completed'({amount, asset, note}) {
    const balance = isFiat(asset) ? 'cash balance' : 'balance';
    const added = `${formatAmount(amount, asset)} was added to your ${balance}.`;
    return {title: 'Deposit received', body: note ? `${added} ${note}` : added};
  },
};
