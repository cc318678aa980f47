import {assertMayTrade} from '../accounts/users.js';
import {ApiError} from '../platform/errors.js';
import {EXPIRY, PAYMENT_WATCH} from './followUp.js';
import {SkrillError} from './skrill/calls.js';

export const REPORT_PATH = '/payments/skrill/reports';

/** How many of a user's orders, or deposits, await payment. */
export async function countAwaiting(source, userId, purpose) {
  const {count} = await source.one(
    `SELECT count(*) FROM payments WHERE user_id = $1 AND purpose = $2 AND status = 'open'`,
    [userId, purpose],
  );
  return count;
}

/** Opening a payment. */
export function createCheckouts({
  clock,
  log,
  settings,
  queue,
  skrill,
  cardCap,
}) {
  /**
   * Gets a session for a payment, before the transaction that stores it. If that
   * transaction fails or loses a race, nobody ever sees the session and it lapses.
   */
  async function prepare(payment, description) {
    try {
      const sessionId = await skrill.prepareCheckout({
        ...payment,
        reference: payment.id,
        description,
        reportUrl: settings.publicUrl + REPORT_PATH,
        returnUrl: `${settings.publicUrl}/app/payment/${payment.purpose}s/${payment.id}`,
      });
      return {...payment, sessionId};
    } catch (error) {
      if (!(error instanceof SkrillError)) throw error;
      log.error({reason: error.message}, 'A checkout could not be prepared');
      throw new ApiError(
        503,
        'payments_unavailable',
        'Payments are unavailable right now. You have not been charged. Try again in a moment.',
      );
    }
  }

  /** Stores a prepared payment. The caller holds the user's lock, which makes the cap hold. */
  async function open(tx, user, payment, windowMs) {
    assertMayTrade(user);
    const {userId, id, purpose, method, amount, currency, sessionId} = payment;
    const cardEur = method === 'card' ? await cardCap.check(tx, payment) : null;
    const now = clock.now();
    await tx.query(
      `INSERT INTO payments (user_id, id, purpose, method, amount, currency, card_eur,
         session_id, created_at, expires_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
      [
        userId,
        id,
        purpose,
        method,
        amount,
        currency,
        cardEur,
        sessionId,
        new Date(now),
        new Date(now + windowMs),
      ],
    );
    await queue.add(tx, EXPIRY, {key: id, dueAtMs: now + windowMs});
    await queue.add(tx, PAYMENT_WATCH.kind, {
      key: id,
      dueAtMs: now + PAYMENT_WATCH.shortestWaitMs,
    });
  }

  return {prepare, open};
}
