import {STRING, file, object, replies} from '../platform/schemas.js';
import {helpPage} from './helpPage.js';
import {addTicketRoutes} from './ticketRoutes.js';
import {createTickets} from './tickets.js';

const HELP_PATH = '/help';

export function setUpSupport(
  app,
  {settings, db, clock, tellUser, notifications},
) {
  const tickets = createTickets({db, clock, notifications, tellUser});
  addHelpRoutes(app, settings);
  addTicketRoutes(app, {db, tickets});
}

function addHelpRoutes(app, {supportEmail}) {
  const open = (summary, response) => ({
    config: {access: 'public'},
    schema: {summary, response},
  });
  app.get(
    '/support',
    open(
      'Where to get help',
      replies(object({email: STRING, helpPath: STRING})),
    ),
    () => ({email: supportEmail, helpPath: HELP_PATH}),
  );
  app.get(
    HELP_PATH,
    open('The help page', file('text/html')),
    ({query}, reply) =>
      reply
        .type('text/html; charset=utf-8')
        .send(helpPage({supportEmail, isDark: query.scheme === 'dark'})),
  );
}
