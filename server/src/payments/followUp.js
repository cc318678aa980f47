import {FIRST_QUERY_AFTER_MS} from './checkouts.js';
import {SkrillError} from './skrill/client.js';

const BATCH = 50;
const GIVE_UP_AFTER_MS = 7 * 24 * 60 * 60_000;
const NOT_PAID_IN_TIME =
  'The payment did not arrive in time. If you did pay, the money will be added to your cash balance.';

/** What the server does about payments of which it hears nothing. */
export function createFollowUp({db, clock, log, skrill, settlement}) {
  async function expireOverdue() {
    const overdue = await db.query(
      `select id from payments where status = 'open' and expires_at <= $1 order by expires_at limit 1000`,
      [new Date(clock.now())],
    );
    for (const {id} of overdue)
      await settlement.close(id, {reason: NOT_PAID_IN_TIME});
  }

  /** Booking the next query claims this one. Each wait is half the payment's age. */
  const claimDue = () =>
    db.query(
      `update payments set next_query_at =
         case when created_at > $3 then greatest($2, $1::timestamptz + ($1::timestamptz - created_at) / 2) end
       where id in (
         select id from payments where next_query_at <= $1
         order by next_query_at limit ${BATCH} for update skip locked)
       returning id`,
      [0, FIRST_QUERY_AFTER_MS, -GIVE_UP_AFTER_MS].map(
        ms => new Date(clock.now() + ms),
      ),
    );

  async function ask({id}) {
    try {
      const report = await skrill.findPayment({reference: id});
      if (report) await settlement.apply(report);
    } catch (error) {
      if (!(error instanceof SkrillError)) throw error;
      log.warn(
        {paymentId: id, reason: error.message},
        'payment could not be queried',
      );
    }
  }

  /** Asks about closed payments too, since their page can still be paid. */
  async function recoverLostReports() {
    await Promise.all((await claimDue()).map(ask));
  }

  return {expireOverdue, recoverLostReports};
}
