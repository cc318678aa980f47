// Orders that fill while their owner is away, at a price that nobody was told beforehand.
import assert from 'node:assert/strict';
import {Decimal} from '@exchange/core/money';
import {priceRun} from '@exchange/core/plans';
import {priceAtTarget} from '@exchange/core/targets';
import {eventually} from '../eventually.js';

const PAIRS = ['BTC-EUR', 'ETH-EUR'];
// From a few ticks away to further than a run is likely to reach.
const DISTANCES = ['0.0001', '0.0005', '0.005', '0.03'];

export function createWaitingActions({random, client, note, race, movePrice}) {
  async function orderAtAPrice() {
    const pair = random.pick(PAIRS);
    const {items} = await client.get('/tickers');
    const {last} = items.find(ticker => ticker.pair === pair);
    const away = sign =>
      Decimal(random.pick(DISTANCES))
        .times(sign)
        .plus(1)
        .times(last)
        .toFixed(2);
    const [below, above] = [away(-1), away(1)];
    const size = random.pick([
      {side: 'buy', fiatAmount: `${random.between(20, 60)}`},
      {side: 'sell', amount: Decimal(30).div(last).toFixed(6)},
    ]);
    const placed = await client.post(
      '/target-orders',
      {pair, ...size, ...random.pick([{below}, {above}, {below, above}])},
      ['already_met', 'insufficient_balance', 'order_limit'],
    );
    if (!note('orders', 'orders at a price', placed)) return;
    const cancel = async () =>
      note(
        'orders',
        'cancellations',
        await client.post(`/orders/${placed.id}/cancel`, {}, [
          'not_cancellable',
        ]),
      );
    await race([[], [movePrice], [cancel], [cancel, movePrice]]);
  }

  /** It is due at once, and not again for a day. */
  async function startPlan() {
    const plan = await client.post(
      '/plans',
      {
        pair: 'BTC-EUR',
        fiatAmount: `${random.between(20, 60)}`,
        every: 'day',
        startAt: new Date().toISOString().slice(0, 16),
        timeZone: 'UTC',
      },
      // Its minute can pass during a fault.
      ['plan_limit', 'invalid_request'],
    );
    note('plans', 'repeating buys', plan);
  }

  return [orderAtAPrice, orderAtAPrice, startPlan];
}

/** Lets the plans that are due run, then stops the market and lets the met orders fill. */
export async function awaitWaitingOrders(cluster) {
  const untilNone = sql =>
    eventually(async () => assert.deepEqual(await cluster.query(sql), []));
  await untilNone('SELECT id FROM plans WHERE next_run_at <= now()');
  await cluster.servers[0].api.post('/sandbox/market', {mode: 'silent'});
  await untilNone(
    `SELECT key FROM tasks WHERE kind IN ('mark met levels', 'met order')`,
  );
}

/** The trade that each of these orders must have been, by its terms and the price that it filled at. */
export function unattendedFills(diary, stored) {
  return [...stored.orders.values()]
    .filter(({status}) => status === 'filled')
    .flatMap(({id, type, plan_id: planId, avg_price: price}) => {
      const plan = diary.plans.get(planId);
      if (plan) return {...plan, side: 'buy', ...priceRun(plan, price)};
      const order = type === 'target' && diary.orders.get(id);
      return order ? {...order, ...priceAtTarget(order, price)} : [];
    });
}

export async function waitingProblems(cluster, diary, stored) {
  const orders = [...stored.orders.values()];
  const rowsOf = table =>
    cluster.query(`SELECT * FROM ${table} WHERE user_id = $1`, [diary.userId]);
  const [plans, levels] = [await rowsOf('plans'), await rowsOf('price_levels')];
  const problems = [];

  for (const {id} of diary.plans.values()) {
    const runs = orders.filter(order => order.plan_id === id).length;
    const plan = plans.find(row => row.id === id);
    // A freeze may have come before its run.
    if (!plan || runs > 1 || (runs === 0 && plan.next_run_at))
      problems.push(`plans/${id} ${plan ? `ran ${runs} times` : 'is lost'}`);
  }
  for (const {id, type, status, avg_price: price, below, above} of orders) {
    if (type !== 'target') continue;
    const isWatched = levels.some(level => level.id === id && !level.met_at);
    if (isWatched !== (status === 'open'))
      problems.push(`orders/${id} is ${status}, but watched is ${isWatched}`);
    const isMet =
      (below && Decimal(price).lte(below)) ||
      (above && Decimal(price).gte(above));
    if (status === 'filled' && !isMet)
      problems.push(`orders/${id} filled at ${price}, short of its target`);
  }
  return problems;
}
