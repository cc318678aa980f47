import {setUpAccounts} from './accounts/index.js';
import {setUpAlerts} from './alerts/index.js';
import {setUpCustody} from './custody/index.js';
import {customerRecords} from './customerRecords.js';
import {setUpFunding} from './funding/index.js';
import {setUpIdentity} from './identity/index.js';
import {createLedger} from './ledger/index.js';
import {setUpLegal} from './legal/index.js';
import {setUpLive} from './live/index.js';
import {setUpMarket} from './market/index.js';
import {setUpNotifications} from './notifications/index.js';
import {addAuditRoute} from './operations/auditRoute.js';
import {addCustomerLookup} from './operations/customers/index.js';
import {setUpMetrics} from './operations/metrics.js';
import {setUpStaff} from './operations/staff/index.js';
import {addSuspenseRoutes} from './operations/suspenseRoutes.js';
import {setUpPayments} from './payments/index.js';
import {createHttpServer} from './platform/http/index.js';
import {setUpPortfolio} from './portfolio/index.js';
import {setUpReports} from './reports/index.js';
import {setUpSupport} from './support/index.js';
import {setUpTrading} from './trading/index.js';

/**
 * Builds the exchange. Each feature is given the `platform` (database, clock, queue
 * and the like) and, by name, the features that it uses.
 */
export async function buildApp(platform) {
  const app = await createHttpServer(platform);
  const setUp = (feature, uses) => feature(app, {...platform, ...uses});

  const ledger = createLedger(platform);
  const staff = setUp(setUpStaff);
  const legal = await setUp(setUpLegal);
  const accounts = await setUp(setUpAccounts, {ledger, legal, staff});
  const notifications = setUp(setUpNotifications, {accounts});
  const market = await setUp(setUpMarket);
  const live = await setUp(setUpLive, {accounts, market});

  const basics = {accounts, ledger, market, notifications};
  const payments = setUp(setUpPayments, basics);
  const funding = setUp(setUpFunding, {...basics, payments});
  const trading = await setUp(setUpTrading, {...basics, payments, funding});
  const custody = setUp(setUpCustody, {...basics, payments, funding});
  const portfolio = setUp(setUpPortfolio, {...basics, funding, live});
  const identity = setUp(setUpIdentity, {accounts, ledger, notifications});
  setUp(setUpReports, {
    ledger,
    market,
    funding,
    custody,
    trading,
    portfolio,
    customerRecords,
  });
  setUp(setUpAlerts, {accounts, market, notifications});
  setUp(setUpSupport, {notifications});

  setUp(addCustomerLookup, {ledger, customerRecords});
  setUp(addAuditRoute, {ledger});
  setUp(addSuspenseRoutes, {
    ledger,
    market,
    payments,
    funding,
    custody,
    trading,
  });
  setUp(setUpMetrics, {ledger, market, payments, custody, trading, identity});

  const features = {live, payments, funding, trading, custody, portfolio};
  return {app, features: {...basics, ...features}};
}
