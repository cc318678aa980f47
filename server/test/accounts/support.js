import {randomUUID} from 'node:crypto';
import {after, before} from 'node:test';
import {codeOf, turnOnSecondFactor} from '../../../testing/authenticator.js';
import {startServer} from '../support/server.js';

export const PASSWORD = 'a long enough password';
export const NEW_PASSWORD = 'quite another password';
export const MINUTE_MS = 60_000;

export let server;

/** One server for all the cases of a test file. */
export function shareServer(settings) {
  before(async () => {
    server = await startServer(settings);
  });
  after(() => server.stop());
}

/**
 * Calls a route such as "GET /me", `as` an account and `from` the address that a proxy would name.
 * Resolves with the reply's fields beside its `status`, `headers` and `text`, whether or not it is a refusal.
 */
export async function call(route, {as, from, body, headers} = {}) {
  const [method, path] = route.split(' ');
  const isForm = body instanceof FormData;
  const reply = await fetch(server.url + path, {
    method,
    body: isForm ? body : JSON.stringify(body),
    headers: {
      'idempotency-key': randomUUID(),
      ...(body && !isForm && {'content-type': 'application/json'}),
      ...(as && {authorization: `Bearer ${as.accessToken}`}),
      ...(from && {'x-forwarded-for': from}),
      ...headers,
    },
  });
  const text = await reply.text();
  const isJson = reply.headers.get('content-type')?.includes('json');
  return {
    ...(isJson && JSON.parse(text)),
    status: reply.status,
    headers: reply.headers,
    text,
  };
}

export const statusOf = async (route, options) =>
  (await call(route, options)).status;

export const newEmail = () => `${randomUUID()}@example.com`;
export const signUp = (fields, options) =>
  call('POST /auth/signup', {
    body: {email: newEmail(), password: PASSWORD, country: 'IE', ...fields},
    ...options,
  });
export const signIn = (email, password = PASSWORD, options = {}) =>
  call('POST /auth/login', {body: {email, password}, ...options});
export const refresh = ({refreshToken}) =>
  call('POST /auth/refresh', {body: {refreshToken}});
export const signOut = ({refreshToken}) =>
  call('POST /auth/logout', {body: {refreshToken}});
export const trader = balances =>
  server.createUser({password: PASSWORD, balances});

/** A trader whose second factor is on. `nextCode()` moves time on to a code that is unused. */
export async function guarded(balances) {
  const account = await trader(balances);
  const {clock} = server.parts;
  const factor = await turnOnSecondFactor(account, clock.now());
  function nextCode() {
    clock.advance(30_000);
    return codeOf(factor.uri, clock.now());
  }
  return {...account, ...factor, nextCode};
}

export const freeze = ({user}, frozen) =>
  server.ops.post(`/ops/users/${user.id}/freeze`, {frozen});
export const remove = (as, password = PASSWORD) =>
  call('DELETE /me', {as, body: {password}});

export const mailTo = async ({user}) =>
  (await call(`GET /sandbox/mail?to=${user.email}`)).items;
export const latestToken = async account =>
  /token=(\S+)/.exec((await mailTo(account))[0].text)[1];
export const confirm = (as, token) =>
  call('POST /auth/confirm-email', {as, body: {token}});
export const forget = ({user}) =>
  statusOf('POST /auth/forgot-password', {body: {email: user.email}});
export const reset = (token, password = NEW_PASSWORD) =>
  statusOf('POST /auth/reset-password', {
    body: {token, password},
  });

/** A new account with a confirmed address, and the token of a reset link for it. */
export async function forgetful() {
  const account = await signUp();
  await confirm(account, await latestToken(account));
  await forget(account);
  return {account, token: await latestToken(account)};
}
