import {isFiat} from '@exchange/core/assets';
import {formatFiat} from '@exchange/core/format';
import {Decimal, fitsDecimals, negate} from '@exchange/core/money';
import {v7 as newId} from 'uuid';
import {lockUser} from '../accounts/users.js';
import {ApiError} from '../platform/errors.js';

/** Money with no owner still needs a user id for its ledger entries. */
export const NOBODY = '00000000-0000-0000-0000-000000000000';

const conflict = (code, message) => new ApiError(409, code, message);

/** Real money that belongs on no balance, held until operations decide where it goes. */
export function createSuspense({db, clock, ledger, notifications}) {
  const post = (tx, item, {type, userId = item.userId, from, to}) =>
    ledger.post(tx, {
      userId: userId ?? NOBODY,
      type,
      reference: item.id,
      legs: [
        {account: from, asset: item.asset, amount: negate(item.amount)},
        {account: to, asset: item.asset, amount: item.amount},
      ],
    });

  /** Holds money that came `from` an outside account, once for each `reference`. */
  async function hold(tx, {reference, reason, userId, asset, amount, from}) {
    const item = await tx.one(
      `insert into suspense_items (id, reference, reason, user_id, asset, amount, source, created_at)
       values ($1, $2, $3, $4, $5, $6, $7, $8)
       on conflict (reference) do nothing returning *`,
      [
        newId(),
        reference,
        reason,
        userId ?? null,
        asset,
        amount,
        from,
        new Date(clock.now()),
      ],
    );
    if (item) await post(tx, item, {type: 'suspense', from, to: 'suspense'});
  }

  const lock = (tx, column, value) =>
    tx.one(`select * from suspense_items where ${column} = $1 for update`, [
      value,
    ]);

  const close = (tx, {id}, resolution) =>
    tx.one(
      'update suspense_items set resolution = $2, resolved_at = $3 where id = $1 returning *',
      [id, resolution, new Date(clock.now())],
    );

  async function sendBack(tx, item) {
    await post(tx, item, {
      type: 'suspense_return',
      from: 'suspense',
      to: item.source,
    });
    return close(tx, item, 'returned');
  }

  /** For a chargeback. Returns whether the money had already been given out, and so is lost. */
  async function takeBack(tx, reference) {
    const item = await lock(tx, 'reference', reference);
    if (item && !item.resolution) await sendBack(tx, item);
    return Boolean(item?.resolution);
  }

  async function creditCash(tx, item, user) {
    const {asset, amount} = item;
    if (
      !isFiat(asset) ||
      !fitsDecimals(amount, asset) ||
      Decimal(amount).isZero()
    ) {
      throw conflict(
        'not_creditable',
        'Only whole cents of euros or pounds can be credited. Return this instead.',
      );
    }
    await post(tx, item, {
      type: 'deposit',
      userId: user.id,
      from: 'suspense',
      to: 'available',
    });
    await notifications.notify(tx, user.id, {
      type: 'deposit',
      title: 'Payment credited',
      body: `${formatFiat(amount, asset)} was added to your cash balance.`,
    });
  }

  /** How an item is credited, by where it came from. Custody adds `chain`. */
  const creditors = {provider: creditCash};

  async function credit(tx, item, user) {
    await creditors[item.source](tx, item, user);
    return close(tx, item, `credited to ${user.id}`);
  }

  /** Records that an item went back to its payer, or with `userId` credits it. Safe to repeat. */
  const resolve = (id, userId) =>
    db.transaction(async tx => {
      const user = userId && (await lockUser(tx, userId));
      const item = await lock(tx, 'id', id);
      if (!item || (userId && (!user || user.deletedAt))) {
        throw new ApiError(
          404,
          'not_found',
          `There is no such ${item ? 'user' : 'item'}.`,
        );
      }
      if (!item.resolution)
        return user ? credit(tx, item, user) : sendBack(tx, item);
      if (item.resolution === (user ? `credited to ${user.id}` : 'returned'))
        return item;
      throw conflict('already_decided', `This was already ${item.resolution}.`);
    });

  return {hold, takeBack, resolve, creditors};
}
