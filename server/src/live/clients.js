/** A reader this far behind gets no more prices until it has caught up. */
const MOST_BUFFERED_FOR_PRICES = 64 * 1024;
/** A user's own frames cannot be skipped, so past this the socket is dropped. */
const MOST_BUFFERED = 1024 * 1024;
const MOST_SOCKETS_A_USER = 20;
const AS_TEXT = {binary: false};

export const CLOSE = {violation: 1008, tryLater: 1013};

/** Serialises a frame once, for any number of sockets. */
export const encode = frame => Buffer.from(JSON.stringify(frame));

export function send({socket}, bytes) {
  if (socket.bufferedAmount > MOST_BUFFERED) socket.terminate();
  else socket.send(bytes, AS_TEXT);
}

/** The sockets of this process. A client is `{socket, network, signIn, …}`. */
export function createClients() {
  const all = new Set();
  const byUser = new Map();
  const visitorCounts = new Map();

  const visitorsFrom = network => visitorCounts.get(network) ?? 0;

  function countVisitor({network}, change) {
    const count = visitorsFrom(network) + change;
    if (count === 0) visitorCounts.delete(network);
    else visitorCounts.set(network, count);
  }

  function forgetUser(client) {
    if (!client.signIn) return;
    const {userId} = client.signIn;
    const own = byUser.get(userId);
    own.delete(client);
    if (own.size === 0) byUser.delete(userId);
    client.signIn = undefined;
    countVisitor(client, +1);
  }

  return {
    all,
    ofUser: userId => [...(byUser.get(userId) ?? [])],
    signedIn: () => [...byUser.values()].flatMap(own => [...own]),
    visitorsFrom,
    forgetUser,

    add(socket, network) {
      const client = {
        socket,
        network,
        signIn: undefined,
        isBehind: false,
        messages: 0,
        quietBeats: 0,
      };
      all.add(client);
      countVisitor(client, +1);
      return client;
    },

    remove(client) {
      all.delete(client);
      forgetUser(client);
      countVisitor(client, -1);
    },

    /** `signIn` is `{userId, sessionId, expiresAtMs}`. The oldest socket makes room. */
    attachUser(client, signIn) {
      forgetUser(client);
      client.signIn = signIn;
      countVisitor(client, -1);
      const own = byUser.get(signIn.userId) ?? new Set();
      byUser.set(signIn.userId, own.add(client));
      if (own.size <= MOST_SOCKETS_A_USER) return;
      const [oldest] = own;
      forgetUser(oldest);
      oldest.socket.close(CLOSE.tryLater, 'Too many sockets for one user');
    },

    /** Skips slow readers. One that has caught up gets `snapshot()` instead. */
    broadcastPrices(bytes, snapshot) {
      for (const client of all) {
        const {socket, isBehind} = client;
        client.isBehind = socket.bufferedAmount > MOST_BUFFERED_FOR_PRICES;
        if (!client.isBehind)
          socket.send(isBehind ? snapshot() : bytes, AS_TEXT);
      }
    },

    broadcast(bytes) {
      for (const client of all) send(client, bytes);
    },
  };
}
