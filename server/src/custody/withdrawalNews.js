import {formatAmount, formatReference} from '@exchange/core/format';
import {METHOD_NAMES} from '@exchange/core/pricing';

function destinationOf({method, address, memo}) {
  if (method !== 'crypto')
    return `your ${METHOD_NAMES[method]} wallet ${address}`;
  return memo === null ? address : `${address} with memo ${memo}`;
}

/** What to tell the customer about a withdrawal in its present status. */
export function newsOf(withdrawal) {
  const {id, asset, status, rejectReason} = withdrawal;
  const amount = formatAmount(withdrawal.amount, asset);
  const net = formatAmount(withdrawal.net, asset);
  const destination = destinationOf(withdrawal);
  const {title, body, details} = {
    processing: {
      title: 'Withdrawal requested',
      body: `${amount} is waiting to be released.`,
      details: `${net} will go to ${destination}. If this was not you, write to support at once and reset your password.`,
    },
    sent: {
      title: 'Withdrawal sent',
      body: `${net} is on its way.`,
      details: `It went to ${destination}.`,
    },
    rejected: {
      title: 'Withdrawal rejected',
      body: `${amount} is back in your balance. Reason: ${rejectReason}`,
      details: `Nothing went to ${destination}.`,
    },
  }[status];
  const text = [body, details, `Reference: ${formatReference(id)}`].join(
    '\n\n',
  );
  return {
    notification: {type: 'withdrawal', title, body, subjectId: id},
    mail: {subject: title, text},
  };
}
