import {invalid} from '../platform/errors.js';
import {networkOf} from '../platform/http/network.js';
import {
  OPTIONAL_IDEMPOTENCY_HEADERS,
  idempotencyKeys,
} from '../platform/idempotency.js';
import {NO_CONTENT, STRING, replies} from '../platform/schemas.js';
import {MOST_LETTERS} from './emailLinks.js';
import {
  approvedBody,
  bodyOf,
  bodyWithNewPassword,
  emailOf,
  newPasswordOf,
} from './fields.js';
import {USER} from './schemas.js';
import {UNDO} from './secondFactor/index.js';
import {lockUser} from './users.js';

const RESET = 'reset-password';
/** The links with which a password can be chosen. */
const SETTING = [RESET, UNDO];

// No digest of a password is stored: a repeat shows itself by knowing the new one.
const keys = idempotencyKeys({subject: 'password', fingerprintOf: () => ''});

const open = (summary, body) => ({
  config: {access: 'public'},
  schema: {summary, body, response: NO_CONTENT},
});

export function addPasswordRoutes(
  app,
  {
    db,
    passwords,
    sessions,
    emailLinks,
    throttle,
    approvals,
    secondFactor,
    securityChanges,
  },
) {
  /** Ends whatever the old password began, but for the sign-in `except`. */
  async function replace(tx, userId, passwordHash, except) {
    await passwords.replace(tx, userId, passwordHash);
    await sessions.endAll(tx, userId, {except});
    await emailLinks.voidUnused(tx, userId, RESET);
    await emailLinks.voidAddressChanges(tx, userId);
  }

  async function change(request, attempt) {
    const {body, sessionId} = request;
    if (body.newPassword === body.password)
      throw invalid('Choose a different password', 'newPassword');
    const passwordHash = await passwords.hash(
      request,
      newPasswordOf(body, 'newPassword'),
    );
    await approvals.inFull(request, async (tx, user) => {
      await replace(tx, user.id, passwordHash, sessionId);
      await securityChanges.record(tx, user, 'password_changed');
      if (attempt.key && !(await keys.find(tx, attempt)))
        await keys.spend(tx, attempt, user.id);
    });
  }

  app.post(
    '/me/password',
    {
      schema: {
        summary: 'Change the password, and sign out every other device',
        headers: OPTIONAL_IDEMPOTENCY_HEADERS,
        body: approvedBody({newPassword: STRING}),
        response: replies(USER),
      },
    },
    async request => {
      const {user, headers, body} = request;
      const attempt = {userId: user.id, key: headers['idempotency-key']};
      await change(request, attempt).catch(async error => {
        const isRepeat =
          error.status === 403 &&
          (await keys.find(db, attempt)) &&
          (await passwords.check(user.id, body.newPassword));
        if (!isRepeat) throw error;
      });
      return user;
    },
  );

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
    open('Whether a link that sets a password still works', bodyOf('token')),
    async ({body}, reply) => {
      await emailLinks.assertWorks(db, body.token, SETTING);
      return reply.code(204).send();
    },
  );

  async function reset(request) {
    const {token, password} = request.body;
    const {userId, purpose, isUsed, hasExpired} = await emailLinks.find(
      db,
      token,
      SETTING,
    );
    // A repeat, as after a lost reply, finds its password already set.
    if (isUsed && !hasExpired && (await passwords.check(userId, password)))
      return;
    await emailLinks.assertWorks(db, token, purpose);
    const passwordHash = await passwords.hash(
      request,
      newPasswordOf(request.body),
    );
    const {email} = await db.transaction(async tx => {
      const user = await lockUser(tx, userId);
      await emailLinks.redeem(tx, userId, token, purpose);
      await replace(tx, userId, passwordHash);
      await securityChanges.record(tx, user, 'password_reset');
      if (purpose === UNDO)
        await secondFactor.turnOff(tx, user, 'second_factor_undone');
      return user;
    });
    await passwords.forgiveGuesses(email, networkOf(request));
  }

  app.post(
    '/auth/reset-password',
    open(
      'Set a new password and sign out everywhere. A link that undoes the second factor does that too',
      bodyWithNewPassword('token'),
    ),
    async (request, reply) => {
      await reset(request);
      return reply.code(204).send();
    },
  );
}
