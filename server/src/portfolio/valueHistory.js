import {
  CANDLE_INTERVALS,
  CHART_RANGES,
  openTimeOf,
} from '@exchange/core/candles';
import {totalValue} from '@exchange/core/portfolio';
import {readPortfolio} from './current.js';

// Each figure is one index look-up, however long the account's history is.
const HOLDINGS_OVER_TIME = `
  SELECT moment.time,
    coalesce(
      (SELECT gbp FROM rates WHERE date <= moment.time::date ORDER BY date DESC LIMIT 1),
      (SELECT gbp FROM rates ORDER BY date LIMIT 1)
    ) AS gbp_rate,
    (
      SELECT coalesce(json_agg(json_build_object(
        'asset', balances.asset, 'available', held.balance::text, 'locked', '0',
        'price', (
          SELECT close::text FROM candles
          WHERE pair = balances.asset || '-EUR' AND interval = $2 AND open_time < moment.time
          ORDER BY open_time DESC LIMIT 1
        )
      )), '[]')
      FROM balances, LATERAL (
        SELECT balance FROM entries
        WHERE user_id = $1 AND asset = balances.asset AND balance IS NOT NULL AND created_at < moment.time
        ORDER BY created_at DESC, id DESC LIMIT 1
      ) AS held
      WHERE balances.user_id = $1 AND held.balance > 0
    ) AS balances
  FROM generate_series($3::timestamptz, $4::timestamptz, $5::text::interval) AS moment(time)
  ORDER BY moment.time`;

function pointOf({time, gbpRate, balances}, currency) {
  const eurPriceOf = asset => balances.find(held => held.asset === asset).price;
  return {time, value: totalValue({balances, eurPriceOf, gbpRate, currency})};
}

/** What the account held at each time in `range`, at that time's prices, ending now. */
export async function readValueHistory(parts, user, range) {
  const {interval, count} = CHART_RANGES[range];
  const {spanMs} = CANDLE_INTERVALS[interval];
  const nowMs = parts.clock.now();
  const lastMs = openTimeOf(nowMs, interval);
  const moments = await parts.db.query(HOLDINGS_OVER_TIME, [
    user.id,
    interval,
    new Date(lastMs - (count - 1) * spanMs),
    new Date(lastMs),
    `${spanMs} milliseconds`,
  ]);
  const {currency, total} = await readPortfolio(parts, user);
  const points = [
    ...moments.map(moment => pointOf(moment, currency)),
    {time: new Date(nowMs), value: total},
  ];
  return {currency, items: points.filter(({value}) => value !== null)};
}
