import {randomUUID} from 'node:crypto';

/** Calls a running server. Each method resolves with the reply's body, and throws unless it is a 2xx. */
export function apiClient(url, token) {
  const call = method => async (path, body) => {
    const reply = await fetch(url + path, {
      method,
      headers: {
        'idempotency-key': randomUUID(),
        ...(token && {authorization: `Bearer ${token}`}),
        ...(body && {'content-type': 'application/json'}),
      },
      body: JSON.stringify(body),
    });
    if (!reply.ok) {
      const error = new Error(
        `${method} ${path} answered ${reply.status}: ${await reply.text()}`,
      );
      throw Object.assign(error, {status: reply.status});
    }
    const type = reply.headers.get('content-type') ?? '';
    if (type.startsWith('image/'))
      return Buffer.from(await reply.arrayBuffer());
    return type.includes('json') ? reply.json() : reply.text();
  };
  return {
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}
