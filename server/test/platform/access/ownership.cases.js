import assert from 'node:assert/strict';
import {before, describe, test} from 'node:test';
import {PASSWORD, call, server, trader} from '../../accounts/support.js';
import {
  DEPOSIT,
  FUNDS,
  PLAN,
  REMAINDER,
  SWEEP,
  TARGET,
  WITHDRAWAL,
  customerWithEverything,
} from './belongings.js';
import {readRoutes} from './routes.js';

const inPath = (kind, body) => ({
  id: [404, ({ids}) => ({id: ids[kind], body})],
});
const asCursor = {
  cursor: [200, ({ids}) => ({query: `?cursor=${ids.notification}`})],
};
const byKey = {key: [200, ({keys}) => ({query: `?key=${keys.idempotency}`})]};
/** A key is its user's own, so a stranger who sends it makes something new. */
const withKey = body => ({
  'idempotency-key': [
    201,
    ({keys}) => ({body, headers: {'idempotency-key': keys.idempotency}}),
  ],
});

/**
 * Every customer route. For each input that can name something of a user's, the status
 * that a stranger gets, and the request in which the stranger names the owner's.
 */
const ATTEMPTS = {
  'GET /me': {},
  'GET /me/data': {},
  'PATCH /me': {},
  'DELETE /me': {},
  'POST /me/email': {},
  'POST /auth/change-email': {
    token: [409, ({keys}) => ({body: {token: keys.changeLink}})],
  },
  'POST /me/password': {},
  'GET /me/second-factor': {},
  'POST /me/second-factor': {},
  'DELETE /me/second-factor': {},
  'POST /me/second-factor/confirm': {},
  'POST /me/recovery-codes': {},
  'GET /me/sessions': {},
  'DELETE /me/sessions': {},
  'DELETE /me/sessions/{id}': inPath('otherSignIn'),
  'PUT /me/favourites/{asset}': {},
  'DELETE /me/favourites/{asset}': {},
  'POST /auth/confirm-email': {
    token: [409, ({keys}) => ({body: {token: keys.emailLink}})],
  },
  'POST /auth/resend-confirmation': {},
  'GET /kyc': {},
  'POST /kyc': {},
  'GET /notifications': asCursor,
  'POST /notifications/read': {
    ids: [404, ({ids}) => ({body: {ids: [ids.notification]}})],
  },
  'POST /device-tokens': {
    token: [200, ({keys}) => ({body: {token: keys.device, platform: 'ios'}})],
  },
  'GET /portfolio': {},
  'GET /portfolio/history': {},
  'GET /portfolio/performance': {},
  'GET /portfolio/movements/{asset}': {},
  'GET /statement.csv': {},
  'GET /statement.xlsx': {},
  'GET /export.csv': {},
  'GET /tax-report': {},
  'GET /tax-report.csv': {},
  'GET /tax-report.pdf': {},
  'POST /tax-preview': {
    quoteToken: [404, ({keys}) => ({body: {quoteToken: keys.saleQuote}})],
  },
  'GET /sweeps/preview': {},
  'POST /sweeps': withKey(SWEEP),
  'POST /remainders': withKey(REMAINDER),
  'POST /quotes': {},
  'POST /orders': {
    quoteToken: [404, ({keys}) => ({body: {quoteToken: keys.quote}})],
  },
  'GET /orders': {
    ...asCursor,
    ...byKey,
    planId: [200, ({ids}) => ({query: `?planId=${ids.plan}`})],
    quoteId: [200, ({keys}) => ({query: `?quoteId=${keys.quoteId}`})],
  },
  'GET /trades': {},
  'GET /orders/{id}': inPath('order'),
  'POST /orders/{id}/cancel': inPath('order'),
  'POST /target-orders': {
    ...withKey(TARGET),
    replaces: [
      404,
      ({ids}) => ({
        body: {...TARGET, replaces: ids.target},
        headers: {'idempotency-key': 'another'},
      }),
    ],
  },
  'POST /plans': withKey(PLAN),
  'GET /plans': byKey,
  'GET /plans/{id}': inPath('plan'),
  'PATCH /plans/{id}': inPath('plan', {status: 'paused'}),
  'DELETE /plans/{id}': inPath('plan'),
  'GET /card-allowance': {},
  'POST /deposits': withKey(DEPOSIT),
  'GET /deposits': asCursor,
  'GET /deposits/{id}': inPath('deposit'),
  'PATCH /deposits/{id}': inPath('coinDeposit', {
    cost: '1',
    currency: 'EUR',
    acquiredAt: '2020-01-01',
  }),
  'POST /deposits/{id}/cancel': inPath('deposit'),
  'GET /deposit-addresses/{asset}': {},
  'POST /withdrawals': {
    ...withKey({...WITHDRAWAL, password: PASSWORD}),
    challenge: [403, ({keys}) => ({body: {...WITHDRAWAL, ...keys.approval}})],
  },
  'GET /withdrawals': asCursor,
  'GET /withdrawals/{id}': inPath('withdrawal'),
  'POST /withdrawals/{id}/confirm': {
    id: [404, ({ids, keys}) => ({id: ids.withdrawal, body: {code: keys.code}})],
  },
  'POST /withdrawals/{id}/cancel': inPath('withdrawal'),
  'GET /withdrawal-limits': {},
  'GET /saved-addresses': {},
  'POST /saved-addresses': {},
  'DELETE /saved-addresses/{id}': inPath('savedAddress'),
  'GET /payout-wallets': {},
  'GET /biometric-key': {},
  'PUT /biometric-key': {},
  'POST /biometric-key/challenge': {},
  'POST /alerts': {},
  'GET /alerts': asCursor,
  'GET /alerts/{id}': inPath('alert'),
  'PATCH /alerts/{id}': inPath('alert', {price: '800000'}),
  'DELETE /alerts/{id}': inPath('alert'),
  'POST /tickets': {},
  'GET /tickets': asCursor,
  'POST /tickets/{id}/replies': inPath('ticket', {body: 'Any news?'}),
};

const NAMES_A_THING = /(^id|Id|[tT]oken)s?$|^(challenge|reference|key)$/;
const UUID_SCHEMA = /uuid|\{12\}/;
const takesAnId = ([name, schema]) =>
  NAMES_A_THING.test(name) || UUID_SCHEMA.test(JSON.stringify(schema));

export const describeOwnership = () =>
  describe('another user’s id', () => {
    let routes, owner, stranger;
    before(async () => {
      await server.api.post('/sandbox/market', {mode: 'held'});
      routes = (await readRoutes()).customer;
      owner = await customerWithEverything();
      stranger = await trader(FUNDS);
    });

    const attempts = Object.entries(ATTEMPTS).flatMap(([name, inputs]) =>
      Object.entries(inputs).map(([input, [status, requestOf]]) => ({
        label: `${name} with ${input}`,
        status,
        send(as) {
          const {id, query = '', ...request} = requestOf(owner);
          return call(name.replace('{id}', id) + query, {as, ...request});
        },
      })),
    );

    function assertHidesOwner({text}, label) {
      for (const [kind, id] of Object.entries(owner.ids))
        assert.ok(!text.includes(id), `${label} shows the owner’s ${kind}`);
    }

    const ownersLists = () =>
      Promise.all(
        routes
          .filter(({inputs}) => inputs.some(([name]) => name === 'cursor'))
          .map(async ({name}) => (await call(name, {as: owner})).items),
      );

    test('is tried on every customer route, in every input that takes one', () => {
      const documented = routes.map(({name, inputs}) => [
        name,
        inputs
          .filter(takesAnId)
          .map(([input]) => input)
          .sort(),
      ]);
      const tried = Object.entries(ATTEMPTS).map(([name, inputs]) => [
        name,
        Object.keys(inputs)
          .filter(input => input !== 'idempotency-key')
          .sort(),
      ]);
      assert.deepEqual(
        Object.fromEntries(tried),
        Object.fromEntries(documented),
      );
    });

    test('is in no reply to a stranger', async () => {
      for (const {name} of routes.filter(route =>
        /^GET [^{]+$/.test(route.name),
      )) {
        const query =
          name === 'GET /trades' ? 'asset=BTC' : 'currency=EUR&format=koinly';
        const reply = await call(`${name}?${query}`, {as: stranger});
        assert.equal(reply.status, 200, name);
        assertHidesOwner(reply, name);
      }
    });

    test('gets a stranger nothing, and changes nothing of the owner’s', async () => {
      const lists = await ownersLists();
      for (const {label, status, send} of attempts) {
        const reply = await send(stranger);
        assert.equal(reply.status, status, `${label}: ${reply.text}`);
        assertHidesOwner(reply, label);
      }
      assert.deepEqual(await ownersLists(), lists);
    });

    test('works for its owner, in the same requests', async () => {
      for (const {label, send} of attempts) {
        const {status, text} = await send(owner);
        assert.ok(status < 300, `${label}: ${text}`);
      }
    });
  });
