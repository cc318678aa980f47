import {randomUUID} from 'node:crypto';

export const CLAIM_MS = 20_000;

const CLAIM_ENDS = `now() + interval '${CLAIM_MS} milliseconds'`;
const IS_FREE = 'claimed_until < now()';

// Whatever may wait for several tasks locks them in this order, so that none can deadlock.
// It is not the primary key's, or the planner might read a whole backlog to save a sort.
const LOCK_ORDER = 'ORDER BY key::text COLLATE "C"';

const lockedInOrder = condition =>
  `kind = $1 AND tasks.key = ANY(ARRAY(SELECT key FROM tasks WHERE ${condition} ${LOCK_ORDER} FOR UPDATE))`;

/** `rows` is a statement that gives `key`, `payload` and `due_at`, with no key twice. */
export const insertTasks = (tx, kind, rows, values) =>
  tx.one(
    `WITH given AS (${rows}), added AS (
       INSERT INTO tasks (kind, key, payload, due_at)
       SELECT $${values.length + 1}::text, key::text, payload::jsonb, due_at FROM given ${LOCK_ORDER}
       ON CONFLICT (kind, key) DO UPDATE SET payload = excluded.payload, due_at = excluded.due_at,
         attempts = 0, failures = 0, is_replaced = true
       RETURNING due_at)
     SELECT count(*), min(due_at) AS first_due_at FROM added`,
    [...values, kind],
  );

export const deleteTasks = (tx, kind, keys) =>
  tx.query(
    `DELETE FROM tasks WHERE ${lockedInOrder('kind = $1 AND key = ANY($2::text[])')}`,
    [kind, keys],
  );

/** Those of `kinds` that have work for a server to claim, or with `evenClaimed` any that is due. */
export async function kindsDue(db, kinds, now, {evenClaimed = false} = {}) {
  const rows = await db.query(
    `SELECT asked FROM unnest($1::text[]) AS asked, LATERAL (
       SELECT FROM tasks WHERE kind = asked AND due_at <= $2 AND ($3 OR ${IS_FREE})
       ORDER BY due_at LIMIT 1) AS first`,
    [kinds, now, evenClaimed],
  );
  return rows.map(({asked}) => asked);
}

export const countTasks = (db, now) =>
  db.query(
    `SELECT kind, count(*) AS waiting, count(*) FILTER (WHERE due_at <= $1) AS due,
       count(*) FILTER (WHERE failures > 0) AS failing
     FROM tasks GROUP BY kind`,
    [now],
  );

/** Resolves with `{id, kind, tasks}`: the longest due, which no other server now gets. */
export async function claimTasks(db, kind, {now, most}) {
  const id = randomUUID();
  const tasks = await db.query(
    `WITH claimed AS (
       UPDATE tasks SET claim = $4, claimed_until = ${CLAIM_ENDS},
         attempts = attempts + 1, is_replaced = false
       WHERE kind = $1 AND key = ANY(ARRAY(
         SELECT key FROM tasks WHERE kind = $1 AND due_at <= $2 AND ${IS_FREE}
         ORDER BY due_at LIMIT $3 FOR UPDATE SKIP LOCKED))
       RETURNING key, payload, due_at, attempts, failures)
     SELECT key, payload, attempts AS attempt, failures FROM claimed ORDER BY due_at, key`,
    [kind, now, most, id],
  );
  return {id, kind, tasks};
}

const CLAIMED = 'kind = $1 AND claim = $2 AND key = ANY($3::text[])';
const keysOf = tasks => tasks.map(({key}) => key);

/** A row that is locked needs no renewal, since no server can claim it meanwhile. */
export const renewClaim = (db, {id, kind, tasks}) =>
  db.query(
    `UPDATE tasks SET claimed_until = ${CLAIM_ENDS} WHERE kind = $1 AND key = ANY(ARRAY(
       SELECT key FROM tasks WHERE ${CLAIMED} FOR UPDATE SKIP LOCKED))`,
    [kind, id, keysOf(tasks)],
  );

/** Ends a claim. Each outcome is `{key}` for a task that is done, or `{key, dueAt, failures}`. */
export async function settleClaim(db, {id, kind}, outcomes) {
  const done = keysOf(outcomes.filter(({dueAt}) => !dueAt));
  const {count} = await db.one(
    `WITH removed AS (DELETE FROM tasks WHERE ${lockedInOrder(`${CLAIMED} AND NOT is_replaced`)} RETURNING key)
     SELECT count(*) FROM removed`,
    [kind, id, done],
  );
  if (count === outcomes.length) return;
  await db.query(
    `UPDATE tasks SET claim = NULL, claimed_until = DEFAULT,
       due_at = CASE WHEN is_replaced THEN due_at ELSE next."dueAt" END,
       failures = CASE WHEN is_replaced THEN 0 ELSE next.failures END
     FROM json_to_recordset($4::text::json) AS next (key text, "dueAt" timestamptz, failures integer)
     WHERE ${lockedInOrder(CLAIMED)} AND tasks.key = next.key`,
    [kind, id, keysOf(outcomes), JSON.stringify(outcomes)],
  );
}
