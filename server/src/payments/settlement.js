import {validate as isUuid} from 'uuid';
import {lockUser} from '../accounts/users.js';
import {CHARGEBACK_WATCH} from './followUp.js';
import {declineReason} from './skrill/declines.js';
import {transactionOf} from './skrill/report.js';
import {reasonToHold} from './verdict.js';

const CANCELLED_BY_PROVIDER =
  'The payment was cancelled. You have not been charged.';
const UNDER_REVIEW =
  'The payment we received did not match. Please contact support, who will return or credit it.';
const TAKEN_BACK = 'The payment was taken back by your bank or wallet.';

/**
 * Every change to a payment. Each is one transaction under the user's lock, so
 * reports, cancellations and expiry may come in any order, on any server.
 * `purposes` holds, for orders and for deposits, `paid(tx, payment, user)` and
 * `unpaid(tx, payment, {reason, isCancelled})`.
 */
export function createSettlement({
  db,
  clock,
  cardCap,
  suspense,
  chargebacks,
  purposes,
}) {
  const find = (source, id) =>
    isUuid(id)
      ? source.one('SELECT * FROM payments WHERE id = $1', [id])
      : undefined;

  /** `change` gets no payment and no user for a reference that is not ours. */
  const changing = (id, change) =>
    db.transaction(async tx => {
      const seen = await find(tx, id);
      if (!seen) return change(tx, {});
      const user = await lockUser(tx, seen.userId);
      return change(tx, {user, payment: await find(tx, id)});
    });

  async function closeIfOpen(tx, payment, why) {
    if (payment?.status !== 'open') return;
    await tx.query(`UPDATE payments SET status = 'closed' WHERE id = $1`, [
      payment.id,
    ]);
    await purposes[payment.purpose].unpaid(tx, payment, why);
  }

  /** Stops waiting for a payment. Its money is still credited if it comes. */
  const close = (id, why) =>
    changing(id, (tx, {payment}) => closeIfOpen(tx, payment, why));

  const markArrived = (tx, payment, status, {providerRef}) =>
    tx.query(
      `UPDATE payments SET status = $2, provider_ref = $3, paid_at = $4, next_query_at = $5 WHERE id = $1`,
      [
        payment.id,
        status,
        providerRef,
        new Date(clock.now()),
        new Date(clock.now() + CHARGEBACK_WATCH.shortestWaitMs),
      ],
    );

  async function hold(tx, {payment, report, reason}) {
    await suspense.hold(tx, {
      reference: transactionOf(report),
      reason,
      userId: payment?.userId,
      asset: report.currency,
      amount: report.amount,
      from: 'provider',
      method: report.method ?? payment?.method,
    });
    if (!payment || payment.providerRef) return;
    await closeIfOpen(tx, payment, {reason: UNDER_REVIEW});
    await markArrived(tx, payment, 'held', report);
  }

  async function linkWallet(tx, payment, {method, payerEmail}) {
    if (method === 'card' || method !== payment.method || !payerEmail) return;
    await tx.query(
      `INSERT INTO payout_wallets (user_id, method, email, payment_id) VALUES ($1, $2, $3, $4)
       ON CONFLICT DO NOTHING`,
      [payment.userId, method, payerEmail, payment.id],
    );
  }

  async function paid(tx, {payment, user}, report) {
    if (
      payment?.providerRef === report.providerRef ||
      (await chargebacks.covers(tx, report))
    )
      return;
    const reason = reasonToHold({payment, user, report});
    if (reason) return hold(tx, {payment, report, reason});
    const mayBeCard = payment.method !== 'card' && !report.method;
    if (mayBeCard && !(await cardCap.countAsCard(tx, payment)))
      return hold(tx, {payment, report, reason: 'unknown_method'});
    await markArrived(tx, payment, 'paid', report);
    await linkWallet(tx, payment, report);
    await purposes[payment.purpose].paid(tx, payment, user);
  }

  async function chargeback(tx, {payment}, report) {
    const {providerRef} = report;
    // Taking back a second payment for the same checkout leaves the first standing.
    if (payment && (payment.providerRef ?? providerRef) === providerRef) {
      await closeIfOpen(tx, payment, {reason: TAKEN_BACK});
      await tx.query(
        `UPDATE payments SET status = 'charged_back', provider_ref = $2, next_query_at = NULL WHERE id = $1`,
        [payment.id, providerRef],
      );
    }
    await chargebacks.record(tx, payment, report);
  }

  const changes = {
    paid,
    chargeback,
    failed: (tx, {payment}, {declineCode}) =>
      closeIfOpen(tx, payment, {reason: declineReason(declineCode)}),
    cancelled: (tx, {payment}) =>
      closeIfOpen(tx, payment, {reason: CANCELLED_BY_PROVIDER}),
  };

  /** Acts on a report. One that says "paid" must have come from the query interface. */
  async function apply(report) {
    const change = changes[report.status];
    if (change)
      await changing(report.reference, (tx, found) =>
        change(tx, found, report),
      );
  }

  return {apply, close};
}
