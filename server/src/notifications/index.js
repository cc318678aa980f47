import {describeEvent} from '@exchange/core/events';
import {v7 as newId} from 'uuid';
import {findUser} from '../accounts/users.js';
import {addInboxRoutes} from './routes.js';
import {notificationOf} from './rows.js';

/** Events, each stored with what caused it, and from them the frame, the inbox and the e-mail. */
export function setUpNotifications(app, {db, clock, mail, tellUser, accounts}) {
  /** The argument of the SQL function `store_event`. core/events.js has the kinds. */
  const newEvent = (userId, {kind, facts = {}, subjectId = null}) => ({
    id: newId(),
    userId,
    kind,
    facts,
    subjectId,
    read: false,
    createdAt: new Date(clock.now()),
  });

  /** Sends each `{event, user}` that `source` has stored. */
  async function deliver(source, news) {
    const letters = news.flatMap(({event, user}) => {
      const words = describeEvent(event);
      const notification = notificationOf(event, user, words);
      tellUser(source, user.id, {type: 'notification', notification});
      // An address that is not confirmed may be a stranger's.
      return words.letter && user.emailConfirmed
        ? {to: user.email, ...words.letter}
        : [];
    });
    await mail.queue(source, letters);
  }

  async function notify(tx, userId, details) {
    const user = await findUser(tx, userId);
    if (user.deletedAt) return;
    const event = newEvent(userId, details);
    await tx.query('SELECT store_event($1::text::jsonb)', [
      JSON.stringify(event),
    ]);
    await deliver(tx, [{event, user}]);
  }

  accounts.onDeletion((tx, userId) =>
    tx.query('DELETE FROM notifications WHERE user_id = $1', [userId]),
  );
  addInboxRoutes(app, {db, clock});

  return {notify, newEvent, deliver};
}
