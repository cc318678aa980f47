import {records} from '../platform/records.js';

export const SUPPORT_RECORDS = {
  tickets: records({
    select:
      'SELECT user_id, id, subject, body, status, created_at FROM tickets',
    time: 'createdAt',
    ids: ['id'],
  }),
  ticketReplies: records({
    select: `SELECT user_id, id, ticket_id, from_staff, body, created_at FROM ticket_replies
      JOIN (SELECT id AS ticket_id, user_id FROM tickets) AS asked USING (ticket_id)`,
    time: 'createdAt',
    ids: ['id'],
  }),
};
