import {parseAddress, parseMemo} from '@exchange/core/addresses';
import {assetOf} from '@exchange/core/assets';
import {Decimal} from '@exchange/core/money';
import {v7 as newId} from 'uuid';
import {lockUser} from '../accounts/users.js';
import {ApiError} from '../platform/errors.js';
import {assertAmount} from '../platform/schemas.js';

/** What a report may turn each status into. Reports come late and repeated, so others are ignored. */
const NEXT_STATUSES = {
  new: ['pending', 'confirmed', 'dropped'],
  pending: ['confirmed', 'dropped'],
  dropped: ['confirmed'],
  confirmed: [],
};

/** One transaction must not pass for two by being spelt with capitals or "0x". */
const canonicalHash = hash =>
  /^(0x)?[0-9a-f]+$/i.test(hash) ? hash.toLowerCase().replace(/^0x/, '') : hash;

const conflict = message => new ApiError(409, 'transfer_conflict', message);

/** Coins that staff report as sent to our addresses. Each is credited once. */
export function createTransfers({db, clock, pool, coinDeposits}) {
  /** The transfer as we spell it, and whose it is, if anyone's. */
  async function identify({
    asset,
    address: text,
    memo: typed,
    txHash,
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
    const known = {asset, address, output, txHash: canonicalHash(txHash)};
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

  /** The stored transfer, locked; the first report of it stores it. */
  const claim = (tx, {asset, txHash, address, output, memo, userId}, amount) =>
    tx.one(
      `INSERT INTO incoming_transfers
         (id, asset, tx_hash, address, output, memo, user_id, amount, status, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, 'new', $9)
       ON CONFLICT (asset, tx_hash, address, output) DO UPDATE SET output = excluded.output
       RETURNING *`,
      [
        newId(),
        asset,
        txHash,
        address,
        output,
        memo,
        userId,
        amount,
        new Date(clock.now()),
      ],
    );

  async function apply(tx, reported, {amount, status}) {
    const user = reported.userId && (await lockUser(tx, reported.userId));
    const stored = await claim(tx, reported, amount);
    if (!Decimal(stored.amount).eq(amount) || stored.memo !== reported.memo) {
      throw conflict(
        'This transfer was reported with another amount or memo. If the transaction holds two, give each its own output.',
      );
    }
    if (stored.status === 'confirmed' && status === 'dropped') {
      throw conflict('This transfer is confirmed, and has been credited.');
    }
    if (!NEXT_STATUSES[stored.status].includes(status)) return stored;

    // The address may have found its owner since the first report.
    const transfer = await tx.one(
      'UPDATE incoming_transfers SET status = $2, user_id = $3 WHERE id = $1 RETURNING *',
      [stored.id, status, reported.userId],
    );
    await coinDeposits.follow(tx, transfer, user);
    return transfer;
  }

  async function report(details) {
    assertAmount(details);
    const reported = await identify(details);
    return db.transaction(tx => apply(tx, reported, details));
  }

  const pendingSince = moment =>
    db.query(
      `SELECT * FROM incoming_transfers WHERE status = 'pending' AND created_at <= $1`,
      [moment],
    );

  return {report, pendingSince};
}
