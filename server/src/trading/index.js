import {HOUR_MS} from '@exchange/core/durations';
import {stillUnderWay} from '../accounts/deletion.js';
import {createConfirmations} from './confirmations.js';
import {createFill} from './fill.js';
import {createPosition} from './house/position.js';
import {addHouseRoutes} from './house/routes.js';
import {createOrders} from './orders.js';
import {createPaidOrders} from './paidOrders.js';
import {createPlans} from './plans/index.js';
import {addPlanRoutes} from './plans/routes.js';
import {createQuotes} from './quotes.js';
import {addOrderRoutes, addSmallBalanceRoutes} from './routes.js';
import {createSmallBalances} from './smallBalances.js';
import {createStaffSale} from './staffSale.js';
import {createTargets} from './targets/index.js';
import {TRADE_POSTINGS} from './tradePosting.js';

// A fill waits this long to be counted and as long again to be read, so no server lags by a second.
const REFRESH_POSITION_EVERY_MS = 400;

/** Orders of every kind, the one `fill` that they end in, and the house's side of it. */
export async function setUpTrading(
  app,
  {
    db,
    clock,
    jobs,
    queue,
    secrets,
    tellUser,
    accounts,
    ledger,
    market,
    notifications,
    payments,
    funding,
  },
) {
  const position = createPosition({db, market});
  const orders = createOrders({db, clock, notifications, payments, tellUser});
  const filling = createFill({
    db,
    market,
    ledger,
    notifications,
    position,
    tellUser,
  });
  const quotes = createQuotes({
    db,
    clock,
    secrets,
    market,
    ledger,
    payments,
    admit: filling.admit,
  });

  const caller = {db, clock, market, ledger, orders, ...filling};
  const paidOrders = createPaidOrders({...caller, payments, funding});
  const confirmations = createConfirmations({...caller, quotes, paidOrders});
  const smallBalances = createSmallBalances(caller);
  const targets = createTargets({...caller, queue, accounts});
  const plans = createPlans({
    ...caller,
    queue,
    accounts,
    notifications,
    tellUser,
  });

  ledger.expectPostings(TRADE_POSTINGS);
  accounts.onDeletion(async (tx, userId) => {
    const unpaid = await orders.withStatus(tx, userId, 'awaiting_payment');
    if (unpaid.length === 0) return;
    throw stillUnderWay(
      'An order is still awaiting payment. Cancel it in History or wait for it to finish.',
    );
  });

  await position.refresh();
  jobs.every('count fills', REFRESH_POSITION_EVERY_MS, position.refresh);
  jobs.every('forget expired quotes', HOUR_MS, confirmations.forgetExpired);

  addOrderRoutes(app, {db, quotes, confirmations, orders, paidOrders, targets});
  addPlanRoutes(app, {plans});
  addSmallBalanceRoutes(app, {smallBalances});
  addHouseRoutes(app, {db, clock, position});

  return {
    quotes,
    confirmations,
    targets,
    plans,
    fillAll: filling.fillAll,
    position,
    sellNow: createStaffSale(caller),
  };
}
