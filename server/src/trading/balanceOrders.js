import {ACCOUNT_FROZEN, NOT_VERIFIED} from '@exchange/core/accounts';
import {DAY_MS} from '@exchange/core/durations';
import {INSUFFICIENT_BALANCE} from '@exchange/core/limits';
import {v7 as newId} from 'uuid';
import {balancesFrame} from '../ledger/balanceRows.js';
import {sqlPosting} from '../ledger/postings.js';
import {notificationOf} from '../notifications/rows.js';
import {batched} from '../platform/database/batched.js';
import {forbidden, unauthenticated} from '../platform/errors.js';
import {failedNews, filledNews} from './orderNews.js';
import {orderOf} from './orderRows.js';
import {quoteExpired} from './quotes.js';
import {tradePosting} from './tradePosting.js';

// A batch is written by one connection, so several small ones finish sooner.
const LARGEST_BATCH = 8;

const REFUSALS = {
  deleted: unauthenticated,
  frozen: () => forbidden(ACCOUNT_FROZEN),
  unverified: () => forbidden(NOT_VERIFIED),
  expired: quoteExpired,
};

function endingsOf(quote) {
  const failReason = INSUFFICIENT_BALANCE.message;
  return {
    filled: {failReason: null, ...filledNews(quote)},
    failed: {failReason, ...failedNews(quote, `${failReason}.`)},
  };
}

/** Orders paid from a balance. One SQL call places them, so a user's lock is never held across the network. */
export function createBalanceOrders({db, clock, tellUser}, orders) {
  const writeAll = requests =>
    db.query('SELECT * FROM place_balance_orders($1::text::jsonb)', [
      JSON.stringify(requests),
    ]);
  const writeWithOthers = batched(writeAll, {largest: LARGEST_BATCH});

  async function write(request) {
    const result = await writeWithOthers(request);
    return result.outcome === 'busy' ? (await writeAll([request]))[0] : result;
  }

  async function place(quote, user) {
    const createdAt = new Date(clock.now()).toISOString();
    const endings = endingsOf(quote);
    const notificationId = newId();
    const {outcome, changed} = await write({
      quote,
      posting: sqlPosting(tradePosting(quote), createdAt),
      endings,
      notificationId,
    });
    if (REFUSALS[outcome]) throw REFUSALS[outcome]();
    if (outcome === 'repeat') {
      return {order: await orders.find(db, user.id, quote.id), isNew: false};
    }

    const {failReason, title, body} = endings[outcome];
    const order = orderOf({
      avgPrice: quote.price,
      status: outcome,
      failReason,
      createdAt,
      filledAt: outcome === 'filled' ? createdAt : null,
      ...quote,
    });
    const notification = notificationOf(
      {
        id: notificationId,
        userId: user.id,
        type: 'order',
        title,
        body,
        subjectId: order.id,
        read: false,
        createdAt,
      },
      user,
    );
    const frames = [
      ...(changed ? [balancesFrame(changed)] : []),
      {type: 'order', order},
      {type: 'notification', notification},
    ];
    for (const frame of frames) tellUser(db, user.id, frame);
    return {order, isNew: true};
  }

  /** A quote's id begins with its time, and no request is delayed by a day. */
  const forgetExpiredQuotes = () =>
    db.query('DELETE FROM expired_quotes WHERE id < $1', [
      newId({msecs: clock.now() - DAY_MS}),
    ]);

  return {place, forgetExpiredQuotes};
}
