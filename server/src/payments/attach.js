import {PROVIDER_METHODS} from '@exchange/core/pricing';
import {OVER_CARD_LIMIT, RETURNED} from './verdict.js';

const PAYMENTS = `
  SELECT payments.id, status, is_cancelled, session_id, expires_at, paid_at,
    held.id AS held_id, held.reason, held.resolution
  FROM payments LEFT JOIN suspense_items AS held ON held.reference = 'skrill:' || provider_ref
  WHERE payments.id = ANY($1)`;

function statusOf({status, isCancelled, reason, resolution}) {
  if (status === 'open') return 'awaiting';
  if (status === 'closed') return isCancelled ? 'cancelled' : 'unpaid';
  if (status !== 'held') return status;
  if (resolution) return resolution === RETURNED ? 'refunded' : 'paid';
  return reason === OVER_CARD_LIMIT ? 'refunded' : 'under_review';
}

/** Where the money went, for an order or a deposit that did not get it. */
function depositIdOf({id, paidAt, heldId, resolution}, {status}) {
  if (!paidAt || status === 'filled' || status === 'completed') return;
  if (!heldId) return id;
  if (resolution && resolution !== RETURNED) return heldId;
}

/** Adds `PAYMENT_FIELDS` to those orders or deposits that have a checkout. */
export const createAttach =
  ({skrill}) =>
  async (source, subjects) => {
    const ids = subjects
      .filter(({payMethod, method}) =>
        PROVIDER_METHODS.includes(payMethod ?? method),
      )
      .map(({id}) => id);
    if (ids.length === 0) return subjects;
    const rows = await source.query(PAYMENTS, [ids]);
    const byId = new Map(rows.map(row => [row.id, row]));
    return subjects.map(subject => {
      const row = byId.get(subject.id);
      if (!row) return subject;
      const {status, sessionId, expiresAt} = row;
      return {
        ...subject,
        payment:
          status === 'open'
            ? {sessionId, url: skrill.checkoutUrl(sessionId), expiresAt}
            : undefined,
        paymentStatus: statusOf(row),
        depositId: depositIdOf(row, subject),
      };
    });
  };
