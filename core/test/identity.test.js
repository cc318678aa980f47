import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {parseDay} from '../src/days.js';
import {DETAIL_RULES} from '../src/identity.js';

describe('a birth date', () => {
  test('is read as people type it, day first', () => {
    const spellings = [
      '1990-02-03',
      '03/02/1990',
      '3.2.1990',
      ' 3. 2. 1990 ',
      '03-02-1990',
      '03021990',
      '3 Feb 1990',
      '3rd FEBRUARY 1990',
      'February 3, 1990',
    ];
    for (const text of spellings)
      assert.equal(parseDay(text), '1990-02-03', text);
  });

  test('is refused when no such day exists or its century is unknown', () => {
    for (const text of [
      '',
      '29/02/2001',
      '12/31/1990',
      '0/1/1990',
      '3/2/90',
      '3 Foo 1990',
      '1/1/0090',
    ]) {
      assert.equal(parseDay(text), undefined, text);
    }
  });

  test('is the same day in every time zone', t => {
    const {TZ = 'UTC'} = process.env;
    t.after(() => (process.env.TZ = TZ));
    for (const zone of [
      'Pacific/Kiritimati',
      'Europe/Berlin',
      'Pacific/Pago_Pago',
    ]) {
      process.env.TZ = zone;
      assert.equal(parseDay('01/01/2000'), '2000-01-01');
    }
  });

  test('passes from the eighteenth birthday', () => {
    assert.match(DETAIL_RULES.dob('15/06/2008', '2026-06-14'), /at least 18/);
    assert.equal(DETAIL_RULES.dob('15/06/2008', '2026-06-15'), undefined);
    assert.match(DETAIL_RULES.dob('29/02/2008', '2026-02-28'), /at least 18/);
    assert.match(
      DETAIL_RULES.dob('15/06/2090', '2026-06-15'),
      /Check the year/,
    );
  });
});

test('names and addresses may be in any script, but not blank or endless', () => {
  assert.equal(DETAIL_RULES.legalName(' Zoë  O’Brien-Łaska '), undefined);
  assert.equal(DETAIL_RULES.city('Αθήνα'), undefined);
  assert.equal(DETAIL_RULES.postcode('sw1a 1aa'), undefined);
  assert.match(DETAIL_RULES.legalName('  '), /Enter your name/);
  assert.match(DETAIL_RULES.addressLine('1 High\0 St'), /Enter your street/);
  assert.match(DETAIL_RULES.city('a'.repeat(121)), /at most 120/);
});
