import {MINUTE_MS} from '@exchange/core/durations';
import rateLimit from '@fastify/rate-limit';
import helmet from 'helmet';
import {ApiError} from '../errors.js';
import {networkOf} from './network.js';

const MOST_CALLERS_COUNTED = 100_000;

// Helmet's Fastify plugin would read these options again for every request.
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

export const addSecurityHeaders = app =>
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, done),
  );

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
