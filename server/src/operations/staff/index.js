import {invalid, notFound} from '../../platform/errors.js';
import {ID_PARAMS, PAGE_QUERY, pageOf} from '../../platform/paging.js';
import {
  INSTANT,
  INTEGER,
  NO_CONTENT,
  STRING,
  UUID,
  choice,
  mapOf,
  nullable,
  object,
  page,
  replies,
  text,
} from '../../platform/schemas.js';
import {OPERATOR, ROLES, forOperator} from '../../platform/staffRoute.js';
import {setUpActionLog} from './actionLog.js';
import {createKeys} from './keys.js';

const NAME = text(60);
const KEY = {id: UUID, name: STRING, role: choice(ROLES), createdAt: INSTANT};

const ACTION = object({
  id: UUID,
  time: INSTANT,
  key: STRING,
  keyId: nullable(UUID),
  action: STRING,
  subject: nullable(STRING),
  details: mapOf(true),
  userId: nullable(UUID),
  status: nullable(INTEGER),
});

function nameOf(body) {
  const name = body.name.trim();
  if (name === '' || name.toUpperCase() === OPERATOR.name)
    throw invalid(
      'Name the key after the person or program it is for.',
      'name',
    );
  return name;
}

/** Named keys with a role each, and the log of what each did. Set it up before any staff route. */
export function setUpStaff(app, {settings, log, db, clock, jobs}) {
  const keys = createKeys({settings, db, clock});
  const actions = setUpActionLog(app, {log, db, clock, jobs});

  app.post(
    '/ops/keys',
    forOperator('Make a staff key; its token is shown only now', {
      body: object({name: NAME, role: choice(ROLES)}),
      response: replies(object({...KEY, token: STRING}), 201),
    }),
    async ({body}, reply) => {
      const key = await keys.create({name: nameOf(body), role: body.role});
      reply.code(201);
      return key;
    },
  );

  app.get(
    '/ops/keys',
    forOperator('List the staff keys in force', {
      querystring: object({}, PAGE_QUERY),
      response: replies(page(object(KEY))),
    }),
    async ({query}) => pageOf(await keys.list(query), query.limit),
  );

  app.delete(
    '/ops/keys/:id',
    forOperator('Revoke a staff key', {
      params: ID_PARAMS,
      response: NO_CONTENT,
    }),
    async ({params}, reply) => {
      if (!(await keys.revoke(params.id))) throw notFound('key');
      return reply.code(204).send();
    },
  );

  app.get(
    '/ops/log',
    forOperator('Which key did what, newest first', {
      querystring: object({}, {...PAGE_QUERY, key: NAME, subject: text(200)}),
      response: replies(page(ACTION)),
    }),
    async ({query}) => pageOf(await actions.list(query), query.limit),
  );

  return {holderOf: keys.holderOf};
}
