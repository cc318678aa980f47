// What customers and staff did with the released server, all through its API.
import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {eventually} from '../../../testing/eventually.js';
import {submit} from '../identity/forms.js';
import {holdMarket, openCustomer, settle} from './customer.js';

export const BITCOIN = {address: 'bc1qw508d6qejxtdg4y5r3zarvary0c5xw7kv8f3t4'};
const SKRILL = {method: 'skrill'};

export const newTxHash = () => randomBytes(32).toString('hex');

async function sendCoins(server, {api}, asset, amount, status) {
  const {address, memo} = await api.get(`/deposit-addresses/${asset}`);
  const report = {asset, address, memo, amount, txHash: newTxHash(), status};
  const {id} = await server.ops.post('/ops/transfers', report);
  return {id, report};
}

/** Prices and rates move between the trades, so cost, profit and fees depend on their order. */
async function trade(server, anna) {
  await anna.buy('BTC-EUR', '1000');
  await anna.buy('ETH-GBP', '333.33');
  await holdMarket(server, '0.88', {BTC: '63000.55', ETH: '2790.1'});
  await anna.buy('BTC-GBP', '777.77');
  await anna.sell('BTC-EUR', '0.00712345');
  await sendCoins(server, anna, 'BTC', '0.05', 'confirmed');
  await sendCoins(server, anna, 'XRP', '250.5', 'confirmed');
  await anna.sell('ETH-EUR', '0.05');
  await holdMarket(server, '0.85', {BTC: '58500', ETH: '3100'});
  await anna.sell('BTC-GBP', '0.011');
  await anna.sell('LTC-EUR', '2');
  await anna.buy('LTC-GBP', '40');
  await anna.create('/sweeps', {assets: ['DOGE', 'TRX'], currency: 'GBP'});
  await settle(server, await anna.buy('BTC-EUR', '50', 'card'));
  await settle(server, await anna.buy('ETH-GBP', '60', 'neteller'));
  await settle(server, await anna.buy('ADA-EUR', '25', 'card'), 'declined');
  const late = await anna.buy('BCH-EUR', '30', 'card');
  await anna.api.post(`/orders/${late.id}/cancel`);
  await settle(server, late);
}

async function withdraw(server, anna) {
  const decide = ({id}, decision, body) =>
    server.ops.post(`/ops/withdrawals/${id}/${decision}`, body);
  await settle(server, await anna.deposit('EUR', '500', 'skrill'));
  const coins = () => anna.withdraw('BTC', '0.004', BITCOIN);
  const cash = () => anna.withdraw('EUR', '40', SKRILL);
  await decide(await coins(), 'release', {txHash: newTxHash()});
  await decide(await cash(), 'release', {});
  for (const request of [coins, cash])
    await decide(await request(), 'reject', {reason: 'Please call us.'});
  const pending = {
    coinsOut: await coins(),
    coinsToReject: await coins(),
    cashOut: await cash(),
    cashToReject: await cash(),
  };
  // Locked coins are still held, so they count in this trade's average cost.
  await anna.buy('BTC-EUR', '120');
  await anna.sell('BTC-EUR', '0.003');
  return pending;
}

async function setAlerts(server, {api}) {
  const set = (direction, price) =>
    api.post('/alerts', {pair: 'BTC-EUR', direction, price});
  await set('above', '58700');
  const alert = await set('below', '58400');
  await holdMarket(server, '0.85', {BTC: '58800'});
  await eventually(async () =>
    assert.equal((await api.get('/notifications')).items[0].type, 'alert'),
  );
  return alert;
}

async function askSupport(server, {api}) {
  const ticket = await api.post('/tickets', {
    subject: 'Gebühren für „Käufe“',
    body: 'What does a card cost?',
  });
  await server.ops.post(`/ops/tickets/${ticket.id}/replies`, {body: '2.5%.'});
  return ticket;
}

async function verify(server) {
  const customer = await openCustomer(server, {kycStatus: 'none'});
  assert.equal((await submit(server, customer)).status, 202);
  await eventually(async () =>
    assert.equal((await customer.api.get('/me')).kycStatus, 'verified'),
  );
  return customer;
}

async function disputeAndUnderpay(server) {
  const customer = await openCustomer(server, {country: 'GB'});
  const underpaid = await customer.buy('BTC-EUR', '50', 'card');
  await settle(server, underpaid, 'paid', {amount: '40'});
  const disputed = await customer.buy('BTC-GBP', '80', 'card');
  await settle(server, disputed);
  await settle(server, disputed, 'chargeback');
  return customer;
}

/** Money whose story has several postings under one reference, or no owner. */
async function strayAndReturn(server) {
  const customer = await openCustomer(server);
  const held = async ({id}) => {
    await settle(server, {id}, 'paid', {amount: '21'});
    return (await server.ops.get('/ops/suspense')).items[0];
  };
  const resolve = ({id}, body) =>
    server.ops.post(`/ops/suspense/${id}/resolve`, body);
  const credited = {outcome: 'credited', userId: customer.user.id};
  const deposit = () => customer.deposit('EUR', '30', 'card');
  await resolve(await held(await deposit()), {outcome: 'returned'});

  const {report} = await sendCoins(server, customer, 'XRP', '12', 'pending');
  await server.ops.post('/ops/transfers', {...report, status: 'dropped'});
  const withoutMemo = async () => {
    const stray = {...report, memo: null, txHash: newTxHash()};
    await server.ops.post('/ops/transfers', {...stray, status: 'confirmed'});
    return (await server.ops.get('/ops/suspense')).items[0];
  };
  await resolve(await withoutMemo(), credited);
  await withoutMemo();

  const [stillHeld, givenOut] = [await deposit(), await deposit()];
  await held(stillHeld);
  await resolve(await held(givenOut), credited);
  for (const payment of [stillHeld, givenOut])
    await settle(server, payment, 'chargeback', {amount: '21'});
  return customer;
}

async function tradeAndLeave(server) {
  const customer = await openCustomer(server, {balances: {DOGE: '0.0001'}});
  await customer.create('/sweeps', {assets: ['DOGE'], currency: 'EUR'});
  await customer.api.delete('/me', {password: customer.password});
}

/** Resolves with the customers, and with what is left `pending`. */
export async function writeReleasedData(server) {
  await holdMarket(server, '0.86', {BTC: '60000', ETH: '3000', LTC: '80'});
  const anna = await openCustomer(server, {
    balances: {EUR: '5000', GBP: '3000', LTC: '2', DOGE: '3', TRX: '4.5'},
  });
  await anna.api.patch('/me', {displayCurrency: 'GBP', favourites: ['ETH']});
  await anna.api.post('/auth/resend-confirmation');
  await trade(server, anna);
  await anna.api.post('/notifications/read', {});
  const customers = {
    anna,
    verified: await verify(server),
    straying: await strayAndReturn(server),
    disputing: await disputeAndUnderpay(server),
  };
  await tradeAndLeave(server);
  const pending = {
    ...(await withdraw(server, anna)),
    alert: await setAlerts(server, anna),
    ticket: await askSupport(server, anna),
    order: await anna.buy('ETH-EUR', '70', 'card'),
    orderToCancel: await anna.buy('BTC-GBP', '20', 'skrill'),
    cashIn: await anna.deposit('GBP', '90', 'card'),
    coinsIn: await sendCoins(server, anna, 'ETH', '0.75', 'pending'),
  };
  await server.ops.post('/ops/reserves', {asset: 'BTC', cold: '2', hot: '1'});
  await server.ops.post('/ops/assets/GRN', {enabled: false});
  return {customers, pending};
}

/** Work that the next server must carry on unasked: a lost report, and a payout with no answer. */
export async function leaveWorkUnderWay(server) {
  const customer = await openCustomer(server);
  await settle(server, await customer.deposit('EUR', '100', 'skrill'));
  for (const program of ['pay', 'query']) {
    const route = `POST /sandbox/skrill/app/${program}.pl`;
    await server.api.post('/sandbox/faults', {
      route,
      fault: 'fail',
      times: 1000,
    });
  }
  const order = await customer.buy('ETH-EUR', '30', 'card');
  await settle(server, order, 'paid', {delivery: 'dropped'});
  const payout = await customer.withdraw('EUR', '40', SKRILL);
  const {status} = await server.ops.post(
    `/ops/withdrawals/${payout.id}/release`,
    {},
  );
  assert.equal(status, 'processing');
  return {customer, order, payout};
}
