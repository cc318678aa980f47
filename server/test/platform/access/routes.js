import assert from 'node:assert/strict';
import {randomInt, randomUUID} from 'node:crypto';
import {call, server} from '../../accounts/support.js';

function routeOf(
  path,
  method,
  {security, parameters = [], requestBody, responses},
) {
  const body = requestBody?.content['application/json']?.schema.properties;
  return {
    name: `${method.toUpperCase()} ${path}`,
    isPublic: security.length === 0,
    isForStaff: path.startsWith('/ops/'),
    creates:
      '201' in responses ||
      '202' in responses ||
      parameters.some(({name}) => name === 'idempotency-key'),
    inputs: [
      ...parameters.map(({name, schema}) => [name, schema]),
      ...Object.entries(body ?? {}),
    ],
  };
}

/** The routes in the OpenAPI document, except the sandbox's, by who may call them. */
export async function readRoutes() {
  const {paths} = await server.api.get('/openapi.json');
  const all = Object.entries(paths)
    .filter(([path]) => !path.startsWith('/sandbox/'))
    .flatMap(([path, methods]) =>
      Object.entries(methods).map(entry => routeOf(path, ...entry)),
    );
  const guarded = all.filter(({isPublic}) => !isPublic);
  return {
    open: all.filter(({isPublic}) => isPublic),
    guarded,
    staff: guarded.filter(({isForStaff}) => isForStaff),
    customer: guarded.filter(({isForStaff}) => !isForStaff),
  };
}

/** A network that has not used up any of its rate limit. */
export const newNetwork = () =>
  `2001:db8:${randomInt(1e4)}:${randomInt(1e4)}::`;

export async function assertAllUnauthenticated(routes, as) {
  assert.ok(routes.length > 0);
  const from = newNetwork();
  for (const {name} of routes) {
    const route = name.replace(/{\w+}/g, randomUUID());
    const {status, error} = await call(route, {as, from});
    assert.deepEqual([status, error?.code], [401, 'unauthenticated'], name);
  }
}
