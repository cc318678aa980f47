import underPressure from '@fastify/under-pressure';
import {overloaded} from '../errors.js';
import {RETRY_AFTER_SECONDS, refusalJson} from './refusals.js';

export const MOST_IN_FLIGHT = 1024;
// A slow event loop with little waiting is a slow machine, and refusing would not help it.
const MOST_IN_FLIGHT_WHEN_SLOW = 256;
const SLOW_EVENT_LOOP_MS = 200;

// A flood is mostly refusals, so each is written straight to the connection.
const REFUSAL = refusalJson(overloaded());
const REFUSAL_HEADERS = {
  'content-type': 'application/json',
  'content-length': Buffer.byteLength(REFUSAL),
  'retry-after': RETRY_AFTER_SECONDS,
};

// Health checks, files and the price feed go on. Sockets last, and have a limit of their own.
const isExempt = ({url, config = {}}) =>
  config.rateLimit === false || config.access === 'ops' || url === '/live';

/**
 * Refuses new requests at once while too many are unanswered, so that those accepted
 * finish. A route with `config.isUrgent`, such as an order or a sign-in, has twice the room.
 */
export async function addLoadShedding(app) {
  let inFlight = 0;
  // Work goes on after its client has left, so it is counted until it ends.
  let working = 0;
  const leave = () => inFlight--;

  await app.register(underPressure, {
    maxEventLoopDelay: SLOW_EVENT_LOOP_MS,
    pressureHandler: () => {},
  });

  app.addHook('onRoute', route => {
    if (isExempt(route)) return;
    const {handler} = route;
    route.handler = async function (request, reply) {
      working++;
      try {
        return await handler.call(this, request, reply);
      } finally {
        working--;
      }
    };
  });

  app.addHook('onRequest', (request, reply, done) => {
    const route = request.routeOptions;
    // A response that has already closed would never give its place back.
    if (isExempt(route) || request.socket.destroyed) return done();
    const room = app.isUnderPressure()
      ? MOST_IN_FLIGHT_WHEN_SLOW
      : MOST_IN_FLIGHT;
    const load = Math.max(inFlight, working);
    if (load >= (route.config.isUrgent ? 2 * MOST_IN_FLIGHT : room)) {
      reply.hijack().raw.writeHead(503, REFUSAL_HEADERS).end(REFUSAL);
      return;
    }
    inFlight++;
    reply.raw.once('close', leave);
    done();
  });
}
