import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {call, signUp} from '../../accounts/support.js';

const HEADERS = {
  'strict-transport-security': /max-age=\d{8}/,
  'x-content-type-options': /^nosniff$/,
  'referrer-policy': /^no-referrer$/,
  'cross-origin-opener-policy': /^same-origin$/,
};

const POLICY = [
  "default-src 'self'",
  "script-src 'self'",
  "object-src 'none'",
  "base-uri 'self'",
  "form-action 'self'",
  "frame-ancestors 'self'",
];

export const describeHeaders = () =>
  describe('a reply', () => {
    test('has the security headers, be it a page, data or a refusal', async () => {
      for (const route of [
        'GET /app/',
        'GET /help',
        'GET /tickers',
        'GET /me',
        'GET /nowhere',
      ]) {
        const {headers} = await call(route, {
          headers: {origin: 'https://other.example'},
        });
        for (const [name, form] of Object.entries(HEADERS))
          assert.match(headers.get(name), form, route);
        const policy = headers.get('content-security-policy');
        assert.deepEqual(
          POLICY.filter(directive => !policy.split(';').includes(directive)),
          [],
          route,
        );
        assert.doesNotMatch(policy, /https?:|\*|unsafe-eval/, route);
        assert.equal(headers.get('access-control-allow-origin'), null, route);
      }
    });

    test('with tokens or a user’s data is never cached', async () => {
      const as = await signUp();
      for (const {headers} of [
        as,
        await call('GET /me', {as}),
        await call('GET /statement.csv', {as}),
      ])
        assert.equal(headers.get('cache-control'), 'no-store');
    });
  });
