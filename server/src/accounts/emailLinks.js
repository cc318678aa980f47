import {createHash, randomBytes} from 'node:crypto';
import {DAY_MS, HOUR_MS} from '@exchange/core/durations';
import {prune} from '../platform/database/prune.js';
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

// A link that no longer works can say why for this long.
const REMEMBERED_MS = 30 * DAY_MS;

const digest = token => createHash('sha256').update(token).digest('base64url');

const deadLink = why =>
  invalid(`This link ${why}. Ask for a new one.`, 'token');

export function createEmailLinks({db, clock, mail, settings}) {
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

  /** Resolves with `{userId, isUsed, hasExpired}`, and refuses a link that is unknown. */
  async function find(source, token, purpose) {
    const link = await source.one(
      'SELECT user_id, is_used, expires_at <= $3 AS has_expired FROM email_links WHERE token_hash = $1 AND purpose = $2',
      [digest(token), purpose, new Date(clock.now())],
    );
    if (!link) throw deadLink('no longer works');
    return link;
  }

  async function assertWorks(source, token, purpose) {
    const {isUsed, hasExpired} = await find(source, token, purpose);
    if (isUsed) throw deadLink('has already been used');
    if (hasExpired) throw deadLink('has expired');
  }

  /** Uses up this link and its owner's others like it. Call it under their lock. */
  async function redeem(tx, userId, token, purpose) {
    await assertWorks(tx, token, purpose);
    await tx.query(
      'UPDATE email_links SET is_used = true WHERE user_id = $1 AND purpose = $2',
      [userId, purpose],
    );
  }

  return {
    send,
    find,
    assertWorks,
    redeem,
    voidAll: (tx, userId) =>
      tx.query('DELETE FROM email_links WHERE user_id = $1', [userId]),
    prune: () =>
      prune(db, 'email_links', 'expires_at < $1', [
        new Date(clock.now() - REMEMBERED_MS),
      ]),
  };
}
