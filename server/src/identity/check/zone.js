import {likeness, rankCharacters} from './characters.js';
import {findMarks, greyPage} from './ink.js';
import {decodeZone, LAYOUTS} from './zoneFields.js';
import {findZones} from './zoneLines.js';

const VIEWS = [1600, 1000, 2200].flatMap(size =>
  [0, 90].map(degrees => ({size, degrees})),
);
const MIN_LIKENESS = 0.6;
const MAX_CANDIDATES = 3;

const upsideDown = grid =>
  grid
    .map(line =>
      line
        .map(cell => ({...cell, stepX: -cell.stepX, stepY: -cell.stepY}))
        .reverse(),
    )
    .reverse();

function likeliestZones(page) {
  return findZones(findMarks(page), LAYOUTS)
    .flatMap(zone => [zone, {...zone, grid: upsideDown(zone.grid)}])
    .map(zone => ({...zone, score: likeness(page, zone.grid.flat())}))
    .filter(({score}) => score >= MIN_LIKENESS)
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_CANDIDATES);
}

/**
 * Reads a photo's machine-readable zone, whichever way up it is. `degrees` is
 * the clockwise turn that sets the photo upright. Undefined if there is none.
 */
export async function readZone(image) {
  let damaged;
  for (const view of VIEWS) {
    const page = await greyPage(image, view);
    for (const {layout, grid} of likeliestZones(page)) {
      const {stepX, stepY} = grid[0][grid[0].length >> 1];
      const zone = {
        ...decodeZone(
          layout,
          grid.map(line => rankCharacters(page, line)),
        ),
        degrees: Math.round(
          view.degrees - (Math.atan2(stepY, stepX) * 180) / Math.PI,
        ),
      };
      if (zone.intact) return zone;
      damaged ??= zone;
    }
  }
  return damaged;
}
