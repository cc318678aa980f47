import {cardLimitProblem} from '@exchange/core/cardLimit';
import {DAY_MS} from '@exchange/core/durations';
import {DAILY_CARD_CAP_EUR} from '@exchange/core/limits';
import {
  Decimal,
  fromEur,
  roundDown,
  roundFiat,
  toEur,
} from '@exchange/core/money';
import {ApiError, unprocessable} from '../platform/errors.js';

const MOST_HOLDERS_LISTED = 10;

const HOLDERS = `
  SELECT id, purpose, amount, currency, is_paid, frees_at, sum(card_eur) OVER () AS used_eur
  FROM (
    SELECT id, purpose, amount, currency, card_eur, false AS is_paid, expires_at AS frees_at
    FROM payments WHERE user_id = $1 AND status = 'open' AND card_eur IS NOT NULL
    UNION ALL
    SELECT id, purpose, amount, currency, card_eur, true, paid_at + interval '24 hours'
    FROM payments WHERE user_id = $1 AND paid_at > $2 AND card_eur IS NOT NULL
  ) AS holders
  ORDER BY is_paid, frees_at LIMIT ${MOST_HOLDERS_LISTED}`;

const holderOf = ({id, purpose, amount, currency, isPaid, freesAt}) => ({
  kind: `${purpose}s`,
  id,
  amount: roundFiat(amount),
  currency,
  isPaid,
  freesAt: freesAt.toISOString(),
});

/** The cap on card orders and card deposits together, over any 24 hours. */
export function createCardCap({clock, market}) {
  /** Euros by currency. GBP is missing while there is no rate. */
  function byCurrency(euros) {
    const rate = market.rate()?.GBP;
    const inCurrency = currency =>
      roundFiat(roundDown(fromEur(euros, currency, rate), currency));
    return {EUR: inCurrency('EUR'), GBP: rate && inCurrency('GBP')};
  }

  /** What is left, and the payments that hold the rest: first those that await their money. */
  async function allowanceOf(source, userId) {
    const now = clock.now();
    const holders = await source.query(HOLDERS, [
      userId,
      new Date(now - DAY_MS),
    ]);
    const left = Decimal(DAILY_CARD_CAP_EUR).minus(holders[0]?.usedEur ?? 0);
    return {
      cap: DAILY_CARD_CAP_EUR,
      remaining: byCurrency(Decimal.max(0, left)),
      heldBy: holders.map(holderOf),
      asOf: new Date(now).toISOString(),
    };
  }

  const inEuros = ({amount, currency}) =>
    roundFiat(toEur(amount, currency, market.rate()?.GBP));

  /**
   * Refuses a card payment that does not fit, and returns what it takes in euros.
   * It binds only while the caller holds the user's lock.
   */
  async function check(source, payment) {
    const {userId, amount, currency} = payment;
    const allowance = await allowanceOf(source, userId);
    if (!allowance.remaining[currency]) {
      throw new ApiError(
        503,
        'prices_unavailable',
        'Card payments in pounds are unavailable right now. Try again soon, or pay in euros.',
      );
    }
    const problem = cardLimitProblem(amount, allowance, currency);
    if (problem) throw unprocessable(problem);
    return inEuros(payment);
  }

  /** Counts money that has arrived with no share of the cap set aside, if it fits. Returns whether it did. */
  async function admit(tx, payment) {
    const {remaining} = await allowanceOf(tx, payment.userId);
    const fits = Decimal(payment.amount).lte(remaining[payment.currency] ?? 0);
    await tx.query('UPDATE payments SET card_eur = $2 WHERE id = $1', [
      payment.id,
      fits ? inEuros(payment) : null,
    ]);
    return fits;
  }

  return {allowanceOf, check, admit};
}
