import {INSUFFICIENT_BALANCE} from '@exchange/core/limits';
import {ApiError, conflict} from '../platform/errors.js';
import {audit} from './audit.js';
import {balancesFrame} from './balanceRows.js';
import {sqlPosting} from './postings.js';

/** The double-entry books. Nothing else changes a balance. */
export function setUpLedger(app, parts) {
  const {db, clock} = parts;

  /** Writes `{userId, type, reference, legs, priceEur?}` and tells the user their new balances. */
  async function post(tx, posting) {
    const {changed} = await tx.one(
      'SELECT post_entries($1::text::jsonb) AS changed',
      [JSON.stringify(sqlPosting(posting, new Date(clock.now())))],
    );
    if (!changed) {
      const {code, message} = INSUFFICIENT_BALANCE;
      throw new ApiError(422, code, message, 'amount');
    }
    if (changed.length > 0) {
      await parts.tellUser(tx, posting.userId, balancesFrame(changed));
    }
  }

  // Locked funds are refused by the feature that locked them, which can say why.
  parts.accounts.onDeletion(async (tx, userId) => {
    const funds = await tx.one(
      'SELECT asset FROM balances WHERE user_id = $1 AND available <> 0 LIMIT 1',
      [userId],
    );
    if (!funds) return;
    throw conflict(
      'balance_not_zero',
      'Withdraw your funds first. An account can be deleted only when it is empty.',
    );
  });

  app.get(
    '/ops/audit',
    {
      config: {access: 'ops'},
      schema: {summary: 'Check that the books balance'},
    },
    () => audit(db),
  );

  const balancesOf = (source, userId) =>
    source.query(
      'SELECT asset, available, locked FROM balances WHERE user_id = $1 ORDER BY asset',
      [userId],
    );

  return {post, balancesOf};
}
