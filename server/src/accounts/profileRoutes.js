import {wrongPassword} from '../platform/errors.js';
import {NO_CONTENT, object, replies} from '../platform/schemas.js';
import {bearerOf} from './access.js';
import {bodyOf} from './fields.js';
import {COIN, PREFERENCES, USER} from './schemas.js';
import {findUser} from './users.js';

const givingUser = (summary, schema) => ({
  schema: {summary, response: replies(USER), ...schema},
});

export function addProfileRoutes(
  app,
  {db, users, passwords, sessions, emailChanges, deletion},
) {
  const change = (user, changesTo) =>
    db.transaction(tx => users.setPreferences(tx, user.id, changesTo));

  app.get('/me', givingUser('The signed-in user'), ({user}) => user);

  app.patch(
    '/me',
    givingUser('Change preferences', {body: object({}, PREFERENCES)}),
    ({user, body}) => change(user, () => body),
  );

  const params = object({asset: COIN});
  app.put(
    '/me/favourites/:asset',
    givingUser('Add a favourite', {params}),
    ({user, params: {asset}}) =>
      change(user, ({favourites}) => ({favourites: [...favourites, asset]})),
  );
  app.delete(
    '/me/favourites/:asset',
    givingUser('Remove a favourite', {params}),
    ({user, params: {asset}}) =>
      change(user, ({favourites}) => ({
        favourites: favourites.filter(other => other !== asset),
      })),
  );

  app.post(
    '/me/email',
    givingUser(
      'Correct an unconfirmed address, until the account has held funds',
      {
        body: bodyOf('email', 'password'),
      },
    ),
    ({user, body}) => emailChanges.correct(user.id, body),
  );

  /** A deletion ends the sign-in, so its repeat after a lost reply arrives as a refusal. */
  async function answerRepeat(error, request, reply) {
    const userId = sessions.bearerIdOf(bearerOf(request));
    const isDone =
      error.status === 401 && userId && (await findUser(db, userId))?.deletedAt;
    if (!isDone) throw error;
    return reply.code(204).send();
  }

  app.delete(
    '/me',
    {
      schema: {
        summary: 'Delete an empty account',
        body: bodyOf('password'),
        response: NO_CONTENT,
      },
      errorHandler: answerRepeat,
    },
    async ({user, body}, reply) => {
      if (!(await passwords.check(user.id, body.password))) {
        throw wrongPassword('password');
      }
      await db.transaction(tx => deletion.deleteAccount(tx, user.id));
      return reply.code(204).send();
    },
  );
}
