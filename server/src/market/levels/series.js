// Levels wait on a series of readings: a pair's prices, or its moves over one window.
// A move is read as the price over the price of one window earlier, so its levels stand still.
import {MOVE_WINDOWS} from '@exchange/core/alerts';
import {Decimal} from '@exchange/core/money';

export const seriesOf = (pair, within) => (within ? `${pair}/${within}` : pair);

/** Every `{kind, pair, within?}` that ticks of these pairs feed. */
export const seriesFedBy = (pairs, kinds) =>
  [...kinds].flatMap(([kind, {withMoves}]) =>
    [undefined, ...(withMoves ? Object.keys(MOVE_WINDOWS) : [])].flatMap(
      within => pairs.map(pair => ({kind, pair, within})),
    ),
  );

const closeBefore = interval => `(
  SELECT close FROM candles
  WHERE pair = wanted.pair COLLATE "C" AND interval = '${interval}' AND open_time <= wanted.time
  ORDER BY open_time DESC LIMIT 1)`;

// Imported history may have no minutes.
const EARLIER_PRICES = `
  SELECT coalesce(${closeBefore('1m')}, ${closeBefore('5m')}) AS price
  FROM unnest($1::text[], $2::timestamptz[]) WITH ORDINALITY AS wanted (pair, time, place)
  ORDER BY place`;

/**
 * Gives each series a `readingOf(price)`, for ticks at about `timeMs`. It leaves out the
 * moves whose candles do not reach back a window.
 */
export async function withReadings(tx, series, timeMs) {
  const prices = series
    .filter(({within}) => !within)
    .map(one => ({...one, readingOf: price => price}));
  const moves = series.filter(({within}) => within);
  if (moves.length === 0) return prices;
  const earlier = await tx.query(EARLIER_PRICES, [
    moves.map(({pair}) => pair),
    moves.map(({within}) =>
      new Date(timeMs - MOVE_WINDOWS[within].spanMs).toISOString(),
    ),
  ]);
  return prices.concat(
    moves.flatMap((move, index) => {
      const from = earlier[index].price;
      const readingOf = price => Decimal(price).div(from).toFixed();
      return from ? {...move, readingOf} : [];
    }),
  );
}
