import {PAGE_QUERY} from '../../platform/paging.js';
import {
  BOOLEAN,
  INSTANT,
  STRING,
  UUID,
  listOf,
  nullable,
  object,
  replies,
  text,
} from '../../platform/schemas.js';
import {forSupport} from '../../platform/staffRoute.js';
import {STAFF_RECORDS} from '../staff/actionLog.js';
import {createSearch} from './search.js';
import {timelineOf} from './timeline.js';

const CUSTOMER = object({
  id: UUID,
  email: nullable(STRING),
  emailConfirmed: BOOLEAN,
  country: STRING,
  kycStatus: STRING,
  identityReviewed: BOOLEAN,
  frozen: BOOLEAN,
  createdAt: INSTANT,
  deletedAt: nullable(INSTANT),
  balances: listOf(object({asset: STRING, available: STRING, locked: STRING})),
  timeline: listOf({
    ...object({time: INSTANT, kind: STRING, id: UUID}),
    additionalProperties: true,
  }),
  nextCursor: nullable(STRING),
});

const LOOK_UP = forSupport(
  'A customer’s balances and timeline, by any reference',
  {
    querystring: object({who: text(300)}, PAGE_QUERY),
    response: replies(CUSTOMER),
  },
  {isSensitive: true},
);

/** Customers quote whatever they have to hand, and the other staff routes want their id. */
export function addCustomerLookup(app, {db, ledger, customerRecords}) {
  const search = createSearch({db, customerRecords});
  const kinds = {...customerRecords, ...STAFF_RECORDS};

  app.get('/ops/customer', LOOK_UP, async request => {
    const {who, ...page} = request.query;
    const customer = await search(request, who);
    return {
      ...customer,
      balances: await ledger.balancesOf(db, customer.id),
      ...(await timelineOf(db, kinds, customer.id, page)),
    };
  });
}
