import assert from 'node:assert/strict';
import {after, afterEach, before, describe, test} from 'node:test';
import {Decimal} from '@exchange/core/money';
import {apiClient} from '../../../testing/apiClient.js';
import {createDatabase} from '../../../testing/database.js';
import {eventually} from '../../../testing/eventually.js';
import {launchServer} from '../../../testing/launchServer.js';
import {
  RELEASE,
  launchReleasedServer,
  whyNoRelease,
} from '../../../testing/releasedServer.js';
import {holdMarket, settle} from './customer.js';
import {readingsOf, withFieldsOf} from './readings.js';
import {
  BITCOIN,
  leaveWorkUnderWay,
  newTxHash,
  writeReleasedData,
} from './releasedData.js';

describe(`data written by release ${RELEASE}`, {skip: whyNoRelease()}, () => {
  let database, server, anna, pending, underWay, readings;
  const released = {};

  before(async () => {
    database = await createDatabase({isBlank: true});
    server = await launchReleasedServer(database.settings);
    const written = await writeReleasedData(server);
    ({anna} = written.customers);
    ({pending} = written);
    readings = Object.entries(readingsOf(server, written.customers));
    for (const [name, read] of readings) released[name] = await read();
    underWay = await leaveWorkUnderWay(server);
    await server.stop();
    // At the same address, so every client made so far now talks to today's server.
    const PORT = new URL(server.url).port;
    server = await launchServer({...database.settings, PORT});
  });
  after(async () => {
    await server?.stop();
    await database?.remove();
  });

  const assertAudit = async () =>
    assert.deepEqual((await server.ops.get('/ops/audit')).problems, []);
  const statusOf = async (list, {id}, {api} = anna) =>
    (await api.get(`/${list}/${id}`)).status;
  const balanceOf = async symbol =>
    (await anna.api.get('/portfolio')).balances.find(
      ({asset}) => asset === symbol,
    );

  /** By how much `act` changes what is available. */
  async function gainIn(asset, act) {
    const {available} = await balanceOf(asset);
    await act();
    return Decimal((await balanceOf(asset)).available)
      .minus(available)
      .toFixed();
  }

  test('passes the audit', assertAudit);

  test('reads the same', async t => {
    for (const [name, read] of readings) {
      await t.test(name, async () =>
        assert.deepEqual(
          withFieldsOf(released[name], await read()),
          released[name],
        ),
      );
    }
  });

  test('knows what was paid in and out, and the gain since', async () => {
    const {total} = await anna.api.get('/portfolio');
    const {gain, startValue, paidIn, paidOut, fees} = await anna.api.get(
      '/portfolio/performance?range=ALL',
    );
    assert.equal(startValue, '0.00');
    for (const figure of [paidIn, paidOut, fees])
      assert.ok(Decimal(figure).gt(0));
    const gap = Decimal(total).minus(paidIn).plus(paidOut).minus(gain);
    assert.ok(gap.abs().lt('0.05'), `The gain is out by ${gap}`);
  });

  describe('can be carried on', () => {
    afterEach(assertAudit);

    test('a sign-in, a password and an e-mailed link work', async () => {
      const {refreshToken, password, user} = anna;
      await server.api.post('/auth/login', {email: user.email, password});
      const tokens = await server.api.post('/auth/refresh', {refreshToken});
      const api = apiClient(server.url, tokens.accessToken);
      const [, token] = JSON.stringify(released['anna: /sandbox/mail']).match(
        /confirm-email\?token=([\w-]+)/,
      );
      await api.post('/auth/confirm-email', {token});
      assert.equal((await api.get('/me')).emailConfirmed, true);
    });

    test('an unpaid order is filled at its price, or cancelled', async () => {
      const {order, orderToCancel} = pending;
      assert.equal((await fetch(order.payment.url)).status, 200);
      const gain = await gainIn('ETH', () => settle(server, order));
      assert.equal(gain, order.amount);
      assert.equal(await statusOf('orders', order), 'filled');
      await anna.api.post(`/orders/${orderToCancel.id}/cancel`);
      assert.equal(await statusOf('orders', orderToCancel), 'cancelled');
    });

    test('pending deposits arrive, once', async () => {
      const {cashIn, coinsIn} = pending;
      const pay = () => settle(server, cashIn, 'paid', {delivery: 'repeated'});
      assert.equal(await gainIn('GBP', pay), '90');
      const report = {...coinsIn.report, status: 'confirmed'};
      const confirm = () => server.ops.post('/ops/transfers', report);
      assert.equal(await gainIn('ETH', confirm), '0.75');
      assert.equal(await gainIn('ETH', confirm), '0');
    });

    test('processing withdrawals are sent, or given back', async () => {
      const decide = ({id}, decision, body) =>
        server.ops.post(`/ops/withdrawals/${id}/${decision}`, body);
      await decide(pending.coinsOut, 'release', {txHash: newTxHash()});
      await decide(pending.cashOut, 'release', {});
      for (const sent of [pending.coinsOut, pending.cashOut])
        assert.equal(await statusOf('withdrawals', sent), 'sent');
      for (const rejected of [pending.coinsToReject, pending.cashToReject]) {
        const {asset, amount} = rejected;
        const reject = () => decide(rejected, 'reject', {reason: 'Too late.'});
        assert.equal(await gainIn(asset, reject), Decimal(amount).toFixed());
        assert.equal(Number((await balanceOf(asset)).locked), 0);
      }
    });

    test('an address that was paid before needs no code, and a new one does', async () => {
      const statusFor = async destination =>
        (await anna.withdraw('BTC', '0.001', destination)).status;
      assert.equal(await statusFor(BITCOIN), 'processing');
      const address = '1BpEi6DfDAUFd7GtittLSdBeYJvcoaVggu';
      assert.equal(await statusFor({address}), 'requested');
    });

    test('money in suspense is credited', async () => {
      const [{id}] = released['/ops/suspense'];
      const credit = () =>
        server.ops.post(`/ops/suspense/${id}/resolve`, {
          outcome: 'credited',
          userId: anna.user.id,
        });
      assert.equal(await gainIn('EUR', credit), '40');
    });

    test('a ticket takes a reply', async () => {
      const {replies} = await anna.api.post(
        `/tickets/${pending.ticket.id}/replies`,
        {body: 'Thank you.'},
      );
      assert.equal(replies.length, 2);
    });

    test('a sale takes its profit from the average cost so far', async () => {
      const held = await balanceOf('BTC');
      const {amount, total} = await anna.sell('BTC-EUR', '0.01');
      const left = await balanceOf('BTC');
      const profit = Decimal(total).minus(
        Decimal(amount).times(held.averageCost),
      );
      const counted = Decimal(left.realisedProfit).minus(held.realisedProfit);
      assert.ok(
        counted.minus(profit).abs().lte('0.01'),
        `${counted} for ${profit}`,
      );
      assert.equal(left.averageCost, held.averageCost);
    });

    test('a waiting alert fires', async () => {
      await holdMarket(server, '0.85', {BTC: '58300'});
      await eventually(async () =>
        assert.equal(
          (await anna.api.get('/notifications')).items[0].type,
          'alert',
        ),
      );
      const {triggeredPrice} = await anna.api.get(
        `/alerts/${pending.alert.id}`,
      );
      assert.equal(triggeredPrice, '58300');
    });

    test('a lost report is found, and an unanswered payout is sent', async () => {
      const {customer, order, payout} = underWay;
      await eventually(async () => {
        assert.equal(await statusOf('orders', order, customer), 'filled');
        assert.equal(await statusOf('withdrawals', payout, customer), 'sent');
      });
    });

    test('a payment from before can be charged back', async () => {
      const paid = released['anna: /orders'].findLast(
        ({status, payMethod}) => status === 'filled' && payMethod === 'card',
      );
      await settle(server, paid, 'chargeback');
      assert.equal((await anna.api.get('/me')).frozen, true);
    });
  });
});
