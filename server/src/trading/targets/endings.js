import {Decimal} from '@exchange/core/money';
import {fundsSetAside, priceAtTarget} from '@exchange/core/targets';
import {lockUser, lockUsers} from '../../accounts/users.js';
import {isPassing} from '../fill.js';
import {figuresOf} from '../orderRows.js';

const EXPIRY = 'expire order';
const WORKERS = 4;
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
  const watch = (kind, counts) =>
    market.watchLevels(kind, {
      counts,
      concurrency: WORKERS,
      onMet: (userIds, db) =>
        db.transaction(async tx => followUp(tx, await lockUsers(tx, userIds))),
    });
  const levels = watch('order', tick => tick.isTradable);
  // A tick that cannot be traded at uses up a level of its own, so the order misses no later tick.
  const haltedLevels = watch('halted order', tick => !tick.isTradable);

  async function begin(tx, order) {
    await ledger.hold(tx, holdOf(order));
    await levels.place(tx, order);
    await haltedLevels.place(tx, order);
    if (!order.expiresAt) return;
    await queue.add(tx, EXPIRY, {
      key: order.id,
      payload: order.userId,
      dueAtMs: order.expiresAt.getTime(),
    });
  }

  async function end(tx, order, status, failReason) {
    await levels.remove(tx, order.userId, order.id);
    await haltedLevels.remove(tx, order.userId, order.id);
    if (order.expiresAt) await queue.cancel(tx, EXPIRY, order.id);
    await ledger.release(tx, holdOf(order));
    return orders.end(tx, order, status, failReason);
  }

  async function tellOnce(tx, order) {
    if (order.status === 'open' && !order.heldUpAt)
      await orders.markHeldUp(tx, order);
  }

  /** It counts as unmet. */
  async function holdUp(tx, order) {
    await levels.place(tx, order);
    await tellOnce(tx, order);
  }

  /** Fills each order at the price of the tick that met it. */
  async function fillMet(tx, users, met) {
    const found = await orders.findEach(tx, met);
    const wanted = [];
    for (const [nth, {price, time}] of met.entries()) {
      const open = found[nth];
      const order = {...open, ...figuresOf(priceAtTarget(open, price))};
      const user = users.find(({id}) => id === order.userId);
      if (hasEndedBy(open, time)) await end(tx, open, 'expired');
      else if (Decimal(order.amount).isZero())
        await end(tx, open, 'failed', BUYS_NOTHING);
      else wanted.push({order, user, hold: holdOf(open), open});
    }

    const results = await fillAll(tx, wanted);
    const filled = [];
    for (const [nth, {refusal}] of results.entries()) {
      const {open} = wanted[nth];
      if (refusal && isPassing(refusal)) await holdUp(tx, open);
      else if (refusal) await end(tx, open, 'failed', refusal.message);
      else filled.push(open);
    }
    await haltedLevels.removeEach(tx, filled);
    const withEnds = filled
      .filter(({expiresAt}) => expiresAt)
      .map(({id}) => id);
    if (withEnds.length > 0) await queue.cancel(tx, EXPIRY, withEnds);
  }

  /** Acts on whatever ticks have done to these locked users' orders. */
  async function followUp(tx, users) {
    const userIds = users.map(({id}) => id);
    const met = await levels.takeMet(tx, userIds);
    const halted = await haltedLevels.takeMet(tx, userIds);
    if (met.length > 0) await fillMet(tx, users, met);
    if (halted.length === 0) return;
    for (const order of await orders.findEach(tx, halted))
      await tellOnce(tx, order);
  }

  /** Locks the user and fills what has been met, so that the orders still open can be changed. */
  async function catchUp(tx, userId) {
    const user = await lockUser(tx, userId);
    await followUp(tx, [user]);
    return user;
  }

  queue.handle(EXPIRY, ({key: id, payload: userId}, db) =>
    db.transaction(async tx => {
      await catchUp(tx, userId);
      const order = await orders.find(tx, userId, id);
      if (order.status === 'open') await end(tx, order, 'expired');
    }),
  );

  return {begin, end, catchUp, hasMet: levels.hasMet};
}
