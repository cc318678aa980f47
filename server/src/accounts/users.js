import {
  ACCOUNT_FROZEN,
  NOTIFICATION_SWITCHES,
  tradingProblem,
} from '@exchange/core/accounts';
import {emailSpellings} from '@exchange/core/email';
import {v7 as newId} from 'uuid';
import {forbidden, unauthenticated} from '../platform/errors.js';

/** Everything but the password hash, which only `passwords.js` reads. */
export const USER_COLUMNS = `id, email, email_confirmed, country, display_currency, favourites,
  muted_notifications, kyc_status, kyc_reject_reason, identity_reviewed, has_second_factor, frozen,
  created_at, deleted_at`;

/** A user as the API shows it. */
export const userOf = row => ({
  id: row.id,
  email: row.email,
  emailConfirmed: row.emailConfirmed,
  hasSecondFactor: row.hasSecondFactor,
  country: row.country,
  displayCurrency: row.displayCurrency,
  favourites: row.favourites,
  notifications: Object.fromEntries(
    NOTIFICATION_SWITCHES.map(type => [
      type,
      !row.mutedNotifications.includes(type),
    ]),
  ),
  kycStatus: row.kycStatus,
  kycRejectReason: row.kycRejectReason,
  frozen: row.frozen,
  createdAt: row.createdAt,
});

export const findUser = (source, id) =>
  source.one(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [id]);

export const findUsers = (source, ids) =>
  source.query(`SELECT ${USER_COLUMNS} FROM users WHERE id = ANY($1::uuid[])`, [
    ids,
  ]);

/** Finds the account however its address is spelt, preferring the spelling given. */
export const findUserByEmail = (source, email) =>
  source.one(
    `SELECT ${USER_COLUMNS} FROM users WHERE email = ANY($1::text[])
     ORDER BY array_position($1::text[], email) LIMIT 1`,
    [emailSpellings(email)],
  );

/**
 * Makes one user's changes take turns. It finds deleted users too: see `deletedAt`.
 * The transaction may be run again from its start, so do nothing outside it before this.
 */
export async function lockUser(tx, id) {
  tx.takeTurn(id);
  return tx.one(
    `SELECT ${USER_COLUMNS} FROM users WHERE id = $1 FOR NO KEY UPDATE`,
    [id],
  );
}

/** For work on many users at once. They are locked in order, so two such cannot deadlock. */
export const lockUsers = (tx, ids) =>
  tx.query(
    `SELECT ${USER_COLUMNS} FROM users WHERE id = ANY($1::uuid[]) ORDER BY id FOR NO KEY UPDATE`,
    [ids],
  );

/** Ask again under the user's lock: a freeze or a deletion may land after a request is admitted. */
export function assertActive(user) {
  if (user.deletedAt) throw unauthenticated('This account has been deleted.');
  if (user.frozen) throw forbidden(ACCOUNT_FROZEN);
}

export function assertMayTrade(user) {
  assertActive(user);
  const problem = tradingProblem(user);
  if (problem) throw forbidden(problem);
}

export function createUsers({clock, tellUser}) {
  const freezeListeners = [];

  /** Resolves with the user; or with nothing if the address already has an account. */
  async function add(tx, details) {
    const {
      email,
      passwordHash,
      country,
      kycStatus = 'none',
      emailConfirmed = false,
      identityReviewed = false,
      createdAt = new Date(clock.now()),
    } = details;
    const row = await tx.one(
      `INSERT INTO users (id, email, password_hash, country, display_currency, kyc_status,
         email_confirmed, identity_reviewed, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
       ON CONFLICT (email) DO NOTHING RETURNING ${USER_COLUMNS}`,
      [
        newId(),
        email,
        passwordHash,
        country,
        country === 'GB' ? 'GBP' : 'EUR',
        kycStatus,
        emailConfirmed,
        identityReviewed,
        createdAt,
      ],
    );
    return row && userOf(row);
  }

  /** Resolves with the user, whose devices are told; or with nothing if there is none. */
  async function update(tx, id, assignments, values = []) {
    tx.takeTurn(id);
    const row = await tx.one(
      `UPDATE users SET ${assignments} WHERE id = $1 AND deleted_at IS NULL RETURNING ${USER_COLUMNS}`,
      [id, ...values],
    );
    if (!row) return undefined;
    const user = userOf(row);
    tellUser(tx, id, {type: 'user', user});
    return user;
  }

  /** `changesTo(saved)` gives the preferences that change. */
  async function setPreferences(tx, id, changesTo) {
    const saved = userOf(await lockUser(tx, id));
    const changes = changesTo(saved);
    const {displayCurrency, favourites} = {...saved, ...changes};
    const isOn = {...saved.notifications, ...changes.notifications};
    return update(
      tx,
      id,
      'display_currency = $2, favourites = $3::text[], muted_notifications = $4::text[]',
      [
        displayCurrency,
        [...new Set(favourites)],
        NOTIFICATION_SWITCHES.filter(type => !isOn[type]),
      ],
    );
  }

  async function setFrozen(tx, id, frozen) {
    const user = await update(tx, id, 'frozen = $2', [frozen]);
    if (user?.frozen)
      for (const listener of freezeListeners) await listener(tx, id);
    return user;
  }

  return {
    add,
    setPreferences,
    confirmEmail: (tx, id) => update(tx, id, 'email_confirmed = true'),
    setEmail: (tx, id, email, isConfirmed) =>
      update(tx, id, 'email = $2, email_confirmed = $3', [email, isConfirmed]),
    setSecondFactor: (tx, id, isOn) =>
      update(tx, id, 'has_second_factor = $2', [isOn]),
    setFrozen,
    /** `listener(tx, userId)` runs under the user's lock, whenever an account is frozen. */
    onFreeze: listener => void freezeListeners.push(listener),
    setIdentityReviewed: (tx, id) => update(tx, id, 'identity_reviewed = true'),
    setKycStatus: (tx, id, status, reason = null) =>
      update(
        tx,
        id,
        'kyc_status = $2, kyc_reject_reason = $3, identity_reviewed = false',
        [status, reason],
      ),
  };
}
