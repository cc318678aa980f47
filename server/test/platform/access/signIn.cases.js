import assert from 'node:assert/strict';
import {before, describe, test} from 'node:test';
import {server, trader} from '../../accounts/support.js';
import {assertAllUnauthenticated, readRoutes} from './routes.js';

// Opening a route to visitors has to be a decision, so each is listed here.
const PUBLIC_ROUTES = [
  'GET /assets',
  'GET /candles',
  'GET /health',
  'GET /help',
  'GET /legal',
  'GET /legal/{document}',
  'GET /openapi.json',
  'GET /rates',
  'GET /ready',
  'GET /sparklines',
  'GET /statistics',
  'GET /support',
  'GET /tickers',
  'GET /unsubscribe',
  'POST /auth/check-reset-link',
  'POST /auth/forgot-password',
  'POST /auth/login',
  'POST /auth/logout',
  'POST /auth/refresh',
  'POST /auth/reset-password',
  'POST /auth/signup',
  'POST /payments/skrill/refund-reports/{id}',
  'POST /payments/skrill/reports',
  'POST /unsubscribe',
];

export const describeSignIn = () =>
  describe('every route in the OpenAPI document', () => {
    let routes;
    before(async () => {
      routes = await readRoutes();
    });

    test('is public only if it is meant to be', () => {
      assert.deepEqual(routes.open.map(({name}) => name).sort(), PUBLIC_ROUTES);
    });

    test('has a response schema, the sandbox’s too', async () => {
      const {paths} = await server.api.get('/openapi.json');
      const without = Object.entries(paths).flatMap(([path, methods]) =>
        Object.entries(methods)
          .filter(
            ([, {responses}]) =>
              !Object.keys(responses).some(status => /^[23]/.test(status)),
          )
          .map(([method]) => `${method} ${path}`),
      );
      assert.deepEqual(without, []);
    });

    test('refuses a visitor', () => assertAllUnauthenticated(routes.guarded));

    test('refuses a token that is unsigned', async () => {
      const [, claims] = (await trader()).accessToken.split('.');
      const header = Buffer.from('{"alg":"none"}').toString('base64url');
      await assertAllUnauthenticated(routes.guarded, {
        accessToken: `${header}.${claims}.`,
      });
    });

    test('keeps customers and staff to their own routes', async () => {
      await assertAllUnauthenticated(routes.staff, await trader());
      await assertAllUnauthenticated(routes.customer, {
        accessToken: server.parts.settings.opsToken,
      });
    });
  });
