import {v7 as newId} from 'uuid';
import {findUser} from '../accounts/users.js';
import {notFound} from '../platform/errors.js';
import {ID_PARAMS, PAGE_QUERY, pageOf} from '../platform/paging.js';
import {object, text} from '../platform/schemas.js';
import {notificationOf} from './rows.js';

const READ_BODY = object(
  {},
  {ids: {type: 'array', maxItems: 100, items: ID_PARAMS.properties.id}},
);

const DEVICE_BODY = object({
  token: {...text(1000), minLength: 1},
  platform: {...text(40), minLength: 1},
});

export function setUpNotifications(app, {db, clock, accounts, tellUser}) {
  const now = () => new Date(clock.now());

  accounts.onDeletion((tx, userId) =>
    tx.query('DELETE FROM notifications WHERE user_id = $1', [userId]),
  );

  async function unreadCountOf(userId) {
    const {count} = await db.one(
      'SELECT count(*)::integer AS count FROM notifications WHERE user_id = $1 AND NOT read',
      [userId],
    );
    return count;
  }

  async function assertOwn(userId, ids) {
    const foreign = await db.one(
      'SELECT unnest($2::uuid[]) EXCEPT SELECT id FROM notifications WHERE user_id = $1 AND id = ANY($2)',
      [userId, ids],
    );
    if (foreign) throw notFound('notification');
  }

  app.get(
    '/notifications',
    {
      schema: {
        summary: 'The inbox',
        querystring: object({}, PAGE_QUERY),
      },
    },
    async ({user, query: {cursor = null, limit}}) => {
      const rows = await db.query(
        `SELECT * FROM notifications WHERE user_id = $1 AND ($2::uuid IS NULL OR id < $2)
         ORDER BY id DESC LIMIT $3`,
        [user.id, cursor, limit + 1],
      );
      const items = rows.map(row => notificationOf(row, user));
      return {
        ...pageOf(items, limit),
        unreadCount: await unreadCountOf(user.id),
      };
    },
  );

  app.post(
    '/notifications/read',
    {
      schema: {
        summary: 'Mark these notifications as read, or all of them',
        body: READ_BODY,
      },
    },
    async ({user, body: {ids = null}}) => {
      if (ids) await assertOwn(user.id, ids);
      await db.query(
        `UPDATE notifications SET read = true
         WHERE user_id = $1 AND NOT read AND ($2::uuid[] IS NULL OR id = ANY($2))`,
        [user.id, ids],
      );
      return {unreadCount: await unreadCountOf(user.id)};
    },
  );

  app.post(
    '/device-tokens',
    {schema: {summary: 'Register this device for push', body: DEVICE_BODY}},
    ({user, sessionId, body}) =>
      db.one(
        `INSERT INTO device_tokens (session_id, user_id, token, platform, updated_at)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (session_id) DO UPDATE SET token = $3, platform = $4, updated_at = $5
         RETURNING user_id, token, platform, updated_at`,
        [sessionId, user.id, body.token, body.platform, now()],
      ),
  );

  async function notify(tx, userId, {type, title, body, subjectId = null}) {
    const user = await findUser(tx, userId);
    if (user.deletedAt) return;
    const row = await tx.one(
      `INSERT INTO notifications (user_id, id, type, title, body, subject_id, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING *`,
      [userId, newId(), type, title, body, subjectId, now()],
    );
    tellUser(tx, userId, {
      type: 'notification',
      notification: notificationOf(row, user),
    });
  }

  return {notify};
}
