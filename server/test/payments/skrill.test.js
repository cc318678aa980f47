import assert from 'node:assert/strict';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';
import {after, before, describe, test} from 'node:test';
import fc from 'fast-check';
import {SkrillError} from '../../src/payments/skrill/calls.js';
import {createSkrillClient} from '../../src/payments/skrill/client.js';
import {declineReason} from '../../src/payments/skrill/declines.js';
import {signatureOf} from '../../src/payments/skrill/protocol.js';
import {
  readQueriedReport,
  readRefundReport,
  readSignedReport,
} from '../../src/payments/skrill/report.js';

const SEEDED = {seed: 20270106, numRuns: 2000};
const MERCHANT = {merchantId: '4637827', secretWord: 'Answer One'};
const EXAMPLE = {
  merchant_id: '4637827',
  transaction_id: '5585262',
  mb_amount: '9.99',
  mb_currency: 'EUR',
  status: '2',
  mb_transaction_id: '200234',
  md5sig: 'CF9DCA614656D19772ECAB978A56866D',
};
const SIGNED_FIELDS = [
  'merchant_id',
  'transaction_id',
  'mb_amount',
  'mb_currency',
  'status',
];

const formOf = fields => String(new URLSearchParams(fields));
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

describe('the client', () => {
  const settings = {};
  const skrill = createSkrillClient(settings);
  let reply;
  let sent;
  const provider = createServer(async (request, response) => {
    sent = Object.fromEntries(new URLSearchParams(await text(request)));
    response.end(reply);
  });

  before(async () => {
    await once(provider.listen(0, '127.0.0.1'), 'listening');
    const url = `http://127.0.0.1:${provider.address().port}`;
    settings.skrill = {
      ...MERCHANT,
      checkoutUrl: url,
      apiUrl: url,
      email: 'shop@example.com',
      apiPassword: 'password',
      eeaAccounts: {EUR: '11'},
      otherAccounts: {GBP: '22'},
    };
  });
  after(() => provider.close());

  const checkout = {
    reference: 'r',
    amount: '100.00',
    currency: 'EUR',
    method: 'neteller',
  };
  const payout = {
    ...checkout,
    wallet: {method: 'neteller', email: 'a@example.com', paymentId: 'first'},
  };
  const errorReply = code =>
    `<response><error><error_msg>${code}</error_msg></error></response>`;

  test('prepares a checkout for one method, with no zeros after the point', async () => {
    reply = 'a'.repeat(32);
    assert.equal(await skrill.prepareCheckout(checkout), reply);
    assert.deepEqual(
      [sent.prepare_only, sent.amount, sent.payment_methods],
      ['1', '100', 'NTL'],
    );
    reply = '{"code":"BAD_REQUEST","message":"Invalid parameter"}';
    await assert.rejects(skrill.prepareCheckout(checkout), SkrillError);
  });

  test('tells "no such payment" from "no answer"', async () => {
    reply = '403\t\tTransaction not found: r\n';
    assert.equal(await skrill.findPayment({reference: 'r'}), undefined);
    assert.equal(sent.password, '5f4dcc3b5aa765d61d8327deb882cf99');
    for (reply of [
      '401\t\tCannot log in\n',
      '403 Forbidden',
      '<html>Busy</html>',
      '200\t\tOK\n',
      '',
    ]) {
      await assert.rejects(skrill.findPayment({reference: 'r'}), SkrillError);
    }
  });

  test('does not take one payment as proof of another', async () => {
    reply = `200\t\tOK\r\n${formOf({...EXAMPLE, payment_type: 'VSA'})}\r\n`;
    assert.equal(
      (await skrill.findPayment({reference: '5585262'})).method,
      'card',
    );
    assert.equal(
      await skrill.findPayment({reference: 'r', providerRef: '200234'}),
      undefined,
    );
  });

  test('pays Neteller by citing the first payment, never by e-mail', async () => {
    reply = '<?xml version="1.0"?><response><sid>0123</sid></response>';
    assert.equal(await skrill.preparePayout(payout), '0123');
    assert.deepEqual(
      [sent.transaction_id, sent.bnf_email],
      ['first', undefined],
    );
  });

  test('pays from the account of the customer’s region, where there is one', async () => {
    reply = '<response><sid>0123</sid></response>';
    for (const [isInEea, account] of [
      [true, '11'],
      [false, undefined],
    ]) {
      await skrill.preparePayout({...payout, isInEea});
      assert.equal(sent.account_id, account);
    }
  });

  test('calls a payout refused only when Skrill clearly says so', async () => {
    const assertRead = async (codes, meaning) => {
      for (const code of codes) {
        reply = errorReply(code);
        await assert.rejects(skrill.transfer('sid'), {code, ...meaning});
      }
    };
    await assertRead(
      [
        'BALANCE_NOT_ENOUGH',
        'MISSING_REGION_IDENTIFIER',
        'SINGLE_TRN_LIMIT_VIOLATED',
        'TRANSACTION_LIMIT_VIOLATION',
        'CUMULATIVE_LIMIT_VIOLATION',
        'DISALLOWED_CROSS_REGION_PAYMENT',
        'LL_NO_PAYMENT',
        'CHECK_FOR_VERIFIED_EMAIL',
        'ORIGINAL_PAYMENT_UNSUPPORTED_FOR_PAYOUT',
      ],
      {isRefusal: true},
    );
    await assertRead(['ALREADY_EXECUTED', 'EXECUTION_PENDING'], {
      isRefusal: false,
      isRepeat: true,
    });
    await assertRead(['GENERIC_ERROR'], {isRefusal: false, isRepeat: false});
    for (reply of [
      'Bad gateway',
      '<response><transaction><id>1</id><status>1</status></transaction></response>',
    ]) {
      assert.equal((await skrill.transfer('sid')).status, 'pending');
    }
  });

  test('reads a refund’s error before its status', async () => {
    const made =
      '<mb_transaction_id>381526883</mb_transaction_id><status>2</status><transaction_id/>';
    reply = `<response>${made}</response>`;
    assert.deepEqual(await skrill.refund('sid'), {
      status: 'sent',
      providerRef: '381526883',
    });
    reply = `<response>${made}<error>ALREADY_REFUNDED</error></response>`;
    await assert.rejects(skrill.refund('sid'), {isRefusal: true});
  });
});
