import {ApiError, invalid} from '../platform/errors.js';
import {REPORT_PATH} from './checkouts.js';
import {SkrillError} from './skrill/client.js';

const LARGEST_REPORT_BYTES = 16 * 1024;

/** Skrill's `status_url`. It repeats a report until it gets a 200, so that comes only after the commit. */
export function addReportRoute(app, {log, skrill, settlement}) {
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

  app.register(async scope => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser(
      'application/x-www-form-urlencoded',
      {parseAs: 'string'},
      async (request, form) => form,
    );
    scope.post(
      REPORT_PATH,
      {
        bodyLimit: LARGEST_REPORT_BYTES,
        // Every user's report comes from the same few addresses.
        config: {access: 'public', rateLimit: false},
        schema: {summary: 'Take a signed status report from Skrill'},
      },
      async ({body}) => {
        const report = skrill.readReport(body);
        if (!report)
          throw invalid('The report is not signed for this merchant.');
        await settlement.apply(
          report.status === 'paid' ? await confirmed(report) : report,
        );
        return 'OK';
      },
    );
  });
}
