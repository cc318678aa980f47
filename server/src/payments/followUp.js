import {DAY_MS} from '@exchange/core/durations';
import {SkrillError} from './skrill/calls.js';

const AT_ONCE = {concurrency: 4};
const LONGEST_WAIT_MS = 7 * DAY_MS;
const NOT_PAID_IN_TIME =
  'The payment did not arrive in time. If you did pay, the money will be added to your cash balance.';

export const EXPIRY = 'expire payment';

/** Closed payments are asked about too, since their page can still be paid. */
export const PAYMENT_WATCH = {
  kind: 'find lost report',
  statuses: ['open', 'closed'],
  shortestWaitMs: 15_000,
  forMs: 7 * DAY_MS,
};

/** Cardholders can dispute a payment for months. */
export const CHARGEBACK_WATCH = {
  kind: 'watch for chargeback',
  statuses: ['paid', 'held'],
  shortestWaitMs: DAY_MS,
  forMs: 180 * DAY_MS,
};

/** What the server does about payments of which it hears nothing. */
export function followUpPayments({clock, log, queue, skrill, settlement}) {
  const find = (db, id) =>
    db.one('SELECT status, created_at FROM payments WHERE id = $1', [id]);

  async function expire({key: id}, db) {
    if ((await find(db, id)).status === 'open')
      await settlement.close(id, {reason: NOT_PAID_IN_TIME}, db);
  }

  async function ask(id, db) {
    try {
      const report = await skrill.findPayment({reference: id});
      if (report) await settlement.apply(report, db);
    } catch (error) {
      if (!(error instanceof SkrillError)) throw error;
      log.warn(
        {paymentId: id, reason: error.message},
        'A payment could not be queried',
      );
    }
  }

  /** Each wait is half the payment's age, up to a week. */
  const watch =
    ({statuses, shortestWaitMs, forMs}) =>
    async ({key: id}, db) => {
      const {status, createdAt} = await find(db, id);
      if (!statuses.includes(status)) return undefined;
      await ask(id, db);
      const ageMs = clock.now() - createdAt;
      if (ageMs >= forMs) return undefined;
      const waitMs = Math.min(ageMs / 2, LONGEST_WAIT_MS);
      return {againAtMs: clock.now() + Math.max(shortestWaitMs, waitMs)};
    };

  queue.handle(EXPIRY, expire);
  for (const each of [PAYMENT_WATCH, CHARGEBACK_WATCH])
    queue.handle(each.kind, watch(each), AT_ONCE);
}
