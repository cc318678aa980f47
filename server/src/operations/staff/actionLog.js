import {DAY_MS, HOUR_MS} from '@exchange/core/durations';
import {v7 as newId} from 'uuid';
import {prune} from '../../platform/database/prune.js';
import {records} from '../../platform/records.js';

const KEPT_MS = 5 * 366 * DAY_MS;
// A program with the wrong key can be refused all day long.
const WRONG_ROLE_KEPT_MS = 90 * DAY_MS;

// What was decided, without free text or addresses, which can be personal data.
const DETAILS =
  `asset pair amount side totalEur cold hot status outcome userId frozen paused enabled
  bandPct maxOrder maxPosition replace txHash anotherOutput correction confirmed name role`.split(
    /\s+/,
  );

const SELECT_ACTIONS = `SELECT id, created_at AS time, key_name AS key, key_id, action, subject,
  details, user_id, status FROM staff_actions`;

export const STAFF_RECORDS = {
  staffActions: records({
    select: SELECT_ACTIONS,
    // Each look at a timeline would push the rest of it further down.
    where: `action LIKE 'POST %'`,
    time: 'time',
  }),
};

/** Only what the route's schema has checked. */
function detailsOf({params, body, routeOptions: {schema}}) {
  const given = DETAILS.filter(
    name => schema.body?.properties[name] && body?.[name] !== undefined,
  );
  return {
    ...params,
    ...Object.fromEntries(given.map(name => [name, body[name]])),
  };
}

const subjectOf = ({id, symbol, txHash, pair, asset}) =>
  id?.toLowerCase() ?? symbol ?? txHash ?? pair ?? asset ?? null;

/** Every change but the price feed, and any reading of a route with `config.isSensitive`. */
const isRecorded = ({staff, method, routeOptions: {url, config}}) =>
  Boolean(staff) &&
  (['GET', 'HEAD'].includes(method)
    ? config.isSensitive
    : url !== '/ops/prices');

/**
 * Stores which key did what. A row is written before its request runs, so nothing
 * is done unrecorded, even by a server that dies halfway.
 */
export function setUpActionLog(app, {log, db, clock, jobs}) {
  const lines = log.child({}, {level: 'info'});

  async function store({staff, method, routeOptions}, details, status = null) {
    const action = {id: newId(), subject: subjectOf(details), userId: null};
    await db.query(
      `INSERT INTO staff_actions (id, created_at, key_id, key_name, action, subject, details, status)
       VALUES ($1, $2, $3, $4, $5, $6, $7::text::jsonb, $8)`,
      [
        action.id,
        new Date(clock.now()),
        staff.id,
        staff.name,
        `${method} ${routeOptions.url}`,
        action.subject,
        JSON.stringify(details),
        status,
      ],
    );
    return action;
  }

  async function finish(request, status) {
    const {staffAction: action} = request;
    if (action)
      await db.query(
        'UPDATE staff_actions SET status = $2, subject = $3, user_id = $4 WHERE id = $1',
        [action.id, status, action.subject, action.userId],
      );
    // Its input is unchecked, and may be an e-mail address typed for an id.
    else if (status === 403) await store(request, {}, status);
  }

  /** The reply says whose it was, and names what was made or found. */
  async function readReply({staffAction: action}, reply, body) {
    if (!action || reply.statusCode >= 400) return;
    action.subject ??= body.id ?? null;
    action.userId = body.userId ?? ('kycStatus' in body ? body.id : null);
  }

  app.decorateRequest('staffAction', null);
  app.addHook('onRoute', route => {
    if (route.config?.access !== 'ops') return;
    const add = (name, hook) =>
      (route[name] = [route[name] ?? [], hook].flat());

    add('preHandler', async request => {
      if (isRecorded(request))
        request.staffAction = await store(request, detailsOf(request));
    });
    add('preSerialization', readReply);
    add('onSend', async (request, {statusCode: status}) => {
      // What has been done must still be answered.
      if (request.staff)
        await finish(request, status).catch(err =>
          log.error({err}, 'The outcome of a staff action was not stored'),
        );
      if (!isRecorded(request) || !log.isLevelEnabled('warn')) return;
      // The server's log travels further, and a transaction leads to a customer's addresses.
      const subject =
        status < 400 ? {...detailsOf(request), txHash: undefined} : undefined;
      lines.info(
        {key: request.staff.name, action: route.url, subject, status},
        'Staff action',
      );
    });
  });

  jobs.every('prune staff actions', HOUR_MS, () =>
    prune(
      db,
      'staff_actions',
      'created_at < $1 AND (status = 403 OR created_at < $2)',
      [WRONG_ROLE_KEPT_MS, KEPT_MS].map(ms => new Date(clock.now() - ms)),
    ),
  );

  return {
    /** Newest first, with one more than `limit` if there is a next page. */
    list: ({key = null, subject = null, cursor = null, limit}) =>
      db.query(
        `${SELECT_ACTIONS}
         WHERE ($1::text IS NULL OR key_name = $1) AND ($2::text IS NULL OR subject = $2)
           AND ($3::uuid IS NULL OR id < $3)
         ORDER BY id DESC LIMIT $4`,
        [key, subject, cursor, limit + 1],
      ),
  };
}
