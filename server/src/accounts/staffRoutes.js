import {conflict, notFound} from '../platform/errors.js';
import {ID_PARAMS} from '../platform/paging.js';
import {BOOLEAN, object} from '../platform/schemas.js';
import {forStaff} from '../platform/staffRoute.js';
import {TEXT, emailOf} from './fields.js';
import {lockUser} from './users.js';

function explainTaken(error) {
  if (error.constraint !== 'users_email_key') throw error;
  throw conflict('email_taken', 'Another account has this address.', 'email');
}

export function addStaffRoutes(app, {db, mail}, {users, emailLinks}) {
  async function setEmail(tx, id, {email, confirmed}) {
    const before = await lockUser(tx, id);
    if (!before || before.deletedAt) throw notFound('user');
    if (email === before.email)
      return users.setEmail(tx, id, email, confirmed || before.emailConfirmed);

    const user = await users
      .setEmail(tx, id, email, confirmed)
      .catch(explainTaken);
    await emailLinks.voidAll(tx, id);
    if (!confirmed) await emailLinks.send(tx, user, 'confirm-email');
    // An address that was never confirmed may be a stranger's.
    if (before.emailConfirmed) {
      await mail.queue(tx, {
        to: before.email,
        subject: 'Your e-mail address was changed',
        text: 'Our staff have moved your account to another e-mail address. If you did not ask for that, contact support at once.',
      });
    }
    return user;
  }

  app.post(
    '/ops/users/:id/email',
    forStaff('Set or confirm an account’s e-mail address', {
      params: ID_PARAMS,
      body: object({email: TEXT}, {confirmed: {...BOOLEAN, default: false}}),
    }),
    ({params, body}) =>
      db.transaction(async tx =>
        setEmail(tx, params.id, {...body, email: await emailOf(tx, body)}),
      ),
  );

  app.post(
    '/ops/users/:id/freeze',
    forStaff('Freeze or unfreeze an account', {
      params: ID_PARAMS,
      body: object({frozen: BOOLEAN}),
    }),
    async ({params, body}) => {
      const user = await db.transaction(tx =>
        users.setFrozen(tx, params.id, body.frozen),
      );
      if (!user) throw notFound('user');
      return user;
    },
  );
}
