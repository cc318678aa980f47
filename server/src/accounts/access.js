import {createHash, timingSafeEqual} from 'node:crypto';
import {tradingProblem} from '@exchange/core/accounts';
import {ApiError} from '../platform/errors.js';

export const unauthenticated = (message = 'Sign in to continue.') =>
  new ApiError(401, 'unauthenticated', message);

const bearerOf = ({headers}) =>
  /^Bearer +(\S+)$/i.exec(headers.authorization)?.[1] ?? '';

const digest = text => createHash('sha256').update(text).digest();

/** Enforces each route's `config.access`. A route that names none needs a sign-in. */
export function guardRoutes(app, {settings}, {sessions, transport}) {
  async function admitUser(request) {
    const signIn = await sessions.authenticate(bearerOf(request));
    if (!signIn) throw unauthenticated();
    request.user = signIn.user;
    request.sessionId = signIn.sessionId;
  }

  const guards = {
    public: transport.assertOwnOrigin,
    user: admitUser,
    async trader(request) {
      await admitUser(request);
      const problem = tradingProblem(request.user);
      if (problem) throw new ApiError(403, problem.code, problem.message);
    },
    ops(request) {
      const token = bearerOf(request);
      if (
        !token ||
        !timingSafeEqual(digest(token), digest(settings.opsToken))
      ) {
        throw unauthenticated('The operations token is missing or wrong.');
      }
    },
  };

  app.decorateRequest('sessionId', null);
  app.addHook('onRequest', async request => {
    if (request.is404) return;
    await guards[request.routeOptions.config.access ?? 'user'](request);
  });
}
