import {conflict, unauthenticated} from '../platform/errors.js';
import {object} from '../platform/schemas.js';
import {TEXT, bodyOf, countryOf, emailOf, newPasswordOf} from './fields.js';
import {hashPassword} from './passwords.js';
import {networkOf} from './throttle.js';

const MOST_TAKEN_ADDRESSES = 20;

const REFRESH_BODY = object({}, {refreshToken: TEXT});

const open = (summary, body) => ({
  config: {access: 'public'},
  schema: {summary, body},
  // With the token in a cookie, there may be no body at all.
  preValidation: async request => {
    request.body ??= {};
  },
});

export function addSignInRoutes(
  app,
  {db},
  {users, passwords, sessions, emailLinks, transport, throttle},
) {
  /**
   * Signing in at once cannot hide that an address is taken, so each network may learn
   * that of only a few. After those, taken and free addresses are refused alike.
   */
  async function signUp(tx, details, network) {
    const revealed = `taken addresses revealed to ${network}`;
    await throttle.assertRoom(tx, revealed, MOST_TAKEN_ADDRESSES);
    const user = await users.add(tx, details);
    if (user) {
      await emailLinks.send(tx, user, 'confirm-email');
      return sessions.start(tx, user.id);
    }
    const {attempts} = await throttle.add(
      tx,
      `${details.email} revealed to ${network}`,
    );
    if (attempts === 1) await throttle.add(tx, revealed);
  }

  app.post(
    '/auth/signup',
    open(
      'Create an account and sign in',
      bodyOf('email', 'password', 'country'),
    ),
    async (request, reply) => {
      const email = await emailOf(db, request.body);
      const country = countryOf(request.body);
      const passwordHash = await hashPassword(newPasswordOf(request.body));
      const grant = await db.transaction(tx =>
        signUp(tx, {email, country, passwordHash}, networkOf(request)),
      );
      if (!grant) {
        throw conflict(
          'email_taken',
          'This address already has an account. Sign in instead.',
          'email',
        );
      }
      return transport.deliver(request, reply.code(201), grant);
    },
  );

  app.post(
    '/auth/login',
    open('Sign in', bodyOf('email', 'password')),
    async (request, reply) => {
      const account = await passwords.identify({
        email: await emailOf(db, request.body),
        password: request.body.password,
        network: networkOf(request),
      });
      const grant =
        account &&
        (await db.transaction(
          async tx =>
            (await passwords.isCurrent(tx, account)) &&
            sessions.start(tx, account.id),
        ));
      if (!grant)
        throw unauthenticated('That e-mail address or password is not right.');
      return transport.deliver(request, reply, grant);
    },
  );

  app.post(
    '/auth/refresh',
    open('Exchange a refresh token for new tokens', REFRESH_BODY),
    async (request, reply) => {
      const grant = await sessions.refresh(transport.refreshTokenOf(request));
      if (!grant)
        throw unauthenticated('Your sign-in has ended. Sign in again.');
      return transport.deliver(request, reply, grant);
    },
  );

  app.post(
    '/auth/logout',
    open('Sign out', REFRESH_BODY),
    async (request, reply) => {
      await sessions.signOut(transport.refreshTokenOf(request));
      transport.clear(request, reply);
      return reply.code(204).send();
    },
  );
}
