import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {describe, test} from 'node:test';
import {DAY_MS} from '@exchange/core/durations';
import {confirmed} from '../../../../testing/withdrawalCode.js';
import {call, server, trader} from '../../accounts/support.js';
import {
  BITCOIN,
  balanceOf,
  newTxHash,
  postWithdrawal,
} from '../../custody/support.js';
import {assertAllUnauthenticated, newNetwork, readRoutes} from './routes.js';

// Whatever is not listed is for OPS_TOKEN alone.
// prettier-ignore
const ROUTES_BY_ROLE = {
  feed: ['POST /prices', 'POST /candles'],
  metrics: ['GET /metrics', 'GET /audit', 'GET /position', 'GET /fills'],
  support: ['GET /customer', 'POST /users/{id}/freeze', 'GET /tickets', 'POST /tickets/{id}/replies',
    'POST /tickets/{id}/close', 'GET /kyc', 'GET /kyc/{id}', 'GET /kyc/{id}/photos/{name}',
    'POST /kyc/{id}/decision'],
  chain: ['GET /addresses', 'POST /addresses', 'POST /transfers'],
  treasury: ['GET /withdrawals', 'POST /withdrawals/{id}/release', 'POST /withdrawals/{id}/reject',
    'GET /refunds', 'POST /refunds/{id}/outcome', 'GET /suspense', 'POST /suspense/{id}/resolve',
    'GET /chargebacks', 'POST /chargebacks/{id}/recover', 'GET /reserves', 'POST /reserves',
    'POST /hedges', 'GET /position', 'GET /fills', 'GET /prices/doubts', 'POST /prices/accept',
    'POST /trading', 'POST /assets/{symbol}'],
};

async function keyFor(role) {
  const name = `${role} ${randomUUID()}`;
  const key = await server.ops.post('/ops/keys', {name, role});
  return {...key, accessToken: key.token};
}

const logOf = async ({name}) =>
  (await server.ops.get(`/ops/log?${new URLSearchParams({key: name})}`)).items;

const deedsOf = async key =>
  (await logOf(key)).map(({action, subject, status}) => [
    action,
    subject,
    status,
  ]);

export const describeRoles = () =>
  describe('a staff key', () => {
    for (const [role, allowed] of Object.entries(ROUTES_BY_ROLE)) {
      test(`for ${role} opens its own routes, and no other`, async () => {
        const routes = await readRoutes();
        const as = await keyFor(role);
        const from = newNetwork();
        const opened = [];
        for (const {name} of routes.staff) {
          const {status, error} = await call(
            name.replace(/{\w+}/g, randomUUID()),
            {as, from, ...(/^POST/.test(name) && {body: {enabled: true}})},
          );
          assert.ok(![401, 429, 500].includes(status), `${name}: ${status}`);
          if (status === 403) assert.equal(error.code, 'wrong_role');
          else opened.push(name.replace('/ops', ''));
        }
        assert.deepEqual(opened.sort(), allowed.toSorted());
        await assertAllUnauthenticated(routes.customer, as);
      });
    }

    test('for treasury stops an asset, but cannot change its limits', async () => {
      const as = await keyFor('treasury');
      const change = body => call('POST /ops/assets/TRX', {as, body});
      assert.equal((await change({enabled: true})).status, 200);
      for (const body of [{bandPct: '50'}, {enabled: true, maxOrder: '9'}])
        assert.equal((await change(body)).error.code, 'wrong_role');
    });

    test('of the price feed can neither credit 25 BTC nor release it, and the log names who did', async () => {
      const [feed, chain, treasury] = await Promise.all(
        ['feed', 'chain', 'treasury'].map(keyFor),
      );
      const account = await trader({});
      const {address} = await account.api.get('/deposit-addresses/BTC');
      const coins = {asset: 'BTC', amount: '25'};
      const body = {...coins, address, txHash: newTxHash()};
      const credit = as =>
        call('POST /ops/transfers', {as, body: {...body, status: 'confirmed'}});
      for (const as of [feed, treasury])
        assert.equal((await credit(as)).error.code, 'wrong_role');
      assert.equal((await balanceOf(account, 'BTC')).available, '0');
      await credit(chain);

      const {withdrawal} = await postWithdrawal(server, account, {
        ...coins,
        address: BITCOIN,
      });
      await confirmed(account, withdrawal);
      const release = as =>
        call(`POST /ops/withdrawals/${withdrawal.id}/release`, {
          as,
          body: {txHash: newTxHash()},
        });
      for (const as of [feed, chain])
        assert.equal((await release(as)).error.code, 'wrong_role');
      assert.equal((await balanceOf(account, 'BTC')).locked, '25');
      await release(treasury);

      const TRANSFER = 'POST /ops/transfers';
      const RELEASE = 'POST /ops/withdrawals/:id/release';
      assert.deepEqual(await deedsOf(feed), [
        [RELEASE, null, 403],
        [TRANSFER, null, 403],
      ]);
      assert.deepEqual(await deedsOf(chain), [
        [RELEASE, null, 403],
        [TRANSFER, body.txHash, 200],
      ]);
      assert.deepEqual(await deedsOf(treasury), [
        [RELEASE, withdrawal.id, 200],
        [TRANSFER, null, 403],
      ]);
      const [, {details, userId}] = await logOf(chain);
      assert.deepEqual(
        [details, userId],
        [{...coins, txHash: body.txHash, status: 'confirmed'}, account.user.id],
      );
    });

    test('is stored hashed, and ends when revoked; what it did stays', async () => {
      const {db} = server.parts;
      const key = await keyFor('support');
      const {user} = await trader();
      const lookUp = () =>
        call(`GET /ops/customer?who=${user.email}`, {as: key});
      await lookUp();
      const stored = await db.query(
        `SELECT staff_keys::text || encode(token_hash, 'escape') AS row FROM staff_keys
         UNION ALL SELECT staff_actions::text FROM staff_actions`,
      );
      const listed = await server.ops.get('/ops/keys');
      assert.equal(listed.items[0].id, key.id);
      for (const secret of [key.token, user.email])
        assert.ok(!JSON.stringify([stored, listed]).includes(secret));

      await server.ops.delete(`/ops/keys/${key.id}`);
      assert.equal((await lookUp()).status, 401);
      await assert.rejects(server.ops.delete(`/ops/keys/${key.id}`), {
        status: 404,
      });
      assert.deepEqual(await deedsOf(key), [
        ['GET /ops/customer', user.id, 200],
      ]);
      const {items} = await server.ops.get(`/ops/log?subject=${key.id}`);
      assert.deepEqual(
        items.map(item => `${item.key} ${item.action} ${item.status}`),
        [
          'OPS_TOKEN DELETE /ops/keys/:id 404',
          'OPS_TOKEN DELETE /ops/keys/:id 204',
          'OPS_TOKEN POST /ops/keys 201',
        ],
      );
    });

    test('needs a name, which cannot pass for OPS_TOKEN', async () => {
      for (const name of [' ', 'ops_token '])
        await assert.rejects(
          server.ops.post('/ops/keys', {name, role: 'feed'}),
          /"field":"name"/,
        );
    });

    test('does nothing that the log cannot record', async t => {
      const {db, log} = server.parts;
      t.mock.method(log, 'error', () => {});
      const account = await trader();
      await db.script(
        'ALTER TABLE staff_actions ADD CONSTRAINT broken CHECK (false) NOT VALID',
      );
      t.after(() =>
        db.script('ALTER TABLE staff_actions DROP CONSTRAINT broken'),
      );
      await assert.rejects(
        server.ops.post(`/ops/users/${account.user.id}/freeze`, {frozen: true}),
        {status: 500},
      );
      assert.equal((await account.api.get('/me')).frozen, false);
    });

    test('has its refusals logged for 90 days, and its deeds for five years', async () => {
      const {db, jobs} = server.parts;
      const as = await keyFor('treasury');
      await call('POST /ops/trading', {as, body: {paused: false}});
      await call('GET /ops/log', {as});
      async function statusesAfter(days) {
        await db.query(
          'UPDATE staff_actions SET created_at = $2 WHERE key_id = $1',
          [as.id, new Date(Date.now() - days * DAY_MS)],
        );
        await jobs.runAll();
        return (await logOf(as)).map(({status}) => status);
      }
      assert.deepEqual(await statusesAfter(89), [403, 200]);
      assert.deepEqual(await statusesAfter(5 * 365), [200]);
      assert.deepEqual(await statusesAfter(5 * 367), []);
    });
  });
