import {unauthenticated} from '../platform/errors.js';
import {assertRole, hasRole} from '../platform/staffRoute.js';
import {assertMayTrade} from './users.js';

export const bearerOf = ({headers}) =>
  /^Bearer +(\S+)$/i.exec(headers.authorization)?.[1] ?? '';

const accessOf = request =>
  request.is404 ? 'public' : (request.routeOptions.config.access ?? 'user');

const rolesOf = request => request.routeOptions.config.roles;

function assertSignedIn({user}) {
  if (!user) throw unauthenticated();
}

/** Enforces each route's `config.access`. A route that names none needs a sign-in. */
export function guardRoutes(app, {staff, sessions, transport}) {
  async function identify(request) {
    const access = accessOf(request);
    const token = bearerOf(request);
    if (!token) return;
    if (access === 'public') {
      // Signing up and in stay counted by address, or more accounts would buy more guesses.
      if (request.method === 'GET')
        request.bearerId = sessions.bearerIdOf(token);
      return;
    }
    if (access === 'ops') {
      request.staff = await staff.holderOf(token);
      request.isStaff = hasRole(request.staff, rolesOf(request));
      return;
    }
    const signIn = await sessions.authenticate(token);
    request.user = signIn?.user;
    request.sessionId = signIn?.sessionId;
    request.bearerId = signIn?.user.id;
  }

  const guards = {
    public: transport.assertOwnOrigin,
    user: assertSignedIn,
    trader(request) {
      assertSignedIn(request);
      assertMayTrade(request.user);
    },
    ops(request) {
      if (!request.staff)
        throw unauthenticated('The staff key is missing, wrong or revoked.');
      assertRole(request.staff, rolesOf(request));
    },
  };

  app.decorateRequest('sessionId', null);
  app.decorateRequest('bearerId', null);
  app.decorateRequest('staff', null);
  app.decorateRequest('isStaff', false);
  // The rate limit runs between these two, so that it also counts those who are refused.
  app.addHook('onRequest', identify);
  app.addHook('preParsing', (request, reply, body, done) => {
    const access = accessOf(request);
    if (access !== 'public') reply.header('cache-control', 'no-store');
    guards[access](request);
    done();
  });
}
