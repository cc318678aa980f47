import {markSome, storeCrossings} from './crossings.js';
import {levelsOf} from './rows.js';

const MARKING = 'mark met levels';
const OWNERS_AT_ONCE = 50;

const followUpOf = kind => `met ${kind}`;

/** Which levels the ticks have met, for whatever waits for a price. */
export function createLevels({clock, queue}) {
  const kinds = new Map();

  // A step at a time, so that a crowd on one pair takes turns with the other pairs.
  queue.handle(MARKING, ({payload}, db) =>
    db.transaction(async tx => {
      const owners = await markSome(tx, payload);
      if (!owners) return undefined;
      await queue.add(
        tx,
        followUpOf(payload.kind),
        owners.map(key => ({key})),
      );
      return {againAtMs: clock.now()};
    }),
  );

  return {
    /** Call it in the transaction of the accepted `ticks`, under the market's lock. */
    async noteCrossings(tx, version, ticks) {
      const crossed = await storeCrossings(tx, {kinds, version, ticks});
      if (crossed.length === 0) return;
      const taskOf = payload => ({
        key: `${payload.kind} ${payload.pair}`,
        payload,
      });
      await queue.add(tx, MARKING, crossed.map(taskOf));
    },

    /**
     * Declares a kind of level, and returns the means to place and take them. The queue calls
     * `onMet(userIds, db)` for users who have met levels, which it must then take. Only ticks
     * that `counts` meet them. A tick `isTradable` unless trading is paused or the pairs disagree.
     * Only a kind `withMoves` may place levels `within` a window.
     */
    watchLevels(
      kind,
      {onMet, counts = () => true, withMoves = false, concurrency},
    ) {
      kinds.set(kind, {counts, withMoves});
      queue.handle(
        followUpOf(kind),
        async (tasks, db) => {
          await onMet(
            tasks.map(({key}) => key),
            db,
          );
        },
        {batchSize: OWNERS_AT_ONCE, concurrency},
      );
      return levelsOf(kind);
    },
  };
}
