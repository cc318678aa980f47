import {setImmediate} from 'node:timers/promises';
import {isFiat} from '@exchange/core/assets';
import {INSUFFICIENT_BALANCE} from '@exchange/core/limits';
import {assertMayTrade} from '../accounts/users.js';
import {releasing, sqlPosting} from '../ledger/postings.js';
import {batched} from '../platform/database/batched.js';
import {ApiError, attempt, unprocessable} from '../platform/errors.js';
import {changesBy} from './house/changes.js';
import {eventOf, rowOf} from './orderRows.js';
import {tradePosting} from './tradePosting.js';
import {inBothCurrencies} from './valuation.js';

// A batch is written by one connection, so several small ones finish sooner.
const LARGEST_BATCH = 16;

const REFUSALS = {
  short: () => unprocessable(INSUFFICIENT_BALANCE),
  // Only a caller without the user's lock meets this. Under the lock it will find out more.
  needs_lock: () => new ApiError(409, 'needs_lock', 'The account is busy.'),
};

/** Whether a refusal is about the market just now, so that an order that can wait should. */
export const isPassing = ({code}) =>
  ['not_tradable', 'house_limit', 'prices_unavailable'].includes(code);

export function createFill({
  db,
  market,
  ledger,
  notifications,
  position,
  tellUser,
}) {
  async function check(takeRoom, {order, user, isByStaff}) {
    if (!isByStaff) assertMayTrade(user);
    for (const asset of order.pair.split('-'))
      if (!isFiat(asset)) market.assertTradable(asset);
    const values = inBothCurrencies(order, market.rate());
    const changes = changesBy(order, values);
    // A small balance would otherwise keep its account from being deleted.
    if (!order.sweepId) await takeRoom(changes);
    return {values, changes};
  }

  async function prepare(takeRoom, wanted) {
    const {values, changes} = await check(takeRoom, wanted);
    const {user, hold, isByStaff} = wanted;
    const order = {...wanted.order, ...values, status: 'filled'};
    const event = notifications.newEvent(user.id, eventOf(order));
    const now = event.createdAt;
    const request = {
      order: rowOf(order),
      release: hold && sqlPosting(releasing(hold), now),
      posting: sqlPosting(tradePosting(order), now),
      event,
      changes,
      isByStaff,
    };
    return {order, user, request};
  }

  function announce(source, {order, request: {posting, changes}}) {
    source.afterCommit(() => position.note(changes));
    ledger.announce(source, posting);
    tellUser(source, order.userId, {type: 'order', order});
  }

  /**
   * The one way to fill orders, new or waiting, at the prices that they carry. It takes a list of
   * `{order, user, hold?, isByStaff?}`, and gives for each the filled order as `{result}`, or a
   * `{refusal}` for which nothing was written. `source` is a transaction that holds the users' locks.
   */
  async function fillAll(source, wanted) {
    const takeRoom = position.roomIn(source);
    const tries = [];
    for (const each of wanted) {
      // A long list is background work, and lets customers' requests in between.
      if (tries.length > 0 && tries.length % LARGEST_BATCH === 0)
        await setImmediate();
      tries.push(await attempt(() => prepare(takeRoom, each)));
    }
    const ready = tries.flatMap(({result}) => result ?? []);
    if (ready.length === 0) return tries;

    const written = await source.query(
      'SELECT outcome, posted_at FROM write_fills($1::text::jsonb)',
      [JSON.stringify(ready.map(({request}) => request))],
    );
    const news = [];
    const results = tries.map(({result: prepared, refusal}) => {
      if (refusal) return {refusal};
      const {outcome, postedAt} = written.shift();
      if (outcome !== 'filled') return {refusal: REFUSALS[outcome]()};
      prepared.order.filledAt = postedAt;
      announce(source, prepared);
      news.push({event: prepared.request.event, user: prepared.user});
      return {result: prepared.order};
    });
    await notifications.deliver(source, news);
    return results;
  }

  return {
    fillAll,

    /** `fillAll` for one order, which throws its refusal. */
    async fill(tx, wanted) {
      const [{result, refusal}] = await fillAll(tx, [wanted]);
      if (refusal) throw refusal;
      return result;
    },

    /** `fillAll` without the lock, sharing a commit with the orders that arrive with this one. */
    tryAtOnce: batched(wanted => fillAll(db, wanted), {largest: LARGEST_BATCH}),

    /** Refuses a trade that could not fill now, whatever its funds. Resolves with its value in both currencies. */
    admit: async (source, order, user) =>
      (await check(position.roomIn(source), {order, user})).values,
  };
}
