import {createHash, randomBytes} from 'node:crypto';
import {HOUR_MS} from '@exchange/core/durations';
import {invalid} from '../platform/errors.js';

/** By purpose, which is also the path of the screen that the link opens. */
const LETTERS = {
  'confirm-email': {
    lifetimeMs: 48 * HOUR_MS,
    subject: 'Confirm your e-mail address',
    opening:
      'Open this link within two days to confirm your address. You can then use it to reset your password.',
    closing: 'If you did not create an account, ignore this message.',
  },
  'reset-password': {
    lifetimeMs: HOUR_MS,
    subject: 'Reset your password',
    opening: 'Open this link within an hour to choose a new password.',
    closing:
      'If you did not ask for this, ignore it. Your password stays as it is.',
  },
};

const digest = token => createHash('sha256').update(token).digest('base64url');

const deadLink = () =>
  invalid(
    'This link has expired, was already used or is for another account. Ask for a new one.',
  );

export function createEmailLinks({db, clock, mail, settings}) {
  const now = () => new Date(clock.now());

  async function send(tx, user, purpose) {
    const {lifetimeMs, subject, opening, closing} = LETTERS[purpose];
    const token = randomBytes(32).toString('base64url');
    await tx.query(
      'INSERT INTO email_links (token_hash, user_id, purpose, expires_at) VALUES ($1, $2, $3, $4)',
      [digest(token), user.id, purpose, new Date(clock.now() + lifetimeMs)],
    );
    const link = `${settings.publicUrl}/app/${purpose}?token=${token}`;
    await mail.queue(tx, {
      to: user.email,
      subject,
      text: [opening, link, closing].join('\n\n'),
    });
  }

  /** Resolves with the id of the user that a working link was sent to. */
  async function ownerOf(token, purpose) {
    const link = await db.one(
      'SELECT user_id FROM email_links WHERE token_hash = $1 AND purpose = $2 AND expires_at > $3',
      [digest(token), purpose, now()],
    );
    if (!link) throw deadLink();
    return link.userId;
  }

  /** Uses up this link and the user's others like it. Refuses one that is not theirs. */
  async function redeem(tx, userId, token, purpose) {
    const links = await tx.query(
      'DELETE FROM email_links WHERE user_id = $1 AND purpose = $2 AND expires_at > $3 RETURNING token_hash',
      [userId, purpose, now()],
    );
    if (!links.some(({tokenHash}) => tokenHash === digest(token)))
      throw deadLink();
  }

  return {
    send,
    ownerOf,
    redeem,
    voidAll: (tx, userId) =>
      tx.query('DELETE FROM email_links WHERE user_id = $1', [userId]),
    prune: () =>
      db.query('DELETE FROM email_links WHERE expires_at < $1', [now()]),
  };
}
