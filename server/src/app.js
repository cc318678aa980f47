import {setUpAccounts} from './accounts/index.js';
import {setUpAlerts} from './alerts/index.js';
import {setUpCustody} from './custody/index.js';
import {setUpFunding} from './funding/index.js';
import {setUpIdentity} from './identity/index.js';
import {setUpLedger} from './ledger/index.js';
import {setUpLive} from './live/index.js';
import {setUpMarket} from './market/index.js';
import {setUpNotifications} from './notifications/index.js';
import {setUpActionLog} from './operations/actionLog.js';
import {setUpMetrics} from './operations/metrics.js';
import {addSuspenseRoutes} from './operations/suspenseRoutes.js';
import {setUpPayments} from './payments/index.js';
import {createHttpServer} from './platform/http/index.js';
import {setUpPortfolio} from './portfolio/index.js';
import {setUpSupport} from './support/index.js';
import {setUpTrading} from './trading/index.js';

/** Builds the exchange. A feature may use the `parts` that those above it have added. */
export async function buildApp(parts) {
  const app = await createHttpServer(parts);
  setUpActionLog(app, parts);
  setUpMetrics(app, parts);
  parts.accounts = await setUpAccounts(app, parts);
  parts.notifications = await setUpNotifications(app, parts);
  parts.market = await setUpMarket(app, parts);
  parts.ledger = await setUpLedger(app, parts);
  parts.live = await setUpLive(app, parts);
  parts.payments = await setUpPayments(app, parts);
  parts.custody = await setUpCustody(app, parts);
  parts.funding = await setUpFunding(app, parts);
  await setUpTrading(app, parts);
  await setUpPortfolio(app, parts);
  await setUpIdentity(app, parts);
  await setUpAlerts(app, parts);
  await setUpSupport(app, parts);
  addSuspenseRoutes(app, parts);
  return app;
}
