import {NO_CONTENT, object, replies} from '../platform/schemas.js';
import {bearerOf} from './access.js';
import {approvedBody} from './fields.js';
import {COIN, PREFERENCES, USER} from './schemas.js';
import {findUser} from './users.js';

const givingUser = (summary, schema) => ({
  schema: {summary, response: replies(USER), ...schema},
});

export function addProfileRoutes(
  app,
  {db, users, sessions, approvals, deletion},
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
        body: approvedBody(),
        response: NO_CONTENT,
      },
      errorHandler: answerRepeat,
    },
    async (request, reply) => {
      await approvals.inFull(request, deletion.deleteAccount);
      return reply.code(204).send();
    },
  );
}
