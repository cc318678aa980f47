import {isConversion} from '@exchange/core/conversions';
import {DAY_MS} from '@exchange/core/durations';
import {INSUFFICIENT_BALANCE, isQuoteHonoured} from '@exchange/core/limits';
import {v7 as newId} from 'uuid';
import {assertMayTrade, lockUser} from '../accounts/users.js';
import {prune} from '../platform/database/prune.js';
import {attempt, conflict} from '../platform/errors.js';
import {newOrder} from './orderRows.js';
import {inBothCurrencies} from './valuation.js';

const expired = (message = 'This price has expired. Get a new quote.') =>
  conflict('quote_expired', message);

/** Turns a quote into its one order. Each resolves with `{order, isNew}`. */
export function createConfirmations({
  db,
  clock,
  market,
  orders,
  paidOrders,
  quotes,
  admit,
  fill,
  tryAtOnce,
}) {
  function assertHonoured(quote) {
    if (clock.now() >= Date.parse(quote.expiresAt)) throw expired();
    if (!isQuoteHonoured(quote.price, quotes.marketPrice(quote.pair)))
      throw expired('The price has moved. Get a new quote.');
  }

  async function assertNotSpent(tx, {userId, id}) {
    const told = await tx.one(
      'SELECT id FROM expired_quotes WHERE user_id = $1 AND id = $2',
      [userId, id],
    );
    if (told) throw expired();
  }

  /** Once a user is told that a quote has expired, no delayed copy of the request may fill it. */
  const spend = (tx, {userId, id}) =>
    tx.query(
      'INSERT INTO expired_quotes (user_id, id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
      [userId, id],
    );

  /** A repeat gets its order, whatever has become of the account or the market since. */
  async function underLock(quote, place) {
    const {result, refusal} = await db.transaction(async tx => {
      const user = await lockUser(tx, quote.userId);
      const earlier = await orders.findByQuote(tx, user.id, quote.id);
      if (earlier) return {result: {order: earlier, isNew: false}};
      const checked = await attempt(async () => {
        assertMayTrade(user);
        await assertNotSpent(tx, quote);
        assertHonoured(quote);
      });
      if (checked.refusal?.code === 'quote_expired') await spend(tx, quote);
      if (checked.refusal) return checked;
      return {result: {order: await place(tx, user), isNew: true}};
    });
    if (refusal) throw refusal;
    return result;
  }

  async function fromBalance(quote, order, user) {
    // Nearly every order needs only this one round trip.
    const {refusal} = await attempt(() => assertHonoured(quote));
    const {result: filled} = refusal ? {} : await tryAtOnce({order, user});
    if (filled) return {order: filled, isNew: true};
    return underLock(quote, (tx, locked) =>
      fill(tx, {order, user: locked}).catch(error => {
        if (error.code !== INSUFFICIENT_BALANCE.code) throw error;
        const values = inBothCurrencies(order, market.rate());
        return orders.end(tx, {...order, ...values}, 'failed', error.message);
      }),
    );
  }

  async function byProvider(quote, order, user) {
    const earlier = await orders.findByQuote(db, user.id, quote.id);
    if (earlier) return {order: earlier, isNew: false};
    // Skrill is asked before the lock is taken, and only for an order that can be placed.
    const {result: payment, refusal} = await attempt(async () => {
      assertHonoured(quote);
      await admit(db, order, user);
      return paidOrders.prepare(order);
    });
    return underLock(quote, async (tx, locked) => {
      if (refusal) throw refusal;
      const values = await admit(tx, order, locked);
      return paidOrders.open(tx, locked, {...order, ...values}, payment);
    });
  }

  return {
    confirm(quote, user) {
      const order = newOrder(quote, clock.now(), {
        type: isConversion(quote.pair) ? 'convert' : 'market',
        quoteId: quote.id,
      });
      const place = quote.payMethod === 'balance' ? fromBalance : byProvider;
      return place(quote, order, user);
    },

    /** A quote's id begins with its time, and no request is delayed by a day. */
    forgetExpired: () =>
      prune(db, 'expired_quotes', 'id < $1', [
        newId({msecs: clock.now() - DAY_MS}),
      ]),
  };
}
