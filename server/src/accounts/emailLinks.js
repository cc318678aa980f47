import {createHash, randomBytes} from 'node:crypto';
import {DAY_MS, HOUR_MS} from '@exchange/core/durations';
import {prune} from '../platform/database/prune.js';
import {invalid} from '../platform/errors.js';

/** By purpose, which is also the path of the screen that the link opens. */
const LETTERS = {
  'confirm-email': {
    lifetimeMs: 48 * HOUR_MS,
    subject: 'Confirm your e-mail address',
    opening: () =>
      'Open this link within two days to confirm your address. You can then use it to reset your password.',
    closing: 'If you did not give us this address, ignore this message.',
  },
  'reset-password': {
    lifetimeMs: HOUR_MS,
    subject: 'Reset your password',
    opening: () => 'Open this link within an hour to choose a new password.',
    closing:
      'If you did not ask for this, ignore it. Your password stays as it is.',
  },
  'change-email': {
    lifetimeMs: HOUR_MS,
    subject: 'Allow a change of your e-mail address',
    opening: newEmail =>
      `Open this link within an hour to move your account to ${newEmail}.`,
    closing:
      'If you did not ask for this, someone has your password. Do not open the link: reset your password with “Forgot your password?”.',
  },
  'undo-second-factor': {
    lifetimeMs: 7 * DAY_MS,
    subject: 'Turn off two-step verification',
    opening: () =>
      'Our staff were told that you have lost your authenticator. Open this link within 7 days to turn off two-step verification and choose a new password.',
    closing: 'If you did not ask for this, contact support at once.',
  },
};

/** Of one kind, to one address, in the throttle's window. */
export const MOST_LETTERS = 5;

// A link that no longer works can say why for this long.
const REMEMBERED_MS = 30 * DAY_MS;

const digest = token => createHash('sha256').update(token).digest('base64url');

const deadLink = why =>
  invalid(`This link ${why}. Ask for a new one.`, 'token');

export function createEmailLinks({db, clock, mail, settings}) {
  /** Resolves with a new link's address. `newEmail` is for the links of a change of address. */
  async function issue(tx, userId, purpose, newEmail = null) {
    const token = randomBytes(32).toString('base64url');
    const expiresAt = new Date(clock.now() + LETTERS[purpose].lifetimeMs);
    await tx.query(
      `INSERT INTO email_links (token_hash, user_id, purpose, expires_at, new_email)
       VALUES ($1, $2, $3, $4, $5)`,
      [digest(token), userId, purpose, expiresAt, newEmail],
    );
    return `${settings.publicUrl}/app/${purpose}?token=${token}`;
  }

  async function send(tx, user, purpose, newEmail) {
    const {subject, opening, closing} = LETTERS[purpose];
    const link = await issue(tx, user.id, purpose, newEmail);
    await mail.queue(tx, {
      to: user.email,
      subject,
      text: [opening(newEmail), link, closing].join('\n\n'),
    });
  }

  /** Takes one purpose or several, and refuses a link that is unknown. */
  async function find(source, token, purposes) {
    const link = await source.one(
      `SELECT user_id, purpose, new_email, is_used, expires_at <= $3 AS has_expired
       FROM email_links WHERE token_hash = $1 AND purpose = ANY($2::text[])`,
      [digest(token), [purposes].flat(), new Date(clock.now())],
    );
    if (!link) throw deadLink('no longer works');
    return link;
  }

  async function assertWorks(source, token, purposes) {
    const {isUsed, hasExpired} = await find(source, token, purposes);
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
    issue,
    send,
    find,
    assertWorks,
    redeem,
    voidAll: (tx, userId, {butSentTo = null} = {}) =>
      tx.query(
        `DELETE FROM email_links WHERE user_id = $1
         AND (purpose = 'confirm-email' AND new_email = $2) IS NOT TRUE`,
        [userId, butSentTo],
      ),
    voidUnused: (tx, userId, purpose) =>
      tx.query(
        'DELETE FROM email_links WHERE user_id = $1 AND purpose = $2 AND NOT is_used',
        [userId, purpose],
      ),
    voidAddressChanges: (tx, userId) =>
      tx.query(
        'DELETE FROM email_links WHERE user_id = $1 AND new_email IS NOT NULL',
        [userId],
      ),
    prune: () =>
      prune(db, 'email_links', 'expires_at < $1', [
        new Date(clock.now() - REMEMBERED_MS),
      ]),
  };
}
