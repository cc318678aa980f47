import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {emailProblem} from '../src/accounts.js';
import {emailSpellings, normaliseEmail} from '../src/email.js';

test('every spelling of an address has one normal form', () => {
  for (const [normal, ...spellings] of [
    [
      'jo@bücher.example',
      'Jo@XN--BCHER-KVA.example ',
      'jo@xn—bcher-kva.example',
      'jo@bu\u0308cher。example',
    ],
    ["o'brien@my-shop.ie", 'O’Brien@my–shop.ie', 'o‘brien@my\u2011shop.ie'],
    ['ipek@example.com', 'İpek@example.com'],
    ['jo@straße.de', 'jo@xn--strae-oqa.de'],
  ]) {
    for (const text of [normal, ...spellings]) {
      assert.equal(normaliseEmail(text), normal);
    }
  }
});

test('a domain that only looks encoded is left as it is', () => {
  for (const domain of ['xn--example-.com', 'xn--ls8h.la', 'xn--9.com']) {
    assert.equal(normaliseEmail(`jo@${domain}`), `jo@${domain}`);
  }
  assert.ok(emailProblem('jo@example.com@example.org'));
});

test('any text has a settled normal form, which a valid address is looked up by', () => {
  const piece = fc.oneof(
    fc.string({unit: 'grapheme', maxLength: 3}),
    fc.constantFrom('xn--', 'bcher-kva', 'ü', '’', '—', '.', 'İ', 'a'),
  );
  const part = fc.array(piece, {minLength: 1, maxLength: 3});
  const property = fc.property(part, part, (name, domain) => {
    const text = `${name.join('')}@${domain.join('')}.eu`;
    const email = normaliseEmail(text);
    fc.pre(!emailProblem(text));
    assert.equal(normaliseEmail(email), email);
    assert.ok(emailSpellings(text).includes(email));
  });
  fc.assert(property, {seed: 39, numRuns: 500});
});
