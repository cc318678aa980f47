import {messageProblem, subjectProblem} from '@exchange/core/support';
import {invalid} from '../platform/errors.js';
import {
  OPTIONAL_IDEMPOTENCY_HEADERS,
  idempotencyKeys,
  idempotent,
} from '../platform/idempotency.js';
import {ID_PARAMS, PAGE_QUERY, pageOf} from '../platform/paging.js';
import {STRING, created, object, page, replies} from '../platform/schemas.js';
import {forSupport} from '../platform/staffRoute.js';
import {TICKET, TICKET_STATUS} from './schemas.js';

const PROBLEM_BY_FIELD = {subject: subjectProblem, body: messageProblem};

const LIST = {
  querystring: object({}, {...PAGE_QUERY, status: TICKET_STATUS}),
  response: replies(page(TICKET)),
};
const NEW_TICKET = {
  summary: 'Write to support',
  headers: OPTIONAL_IDEMPOTENCY_HEADERS,
  body: object({subject: STRING, body: STRING}),
  response: created(TICKET),
};
const CHANGE = {params: ID_PARAMS, response: replies(TICKET)};
const NEW_REPLY = {
  ...CHANGE,
  headers: OPTIONAL_IDEMPOTENCY_HEADERS,
  body: object({body: STRING}),
};

const keys = idempotencyKeys({subject: 'message'});

function textOf(request, field) {
  const problem = PROBLEM_BY_FIELD[field](request.body[field]);
  if (problem) throw invalid(problem, field);
  return request.body[field].trim();
}

export function addTicketRoutes(app, {db, tickets}) {
  /** A handler that runs `write(tx, request)` once for each key. */
  const writing = (status, write) =>
    idempotent(
      (attempt, request) =>
        db.transaction(tx =>
          keys.once(
            tx,
            {...attempt, body: {...request.body, ...request.params}},
            {make: () => write(tx, request), show: id => tickets.find(tx, id)},
          ),
        ),
      {status},
    );

  app.post(
    '/tickets',
    {schema: NEW_TICKET},
    writing(201, (tx, request) =>
      tickets.open(tx, request.user.id, {
        subject: textOf(request, 'subject'),
        body: textOf(request, 'body'),
      }),
    ),
  );
  app.get(
    '/tickets',
    {schema: {summary: 'List tickets with their replies', ...LIST}},
    async ({user, query}) =>
      pageOf(await tickets.list(user.id, query), query.limit),
  );
  app.post(
    '/tickets/:id/replies',
    {schema: {summary: 'Add to a ticket', ...NEW_REPLY}},
    writing(200, (tx, request) =>
      tickets.followUp(
        tx,
        request.user.id,
        request.params.id,
        textOf(request, 'body'),
      ),
    ),
  );

  app.get(
    '/ops/tickets',
    forSupport('List everyone’s tickets', LIST),
    async ({query}) => pageOf(await tickets.list(null, query), query.limit),
  );
  app.post(
    '/ops/tickets/:id/replies',
    forSupport('Answer a ticket', NEW_REPLY),
    writing(200, (tx, request) =>
      tickets.answer(tx, request.params.id, textOf(request, 'body')),
    ),
  );
  app.post(
    '/ops/tickets/:id/close',
    forSupport('Close a ticket', CHANGE),
    ({params}) => db.transaction(tx => tickets.close(tx, params.id)),
  );
}
