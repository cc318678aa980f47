import {createHash, randomBytes, timingSafeEqual} from 'node:crypto';
import {v7 as newId} from 'uuid';
import {OPERATOR} from '../../platform/staffRoute.js';

// A secret scanner can look for it, and other tokens cost no query.
const PREFIX = 'ops_';
const COLUMNS = 'id, name, role, created_at';

// A token is 256 random bits, so a slow hash would add nothing.
const hashOf = token => createHash('sha256').update(token).digest();

export function createKeys({settings, db, clock}) {
  /** Who holds this token, if anyone. It is read each time, so a revocation holds at once on every server. */
  async function holderOf(token) {
    const hash = hashOf(token);
    if (timingSafeEqual(hash, hashOf(settings.opsToken))) return OPERATOR;
    if (!token.startsWith(PREFIX)) return undefined;
    return db.one(`SELECT ${COLUMNS} FROM staff_keys WHERE token_hash = $1`, [
      hash,
    ]);
  }

  async function create({name, role}) {
    const token = PREFIX + randomBytes(32).toString('base64url');
    const key = await db.one(
      `INSERT INTO staff_keys (id, name, role, token_hash, created_at)
       VALUES ($1, $2, $3, $4, $5) RETURNING ${COLUMNS}`,
      [newId(), name, role, hashOf(token), new Date(clock.now())],
    );
    return {...key, token};
  }

  /** Newest first, with one more than `limit` if there is a next page. */
  const list = ({cursor = null, limit}) =>
    db.query(
      `SELECT ${COLUMNS} FROM staff_keys WHERE $1::uuid IS NULL OR id < $1 ORDER BY id DESC LIMIT $2`,
      [cursor, limit + 1],
    );

  const revoke = id =>
    db.one('DELETE FROM staff_keys WHERE id = $1 RETURNING id', [id]);

  return {holderOf, create, list, revoke};
}
