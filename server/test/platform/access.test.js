import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, describe, it} from 'node:test';
import {apiClient} from '../../../testing/apiClient.js';
import {BITCOIN} from '../custody/support.js';
import {startServer} from '../support/server.js';

// Opening a route to visitors has to be a decision, so each is listed here.
const PUBLIC_ROUTES = [
  'GET /assets',
  'GET /candles',
  'GET /health',
  'GET /help',
  'GET /openapi.json',
  'GET /rates',
  'GET /sparklines',
  'GET /support',
  'GET /tickers',
  'POST /auth/forgot-password',
  'POST /auth/login',
  'POST /auth/logout',
  'POST /auth/refresh',
  'POST /auth/reset-password',
  'POST /auth/signup',
  'POST /payments/skrill/reports',
];

let server, owner, stranger, routes;

before(async () => {
  server = await startServer();
  owner = await server.createUser({balances: {EUR: '500.00', BTC: '1'}});
  stranger = await server.createUser();
  const {paths} = await server.api.get('/openapi.json');
  routes = Object.entries(paths)
    .filter(([path]) => !path.startsWith('/sandbox/'))
    .flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, {security}]) => ({
        method,
        path,
        name: `${method.toUpperCase()} ${path}`,
        isPublic: security.length === 0,
        isForStaff: path.startsWith('/ops/'),
      })),
    );
});
after(() => server.stop());

async function assertAllAnswer(
  status,
  api,
  chosen,
  {id = randomUUID(), body} = {},
) {
  assert.ok(chosen.length > 0);
  for (const {method, path, name} of chosen) {
    const call = api[method](
      path.replace(/{\w+}/g, id),
      method === 'get' ? undefined : body,
    );
    await assert.rejects(call, {status}, `${name} must answer ${status}`);
  }
}

describe('Every route in the OpenAPI document', () => {
  const guarded = () => routes.filter(({isPublic}) => !isPublic);

  it('is public only if it is meant to be', () => {
    const open = routes.filter(({isPublic}) => isPublic).map(({name}) => name);
    assert.deepEqual(open.sort(), PUBLIC_ROUTES);
  });

  it('refuses a visitor, and a token that is not ours', async () => {
    await assertAllAnswer(401, server.api, guarded());
    await assertAllAnswer(401, apiClient(server.url, 'not-a-token'), guarded());
  });

  it('keeps customers and staff to their own routes', async () => {
    await assertAllAnswer(
      401,
      owner.api,
      guarded().filter(route => route.isForStaff),
    );
    await assertAllAnswer(
      401,
      server.ops,
      guarded().filter(route => !route.isForStaff),
    );
  });

  it('refuses a token once its user has signed out', async () => {
    const {api, refreshToken} = await server.createUser();
    await api.get('/me');
    await api.post('/auth/logout', {refreshToken});
    await assertAllAnswer(401, api, guarded());
  });

  it('answers 404 for another user’s id', async () => {
    const {api, password} = owner;
    const quote = await api.post('/quotes', {
      pair: 'BTC-EUR',
      side: 'buy',
      fiatAmount: '50',
      payMethod: 'card',
    });
    const owned = {
      orders: await api.post('/orders', {quoteToken: quote.token}),
      deposits: await api.post('/deposits', {
        asset: 'EUR',
        amount: '20',
        method: 'card',
      }),
      withdrawals: await api.post('/withdrawals', {
        asset: 'BTC',
        amount: '0.01',
        address: BITCOIN,
        password,
      }),
      alerts: await api.post('/alerts', {
        pair: 'BTC-EUR',
        direction: 'above',
        price: '900000',
      }),
      tickets: await api.post('/tickets', {
        subject: 'A question',
        body: 'Where is my statement?',
      }),
    };
    const bodies = {alerts: {price: '800000'}, tickets: {body: 'Any news?'}};
    for (const route of guarded().filter(
      ({path, isForStaff}) => path.includes('{id}') && !isForStaff,
    )) {
      const kind = route.path.split('/')[1];
      assert.ok(owned[kind], `${route.name} needs an example in this test`);
      await assertAllAnswer(404, stranger.api, [route], {
        id: owned[kind].id,
        body: route.method === 'delete' ? undefined : bodies[kind],
      });
    }
  });
});

it('reports orders, waiting payments, the age of prices and the audit as metrics', async () => {
  const quote = await owner.api.post('/quotes', {
    pair: 'BTC-EUR',
    side: 'buy',
    fiatAmount: '50',
  });
  await owner.api.post('/orders', {quoteToken: quote.token});
  await owner.api.post('/orders', {quoteToken: quote.token});
  await owner.api.post('/deposits', {
    asset: 'EUR',
    amount: '20',
    method: 'card',
  });
  const metrics = await server.ops.get('/ops/metrics');
  assert.match(metrics, /^exchange_orders_total{status="filled"} 1$/m);
  assert.match(metrics, /^exchange_payments_pending [1-9]/m);
  assert.match(metrics, /^exchange_price_age_seconds{pair="BTC-EUR"} /m);
  assert.match(metrics, /^exchange_audit_ok 1$/m);
  assert.doesNotMatch(metrics, new RegExp(owner.user.id));
});
