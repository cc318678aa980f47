import {assertMayTrade} from '../accounts/users.js';
import {ApiError} from '../platform/errors.js';
import {PAYMENT_WATCH} from './followUp.js';
import {SkrillError} from './skrill/client.js';

export const REPORT_PATH = '/payments/skrill/reports';

/** Opening a payment, and finding where its user pays. */
export function createCheckouts({clock, log, settings, skrill, cardCap}) {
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
    const after = ms => new Date(clock.now() + ms);
    await tx.query(
      `INSERT INTO payments (user_id, id, purpose, method, amount, currency, card_eur,
         session_id, created_at, expires_at, next_query_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)`,
      [
        userId,
        id,
        purpose,
        method,
        amount,
        currency,
        cardEur,
        sessionId,
        after(0),
        after(windowMs),
        after(PAYMENT_WATCH.shortestWaitMs),
      ],
    );
  }

  /** Adds `payment: {sessionId, url, expiresAt}` to those orders or deposits that await one. */
  async function attach(source, subjects) {
    const ids = subjects
      .filter(
        ({status}) => status === 'awaiting_payment' || status === 'pending',
      )
      .map(({id}) => id);
    if (ids.length === 0) return subjects;
    const payments = await source.query(
      `SELECT id, session_id, expires_at FROM payments WHERE id = ANY($1) AND status = 'open'`,
      [ids],
    );
    const byId = new Map(
      payments.map(({id, sessionId, expiresAt}) => [
        id,
        {sessionId, url: skrill.checkoutUrl(sessionId), expiresAt},
      ]),
    );
    return subjects.map(subject => ({
      ...subject,
      payment: byId.get(subject.id),
    }));
  }

  return {prepare, open, attach};
}
