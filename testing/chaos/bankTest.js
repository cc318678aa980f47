import {setTimeout as sleep} from 'node:timers/promises';
import {startCluster} from './cluster.js';
import {createCustomer} from './customer.js';
import {causeFaults} from './faults.js';
import {createRandom} from './random.js';
import {reconcile} from './reconcile.js';
import {createTally} from './tally.js';
import {awaitWaitingOrders} from './waitingOrders.js';

const CUSTOMERS_AT_ONCE = 16;
const SETTLE_WITHIN_MS = 120_000;
// Low enough for orders, paid ones too, to run into it.
const ETHER_LIMIT = {maxPosition: '500'};

/** Makes a repeated confirmation post again, under the new id that it came with. */
async function breakRepeatGuard(cluster) {
  const [{source}] = await cluster.query(
    `SELECT pg_get_functiondef('write_fills'::regproc) AS source`,
  );
  const guard = `IF outcome = 'filled' THEN`;
  const breach = `
    IF EXISTS (SELECT FROM orders WHERE user_id = filled.user_id AND quote_id = filled.quote_id AND id <> filled.id)
    THEN PERFORM write_posting(request->'posting'); END IF;`;
  await cluster.query(source.replace(guard, `${breach} ${guard}`));
}

/** Brings forward the servers' own follow-up of dropped reports and cut payouts, which takes minutes. */
async function awaitProvider(cluster) {
  const deadline = Date.now() + SETTLE_WITHIN_MS;
  while (Date.now() < deadline) {
    const unsettled = await cluster.query(
      `WITH payment AS (
         UPDATE tasks SET due_at = 'epoch' WHERE kind = 'find lost report' AND key IN (
           SELECT reference FROM sandbox_skrill_transactions JOIN payments ON payments.id::text = reference
           WHERE report LIKE '%&status=2&%' AND status IN ('open', 'closed'))
         RETURNING key),
       lapsed AS (
         UPDATE payouts SET session_at = 'epoch' WHERE status = 'pending' AND session_at IS NOT NULL),
       payout AS (UPDATE tasks SET due_at = 'epoch' WHERE kind = 'pay withdrawal' RETURNING key)
       TABLE payment UNION ALL TABLE payout`,
    );
    if (unsettled.length === 0) return;
    await sleep(250);
  }
}

/**
 * Customers act until there have been `faults` faults and at least `operations` operations.
 * The seed fixes their choices, though not how the processes interleave. Resolves with the problems.
 */
export async function runBankTest({
  seed,
  faults,
  operations,
  isGuardBroken = false,
  tally = createTally(),
}) {
  const cluster = await startCluster();
  const actor = name => ({cluster, tally, random: createRandom(seed, name)});
  const diaries = [];
  const errors = [];
  const isOver = () =>
    errors.length > 0 ||
    (tally.total('faults') >= faults &&
      tally.total('operations') >= operations);

  async function bringCustomers(seat) {
    for (let turn = 0; !isOver(); turn++) {
      const customer = await createCustomer(actor(`${seat}.${turn}`));
      diaries.push(customer.diary);
      await customer.act(isOver);
    }
  }

  try {
    await cluster.servers[0].ops.post('/ops/assets/ETH', ETHER_LIMIT);
    if (isGuardBroken) await breakRepeatGuard(cluster);
    await Promise.all(
      [
        causeFaults(actor('faults'), {faults, operations, isOver}),
        ...Array.from({length: CUSTOMERS_AT_ONCE}, (_, seat) =>
          bringCustomers(seat),
        ),
      ].map(work => work.catch(error => errors.push(error.message))),
    );
    await awaitProvider(cluster);
    await awaitWaitingOrders(cluster);
    return [...errors, ...(await reconcile(cluster, diaries))];
  } finally {
    await cluster.stop();
  }
}
