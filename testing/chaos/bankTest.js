import {setTimeout as sleep} from 'node:timers/promises';
import {startCluster} from './cluster.js';
import {createCustomer} from './customer.js';
import {createRandom} from './random.js';
import {reconcile} from './reconcile.js';

const CUSTOMER_COUNT = 8;
// Each customer is on two devices at once, so that their own requests race.
const DEVICES = 2;
const SETTLE_WITHIN_MS = 60_000;

function createTally() {
  const counts = {};
  return {counts, add: name => (counts[name] = (counts[name] ?? 0) + 1)};
}

/** Makes a repeated order post again. The books still balance, so the audit alone misses it. */
async function breakRepeatGuard(cluster) {
  const [{source}] = await cluster.query(
    `select pg_get_functiondef('place_balance_order'::regproc) as source`,
  );
  const guard = 'IF outcome IS NOT NULL THEN';
  const breach = `IF outcome = 'repeat' THEN PERFORM post_entries(posting); END IF;`;
  await cluster.query(source.replace(guard, `${breach} ${guard}`));
}

async function causeFaults({cluster, random, tally}, count) {
  for (let fault = 0; fault < count; fault++) {
    await sleep(random.between(1000, 2500));
    if (fault % 3 === 1) {
      await cluster.crashDatabase();
      tally.add('database crashes');
    } else {
      await cluster.killServer(random.pick(cluster.servers));
      tally.add('servers killed');
    }
  }
}

/** Brings forward the servers' own questions about dropped reports, instead of waiting minutes. */
async function awaitLostReports(cluster) {
  const deadline = Date.now() + SETTLE_WITHIN_MS;
  while (Date.now() < deadline) {
    const unsettled = await cluster.query(
      `update payments set next_query_at = now()
       where next_query_at is not null and status in ('open', 'closed') and id::text in (
         select reference from sandbox_skrill_transactions where report like '%&status=2&%')
       returning id`,
    );
    if (unsettled.length === 0) return;
    await sleep(250);
  }
}

/**
 * Customers act until there have been at least `faults` faults and `operations` operations.
 * The seed fixes their choices, though not how the processes interleave.
 */
export async function runBankTest({
  seed,
  faults,
  operations,
  isGuardBroken = false,
}) {
  const cluster = await startCluster();
  const tally = createTally();
  const actor = name => ({cluster, tally, random: createRandom(seed, name)});
  try {
    if (isGuardBroken) await breakRepeatGuard(cluster);
    const customers = await Promise.all(
      Array.from({length: CUSTOMER_COUNT}, (_, index) =>
        createCustomer(actor(index)),
      ),
    );

    const errors = [];
    const noteError = error => errors.push(error.message);
    let areFaultsOver = false;
    const isOver = () =>
      errors.length > 0 ||
      (areFaultsOver && tally.counts.operations >= operations);
    async function keepActing(customer) {
      while (!isOver()) await customer.act().catch(noteError);
    }
    await Promise.all([
      causeFaults(actor('faults'), faults)
        .catch(noteError)
        .then(() => (areFaultsOver = true)),
      ...customers.flatMap(customer =>
        Array.from({length: DEVICES}, () => keepActing(customer)),
      ),
    ]);

    await awaitLostReports(cluster);
    const diaries = customers.map(({diary}) => diary);
    return {
      counts: tally.counts,
      problems: [...errors, ...(await reconcile(cluster, diaries))],
    };
  } finally {
    await cluster.stop();
  }
}
