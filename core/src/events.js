// An event is a kind and its facts. Its words are made here, whenever it is shown or sent.
import {NOTIFICATION_TYPES} from './accounts.js';
import {ACCOUNT_WORDS} from './events/account.js';
import {ALERT_WORDS} from './events/alerts.js';
import {DEPOSIT_WORDS} from './events/deposits.js';
import {ORDER_WORDS} from './events/orders.js';
import {WITHDRAWAL_WORDS} from './events/withdrawals.js';

const asWritten = ({title, body}) => ({title, body});

const WORDS = {
  ...ORDER_WORDS,
  ...DEPOSIT_WORDS,
  ...WITHDRAWAL_WORDS,
  ...ALERT_WORDS,
  ...ACCOUNT_WORDS,
  ...Object.fromEntries(
    NOTIFICATION_TYPES.map(type => [`${type}.message`, asWritten]),
  ),
};

/** Which switch in Settings an event obeys: "order" for "order.filled". */
export const typeOfEvent = ({kind}) => kind.slice(0, kind.indexOf('.'));

/** `{title, body}`, with `letter: {subject, text}` for an event that also goes by e-mail. */
export const describeEvent = ({kind, facts, subjectId}) =>
  WORDS[kind](facts, subjectId);
