import {SkrillError, TIMEOUT_MS} from '../skrill/calls.js';
import {SESSION_LIFETIME_MS} from '../skrill/protocol.js';

export const REFUND_REPORT_PATH = '/payments/skrill/refund-reports';

const REFUNDS = `
  SELECT refunds.id, cause_id, refunds.amount, refunds.status, refunds.session_id, session_at,
    refunds.provider_ref, reason, user_id, currency, payment_id,
    payments.provider_ref AS payment_ref, payments.status = 'charged_back' AS is_charged_back
  FROM refunds JOIN payments ON payments.id = payment_id`;

/**
 * Sends refunds to cards, at most once each. Skrill takes no reference of ours for a refund,
 * so its session is what stops a repeat: it is stored before it is used, and never replaced
 * while its outcome is unknown. The calls take the id of the refunds' cause.
 */
export function createRefunds({db, clock, log, settings, skrill}) {
  const ofCause = (source, causeId) =>
    source.query(`${REFUNDS} WHERE cause_id = $1 ORDER BY refunds.id`, [
      causeId,
    ]);

  const find = id => db.one(`${REFUNDS} WHERE refunds.id = $1`, [id]);

  /** With one more than `limit` if there is a next page. */
  const listPending = ({cursor = null, limit}) =>
    db.query(
      `${REFUNDS} WHERE refunds.status = 'pending' AND ($1::uuid IS NULL OR refunds.id < $1)
       ORDER BY refunds.id DESC LIMIT $2`,
      [cursor, limit + 1],
    );

  /** Lets the planned refunds go, and reopens refused ones. */
  const start = (tx, {id}) =>
    tx.query(
      `UPDATE refunds SET status = 'pending', session_id = NULL, session_at = NULL, provider_ref = NULL, reason = NULL
       WHERE cause_id = $1 AND status IN ('planned', 'refused')`,
      [id],
    );

  /** Whether money may be leaving, or all of it has left, so that its cause can no longer be called off. */
  async function hasStarted(tx, causeId) {
    const refunds = await ofCause(tx, causeId);
    return (
      refunds.length > 0 &&
      !refunds.some(({status}) => status === 'planned') &&
      outcomeOf(refunds).status !== 'refused'
    );
  }

  /** Changes a refund unless another process has moved it on since it was read. */
  const advance = (refund, changes, values) =>
    db.one(
      `UPDATE refunds SET ${changes}
       WHERE id = $1 AND status = 'pending' AND session_id IS NOT DISTINCT FROM $2 RETURNING id`,
      [refund.id, refund.sessionId, ...values],
    );

  const refuse = (refund, reason) =>
    advance(refund, `status = 'refused', reason = $3`, [reason]);

  /** Takes `{status: 'sent' | 'failed' | 'pending', providerRef}`, from Skrill or from staff. */
  const record = (refund, {status, providerRef = null}) =>
    status === 'failed'
      ? refuse(refund, 'REFUND_FAILED')
      : advance(
          refund,
          'status = $3, provider_ref = coalesce($4, provider_ref)',
          [status, providerRef],
        );

  async function attempt(refund) {
    let current = refund;
    try {
      const sessionId = await skrill.prepareRefund({
        ...refund,
        reportUrl: `${settings.publicUrl}${REFUND_REPORT_PATH}/${refund.id}`,
      });
      const isClaimed = await advance(
        refund,
        'session_id = $3, session_at = $4',
        [sessionId, new Date(clock.now())],
      );
      if (!isClaimed) return;
      current = {...refund, sessionId};
      await record(current, await skrill.refund(sessionId));
    } catch (error) {
      // Preparing moves no money, so there any error that Skrill names is final.
      const isFinal =
        error instanceof SkrillError &&
        (current.sessionId ? error.isRefusal : error.code);
      if (!isFinal) throw error;
      await refuse(current, error.code);
    }
  }

  /** A refusal here says nothing about the unanswered call before it, so only an outcome counts. */
  async function followUp(refund) {
    const {sessionId, sessionAt, providerRef} = refund;
    const ageMs = clock.now() - sessionAt;
    if (providerRef) {
      const known = await skrill.findTransfer({providerRef});
      if (known) await record(refund, known);
    } else if (ageMs > TIMEOUT_MS && ageMs < SESSION_LIFETIME_MS) {
      await record(refund, await skrill.refund(sessionId));
    }
  }

  async function step(refund) {
    try {
      if (refund.sessionId) await followUp(refund);
      else if (refund.isChargedBack) await refuse(refund, 'CHARGED_BACK');
      else await attempt(refund);
    } catch (error) {
      if (!(error instanceof SkrillError)) throw error;
      log.warn(
        {refundId: refund.id, reason: error.message},
        'A refund’s outcome is unknown',
      );
    }
  }

  /** As for a payout: the `status` is sent (with `providerRef`), refused (with `reason`), or pending. */
  async function drive(causeId) {
    for (const refund of await ofCause(db, causeId))
      if (refund.status === 'pending') await step(refund);
    return outcomeOf(await ofCause(db, causeId));
  }

  /** Whether its session has lapsed with no answer and no report. Only Skrill's portal can then tell. */
  const needsStaff = ({status, sessionId, sessionAt, providerRef}) =>
    status === 'pending' &&
    sessionId !== null &&
    providerRef === null &&
    clock.now() - sessionAt >= SESSION_LIFETIME_MS;

  return {start, hasStarted, drive, find, listPending, record, needsStaff};
}

function outcomeOf(refunds) {
  if (refunds.some(({status}) => status === 'pending'))
    return {status: 'pending'};
  const unsent = refunds.find(({status}) => status !== 'sent');
  if (unsent || refunds.length === 0)
    return {status: 'refused', reason: unsent?.reason};
  const providerRef = refunds.map(refund => refund.providerRef).join(', ');
  return {status: 'sent', providerRef};
}
