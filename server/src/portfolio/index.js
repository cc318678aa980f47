import {Readable} from 'node:stream';
import {CRYPTO_SYMBOLS, CURRENCIES} from '@exchange/core/assets';
import {CHART_RANGES} from '@exchange/core/candles';
import {IDEMPOTENCY_HEADERS} from '../platform/idempotency.js';
import {readPortfolio} from './current.js';
import {statementCsv} from './statement.js';
import {createSweeps} from './sweeps.js';
import {readValueHistory} from './valueHistory.js';

const object = (properties, required = []) => ({
  type: 'object',
  properties,
  required,
});
const TIME = {type: 'string', format: 'date-time'};
const CURRENCY = {enum: CURRENCIES};

const HISTORY = {
  querystring: object({
    range: {enum: Object.keys(CHART_RANGES), default: '1D'},
  }),
};
const STATEMENT = {querystring: object({from: TIME, to: TIME})};
const SWEEP_PREVIEW = {querystring: object({currency: CURRENCY}, ['currency'])};
const SWEEP = {
  headers: IDEMPOTENCY_HEADERS,
  body: object(
    {
      assets: {
        type: 'array',
        minItems: 1,
        uniqueItems: true,
        items: {enum: CRYPTO_SYMBOLS},
      },
      currency: CURRENCY,
    },
    ['assets', 'currency'],
  ),
};

/** What a user holds, what it was worth, and how it came to be. */
export function setUpPortfolio(app, parts) {
  const sweeps = createSweeps(parts);

  app.get('/portfolio', ({user}) => readPortfolio(parts, user));

  app.get('/portfolio/history', {schema: HISTORY}, ({user, query}) =>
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
    {schema: SWEEP, config: {access: 'trader'}},
    async ({user, headers, body}, reply) => {
      const {result, isNew} = await sweeps.convert(
        user.id,
        headers['idempotency-key'],
        body,
      );
      reply.code(isNew ? 201 : 200);
      return result;
    },
  );
}
