import {cardLimitProblem} from '@exchange/core/cardLimit';
import {DAY_MS, MINUTE_MS} from '@exchange/core/durations';
import {DAILY_CARD_CAP_EUR} from '@exchange/core/limits';
import {
  Decimal,
  fromEur,
  roundDown,
  roundFiat,
  toEur,
} from '@exchange/core/money';
import {ApiError, unprocessable} from '../platform/errors.js';
import {SESSION_LIFETIME_MS} from './skrill/protocol.js';

// Twice the session's life, which also leaves time to learn of a payment whose report was lost.
const PAYABLE_FOR_MS = 2 * SESSION_LIFETIME_MS;

const TOO_MANY_ABANDONED = `Too many card payments were started and not finished. Try again in ${PAYABLE_FOR_MS / MINUTE_MS} minutes, or pay another way.`;

/** The cap on card orders and card deposits together, over any 24 hours. */
export function createCardCap({clock, market}) {
  /** In euros: what is `left` of the cap, and what was `abandoned` but can still be paid. */
  async function usageOf(source, userId) {
    const {used, abandoned} = await source.one(
      `select
         coalesce(sum(card_eur) filter (where status = 'open' or paid_at > $2), 0) as used,
         coalesce(sum(card_eur) filter (where status = 'closed' and created_at > $3), 0) as abandoned
       from payments where user_id = $1`,
      [
        userId,
        new Date(clock.now() - DAY_MS),
        new Date(clock.now() - PAYABLE_FOR_MS),
      ],
    );
    const left = Decimal.max(0, Decimal(DAILY_CARD_CAP_EUR).minus(used));
    return {left, abandoned};
  }

  /** Euros by currency. GBP is missing while there is no rate. */
  function byCurrency(euros) {
    const rate = market.rate()?.GBP;
    const inCurrency = currency =>
      roundFiat(roundDown(fromEur(euros, currency, rate), currency));
    return {EUR: inCurrency('EUR'), GBP: rate && inCurrency('GBP')};
  }

  const remaining = async (source, userId) =>
    byCurrency((await usageOf(source, userId)).left);

  const inEuros = ({amount, currency}) =>
    roundFiat(toEur(amount, currency, market.rate()?.GBP));

  /**
   * Refuses a card payment that does not fit, and returns what it takes in euros.
   * It binds only while the caller holds the user's lock.
   */
  async function check(source, payment) {
    const {userId, amount, currency} = payment;
    const {left, abandoned} = await usageOf(source, userId);
    const room = byCurrency(left)[currency];
    if (room === undefined) {
      throw new ApiError(
        503,
        'prices_unavailable',
        'Card payments in pounds are unavailable right now. Try again soon, or pay in euros.',
      );
    }
    const problem = cardLimitProblem(amount, room, currency);
    if (problem) throw unprocessable(problem);

    // A cancelled checkout frees its share, yet Skrill cannot withdraw its page and
    // late money is always credited. This bounds how far that can pass the cap.
    const euros = inEuros(payment);
    const worstExcess = Decimal(abandoned).plus(euros).minus(left);
    if (worstExcess.gt(DAILY_CARD_CAP_EUR))
      throw new ApiError(422, 'card_limit', TOO_MANY_ABANDONED);
    return euros;
  }

  /** Counts a wallet payment that may have been made by card. Returns whether it fits. */
  async function countAsCard(tx, payment) {
    const room = (await remaining(tx, payment.userId))[payment.currency];
    if (room === undefined || Decimal(payment.amount).gt(room)) return false;
    await tx.query('UPDATE payments SET card_eur = $2 WHERE id = $1', [
      payment.id,
      inEuros(payment),
    ]);
    return true;
  }

  return {remaining, check, countAsCard};
}
