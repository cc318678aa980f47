import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {
  PASSWORD,
  call,
  forgetful,
  freeze,
  refresh,
  remove,
  reset,
  server,
  signIn,
  signOut,
  statusOf,
  trader,
} from '../../accounts/support.js';
import {connect} from '../../market/support.js';
import {BUY, DEPOSIT, FUNDS, SWEEP, WITHDRAWAL} from './belongings.js';
import {assertAllUnauthenticated, readRoutes} from './routes.js';

/** Each is done on one device, and says whether it signs out the account's others too. */
const ENDINGS = [
  ['signing out', ({account}) => signOut(account), false],
  ['a password reset', ({token}) => reset(token), true],
  ['deleting the account', ({account}) => remove(account), true],
];

const withSocket = async account => ({
  ...account,
  socket: await connect(server.url, account.accessToken),
});

async function assertSignedOut(device) {
  // A deletion that is repeated is told that it has happened.
  const routes = (await readRoutes()).guarded.filter(
    ({name}) => name !== 'DELETE /me',
  );
  await assertAllUnauthenticated(routes, device);
  assert.equal((await refresh(device)).status, 401);
  await device.socket.next('unauthenticated');
  device.socket.send({type: 'auth', token: device.accessToken});
  await device.socket.next('unauthenticated');
}

async function assertSignedIn(device) {
  await call('PATCH /me', {as: device, body: {favourites: ['ADA']}});
  assert.deepEqual((await device.socket.next('user')).user.favourites, ['ADA']);
}

export const describeRevocation = () =>
  describe('on every route and on open sockets', () => {
    for (const [name, end, endsOthers] of ENDINGS) {
      test(`${name} holds at once`, async () => {
        const {account, token} = await forgetful();
        const phone = await withSocket(account);
        const tablet = await withSocket(await signIn(account.user.email));
        await end({account, token});
        await assertSignedOut(phone);
        await (endsOthers ? assertSignedOut : assertSignedIn)(tablet);
      });
    }

    test('a sign-out whose event is lost holds from the next check', async t => {
      const {bus, live} = server.parts;
      const phone = await withSocket(await trader());
      const tablet = await withSocket(await signIn(phone.user.email));
      const silence = t.mock.method(bus, 'publish', () => {});
      await signOut(phone);
      silence.mock.restore();
      await live.revokeEnded();
      await assertSignedOut(phone);
      await assertSignedIn(tablet);
    });

    test('a freeze holds at once, and leaves reading and support open', async () => {
      const as = await withSocket(await trader(FUNDS));
      const {token: quoteToken} = await as.api.post('/quotes', BUY);
      await freeze(as, true);
      for (const [route, body] of [
        ['POST /orders', {quoteToken}],
        ['POST /quotes', BUY],
        ['POST /deposits', DEPOSIT],
        ['GET /deposit-addresses/BTC'],
        ['POST /withdrawals', {...WITHDRAWAL, password: PASSWORD}],
        ['POST /sweeps', SWEEP],
        ['POST /kyc', new FormData()],
        ['DELETE /me', {password: PASSWORD}],
      ]) {
        const {status, error} = await call(route, {as, body});
        assert.deepEqual([status, error?.code], [403, 'account_frozen'], route);
      }
      assert.equal((await as.socket.next('user')).user.frozen, true);
      assert.equal(await statusOf('GET /portfolio', {as}), 200);
      await as.api.post('/tickets', {subject: 'Frozen', body: 'Why is that?'});
    });
  });
