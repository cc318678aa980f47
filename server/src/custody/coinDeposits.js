import {depositOf} from '../funding/depositRows.js';
import {transfer as move} from '../ledger/postings.js';
import {worthNow} from '../market/worth.js';

const SUSPENSE_PREFIX = 'transfer:';

/** How a transfer in each status appears to its owner. */
const APPEARANCES = {
  pending: {status: 'pending', kind: 'deposit.pending'},
  confirmed: {status: 'completed', kind: 'deposit.completed'},
  dropped: {
    status: 'failed',
    kind: 'deposit.dropped',
    failReason: 'The network dropped this transfer before confirming it.',
  },
  retracted: {
    status: 'failed',
    kind: 'deposit.retracted',
    failReason: 'This transfer was listed in your account by mistake.',
  },
};

/** What an incoming transfer means for the books and for its owner. */
export function createCoinDeposits({
  clock,
  ledger,
  market,
  notifications,
  tellUser,
  payments,
}) {
  function holdOwnerless(
    tx,
    {id, asset, amount, txHash, address, memo, userId},
  ) {
    const place = memo === null ? address : `${address} with memo ${memo}`;
    const owner = userId ? 'whose account is deleted' : 'which has no owner';
    return payments.suspense.hold(tx, {
      reference: SUSPENSE_PREFIX + id,
      reason: `Transaction ${txHash} went to ${place}, ${owner}`,
      userId,
      asset,
      amount,
      from: 'chain',
    });
  }

  const credit = (tx, {id, userId, asset, amount}, from = 'chain') =>
    ledger.post(tx, {
      userId,
      type: 'deposit',
      reference: id,
      legs: move({
        from,
        to: 'available',
        asset,
        amount,
        value: worthNow(market, {asset, amount}),
      }),
    });

  async function show(
    tx,
    {id, userId, asset, amount, txHash, createdAt, status: stage},
  ) {
    const {status, kind, failReason = null} = APPEARANCES[stage];
    const completedAt = status === 'completed' ? new Date(clock.now()) : null;
    const row = await tx.one(
      `INSERT INTO deposits
         (user_id, id, asset, amount, method, provider_ref, created_at, status, fail_reason, completed_at)
       VALUES ($1, $2, $3, $4, 'crypto', $5, $6, $7, $8, $9)
       ON CONFLICT (user_id, id)
         DO UPDATE SET amount = $4, status = $7, fail_reason = $8, completed_at = $9
       RETURNING *`,
      [
        userId,
        id,
        asset,
        amount,
        txHash,
        createdAt,
        status,
        failReason,
        completedAt,
      ],
    );
    await tellUser(tx, userId, {type: 'deposit', deposit: depositOf(row)});
    await notifications.notify(tx, userId, {
      kind,
      subjectId: id,
      facts: {asset, amount},
    });
  }

  /** Call it once for each change, with the `owner`, if there is one, locked. */
  async function follow(tx, transfer, owner) {
    const hasOwner = owner && !owner.deletedAt;
    if (transfer.status === 'confirmed') {
      await (hasOwner ? credit : holdOwnerless)(tx, transfer);
    }
    if (hasOwner) await show(tx, transfer);
  }

  /** Fails the unconfirmed deposit that `formerOwner` was shown under a wrong memo. */
  const retract = (tx, transfer, formerOwner) =>
    follow(tx, {...transfer, status: 'retracted'}, formerOwner);

  /** Turns coins in suspense into a deposit of `owner`, who has shown staff that they sent them. */
  async function giveTo(tx, {reference}, owner) {
    const transfer = await tx.one(
      'UPDATE incoming_transfers SET user_id = $2 WHERE id = $1 RETURNING *',
      [reference.slice(SUSPENSE_PREFIX.length), owner.id],
    );
    await credit(tx, transfer, 'suspense');
    await show(tx, transfer);
  }

  return {follow, retract, giveTo};
}
