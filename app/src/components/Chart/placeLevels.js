import {TAG_HEIGHT} from './parts';

const MOST_PINNED = 2;

/** Moves heights apart by `gap`, as little as will keep them within `0` and `limit`. */
function spread(heights, gap, limit) {
  let free = gap / 2;
  const pushedDown = heights.map(y => {
    const placed = Math.max(y, free);
    free = placed + gap;
    return placed;
  });
  return pushedDown.map((y, index) =>
    Math.min(y, limit - gap / 2 - (heights.length - 1 - index) * gap),
  );
}

/**
 * Gives each level the height of its line (`y`) and of its tag (`tagY`). The
 * nearest of those outside the scale are pinned to its edge, with an `arrow`.
 * Where tags would not fit, the later levels are left out.
 */
export function placeLevels(levels, plot) {
  const gap = (TAG_HEIGHT + 1) * plot.textScale;
  const all = levels.map(level => ({...level, y: plot.y(Number(level.price))}));
  const pin = (outside, arrow, y) =>
    outside
      .sort((a, b) => Math.abs(a.y - y) - Math.abs(b.y - y))
      .filter((level, index) => index < MOST_PINNED || level.onMove)
      .map(level => ({...level, arrow}));
  const shown = [
    ...pin(
      all.filter(({y}) => y < 0),
      '↑',
      0,
    ),
    ...pin(
      all.filter(({y}) => y > plot.valueHeight),
      '↓',
      plot.valueHeight,
    ),
    ...all.filter(({y}) => y >= 0 && y <= plot.valueHeight),
  ]
    .slice(0, Math.floor(plot.valueHeight / gap))
    .sort((a, b) => a.y - b.y);
  const tags = spread(
    shown.map(({y}) => Math.min(y, plot.valueHeight)),
    gap,
    plot.valueHeight,
  );
  return shown.map((level, index) => ({
    ...level,
    y: level.arrow ? tags[index] : level.y,
    tagY: tags[index],
  }));
}
