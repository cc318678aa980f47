import {OutgoingMessage} from 'node:http';
import {MINUTE_MS} from '@exchange/core/durations';
import rateLimit from '@fastify/rate-limit';
import helmet from 'helmet';
import {ApiError} from '../errors.js';
import {networkOf} from './network.js';

const MOST_CALLERS_COUNTED = 100_000;

const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      // react-native-web writes its styles into the page.
      styleSrc: ["'self'", "'unsafe-inline'"],
      fontSrc: ["'self'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      connectSrc: ["'self'", 'data:', 'blob:'],
      upgradeInsecureRequests: null,
    },
  },
});

/** Helmet's headers are the same for every request, so they are worked out once. */
export function addSecurityHeaders(app) {
  const sample = new OutgoingMessage();
  setSecurityHeaders({}, sample, () => {});
  const headers = sample.getHeaders();
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(headers);
    done();
  });
}

/** Counts by user, or by address when signed out. Staff and the price feed are not counted. */
export const addRateLimit = (app, {settings}) =>
  app.register(rateLimit, {
    max: settings.rateLimitPerMinute,
    timeWindow: MINUTE_MS,
    cache: MOST_CALLERS_COUNTED,
    keyGenerator: request => request.bearerId ?? networkOf(request),
    allowList: request => request.isStaff,
    errorResponseBuilder: () =>
      new ApiError(
        429,
        'rate_limited',
        'Too many requests. Wait a minute and try again.',
      ),
  });
