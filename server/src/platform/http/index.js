import swagger from '@fastify/swagger';
import Fastify, {LogController} from 'fastify';
import {mapOf, replies} from '../schemas.js';
import {addHealthRoutes} from './health.js';
import {addLoadShedding} from './overload.js';
import {addRateLimit, addSecurityHeaders} from './protections.js';
import {REFUSAL, addRefusals, refuse} from './refusals.js';
import {addValidation} from './validation.js';
import {addWebApp} from './webApp.js';

const LARGEST_BODY_BYTES = 1024 * 1024;

/** The HTTP server with everything that is not a feature. */
export async function createHttpServer({settings, log, db}) {
  const app = Fastify({
    loggerInstance: log,
    logController: new LogController({disableRequestLogging: true}),
    bodyLimit: LARGEST_BODY_BYTES,
    requestTimeout: 60_000,
    frameworkErrors: refuse,
    trustProxy: settings.trustProxy,
  });
  addValidation(app);
  await addLoadShedding(app);
  addSecurityHeaders(app);
  await addRateLimit(app, {settings});
  addRefusals(app);
  await app.register(swagger, {
    openapi: {
      info: {title: 'Crypto Exchange API', version: '1'},
      components: {securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}}},
    },
    transform: ({schema, url, route}) => ({
      url,
      schema: {
        ...schema,
        response: {...schema?.response, default: REFUSAL},
        security: route.config?.access === 'public' ? [] : [{bearer: []}],
      },
    }),
  });
  await addWebApp(app, {settings});

  app.addHook('onResponse', (request, reply, done) => {
    // A line for each refusal would add to an overload. The metrics count them.
    const isFault = reply.statusCode >= 500 && reply.statusCode !== 503;
    const level = isFault ? 'warn' : 'debug';
    request.log[level](
      {req: request, status: reply.statusCode, ms: reply.elapsedTime},
      'Answered',
    );
    done();
  });

  // Closing drops only idle connections. One that is busy then would be kept
  // alive after its answer, and hold up the shutdown for over a minute.
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
  });

  addHealthRoutes(app, {settings, db});
  app.get(
    '/openapi.json',
    {
      config: {access: 'public', rateLimit: false},
      schema: {
        summary: 'This description of the API',
        response: replies(mapOf(true)),
      },
    },
    () => app.swagger(),
  );
  return app;
}
