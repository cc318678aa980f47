import assert from 'node:assert/strict';
import {apiClient} from '../../../testing/apiClient.js';

const BUY = {pair: 'BTC-EUR', side: 'buy', amount: '0.001'};

export const quote = ({api}, terms) => api.post('/quotes', {...BUY, ...terms});

export const confirm = ({api}, {token}) =>
  api.post('/orders', {quoteToken: token});

export const trade = async (account, terms) =>
  confirm(account, await quote(account, terms));

export const balancesOf = async ({api}) =>
  (await api.get('/portfolio')).balances;

export const balanceIn = async (account, symbol) =>
  (await balancesOf(account)).find(({asset}) => asset === symbol);

/** What is available, by asset, without the empty balances. */
export const holdings = async account =>
  Object.fromEntries(
    (await balancesOf(account))
      .filter(({available}) => Number(available) !== 0)
      .map(({asset, available}) => [asset, available]),
  );

export const refused = (call, status, code) =>
  assert.rejects(call, {status, message: new RegExp(`"${code}"`)});

export const times = (count, call) =>
  Promise.all(Array.from({length: count}, call));

/** `[title, body]` of each notification, oldest first. */
export const newsOf = async ({api}) =>
  (await api.get('/notifications?limit=100')).items
    .map(({title, body}) => [title, body])
    .reverse();

/** Without the letters that `jump` causes by signing in. */
export const subjectsMailedTo = async ({api, user}) =>
  (await api.get(`/sandbox/mail?to=${user.email}`)).items
    .map(({subject}) => subject)
    .filter(subject => !subject.includes('new device'))
    .reverse();

/** Moves the sandbox's clock, and signs the account in again. */
export async function jump(server, account, when) {
  await server.api.post('/sandbox/clock', when);
  const {accessToken} = await server.api.post('/auth/login', {
    email: account.user.email,
    password: account.password,
  });
  account.api = apiClient(server.url, accessToken);
}
