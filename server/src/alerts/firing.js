import {restEndOf} from '@exchange/core/alerts';
import {alertsLetter} from '@exchange/core/events/alerts';
import {percentChange} from '@exchange/core/tickers';
import {lockUsers} from '../accounts/users.js';
import {afterMeeting, isResting, levelNow} from './phases.js';
import {findAlerts, saveAlerts} from './queries.js';

const WAKING = 'wake alert';
const WOKEN_AT_ONCE = 50;

function eventOf({pair, direction, price, movePct, within}, level) {
  const facts = {pair, direction, triggeredPrice: level.price};
  if (price)
    return {kind: 'alert.fired', subjectId: pair, facts: {...facts, price}};
  const changePct = percentChange('1', level.reading);
  return {
    kind: 'alert.moved',
    subjectId: pair,
    facts: {...facts, movePct, within, changePct},
  };
}

/** For each owner an event an alert, and one letter for them all. */
function newsOf(fired) {
  const owners = new Set(fired.map(({alert}) => alert.userId));
  return [...owners].map(userId => {
    const own = fired.filter(({alert}) => alert.userId === userId);
    const eventsOf = some =>
      some.map(({alert, level}) => eventOf(alert, level));
    const mailed = eventsOf(own.filter(({alert}) => alert.email));
    return {
      userId,
      events: eventsOf(own),
      letter: mailed.length > 0 ? alertsLetter(mailed) : undefined,
    };
  });
}

/** An active alert is a level that the market watches, or a task that ends its rest. */
export function createFiring({clock, queue, market, notifications, tellUser}) {
  const levels = market.watchLevels('alert', {
    withMoves: true,
    onMet: (userIds, db) => db.transaction(tx => fireMet(tx, userIds)),
  });

  /** Starts the alert's next wait. It must have no level. */
  async function wait(tx, alert) {
    const {userId, id, pair} = alert;
    const level = levelNow(alert);
    if (level) await levels.place(tx, {userId, id, pair, ...level});
    if (isResting(alert)) {
      const dueAtMs = restEndOf(alert);
      await queue.add(tx, WAKING, {key: id, payload: {userId, id}, dueAtMs});
    }
  }

  async function moveOn(tx, alerts) {
    await saveAlerts(tx, alerts);
    for (const alert of alerts) {
      await wait(tx, alert);
      tellUser(tx, alert.userId, {type: 'alert', alert});
    }
  }

  /** Acts on these users' alerts that a tick has met, and tells them of those that fired. */
  async function fireMet(tx, userIds) {
    const taken = await levels.takeMet(tx, userIds);
    if (taken.length === 0) return;
    const alerts = new Map(
      (await findAlerts(tx, taken)).map(alert => [alert.id, alert]),
    );
    const met = taken
      .filter(({id}) => alerts.has(id))
      .map(level => ({level, alert: alerts.get(level.id)}));
    await notifications.notifyAll(
      tx,
      newsOf(met.filter(({alert}) => alert.phase === 'watching')),
    );
    await moveOn(
      tx,
      met.map(({alert, level}) =>
        afterMeeting(alert, level, {
          ticker: market.ticker(alert.pair),
          nowMs: clock.now(),
        }),
      ),
    );
  }

  async function wake(tx, keys) {
    await lockUsers(
      tx,
      keys.map(({userId}) => userId),
    );
    // An alert may have been edited or deleted while it rested.
    const rested = (await findAlerts(tx, keys)).filter(
      alert => isResting(alert) && restEndOf(alert) <= clock.now(),
    );
    await moveOn(
      tx,
      rested.map(alert => ({...alert, phase: 'watching'})),
    );
  }

  queue.handle(
    WAKING,
    (tasks, db) =>
      db.transaction(tx =>
        wake(
          tx,
          tasks.map(({payload}) => payload),
        ),
      ),
    {batchSize: WOKEN_AT_ONCE},
  );

  return {
    fireMet,

    /** Someone who looks does not wait for their turn on the queue. */
    async catchUp(db, userId) {
      if (await levels.hasMet(db, userId)) {
        await db.transaction(tx => fireMet(tx, [userId]));
      }
    },

    /** Makes what waits for the alert agree with it. */
    async follow(tx, alert) {
      await levels.remove(tx, alert.userId, alert.id);
      await wait(tx, alert);
    },

    async forget(tx, userId) {
      await levels.takeMet(tx, [userId]);
      await levels.remove(tx, userId);
    },
  };
}
