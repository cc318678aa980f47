import {PAIRS} from '@exchange/core/assets';
import {PLAN_INTERVALS} from '@exchange/core/plans';
import {
  IDEMPOTENCY_HEADERS,
  KEY_QUERY,
  idempotent,
} from '../../platform/idempotency.js';
import {ID_PARAMS} from '../../platform/paging.js';
import {
  DECIMAL,
  INSTANT,
  INTEGER,
  NO_CONTENT,
  UUID,
  choice,
  created,
  listOf,
  nullable,
  object,
  replies,
  text,
} from '../../platform/schemas.js';

const STATUS = choice(['active', 'paused']);

const TERMS = {
  fiatAmount: DECIMAL,
  every: choice(PLAN_INTERVALS),
  startAt: {
    type: 'string',
    pattern: String.raw`^2\d{3}-\d\d-\d\dT\d\d:\d\d$`,
    description: 'The first run, on the wall clock: 2027-01-31T09:00',
  },
  timeZone: text(64),
};

const PLAN = object({
  id: UUID,
  userId: UUID,
  pair: choice(PAIRS),
  ...TERMS,
  status: STATUS,
  pauseReason: nullable(choice(['user', 'short', 'frozen'])),
  nextRunAt: nullable(INSTANT),
  runs: INTEGER,
  invested: DECIMAL,
  amount: DECIMAL,
  averagePrice: nullable(DECIMAL),
  createdAt: INSTANT,
});

const onePlan = (summary, more) => ({
  schema: {summary, params: ID_PARAMS, response: replies(PLAN), ...more},
});

export function addPlanRoutes(app, {plans}) {
  app.post(
    '/plans',
    {
      schema: {
        summary: 'Start a repeating buy',
        headers: IDEMPOTENCY_HEADERS,
        body: object({pair: choice(PAIRS), ...TERMS}),
        response: created(PLAN),
      },
    },
    idempotent(plans.create),
  );

  app.get(
    '/plans',
    {
      schema: {
        summary: 'List repeating buys',
        querystring: object({}, KEY_QUERY),
        response: replies(object({items: listOf(PLAN)})),
      },
    },
    async ({user, query}) => ({items: await plans.list(user.id, query.key)}),
  );

  app.get('/plans/:id', onePlan('A repeating buy'), ({user, params}) =>
    plans.find(user.id, params.id),
  );

  app.patch(
    '/plans/:id',
    onePlan('Pause, resume or edit a repeating buy', {
      body: object({}, {status: STATUS, ...TERMS}),
    }),
    ({user, params, body}) => plans.change(user.id, params.id, body),
  );

  app.delete(
    '/plans/:id',
    onePlan('End a repeating buy', {response: NO_CONTENT}),
    async ({user, params}, reply) => {
      await plans.end(user.id, params.id);
      return reply.code(204).send();
    },
  );
}
