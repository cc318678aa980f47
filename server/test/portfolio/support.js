import {randomBytes} from 'node:crypto';
import {after, before} from 'node:test';
import {apiClient} from '../../../testing/apiClient.js';
import {confirmed} from '../../../testing/withdrawalCode.js';
import {startServer} from '../support/server.js';

export let server;

export const holdPrices = prices =>
  server.api.post('/sandbox/market', {mode: 'held', prices});
export const holdRate = GBP => server.api.post('/sandbox/rates', {GBP});

/** One server for the file that calls this. */
export function shareServer() {
  before(async () => {
    server = await startServer();
  });
  after(() => server.stop());
}

export async function trade({api}, request) {
  const {token} = await api.post('/quotes', {
    pair: 'BTC-EUR',
    payMethod: 'balance',
    ...request,
  });
  return api.post('/orders', {quoteToken: token});
}

export const pay = ({id}) =>
  server.api.post('/sandbox/payments', {reference: id, outcome: 'paid'});

export const depositCash = async ({api}, amount, asset = 'EUR') =>
  pay(await api.post('/deposits', {asset, amount, method: 'skrill'}));

const newTxHash = () => randomBytes(32).toString('hex');

/** Resolves with the deposit. */
export async function depositBitcoin({api}, amount) {
  const {address} = await api.get('/deposit-addresses/BTC');
  await server.ops.post('/ops/transfers', {
    asset: 'BTC',
    address,
    amount,
    txHash: newTxHash(),
    status: 'confirmed',
  });
  return (await api.get('/deposits?asset=BTC')).items[0];
}

export const askForBitcoin = async (account, amount) =>
  confirmed(
    account,
    await account.api.post('/withdrawals', {
      asset: 'BTC',
      amount,
      address: 'bc1qw508d6qejxtdg4y5r3zarvary0c5xw7kv8f3t4',
      password: account.password,
    }),
  );

export const release = ({id}) =>
  server.ops.post(`/ops/withdrawals/${id}/release`, {txHash: newTxHash()});

export async function balanceIn({api}, asset) {
  const {balances} = await api.get('/portfolio');
  return balances.find(balance => balance.asset === asset);
}

export const performanceOf = ({api}, range = 'ALL') =>
  api.get(`/portfolio/performance?range=${range}`);

/** Moves the clock, which ends the account's sign-in, and signs it in again. */
export async function jump(account, request) {
  await server.api.post('/sandbox/clock', request);
  const {accessToken} = await server.api.post('/auth/login', {
    email: account.user.email,
    password: account.password,
  });
  account.accessToken = accessToken;
  account.api = apiClient(server.url, accessToken);
}
