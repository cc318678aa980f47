import {notFound} from '../platform/errors.js';
import {ID_PARAMS} from '../platform/paging.js';
import {
  BOOLEAN,
  INSTANT,
  NO_CONTENT,
  STRING,
  UUID,
  listOf,
  object,
  replies,
} from '../platform/schemas.js';
import {lockUser} from './users.js';

const SESSION = object({
  id: UUID,
  current: BOOLEAN,
  device: STRING,
  lastSeenAt: INSTANT,
});

export function addDeviceRoutes(app, {db, sessions, securityChanges}) {
  /** Resolves with whether there was any to end. */
  const end = (userId, which) =>
    db.transaction(async tx => {
      const user = await lockUser(tx, userId);
      const ended = await sessions.endAll(tx, userId, which);
      if (ended.length === 0) return false;
      await securityChanges.record(tx, user, 'device_signed_out', {
        devices: [...new Set(ended.map(({device}) => device))],
      });
      return true;
    });

  app.get(
    '/me/sessions',
    {
      schema: {
        summary: 'The signed-in devices: this one, then the last seen first',
        response: replies(object({items: listOf(SESSION)})),
      },
    },
    async ({user, sessionId}) => ({
      items: await sessions.listOf(user.id, sessionId),
    }),
  );

  app.delete(
    '/me/sessions',
    {schema: {summary: 'Sign out every other device', response: NO_CONTENT}},
    async ({user, sessionId}, reply) => {
      await end(user.id, {except: sessionId});
      return reply.code(204).send();
    },
  );

  app.delete(
    '/me/sessions/:id',
    {
      schema: {
        summary: 'Sign out one device',
        params: ID_PARAMS,
        response: NO_CONTENT,
      },
    },
    async ({user, params}, reply) => {
      if (!(await end(user.id, {only: params.id}))) throw notFound('sign-in');
      return reply.code(204).send();
    },
  );
}
