import {formatAmount, formatReference} from '../format.js';
import {METHOD_NAMES} from '../pricing.js';

function destinationOf({method, address, memo}) {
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

export const WITHDRAWAL_WORDS = {
  'withdrawal.given_up': ({items}) => ({
    title: 'Remainder given up',
    body: `You gave up ${items.map(({amount, asset}) => formatAmount(amount, asset)).join(' and ')}.`,
  }),
  'withdrawal.processing': withLetter(({amount, net, destination}) => ({
    title: 'Withdrawal requested',
    body: `${amount} is waiting to be released.`,
    details: `${net} will go to ${destination}. If this was not you, write to support at once and reset your password.`,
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
