import {parseAddress, parseMemo} from '@exchange/core/addresses';
import {assetOf} from '@exchange/core/assets';
import {Decimal} from '@exchange/core/money';
import {v7 as newId} from 'uuid';
import {lockUser} from '../accounts/users.js';
import {ApiError, conflict} from '../platform/errors.js';
import {assertAmount} from '../platform/schemas.js';

export const TRANSFER_COLUMNS =
  'id, asset, tx_hash, address, output, memo, amount, user_id, status, created_at';

/** What a report may turn each status into. Reports come late and repeated, so others are ignored. */
const NEXT_STATUSES = {
  pending: ['confirmed', 'dropped'],
  dropped: ['confirmed'],
  confirmed: [],
};

const contradiction = message => conflict('transfer_conflict', message);

const differs = (stored, reported) =>
  !Decimal(stored.amount).eq(reported.amount) || stored.memo !== reported.memo;

function assertCompatible(stored, reported, {status, correction}) {
  const isChanged = differs(stored, reported);
  if (stored.status === 'confirmed' && (isChanged || status === 'dropped')) {
    throw contradiction(
      `This transfer is confirmed at ${stored.amount} ${stored.asset}, and can no longer change. If the transaction holds two, give each its own output.`,
    );
  }
  if (isChanged && !correction) {
    throw contradiction(
      'This transfer was reported with another amount or memo. Mark this report as a correction or, if the transaction holds two, give each its own output.',
    );
  }
}

/** A Base58 hash can lose a letter and keep its form, so one within another counts as the same. */
async function assertNoTwin(tx, {asset, txHash, address, output, amount}) {
  const twin = await tx.one(
    `SELECT tx_hash, output FROM incoming_transfers
     WHERE asset = $1 AND address = $3 AND amount = $5 AND (tx_hash, output) <> ($2, $4)
       AND (strpos(tx_hash, $2) > 0 OR strpos($2, tx_hash) > 0)`,
    [asset, txHash, address, output, amount],
  );
  if (!twin) return;
  throw contradiction(
    `This payment is already known as output ${twin.output} of ${twin.txHash}. If the transaction really pays it twice, mark this report as another output.`,
  );
}

/** The users by id. They are locked in order, so that two corrections cannot deadlock. */
async function lockOwners(tx, userIds) {
  const owners = new Map();
  for (const id of new Set(userIds.filter(Boolean).sort()))
    owners.set(id, await lockUser(tx, id));
  return owners;
}

/** Coins that staff report as sent to our addresses. Each is credited once. */
export function createTransfers({db, clock, pool, coinDeposits}) {
  /** The transfer as we spell it, and whose it is, if anyone's. */
  async function identify({
    asset,
    address: text,
    memo: typed,
    txHash,
    amount,
    output = 0,
  }) {
    const reading = parseAddress(text, asset);
    const address = reading.account ?? text;
    const pooled = await pool.find(db, address);
    // A token sent to a customer's Ether address is theirs all the same.
    if (!pooled || (reading.error && !pooled.assets.includes(asset))) {
      const message = `This is not one of our ${asset} deposit addresses`;
      throw new ApiError(422, 'invalid_address', message, 'address');
    }
    const known = {asset, address, output, txHash, amount};
    if (!assetOf(asset).needsMemo) {
      return {...known, memo: null, userId: pooled.userId};
    }
    const memo = typed?.trim()
      ? (parseMemo(typed, asset).memo ?? typed)
      : (reading.memo ?? null);
    const owner = await db.one(
      'SELECT user_id FROM deposit_addresses WHERE asset = $1 AND memo = $2',
      [asset, memo],
    );
    return {...known, memo, userId: owner?.userId ?? null};
  }

  /** The transfer as it is stored, if it is. Other reports for its address wait for `tx`. */
  async function lock(tx, {asset, txHash, address, output}) {
    await tx.query('SELECT pg_advisory_xact_lock(hashtext($1))', [address]);
    return tx.one(
      `SELECT ${TRANSFER_COLUMNS} FROM incoming_transfers
       WHERE (asset, tx_hash, address, output) = ($1, $2, $3, $4)`,
      [asset, txHash, address, output],
    );
  }

  const save = (
    tx,
    {asset, txHash, address, output, memo, userId, amount},
    status,
  ) =>
    tx.one(
      `INSERT INTO incoming_transfers
         (id, asset, tx_hash, address, output, memo, user_id, amount, status, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
       ON CONFLICT (asset, tx_hash, address, output)
         DO UPDATE SET memo = $6, user_id = $7, amount = $8, status = $9
       RETURNING ${TRANSFER_COLUMNS}`,
      [
        newId(),
        asset,
        txHash,
        address,
        output,
        memo,
        userId,
        amount,
        status,
        new Date(clock.now()),
      ],
    );

  async function apply(tx, reported, claims) {
    const stored = await lock(tx, reported);
    if (stored) assertCompatible(stored, reported, claims);
    const isNews = !stored || differs(stored, reported);
    const movesOn =
      !stored || NEXT_STATUSES[stored.status].includes(claims.status);
    if (!isNews && !movesOn) return stored;
    if (isNews && !claims.anotherOutput) await assertNoTwin(tx, reported);

    // A corrected memo can name another owner, and an address may have found one since.
    const owners = await lockOwners(tx, [stored?.userId, reported.userId]);
    const transfer = await save(
      tx,
      reported,
      (movesOn ? claims : stored).status,
    );
    if (stored?.userId && stored.userId !== transfer.userId)
      await coinDeposits.retract(tx, stored, owners.get(stored.userId));
    await coinDeposits.follow(tx, transfer, owners.get(transfer.userId));
    return transfer;
  }

  async function report(details) {
    assertAmount(details);
    const reported = await identify(details);
    return db.transaction(tx => apply(tx, reported, details));
  }

  const pendingSince = moment =>
    db.query(
      `SELECT ${TRANSFER_COLUMNS} FROM incoming_transfers WHERE status = 'pending' AND created_at <= $1`,
      [moment],
    );

  return {report, pendingSince};
}
