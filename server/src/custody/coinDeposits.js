import {TRANSFER_COLUMNS} from './transfers.js';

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
export function createCoinDeposits({payments, funding}) {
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

  const show = (tx, {txHash, status: stage, ...transfer}, from = 'chain') =>
    funding.recordCoins(tx, {
      ...transfer,
      ...APPEARANCES[stage],
      providerRef: txHash,
      from,
    });

  /** Call it once for each change, with the `owner`, if there is one, locked. */
  async function follow(tx, transfer, owner) {
    if (owner && !owner.deletedAt) await show(tx, transfer);
    else if (transfer.status === 'confirmed') await holdOwnerless(tx, transfer);
  }

  /** Fails the unconfirmed deposit that `formerOwner` was shown under a wrong memo. */
  const retract = (tx, transfer, formerOwner) =>
    follow(tx, {...transfer, status: 'retracted'}, formerOwner);

  /** Turns coins in suspense into a deposit of `owner`, who has shown staff that they sent them. */
  async function giveTo(tx, {reference}, owner) {
    const transfer = await tx.one(
      `UPDATE incoming_transfers SET user_id = $2 WHERE id = $1 RETURNING ${TRANSFER_COLUMNS}`,
      [reference.slice(SUSPENSE_PREFIX.length), owner.id],
    );
    await show(tx, transfer, 'suspense');
  }

  return {follow, retract, giveTo};
}
