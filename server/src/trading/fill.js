import {splitPair} from '@exchange/core/assets';
import {INSUFFICIENT_BALANCE} from '@exchange/core/limits';
import {assertMayTrade} from '../accounts/users.js';
import {sqlPosting} from '../ledger/postings.js';
import {batched} from '../platform/database/batched.js';
import {ApiError, unprocessable} from '../platform/errors.js';
import {eventOf, rowOf} from './orderRows.js';
import {tradePosting} from './tradePosting.js';
import {inBothCurrencies} from './valuation.js';

// A batch is written by one connection, so several small ones finish sooner.
const LARGEST_BATCH = 8;

const writeFills = (source, requests) =>
  source.query('SELECT outcome, posted_at FROM write_fills($1::text::jsonb)', [
    JSON.stringify(requests),
  ]);

/** Only a caller without the user's lock meets this. Under the lock it will find out more. */
const needsLock = () =>
  new ApiError(409, 'needs_lock', 'Something else is changing this account.');

export function createFill({
  db,
  clock,
  market,
  ledger,
  notifications,
  position,
  tellUser,
}) {
  const writeWithOthers = batched(requests => writeFills(db, requests), {
    largest: LARGEST_BATCH,
  });

  const write = async (source, request) =>
    source === db
      ? writeWithOthers(request)
      : (await writeFills(source, [request]))[0];

  /** Refuses a trade that could not fill now, whatever its funds. Resolves with its value in both currencies. */
  async function admit(source, trade, user) {
    if (!trade.isByStaff) assertMayTrade(user);
    market.assertTradable(splitPair(trade.pair).asset);
    const values = inBothCurrencies(trade, market.rate());
    const changes = position.changesBy({...trade, ...values});
    // A small balance would otherwise keep its account from being deleted.
    if (!trade.sweepId) await position.assertRoom(source, changes);
    return {values, changes};
  }

  /**
   * The one way to fill an order, new or waiting, at the price that it carries. It writes the
   * posting, the order, its fill and its event together, or throws an ApiError and writes nothing.
   * `source` is a transaction that holds the user's lock or, to share a commit with others, the database.
   */
  async function fill(source, priced, user) {
    const {values, changes} = await admit(source, priced, user);
    const {isByStaff, ...order} = {...priced, ...values, status: 'filled'};
    const posting = sqlPosting(tradePosting(order), new Date(clock.now()));
    const event = notifications.newEvent(user.id, eventOf(order));
    const request = {order: rowOf(order), posting, changes, event, isByStaff};

    const {outcome, postedAt} = await write(source, request);
    if (outcome === 'short') throw unprocessable(INSUFFICIENT_BALANCE);
    if (outcome === 'needs_lock') throw needsLock();

    order.filledAt = postedAt;
    source.afterCommit(() => position.note(changes));
    ledger.announce(source, posting);
    tellUser(source, user.id, {type: 'order', order});
    await notifications.deliver(source, event, user);
    return order;
  }

  return {admit, fill};
}
