import {NOTHING_HELD, applyMovement} from '@exchange/core/cost';
import {isOfCoins} from './movements.js';

// Fewer entries than this are quicker to fold again than to store.
const FOLDED_BEFORE_STORING = 20;

/** Each coin's cost and profit: the fold of its movements, carried on from a checkpoint. */
export function createCosts({db, funding, movementsOf}) {
  const store = (userId, costsVersion, lastEntryId, holdings) =>
    db.query(
      `INSERT INTO cost_checkpoints AS stored (user_id, costs_version, last_entry_id, holdings)
       VALUES ($1, $2, $3, $4::text::jsonb)
       ON CONFLICT (user_id) DO UPDATE SET costs_version = $2, last_entry_id = $3, holdings = excluded.holdings
         WHERE (stored.costs_version, stored.last_entry_id) < ($2, $3)`,
      [userId, costsVersion, lastEntryId, JSON.stringify(holdings)],
    );

  /** Resolves with the holdings by asset. */
  return async function costsOf(userId) {
    const version = await funding.costsVersionOf(db, userId);
    const {lastEntryId: afterId, holdings = {}} =
      (await db.one(
        'SELECT last_entry_id, holdings FROM cost_checkpoints WHERE user_id = $1 AND costs_version = $2',
        [userId, version],
      )) ?? {};
    for await (const movements of movementsOf(db, userId, {afterId})) {
      for (const movement of movements.filter(isOfCoins)) {
        const before = holdings[movement.asset] ?? NOTHING_HELD;
        holdings[movement.asset] = applyMovement(before, movement);
      }
      if (movements.length >= FOLDED_BEFORE_STORING)
        await store(userId, version, movements.at(-1).id, holdings);
    }
    return holdings;
  };
}
