import {NOTIFICATION_TYPES} from '@exchange/core/accounts';
import {MAX as MAX_ID} from 'uuid';
import {notFound} from '../platform/errors.js';
import {ID_PARAMS, PAGE_QUERY, pageOf} from '../platform/paging.js';
import {
  BOOLEAN,
  INSTANT,
  INTEGER,
  STRING,
  UUID,
  choice,
  mapOf,
  nullable,
  object,
  page,
  replies,
  text,
} from '../platform/schemas.js';
import {markRead, notificationOf} from './rows.js';

const READ_BODY = object(
  {},
  {ids: {type: 'array', maxItems: 100, items: ID_PARAMS.properties.id}},
);

const DEVICE_BODY = object({
  token: {...text(1000), minLength: 1},
  platform: {...text(40), minLength: 1},
});

const NOTIFICATION = object({
  id: UUID,
  userId: UUID,
  type: choice(NOTIFICATION_TYPES),
  kind: STRING,
  facts: mapOf(true),
  title: STRING,
  body: STRING,
  subjectId: nullable(STRING),
  read: BOOLEAN,
  push: BOOLEAN,
  createdAt: INSTANT,
});

const DEVICE = object({
  userId: UUID,
  token: STRING,
  platform: STRING,
  updatedAt: INSTANT,
});

export function addInboxRoutes(app, {db, clock}) {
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
        response: replies(page(NOTIFICATION, {unreadCount: INTEGER})),
      },
    },
    async ({user, query: {cursor = MAX_ID, limit}}) => {
      const rows = await db.query(
        `SELECT id, user_id, kind, facts, subject_id, read, created_at FROM notifications
         WHERE user_id = $1 AND id < $2 ORDER BY id DESC LIMIT $3`,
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
        response: replies(object({unreadCount: INTEGER})),
      },
    },
    async ({user, body: {ids = null}}) => {
      if (ids) await assertOwn(user.id, ids);
      await markRead(db, user.id, ids);
      return {unreadCount: await unreadCountOf(user.id)};
    },
  );

  app.post(
    '/device-tokens',
    {
      schema: {
        summary: 'Register this device for push',
        body: DEVICE_BODY,
        response: replies(DEVICE),
      },
    },
    ({user, sessionId, body}) =>
      db.one(
        `INSERT INTO device_tokens (session_id, user_id, token, platform, updated_at)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (session_id) DO UPDATE SET token = $3, platform = $4, updated_at = $5
         RETURNING user_id, token, platform, updated_at`,
        [sessionId, user.id, body.token, body.platform, new Date(clock.now())],
      ),
  );
}
