import {formatWait} from '../durations.js';
import {formatAmount, formatReference} from '../format.js';
import {METHOD_NAMES} from '../pricing.js';
import {CODE_LIFETIME_MS} from '../withdrawals.js';

function destinationOf({method, address, memo}) {
  if (method === 'card') return 'your card';
  if (method !== 'crypto')
    return `your ${METHOD_NAMES[method]} wallet ${address}`;
  return memo === null ? address : `${address} with memo ${memo}`;
}

/** The letter adds what a banner, which others may see, leaves out. */
const withLetter = wordsOf => (facts, id) => {
  const {title, body, details} = wordsOf({
    ...facts,
    amount: formatAmount(facts.amount, facts.asset),
    net: formatAmount(facts.net, facts.asset),
    destination: destinationOf(facts),
  });
  const text = [body, details, `Reference: ${formatReference(id)}`];
  return {title, body, letter: {subject: title, text: text.join('\n\n')}};
};

/** The code comes first, where a mail app offers to copy it. It is no event's fact, since the inbox needs only the password. */
export const codeLetter = (withdrawal, code) => ({
  subject: 'Confirm your withdrawal',
  text: [
    `Your code is ${code}`,
    `Enter it in the app within ${formatWait(CODE_LIFETIME_MS)} to send ${formatAmount(withdrawal.net, withdrawal.asset)} to ${destinationOf(withdrawal)}.`,
    'Give it to nobody: we will never ask for it. If this was not you, cancel the withdrawal and reset your password at once.',
    `Reference: ${formatReference(withdrawal.id)}`,
  ].join('\n\n'),
});

export const WITHDRAWAL_WORDS = {
  'withdrawal.requested': ({amount, asset}) => ({
    title: 'Confirm your withdrawal',
    body: `Enter the code from our e-mail to withdraw ${formatAmount(amount, asset)}.`,
  }),
  'withdrawal.cancelled': ({amount, asset}) => ({
    title: 'Withdrawal cancelled',
    body: `${formatAmount(amount, asset)} is back in your balance.`,
  }),
  'withdrawal.given_up': ({items}) => ({
    title: 'Remainder given up',
    body: `You gave up ${items.map(({amount, asset}) => formatAmount(amount, asset)).join(' and ')}.`,
  }),
  'withdrawal.processing': withLetter(({amount, net, destination}) => ({
    title: 'Withdrawal requested',
    body: `${amount} is waiting to be released.`,
    details: `${net} will go to ${destination}. If this was not you, cancel it, reset your password and write to support at once.`,
  })),
  'withdrawal.sent': withLetter(({net, destination}) => ({
    title: 'Withdrawal sent',
    body: `${net} is on its way.`,
    details: `It went to ${destination}.`,
  })),
  'withdrawal.rejected': withLetter(({amount, rejectReason, destination}) => ({
    title: 'Withdrawal rejected',
    body: `${amount} is back in your balance. Reason: ${rejectReason}`,
    details: `Nothing went to ${destination}.`,
  })),
};
