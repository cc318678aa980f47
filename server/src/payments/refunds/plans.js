import {Decimal, sum} from '@exchange/core/money';
import {v7 as newId} from 'uuid';

/** What is left of a row of `payments` once its refunds, made or planned, are taken off. */
export const UNREFUNDED = `amount - (SELECT coalesce(sum(amount), 0) FROM refunds WHERE payment_id = payments.id)`;

const refundablePayments = (source, userId, currency) =>
  source.query(
    `SELECT id, ${UNREFUNDED} AS unrefunded FROM payments
     WHERE user_id = $1 AND currency = $2 AND method = 'card' AND status = 'paid'
     ORDER BY paid_at DESC, id DESC`,
    [userId, currency],
  );

/** The most that can go back to the user's cards in this currency. */
export async function refundableOf(source, userId, currency) {
  const payments = await refundablePayments(source, userId, currency);
  return sum(payments.map(({unrefunded}) => unrefunded));
}

/** Sets `amount` of a payment aside for the refund that `causeId`, a withdrawal or a suspense item, asks for. */
export const planRefund = (tx, {causeId, paymentId, amount}) =>
  tx.query(
    'INSERT INTO refunds (id, cause_id, payment_id, amount) VALUES ($1, $2, $3, $4)',
    [newId(), causeId, paymentId, amount],
  );

/** Spreads a withdrawal over card payments, newest first. The caller holds the user's lock, and has checked that it fits. */
export async function planWithdrawal(tx, {id, userId, asset, amount}) {
  let rest = Decimal(amount);
  for (const payment of await refundablePayments(tx, userId, asset)) {
    const share = Decimal.min(rest, payment.unrefunded);
    if (share.isZero()) continue;
    await planRefund(tx, {
      causeId: id,
      paymentId: payment.id,
      amount: share.toFixed(),
    });
    rest = rest.minus(share);
  }
}

/** Whether money of this cause has left, or may have. */
export const isRefunding = async (source, causeId) =>
  Boolean(
    await source.one(
      `SELECT id FROM refunds WHERE cause_id = $1 AND status IN ('pending', 'sent') LIMIT 1`,
      [causeId],
    ),
  );

/** Stops those refunds of a payment that are about to leave, because its bank has taken it back. */
export const stopRefunds = (tx, paymentId) =>
  tx.query(
    `UPDATE refunds SET status = 'refused', reason = 'CHARGED_BACK'
     WHERE payment_id = $1 AND status = 'pending' AND session_id IS NULL`,
    [paymentId],
  );

/** Gives up the refunds of a cause that have not left. Resolves with the sum of those that have. */
export async function dropUnsent(tx, causeId) {
  const {sent} = await tx.one(
    `WITH dropped AS (DELETE FROM refunds WHERE cause_id = $1 AND status IN ('planned', 'refused'))
     SELECT coalesce(sum(amount), 0) AS sent FROM refunds WHERE cause_id = $1 AND status = 'sent'`,
    [causeId],
  );
  return Decimal(sent);
}
