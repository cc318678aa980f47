import {ACCOUNT_FROZEN, NOT_VERIFIED} from '@exchange/core/accounts';
import {INSUFFICIENT_BALANCE} from '@exchange/core/limits';
import {v7 as newId} from 'uuid';
import {balancesFrame} from '../ledger/balanceRows.js';
import {postingJson} from '../ledger/postings.js';
import {notificationOf} from '../notifications/rows.js';
import {ApiError} from '../platform/errors.js';
import {failedNews, filledNews} from './orderNews.js';
import {orderOf} from './orderRows.js';
import {quoteExpired} from './refusals.js';
import {tradePosting} from './tradePosting.js';

const forbidden = ({code, message}) => new ApiError(403, code, message);

const REFUSALS = {
  deleted: () => new ApiError(401, 'unauthenticated', 'Sign in to continue.'),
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

/** Orders paid from a balance. Each is one SQL call, so the user's lock is never held across the network. */
export function createBalanceOrders({db, clock, tellUser}, orders) {
  async function place(quote, user) {
    const createdAt = new Date(clock.now());
    const endings = endingsOf(quote);
    const notificationId = newId();
    const {outcome, changed} = await db.one(
      'SELECT * FROM place_balance_order($1::text::jsonb, $2::text::jsonb, $3::text::jsonb, $4)',
      [
        JSON.stringify(quote),
        postingJson(tradePosting(quote), createdAt),
        JSON.stringify(endings),
        notificationId,
      ],
    );
    if (REFUSALS[outcome]) throw REFUSALS[outcome]();
    if (outcome === 'repeat') {
      return {order: await orders.find(db, user.id, quote.id), isNew: false};
    }

    const {failReason, title, body} = endings[outcome];
    const order = orderOf({
      ...quote,
      avgPrice: quote.price,
      status: outcome,
      failReason,
      createdAt,
      filledAt: outcome === 'filled' ? createdAt : null,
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
    await Promise.all(frames.map(frame => tellUser(db, user.id, frame)));
    return {order, isNew: true};
  }

  return {place};
}
