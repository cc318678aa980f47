import sharp from 'sharp';
import {greyAt} from './ink.js';
import {ALPHABET, ocrBText} from './ocrB.js';

// Every machine-readable zone is printed in OCR-B at a fixed pitch, so a cell
// is read by correlating it with each of the font's 37 shapes.

const WIDTH = 16;
const HEIGHT = 22;
const BASELINE = 19;
const NUDGES = [-1.4, -0.7, 0, 0.7, 1.4];

// How print and camera distort a line: [property, values to try].
const DISTORTIONS = [
  ['tall', [0.76, 0.84, 0.92, 1.08, 1.16, 1.26]],
  ['wide', [0.84, 0.92, 1.08]],
  ['slant', [-0.2, -0.1, 0.1, 0.2]],
  ['tall', [0.8, 0.88, 0.96, 1.04, 1.12]],
];

/** Scales values in place to mean 0 and length 1, so lighting drops out. */
function normalise(values) {
  let sum = 0;
  let squares = 0;
  for (const value of values) {
    sum += value;
    squares += value * value;
  }
  const mean = sum / values.length;
  const length = Math.sqrt(Math.max(squares - sum * mean, 1));
  for (let at = 0; at < values.length; at++)
    values[at] = (values[at] - mean) / length;
  return values;
}

function correlation(a, b) {
  let sum = 0;
  for (let at = 0; at < a.length; at++) sum += a[at] * b[at];
  return sum;
}

async function drawShape(character) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <rect width="100%" height="100%" fill="white"/>
    ${ocrBText(character, {x: 0, y: BASELINE, pitch: WIDTH})}</svg>`;
  const grey = await sharp(Buffer.from(svg))
    .removeAlpha()
    .greyscale()
    .blur(0.7)
    .raw()
    .toBuffer();
  return normalise(Float32Array.from(grey));
}

const SHAPES = await Promise.all(ALPHABET.map(drawShape));

function sample(
  page,
  {x, y, stepX, stepY},
  {tall, wide, slant},
  nudgeX = 0,
  nudgeY = 0,
) {
  const patch = new Float32Array(WIDTH * HEIGHT);
  for (let row = 0; row < HEIGHT; row++) {
    const down = ((row + 0.5 - HEIGHT / 2) * tall + nudgeY) / WIDTH;
    for (let column = 0; column < WIDTH; column++) {
      const along =
        ((column + 0.5 - WIDTH / 2) * wide + nudgeX) / WIDTH + down * slant;
      patch[row * WIDTH + column] = greyAt(
        page,
        x + along * stepX - down * stepY,
        y + along * stepY + down * stepX,
      );
    }
  }
  return normalise(patch);
}

/** How much the cells look like OCR-B, from 0 to 1. */
export function likeness(
  page,
  cells,
  distortion = {tall: 1, wide: 1, slant: 0},
) {
  const scores = cells.map(cell => {
    const patch = sample(page, cell, distortion);
    return Math.max(...SHAPES.map(shape => correlation(patch, shape)));
  });
  return scores.reduce((sum, score) => sum + score) / cells.length;
}

function fitDistortion(page, cells) {
  let best = {tall: 1, wide: 1, slant: 0};
  let bestScore = likeness(page, cells, best);
  for (const [property, values] of DISTORTIONS) {
    for (const value of values) {
      const distortion = {...best, [property]: value};
      const score = likeness(page, cells, distortion);
      if (score > bestScore) [best, bestScore] = [distortion, score];
    }
  }
  return best;
}

/** For each cell, every character with its score, the likeliest first. */
export function rankCharacters(page, cells) {
  const distortion = fitDistortion(page, cells);
  return cells.map(cell => {
    const patches = NUDGES.flatMap(nudgeX =>
      NUDGES.map(nudgeY => sample(page, cell, distortion, nudgeX, nudgeY)),
    );
    return SHAPES.map((shape, index) => ({
      character: ALPHABET[index],
      score: Math.max(...patches.map(patch => correlation(patch, shape))),
    })).sort((a, b) => b.score - a.score);
  });
}
