import {v7 as newId} from 'uuid';
import {transfer} from '../ledger/postings.js';
import {worthNow} from '../market/worth.js';
import {DEPOSIT_COLUMNS, depositOf} from './depositRows.js';

/** Deposits that need no checkout: coins from a chain, and the sandbox's play money. */
export function createArrivals({
  clock,
  tellUser,
  ledger,
  market,
  notifications,
}) {
  /** Stores a deposit as it now stands. One that is `completed` is credited `from` that account. */
  async function store(tx, deposit) {
    const {id, userId, asset, amount, method, status, from} = deposit;
    const now = new Date(clock.now());
    const {providerRef = null, failReason = null, createdAt = now} = deposit;
    const isCompleted = status === 'completed';
    if (isCompleted) {
      const value = worthNow(market, {asset, amount});
      await ledger.post(tx, {
        userId,
        type: 'deposit',
        reference: id,
        legs: transfer({from, to: 'available', asset, amount, value}),
      });
    }
    return tx.one(
      `INSERT INTO deposits
         (user_id, id, asset, amount, method, provider_ref, created_at, status, fail_reason, completed_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
       ON CONFLICT (user_id, id)
         DO UPDATE SET amount = $4, status = $8, fail_reason = $9, completed_at = $10
       RETURNING ${DEPOSIT_COLUMNS}`,
      [
        userId,
        id,
        asset,
        amount,
        method,
        providerRef,
        createdAt,
        status,
        failReason,
        isCompleted ? now : null,
      ],
    );
  }

  /** Stores it, and tells its owner with an event of this `kind`. */
  async function recordCoins(tx, {kind, ...details}) {
    const deposit = depositOf(await store(tx, {...details, method: 'crypto'}));
    const {id, userId, asset, amount} = deposit;
    tellUser(tx, userId, {type: 'deposit', deposit});
    await notifications.notify(tx, userId, {
      kind,
      subjectId: id,
      facts: {asset, amount},
    });
  }

  /** Credits `{userId, asset, amount}` at once, `from` an account of the house's. */
  const give = (tx, gift) =>
    store(tx, {...gift, id: newId(), method: gift.from, status: 'completed'});

  return {recordCoins, give};
}
