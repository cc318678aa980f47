const MOVEMENT_COLUMNS = `id, type, reference, step, asset, amount, balance, fee, fee_asset,
  value_eur, value_gbp, fee_eur, fee_gbp, created_at`;

/**
 * The entries that changed what a user holds, oldest first, a batch at a time. Setting
 * funds aside changes nothing held. `from` is included and `to` is not.
 */
export async function* movementsOf(
  source,
  userId,
  {
    afterId = 0,
    from = '-infinity',
    to = 'infinity',
    assets = null,
    batchSize = 1000,
  } = {},
) {
  for (let lastId = afterId; ;) {
    const batch = await source.query(
      `SELECT ${MOVEMENT_COLUMNS}
       FROM movements_after($1, $2, $3::text::timestamptz, $4::text::timestamptz, $5, $6)`,
      [userId, lastId, from, to, assets, batchSize],
    );
    if (batch.length > 0) yield batch;
    if (batch.length < batchSize) return;
    lastId = batch.at(-1).id;
  }
}

/** Up to `limit` of those entries in one asset, newest first, from the one before `beforeId`. */
export const latestMovementsOf = (source, userId, {asset, beforeId, limit}) =>
  source.query(
    `SELECT ${MOVEMENT_COLUMNS} FROM movements_before($1, $2, $3, $4)`,
    [userId, asset, beforeId ?? null, limit],
  );

/**
 * For each time, the `{asset, amount}` of all that the user held just before it. Each
 * figure is one index look-up, however long the account's history is.
 */
export async function heldAt(source, userId, timesMs) {
  const rows = await source.query(
    `SELECT (
       SELECT coalesce(json_agg(json_build_object('asset', balances.asset, 'amount', latest.balance::text)), '[]')
       FROM balances, LATERAL (
         SELECT balance FROM entries
         WHERE user_id = $1 AND asset = balances.asset AND balance IS NOT NULL
           AND created_at < to_timestamp(time_ms / 1000)
         ORDER BY created_at DESC, id DESC LIMIT 1
       ) AS latest
       WHERE balances.user_id = $1 AND latest.balance > 0
     ) AS held
     FROM unnest($2::float8[]) WITH ORDINALITY AS moments (time_ms, place) ORDER BY place`,
    [userId, timesMs],
  );
  return rows.map(({held}) => held);
}
