import {createHmac, randomUUID} from 'node:crypto';
import {DAY_MS} from '@exchange/core/durations';
import {LRUCache} from 'lru-cache';
import {batched} from '../platform/database/batched.js';
import {prune} from '../platform/database/prune.js';
import {isSameToken} from '../platform/isSameToken.js';
import {USER_COLUMNS, findUser, userOf} from './users.js';

const ACCESS_LIFETIME_S = 15 * 60;
export const IDLE_LIFETIME_MS = 30 * DAY_MS;
/** How long the last refresh token still works, for a lost reply or a second tab. */
const GRACE_MS = 60_000;

const MOST_TOKENS_REMEMBERED = 50_000;
const MOST_LISTED = 100;

const COLUMNS = 'id, user_id, generation, refreshed_at';

const REFRESH_TOKEN =
  /^(?<id>[\da-f-]{36})\.(?<generation>\d{1,9})\.[\w-]{43}$/;

export function createSessions({db, clock, bus, secrets, jwt, knownDevices}) {
  const now = () => new Date(clock.now());

  function refreshTokenOf({id, generation}) {
    const claim = `${id}.${generation}`;
    const seal = createHmac('sha256', secrets.key('refresh tokens'))
      .update(claim)
      .digest('base64url');
    return `${claim}.${seal}`;
  }

  /** The `{id, generation}` of a token that this exchange issued. */
  function readRefreshToken(token) {
    const claim = REFRESH_TOKEN.exec(token)?.groups;
    if (!claim || !isSameToken(token, refreshTokenOf(claim))) return undefined;
    return {id: claim.id, generation: Number(claim.generation)};
  }

  // A signature that was right stays right, so only expiry is judged each time.
  const claimsByToken = new LRUCache({
    max: MOST_TOKENS_REMEMBERED,
    memoMethod: token => jwt.verify(token),
  });

  function readAccessToken(token) {
    try {
      const claims = claimsByToken.memo(token);
      return claims.exp * 1000 > clock.now() ? claims : undefined;
    } catch {
      return undefined;
    }
  }

  async function grant(source, session) {
    const iat = Math.floor(clock.now() / 1000);
    return {
      user: userOf(await findUser(source, session.userId)),
      accessToken: jwt.sign({
        sub: session.userId,
        sid: session.id,
        jti: randomUUID(),
        iat,
        exp: iat + ACCESS_LIFETIME_S,
      }),
      refreshToken: refreshTokenOf(session),
    };
  }

  async function start(source, userId, device) {
    const session = await source.one(
      `INSERT INTO sessions (id, user_id, refreshed_at, device, device_key)
       VALUES ($1, $2, $3, $4, $5) RETURNING ${COLUMNS}`,
      [randomUUID(), userId, now(), device.name, device.key],
    );
    await knownDevices.remember(source, userId, device);
    return grant(source, session);
  }

  async function end(tx, sessionId) {
    const ended = await tx.one(
      'DELETE FROM sessions WHERE id = $1 RETURNING user_id',
      [sessionId],
    );
    if (!ended) return;
    tx.afterCommit(() =>
      bus.publish('signedOut', {userId: ended.userId, sessionId}),
    );
  }

  /** Ends a user's sign-ins: all, all `except` one, or `only` one. Resolves with their devices. */
  async function endAll(tx, userId, {except = null, only = null} = {}) {
    const ended = await tx.query(
      `DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2 AND id = coalesce($3, id)
       RETURNING id, device`,
      [userId, except, only],
    );
    await knownDevices.forgetSignedOut(tx, userId);
    tx.afterCommit(() => {
      for (const {id} of ended)
        bus.publish('signedOut', {userId, sessionId: id});
    });
    return ended;
  }

  /** A device in use refreshes at least every 15 minutes, which is when it counts as seen. */
  const listOf = (userId, currentId = null) =>
    db.query(
      `SELECT id, id IS NOT DISTINCT FROM $2 AS current, device, refreshed_at AS last_seen_at
       FROM sessions WHERE user_id = $1 AND refreshed_at >= $3
       ORDER BY 2 DESC, refreshed_at DESC LIMIT $4`,
      [
        userId,
        currentId,
        new Date(clock.now() - IDLE_LIFETIME_MS),
        MOST_LISTED,
      ],
    );

  async function rotate(tx, {id, generation}) {
    const session = await tx.one(
      `SELECT ${COLUMNS} FROM sessions WHERE id = $1 FOR NO KEY UPDATE`,
      [id],
    );
    if (!session) return undefined;
    const ageMs = clock.now() - session.refreshedAt;
    if (generation === session.generation - 1 && ageMs <= GRACE_MS) {
      return grant(tx, session);
    }
    // An old token in use means that two parties hold this sign-in.
    if (generation !== session.generation || ageMs > IDLE_LIFETIME_MS) {
      await end(tx, id);
      return undefined;
    }
    const next = await tx.one(
      `UPDATE sessions SET generation = generation + 1, refreshed_at = $2 WHERE id = $1 RETURNING ${COLUMNS}`,
      [id, now()],
    );
    return grant(tx, next);
  }

  const withClaim = work => async refreshToken => {
    const claim = readRefreshToken(refreshToken);
    return claim && db.transaction(tx => work(tx, claim));
  };

  const findUserOfSession = batched(async sessionIds => {
    const rows = await db.query(
      `SELECT session_id, ${USER_COLUMNS} FROM json_array_elements_text($1::text::json) AS session_id, LATERAL (
         SELECT ${USER_COLUMNS} FROM users
         WHERE id = (SELECT user_id FROM sessions WHERE id = session_id::uuid) LIMIT 1
       ) AS account`,
      [JSON.stringify(sessionIds)],
    );
    return sessionIds.map(id => rows.find(row => row.sessionId === id));
  });

  /** Reads the database every time, so that a sign-out or a freeze holds at once. */
  async function authenticate(accessToken) {
    const claims = readAccessToken(accessToken);
    if (!claims) return undefined;
    const row = await findUserOfSession(claims.sid);
    if (!row) return undefined;
    return {
      user: userOf(row),
      sessionId: claims.sid,
      expiresAtMs: claims.exp * 1000,
    };
  }

  /** Those of these `{userId, sessionId}` sign-ins that no longer exist. */
  const endedAmong = signIns =>
    db.query(
      `SELECT DISTINCT user_id, session_id FROM unnest($1::uuid[], $2::uuid[]) AS asked (user_id, session_id)
       WHERE NOT EXISTS (SELECT FROM sessions WHERE id = session_id)`,
      [
        signIns.map(({userId}) => userId),
        signIns.map(({sessionId}) => sessionId),
      ],
    );

  return {
    start,
    endAll,
    listOf,
    authenticate,
    endedAmong,
    /** Whom a token was issued to. It admits nobody, since the sign-in may have ended. */
    bearerIdOf: accessToken => readAccessToken(accessToken)?.sub,
    refresh: withClaim(rotate),
    signOut: withClaim((tx, {id}) => end(tx, id)),
    prune: () =>
      prune(db, 'sessions', 'refreshed_at < $1', [
        new Date(clock.now() - IDLE_LIFETIME_MS),
      ]),
  };
}
