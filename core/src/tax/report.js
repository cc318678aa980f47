import {DAY_MS} from '../durations.js';
import {createBooks} from './books.js';
import {createCalendar} from './calendar.js';
import {costOf, describeMatch, gainOverAYear, needsCost} from './disposals.js';
import {TAX_METHODS} from './methods.js';
import {MATCHING_DAYS} from './ukBook.js';
import {cashText, coinsText} from './units.js';

const NOTES = {
  always: 'These figures cover this account only, and are not tax advice.',
  uncosted:
    'Deposited coins count as having cost nothing until you add what you paid for them, so some gains may be too high.',
  provisional: `A provisional disposal changes if you buy the same asset within ${MATCHING_DAYS} days of it.`,
};

const isoOf = time => new Date(time).toISOString();

/**
 * One tax year's report. `add` each batch of movements, oldest first for each
 * asset and from the account's first to `untilMs`, then call `finish` once.
 */
export function createTaxReport({method, year, timeZone, nowMs}) {
  const {dayOf, startOf} = createCalendar(method, timeZone);
  const [from, to] = [startOf(year), startOf(year + 1)];
  const [firstDay, endDay, today] = [from, to, nowMs].map(dayOf);
  const matchingDays = method === 'uk' ? MATCHING_DAYS : 0;
  const totals = {proceeds: 0n, gains: 0n, losses: 0n, overAYear: 0n};
  const disposals = [];
  const uncostedDeposits = new Set();

  function noteUncosted({lot}) {
    for (
      let link = lot.uncosted;
      link && !uncostedDeposits.has(link.deposit);
      link = link.earlier
    ) {
      uncostedDeposits.add(link.deposit);
    }
  }

  function onDisposal(disposal) {
    const {sale, matches} = disposal;
    const {time, day, asset, reference, amount, proceeds, fee} = sale;
    if (day < firstDay || day >= endDay) return;
    const cost = costOf(disposal);
    const gain = proceeds - cost;
    totals[gain < 0n ? 'losses' : 'gains'] += gain;
    totals.proceeds += proceeds;
    totals.overAYear += gainOverAYear(disposal);
    matches.forEach(noteUncosted);
    disposals.push({
      time: isoOf(time),
      asset,
      reference,
      amount: coinsText(amount),
      proceeds: cashText(proceeds),
      cost: cashText(cost),
      fee: cashText(fee),
      gain: cashText(gain),
      matches: matches.map(match => describeMatch(match, day)),
      isProvisional: matchingDays > 0 && today <= day + matchingDays,
      needsCost: needsCost(disposal),
    });
  }

  const books = createBooks({method, dayOf, onDisposal});

  function finish() {
    books.unsettled().forEach(onDisposal);
    const net = totals.gains + totals.losses;
    return {
      method,
      currency: TAX_METHODS[method].currency,
      from,
      to,
      proceeds: cashText(totals.proceeds),
      costs: cashText(totals.proceeds - net),
      gains: cashText(totals.gains),
      losses: cashText(totals.losses),
      net: cashText(net),
      ...(method === 'fifo' && {netHeldOverAYear: cashText(totals.overAYear)}),
      disposals: disposals.sort(oldestFirst),
      depositsWithoutCost: [...uncostedDeposits]
        .map(({reference, asset, amount, time}) => ({
          reference,
          asset,
          amount,
          time: isoOf(time),
        }))
        .sort(oldestFirst),
      notes: [
        NOTES.always,
        uncostedDeposits.size > 0 && NOTES.uncosted,
        disposals.some(({isProvisional}) => isProvisional) && NOTES.provisional,
      ].filter(Boolean),
    };
  }

  return {
    untilMs: Date.parse(to) + matchingDays * DAY_MS,
    add: books.add,
    finish,
  };
}

const oldestFirst = (a, b) => (a.time > b.time) - (a.time < b.time);
