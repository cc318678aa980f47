import {Decimal} from '@exchange/core/money';
import {fundsSetAside, priceAtTarget} from '@exchange/core/targets';
import {lockUser, lockUsers} from '../../accounts/users.js';
import {isPassing} from '../fill.js';
import {figuresOf} from '../orderRows.js';

const EXPIRY = 'expire order';
const WORKERS = 3;
const BUYS_NOTHING = 'The price had risen too far for this sum to buy any.';

const holdOf = order => ({
  userId: order.userId,
  reason: 'order',
  reference: order.id,
  ...fundsSetAside(order),
});

const hasEndedBy = ({expiresAt}, time) =>
  expiresAt !== null && expiresAt <= time;

/** The life of an open order: it holds its funds and waits for a price, until one thing ends it. */
export function createEndings({queue, market, ledger, orders, fillAll}) {
  const levels = market.watchLevels('order', {
    concurrency: WORKERS,
    onMet: (userIds, db) =>
      db.transaction(async tx => fillMet(tx, await lockUsers(tx, userIds))),
  });

  async function begin(tx, order) {
    await ledger.hold(tx, holdOf(order));
    await levels.place(tx, order);
    if (!order.expiresAt) return;
    await queue.add(tx, EXPIRY, {
      key: order.id,
      payload: order.userId,
      dueAtMs: order.expiresAt.getTime(),
    });
  }

  async function end(tx, order, status, failReason) {
    await levels.remove(tx, order.userId, order.id);
    if (order.expiresAt) await queue.cancel(tx, EXPIRY, order.id);
    await ledger.release(tx, holdOf(order));
    return orders.end(tx, order, status, failReason);
  }

  /** It counts as unmet, and its owner hears of that only the first time. */
  async function holdUp(tx, order) {
    await levels.place(tx, order);
    if (!order.heldUpAt) await orders.markHeldUp(tx, order);
  }

  /** Fills each of these locked users' orders that a tick has met, at that tick's price. */
  async function fillMet(tx, users) {
    const met = await levels.takeMet(
      tx,
      users.map(({id}) => id),
    );
    if (met.length === 0) return;
    const found = await orders.findEach(tx, met);
    const wanted = [];
    for (const [nth, {price, time, wasTradable}] of met.entries()) {
      const open = found[nth];
      const order = {...open, ...figuresOf(priceAtTarget(open, price))};
      const user = users.find(({id}) => id === order.userId);
      if (hasEndedBy(open, time)) await end(tx, open, 'expired');
      else if (!wasTradable) await holdUp(tx, open);
      else if (Decimal(order.amount).isZero())
        await end(tx, open, 'failed', BUYS_NOTHING);
      else wanted.push({order, user, hold: holdOf(open), open});
    }

    const results = await fillAll(tx, wanted);
    const withEnds = [];
    for (const [nth, {refusal}] of results.entries()) {
      const {open} = wanted[nth];
      if (refusal && isPassing(refusal)) await holdUp(tx, open);
      else if (refusal) await end(tx, open, 'failed', refusal.message);
      else if (open.expiresAt) withEnds.push(open.id);
    }
    if (withEnds.length > 0) await queue.cancel(tx, EXPIRY, withEnds);
  }

  /** Locks the user and fills what has been met, so that the orders still open can be changed. */
  async function catchUp(tx, userId) {
    const user = await lockUser(tx, userId);
    await fillMet(tx, [user]);
    return user;
  }

  queue.handle(EXPIRY, ({key: id, payload: userId}, db) =>
    db.transaction(async tx => {
      await catchUp(tx, userId);
      const order = await orders.find(tx, userId, id);
      if (order.status === 'open') await end(tx, order, 'expired');
    }),
  );

  return {begin, end, catchUp};
}
