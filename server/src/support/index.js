import {messageProblem, subjectProblem} from '@exchange/core/support';
import {invalid} from '../platform/errors.js';
import {ID_PARAMS, PAGE_QUERY, pageOf} from '../platform/paging.js';
import {object} from '../platform/schemas.js';
import {forStaff} from '../platform/staffRoute.js';
import {addCustomerLookup} from './customerLookup.js';
import {helpPage} from './helpPage.js';
import {createTickets} from './tickets.js';

const HELP_PATH = '/help';
const PROBLEM_BY_FIELD = {subject: subjectProblem, body: messageProblem};

const TEXT = {type: 'string'};

function textOf(request, field) {
  const problem = PROBLEM_BY_FIELD[field](request.body[field]);
  if (problem) throw invalid(problem, field);
  return request.body[field].trim();
}

const LIST_QUERY = object(
  {},
  {...PAGE_QUERY, status: {enum: ['open', 'answered', 'closed']}},
);
const REPLY = {params: ID_PARAMS, body: object({body: TEXT})};

export function setUpSupport(app, parts) {
  const tickets = createTickets(parts);
  addHelpRoutes(app, parts.settings);
  addCustomerRoutes(app, tickets);
  addStaffRoutes(app, tickets);
  addCustomerLookup(app, parts);
}

function addHelpRoutes(app, {supportEmail}) {
  const config = {access: 'public'};
  app.get('/support', {config, schema: {summary: 'Where to get help'}}, () => ({
    email: supportEmail,
    helpPath: HELP_PATH,
  }));
  app.get(
    HELP_PATH,
    {config, schema: {summary: 'The help page'}},
    ({query}, reply) =>
      reply
        .type('text/html; charset=utf-8')
        .send(helpPage({supportEmail, isDark: query.scheme === 'dark'})),
  );
}

function addCustomerRoutes(app, tickets) {
  app.post(
    '/tickets',
    {
      schema: {
        summary: 'Write to support',
        body: object({subject: TEXT, body: TEXT}),
      },
    },
    (request, reply) => {
      const message = {
        subject: textOf(request, 'subject'),
        body: textOf(request, 'body'),
      };
      reply.code(201);
      return tickets.open(request.user.id, message);
    },
  );
  app.get(
    '/tickets',
    {
      schema: {
        summary: 'List tickets with their replies',
        querystring: LIST_QUERY,
      },
    },
    async ({user, query}) =>
      pageOf(await tickets.list(user.id, query), query.limit),
  );
  app.post(
    '/tickets/:id/replies',
    {schema: {summary: 'Add to a ticket', ...REPLY}},
    request =>
      tickets.followUp(
        request.user.id,
        request.params.id,
        textOf(request, 'body'),
      ),
  );
}

function addStaffRoutes(app, tickets) {
  app.get(
    '/ops/tickets',
    forStaff('List everyone’s tickets', {querystring: LIST_QUERY}),
    async ({query}) => pageOf(await tickets.list(null, query), query.limit),
  );
  app.post(
    '/ops/tickets/:id/replies',
    forStaff('Answer a ticket', REPLY),
    request => tickets.answer(request.params.id, textOf(request, 'body')),
  );
  app.post(
    '/ops/tickets/:id/close',
    forStaff('Close a ticket', {params: ID_PARAMS}),
    ({params}) => tickets.close(params.id),
  );
}
