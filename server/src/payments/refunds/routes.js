import {roundFiat} from '@exchange/core/money';
import {conflict, invalid, notFound} from '../../platform/errors.js';
import {ID_PARAMS, PAGE_QUERY, pageOf} from '../../platform/paging.js';
import {
  BOOLEAN,
  STRING,
  UUID,
  choice,
  nullable,
  object,
  page,
  replies,
} from '../../platform/schemas.js';
import {forTreasury} from '../../platform/staffRoute.js';

const REFUND = object({
  id: UUID,
  userId: UUID,
  causeId: UUID,
  amount: STRING,
  currency: STRING,
  status: STRING,
  paymentRef: STRING,
  providerRef: nullable(STRING),
  needsStaff: BOOLEAN,
});

const OUTCOME = object(
  {status: choice(['sent', 'failed'])},
  {providerRef: {type: 'string', pattern: '^\\d{1,30}$'}},
);

export function addRefundRoutes(app, {refunds}) {
  const viewOf = refund => ({
    ...refund,
    amount: roundFiat(refund.amount),
    needsStaff: refunds.needsStaff(refund),
  });

  app.get(
    '/ops/refunds',
    forTreasury('List refunds to cards that are under way', {
      querystring: object({}, PAGE_QUERY),
      response: replies(page(REFUND)),
    }),
    async ({query}) =>
      pageOf((await refunds.listPending(query)).map(viewOf), query.limit),
  );

  app.post(
    '/ops/refunds/:id/outcome',
    forTreasury('Record what Skrill’s portal says of an unanswered refund', {
      params: ID_PARAMS,
      body: OUTCOME,
      response: replies(REFUND),
    }),
    async ({params: {id}, body}) => {
      if (body.status === 'sent' && !body.providerRef)
        throw invalid('Give Skrill’s id of the refund.', 'providerRef');
      const refund = await refunds.find(id);
      if (!refund) throw notFound('refund');
      if (refunds.needsStaff(refund)) await refunds.record(refund, body);
      else if (refund.status !== (body.status === 'sent' ? 'sent' : 'refused'))
        throw conflict(
          'already_decided',
          `This refund is ${refund.status}, and needs no decision.`,
        );
      return viewOf(await refunds.find(id));
    },
  );
}
