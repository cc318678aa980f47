import {cardLimitProblem} from '@exchange/core/cardLimit';
import {DAILY_CARD_CAP_EUR} from '@exchange/core/limits';
import {
  Decimal,
  fromEur,
  roundDown,
  roundFiat,
  toEur,
} from '@exchange/core/money';
import {ApiError} from '../platform/errors.js';

const DAY_MS = 24 * 60 * 60_000;

/** The cap on card orders and card deposits together, over any 24 hours. */
export function createCardCap({clock, market}) {
  /** What is left, by currency. GBP is missing while there is no rate. */
  async function remaining(source, userId) {
    const {used} = await source.one(
      `select coalesce(sum(card_eur), 0) as used from payments
       where user_id = $1 and (status = 'open' or paid_at > $2)`,
      [userId, new Date(clock.now() - DAY_MS)],
    );
    const euros = Decimal.max(0, Decimal(DAILY_CARD_CAP_EUR).minus(used));
    const rate = market.rate()?.GBP;
    const inCurrency = currency =>
      roundFiat(roundDown(fromEur(euros, currency, rate), currency));
    return {EUR: inCurrency('EUR'), GBP: rate && inCurrency('GBP')};
  }

  /**
   * Refuses a card payment that does not fit, and returns what it takes in euros.
   * It binds only while the caller holds the user's lock.
   */
  async function check(source, {userId, amount, currency}) {
    const left = (await remaining(source, userId))[currency];
    if (left === undefined) {
      throw new ApiError(
        503,
        'prices_unavailable',
        'Card payments in pounds are unavailable right now. Try again soon, or pay in euros.',
      );
    }
    const problem = cardLimitProblem(amount, left, currency);
    if (problem) throw new ApiError(422, problem.code, problem.message);
    return roundFiat(toEur(amount, currency, market.rate()?.GBP));
  }

  return {remaining, check};
}
