import assert from 'node:assert/strict';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';
import {after, before, describe, test} from 'node:test';
import {SkrillError} from '../../src/payments/skrill/calls.js';
import {createSkrillClient} from '../../src/payments/skrill/client.js';
import {EXAMPLE, MERCHANT, formOf} from './skrillExample.js';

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
