import {HEARTBEAT_MS} from '@exchange/core/tickers';
import websocket from '@fastify/websocket';
import {ApiError} from '../platform/errors.js';
import {networkOf} from '../platform/http/network.js';
import {CLOSE, createClients} from './clients.js';
import {createPriceBroadcast} from './priceBroadcast.js';
import {createStreams} from './streams.js';
import {createUserFrames} from './userFrames.js';

const LARGEST_FRAME_BYTES = 4096;
const MOST_MESSAGES_A_BEAT = 20;
const PING_AFTER_BEATS = 3;
const DEAD_AFTER_BEATS = 6;
const STALENESS_CHECK_MS = 1000;
const SIGN_IN_CHECK_MS = 60_000;

function tokenIn(data) {
  try {
    const {type, token} = JSON.parse(data);
    return type === 'auth' && typeof token === 'string' ? token : undefined;
  } catch {
    return undefined;
  }
}

/** The WebSocket: prices for everyone, and each user's own frames. */
export async function setUpLive(
  app,
  {settings, log, clock, bus, jobs, market, accounts},
) {
  const clients = createClients();
  const prices = createPriceBroadcast({clients, market, clock});
  const streams = createStreams({
    clients,
    clock,
    verifyToken: accounts.verifyToken,
    endedAmong: accounts.endedAmong,
  });

  const frames = createUserFrames({clients, streams, log});

  function receive(client, data) {
    if (++client.messages > MOST_MESSAGES_A_BEAT) {
      return client.socket.close(CLOSE.violation, 'Too many frames');
    }
    const token = tokenIn(data);
    if (token === undefined) return;
    streams.authenticate(client, token).catch(error => {
      log.warn({err: error}, 'A socket’s token could not be checked');
      client.socket.close(CLOSE.tryLater);
    });
  }

  async function assertRoom(request) {
    if (clients.all.size >= settings.maxSockets)
      throw new ApiError(
        503,
        'overloaded',
        'We are busy. Try again in a moment.',
      );
    // A network may keep as many as it may open in a minute.
    if (clients.visitorsFrom(networkOf(request)) >= settings.rateLimitPerMinute)
      throw new ApiError(
        429,
        'rate_limited',
        'Too many connections from your network. Close some and try again.',
      );
  }

  function accept(socket, request) {
    const client = clients.add(socket, networkOf(request));
    socket.on('message', data => receive(client, data));
    socket.on('pong', () => (client.quietBeats = 0));
    socket.on('close', () => clients.remove(client));
    prices.greet(client);
  }

  function beat() {
    prices.sendEverything();
    streams.checkExpiry();
    for (const client of clients.all) {
      client.messages = 0;
      client.quietBeats += 1;
      if (client.quietBeats > DEAD_AFTER_BEATS) client.socket.terminate();
      else if (client.quietBeats >= PING_AFTER_BEATS) client.socket.ping();
    }
  }

  await app.register(websocket, {
    options: {maxPayload: LARGEST_FRAME_BYTES},
    // A bad frame is the client's fault, so it is not logged as ours.
    errorHandler: (err, socket, request) => {
      request.log.debug({err}, 'A socket failed');
      socket.terminate();
    },
  });
  app.get(
    '/live',
    {
      websocket: true,
      config: {access: 'public'},
      schema: {
        summary: 'The WebSocket of prices and account changes',
        tags: ['market'],
      },
      preValidation: assertRoom,
    },
    accept,
  );

  prices.sendNews();
  market.onChange(prices.sendNews);
  bus.subscribe('user', ({userId, frame}) => frames.send(userId, frame));
  bus.subscribe('signedOut', streams.revoke);
  bus.onReconnect(streams.recheck);
  jobs.every('sign sockets out', SIGN_IN_CHECK_MS, streams.revokeEnded);

  const timers = [
    setInterval(beat, HEARTBEAT_MS),
    // Going stale is news that no tick brings.
    setInterval(prices.sendNews, STALENESS_CHECK_MS),
  ];
  app.addHook('preClose', async () => timers.forEach(clearInterval));

  return {
    completeFrames: frames.complete,
    revokeEnded: streams.revokeEnded,
    socketCount: () => clients.all.size,
    /** Cuts every socket, as a failing network would. */
    dropSockets: () => clients.all.forEach(({socket}) => socket.terminate()),
  };
}
