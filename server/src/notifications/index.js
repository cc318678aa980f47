import {describeEvent, typeOfEvent} from '@exchange/core/events';
import {v7 as newId} from 'uuid';
import {findUsers} from '../accounts/users.js';
import {addInboxRoutes} from './routes.js';
import {isSwitchedOn, notificationOf} from './rows.js';
import {setUpUnsubscribing} from './unsubscribe.js';

/** Events, each stored with what caused it, and from them the frame, the inbox and the e-mail. */
export function setUpNotifications(
  app,
  {db, clock, settings, secrets, mail, tellUser, accounts},
) {
  const unsubscribeLinkFor = setUpUnsubscribing(app, {
    db,
    settings,
    secrets,
    accounts,
  });

  /** The argument of the SQL function `store_event`. core/events.js has the kinds. */
  const newEvent = (userId, {kind, facts = {}, subjectId = null}) => ({
    id: newId(),
    userId,
    kind,
    facts,
    subjectId,
    read: false,
    createdAt: new Date(clock.now()).toISOString(),
  });

  /** The letter as it goes to the user, if it does. One that is optional obeys their switches. */
  function addressed({isOptional, subject, text}, user, type) {
    // An address that is not confirmed may be a stranger's.
    if (!user.emailConfirmed) return [];
    if (!isOptional) return {to: user.email, subject, text};
    if (!isSwitchedOn(user, type) || !isSwitchedOn(user, 'email')) return [];
    const unsubscribeUrl = unsubscribeLinkFor(user.id);
    return {
      to: user.email,
      subject,
      text: `${text}\n\nTo stop e-mails about alerts, orders and repeating buys:\n${unsubscribeUrl}`,
      unsubscribeUrl,
    };
  }

  /** Sends each `{event, user}` that `source` has stored, with its own letter or the one given. */
  async function deliver(source, news) {
    const letters = news.flatMap(({event, user, letter: given}) => {
      const words = describeEvent(event);
      const notification = notificationOf(event, user, words);
      tellUser(source, user.id, {type: 'notification', notification});
      const letter = given ?? words.letter;
      return letter ? addressed(letter, user, typeOfEvent(event)) : [];
    });
    await mail.queue(source, letters);
  }

  /** Takes `{userId, events, letter?}` for each user. The letter covers all of their events. */
  async function notifyAll(tx, bundles) {
    const users = await findUsers(
      tx,
      bundles.map(({userId}) => userId),
    );
    const news = bundles.flatMap(({userId, events, letter}) => {
      const user = users.find(({id}) => id === userId);
      if (user.deletedAt) return [];
      return events.map((details, index) => ({
        user,
        event: newEvent(userId, details),
        letter: index === 0 ? letter : undefined,
      }));
    });
    await tx.query(
      'SELECT store_event(event) FROM jsonb_array_elements($1::text::jsonb) AS event',
      [JSON.stringify(news.map(({event}) => event))],
    );
    await deliver(tx, news);
  }

  const notify = (tx, userId, details) =>
    notifyAll(tx, [{userId, events: [details]}]);

  accounts.onDeletion((tx, userId) =>
    tx.query('DELETE FROM notifications WHERE user_id = $1', [userId]),
  );
  addInboxRoutes(app, {db, clock});

  return {notify, notifyAll, newEvent, deliver};
}
