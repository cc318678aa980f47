import {readFileSync} from 'node:fs';

// Outlines from the OCR-B font by Norbert Schwarz and Matthew Skala, which may
// be freely used, modified and distributed. A character is 1000 units wide and
// stands on y = 0.
const OUTLINES = JSON.parse(
  readFileSync(new URL('ocrB.json', import.meta.url), 'utf8'),
);

export const ALPHABET = Object.keys(OUTLINES);

/** SVG for a line of OCR-B that starts at `x` on baseline `y`. */
export function ocrBText(text, {x, y, pitch}) {
  const paths = [...text].map((character, column) =>
    character in OUTLINES
      ? `<path transform="translate(${column * 1000})" d="${OUTLINES[character]}"/>`
      : '',
  );
  return `<g transform="translate(${x} ${y}) scale(${pitch / 1000})">${paths.join('')}</g>`;
}
