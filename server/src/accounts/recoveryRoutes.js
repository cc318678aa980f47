import {bodyOf, emailOf, newPasswordOf} from './fields.js';
import {hashPassword} from './passwords.js';
import {networkOf} from './throttle.js';
import {lockUser} from './users.js';

const MOST_LETTERS = 5;

export function addRecoveryRoutes(
  app,
  {db, mail},
  {users, passwords, sessions, emailLinks, throttle},
) {
  const config = {access: 'public'};

  // It needs the sign-in too, so an address mistyped at sign-up gives its owner nothing.
  app.post(
    '/auth/confirm-email',
    {schema: {summary: 'Confirm the e-mail address', body: bodyOf('token')}},
    ({user, body}) =>
      db.transaction(async tx => {
        const {emailConfirmed} = await lockUser(tx, user.id);
        if (!emailConfirmed)
          await emailLinks.redeem(tx, user.id, body.token, 'confirm-email');
        return users.confirmEmail(tx, user.id);
      }),
  );

  app.post(
    '/auth/resend-confirmation',
    {schema: {summary: 'Send the confirmation link again'}},
    async ({user}, reply) => {
      if (!user.emailConfirmed) {
        await throttle.count(`confirmation for ${user.email}`, MOST_LETTERS);
        await db.transaction(tx => emailLinks.send(tx, user, 'confirm-email'));
      }
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/forgot-password',
    {
      config,
      schema: {
        summary: 'Send a reset link, if the address is a confirmed one',
        body: bodyOf('email'),
      },
    },
    async ({body}, reply) => {
      const email = await emailOf(db, body);
      await throttle.count(`reset for ${email}`, MOST_LETTERS);
      await db.transaction(async tx => {
        const user = await tx.one(
          'SELECT id, email FROM users WHERE email = $1 AND email_confirmed FOR SHARE',
          [email],
        );
        if (user) await emailLinks.send(tx, user, 'reset-password');
      });
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/reset-password',
    {
      config,
      schema: {
        summary: 'Set a new password and sign out everywhere',
        body: bodyOf('token', 'password'),
      },
    },
    async (request, reply) => {
      const {body} = request;
      const userId = await emailLinks.ownerOf(body.token, 'reset-password');
      const passwordHash = await hashPassword(newPasswordOf(body));
      const {email} = await db.transaction(async tx => {
        const user = await lockUser(tx, userId);
        await emailLinks.redeem(tx, userId, body.token, 'reset-password');
        await passwords.replace(tx, userId, passwordHash);
        await sessions.endAll(tx, userId);
        await mail.queue(tx, {
          to: user.email,
          subject: 'Your password was changed',
          text: 'Your password was changed and every device was signed out. If that was not you, contact support at once.',
        });
        return user;
      });
      await passwords.forgiveGuesses(email, networkOf(request));
      return reply.code(204).send();
    },
  );
}
