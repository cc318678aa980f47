import assert from 'node:assert/strict';
import {randomBytes, randomUUID} from 'node:crypto';
import {postWithKey} from '../support/postWithKey.js';

export const BITCOIN = 'bc1qw508d6qejxtdg4y5r3zarvary0c5xw7kv8f3t4';
export const RIPPLE = 'rHb9CJAWyB4rj91VRWn96DkukG4bwdtyTh';

export const newTxHash = () => randomBytes(32).toString('hex');

export const refuses = (call, status, code) =>
  assert.rejects(call, {status, message: new RegExp(`"code":"${code}"`)});

export async function balanceOf({api}, symbol) {
  const {balances} = await api.get('/portfolio');
  const {available = '0', locked = '0'} =
    balances.find(({asset}) => asset === symbol) ?? {};
  return {available, locked};
}

/** Resolves with the status too, and an error's code. */
export async function postWithdrawal(
  server,
  account,
  body,
  key = randomUUID(),
) {
  const reply = await postWithKey(`${server.url}/withdrawals`, account, key, {
    password: account.password,
    ...body,
  });
  const {error, ...withdrawal} = reply.body;
  return {status: reply.status, code: error?.code, withdrawal};
}
