import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {confirmed} from '../../../testing/withdrawalCode.js';
import {BITCOIN, newTxHash} from '../custody/support.js';
import {
  account,
  agePayments,
  balances,
  buy,
  deposit,
  holdPrice,
  interceptSkrill,
  mine,
  newAccount,
  passTime,
  refundsAtSkrill,
  refusedWith,
  server,
  settle,
} from './support.js';

const withdraw = async body =>
  confirmed(
    account,
    await account.api.post('/withdrawals', {
      ...body,
      password: account.password,
    }),
  );
const sendCoins = amount => withdraw({asset: 'BTC', amount, address: BITCOIN});
const refund = (amount, asset = 'EUR') =>
  withdraw({asset, amount, method: 'card'});
const decide = ({id}, decision, body = {txHash: newTxHash()}) =>
  server.ops.post(`/ops/withdrawals/${id}/${decision}`, body);
const release = withdrawal => decide(withdrawal, 'release');
const limitsOf = asset => account.api.get(`/withdrawal-limits?asset=${asset}`);

async function payByCard(amount, {asset, ...report} = {}) {
  const made = await deposit(amount, 'card', asset);
  await settle(made, 'paid', report);
  return made;
}

const describeHold = () =>
  describe('the hold on card money', () => {
    test('keeps coins bought by card for 72 hours, and says until when', async () => {
      const order = await buy('5000');
      await settle(order);
      await refusedWith(
        sendCoins('0.01'),
        'funds_on_hold.*No BTC can leave yet.*free in 72 hours',
      );
      const {hold} = await limitsOf('BTC');
      assert.deepEqual([hold.heldEur, hold.free], ['5000.00', '0']);

      await agePayments('72 hours');
      assert.equal((await limitsOf('BTC')).hold, null);
      await sendCoins(order.amount);
      const [{warnings}] = await mine('/ops/withdrawals');
      assert.deepEqual(warnings, [
        'The account is less than 7 days old.',
        'It paid €5,000.00 by card in the last 30 days.',
      ]);
    });

    test('lets the rest leave, counts what is already leaving, and is checked again at release', async () => {
      await newAccount({balances: {BTC: '0.1'}});
      await settle(await buy('3000'));
      const {free} = (await limitsOf('BTC')).hold;
      assert.equal(free, '0.09854368');
      const made = await sendCoins('0.09');
      await refusedWith(sendCoins('0.00854369'), 'funds_on_hold');

      await holdPrice('40000');
      assert.match(
        (await mine('/ops/withdrawals'))[0].warnings.at(-1),
        /Do not send/,
      );
      await refusedWith(release(made), 'funds_on_hold');
      await holdPrice('60000');
      assert.equal((await release(made)).status, 'sent');
    });

    test('is not dodged by a refund to an older card', async () => {
      await server.api.post('/sandbox/rates', {GBP: '0.8'});
      await payByCard('80', {asset: 'GBP'});
      await agePayments('4 days');
      await settle(await buy('1000'));
      await refusedWith(refund('80', 'GBP'), 'funds_on_hold');
    });
  });

const describeCardRefunds = () =>
  describe('a withdrawal to the card', () => {
    test('needs no code, goes to the newest payments first, and lowers their hold', async () => {
      const [older, newer] = [await payByCard('100'), await payByCard('50')];
      const made = await refund('70');
      assert.equal(made.status, 'processing');
      const {hold, refundable} = await limitsOf('EUR');
      assert.deepEqual([hold.heldEur, refundable], ['80.00', '80.00']);

      await Promise.all([release(made), release(made), release(made)]);
      assert.equal((await release(made)).status, 'sent');
      assert.deepEqual(await refundsAtSkrill(newer), ['50']);
      assert.deepEqual(await refundsAtSkrill(older), ['20']);
      assert.deepEqual(await balances(), {EUR: '80.00'});
    });

    test('never passes what cards paid, less refunds and chargebacks', async () => {
      await newAccount({balances: {EUR: '500', GBP: '500'}});
      await payByCard('100');
      await settle(await payByCard('40'), 'chargeback');
      await server.ops.post(`/ops/users/${account.user.id}/freeze`, {
        frozen: false,
      });
      await refusedWith(refund('1', 'GBP'), 'no_payout_wallet');
      await refusedWith(refund('100.01'), '€100.00 can go back.*small deposit');
      const tries = await Promise.allSettled([1, 2, 3].map(() => refund('60')));
      const made = tries.filter(({value}) => value);
      assert.equal(made.length, 1);

      await account.api.post(`/withdrawals/${made[0].value.id}/cancel`);
      assert.equal((await limitsOf('EUR')).refundable, '100.00');
    });

    test('whose reply is lost cannot be called off, and is sent once', async t => {
      const payment = await payByCard('100');
      const made = await refund('30');
      let calls = 0;
      interceptSkrill(t, 'action=refund', async pass => {
        const reply = await pass();
        if (calls++ === 0) throw new TypeError('fetch failed');
        return reply;
      });
      assert.equal((await release(made)).status, 'processing');
      await refusedWith(
        decide(made, 'reject', {reason: 'No'}),
        'payout_started',
      );
      await refusedWith(
        account.api.post(`/withdrawals/${made.id}/cancel`),
        'not_cancellable',
      );
      await passTime(16_000);
      const {status} = await account.api.get(`/withdrawals/${made.id}`);
      assert.equal(status, 'sent');
      assert.deepEqual(await refundsAtSkrill(payment), ['30']);
    });

    test('that one card refuses ends with what the others took', async () => {
      await payByCard('100', {payerEmail: 'closed@example.com'});
      await payByCard('50');
      const made = await refund('70');
      assert.equal((await release(made)).payoutRefusal, 'CC_REFUND_FAILED');
      const {status, amount} = await decide(made, 'reject', {reason: 'Closed'});
      assert.deepEqual([status, amount], ['sent', '50.00']);
      assert.deepEqual(await balances(), {EUR: '100.00'});
    });
  });

export function describeCardMoney() {
  describeHold();
  describeCardRefunds();
}
