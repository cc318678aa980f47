import {TAG_HEIGHT} from './parts';

const MOST_PINNED = 2;
const NAME_GAP_SHARE = 0.8;

/**
 * Moves ascending heights `gap` apart, between 0 and `limit`. The one at `anchor`
 * stays where it is if the others can make room.
 */
function spread(heights, anchor, gap, limit) {
  const placed = heights.map((y, index) =>
    Math.max(
      (index + 0.5) * gap,
      Math.min(y, limit - (heights.length - index - 0.5) * gap),
    ),
  );
  for (let index = anchor - 1; index >= 0; index--)
    placed[index] = Math.min(placed[index], placed[index + 1] - gap);
  for (let index = anchor + 1; index < placed.length; index++)
    placed[index] = Math.max(placed[index], placed[index - 1] + gap);
  return placed;
}

/** The few that are nearest to the edge at `edgeY`, and any that is draggable or the first. */
const pinned = (outside, edgeY, arrow) =>
  [...outside]
    .sort((a, b) => Math.abs(a.y - edgeY) - Math.abs(b.y - edgeY))
    .filter(({rank, onMove}, at) => at < MOST_PINNED || onMove || rank === 0)
    .map(level => ({...level, arrow}));

/**
 * Gives each level the height of its line (`y`), tag (`tagY`) and name (`nameY`).
 * Those outside the scale are pinned to its edge, with an `arrow`. Give the levels
 * that matter most first: tags make way for the first, and the last may not fit.
 */
export function placeLevels(levels, plot) {
  const {valueHeight: limit} = plot;
  const gap = (TAG_HEIGHT + 1) * plot.textScale;
  const all = levels.map((level, rank) => ({
    ...level,
    rank,
    y: plot.y(level.price),
  }));
  const above = all.filter(({y}) => y < 0);
  const below = all.filter(({y}) => y > limit);
  const shown = [
    ...pinned(above, 0, '↑'),
    ...pinned(below, limit, '↓'),
    ...all.filter(({y}) => y >= 0 && y <= limit),
  ]
    .sort((a, b) => a.rank - b.rank)
    .slice(0, Math.floor(limit / gap))
    .sort((a, b) => a.y - b.y);
  const anchor = shown.findIndex(({rank}) => rank === 0);
  const tags = spread(
    shown.map(({y}) => y),
    anchor,
    gap,
    limit,
  );
  const placed = shown.map((level, index) => ({
    ...level,
    y: level.arrow ? tags[index] : level.y,
    tagY: tags[index],
  }));
  // A name sits on its line, so it makes way only for other names.
  const named = placed.filter(({label, onMove}) => label && !onMove);
  const heights = named.map(({y, arrow}) => (arrow ? y : y - gap / 2));
  spread(heights, named.length - 1, gap * NAME_GAP_SHARE, limit).forEach(
    (nameY, index) => (named[index].nameY = nameY),
  );
  return placed.sort((a, b) => a.rank - b.rank);
}
