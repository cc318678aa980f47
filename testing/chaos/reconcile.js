import {splitPair} from '@exchange/core/assets';
import {Decimal} from '@exchange/core/money';
import {fundsSetAside} from '@exchange/core/targets';
import {unattendedFills, waitingProblems} from './waitingOrders.js';

const KINDS = ['orders', 'deposits', 'withdrawals'];
const UNFINISHED = [
  'open',
  'awaiting_payment',
  'pending',
  'requested',
  'processing',
];

function recordProblems(diary, stored, kind) {
  const problems = [];
  for (const [id, {status}] of diary[kind]) {
    const now = stored[kind].get(id)?.status;
    // Money that arrives after a cancellation still completes a deposit.
    const mayChange =
      UNFINISHED.includes(status) ||
      (kind === 'deposits' && diary.paid.has(id));
    if (!now || (now !== status && !mayChange))
      problems.push(
        `${kind}/${id} was acknowledged as ${status}, and is ${now ?? 'lost'}`,
      );
  }
  for (const [id, {plan_id: planId}] of stored[kind]) {
    const isOrderKeptAsCash = kind === 'deposits' && diary.paid.has(id);
    if (!diary[kind].has(id) && !isOrderKeptAsCash && !diary.plans.has(planId))
      problems.push(`${kind}/${id} exists, but was never acknowledged`);
  }
  return problems;
}

/** What the customer must hold, from the amounts they were told and without the ledger. */
function expectedBalances(diary, stored) {
  const balances = new Map();
  const add = (asset, amount, account = 'available') => {
    const key = `${account} ${asset}`;
    balances.set(key, Decimal(amount).plus(balances.get(key) ?? 0));
  };
  const take = (asset, amount) => add(asset, Decimal(amount).negated());

  for (const [asset, amount] of Object.entries(diary.opening))
    add(asset, amount);
  function trade({pair, side, amount, total}) {
    const {asset, currency} = splitPair(pair);
    (side === 'buy' ? add : take)(asset, amount);
    (side === 'buy' ? take : add)(currency, total);
  }
  for (const order of diary.orders.values()) {
    const {id, type, pair, payMethod, status, amount, total} = order;
    const {asset, currency} = splitPair(pair);
    const statusNow = stored.orders.get(id)?.status;
    if (diary.paid.has(id)) {
      if (statusNow === 'filled') add(asset, amount);
      else add(currency, total);
    } else if (statusNow === 'open') {
      const held = fundsSetAside(order);
      take(held.asset, held.amount);
      add(held.asset, held.amount, 'locked');
    } else if (
      type !== 'target' &&
      payMethod === 'balance' &&
      status === 'filled'
    )
      trade(order);
  }
  unattendedFills(diary, stored).forEach(trade);
  for (const {id, asset, amount} of diary.deposits.values())
    if (diary.paid.has(id)) add(asset, amount);
  for (const {id, asset, amount} of diary.withdrawals.values()) {
    const status = stored.withdrawals.get(id)?.status;
    if (status !== 'rejected') take(asset, amount);
    if (status === 'processing') add(asset, amount, 'locked');
  }
  return balances;
}

function balanceProblems(diary, stored, rows) {
  const expected = expectedBalances(diary, stored);
  const actual = new Map(
    rows.flatMap(row =>
      ['available', 'locked'].map(account => [
        `${account} ${row.asset}`,
        row[account],
      ]),
    ),
  );
  return [...new Set([...expected.keys(), ...actual.keys()])].flatMap(key => {
    const held = Decimal(actual.get(key) ?? 0);
    const due = Decimal(expected.get(key) ?? 0);
    return held.eq(due) && held.gte(0)
      ? []
      : [
          `${diary.userId} has ${held.toFixed()} ${key}, but should have ${due.toFixed()}`,
        ];
  });
}

/** Cash must have left the provider for exactly those withdrawals that are marked as sent. */
async function payoutProblems(cluster) {
  const rows = await cluster.query(
    `SELECT withdrawals.id, status FROM withdrawals
     LEFT JOIN sandbox_skrill_transactions ON reference = withdrawals.id::text
     WHERE method IN ('skrill', 'neteller') AND (status = 'sent') <> (reference IS NOT NULL)`,
  );
  const refunded = await cluster.query(
    `SELECT user_id, sum(amount) AS excess FROM (
       SELECT user_id, made.amount FROM sandbox_skrill_refunds AS made JOIN payments ON provider_ref = payment_id
       UNION ALL SELECT user_id, -amount FROM withdrawals WHERE method = 'card' AND status = 'sent'
     ) AS both_sides GROUP BY user_id HAVING sum(amount) <> 0`,
  );
  return [
    ...rows.map(
      ({id, status}) =>
        `withdrawals/${id} is ${status}, but the provider ${status === 'sent' ? 'never paid' : 'has paid'} it`,
    ),
    ...refunded.map(
      row =>
        `The cards of ${row.user_id} got ${row.excess} more than was withdrawn to them`,
    ),
  ];
}

/** The payment that was taken back must be the customer's only loss, and have frozen them. */
async function chargebackProblems(cluster, {userId, chargedBack = null}) {
  const [{frozen, lost, due}] = await cluster.query(
    `SELECT frozen,
       (SELECT coalesce(-sum(amount), 0) FROM entries WHERE user_id = $1 AND account = 'loss') AS lost,
       (SELECT coalesce(sum(amount), 0) FROM payments WHERE id = $2) AS due
     FROM users WHERE id = $1`,
    [userId, chargedBack],
  );
  return [
    !Decimal(lost).eq(due) &&
      `${userId} has cost ${lost} in chargebacks, not ${due}`,
    frozen !== Boolean(chargedBack) &&
      `${userId} is wrongly ${frozen ? 'frozen' : 'not frozen'}`,
  ].filter(Boolean);
}

/** Every difference between what customers were told and what the database holds. */
export async function reconcile(cluster, diaries) {
  const problems = await payoutProblems(cluster);
  // Asking each server also shows that none has died or stayed cut off.
  for (const {ops} of cluster.servers)
    problems.push(...(await ops.get('/ops/audit')).problems);
  for (const diary of diaries) {
    const rowsOf = table =>
      cluster.query(`SELECT * FROM ${table} WHERE user_id = $1`, [
        diary.userId,
      ]);
    const stored = {};
    for (const kind of KINDS) {
      stored[kind] = new Map((await rowsOf(kind)).map(row => [row.id, row]));
      problems.push(...recordProblems(diary, stored, kind));
    }
    problems.push(...balanceProblems(diary, stored, await rowsOf('balances')));
    problems.push(...(await waitingProblems(cluster, diary, stored)));
    problems.push(...(await chargebackProblems(cluster, diary)));
  }
  return problems;
}
