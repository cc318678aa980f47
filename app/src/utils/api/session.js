import {
  TOKEN_TRANSPORT_HEADERS,
  clearTokens,
  loadTokens,
  saveTokens,
} from '../storage/tokens';
import {ApiError, isUnanswered} from './ApiError';
import {send} from './http';
import {forgetUnanswered} from './idempotency';
import {beginSignOut, finishSignOut} from './signOut';

// One object for each sign-in, or null. A call compares the one it started
// under with the current one, so a late reply never reaches the next user.
let current = null;
const refusalListeners = new Set();

const postForTokens = (url, data, headers) =>
  send({
    url,
    method: 'POST',
    data,
    headers: {...headers, ...TOKEN_TRANSPORT_HEADERS},
  });

const sendAs = (token, config) =>
  send({
    ...config,
    headers: {...config.headers, Authorization: `Bearer ${token}`},
  });

function assertStill(session) {
  if (session !== current) throw ApiError.signedOut();
}

/** Posts to a route that issues tokens, keeps them, and resolves with the user. */
export async function openSession(url, data, headers) {
  await finishSignOut();
  const {user, accessToken, refreshToken} = await postForTokens(
    url,
    data,
    headers,
  );
  await saveTokens({accessToken, refreshToken});
  current = {userId: user.id, accessToken, refreshToken};
  return user;
}

/** Carries on from the stored tokens, without the network. */
export async function resumeSession(userId) {
  current = userId ? {userId, ...(await loadTokens())} : null;
}

export async function dropSession() {
  current = null;
  forgetUnanswered();
  await clearTokens();
}

/** Has the server end the current sign-in: now, or when it can next be reached. */
export const revokeSession = () => beginSignOut(current?.refreshToken);

/**
 * Runs `work`, which makes the server end this sign-in and then drops it. The socket
 * may hear of the end before the reply comes, and must not try a refresh meanwhile.
 */
export function whileEndingSession(work) {
  const outcome = work();
  if (current) current.ending = Promise.allSettled([outcome]);
  return outcome;
}

/** Deletes the account. If no answer comes, the end of the sign-in is looked into. */
export async function requestDeletion(approval) {
  const session = current;
  session.deletion = {url: '/me', method: 'DELETE', data: approval};
  try {
    await request(session.deletion);
  } catch (error) {
    if (!isUnanswered(error)) session.deletion = undefined;
    throw error;
  }
}

/** With its sign-in over, a repeated deletion succeeds only if the first one did. */
async function whyEnded({deletion, accessToken}) {
  if (!deletion) return 'ended';
  try {
    await sendAs(accessToken, deletion);
    return 'deleted';
  } catch (error) {
    if (isUnanswered(error)) throw error;
    return 'ended';
  }
}

/** Calls `listener` with 'ended' or 'deleted' when the server ends the sign-in; returns its undoing. */
export function onSessionRefused(listener) {
  refusalListeners.add(listener);
  return () => refusalListeners.delete(listener);
}

function refused(session, reason) {
  assertStill(session);
  refusalListeners.forEach(listener => listener(reason));
  return ApiError.signedOut();
}

async function rotateTokens(session) {
  const {user, accessToken, refreshToken} = await postForTokens(
    '/auth/refresh',
    {refreshToken: session.refreshToken},
  ).catch(async error => {
    assertStill(session);
    // A timeout or a busy server says nothing about the sign-in.
    throw [400, 401].includes(error.status)
      ? refused(session, await whyEnded(session))
      : error;
  });
  assertStill(session);
  // Tabs share the cookie, so someone else may have signed in on another.
  if (user.id !== session.userId) throw refused(session, 'ended');
  Object.assign(session, {accessToken, refreshToken});
  await saveTokens(session);
  return accessToken;
}

/** A new access token. Callers that overlap share one refresh. */
async function renew(session) {
  if (!session) throw ApiError.signedOut();
  assertStill(session);
  session.refreshing ??= rotateTokens(session).finally(() => {
    session.refreshing = undefined;
  });
  return session.refreshing;
}

/** For the socket, once its token is refused or about to expire. */
export async function refreshSession() {
  const session = current;
  await session?.ending;
  return renew(session);
}

export const accessToken = async () => current?.accessToken ?? renew(current);

/** A call as the signed-in user, if there is one. A 401 gets one refresh. */
export async function request(config) {
  const session = current;
  if (!session) return send(config);

  async function sendWith(token) {
    assertStill(session);
    return sendAs(token, config).finally(() => assertStill(session));
  }

  const token = await accessToken();
  try {
    return await sendWith(token);
  } catch (error) {
    if (error.status !== 401) throw error;
    const isRenewed = session.accessToken !== token;
    return sendWith(isRenewed ? session.accessToken : await renew(session));
  }
}
