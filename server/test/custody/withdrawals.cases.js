import assert from 'node:assert/strict';
import {generateKeyPairSync, sign} from 'node:crypto';
import {test} from 'node:test';
import {approvalText} from '@exchange/core/withdrawals';
import {apiClient} from '../../../testing/apiClient.js';
import {confirmed} from '../../../testing/withdrawalCode.js';
import {
  BITCOIN,
  RIPPLE,
  balanceOf,
  postWithdrawal,
  refuses,
} from './support.js';

const SOME_BITCOIN = {asset: 'BTC', amount: '0.01', address: BITCOIN};

function newBiometricKey() {
  const {publicKey, privateKey} = generateKeyPairSync('rsa', {
    modulusLength: 2048,
  });
  const der = publicKey.export({type: 'spki', format: 'der'});
  return {publicKey: der.toString('base64'), privateKey};
}

/** A withdrawal of `SOME_BITCOIN`, signed as a phone signs it. */
async function approve(api, privateKey) {
  const {challenge} = await api.post('/biometric-key/challenge');
  const text = Buffer.from(approvalText(challenge, SOME_BITCOIN));
  const signature = sign('sha256', text, privateKey).toString('base64');
  return {...SOME_BITCOIN, password: undefined, challenge, signature};
}

export function withdrawalCases(server) {
  const holder = () =>
    server.createUser({
      balances: {BTC: '1', XRP: '100', BCH: '1', EUR: '50.00'},
    });
  const withdraw = (...request) => postWithdrawal(server, ...request);
  const decide = (id, decision, body = {}) =>
    server.ops.post(`/ops/withdrawals/${id}/${decision}`, body);
  const freeze = ({user}, frozen) =>
    server.ops.post(`/ops/users/${user.id}/freeze`, {frozen});

  test('the amount is locked until release, which waits out a freeze', async () => {
    const account = await holder();
    const {status, withdrawal} = await withdraw(account, {
      ...SOME_BITCOIN,
      address: ` ${BITCOIN.toUpperCase()}\n`,
    });
    const {id, address, fee, net} = await confirmed(account, withdrawal);
    assert.deepEqual(
      [status, address, fee, net],
      [201, BITCOIN, '0.0002', '0.0098'],
    );
    assert.deepEqual(await balanceOf(account, 'BTC'), {
      available: '0.99',
      locked: '0.01',
    });
    await refuses(
      (await holder()).api.get(`/withdrawals/${id}`),
      404,
      'not_found',
    );

    await freeze(account, true);
    assert.equal(
      (await withdraw(account, SOME_BITCOIN)).code,
      'account_frozen',
    );
    await refuses(decide(id, 'release', {txHash: 'aa'}), 409, 'account_frozen');
    await freeze(account, false);
    await refuses(decide(id, 'release'), 400, 'invalid_request');
    await Promise.all([1, 2].map(() => decide(id, 'release', {txHash: 'aa'})));
    await refuses(
      decide(id, 'reject', {reason: 'Late'}),
      409,
      'already_decided',
    );
    assert.deepEqual(await balanceOf(account, 'BTC'), {
      available: '0.99',
      locked: '0',
    });
  });

  test('a rejection returns all of it, once', async () => {
    const account = await holder();
    const {id} = (await withdraw(account, SOME_BITCOIN)).withdrawal;
    await Promise.all([1, 2].map(() => decide(id, 'reject', {reason: 'No'})));
    assert.deepEqual(await balanceOf(account, 'BTC'), {
      available: '1',
      locked: '0',
    });
  });

  test('each kind of bad request has its own refusal, and moves nothing', async () => {
    const account = await holder();
    const ripple = {asset: 'XRP', amount: '5', address: RIPPLE};
    for (const [body, status, code] of [
      [ripple, 422, 'memo_required'],
      [{...ripple, memo: '  '}, 422, 'memo_required'],
      [{...ripple, memo: '4294967296'}, 422, 'invalid_memo'],
      [{...SOME_BITCOIN, address: RIPPLE}, 422, 'invalid_address'],
      [{...SOME_BITCOIN, amount: '0.0002'}, 422, 'below_minimum'],
      [{...SOME_BITCOIN, amount: '1.00000001'}, 422, 'insufficient_balance'],
      [{...SOME_BITCOIN, amount: '0.010000001'}, 400, 'invalid_request'],
      [
        {...SOME_BITCOIN, password: 'not the password'},
        403,
        'confirmation_failed',
      ],
      [{...SOME_BITCOIN, password: undefined}, 403, 'confirmation_failed'],
      [
        {asset: 'EUR', amount: '5.00', method: 'skrill'},
        422,
        'no_payout_wallet',
      ],
    ]) {
      const reply = await withdraw(account, body);
      assert.deepEqual([reply.status, reply.code], [status, code]);
    }
    assert.deepEqual((await account.api.get('/withdrawals')).items, []);
    assert.equal(
      (await withdraw(account, {...ripple, memo: '0'})).withdrawal.memo,
      '0',
    );
  });

  test('one key makes one withdrawal, and a repeat needs no password', async () => {
    const account = await holder();
    const replies = await Promise.all(
      [1, 2, 3].map(() => withdraw(account, SOME_BITCOIN, 'once')),
    );
    assert.deepEqual(replies.map(({status}) => status).sort(), [200, 200, 201]);
    const repeat = await withdraw(
      account,
      {...SOME_BITCOIN, password: undefined},
      'once',
    );
    assert.equal(repeat.withdrawal.id, replies[0].withdrawal.id);
    const other = await withdraw(
      account,
      {...SOME_BITCOIN, amount: '0.02'},
      'once',
    );
    assert.equal(other.code, 'idempotency_conflict');
    assert.equal((await balanceOf(account, 'BTC')).available, '0.99');
  });

  test('a request that was checked on and missing cannot land later', async () => {
    const account = await holder();
    for (const body of [{...SOME_BITCOIN, checkOnly: true}, SOME_BITCOIN]) {
      assert.equal(
        (await withdraw(account, body, 'late')).code,
        'withdrawal_not_received',
      );
    }
  });

  test('withdrawals at the same moment cannot overdraw', async () => {
    const account = await holder();
    const replies = await Promise.all(
      [1, 2, 3, 4].map(() =>
        withdraw(account, {...SOME_BITCOIN, amount: '0.4'}),
      ),
    );
    assert.deepEqual(
      replies.map(({status}) => status).sort(),
      [201, 201, 422, 422],
    );
  });

  test('a biometric signature approves one withdrawal, once, for one sign-in', async () => {
    const account = await holder();
    const {api, password, user} = account;
    const {publicKey, privateKey} = newBiometricKey();
    await refuses(
      api.put('/biometric-key', {publicKey, password: 'a wrong one'}),
      403,
      'confirmation_failed',
    );
    await refuses(
      api.put('/biometric-key', {publicKey: 'AAAA', password}),
      400,
      'invalid_request',
    );
    await api.put('/biometric-key', {publicKey, password});

    const signed = await approve(api, privateKey);
    const elsewhere = await server.api.post('/auth/login', {
      email: user.email,
      password,
    });
    assert.equal((await withdraw(elsewhere, signed)).status, 403);
    assert.equal(
      (await withdraw(account, {...signed, amount: '0.5'})).status,
      403,
    );
    assert.equal((await withdraw(account, signed)).status, 201);
    assert.equal((await withdraw(account, signed)).status, 403);
    assert.deepEqual(
      await apiClient(server.url, elsewhere.accessToken).get('/biometric-key'),
      {enrolled: false},
    );
  });

  test('a biometric key ends with a sign-out or a password reset', async () => {
    const {user, password} = await holder();
    const {email} = user;
    const {publicKey, privateKey} = newBiometricKey();
    async function signInAndApprove() {
      const session = await server.api.post('/auth/login', {email, password});
      const api = apiClient(server.url, session.accessToken);
      await api.put('/biometric-key', {publicKey, password});
      return {session, signed: await approve(api, privateKey)};
    }
    const keysLeft = async () =>
      (
        await server.parts.db.query(
          'SELECT FROM biometric_keys WHERE public_key = $1',
          [publicKey],
        )
      ).length;
    const [phone, tablet] = [
      await signInAndApprove(),
      await signInAndApprove(),
    ];

    await server.api.post('/auth/logout', {
      refreshToken: phone.session.refreshToken,
    });
    assert.equal(await keysLeft(), 1);
    assert.equal((await withdraw(phone.session, phone.signed)).status, 401);
    assert.equal((await withdraw(tablet.session, phone.signed)).status, 403);

    await server.api.post('/auth/forgot-password', {email});
    const [letter] = (await server.api.get(`/sandbox/mail?to=${email}`)).items;
    const [, token] = letter.text.match(/token=(\S+)/);
    await server.api.post('/auth/reset-password', {token, password});
    assert.equal(await keysLeft(), 0);
    const renewed = await server.api.post('/auth/login', {email, password});
    assert.equal((await withdraw(renewed, tablet.signed)).status, 403);
  });
}
