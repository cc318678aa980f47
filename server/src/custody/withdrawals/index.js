import {stillUnderWay} from '../../accounts/deletion.js';
import {createBooks} from './books.js';
import {createCodes} from './codes.js';
import {createDecisions} from './decisions.js';
import {createDestinations} from './destinations.js';
import {createLimits} from './limits.js';
import {createRequests} from './requests.js';
import {createReview} from './review.js';
import {addWithdrawalRoutes} from './routes.js';
import {setUpSavedAddresses} from './savedAddresses.js';
import {addWithdrawalStaffRoutes} from './staffRoutes.js';

const UNDECIDED = `status IN ('requested', 'processing')`;

/** Money leaving: its request, the code for a new destination, and staff's decision. */
export function setUpWithdrawals(
  app,
  {
    db,
    clock,
    queue,
    secrets,
    mail,
    tellUser,
    accounts,
    ledger,
    market,
    notifications,
    payments,
    pool,
    biometricKeys,
  },
) {
  const books = createBooks({clock, tellUser, ledger, market, notifications});
  const limits = createLimits({clock, accounts, ledger, market});
  const destinations = createDestinations({db, pool});
  const codes = createCodes({db, clock, queue, secrets, mail, books});
  const decisions = createDecisions({
    db,
    clock,
    queue,
    payments,
    limits,
    books,
  });
  const requests = createRequests({
    db,
    clock,
    accounts,
    biometricKeys,
    destinations,
    limits,
    codes,
    books,
  });

  accounts.onDeletion(async (tx, userId) => {
    const unfinished = await tx.one(
      `SELECT id FROM withdrawals WHERE user_id = $1 AND ${UNDECIDED} LIMIT 1`,
      [userId],
    );
    if (unfinished)
      throw stillUnderWay(
        'A withdrawal is still under way. You can delete your account once it has been sent.',
      );
  });

  addWithdrawalRoutes(app, {db, requests, codes, decisions, limits});
  addWithdrawalStaffRoutes(app, {
    db,
    decisions,
    reviewOf: createReview({db, clock, accounts, limits}),
  });
  setUpSavedAddresses(app, {db, accounts, destinations});

  return {
    listRecovery: books.listRecovery,

    /** The `{id, txHash}` of those of these that left by a chain. */
    txHashesOf: (source, userId, ids) =>
      source.query(
        `SELECT id, tx_hash FROM withdrawals
         WHERE user_id = $1 AND id = ANY($2::uuid[]) AND method = 'crypto'`,
        [userId, ids],
      ),

    /** How many are not yet sent or rejected. */
    waiting: async () =>
      (await db.one(`SELECT count(*) FROM withdrawals WHERE ${UNDECIDED}`))
        .count,
  };
}
