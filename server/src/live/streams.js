import {HEARTBEAT_MS} from '@exchange/core/tickers';
import {encode, send} from './clients.js';

const AUTHENTICATED = encode({type: 'authenticated'});
const UNAUTHENTICATED = encode({type: 'unauthenticated'});
const EXPIRING = encode({type: 'expiring'});
const REFETCH = encode({type: 'refetch'});
const WARNING_MS = 3 * HEARTBEAT_MS;

/**
 * Users' own frames. A stream lasts as long as its access token and its sign-in;
 * when it ends the socket stays, as a visitor's.
 */
export function createStreams({clients, clock, verifyToken, endedAmong}) {
  function end(client) {
    clients.forgetUser(client);
    send(client, UNAUTHENTICATED);
  }

  const hasExpired = ({signIn}) => signIn.expiresAtMs <= clock.now();

  /** Sign-ins that end while a token is being checked, for each check under way. */
  const checks = new Set();
  const covers = ({userId, sessionId}, signIn) =>
    userId === signIn.userId && (!sessionId || sessionId === signIn.sessionId);

  async function verify(token) {
    const endings = [];
    checks.add(endings);
    try {
      const signIn = await verifyToken(token);
      return signIn && !endings.some(ending => covers(ending, signIn))
        ? signIn
        : undefined;
    } finally {
      checks.delete(endings);
    }
  }

  /** Ends the streams of one sign-in, or without `sessionId` all of a user's. */
  function revoke(ending) {
    checks.forEach(endings => endings.push(ending));
    clients
      .ofUser(ending.userId)
      .filter(({signIn}) => covers(ending, signIn))
      .forEach(end);
  }

  /** News of a sign-out is lost if its server dies just after the commit. */
  async function revokeEnded() {
    const signIns = clients.signedIn().map(({signIn}) => signIn);
    (await endedAmong(signIns)).forEach(revoke);
  }

  return {
    async authenticate(client, token) {
      const signIn = await verify(token);
      if (!clients.all.has(client)) return;
      if (!signIn) return end(client);
      clients.attachUser(client, signIn);
      send(client, AUTHENTICATED);
    },

    deliver(userId, frame) {
      let bytes;
      for (const client of clients.ofUser(userId)) {
        if (hasExpired(client)) end(client);
        else send(client, (bytes ??= encode(frame)));
      }
    },

    revoke,
    revokeEnded,

    /** For when the bus was away: both frames and sign-outs may have been missed. */
    async recheck() {
      for (const client of clients.signedIn()) send(client, REFETCH);
      await revokeEnded();
    },

    /** Asks for a new token in good time, so that the stream has no gap. */
    checkExpiry() {
      for (const client of clients.signedIn()) {
        const leftMs = client.signIn.expiresAtMs - clock.now();
        if (leftMs <= 0) end(client);
        else if (leftMs <= WARNING_MS) send(client, EXPIRING);
      }
    },
  };
}
