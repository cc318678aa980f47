// How far from the values the line may lie, in multiples of their own span.
const FURTHEST = 2;
const MARGIN = 0.15;

/**
 * The chart's second line. Lying far from the values, it would flatten them, so
 * it is then pinned to that edge with an arrow.
 */
export function paidInLine(points, show) {
  const {paidIn} = points.at(-1);
  // A chart that an older app stored has none.
  if (!paidIn) return undefined;
  const label = `Paid in ${show(paidIn)}`;
  const values = points.map(({value}) => Number(value));
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const span = high - low;
  const pinned = (arrow, value) => ({
    label: `${arrow} ${label}`,
    points: [{time: points[0].time, value}],
  });

  if (span > 0 && points.every(each => each.paidIn < low - span * FURTHEST))
    return pinned('↓', low - span * MARGIN);
  if (span > 0 && points.every(each => each.paidIn > high + span * FURTHEST))
    return pinned('↑', high + span * MARGIN);
  return {
    label,
    points: points.map(each => ({time: each.time, value: each.paidIn})),
  };
}
