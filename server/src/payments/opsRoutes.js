import {ApiError} from '../platform/errors.js';
import {ID_PARAMS, PAGE_QUERY, pageOf} from '../platform/paging.js';
import {object} from '../platform/schemas.js';

const OPS = {access: 'ops'};

export function addOpsRoutes(app, {db, suspense}) {
  const listing = (summary, table, condition) => ({
    config: OPS,
    schema: {summary, querystring: object({}, PAGE_QUERY)},
    async handler({query: {cursor = null, limit}}) {
      const rows = await db.query(
        `select * from ${table} where ${condition} and ($1::uuid is null or id < $1)
         order by id desc limit $2`,
        [cursor, limit + 1],
      );
      return pageOf(rows, limit);
    },
  });

  app.get(
    '/ops/chargebacks',
    listing('List chargebacks', 'chargebacks', 'true'),
  );
  app.get(
    '/ops/suspense',
    listing(
      'List money that credits nobody yet',
      'suspense_items',
      'resolution is null',
    ),
  );

  app.post(
    '/ops/suspense/:id/resolve',
    {
      config: OPS,
      schema: {
        summary: 'Record that held money was returned, or credit it to a user',
        params: ID_PARAMS,
        body: object(
          {outcome: {enum: ['returned', 'credited']}},
          {userId: ID_PARAMS.properties.id},
        ),
      },
    },
    ({params, body: {outcome, userId}}) => {
      if ((outcome === 'credited') !== Boolean(userId)) {
        throw new ApiError(
          400,
          'invalid_request',
          'Give a user id to credit the money, and none to return it.',
          'userId',
        );
      }
      return suspense.resolve(params.id, userId);
    },
  );
}
