// HMRC's matching: the same day, then the next 30 days, then the section 104 pool.
import {dayText} from './calendar.js';
import {NO_LOT, assertCovered, join, split} from './lots.js';
import {least} from './units.js';

export const MATCHING_DAYS = 30;

/** A day's own sales have first call on its purchases; earlier days' get what is `spare`. */
function afterSameDay({day, bought, sold, steps}) {
  const [sameDay, spare] = split(bought, sold?.amount ?? 0n);
  return {day, dates: {acquiredOn: dayText(day)}, sold, steps, sameDay, spare};
}

/** Matches a day's sales as far as purchases go, and takes those from the `later` days. */
function matchWithPurchases({day, dates, sold, sameDay}, later) {
  const matches =
    sameDay.amount > 0n ? [{rule: 'sameDay', lot: sameDay, dates}] : [];
  let missing = sold.amount - sameDay.amount;
  for (const other of later) {
    if (missing === 0n || other.day > day + MATCHING_DAYS) break;
    const [lot, rest] = split(other.spare, missing);
    other.spare = rest;
    if (lot.amount > 0n)
      matches.push({rule: 'thirtyDays', lot, dates: other.dates});
    missing -= lot.amount;
  }
  return {matches, missing};
}

/** Takes the first of `days` through the pool, and gives the pool after it with the day's disposal. */
function settleFirst(days, before, asset) {
  const today = days.shift();
  const {matches, missing} = today.sold ? matchWithPurchases(today, days) : {};
  let pool = before;
  function take(amount) {
    assertCovered(amount - pool.amount, asset);
    const [lot, rest] = split(pool, amount);
    pool = rest;
    return lot;
  }

  // Coins that were bought and withdrawn at once may reach the pool only later that day.
  let owed = 0n;
  for (const step of today.steps) {
    if (step === 'purchases') pool = join(pool, today.spare);
    if (step === 'sales' && missing > 0n)
      matches.push({rule: 'pool', lot: take(missing)});
    if (step.kind === 'deposit') pool = join(pool, step.lot);
    if (step.kind === 'withdrawal')
      owed += step.amount - take(least(step.amount, pool.amount)).amount;
  }
  take(owed);
  return {pool, disposal: today.sold && {sale: today.sold, matches}};
}

const joinSales = (earlier, {amount, proceeds, fee}) => ({
  ...earlier,
  amount: earlier.amount + amount,
  proceeds: earlier.proceeds + proceeds,
  fee: earlier.fee + fee,
});

/** Keeps only the days that a purchase could still change. */
export function createUkBook({asset, onDisposal}) {
  let pool = NO_LOT;
  const waiting = [];
  let current;

  /** A day's purchases count as one, where the last of them was, and so do its sales. */
  function record(day, step) {
    if (current?.day !== day) openDay(day);
    current.steps.delete(step);
    current.steps.add(step);
  }

  function openDay(day) {
    if (current) waiting.push(afterSameDay(current));
    while (waiting[0]?.day + MATCHING_DAYS < day) {
      const settled = settleFirst(waiting, pool, asset);
      pool = settled.pool;
      if (settled.disposal) onDisposal(settled.disposal);
    }
    current = {day, bought: NO_LOT, steps: new Set()};
  }

  /** The last 30 days' disposals, if nothing more is bought. The book stays as it is. */
  function unsettled() {
    const days = current
      ? [...waiting.map(day => ({...day})), afterSameDay(current)]
      : [];
    const disposals = [];
    let settled = {pool};
    while (days.length > 0) {
      settled = settleFirst(days, settled.pool, asset);
      if (settled.disposal) disposals.push(settled.disposal);
    }
    return disposals;
  }

  return {
    buy({day, lot}) {
      record(day, 'purchases');
      current.bought = join(current.bought, lot);
    },
    sell(sale) {
      record(sale.day, 'sales');
      current.sold = current.sold ? joinSales(current.sold, sale) : sale;
    },
    deposit: deposit => record(deposit.day, deposit),
    withdrawal: withdrawal => record(withdrawal.day, withdrawal),
    unsettled,
  };
}
