import {PayoutRefused, SkrillError} from './skrill/client.js';
import {SESSION_LIFETIME_MS} from './skrill/protocol.js';

// Leaves room for a transfer asked for in the session's last second to show up.
const SESSION_IS_DEAD_AFTER_MS = SESSION_LIFETIME_MS + 5 * 60_000;

/**
 * Pays withdrawals to e-wallets, exactly once. A session is stored before its
 * transfer is asked for, and replaced only when it has lapsed and Skrill says
 * that it paid nothing. The id doubles as Skrill's own guard against a repeat.
 */
export function createPayouts({db, clock, log, skrill}) {
  const walletsOf = (source, userId) =>
    source.query(
      'select method, email, payment_id from payout_wallets where user_id = $1 order by method desc',
      [userId],
    );

  const walletOf = async (source, userId, method) =>
    (await walletsOf(source, userId)).find(wallet => wallet.method === method);

  const find = (source, id) =>
    source.one('select * from payouts where id = $1', [id]);

  /** Call it in the transaction that releases the withdrawal. It reopens a refused payout. */
  const start = (tx, {id, userId, method, amount, currency}) =>
    tx.query(
      `insert into payouts (user_id, id, method, amount, currency) values ($1, $2, $3, $4, $5)
       on conflict (id) do update
         set status = 'pending', session_id = null, transfers = 0, reason = null
         where payouts.status = 'refused'`,
      [userId, id, method, amount, currency],
    );

  /** Whether money may have left, so that the withdrawal can no longer be rejected. */
  async function hasStarted(tx, id) {
    const payout = await find(tx, id);
    return payout !== undefined && payout.status !== 'refused';
  }

  /** Changes a payout unless another process has moved it on since it was read. */
  const advance = (payout, changes, values) =>
    db.one(
      `update payouts set ${changes}
       where id = $1 and status = 'pending' and session_id is not distinct from $2 and transfers = $3
       returning *`,
      [payout.id, payout.sessionId, payout.transfers, ...values],
    );

  const refuse = (payout, reason) =>
    advance(payout, `status = 'refused', reason = $4`, [reason]);

  async function record(payout, {status, providerRef}) {
    if (status === 'failed') await refuse(payout, 'TRANSFER_FAILED');
    if (status !== 'sent') return;
    await db.query(
      `update payouts set status = 'sent', provider_ref = $2 where id = $1`,
      [payout.id, providerRef],
    );
  }

  async function withNewSession(payout) {
    const wallet = await walletOf(db, payout.userId, payout.method);
    try {
      const sessionId = await skrill.preparePayout({
        ...payout,
        reference: payout.id,
        wallet,
      });
      return await advance(
        payout,
        'session_id = $4, session_at = $5, transfers = 1',
        [sessionId, new Date(clock.now())],
      );
    } catch (error) {
      if (!(error instanceof PayoutRefused)) throw error;
      await refuse(payout, error.message);
    }
  }

  async function transfer(payout) {
    try {
      await record(payout, await skrill.transfer(payout.sessionId));
    } catch (error) {
      if (!(error instanceof PayoutRefused)) throw error;
      // Refusing a repeat says nothing about the request before it.
      if (payout.transfers === 1) await refuse(payout, error.message);
    }
  }

  async function step(payout) {
    const known = payout.sessionId && (await skrill.findPayout(payout.id));
    if (known) return record(payout, known);
    const hasSession =
      payout.sessionId &&
      clock.now() - payout.sessionAt < SESSION_IS_DEAD_AFTER_MS;
    const claimed = hasSession
      ? await advance(payout, 'transfers = transfers + 1', [])
      : await withNewSession(payout);
    if (claimed) await transfer(claimed);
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
      log.warn({payoutId: id, reason: error.message}, 'payout outcome unknown');
    }
    const {status, providerRef, reason} = await find(db, id);
    return {status, providerRef, reason};
  }

  return {walletsOf, walletOf, start, hasStarted, drive};
}
