// What the market holds besides prices: the ECB rate and operations' switches and limits.
import {DEFAULT_LIMITS} from '@exchange/core/assetLimits';

export const limitsIn = ({limits}, asset) =>
  limits[asset]
    ? Object.assign({}, DEFAULT_LIMITS[asset], limits[asset])
    : DEFAULT_LIMITS[asset];

export const isEnabledIn = ({paused, disabledAssets}, asset) =>
  !paused && !disabledAssets.includes(asset);

const STATUS_COLUMNS = `version::float8, paused, disabled_assets, limits,
  (SELECT json_build_object('date', date, 'GBP', trim_scale(gbp)::text)
   FROM rates ORDER BY date DESC LIMIT 1) AS rate`;

const statusOf = ({version, rate, ...switches}) => ({
  version,
  status: {...switches, rate: rate ?? undefined},
});

export const readStatus = async db =>
  statusOf(await db.one(`SELECT ${STATUS_COLUMNS} FROM market`));

/** Takes the market's lock until `tx` ends. Resolves with the change's `version`, and the `status`. */
export const lockStatus = async tx =>
  statusOf(
    await tx.one(
      `UPDATE market SET version = version + 1 RETURNING ${STATUS_COLUMNS}`,
    ),
  );

export function createStatusEditor({db, news, changePrices}) {
  // Derived prices follow a new rate in the same transaction.
  async function changeIn(tx, sql, values) {
    await lockStatus(tx);
    await tx.query(sql, values);
    news.tell(tx, await readStatus(tx));
    await changePrices(tx);
  }
  const change = (sql, values) =>
    db.transaction(tx => changeIn(tx, sql, values));

  return {
    /** Takes `[{date, GBP}]`. The newest date is the rate in force. */
    storeRates: rates =>
      change(
        `INSERT INTO rates (date, gbp)
         SELECT date, gbp FROM unnest($1::date[], $2::numeric[]) AS given (date, gbp)
         ON CONFLICT (date) DO UPDATE SET gbp = excluded.gbp`,
        [rates.map(({date}) => date), rates.map(({GBP}) => GBP)],
      ),

    /** Gives a day with no rate the one in force, or `firstRate` if there is none. */
    carryRateTo: (tx, date, firstRate) =>
      changeIn(
        tx,
        `INSERT INTO rates (date, gbp)
         VALUES ($1, coalesce((SELECT gbp FROM rates ORDER BY date DESC LIMIT 1), $2))
         ON CONFLICT DO NOTHING`,
        [date, firstRate],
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
