// A browser has no keystore, so it asks for its refresh token in a cookie that
// scripts cannot read. Other clients get theirs in the reply.
import {ApiError} from '../platform/errors.js';
import {IDLE_LIFETIME_MS} from './sessions.js';

const COOKIE = 'refresh_token';

const wantsCookie = ({headers}) => headers['x-session-transport'] === 'cookie';

export function createTransport({settings}) {
  const cookieOptions = () => ({
    path: '/auth',
    httpOnly: true,
    sameSite: 'strict',
    secure: settings.publicUrl.startsWith('https:'),
  });

  return {
    /** Browsers name the page behind every POST; a client that names none is no browser. */
    assertOwnOrigin(request) {
      const {origin} = request.headers;
      if (!wantsCookie(request) || origin === undefined) return;
      const own = [
        new URL(settings.publicUrl).origin,
        `${request.protocol}://${request.host}`,
      ];
      if (!own.includes(origin)) {
        throw new ApiError(
          403,
          'wrong_origin',
          `Open the app at ${own[0]} to sign in.`,
        );
      }
    },

    refreshTokenOf: request =>
      (wantsCookie(request)
        ? request.cookies[COOKIE]
        : request.body.refreshToken) ?? '',

    /** Gives the reply's body. */
    deliver(request, reply, {refreshToken, ...rest}) {
      reply.header('cache-control', 'no-store');
      if (!wantsCookie(request)) return {...rest, refreshToken};
      reply.setCookie(COOKIE, refreshToken, {
        ...cookieOptions(),
        maxAge: IDLE_LIFETIME_MS / 1000,
      });
      return rest;
    },

    clear(request, reply) {
      if (wantsCookie(request)) reply.clearCookie(COOKIE, cookieOptions());
    },
  };
}
