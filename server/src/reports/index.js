import {limitWork} from '../platform/workLimit.js';
import {addExportRoute} from './exports/route.js';
import {addOwnDataRoute} from './ownData.js';
import {createPacing} from './pacing.js';
import {addStatementRoutes} from './statement.js';
import {createFigures} from './tax/figures.js';
import {addTaxRoutes} from './tax/routes.js';

/** Whatever reads an account's whole history: the statement, the tax report and the exports. */
export function setUpReports(
  app,
  {
    db: {background: db},
    clock,
    ledger,
    market,
    funding,
    custody,
    trading,
    portfolio,
    customerRecords,
  },
) {
  const {exempt, paced} = createPacing(app);
  const downloads = limitWork({atOnce: 2, waiting: 50, perUser: 2});

  /** The options of a route that waits for its turn under `limit`. */
  const heavy = (limit, schema) => ({
    schema,
    onRequest: exempt,
    preHandler: limit.untilSent,
    // Fastify would make the whole file for a HEAD, and throw it away.
    exposeHeadRoute: false,
  });
  const download = schema => heavy(downloads, schema);

  const figures = createFigures({db, clock, market, trading, portfolio, paced});
  addStatementRoutes(app, {db, ledger, market, download, paced});
  addExportRoute(app, {db, ledger, funding, custody, download, paced});
  addOwnDataRoute(app, {db, clock, ledger, customerRecords, download, paced});
  addTaxRoutes(app, {clock, figures, heavy, download, paced});
}
