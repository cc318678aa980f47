import {replies} from '../platform/schemas.js';
import {createAttach} from './attach.js';
import {createCardCap} from './cardCap.js';
import {createChargebacks} from './chargebacks.js';
import {countAwaiting, createCheckouts} from './checkouts.js';
import {followUpPayments} from './followUp.js';
import {createPayouts} from './payouts.js';
import {createExcessRefunds} from './refunds/excess.js';
import {addRefundRoutes} from './refunds/routes.js';
import {createRefunds} from './refunds/sending.js';
import {addReportRoutes} from './reportRoutes.js';
import {CARD_ALLOWANCE} from './schemas.js';
import {createSettlement} from './settlement.js';
import {createSkrillClient} from './skrill/client.js';
import {createSuspense} from './suspense.js';

/** Money in and out through Skrill. */
export function setUpPayments(
  app,
  {settings, log, db, clock, queue, accounts, market, ledger, notifications},
) {
  const purposes = {};
  const skrill = createSkrillClient(settings);
  const cardCap = createCardCap({clock, market});
  const payouts = createPayouts({db: db.background, clock, log, skrill});
  const refunds = createRefunds({
    db: db.background,
    clock,
    log,
    settings,
    skrill,
  });
  const suspense = createSuspense({db, clock, ledger});
  const chargebacks = createChargebacks({
    db,
    clock,
    ledger,
    market,
    accounts,
    notifications,
    suspense,
  });
  const settlement = createSettlement({
    db,
    clock,
    queue,
    cardCap,
    suspense,
    chargebacks,
    purposes,
    refundExcess: createExcessRefunds({
      clock,
      queue,
      notifications,
      refunds,
      suspense,
    }),
  });

  followUpPayments({clock, log, queue, skrill, settlement});
  addReportRoutes(app, {log, skrill, settlement, refunds});
  addRefundRoutes(app, {refunds});
  app.get(
    '/card-allowance',
    {
      schema: {
        summary: 'What is left of the daily card cap, and what holds the rest',
        response: replies(CARD_ALLOWANCE),
      },
    },
    ({user}) => cardCap.allowanceOf(db, user.id),
  );

  return {
    ...createCheckouts({clock, log, settings, queue, skrill, cardCap}),
    attach: createAttach({skrill}),
    countAwaiting,
    close: settlement.close,
    /** Says what a payment means to orders, or to deposits: see settlement.js. */
    addPurpose(name, handlers) {
      purposes[name] = handlers;
    },
    /** How many checkouts await payment, and how many sums a decision by staff. */
    waiting: () =>
      db.one(
        `SELECT (SELECT count(*) FROM payments WHERE status = 'open') AS payments,
           (SELECT count(*) FROM suspense_items WHERE resolution IS NULL) AS suspense`,
      ),
    cardCap,
    suspense,
    chargebacks,
    payouts,
    refunds,
  };
}
