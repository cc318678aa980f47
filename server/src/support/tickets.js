import {v7 as newId} from 'uuid';
import {lockUser} from '../accounts/users.js';
import {ApiError, conflict, notFound} from '../platform/errors.js';

const MOST_OPEN_TICKETS = 20;
const MOST_REPLIES = 100;

const COLUMNS = 'id, user_id, subject, body, status, created_at';

const tooMany = message => new ApiError(422, 'ticket_limit', message);

/** A ticket is open while the customer had the last word, and answered while staff did. */
export function createTickets({db, clock, notifications, tellUser}) {
  const now = () => new Date(clock.now());

  async function withReplies(source, tickets) {
    const replies = await source.query(
      'SELECT id, ticket_id, from_staff, body, created_at FROM ticket_replies WHERE ticket_id = ANY($1::uuid[]) ORDER BY id',
      [tickets.map(({id}) => id)],
    );
    return tickets.map(ticket => ({
      ...ticket,
      replies: replies.filter(({ticketId}) => ticketId === ticket.id),
    }));
  }

  /** Without a `userId`, it is staff who ask, and any ticket will do. */
  async function find(source, id, userId = null) {
    const ticket = await source.one(
      `SELECT ${COLUMNS} FROM tickets WHERE id = $1 AND user_id = coalesce($2, user_id)`,
      [id, userId],
    );
    if (!ticket) throw notFound('ticket');
    return (await withReplies(source, [ticket]))[0];
  }

  /** One more than `limit`, so that the caller can tell whether another page follows. */
  async function list(userId, {status = null, cursor = null, limit}) {
    const tickets = await db.query(
      `SELECT ${COLUMNS} FROM tickets
       WHERE ($1::uuid IS NULL OR user_id = $1) AND ($2::text IS NULL OR status = $2)
         AND ($3::uuid IS NULL OR id < $3)
       ORDER BY id DESC LIMIT $4`,
      [userId, status, cursor, limit + 1],
    );
    return withReplies(db, tickets);
  }

  async function announce(tx, id) {
    const ticket = await find(tx, id);
    // A whole conversation is too large for a frame, so the app fetches it.
    tellUser(tx, ticket.userId, {
      type: 'ticket',
      ticket: {id, status: ticket.status},
    });
    return ticket;
  }

  /** The same words sent again, as after a lost reply, give the ticket that is already open. */
  async function open(tx, userId, {subject, body}) {
    await lockUser(tx, userId);
    const waiting = await tx.query(
      `SELECT id, subject, body FROM tickets WHERE user_id = $1 AND status = 'open'`,
      [userId],
    );
    const same = waiting.find(
      one => one.subject === subject && one.body === body,
    );
    if (same) return find(tx, same.id);
    if (waiting.length >= MOST_OPEN_TICKETS) {
      throw tooMany(
        `You have ${MOST_OPEN_TICKETS} open tickets. Please reply to one of those.`,
      );
    }
    const id = newId();
    await tx.query(
      `INSERT INTO tickets (user_id, id, subject, body, status, created_at)
       VALUES ($1, $2, $3, $4, 'open', $5)`,
      [userId, id, subject, body, now()],
    );
    return announce(tx, id);
  }

  async function changing(tx, id, userId, change) {
    const owner = await lockUser(tx, (await find(tx, id, userId)).userId);
    await change(await find(tx, id), owner);
    return announce(tx, id);
  }

  const setStatus = (tx, id, status) =>
    tx.query('UPDATE tickets SET status = $2 WHERE id = $1', [id, status]);

  /** Resolves with whether it was added: the last message sent again is not. */
  async function addReply(tx, {id, status, replies}, {fromStaff, body}) {
    if (status === 'closed') {
      throw conflict(
        'ticket_closed',
        'This ticket is closed. Please send a new message.',
      );
    }
    const last = replies.at(-1);
    if (last?.fromStaff === fromStaff && last.body === body) return false;
    await tx.query(
      'INSERT INTO ticket_replies (ticket_id, id, from_staff, body, created_at) VALUES ($1, $2, $3, $4, $5)',
      [id, newId(), fromStaff, body, now()],
    );
    await setStatus(tx, id, fromStaff ? 'answered' : 'open');
    return true;
  }

  const followUp = (tx, userId, id, body) =>
    changing(tx, id, userId, ticket => {
      if (ticket.replies.length >= MOST_REPLIES) {
        throw tooMany('This ticket is full. Please send a new message.');
      }
      return addReply(tx, ticket, {fromStaff: false, body});
    });

  const answer = (tx, id, body) =>
    changing(tx, id, null, async (ticket, owner) => {
      if (!(await addReply(tx, ticket, {fromStaff: true, body}))) return;
      await notifications.notify(tx, owner.id, {
        kind: 'support.replied',
        subjectId: id,
        facts: {subject: ticket.subject, reply: body},
      });
    });

  const close = (tx, id) =>
    changing(tx, id, null, () => setStatus(tx, id, 'closed'));

  return {find, list, open, followUp, answer, close};
}
