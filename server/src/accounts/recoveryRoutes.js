import {conflict} from '../platform/errors.js';
import {networkOf} from '../platform/http/network.js';
import {NO_CONTENT, replies} from '../platform/schemas.js';
import {bodyOf, bodyWithNewPassword, emailOf, newPasswordOf} from './fields.js';
import {USER} from './schemas.js';
import {lockUser} from './users.js';

const MOST_LETTERS = 5;
const CONFIRM = 'confirm-email';
const RESET = 'reset-password';

const open = (summary, body) => ({
  config: {access: 'public'},
  schema: {summary, body, response: NO_CONTENT},
});

export function addConfirmationRoutes(app, {db, users, emailLinks, throttle}) {
  // It needs the sign-in too, so an address mistyped at sign-up gives its owner nothing.
  app.post(
    '/auth/confirm-email',
    {
      schema: {
        summary: 'Confirm the e-mail address',
        body: bodyOf('token'),
        response: replies(USER),
      },
    },
    ({user, body: {token}}) =>
      db.transaction(async tx => {
        const {emailConfirmed} = await lockUser(tx, user.id);
        const {userId} = await emailLinks.find(tx, token, CONFIRM);
        if (userId !== user.id) {
          throw conflict(
            'wrong_account',
            `This link is for another account, and you are signed in as ${user.email}. Sign in with the address that it was sent to.`,
          );
        }
        if (!emailConfirmed)
          await emailLinks.redeem(tx, userId, token, CONFIRM);
        return users.confirmEmail(tx, userId);
      }),
  );

  app.post(
    '/auth/resend-confirmation',
    {
      schema: {
        summary: 'Send the confirmation link again',
        response: NO_CONTENT,
      },
    },
    async ({user}, reply) => {
      if (!user.emailConfirmed) {
        await throttle.count(`confirmation for ${user.email}`, MOST_LETTERS);
        await db.transaction(async tx => {
          // A link to an address that has just been replaced would confirm the new one.
          const current = await lockUser(tx, user.id);
          await emailLinks.send(tx, current, CONFIRM);
        });
      }
      return reply.code(204).send();
    },
  );
}

export function addResetRoutes(
  app,
  {db, mail, passwords, sessions, emailLinks, throttle},
) {
  app.post(
    '/auth/forgot-password',
    open(
      'Send a reset link, if the address is a confirmed one',
      bodyOf('email'),
    ),
    async ({body}, reply) => {
      const email = await emailOf(db, body);
      await throttle.count(`reset for ${email}`, MOST_LETTERS);
      await db.transaction(async tx => {
        const user = await tx.one(
          'SELECT id, email FROM users WHERE email = $1 AND email_confirmed FOR SHARE',
          [email],
        );
        if (user) await emailLinks.send(tx, user, RESET);
      });
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/check-reset-link',
    open('Whether a reset link still works', bodyOf('token')),
    async ({body}, reply) => {
      await emailLinks.assertWorks(db, body.token, RESET);
      return reply.code(204).send();
    },
  );

  async function reset(request) {
    const {token, password} = request.body;
    const {userId, isUsed, hasExpired} = await emailLinks.find(
      db,
      token,
      RESET,
    );
    // A repeat, as after a lost reply, finds its password already set.
    if (isUsed && !hasExpired && (await passwords.check(userId, password)))
      return;
    await emailLinks.assertWorks(db, token, RESET);
    const passwordHash = await passwords.hash(
      request,
      newPasswordOf(request.body),
    );
    const {email} = await db.transaction(async tx => {
      const user = await lockUser(tx, userId);
      await emailLinks.redeem(tx, userId, token, RESET);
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
  }

  app.post(
    '/auth/reset-password',
    open(
      'Set a new password and sign out everywhere',
      bodyWithNewPassword('token'),
    ),
    async (request, reply) => {
      await reset(request);
      return reply.code(204).send();
    },
  );
}
