import {INSUFFICIENT_BALANCE} from '@exchange/core/limits';
import {batched} from '../platform/database/batched.js';
import {unprocessable} from '../platform/errors.js';
import {createAudit} from './audit.js';
import {availableOfEach, balancesOf, holdsOf, totalsOwed} from './balances.js';
import {heldAt, latestMovementsOf, movementsOf} from './history.js';
import {customerAssetsOf, holding, releasing, sqlPosting} from './postings.js';

/** The double-entry books. Nothing else changes a balance. */
export function createLedger({db, clock, tellUser}) {
  /** Tells the user which balances a written posting has changed. */
  function announce(source, posting) {
    const assets = customerAssetsOf(posting);
    if (assets.length > 0)
      tellUser(source, posting.userId, {type: 'balances', assets});
  }

  /** Writes `{userId, type, reference, step?, legs}`, or refuses for want of funds. */
  async function post(tx, details) {
    const posting = sqlPosting(details, new Date(clock.now()));
    const {postedAt} = await tx.one(
      'SELECT write_posting($1::text::jsonb) AS posted_at',
      [JSON.stringify(posting)],
    );
    if (!postedAt) throw unprocessable(INSUFFICIENT_BALANCE, 'amount');
    announce(tx, posting);
  }

  return {
    post,
    /** Sets `{userId, reason, reference, asset, amount}` aside, until it is released or spent whole. */
    hold: (tx, hold) => post(tx, holding(hold)),
    release: (tx, hold) => post(tx, releasing(hold)),
    announce,
    availableOf: batched(wanted => availableOfEach(db, wanted)),
    balancesOf,
    holdsOf,
    totalsOwed,
    movementsOf,
    latestMovementsOf,
    heldAt,
    ...createAudit(),
  };
}
