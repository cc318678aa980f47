import {
  TOKEN_TRANSPORT_HEADERS,
  clearTokens,
  loadTokens,
  saveTokens,
} from '../storage/tokens';
import {ApiError} from './ApiError';
import {send} from './http';

// One object for each sign-in, or null. A call compares the one it started
// under with the current one, so a late reply never reaches the next user.
let current = null;
const refusalListeners = new Set();

const postForTokens = (url, data) =>
  send({url, method: 'POST', data, headers: TOKEN_TRANSPORT_HEADERS});

function assertStill(session) {
  if (session !== current) throw ApiError.signedOut();
}

/** Posts to a route that issues tokens, keeps them, and resolves with the user. */
export async function openSession(url, data) {
  const {user, accessToken, refreshToken} = await postForTokens(url, data);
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
  await clearTokens();
}

/** Asks the server to end the current sign-in. */
export const revokeSession = () =>
  postForTokens('/auth/logout', {refreshToken: current?.refreshToken});

/**
 * Runs `work`, which makes the server end this sign-in and then drops it. The socket
 * may hear of the end before the reply comes, and must not try a refresh meanwhile.
 */
export function whileEndingSession(work) {
  const outcome = work();
  if (current) current.ending = Promise.allSettled([outcome]);
  return outcome;
}

/** Calls `listener` when the server ends the sign-in; returns its undoing. */
export function onSessionRefused(listener) {
  refusalListeners.add(listener);
  return () => refusalListeners.delete(listener);
}

function refused() {
  refusalListeners.forEach(listener => listener());
  return ApiError.signedOut();
}

async function rotateTokens(session) {
  const {user, accessToken, refreshToken} = await postForTokens(
    '/auth/refresh',
    {refreshToken: session.refreshToken},
  ).catch(error => {
    assertStill(session);
    // A timeout or a busy server says nothing about the sign-in.
    throw [400, 401].includes(error.status) ? refused() : error;
  });
  assertStill(session);
  // Tabs share the cookie, so someone else may have signed in on another.
  if (user.id !== session.userId) throw refused();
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
    const headers = {...config.headers, Authorization: `Bearer ${token}`};
    return send({...config, headers}).finally(() => assertStill(session));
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
