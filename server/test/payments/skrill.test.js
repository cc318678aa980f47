import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import fc from 'fast-check';
import {declineReason} from '../../src/payments/skrill/declines.js';
import {signatureOf} from '../../src/payments/skrill/protocol.js';
import {
  readQueriedReport,
  readRefundReport,
  readSignedReport,
} from '../../src/payments/skrill/report.js';
import {EXAMPLE, MERCHANT, formOf} from './skrillExample.js';

const SEEDED = {seed: 20270106, numRuns: 2000};
const SIGNED_FIELDS = [
  'merchant_id',
  'transaction_id',
  'mb_amount',
  'mb_currency',
  'status',
];

const read = fields => readSignedReport(formOf(fields), MERCHANT);

function signed(changes) {
  const fields = {...EXAMPLE, ...changes};
  return {...fields, md5sig: signatureOf(fields, MERCHANT.secretWord)};
}

describe('a status report', () => {
  test('verifies the published signature example', () => {
    assert.deepEqual(read(EXAMPLE), {
      merchantId: '4637827',
      reference: '5585262',
      status: 'paid',
      amount: '9.99',
      currency: 'EUR',
      providerRef: '200234',
      declineCode: undefined,
    });
  });

  test('of a refund verifies the same example, signed with Skrill’s id', () => {
    const {mb_amount, mb_currency, status, md5sig} = EXAMPLE;
    const fields = {mb_amount, mb_currency, status, md5sig, transaction_id: ''};
    const readWith = id =>
      readRefundReport(formOf({...fields, mb_transaction_id: id}), MERCHANT);
    assert.equal(readWith('5585262').providerRef, '5585262');
    assert.equal(readWith('5585263'), undefined);
  });

  test('is hashed as spelt and compared as a number', () => {
    for (const spelling of ['25', '25.0', '25.000000']) {
      assert.equal(read(signed({mb_amount: spelling})).amount, '25');
    }
    assert.equal(read({...EXAMPLE, mb_amount: '9.990'}), undefined);
  });

  test('is refused for another merchant or another secret word', () => {
    assert.equal(read(signed({merchant_id: '1'})), undefined);
    assert.equal(
      readSignedReport(formOf(EXAMPLE), {...MERCHANT, secretWord: 'other'}),
      undefined,
    );
  });

  test('cannot be turned from failed into paid by moving the minus sign', () => {
    const failed = signed({status: '-2'});
    assert.equal(
      read({...failed, mb_currency: 'EUR-', status: '2'}),
      undefined,
    );
  });

  test('is refused when a field is given twice', () => {
    assert.equal(
      readSignedReport(`status=-2&${formOf(EXAMPLE)}`, MERCHANT),
      undefined,
    );
  });

  test('never verifies once a signed field is changed', () => {
    const value = fc.oneof(
      fc.string({unit: 'binary'}),
      fc.stringMatching(/^-?[0-9.]{1,8}$/),
      fc.stringMatching(/^[A-Z]{3}$/),
    );
    fc.assert(
      fc.property(fc.constantFrom(...SIGNED_FIELDS), value, (name, changed) => {
        fc.pre(changed !== EXAMPLE[name]);
        assert.equal(read({...EXAMPLE, [name]: changed}), undefined);
      }),
      SEEDED,
    );
  });

  test('keeps its signed meaning or is refused, however the text is damaged', () => {
    const form = formOf(EXAMPLE);
    const junk = fc.oneof(
      fc.string({unit: 'binary'}),
      fc.constantFrom('&', '=', '%', '%00', '%0A', '+', '&__proto__=1&'),
    );
    const meaningOf = ({reference, status, amount, currency}) => [
      reference,
      status,
      amount,
      currency,
    ];
    fc.assert(
      fc.property(fc.nat(form.length), fc.nat(5), junk, (at, cut, inserted) => {
        const damaged = form.slice(0, at) + inserted + form.slice(at + cut);
        assert.doesNotThrow(() => readQueriedReport(damaged));
        const report = readSignedReport(damaged, MERCHANT);
        if (report)
          assert.deepEqual(meaningOf(report), meaningOf(read(EXAMPLE)));
      }),
      SEEDED,
    );
  });
});

test('a decline is told in plain words, without hinting at fraud', () => {
  assert.match(declineReason('05'), /not enough money/);
  assert.match(declineReason('24'), /expired/);
  for (const code of ['03', '28', '34', '38', '80', '77', 'x', '']) {
    assert.equal(declineReason(code), declineReason(undefined));
  }
});
