import anyAscii from 'any-ascii';

// ICAO Doc 9303 lets each state choose how to spell these letters.
const EXPANDED = {Ä: 'AE', Å: 'AA', Ö: 'OE', Ø: 'OE', Ü: 'UE'};
const SPELLINGS = [
  {},
  EXPANDED,
  {...EXPANDED, Ü: 'UXX', Ñ: 'NXX'},
  // The second is Icelandic's eth, which is typed for the first as they look alike.
  {Đ: 'DJ', Ð: 'DJ'},
];

/** A name's words in the letters of a machine-readable zone. */
export function zoneWords(name, spelling = EXPANDED) {
  const letters = [...name.normalize('NFC').toUpperCase()].map(
    letter => spelling[letter] ?? letter,
  );
  return anyAscii(letters.join(''))
    .toUpperCase()
    .replace(/['`]/g, '')
    .split(/[^A-Z]+/)
    .filter(Boolean);
}

/** What the romanisations of a word share: MULLER and MUELLER, DURIC and DJURICH. */
const skeleton = word =>
  word.replace(/[AEIOUYHJX]/g, '').replace(/(.)\1+/g, '$1') || word;

const rotations = words =>
  words.map((_, at) => [...words.slice(at), ...words.slice(0, at)].join(''));

/**
 * Compares a typed name with a zone's `SURNAME<<GIVEN<NAMES` field, giving
 * 'same', 'unclear' or 'different'. The surname may come first or last, and
 * later given names may be left out.
 */
export function compareNames(legalName, nameField) {
  const [surname, ...rest] = nameField.split('<<');
  const given = rest.join('<').split('<').filter(Boolean);
  const accepted = (given.length > 0 ? given : ['']).map(
    (_, last) =>
      surname.replaceAll('<', '') + given.slice(0, last + 1).join(''),
  );
  const truncated = !nameField.endsWith('<');
  const isAccepted = letters =>
    accepted.includes(letters) ||
    (truncated && letters.startsWith(accepted.at(-1)));

  const spellings = SPELLINGS.map(spelling => zoneWords(legalName, spelling));
  if (spellings.flatMap(rotations).some(isAccepted)) return 'same';

  // The field has no check digit and states romanise other scripts in their own
  // ways, so neither a partial match nor a non-Latin name proves a difference.
  const printed = nameField.split('<').map(skeleton);
  const sharesWord = spellings
    .flat()
    .some(word => printed.includes(skeleton(word)));
  const nonLatin = /(?!\p{Script=Latin})\p{L}/u.test(legalName);
  return sharesWord || nonLatin ? 'unclear' : 'different';
}
