// What other features may ask of the stored rates and candles. Each figure is
// one index look-up. `times` are Dates or ISO text.

const isoOf = times => times.map(time => new Date(time).toISOString());

export const createPast = ({db}) => ({
  /** The ECB rate in force at each time. Before the first stored rate, that one; null with none. */
  async ratesAt(times, source = db) {
    const rows = await source.query(
      `SELECT trim_scale(coalesce(
                (SELECT gbp FROM rates WHERE date <= (time AT TIME ZONE 'UTC')::date
                 ORDER BY date DESC LIMIT 1),
                (SELECT gbp FROM rates ORDER BY date LIMIT 1))) AS gbp
       FROM unnest($1::timestamptz[]) WITH ORDINALITY AS moments (time, place)
       ORDER BY place`,
      [isoOf(times)],
    );
    return rows.map(({gbp}) => gbp);
  },

  /** The price at which the first candle from `time` on opened; undefined without one. */
  async openFrom({pair, interval, time}, source = db) {
    const candle = await source.one(
      `SELECT trim_scale(open) AS open FROM candles
       WHERE pair = $1 AND interval = $2 AND open_time >= $3 ORDER BY open_time LIMIT 1`,
      [pair, interval, new Date(time)],
    );
    return candle?.open;
  },

  /** By pair, the close of the last candle that opened before each time, or null. */
  async closesAt({pairs, interval, times}, source = db) {
    const rows = await source.query(
      `SELECT wanted.pair, ARRAY(
                SELECT (SELECT trim_scale(close)::text FROM candles
                        WHERE pair = wanted.pair COLLATE "C" AND interval = $2
                          AND open_time < time
                        ORDER BY open_time DESC LIMIT 1)
                FROM unnest($3::timestamptz[]) WITH ORDINALITY AS moments (time, place)
                ORDER BY place) AS closes
       FROM unnest($1::text[]) AS wanted (pair)`,
      [pairs, interval, isoOf(times)],
    );
    return Object.fromEntries(rows.map(({pair, closes}) => [pair, closes]));
  },
});
