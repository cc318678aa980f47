import {isFiat} from '@exchange/core/assets';
import {NOTHING_HELD, applyMovement} from '@exchange/core/cost';

// Fewer entries than this are quicker to fold again than to store.
const FOLDED_BEFORE_STORING = 20;

/** A ledger entry of coins, as `applyMovement` takes it. */
function movementOf({type, amount, valueEur, valueGbp, feeEur, feeGbp}) {
  const isLoss = amount.startsWith('-');
  const isTransfer = type === 'deposit' || type === 'withdrawal';
  return {
    kind: isTransfer ? type : isLoss ? 'sell' : 'buy',
    amount: isLoss ? amount.slice(1) : amount,
    value: {EUR: valueEur, GBP: valueGbp},
    fee: {EUR: feeEur, GBP: feeGbp},
  };
}

/** Each coin's cost and profit: the fold of its movements, carried on from a checkpoint. */
export function createCosts({db, ledger}) {
  const store = (userId, lastEntryId, holdings) =>
    db.query(
      `INSERT INTO cost_checkpoints (user_id, last_entry_id, holdings) VALUES ($1, $2, $3::text::jsonb)
       ON CONFLICT (user_id) DO UPDATE SET last_entry_id = $2, holdings = excluded.holdings
         WHERE cost_checkpoints.last_entry_id < $2`,
      [userId, lastEntryId, JSON.stringify(holdings)],
    );

  /** Resolves with the holdings by asset. */
  return async function costsOf(userId) {
    const {lastEntryId: afterId, holdings = {}} =
      (await db.one(
        'SELECT last_entry_id, holdings FROM cost_checkpoints WHERE user_id = $1',
        [userId],
      )) ?? {};
    for await (const entries of ledger.movementsOf(db, userId, {afterId})) {
      for (const entry of entries.filter(({asset}) => !isFiat(asset))) {
        const before = holdings[entry.asset] ?? NOTHING_HELD;
        holdings[entry.asset] = applyMovement(before, movementOf(entry));
      }
      if (entries.length >= FOLDED_BEFORE_STORING)
        await store(userId, entries.at(-1).id, holdings);
    }
    return holdings;
  };
}
