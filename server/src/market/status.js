// What the market holds besides prices: the ECB rate and operations' switches and limits.

export async function readStatus(db) {
  const rows = await db.query(
    `SELECT version::float8, paused, disabled_assets AS "disabledAssets", limits,
            (SELECT json_build_object('date', date, 'GBP', trim_scale(gbp)::text)
             FROM rates ORDER BY date DESC LIMIT 1) AS rate
     FROM market`,
  );
  const [{version, rate, ...switches}] = rows;
  return {version, status: {...switches, rate: rate ?? undefined}};
}

export function createStatusEditor({db, news}) {
  const change = (sql, values) =>
    db.transaction(async tx => {
      await news.begin(tx);
      await tx.query(sql, values);
      news.tellStatus(tx, await readStatus(tx));
    });

  return {
    /** Takes `[{date, GBP}]`. The newest date is the rate in force. */
    storeRates: rates =>
      change(
        `INSERT INTO rates SELECT * FROM unnest($1::date[], $2::numeric[])
         ON CONFLICT (date) DO UPDATE SET gbp = excluded.gbp`,
        [rates.map(({date}) => date), rates.map(({GBP}) => GBP)],
      ),

    setPaused: paused => change('UPDATE market SET paused = $1', [paused]),

    /** Changes whichever of the asset's switch and limits are given. */
    editAsset: (asset, {enabled = null, ...limits}) =>
      change(
        `UPDATE market
         SET disabled_assets = CASE $2::boolean
               WHEN true THEN array_remove(disabled_assets, $1::text)
               WHEN false THEN array_remove(disabled_assets, $1) || $1
               ELSE disabled_assets END,
             limits = jsonb_set(limits, ARRAY[$1], coalesce(limits->$1, '{}') || $3::text::jsonb)`,
        [asset, enabled, JSON.stringify(limits)],
      ),
  };
}
