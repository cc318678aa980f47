import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import sharp from 'sharp';
import {judge} from '../../src/identity/check/judge.js';
import {compareNames} from '../../src/identity/check/names.js';
import {ocrBText} from '../../src/identity/check/ocrB.js';
import {readZone} from '../../src/identity/check/zone.js';

// The examples of ICAO Doc 9303.
const PASSPORT = [
  'P<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<<<<<<<<<',
  'L898902C36UTO7408122F1204159ZE184226B<<<<<10',
];
const LARGE_CARD = [
  'I<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<',
  'D231458907UTO7408122F1204159<<<<<<<6',
];
const CARD = [
  'I<UTOD231458907<<<<<<<<<<<<<<<',
  '7408122F1204159UTO<<<<<<<<<<<6',
  'ERIKSSON<<ANNA<MARIA<<<<<<<<<<',
];

function photograph(
  lines,
  {transform = '', overlay = '', blur = 0.3, quality = 80} = {},
) {
  const zone = lines.map((line, row) =>
    ocrBText(line, {x: 180, y: 860 + row * 54, pitch: 28}),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1600">
    <rect width="1600" height="1600" fill="#6b5138"/>
    <g transform="${transform}"><rect x="130" y="400" width="1340" height="640" fill="#eee"/>${zone.join('')}</g>
    ${overlay}</svg>`;
  return sharp(Buffer.from(svg)).blur(blur).jpeg({quality}).toBuffer();
}

describe('the machine-readable zone', () => {
  const photos = {
    'a passport': [PASSPORT],
    'an ID card': [CARD],
    'a large ID card': [LARGE_CARD],
    'a tilted photo': [PASSPORT, {transform: 'rotate(-12 800 800) skewX(6)'}],
    'a photo on its side': [CARD, {transform: 'rotate(93 800 800)'}],
    'a photo upside down': [PASSPORT, {transform: 'rotate(177 800 800)'}],
    'a distant document': [PASSPORT, {transform: 'scale(0.45)'}],
    'a blurred, compressed photo': [PASSPORT, {blur: 2.5, quality: 40}],
    'a photo half in shadow': [
      PASSPORT,
      {overlay: '<path d="M0 0H700L900 1600H0Z" opacity="0.3"/>'},
    ],
  };
  for (const [name, [lines, options]] of Object.entries(photos)) {
    test(`is read from ${name}`, async () => {
      const zone = await readZone(await photograph(lines, options));
      assert.ok(zone.intact);
      assert.match(zone.nameField, /^ERIKSSON<<ANNA<MARIA<+$/);
      assert.deepEqual(
        [zone.state, zone.birthDate, zone.expiryDate],
        ['UTO', '740812', '120415'],
      );
    });
  }

  test('may give a birth year alone, and no real expiry', async () => {
    const lines = CARD.with(1, '50<<<<5F9912315UTO<<<<<<<<<<<2');
    const zone = await readZone(await photograph(lines));
    assert.deepEqual(
      [zone.intact, zone.birthDate, zone.expiryDate],
      [true, '50<<<<', '991231'],
    );
  });

  test('is not intact once a date is altered', async () => {
    const altered = [PASSPORT[0], PASSPORT[1].replace('120415', '320415')];
    assert.equal((await readZone(await photograph(altered))).intact, false);
  });
});

test('names are compared as states print them', () => {
  const cases = [
    ['Anna Maria Eriksson', 'ERIKSSON<<ANNA<MARIA', 'same'],
    ['eriksson, anna', 'ERIKSSON<<ANNA<MARIA', 'same'],
    ['Jürgen Groß', 'GROSS<<JUERGEN', 'same'],
    ['Jürgen Groß', 'GROSS<<JURGEN', 'same'],
    ['Iñigo Peña', 'PENXXA<<INXXIGO', 'same'],
    ['Łukasz Żółć', 'ZOLC<<LUKASZ', 'same'],
    ['Seán O’Brien', 'O<BRIEN<<SEAN', 'same'],
    ['Jean-Luc van der Berg', 'VAN<DER<BERG<<JEAN<LUC', 'same'],
    [
      'Maximiliane Alexandra Wolkenstein',
      'WOLKENSTEIN<<MAXIMILIANE<ALEXA',
      'same',
    ],
    ['Đuro Đurić', 'DJURIC<<DJURO', 'same'],
    ['Đuro Đurić', 'DURIC<<DURO', 'same'],
    ['Djuro Djuric', 'DURIC<<DURO', 'unclear'],
    ['Jurgen Muller', 'MUELLER<<JUERGEN', 'unclear'],
    ['Maria Eriksson', 'ERIKSSON<<ANNA<MARIA', 'unclear'],
    ['Annabel Eriksson', 'ERIKSSON<<ANNA', 'unclear'],
    ['Eriksson', 'ERIKSSON<<ANNA', 'unclear'],
    ['Юлія Щербак', 'SHCHERBAC<<JULIA', 'unclear'],
    ['Tom Baker', 'ERIKSSON<<ANNA<MARIA', 'different'],
  ];
  for (const [typed, printed, result] of cases) {
    assert.equal(compareNames(typed, printed.padEnd(30, '<')), result, typed);
  }
});

describe('the verdict in live mode', () => {
  const verdictOn = ({zone, dob = '1974-08-12', ...faces}) =>
    judge(
      {
        zone: {
          intact: true,
          kind: 'P',
          state: 'SWE',
          number: 'L898902C3',
          nameField: 'ERIKSSON<<ANNA<<',
          birthDate: '740812',
          expiryDate: '260615',
          ...zone,
        },
        selfieFaces: 1,
        distance: 0.35,
        ...faces,
      },
      {legalName: 'Anna Eriksson', dob},
      {today: '2026-06-15', acceptSpecimens: false},
    );

  const cases = [
    ['a document on its last day', {}, 'verified'],
    ['a German document', {zone: {state: 'D'}}, 'verified'],
    ['a specimen', {zone: {state: 'UTO'}}, 'rejected', /specimen/],
    [
      'a document that expired yesterday',
      {zone: {expiryDate: '260614'}},
      'rejected',
      /expired/,
    ],
    ...['660601', '850312', '991231', '<<<<<<'].map(expiryDate => [
      `a card that runs until ${expiryDate}`,
      {zone: {expiryDate}},
      'pending',
      /permanent/,
    ]),
    [
      'a birth year alone',
      {zone: {birthDate: '50<<<<'}, dob: '1950-07-01'},
      'pending',
      /part of a birth date/,
    ],
    [
      'another birth year alone',
      {zone: {birthDate: '50<<<<'}},
      'rejected',
      /date of birth/,
    ],
    ['another birth date', {dob: '1974-12-08'}, 'rejected', /date of birth/],
    ['a selfie with no face', {selfieFaces: 0}, 'rejected', /no face/],
    [
      'a stranger with a damaged document',
      {zone: {intact: false}, distance: 0.8},
      'rejected',
      /face/,
    ],
    [
      'a child who claims to be a century older',
      {zone: {birthDate: '150812'}, dob: '1915-08-12'},
      'pending',
      /child/,
    ],
    ['failed check digits', {zone: {intact: false}}, 'pending', /check digits/],
    ['an unknown state', {zone: {state: 'QBR'}}, 'pending', /QBR/],
    ['a visa', {zone: {kind: 'V'}}, 'pending', /Not a passport/],
    ['several faces', {selfieFaces: 2}, 'pending', /several/],
    ['no portrait', {distance: undefined}, 'pending', /No portrait/],
    ['the portrait cut out as a selfie', {distance: 0.15}, 'pending', /copy/],
  ];
  for (const [name, evidence, status, explanation] of cases) {
    test(`${name} is ${status}`, () => {
      const verdict = verdictOn(evidence);
      assert.equal(verdict.status, status);
      if (explanation)
        assert.match(verdict.reason ?? verdict.note, explanation);
    });
  }
});
