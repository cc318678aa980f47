import {unauthenticated} from './access.js';
import {TEXT, bodyOf, countryOf, emailOf, newPasswordOf} from './fields.js';
import {hashPassword} from './passwords.js';

const REFRESH_BODY = {type: 'object', properties: {refreshToken: TEXT}};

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
  {users, passwords, sessions, emailLinks, transport},
) {
  app.post(
    '/auth/signup',
    open(
      'Create an account and sign in',
      bodyOf('email', 'password', 'country'),
    ),
    async (request, reply) => {
      const email = emailOf(request.body);
      const country = countryOf(request.body);
      const passwordHash = await hashPassword(newPasswordOf(request.body));
      const grant = await db.transaction(async tx => {
        const user = await users.add(tx, {email, country, passwordHash});
        await emailLinks.send(tx, user, 'confirm-email');
        return sessions.start(tx, user.id);
      });
      return transport.deliver(request, reply.code(201), grant);
    },
  );

  app.post(
    '/auth/login',
    open('Sign in', bodyOf('email', 'password')),
    async (request, reply) => {
      const {body, ip} = request;
      const account = await passwords.identify({
        email: emailOf(body),
        password: body.password,
        ip,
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
