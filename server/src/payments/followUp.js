import {DAY_MS} from '@exchange/core/durations';
import {SkrillError} from './skrill/client.js';

const BATCH = 50;
const NOT_PAID_IN_TIME =
  'The payment did not arrive in time. If you did pay, the money will be added to your cash balance.';

/** Closed payments are asked about too, since their page can still be paid. */
export const PAYMENT_WATCH = {
  statuses: ['open', 'closed'],
  shortestWaitMs: 15_000,
  forMs: 7 * DAY_MS,
};

/** Cardholders can dispute a payment for months. */
export const CHARGEBACK_WATCH = {
  statuses: ['paid', 'held'],
  shortestWaitMs: DAY_MS,
  forMs: 180 * DAY_MS,
};

/** What the server does about payments of which it hears nothing. */
export function createFollowUp({db, clock, log, skrill, settlement}) {
  const fromNow = ms => new Date(clock.now() + ms);

  async function expireOverdue() {
    const overdue = await db.query(
      `SELECT id FROM payments WHERE status = 'open' AND expires_at <= $1 ORDER BY expires_at LIMIT 1000`,
      [fromNow(0)],
    );
    for (const {id} of overdue)
      await settlement.close(id, {reason: NOT_PAID_IN_TIME});
  }

  /** Booking the next query claims this one. Each wait is half the payment's age, up to a week. */
  const claimDue = ({statuses, shortestWaitMs, forMs}) =>
    db.query(
      `UPDATE payments SET next_query_at = CASE WHEN created_at > $3 THEN
         greatest($2, $1::timestamptz + least(($1::timestamptz - created_at) / 2, '7 days')) END
       WHERE id IN (
         SELECT id FROM payments WHERE next_query_at <= $1 AND status = ANY($4)
         ORDER BY next_query_at LIMIT ${BATCH} FOR UPDATE SKIP LOCKED)
       RETURNING id`,
      [fromNow(0), fromNow(shortestWaitMs), fromNow(-forMs), statuses],
    );

  async function ask({id}) {
    try {
      const report = await skrill.findPayment({reference: id});
      if (report) await settlement.apply(report);
    } catch (error) {
      if (!(error instanceof SkrillError)) throw error;
      log.warn(
        {paymentId: id, reason: error.message},
        'A payment could not be queried',
      );
    }
  }

  const askAbout = watch => async () => {
    await Promise.all((await claimDue(watch)).map(ask));
  };

  return {
    expireOverdue,
    recoverLostReports: askAbout(PAYMENT_WATCH),
    recoverLostChargebacks: askAbout(CHARGEBACK_WATCH),
  };
}
