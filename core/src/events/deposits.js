import {isFiat} from '../assets.js';
import {formatAmount} from '../format.js';

const telling =
  (title, outcome) =>
  ({amount, asset}) => ({
    title,
    body: `${formatAmount(amount, asset)} ${outcome}`,
  });

export const DEPOSIT_WORDS = {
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
