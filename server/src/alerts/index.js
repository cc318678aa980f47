import {ALERT_DIRECTIONS} from '@exchange/core/alerts';
import {v7 as newId} from 'uuid';
import {PAIR, POSITIVE_PRICE} from '../market/schemas.js';
import {ApiError} from '../platform/errors.js';
import {ID_PARAMS, PAGE_QUERY, pageOf} from '../platform/paging.js';
import {BOOLEAN, object} from '../platform/schemas.js';
import {fireAlerts, tellOwners} from './firing.js';
import {
  deleteAlert,
  findAlert,
  insertAlert,
  listAlerts,
  updateAlert,
} from './queries.js';

/** For the alerts of a process that died between firing them and telling. */
const SWEEP_EVERY_MS = 5_000;

const TERMS = {
  pair: PAIR,
  direction: {type: 'string', enum: ALERT_DIRECTIONS},
  price: POSITIVE_PRICE,
};

const route = (summary, schema) => ({
  schema: {summary, tags: ['alerts'], ...schema},
});

function found(alert) {
  if (!alert)
    throw new ApiError(404, 'not_found', 'That alert no longer exists.');
  return alert;
}

export function setUpAlerts(app, parts) {
  const {log, clock, db, jobs, market, tellUser} = parts;

  market.watch(async (tx, ticks) => {
    if (!(await fireAlerts(tx, ticks, new Date(clock.now())))) return;
    tx.afterCommit(() => {
      tellOwners(parts).catch(err =>
        log.warn({err}, 'Alerts are waiting to be sent'),
      );
    });
  });
  jobs.every('send fired alerts', SWEEP_EVERY_MS, () => tellOwners(parts));

  parts.accounts.onDeletion(async (tx, userId) => {
    await tx.query('DELETE FROM alerts WHERE user_id = $1', [userId]);
    await tx.query('DELETE FROM fired_alerts WHERE user_id = $1', [userId]);
  });

  /** Makes a change, and tells the user's other devices. */
  const change = ({id: userId}, write) =>
    db.transaction(async tx => {
      const alert = found(await write(tx, userId));
      tellUser(tx, userId, {type: 'alert', alert});
      return alert;
    });

  app.get(
    '/alerts',
    route('List price alerts', {
      querystring: object({}, PAGE_QUERY),
    }),
    async ({user, query}) =>
      pageOf(await listAlerts(db, user.id, query), query.limit),
  );

  app.post(
    '/alerts',
    route('Create a price alert', {
      body: object(TERMS),
    }),
    ({user, body}, reply) => {
      const alert = {...body, id: newId(), createdAt: new Date(clock.now())};
      reply.code(201);
      return change(user, (tx, userId) => insertAlert(tx, userId, alert));
    },
  );

  app.get(
    '/alerts/:id',
    route('A price alert', {params: ID_PARAMS}),
    async ({user, params}) => found(await findAlert(db, user.id, params.id)),
  );

  app.patch(
    '/alerts/:id',
    route('Edit, re-arm or switch off a price alert', {
      params: ID_PARAMS,
      body: object({}, {...TERMS, active: BOOLEAN}),
    }),
    ({user, params, body}) =>
      change(user, (tx, userId) => updateAlert(tx, userId, params.id, body)),
  );

  app.delete(
    '/alerts/:id',
    route('Delete a price alert', {params: ID_PARAMS}),
    async ({user, params}, reply) => {
      await change(user, async (tx, userId) => {
        const alert = await deleteAlert(tx, userId, params.id);
        return alert && {...alert, active: false, deleted: true};
      });
      return reply.code(204).send();
    },
  );
}
