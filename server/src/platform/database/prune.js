const BATCH_ROWS = 2000;

/** Deletes the rows that match, a batch at a time, so that no lock or statement is long. */
export async function prune(db, table, condition, values = []) {
  let batch;
  do {
    batch = await db.background.one(
      `WITH removed AS (
         DELETE FROM ${table} WHERE ctid = ANY(ARRAY(
           SELECT ctid FROM ${table} WHERE ${condition} LIMIT ${BATCH_ROWS} FOR UPDATE SKIP LOCKED))
         RETURNING 1)
       SELECT count(*) FROM removed`,
      values,
    );
  } while (batch.count === BATCH_ROWS);
}
