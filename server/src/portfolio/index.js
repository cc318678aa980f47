import {Readable} from 'node:stream';
import {idempotent} from '../platform/idempotency.js';
import {readPortfolio} from './current.js';
import {
  NEW_SWEEP,
  PORTFOLIO,
  STATEMENT,
  SWEEP_PREVIEW,
  VALUE_HISTORY,
} from './schemas.js';
import {statementCsv} from './statement.js';
import {createSweeps} from './sweeps.js';
import {readValueHistory} from './valueHistory.js';

/** What a user holds, what it was worth, and how it came to be. */
export function setUpPortfolio(app, parts) {
  const sweeps = createSweeps(parts);

  app.get('/portfolio', {schema: PORTFOLIO}, ({user}) =>
    readPortfolio(parts, user),
  );

  app.get('/portfolio/history', {schema: VALUE_HISTORY}, ({user, query}) =>
    readValueHistory(parts, user, query.range),
  );

  app.get('/statement.csv', {schema: STATEMENT}, ({user, query}, reply) =>
    reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', 'attachment; filename="statement.csv"')
      .send(
        Readable.from(statementCsv(parts.db, user.id, query), {
          objectMode: false,
        }),
      ),
  );

  app.get('/sweeps/preview', {schema: SWEEP_PREVIEW}, ({user, query}) =>
    sweeps.preview(user.id, query.currency),
  );

  app.post(
    '/sweeps',
    {schema: NEW_SWEEP, config: {access: 'trader'}},
    idempotent(sweeps.convert),
  );
}
