import {ALERT_LIMIT, MAX_ACTIVE_ALERTS} from '@exchange/core/alerts';
import {v7 as newId} from 'uuid';
import {lockUser} from '../accounts/users.js';
import {ApiError, unprocessable} from '../platform/errors.js';
import {
  OPTIONAL_IDEMPOTENCY_HEADERS,
  idempotencyKeys,
  idempotent,
} from '../platform/idempotency.js';
import {ID_PARAMS} from '../platform/paging.js';
import {
  INTEGER,
  NO_CONTENT,
  created,
  page,
  replies,
} from '../platform/schemas.js';
import {createFiring} from './firing.js';
import {
  countActive,
  deleteAlert,
  deleteAlertsOf,
  deleteOldAlerts,
  findAlert,
  listAlerts,
  saveAlerts,
} from './queries.js';
import {ALERT, CHANGES, LIST_QUERY, NEW_ALERT} from './schemas.js';
import {BLANK_ALERT, withChanges} from './terms.js';

const keys = idempotencyKeys({subject: 'alert'});

const route = (summary, schema) => ({
  schema: {summary, tags: ['alerts'], response: replies(ALERT), ...schema},
});

function found(alert) {
  if (!alert)
    throw new ApiError(404, 'not_found', 'That alert no longer exists.');
  return alert;
}

export function setUpAlerts(
  app,
  {clock, db, queue, accounts, market, notifications, tellUser},
) {
  const firing = createFiring({clock, queue, market, notifications, tellUser});

  accounts.onDeletion(async (tx, userId) => {
    await firing.forget(tx, userId);
    await deleteAlertsOf(tx, userId);
  });

  /** Makes a change, and tells the user's other devices. */
  async function change(tx, userId, write) {
    // Two requests at once must not both take the last place.
    await lockUser(tx, userId);
    await firing.fireMet(tx, [userId]);
    const alert = found(await write());
    if ((await countActive(tx, userId)) > MAX_ACTIVE_ALERTS) {
      throw unprocessable(ALERT_LIMIT);
    }
    await firing.follow(tx, alert);
    tellUser(tx, userId, {type: 'alert', alert});
    return alert;
  }

  async function save(tx, saved, changes) {
    const alert = withChanges(saved, changes);
    await saveAlerts(tx, [alert]);
    return alert;
  }

  function create(tx, attempt) {
    const {userId, body} = attempt;
    const createdAt = new Date(clock.now());
    const blank = {...BLANK_ALERT, userId, id: newId(), createdAt};
    return keys.once(tx, attempt, {
      make: () =>
        change(tx, userId, async () => {
          await deleteOldAlerts(tx, userId);
          return save(tx, blank, {...body, active: true});
        }),
      show: async id => found(await findAlert(tx, userId, id)),
    });
  }

  app.get(
    '/alerts',
    route('List price alerts, the active ones first', {
      querystring: LIST_QUERY,
      response: replies(page(ALERT, {activeCount: INTEGER})),
    }),
    async ({user, query}) => {
      await firing.catchUp(db, user.id);
      const activeCount = await countActive(db, user.id);
      return {...(await listAlerts(db, user.id, query)), activeCount};
    },
  );

  app.post(
    '/alerts',
    route('Create a price alert', {
      headers: OPTIONAL_IDEMPOTENCY_HEADERS,
      body: NEW_ALERT,
      response: created(ALERT),
    }),
    idempotent(attempt => db.transaction(tx => create(tx, attempt))),
  );

  app.get(
    '/alerts/:id',
    route('A price alert', {params: ID_PARAMS}),
    async ({user, params}) => {
      await firing.catchUp(db, user.id);
      return found(await findAlert(db, user.id, params.id));
    },
  );

  app.patch(
    '/alerts/:id',
    route('Edit, re-arm or switch off a price alert', {
      params: ID_PARAMS,
      body: CHANGES,
    }),
    ({user, params, body}) =>
      db.transaction(tx =>
        change(tx, user.id, async () =>
          save(tx, found(await findAlert(tx, user.id, params.id)), body),
        ),
      ),
  );

  app.delete(
    '/alerts/:id',
    route('Delete a price alert', {params: ID_PARAMS, response: NO_CONTENT}),
    async ({user, params}, reply) => {
      await db.transaction(tx =>
        change(tx, user.id, async () => {
          const alert = await deleteAlert(tx, user.id, params.id);
          return alert && {...alert, active: false, deleted: true};
        }),
      );
      return reply.code(204).send();
    },
  );
}
