/**
 * A notification as the API shows it. The inbox keeps every one; `push` says
 * whether `user` (a row, or as the API shows it) also wants a banner.
 */
export const notificationOf = (row, user) => ({
  id: row.id,
  userId: row.userId,
  type: row.type,
  title: row.title,
  body: row.body,
  subjectId: row.subjectId,
  read: row.read,
  createdAt: row.createdAt,
  push:
    user.notifications?.[row.type] ??
    !user.mutedNotifications.includes(row.type),
});
