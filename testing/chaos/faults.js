import {setTimeout as sleep} from 'node:timers/promises';

const killServer = [
  'servers killed',
  ({cluster, random}) => cluster.killServer(random.pick(cluster.servers)),
];
const FAULTS = [
  killServer,
  ['database crashes', ({cluster}) => cluster.crashDatabase()],
  ['cuts of every connection', ({cluster}) => cluster.cutConnections()],
  killServer,
];

/** Causes `faults` faults in turn, spread evenly over the first `operations` operations. */
export async function causeFaults(actor, {faults, operations, isOver}) {
  const {random, tally} = actor;
  for (let fault = 0; fault < faults && !isOver(); fault++) {
    const dueAt = (operations * (fault + 1)) / (faults + 1);
    // The pause lets traffic pick up again, so that each fault has something to break.
    do await sleep(random.between(200, 1000));
    while (tally.total('operations') < dueAt && !isOver());
    const [name, cause] = FAULTS[fault % FAULTS.length];
    await cause(actor);
    tally.add('faults', name);
  }
}
