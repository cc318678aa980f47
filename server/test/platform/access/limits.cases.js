import assert from 'node:assert/strict';
import {once} from 'node:events';
import {request} from 'node:http';
import {describe, test} from 'node:test';
import {WebSocket} from 'ws';
import {eventually} from '../../../../testing/eventually.js';
import {
  PASSWORD,
  call,
  newEmail,
  server,
  signIn,
  signUp,
  statusOf,
} from '../../accounts/support.js';
import {formOf} from '../../identity/forms.js';
import {newNetwork} from './routes.js';

const RATE = 300;
const SOCKETS = 25;
const KILOBYTE = 2 ** 10;
const MEGABYTE = 2 ** 20;

export const LIMITS = {
  RATE_LIMIT_PER_MINUTE: String(RATE),
  MAX_SOCKETS: String(SOCKETS),
};

/** The answer to a request that announces a body and never sends it. */
async function statusBeforeBody(path, headers) {
  const sending = request(server.url + path, {method: 'POST', headers});
  sending.flushHeaders();
  const [reply] = await once(sending, 'response');
  sending.destroy();
  return reply.statusCode;
}

/** Makes a request until it is refused for its rate, and counts those that were not. */
async function admitted(send) {
  for (let count = 0; count <= RATE; count++) {
    const {status, error, headers} = await send(count);
    if (status !== 429) continue;
    assert.equal(error.code, 'rate_limited');
    return {count, retryAfter: headers.get('retry-after')};
  }
  assert.fail('No request was refused');
}

async function openSocket(from = newNetwork()) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/live`, {
    headers: {'x-forwarded-for': from},
  });
  await once(socket, 'open');
  return socket;
}

export function describeLimits() {
  describe('a stated limit', () => {
    for (const [path, type, most] of [
      ['/tickets', 'application/json', MEGABYTE],
      ['/kyc', 'multipart/form-data; boundary=x', 31 * MEGABYTE],
      [
        '/payments/skrill/reports',
        'application/x-www-form-urlencoded',
        16 * KILOBYTE,
      ],
    ]) {
      test(`refuses a body over ${most} bytes at ${path} before it is sent`, async () => {
        const status = await statusBeforeBody(path, {
          authorization: `Bearer ${(await signUp()).accessToken}`,
          'content-type': type,
          'content-length': most + 1,
        });
        assert.equal(status, 413);
      });
    }

    test('refuses an upload with a fourth file, and the 21st upload in a minute', async () => {
      const as = await signUp();
      const file = Buffer.from('x');
      const body = formOf({a: file, b: file, c: file, d: file});
      const upload = () => call('POST /kyc', {as, body});
      assert.match((await upload()).error.message, /too many parts/);
      assert.equal((await admitted(upload)).count, 19);
    });

    test('counts a user’s requests from any address, and nobody else’s', async () => {
      const [as, other] = [await signUp(), await signUp()];
      const {count, retryAfter} = await admitted(turn =>
        call(turn % 2 ? 'GET /me' : 'GET /assets', {as, from: newNetwork()}),
      );
      assert.equal(count, RATE);
      assert.match(retryAfter, /^\d+$/);
      assert.equal(await statusOf('GET /me', {as: other}), 200);
      const again = await signIn(as.user.email, PASSWORD, {
        as,
        from: newNetwork(),
      });
      assert.equal(again.status, 200);
    });

    test('bounds one network’s sockets, until they sign in or close', async t => {
      const {live, settings} = server.parts;
      const {accessToken: token} = await signUp();
      // The request limit was read at start-up, so this lowers only the sockets'.
      settings.rateLimitPerMinute = 2;
      t.after(() => (settings.rateLimitPerMinute = RATE));
      t.after(live.dropSockets);
      const network = newNetwork();
      const open = () => openSocket(network);
      const [first, second] = [await open(), await open()];
      await assert.rejects(open(), /429/);
      await openSocket(newNetwork());

      first.send(JSON.stringify({type: 'auth', token}));
      await eventually(open);
      second.close();
      await eventually(open);
      await assert.rejects(open(), /429/);
    });

    test('refuses a socket once the server is full', async t => {
      const {live} = server.parts;
      t.after(live.dropSockets);
      while (live.socketCount() < SOCKETS) await openSocket();
      await assert.rejects(openSocket(), /503/);
    });
  });

  describe('behind a proxy', () => {
    test('a visitor is the address that the proxy added, whatever the visitor claims', async () => {
      const routes = ['GET /assets', 'GET /me', 'GET /ops/audit'];
      const {count} = await admitted(turn =>
        call(routes[turn % routes.length], {
          from: `${newNetwork()}, 203.0.113.1`,
        }),
      );
      assert.equal(count, RATE);
      assert.equal(await statusOf('GET /assets', {from: '203.0.113.2'}), 200);
      assert.equal(await statusOf('GET /health', {from: '203.0.113.1'}), 200);
    });

    test('guesses from one IPv6 network do not lock the owner out', async () => {
      const {user} = await signUp();
      const network = newNetwork();
      const {count} = await admitted(host =>
        signIn(user.email, 'not the password', {from: network + host}),
      );
      assert.equal(count, 10);
      assert.equal(
        (await signIn(user.email, PASSWORD, {from: newNetwork()})).status,
        200,
      );
    });

    test('guesses from everywhere stop at fifty', async () => {
      const email = newEmail();
      const {count} = await admitted(() =>
        signIn(email, 'not the password', {from: newNetwork()}),
      );
      assert.equal(count, 50);
    });
  });
}
