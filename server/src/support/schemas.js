import {
  BOOLEAN,
  INSTANT,
  STRING,
  UUID,
  choice,
  listOf,
  object,
} from '../platform/schemas.js';

export const TICKET_STATUS = choice(['open', 'answered', 'closed']);

const REPLY = object({
  id: UUID,
  ticketId: UUID,
  fromStaff: BOOLEAN,
  body: STRING,
  createdAt: INSTANT,
});

export const TICKET = object({
  id: UUID,
  userId: UUID,
  subject: STRING,
  body: STRING,
  status: TICKET_STATUS,
  createdAt: INSTANT,
  replies: listOf(REPLY),
});
