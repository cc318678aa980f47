import {Decimal} from '@exchange/core/money';
import {ApiError, invalid} from '../platform/errors.js';
import {ID_PARAMS} from '../platform/paging.js';
import {file} from '../platform/schemas.js';
import {REPORT_PATH} from './checkouts.js';
import {REFUND_REPORT_PATH} from './refunds/sending.js';
import {SkrillError} from './skrill/calls.js';

const LARGEST_REPORT_BYTES = 16 * 1024;
const REFUND_STATUSES = {paid: 'sent', failed: 'failed'};

const fromSkrill = (summary, schema) => ({
  bodyLimit: LARGEST_REPORT_BYTES,
  // Every user's report comes from the same few addresses.
  config: {access: 'public', rateLimit: false},
  schema: {summary, response: file('text/plain'), ...schema},
});

const unsigned = () => invalid('The report is not signed for this merchant.');

/** Skrill repeats a report until it gets a 200, so that comes only after the commit. */
export function addReportRoutes(app, {log, skrill, settlement, refunds}) {
  /** The secret word can be guessed and the payer is not signed, so Skrill is asked before money moves. */
  async function confirmed(report) {
    const queried = await skrill.findPayment(report).catch(error => {
      if (!(error instanceof SkrillError)) throw error;
      log.error({reason: error.message}, 'A report could not be confirmed');
    });
    if (queried?.status === 'paid' || queried?.status === 'chargeback')
      return queried;
    throw new ApiError(
      503,
      'payments_unavailable',
      'The payment could not be confirmed yet.',
    );
  }

  async function takePaymentReport({body}) {
    const report = skrill.readReport(body);
    if (!report) throw unsigned();
    await settlement.apply(
      report.status === 'paid' ? await confirmed(report) : report,
    );
    return 'OK';
  }

  /** Only Skrill and staff know a refund's id, so a guessed secret word is not enough here either. */
  async function takeRefundReport({params, body}) {
    const report = skrill.readRefundReport(body);
    if (!report) throw unsigned();
    const refund = await refunds.find(params.id);
    const status = REFUND_STATUSES[report.status];
    if (status && refund?.sessionId && Decimal(report.amount).eq(refund.amount))
      await refunds.record(refund, {...report, status});
    return 'OK';
  }

  app.register(async scope => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser(
      'application/x-www-form-urlencoded',
      {parseAs: 'string'},
      async (request, form) => form,
    );
    scope.post(
      REPORT_PATH,
      fromSkrill('Take Skrill’s signed report of a payment'),
      takePaymentReport,
    );
    scope.post(
      `${REFUND_REPORT_PATH}/:id`,
      fromSkrill('Take Skrill’s signed report of a refund', {
        params: ID_PARAMS,
      }),
      takeRefundReport,
    );
  });
}
