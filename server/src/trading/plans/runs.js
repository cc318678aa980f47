import {splitPair} from '@exchange/core/assets';
import {DAY_MS} from '@exchange/core/durations';
import {INSUFFICIENT_BALANCE} from '@exchange/core/limits';
import {Decimal} from '@exchange/core/money';
import {MAX_SHORT_RUNS, planProblem, priceRun} from '@exchange/core/plans';
import {nextRunMs} from '@exchange/core/schedule';
import {lockUsers} from '../../accounts/users.js';
import {isPassing} from '../fill.js';
import {newOrder} from '../orderRows.js';
import {inBothCurrencies, limitsFor} from '../valuation.js';
import {findStored, savePlans} from './rows.js';

const ATTEND = 'attend to plan';
const WORKERS = {concurrency: 4, batchSize: 50};
const RETRY_AFTER_MS = 3000;

export const paused = (plan, pauseReason) => ({
  ...plan,
  pauseReason,
  nextRunAt: null,
});

/** However many runs were missed, the next is the first that is still to come. */
export const scheduled = (plan, afterMs) => ({
  ...plan,
  pauseReason: null,
  nextRunAt: new Date(nextRunMs(plan, afterMs)),
});

const awaitsWarning = ({every, warnedFor, nextRunAt}) =>
  every !== 'day' && warnedFor?.getTime() !== nextRunAt.getTime();

/** When an active plan next needs something done: its warning, or else its run. */
const dueAtMsOf = plan => plan.nextRunAt - (awaitsWarning(plan) ? DAY_MS : 0);

const eventOf = (happening, {id, pair, fiatAmount}) => ({
  kind: `order.plan_${happening}`,
  subjectId: id,
  facts: {pair, fiatAmount},
});

/** Runs plans when they are due, and warns of a run a day ahead. Each active plan has one task. */
export function createRuns({
  clock,
  queue,
  tellUser,
  market,
  ledger,
  notifications,
  orders,
  fillAll,
}) {
  const priceFor = ({pair}) =>
    market.isEnabled(splitPair(pair).asset) && market.goodPrice(pair);

  async function warnIfShort(tx, plan) {
    const {currency} = splitPair(plan.pair);
    const balances = await ledger.balancesOf(tx, plan.userId);
    const cash = balances.find(({asset}) => asset === currency);
    if (Decimal(cash?.available ?? 0).lt(plan.fiatAmount))
      await notifications.notify(tx, plan.userId, eventOf('short', plan));
    return {...plan, warnedFor: plan.nextRunAt};
  }

  function runOf(plan, user) {
    const {id: planId, userId, pair, fiatAmount} = plan;
    const price = priceFor(plan);
    const trade = {userId, pair, side: 'buy', ...priceRun(plan, price)};
    const terms = {type: 'plan', planId, fiatAmount};
    const problem = planProblem(plan, price, limitsFor(market, pair));
    return {plan, user, problem, order: newOrder(trade, clock.now(), terms)};
  }

  async function afterFailing(tx, {plan, order}, {code, message}) {
    const values = inBothCurrencies(order, market.rate());
    await orders.end(tx, {...order, ...values}, 'failed', message);
    const shortRuns =
      code === INSUFFICIENT_BALANCE.code ? plan.shortRuns + 1 : 0;
    if (shortRuns < MAX_SHORT_RUNS)
      return scheduled({...plan, shortRuns}, clock.now());
    await notifications.notify(tx, plan.userId, eventOf('paused', plan));
    return paused(plan, 'short');
  }

  /** Resolves with the plans that have run, as they now stand. The others wait. */
  async function run(tx, plans, users) {
    const ownerOf = ({userId}) => users.find(({id}) => id === userId);
    const runs = plans.filter(priceFor).map(plan => runOf(plan, ownerOf(plan)));
    const placeable = runs.filter(({problem}) => !problem);
    const results = await fillAll(tx, placeable);
    const done = [];
    for (const each of runs) {
      const refusal = each.problem ?? results.shift().refusal;
      if (!refusal)
        done.push(scheduled({...each.plan, shortRuns: 0}, clock.now()));
      else if (!isPassing(refusal))
        done.push(await afterFailing(tx, each, refusal));
    }
    return done;
  }

  async function save(tx, plans) {
    await savePlans(tx, plans);
    for (const {userId, id} of plans)
      tellUser(tx, userId, {type: 'plan', plan: {id}});
  }

  /** Resolves with the plans as they stand afterwards. */
  async function attend(tx, wanted) {
    const users = await lockUsers(
      tx,
      wanted.map(({userId}) => userId),
    );
    const nowMs = clock.now();
    const plans = await findStored(tx, wanted);
    const due = plans.filter(
      plan => !plan.pauseReason && dueAtMsOf(plan) <= nowMs,
    );
    const changed = await run(
      tx,
      due.filter(({nextRunAt}) => nextRunAt <= nowMs),
      users,
    );
    for (const plan of due.filter(({nextRunAt}) => nextRunAt > nowMs))
      changed.push(await warnIfShort(tx, plan));
    await save(tx, changed);
    return new Map([...plans, ...changed].map(plan => [plan.id, plan]));
  }

  function whenAgain(plan) {
    if (!plan?.nextRunAt) return undefined;
    const isWaiting = plan.nextRunAt <= clock.now();
    return {
      againAtMs: isWaiting ? clock.now() + RETRY_AFTER_MS : dueAtMsOf(plan),
    };
  }

  queue.handle(
    ATTEND,
    async (tasks, db) => {
      const wanted = tasks.map(({key, payload}) => ({
        id: key,
        userId: payload,
      }));
      const plans = await db.transaction(tx => attend(tx, wanted));
      return wanted.map(({id}) => whenAgain(plans.get(id)));
    },
    WORKERS,
  );

  return {
    /** Stores a plan that its owner or staff have changed, and books its task. */
    async book(tx, plan) {
      await save(tx, [plan]);
      if (plan.pauseReason) return queue.cancel(tx, ATTEND, plan.id);
      const task = {key: plan.id, payload: plan.userId};
      return queue.add(tx, ATTEND, {...task, dueAtMs: dueAtMsOf(plan)});
    },
    forget: (tx, {id}) => queue.cancel(tx, ATTEND, id),
  };
}
