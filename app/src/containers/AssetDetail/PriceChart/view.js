// A view is `{spanMs, endMs}`. With no `endMs` it follows the newest candle,
// and a chart with no view shows its whole range.

export const FEWEST_CANDLES = 12;
const MOST_CANDLES = 1000;

const clamp = (value, min, max) => Math.max(min, Math.min(value, max));

/**
 * The view after `change({spanMs, endMs})`, kept to the candles that are loaded.
 * `shown` has the times on screen, which stand in for what `view` leaves open.
 */
export function changeView(view, change, {shown, firstMs, candleMs}) {
  const {latestMs} = shown;
  const before = {
    spanMs: view?.spanMs ?? shown.endMs - shown.startMs,
    endMs: view?.endMs ?? latestMs,
  };
  const widestMs = Math.min(MOST_CANDLES * candleMs, latestMs - firstMs);
  const limitSpan = spanMs =>
    clamp(spanMs, FEWEST_CANDLES * candleMs, Math.max(widestMs, before.spanMs));
  const {spanMs, endMs} = change(before, limitSpan);
  const keptEndMs = Math.max(endMs, firstMs + spanMs);
  return {spanMs, endMs: keptEndMs < latestMs ? keptEndMs : null};
}

/** Moves the candles to the right by a share of the width. */
export const panned =
  share =>
  ({spanMs, endMs}) => ({spanMs, endMs: endMs - share * spanMs});

/** Enlarges the candles around the one at a share of the width. */
export const zoomed = (factor, share) => (before, limitSpan) => {
  const spanMs = limitSpan(before.spanMs / factor);
  const toTheRight = 1 - clamp(share, 0, 1);
  return {spanMs, endMs: before.endMs - toTheRight * (before.spanMs - spanMs)};
};
