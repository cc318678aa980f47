import {DAILY_CARD_CAP_EUR} from '@exchange/core/limits';
import {createCardCap} from './cardCap.js';
import {createChargebacks} from './chargebacks.js';
import {createCheckouts} from './checkouts.js';
import {createFollowUp} from './followUp.js';
import {createPayouts} from './payouts.js';
import {addReportRoute} from './reportRoute.js';
import {createSettlement} from './settlement.js';
import {createSkrillClient} from './skrill/client.js';
import {createSuspense} from './suspense.js';

const FOLLOW_UP_EVERY_MS = 2_000;
const CHARGEBACKS_EVERY_MS = 10_000;

/** Money in and out through Skrill. */
export function setUpPayments(app, parts) {
  const purposes = {};
  const skrill = createSkrillClient(parts.settings);
  const cardCap = createCardCap(parts);
  const suspense = createSuspense(parts);
  const chargebacks = createChargebacks({...parts, suspense});
  const settlement = createSettlement({
    ...parts,
    cardCap,
    suspense,
    chargebacks,
    purposes,
  });
  const followUp = createFollowUp({...parts, skrill, settlement});

  parts.jobs.every(
    'expire payments',
    FOLLOW_UP_EVERY_MS,
    followUp.expireOverdue,
  );
  parts.jobs.every(
    'recover lost reports',
    FOLLOW_UP_EVERY_MS,
    followUp.recoverLostReports,
  );
  parts.jobs.every(
    'recover lost chargebacks',
    CHARGEBACKS_EVERY_MS,
    followUp.recoverLostChargebacks,
  );

  addReportRoute(app, {...parts, skrill, settlement});
  app.get(
    '/card-allowance',
    {schema: {summary: 'What is left of the daily card cap'}},
    async ({user}) => ({
      cap: DAILY_CARD_CAP_EUR,
      remaining: await cardCap.remaining(parts.db, user.id),
    }),
  );

  return {
    ...createCheckouts({...parts, skrill, cardCap}),
    ...followUp,
    close: settlement.close,
    /** Says what a payment means to orders, or to deposits: see settlement.js. */
    addPurpose(name, handlers) {
      purposes[name] = handlers;
    },
    cardCap,
    suspense,
    payouts: createPayouts({...parts, skrill}),
  };
}
