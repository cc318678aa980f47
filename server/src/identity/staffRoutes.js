import {PHOTOS, tidyText} from '@exchange/core/identity';
import {findUsers, lockUser} from '../accounts/users.js';
import {ApiError, conflict, invalid, notFound} from '../platform/errors.js';
import {ID_PARAMS, PAGE_QUERY, pageOf} from '../platform/paging.js';
import {file, object, page, replies, text} from '../platform/schemas.js';
import {forSupport} from '../platform/staffRoute.js';
import {STAFF_SUBMISSION} from './schemas.js';
import {COLUMNS} from './submissions.js';

const STAFF_VIEW = `SELECT ${COLUMNS}, note FROM kyc_submissions`;
const ONE = {params: ID_PARAMS, response: replies(STAFF_SUBMISSION)};

async function withOwners(source, submissions) {
  const owners = await findUsers(
    source,
    submissions.map(({userId}) => userId),
  );
  return submissions.map(submission => {
    const {email, identityReviewed} = owners.find(
      ({id}) => id === submission.userId,
    );
    return {...submission, email, identityReviewed};
  });
}

const LIST_QUERY = object(
  {},
  {
    ...PAGE_QUERY,
    status: {enum: ['pending', 'verified', 'rejected'], default: 'pending'},
  },
);
const DECISION = object(
  {status: {enum: ['verified', 'rejected']}},
  {reason: text(300)},
);

export function addStaffRoutes(app, {db, submissions, photoStore}) {
  async function find(source, id) {
    const submission = await source.one(`${STAFF_VIEW} WHERE id = $1`, [id]);
    if (!submission) throw notFound('submission');
    return (await withOwners(source, [submission]))[0];
  }

  app.get(
    '/ops/kyc',
    forSupport('List verification submissions', {
      querystring: LIST_QUERY,
      response: replies(page(STAFF_SUBMISSION)),
    }),
    async ({query: {status, cursor = null, limit}}) => {
      const rows = await db.query(
        `${STAFF_VIEW} WHERE status = $1 AND ($2::uuid IS NULL OR id < $2) ORDER BY id DESC LIMIT $3`,
        [status, cursor, limit + 1],
      );
      return pageOf(await withOwners(db, rows), limit);
    },
  );

  app.get('/ops/kyc/:id', forSupport('One submission', ONE), ({params}) =>
    find(db, params.id),
  );

  app.get(
    '/ops/kyc/:id/photos/:name',
    forSupport(
      'A photo from a submission',
      {
        params: object({
          ...ID_PARAMS.properties,
          name: {enum: Object.keys(PHOTOS)},
        }),
        response: file('image/jpeg'),
      },
      {isSensitive: true},
    ),
    async ({params}, reply) => {
      const photos = await photoStore.load(db, await find(db, params.id));
      if (!photos[params.name])
        throw new ApiError(
          404,
          'not_found',
          'The submission has no such photo.',
        );
      return reply
        .type('image/jpeg')
        .header('cache-control', 'no-store')
        .send(photos[params.name]);
    },
  );

  app.post(
    '/ops/kyc/:id/decision',
    forSupport('Decide a submission, or override its verdict', {
      ...ONE,
      body: DECISION,
    }),
    ({params, body}) =>
      db.transaction(async tx => {
        const {status} = body;
        const reason =
          status === 'rejected' ? tidyText(body.reason ?? '') : null;
        if (reason === '')
          throw invalid('Give the customer a reason', 'reason');
        const {userId, id} = await find(tx, params.id);
        await lockUser(tx, userId);
        const latest = await submissions.latest(tx, userId);
        if (latest.id !== id) {
          throw conflict(
            'submission_replaced',
            `The customer has since sent submission ${latest.id}.`,
          );
        }
        await submissions.decide(tx, latest, {status, reason});
        return find(tx, id);
      }),
  );
}
