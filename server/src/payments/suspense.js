import {v7 as newId} from 'uuid';
import {lockUser} from '../accounts/users.js';
import {transfer} from '../ledger/postings.js';
import {conflict, notFound} from '../platform/errors.js';
import {isRefunding} from './refunds/plans.js';
import {RETURNED} from './verdict.js';

/** Money with no owner still needs a user id for its ledger entries. */
export const NOBODY = '00000000-0000-0000-0000-000000000000';

const COLUMNS = `id, reference, reason, user_id, asset, amount, source, method,
  created_at, resolved_at, resolution`;

const POSTINGS = {
  subject: 'suspense item',
  types: ['suspense', 'suspense_return'],
  expected: `
    SELECT coalesce(user_id, '${NOBODY}'), 'suspense', id, '' FROM suspense_items
    UNION ALL SELECT coalesce(user_id, '${NOBODY}'), 'suspense_return', id, ''
    FROM suspense_items WHERE resolution = '${RETURNED}'`,
};

/** Real money that belongs on no balance, held until operations decide where it goes. */
export function createSuspense({db, clock, ledger}) {
  ledger.expectPostings(POSTINGS);

  const post = (tx, item, {type, from, to}) =>
    ledger.post(tx, {
      userId: item.userId ?? NOBODY,
      type,
      reference: item.id,
      legs: transfer({from, to, asset: item.asset, amount: item.amount}),
    });

  /** Holds money that came `from` an outside account, once for each `reference`. */
  async function hold(
    tx,
    {reference, reason, userId, asset, amount, from, method},
  ) {
    const item = await tx.one(
      `INSERT INTO suspense_items (id, reference, reason, user_id, asset, amount, source, method, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
       ON CONFLICT (reference) DO NOTHING RETURNING ${COLUMNS}`,
      [
        newId(),
        reference,
        reason,
        userId ?? null,
        asset,
        amount,
        from,
        method ?? null,
        new Date(clock.now()),
      ],
    );
    if (item) await post(tx, item, {type: 'suspense', from, to: 'suspense'});
    return item;
  }

  const lock = (tx, column, value) =>
    tx.one(
      `SELECT ${COLUMNS} FROM suspense_items WHERE ${column} = $1 FOR UPDATE`,
      [value],
    );

  const close = (tx, {id}, resolution) =>
    tx.one(
      `UPDATE suspense_items SET resolution = $2, resolved_at = $3 WHERE id = $1 RETURNING ${COLUMNS}`,
      [id, resolution, new Date(clock.now())],
    );

  async function sendBack(tx, item) {
    await post(tx, item, {
      type: 'suspense_return',
      from: 'suspense',
      to: item.source,
    });
    return close(tx, item, RETURNED);
  }

  /** For a chargeback. Returns whether the money had already been given out, and so is lost. */
  async function takeBack(tx, reference) {
    const item = await lock(tx, 'reference', reference);
    if (!item) return false;
    if (item.resolution || (await isRefunding(tx, item.id))) return true;
    await sendBack(tx, item);
    return false;
  }

  /**
   * Records that an item went back to its payer or, with `userId`, has `credit(tx, item, user)`
   * move it out of suspense. Safe to repeat.
   */
  const resolve = (id, {userId, credit}) =>
    db.transaction(async tx => {
      const user = userId && (await lockUser(tx, userId));
      const item = await lock(tx, 'id', id);
      if (!item) throw notFound('item');
      if (userId && (!user || user.deletedAt)) throw notFound('user');
      const resolution = user ? `credited to ${user.id}` : RETURNED;
      if (item.resolution === resolution) return item;
      if (item.resolution)
        throw conflict(
          'already_decided',
          `This was already ${item.resolution}.`,
        );
      if (await isRefunding(tx, id))
        throw conflict(
          'payout_started',
          'This is on its way back to the card.',
        );
      if (!user) return sendBack(tx, item);
      await credit(tx, item, user);
      return close(tx, item, resolution);
    });

  /** Closes an item whose refund has left. One that Skrill refused is staff's to decide. */
  const endRefund = (id, {isSent}) =>
    db.background.transaction(async tx => {
      const {userId} = await tx.one(
        'SELECT user_id FROM suspense_items WHERE id = $1',
        [id],
      );
      await lockUser(tx, userId);
      const item = await lock(tx, 'id', id);
      if (item.resolution) return;
      if (isSent) await sendBack(tx, item);
      else
        await tx.query(
          `UPDATE suspense_items SET reason = 'refund_refused' WHERE id = $1`,
          [id],
        );
    });

  /** Newest first, with one more than `limit` if there is a next page. */
  const listUnresolved = ({cursor = null, limit}) =>
    db.query(
      `SELECT ${COLUMNS} FROM suspense_items
       WHERE resolution IS NULL AND ($1::uuid IS NULL OR id < $1) ORDER BY id DESC LIMIT $2`,
      [cursor, limit + 1],
    );

  return {hold, takeBack, resolve, endRefund, listUnresolved};
}
