import {markFired} from './queries.js';

const eventOf = ({pair, direction, price, triggeredPrice}) => ({
  kind: 'alert.fired',
  subjectId: pair,
  facts: {pair, direction, price, triggeredPrice},
});

/** An active alert is a level that the market watches. */
export function createFiring({market, notifications, tellUser}) {
  const levels = market.watchLevels('alert', {
    onMet: (userIds, db) => db.transaction(tx => fireMet(tx, userIds)),
  });

  /** Switches off these users' alerts that a tick has met, and tells them. */
  async function fireMet(tx, userIds) {
    const met = await levels.takeMet(tx, userIds);
    if (met.length === 0) return;
    for (const alert of await markFired(tx, met)) {
      await notifications.notify(tx, alert.userId, eventOf(alert));
      tellUser(tx, alert.userId, {type: 'alert', alert});
    }
  }

  return {
    fireMet,

    /** Someone who looks does not wait for their turn on the queue. */
    async catchUp(db, userId) {
      if (await levels.hasMet(db, userId)) {
        await db.transaction(tx => fireMet(tx, [userId]));
      }
    },

    /** Makes the alert's level agree with it. */
    follow: (tx, {userId, id, pair, direction, price, active}) =>
      active
        ? levels.place(tx, {userId, id, pair, [direction]: price})
        : levels.remove(tx, userId, id),

    async forget(tx, userId) {
      await levels.takeMet(tx, [userId]);
      await levels.remove(tx, userId);
    },
  };
}
