import {taxYearName} from '@exchange/core/tax/methods';
import {limitWork} from '../../platform/workLimit.js';
import {renderDocument} from '../documents/index.js';
import {CSV, PDF, sendFile, streamOf} from '../files.js';
import {inBatches} from '../pacing.js';
import {taxReportCsv} from './csv.js';
import {
  DISPOSAL,
  SALE_PREVIEW,
  SUMMARY,
  TAX_REPORT,
  TAX_REPORT_CSV,
  TAX_REPORT_PDF,
} from './schemas.js';

const fileName = ({method, year}, extension) =>
  `tax-report-${taxYearName(method, year).replace('/', '-')}.${extension}`;

/** A busy year is megabytes of JSON, which would hold up every trade if it were written at once. */
async function* jsonPieces(reply, summary, batches) {
  const textOf = disposal => reply.serializeInput(disposal, DISPOSAL);
  yield `${reply.serializeInput(summary, SUMMARY).slice(0, -1)},"disposals":[`;
  let comma = '';
  for await (const disposals of batches) {
    yield comma + disposals.map(textOf).join();
    comma = ',';
  }
  yield ']}';
}

export function addTaxRoutes(app, {clock, figures, heavy, download, paced}) {
  // Each has a queue of its own, so that a screen never waits for someone's download.
  const reports = limitWork({atOnce: 2, waiting: 50, perUser: 4});
  const previews = limitWork({atOnce: 4, waiting: 200, perUser: 2});

  app.get('/tax-report', heavy(reports, TAX_REPORT), async (request, reply) => {
    const {summary, disposals} = await figures.reportFor(request);
    const {latest = Infinity} = request.query;
    const shown = disposals.slice(Math.max(0, disposals.length - latest));
    const batches = paced(request, inBatches(shown));
    return reply
      .type('application/json; charset=utf-8')
      .send(streamOf(jsonPieces(reply, summary, batches)));
  });

  app.get(
    '/tax-report.csv',
    download(TAX_REPORT_CSV),
    async (request, reply) => {
      const {summary, disposals} = await figures.reportFor(request);
      const csv = taxReportCsv(summary, paced(request, inBatches(disposals)));
      return sendFile(reply, {name: fileName(summary, 'csv'), type: CSV}, csv);
    },
  );

  app.get(
    '/tax-report.pdf',
    download(TAX_REPORT_PDF),
    async (request, reply) => {
      const {summary, disposals} = await figures.reportFor(request);
      const {id: userId, email} = request.user;
      const pdf = renderDocument(
        'taxReport',
        {...summary, userId, email, madeAt: clock.now()},
        paced(request, inBatches(disposals)),
      );
      return sendFile(reply, {name: fileName(summary, 'pdf'), type: PDF}, pdf);
    },
  );

  app.post('/tax-preview', heavy(previews, SALE_PREVIEW), figures.previewFor);
}
