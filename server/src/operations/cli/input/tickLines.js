import {allOf, readNumber, readPair} from './readFields.js';
import {readTime} from './readTime.js';

const LONGEST_LINE = 4096;
const STRING_OR_NUMBER = /"(?:[^"\\]|\\.)*"|(-?\d[\d.eE+-]*)/g;

/** JSON.parse would pass numbers through floats, so they are quoted first. */
const parseKeepingDigits = line =>
  JSON.parse(
    line.replace(STRING_OR_NUMBER, (token, number) =>
      number ? `"${number}"` : token,
    ),
  );

/** One JSON line of a price feed, as `{value}` (a tick) or `{error}`. */
export function readTickLine(line) {
  if (line.length > LONGEST_LINE) return {error: 'The line is too long'};
  let fields;
  try {
    fields = Object.fromEntries(
      Object.entries({...parseKeepingDigits(line)}).map(([name, value]) => [
        name.toLowerCase(),
        value,
      ]),
    );
  } catch {
    return {error: 'The line is not JSON. Print one object a line'};
  }
  const read = (name, reader, options) =>
    typeof fields[name] === 'string'
      ? reader(fields[name].trim(), options)
      : {error: 'It is missing'};
  // Only a source with no times of its own may leave them to us.
  fields.ts ??= fields.timestamp ?? fields.time ?? new Date().toISOString();
  fields.volume ??= '0';
  return allOf({
    pair: read('pair', readPair),
    price: read('price', readFeedNumber, {}),
    volume: read('volume', readFeedNumber, {allowZero: true}),
    ts: read('ts', readTime),
  });
}

/** In JSON a point is a decimal point, but "1,234" is left to be refused. */
const readFeedNumber = (text, options) =>
  readNumber(text, {
    ...options,
    ambiguityHint: 'write it with a decimal point and no grouping',
    decimalMark: text.includes('.') ? '.' : undefined,
  });
