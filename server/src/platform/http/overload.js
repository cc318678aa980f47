import underPressure from '@fastify/under-pressure';
import {ApiError} from '../errors.js';

export const MOST_IN_FLIGHT = 1024;
// A slow event loop with little waiting is a slow machine, and refusing would not help it.
const MOST_IN_FLIGHT_WHEN_SLOW = 256;
const SLOW_EVENT_LOOP_MS = 500;
const RETRY_AFTER_SECONDS = 2;

// Health checks, files and the price feed go on. Sockets last, and have a limit of their own.
const isExempt = ({routeOptions: {url, config}}) =>
  config.rateLimit === false || config.access === 'ops' || url === '/live';

/** Refuses new requests at once while too many are unanswered, so that those accepted finish. */
export async function addLoadShedding(app) {
  let inFlight = 0;

  function shedAbove(limit, request, reply) {
    if (inFlight < limit || isExempt(request)) return;
    reply.header('retry-after', RETRY_AFTER_SECONDS);
    throw new ApiError(
      503,
      'overloaded',
      'The exchange is very busy. Try again in a moment.',
    );
  }

  await app.register(underPressure, {
    maxEventLoopDelay: SLOW_EVENT_LOOP_MS,
    pressureHandler: async (request, reply) =>
      shedAbove(MOST_IN_FLIGHT_WHEN_SLOW, request, reply),
  });
  app.addHook('onRequest', async (request, reply) => {
    shedAbove(MOST_IN_FLIGHT, request, reply);
    // A response that has already closed would never give its place back.
    if (isExempt(request) || request.socket.destroyed) return;
    inFlight++;
    reply.raw.once('close', () => inFlight--);
  });
}
