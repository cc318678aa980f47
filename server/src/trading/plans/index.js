import {splitPair} from '@exchange/core/assets';
import {MINUTE_MS} from '@exchange/core/durations';
import {roundFiat} from '@exchange/core/money';
import {planCountProblem, planProblem, wallClockMs} from '@exchange/core/plans';
import {isTimeZone, momentOf} from '@exchange/core/schedule';
import {v7 as newId} from 'uuid';
import {stillUnderWay} from '../../accounts/deletion.js';
import {assertMayTrade, lockUser} from '../../accounts/users.js';
import {invalid, notFound, unprocessable} from '../../platform/errors.js';
import {idempotencyKeys} from '../../platform/idempotency.js';
import {assertAmount} from '../../platform/schemas.js';
import {limitsFor} from '../valuation.js';
import {deletePlan, findPlan, listPlans} from './rows.js';
import {createRuns, paused, scheduled} from './runs.js';

const SCHEDULE = ['every', 'startAt', 'timeZone'];

const keys = idempotencyKeys({subject: 'repeating buy', movesMoney: true});

/** Repeating buys, as their owners make and change them. */
export function createPlans({db, accounts, ...uses}) {
  const {clock, tellUser, market} = uses;
  const runs = createRuns(uses);

  async function find(source, userId, id) {
    const plan = await findPlan(source, userId, id);
    if (!plan) throw notFound('repeating buy');
    return plan;
  }

  function checkedSum({pair, fiatAmount}) {
    const {currency: asset} = splitPair(pair);
    assertAmount({asset, amount: fiatAmount}, 'fiatAmount');
    // Its runs wait for a good price, so any will do to judge the sum.
    const price = market.lastPrice(pair) ?? market.freshPrice(pair);
    const limits = limitsFor(market, pair);
    const problem = planProblem({pair, fiatAmount}, price, limits);
    if (problem) throw unprocessable(problem, 'fiatAmount');
    return roundFiat(fiatAmount);
  }

  function assertZone(timeZone) {
    if (isTimeZone(timeZone)) return;
    throw invalid('Give a time zone such as Europe/Berlin.', 'timeZone');
  }

  /** The minute that is passing still counts as ahead. */
  function assertStart({startAt, timeZone}) {
    if (Number.isNaN(wallClockMs(startAt)))
      throw invalid('There is no such date and time.', 'startAt');
    if (momentOf(startAt, timeZone) <= clock.now() - MINUTE_MS)
      throw invalid('Choose a first buy that is still to come.', 'startAt');
  }

  const starting = plan =>
    scheduled(plan, momentOf(plan.startAt, plan.timeZone) - 1);

  async function add(tx, user, body) {
    assertMayTrade(user);
    const {pair, every, startAt, timeZone} = body;
    assertZone(timeZone);
    assertStart(body);
    const fiatAmount = checkedSum(body);
    const problem = planCountProblem((await listPlans(tx, user.id)).length);
    if (problem) throw unprocessable(problem);
    const plan = starting({
      ...{id: newId(), userId: user.id, createdAt: new Date(clock.now())},
      ...{pair, fiatAmount, every, startAt, timeZone, shortRuns: 0},
    });
    await runs.book(tx, plan);
    return find(tx, user.id, plan.id);
  }

  /** Sending the same change again leaves the next run where it is. */
  function changed(stored, changes) {
    const isNew = field => field in changes && changes[field] !== stored[field];
    const plan = {...stored};
    for (const field of SCHEDULE.filter(isNew)) plan[field] = changes[field];
    if (isNew('timeZone')) assertZone(plan.timeZone);
    if (isNew('startAt')) assertStart(plan);
    if (isNew('fiatAmount'))
      plan.fiatAmount = checkedSum({...plan, fiatAmount: changes.fiatAmount});

    if ((changes.status ?? stored.status) === 'paused')
      return paused(plan, stored.pauseReason ?? 'user');
    if (isNew('status')) plan.shortRuns = 0;
    if (isNew('startAt')) return starting(plan);
    return [...SCHEDULE, 'status'].some(isNew)
      ? scheduled(plan, clock.now())
      : plan;
  }

  accounts.onFreeze(async (tx, userId) => {
    for (const plan of await listPlans(tx, userId))
      if (!plan.pauseReason) await runs.book(tx, paused(plan, 'frozen'));
  });

  accounts.onDeletion(async (tx, userId) => {
    if ((await listPlans(tx, userId)).length > 0)
      throw stillUnderWay('End your repeating buys in History first.');
  });

  return {
    async list(userId, key) {
      const wanted = key && (await keys.idMadeWith(db, userId, key));
      return (await listPlans(db, userId)).filter(
        ({id}) => !key || id === wanted,
      );
    },
    find: (userId, id) => find(db, userId, id),

    create: attempt =>
      db.transaction(async tx => {
        const user = await lockUser(tx, attempt.userId);
        return keys.once(tx, attempt, {
          make: () => add(tx, user, attempt.body),
          show: id => find(tx, user.id, id),
        });
      }),

    change: (userId, id, changes) =>
      db.transaction(async tx => {
        const user = await lockUser(tx, userId);
        const plan = changed(await find(tx, userId, id), changes);
        if (!plan.pauseReason) assertMayTrade(user);
        await runs.book(tx, plan);
        return find(tx, userId, id);
      }),

    end: (userId, id) =>
      db.transaction(async tx => {
        await lockUser(tx, userId);
        const plan = await find(tx, userId, id);
        await deletePlan(tx, plan);
        await runs.forget(tx, plan);
        tellUser(tx, userId, {type: 'plan', plan: {id}});
      }),
  };
}
