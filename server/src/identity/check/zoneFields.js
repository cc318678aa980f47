import {parse} from 'mrz';

// The layouts of ICAO Doc 9303. A: a letter, 9: a digit, X: either. The filler
// "<" may stand anywhere.
export const LAYOUTS = [
  {
    lines: ['A'.repeat(44), `XXXXXXXXX9AAA9999999A9999999${'X'.repeat(14)}99`],
    name: {line: 0, start: 5},
  },
  {
    lines: ['A'.repeat(36), 'XXXXXXXXX9AAA9999999A9999999XXXXXXX9'],
    name: {line: 0, start: 5},
  },
  {
    lines: [
      `AXAAAXXXXXXXXX9${'X'.repeat(15)}`,
      '9999999A9999999AAAXXXXXXXXXXX9',
      'A'.repeat(30),
    ],
    name: {line: 2, start: 0},
  },
];

const ALLOWED = {A: /[A-Z<]/, 9: /[\d<]/, X: /./};

// Each second guess is a chance in ten of passing a check digit by luck, so
// only a few close calls get one.
const MAX_DOUBTS = 4;
const DOUBT_MARGIN = 0.04;

/** The likeliest spelling of the lines, then those with close calls swapped. */
function* spellings(layout, ranked) {
  const cells = ranked.map((line, row) =>
    line.map((options, column) =>
      options.filter(({character}) =>
        ALLOWED[layout.lines[row][column]].test(character),
      ),
    ),
  );
  const margin = ([first, second]) => first.score - second.score;
  const doubts = cells
    .filter((_, row) => row !== layout.name.line)
    .flat()
    .filter(options => margin(options) < DOUBT_MARGIN)
    .sort((a, b) => margin(a) - margin(b))
    .slice(0, MAX_DOUBTS);
  for (let swaps = 0; swaps < 2 ** doubts.length; swaps++) {
    const swapped = doubts.filter((_, bit) => swaps & (1 << bit));
    yield cells.map(line =>
      line
        .map(options => options[swapped.includes(options) ? 1 : 0].character)
        .join(''),
    );
  }
}

function toFields(layout, lines) {
  const {details, fields} = parse(lines);
  const checkDigits = details.filter(({field}) =>
    field?.endsWith('CheckDigit'),
  );
  return {
    intact:
      checkDigits.every(({valid}) => valid) &&
      Boolean(
        fields.documentNumber && fields.birthDate && fields.expirationDate,
      ),
    kind: lines[0][0],
    // Read here because the parser drops a state that it does not know.
    state: lines[0].slice(2, 5).replaceAll('<', ''),
    nameField: lines[layout.name.line].slice(layout.name.start),
    number: fields.documentNumber,
    birthDate: fields.birthDate,
    expiryDate: fields.expirationDate,
  };
}

/** A zone's fields, with dates as YYMMDD. `intact` means every check digit holds. */
export function decodeZone(layout, ranked) {
  const readings = [...spellings(layout, ranked)].map(lines =>
    toFields(layout, lines),
  );
  return readings.find(({intact}) => intact) ?? readings[0];
}
