import {validate as isUuid} from 'uuid';
import {lockUser} from '../accounts/users.js';
import {CHARGEBACK_WATCH} from './followUp.js';
import {stopRefunds} from './refunds/plans.js';
import {declineReason} from './skrill/declines.js';
import {transactionOf} from './skrill/report.js';
import {OVER_CARD_LIMIT, reasonToHold} from './verdict.js';
import {linkWallet} from './wallets.js';

const CANCELLED_BY_PROVIDER =
  'The payment was cancelled. You have not been charged.';
const UNDER_REVIEW =
  'The payment we received did not match. Please contact support, who will return or credit it.';
const TAKEN_BACK = 'The payment was taken back by your bank or wallet.';

/**
 * Every change to a payment. Each is one transaction under the user's lock, so
 * reports, cancellations and expiry may come in any order, on any server.
 * `purposes` holds, for orders and for deposits, `paid(tx, payment, user)`,
 * `unpaid(tx, payment, {reason, isCancelled})` and `changed(tx, payment)`, for
 * news of a payment whose order or deposit has already ended.
 */
export function createSettlement({
  db,
  clock,
  queue,
  cardCap,
  suspense,
  chargebacks,
  purposes,
  refundExcess,
}) {
  const find = (source, id) =>
    isUuid(id)
      ? source.one(
          `SELECT user_id, id, purpose, method, amount, currency, status, provider_ref, expires_at
           FROM payments WHERE id = $1`,
          [id],
        )
      : undefined;

  /** `change` gets no payment and no user for a reference that is not ours. */
  const changing = (source, id, change) =>
    source.transaction(async tx => {
      const seen = await find(tx, id);
      if (!seen) return change(tx, {});
      const user = await lockUser(tx, seen.userId);
      return change(tx, {user, payment: await find(tx, id)});
    });

  async function closeIfOpen(tx, payment, why) {
    if (payment?.status !== 'open') return;
    await tx.query(
      `UPDATE payments SET status = 'closed', is_cancelled = $2 WHERE id = $1`,
      [payment.id, Boolean(why.isCancelled)],
    );
    await purposes[payment.purpose].unpaid(tx, payment, why);
  }

  /** Stops waiting for a payment. Its money is still credited if it comes. */
  const close = (id, why, source = db) =>
    changing(source, id, (tx, {payment}) => closeIfOpen(tx, payment, why));

  const announce = (tx, payment) =>
    purposes[payment.purpose].changed(tx, payment);

  async function markArrived(tx, {id}, status, {providerRef}) {
    await tx.query(
      'UPDATE payments SET status = $2, provider_ref = $3, paid_at = $4 WHERE id = $1',
      [id, status, providerRef, new Date(clock.now())],
    );
    await queue.add(tx, CHARGEBACK_WATCH.kind, {
      key: id,
      dueAtMs: clock.now() + CHARGEBACK_WATCH.shortestWaitMs,
    });
  }

  async function hold(tx, {payment, report, reason}) {
    const item = await suspense.hold(tx, {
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
    if (reason === OVER_CARD_LIMIT) await refundExcess(tx, payment, item);
    await announce(tx, payment);
  }

  /** A card checkout that is still open has had its share of the cap all along. */
  async function reasonOfCap(tx, payment, report) {
    const isCard = payment.method === 'card';
    const needsShare = isCard ? payment.status !== 'open' : !report.method;
    if (!needsShare || (await cardCap.admit(tx, payment))) return undefined;
    return isCard ? OVER_CARD_LIMIT : 'unknown_method';
  }

  async function paid(tx, {payment, user}, report) {
    if (payment?.providerRef === report.providerRef) {
      // Links the wallets that paid while only the first of each kind was kept.
      if (payment.status === 'paid') await linkWallet(tx, payment, report);
      return;
    }
    if (await chargebacks.covers(tx, report)) return;
    const reason =
      reasonToHold({payment, user, report}) ??
      (await reasonOfCap(tx, payment, report));
    if (reason) return hold(tx, {payment, report, reason});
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
        `UPDATE payments SET status = 'charged_back', provider_ref = $2 WHERE id = $1`,
        [payment.id, providerRef],
      );
      await stopRefunds(tx, payment.id);
      await announce(tx, payment);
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
  async function apply(report, source = db) {
    const change = changes[report.status];
    if (change)
      await changing(source, report.reference, (tx, found) =>
        change(tx, found, report),
      );
  }

  return {apply, close};
}
