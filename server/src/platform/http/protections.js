import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import {ApiError} from '../errors.js';

export const addSecurityHeaders = app =>
  app.register(helmet, {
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

/** Counts by user, or by address when signed out. A price feed is not counted. */
export const addRateLimit = (app, {settings}) =>
  app.register(rateLimit, {
    max: settings.rateLimitPerMinute,
    timeWindow: 60_000,
    keyGenerator: request => request.user?.id ?? request.ip,
    allowList: request => request.routeOptions.config.access === 'ops',
    errorResponseBuilder: () =>
      new ApiError(
        429,
        'rate_limited',
        'Too many requests. Wait a minute and try again.',
      ),
  });
