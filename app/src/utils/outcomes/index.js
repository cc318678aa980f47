// What became of an order, a deposit or a withdrawal, in words. Every screen
// that tells of one reads it here, so a new status is one more entry.
import {DEPOSITS} from './deposits';
import {ORDERS} from './orders';
import {paymentWords} from './payments';
import {WITHDRAWALS} from './withdrawals';

const WORDS = {
  orders: order => paymentWords(order) ?? ORDERS[order.status],
  deposits: deposit =>
    paymentWords(deposit) ??
    DEPOSITS[
      deposit.paymentStatus === 'cancelled' ? 'cancelled' : deposit.status
    ],
  withdrawals: ({status, method, isCancelled}) =>
    method === 'chargeback'
      ? WITHDRAWALS.recovered
      : WITHDRAWALS[isCancelled ? 'cancelled' : status],
};

/** For a status that is newer than this app. */
const UNKNOWN = {
  mood: 'waiting',
  label: 'Updated',
  title: 'Update the app to see this status',
};

/**
 * - `mood` is 'good' once the money has moved, or 'waiting', 'set', 'skipped', 'bad' or 'over'.
 * - `label` is a word for a row; `title` and `reason` are for a whole screen.
 * - `instead` says where the money is, in place of a fee and a total.
 * - `related` is the `{label, route, params}` of a screen that tells the rest.
 * - `isPayable`, `isOpen` and `isRepeatable` say which buttons to offer.
 */
export const outcomeOf = (kind, item) => WORDS[kind](item)?.(item) ?? UNKNOWN;
