import {NO_CONTENT, STRING, object, replies} from '../platform/schemas.js';
import {MOST_LETTERS} from './emailLinks.js';
import {TEXT, approvedBody, bodyOf} from './fields.js';
import {USER} from './schemas.js';
import {lockUser} from './users.js';

export function addEmailRoutes(app, {db, emailLinks, emailChanges, throttle}) {
  // Links need the sign-in too, so an address that was mistyped gives its owner nothing.
  app.post(
    '/auth/confirm-email',
    {
      schema: {
        summary: 'Confirm the e-mail address, or move to a new one',
        body: bodyOf('token'),
        response: replies(USER),
      },
    },
    ({user, body}) => emailChanges.confirm(user.id, body.token),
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
          await emailLinks.send(tx, current, 'confirm-email');
        });
      }
      return reply.code(204).send();
    },
  );

  app.post(
    '/me/email',
    {
      schema: {
        summary:
          'Correct an unconfirmed address, or send a confirmed one the link that allows a change',
        body: approvedBody({email: TEXT}),
        response: replies(USER),
      },
    },
    emailChanges.ask,
  );

  app.post(
    '/auth/change-email',
    {
      schema: {
        summary:
          'Allow a change with the old address’s link. The new one then gets its own',
        body: bodyOf('token'),
        response: replies(object({newEmail: STRING})),
      },
    },
    ({user, body}) => emailChanges.allow(user.id, body.token),
  );
}
