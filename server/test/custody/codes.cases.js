import assert from 'node:assert/strict';
import {test} from 'node:test';
import {withdrawalCode} from '../../../testing/withdrawalCode.js';
import {passport, selfie, submit} from '../identity/forms.js';
import {
  BITCOIN,
  RIPPLE,
  balanceOf,
  newTxHash,
  postWithdrawal,
  refuses,
} from './support.js';

const SOME_BITCOIN = {asset: 'BTC', amount: '0.01', address: BITCOIN};
const UNTOUCHED = {available: '1', locked: '0'};

export function codeCases(server) {
  const holder = more =>
    server.createUser({balances: {BTC: '1', XRP: '100'}, ...more});
  const request = async (account, body = SOME_BITCOIN) =>
    (await postWithdrawal(server, account, body)).withdrawal;
  const codeOf = ({api, user}, made) => withdrawalCode(api, user.email, made);
  const enter = ({api}, {id}, code) =>
    api.post(`/withdrawals/${id}/confirm`, {code});
  const cancel = ({api}, {id}) => api.post(`/withdrawals/${id}/cancel`);
  const release = ({id}) =>
    server.ops.post(`/ops/withdrawals/${id}/release`, {txHash: newTxHash()});
  const guess = (account, made) =>
    refuses(enter(account, made, '000000'), 403, 'confirmation_failed');

  test('a password alone, with an unconfirmed address, moves nothing and mails nothing', async () => {
    const account = await holder({emailConfirmed: false});
    const {status, code} = await postWithdrawal(server, account, SOME_BITCOIN);
    assert.deepEqual([status, code], [403, 'email_unconfirmed']);
    assert.deepEqual(await balanceOf(account, 'BTC'), UNTOUCHED);
    const mail = await server.api.get(`/sandbox/mail?to=${account.user.email}`);
    assert.deepEqual(mail.items, []);
  });

  test('a new destination waits for the one letter’s code, and is then known', async () => {
    const account = await holder();
    const made = await request(account);
    assert.equal(made.status, 'requested');
    assert.equal((await balanceOf(account, 'BTC')).locked, '0.01');
    await refuses(release(made), 409, 'not_confirmed');
    assert.equal((await request(account)).status, 'requested');

    const {items} = await server.api.get(
      `/sandbox/mail?to=${account.user.email}`,
    );
    assert.equal(items.length, 2);
    assert.match(items[1].text, /^\D+\d{6}\D[^]*0\.0098 BTC[^]*bc1qw508/);
    const code = await codeOf(account, made);
    const inbox = await account.api.get('/notifications');
    assert.doesNotMatch(JSON.stringify(inbox), new RegExp(`\\b${code}\\b`));

    await refuses(enter(await holder(), made, code), 404, 'not_found');
    await refuses(enter(account, made, '123'), 400, 'invalid_request');
    for (const typed of [` ${code.slice(0, 3)} ${code.slice(3)}\n`, code])
      assert.equal((await enter(account, made, typed)).status, 'processing');
    assert.equal((await request(account)).status, 'processing');
    assert.equal((await release(made)).status, 'sent');
  });

  test('the first release waits for a person to see the identity photos', async () => {
    const account = await server.createUser({
      kycStatus: 'none',
      balances: {BTC: '1'},
    });
    const {body: submission} = await submit(server, account, {
      document: await passport(server),
      selfie: await selfie(server, 'match'),
    });
    await server.parts.queue.runDue();
    const made = await request(account);
    await enter(account, made, await codeOf(account, made));
    await refuses(release(made), 409, 'identity_unreviewed');
    const [queued] = (await server.ops.get('/ops/withdrawals')).items;
    assert.ok(queued.warnings.includes('Nobody has seen the identity photos.'));

    await server.ops.post(`/ops/kyc/${submission.id}/decision`, {
      status: 'verified',
    });
    assert.equal((await release(made)).status, 'sent');
  });

  test('another memo is another destination, and so is one that was only saved', async () => {
    const account = await holder();
    const ripple = {asset: 'XRP', amount: '5', address: RIPPLE, memo: '1'};
    const made = await request(account, ripple);
    await enter(account, made, await codeOf(account, made));
    const other = {...ripple, memo: '2'};
    await account.api.post('/saved-addresses', {...other, label: 'Other'});
    assert.equal((await request(account, other)).status, 'requested');
  });

  test('five wrong codes reject it, even when they come at once', async () => {
    const account = await holder();
    const made = await request(account);
    const replies = await Promise.allSettled(
      Array.from({length: 8}, () => enter(account, made, '000000')),
    );
    assert.deepEqual(
      replies.map(({reason}) => reason.status).sort(),
      [403, 403, 403, 403, 403, 409, 409, 409],
    );
    const code = await codeOf(account, made);
    await refuses(enter(account, made, code), 409, 'already_decided');
    assert.deepEqual(await balanceOf(account, 'BTC'), UNTOUCHED);
  });

  test('new requests do not bring endless guesses', async () => {
    const account = await holder();
    for (let round = 0; round < 5; round++) {
      const made = await request(account);
      for (let tries = 0; tries < 5; tries++) await guess(account, made);
    }
    const last = await request(account);
    const code = await codeOf(account, last);
    await refuses(enter(account, last, code), 429, 'rate_limited');
  });

  test('it lapses after a day', async () => {
    const account = await holder();
    const {id, confirmBy, createdAt} = await request(account);
    assert.equal(Date.parse(confirmBy) - Date.parse(createdAt), 86_400_000);
    const {db, queue} = server.parts;
    const task = await db.one(
      `UPDATE tasks SET due_at = due_at - interval '24 hours' WHERE key = $1 RETURNING due_at`,
      [id],
    );
    assert.equal(task.dueAt.toISOString(), createdAt);
    await queue.runDue();
    const {rejectReason} = await account.api.get(`/withdrawals/${id}`);
    assert.equal(rejectReason, 'It was not confirmed in time.');
    assert.deepEqual(await balanceOf(account, 'BTC'), UNTOUCHED);
  });

  test('its owner can cancel it, once, until it is released', async () => {
    const account = await holder();
    const made = await request(account);
    await refuses(cancel(await holder(), made), 404, 'not_found');
    const ended = await Promise.all([1, 2].map(() => cancel(account, made)));
    for (const {status, isCancelled} of ended)
      assert.deepEqual([status, isCancelled], ['rejected', true]);
    assert.deepEqual(await balanceOf(account, 'BTC'), UNTOUCHED);

    const next = await request(account);
    await enter(account, next, await codeOf(account, next));
    const race = await Promise.allSettled([
      release(next),
      cancel(account, next),
    ]);
    assert.deepEqual(race.map(({reason}) => reason?.status).sort(), [
      409,
      undefined,
    ]);
    assert.equal((await balanceOf(account, 'BTC')).locked, '0');
  });

  test('an address is saved once under its latest label, for its owner only', async () => {
    const {api} = await holder();
    const save = (address, label) =>
      api.post('/saved-addresses', {asset: 'BTC', address, label});
    const {id} = await save(BITCOIN, 'Ledger');
    await save(`bitcoin:${BITCOIN.toUpperCase()}`, ' Cold wallet ');
    await refuses(save(RIPPLE, 'Wrong'), 422, 'invalid_address');
    await refuses(save(BITCOIN, ' '), 400, 'invalid_request');
    const path = `/saved-addresses/${id}`;
    await refuses((await holder()).api.delete(path), 404, 'not_found');
    assert.deepEqual((await api.get('/saved-addresses')).items, [
      {id, asset: 'BTC', address: BITCOIN, memo: null, label: 'Cold wallet'},
    ]);
    await api.delete(path);
    assert.deepEqual((await api.get('/saved-addresses')).items, []);
  });
}
