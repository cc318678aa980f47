import {describeEvent, typeOfEvent} from '@exchange/core/events';

/** `user` is a row, or as the API shows it. */
export const isSwitchedOn = (user, name) =>
  user.notifications?.[name] ?? !user.mutedNotifications.includes(name);

/**
 * An event as the API shows it, in words. The inbox keeps every one; `push` says
 * whether `user` also wants a banner.
 */
export function notificationOf(event, user, words = describeEvent(event)) {
  const type = typeOfEvent(event);
  return {
    type,
    title: words.title,
    body: words.body,
    push: isSwitchedOn(user, type),
    ...event,
  };
}

/** These notifications of the user's, or all of them. */
export const markRead = (source, userId, ids = null) =>
  source.query(
    `UPDATE notifications SET read = true
     WHERE user_id = $1 AND NOT read AND ($2::uuid[] IS NULL OR id = ANY($2))`,
    [userId, ids],
  );
