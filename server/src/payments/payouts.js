import {EEA_CODES} from '@exchange/core/countries';
import {MINUTE_MS} from '@exchange/core/durations';
import {findUser} from '../accounts/users.js';
import {SkrillError} from './skrill/calls.js';
import {SESSION_LIFETIME_MS} from './skrill/protocol.js';
import {findWallet} from './wallets.js';

const COLUMNS = `user_id, id, method, wallet, amount, currency, status, session_id,
  session_at, provider_ref, reason`;

// Leaves room for a transfer asked for in the session's last second to show up.
const SESSION_IS_DEAD_AFTER_MS = SESSION_LIFETIME_MS + 5 * MINUTE_MS;

/**
 * Pays withdrawals to e-wallets, exactly once. A session is stored before its
 * transfer is asked for, is used once, and is replaced only when it has lapsed and
 * Skrill says that it paid nothing. The id doubles as Skrill's own guard against a repeat.
 */
export function createPayouts({db, clock, log, skrill}) {
  const find = (source, id) =>
    source.one(`SELECT ${COLUMNS} FROM payouts WHERE id = $1`, [id]);

  /** Call it in the transaction that releases the withdrawal. It reopens a refused payout. */
  const start = (tx, {id, userId, method, address, amount, asset}) =>
    tx.query(
      `INSERT INTO payouts (user_id, id, method, wallet, amount, currency) VALUES ($1, $2, $3, $4, $5, $6)
       ON CONFLICT (id) DO UPDATE SET status = 'pending', session_id = NULL, reason = NULL
         WHERE payouts.status = 'refused'`,
      [userId, id, method, address, amount, asset],
    );

  /** Whether money may have left, so that the withdrawal can no longer be rejected. */
  async function hasStarted(tx, id) {
    const payout = await find(tx, id);
    return payout !== undefined && payout.status !== 'refused';
  }

  /** Changes a payout unless another process has moved it on since it was read. */
  const advance = (payout, changes, values) =>
    db.one(
      `UPDATE payouts SET ${changes}
       WHERE id = $1 AND status = 'pending' AND session_id IS NOT DISTINCT FROM $2
       RETURNING ${COLUMNS}`,
      [payout.id, payout.sessionId, ...values],
    );

  const refuse = (payout, reason) =>
    advance(payout, `status = 'refused', reason = $3`, [reason]);

  async function record(payout, {status, providerRef}) {
    if (status === 'failed') await refuse(payout, 'TRANSFER_FAILED');
    if (status !== 'sent') return;
    await db.query(
      `UPDATE payouts SET status = 'sent', provider_ref = $2 WHERE id = $1`,
      [payout.id, providerRef],
    );
  }

  /** Records what Skrill knows of a payout. Returns whether it knows anything. */
  async function catchUp(payout) {
    const known = await skrill.findTransfer({reference: payout.id});
    if (known) await record(payout, known);
    return Boolean(known);
  }

  /**
   * Hands a payout that has no session back to staff. Skrill is asked first, since a
   * database restored from a backup can have forgotten a transfer that it made.
   */
  async function callOff(payout, reason) {
    if (!(await catchUp(payout))) await refuse(payout, reason);
  }

  async function withNewSession(payout, {country}) {
    const {userId, method, wallet: email} = payout;
    const sessionId = await skrill.preparePayout({
      ...payout,
      reference: payout.id,
      wallet: await findWallet(db, userId, {method, email}),
      isInEea: EEA_CODES.includes(country),
    });
    return advance(payout, 'session_id = $3, session_at = $4', [
      sessionId,
      new Date(clock.now()),
    ]);
  }

  async function attempt(payout, user) {
    let claimed;
    try {
      claimed = await withNewSession(payout, user);
      if (claimed)
        await record(claimed, await skrill.transfer(claimed.sessionId));
    } catch (error) {
      // Refusing a second attempt says nothing about the unanswered one before it.
      if (payout.sessionId || !(error instanceof SkrillError)) throw error;
      if (error.isRefusal) return refuse(claimed ?? payout, error.code);
      if (claimed) throw error;
      if (!error.isRepeat) return callOff(payout, error.code ?? error.message);
      if (!(await catchUp(payout))) throw error;
    }
  }

  async function step(payout) {
    if (payout.sessionId) {
      if (await catchUp(payout)) return;
      if (clock.now() - payout.sessionAt < SESSION_IS_DEAD_AFTER_MS) return;
    }
    const user = await findUser(db, payout.userId);
    if (!user.frozen) await attempt(payout, user);
    else if (!payout.sessionId) await callOff(payout, 'ACCOUNT_FROZEN');
  }

  /**
   * Takes a started payout as far as it will go, outside any transaction. Its
   * `status` is sent (with `providerRef`), refused (with `reason`), or pending: call again.
   */
  async function drive(id) {
    const payout = await find(db, id);
    try {
      if (payout.status === 'pending') await step(payout);
    } catch (error) {
      if (!(error instanceof SkrillError)) throw error;
      log.warn(
        {payoutId: id, reason: error.message},
        'A payout’s outcome is unknown',
      );
    }
    const {status, providerRef, reason} = await find(db, id);
    return {status, providerRef, reason};
  }

  return {start, hasStarted, drive};
}
