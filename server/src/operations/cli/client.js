const DEFAULT_URL = 'http://127.0.0.1:8080';
const TIMEOUT_MS = 60_000;

/**
 * Calls a staff route of the server at EXCHANGE_URL. Resolves with the JSON
 * reply, or the bytes of any other; throws the server's message with its `status`.
 */
export async function callOps(method, path, body) {
  const {EXCHANGE_URL: url = DEFAULT_URL, OPS_KEY, OPS_TOKEN} = process.env;
  const token = OPS_KEY?.trim() || OPS_TOKEN;
  if (!token) {
    throw new Error(
      'Set OPS_KEY to your staff key, or OPS_TOKEN. A sandbox prints its token when it starts.',
    );
  }
  const reply = await fetch(url.replace(/\/$/, '') + path, {
    method,
    headers: {
      authorization: `Bearer ${token}`,
      ...(body && {'content-type': 'application/json'}),
    },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch(cause => {
    throw new Error(
      `No answer from ${url}. Set EXCHANGE_URL to the server's address, starting with http:// or https://.`,
      {cause},
    );
  });
  const isJson = reply.headers.get('content-type')?.includes('json');
  const content = isJson ? await reply.json() : await reply.arrayBuffer();
  if (reply.ok) return isJson ? content : Buffer.from(content);
  const message = content.error?.message ?? `${url} answered ${reply.status}`;
  throw Object.assign(new Error(message), {status: reply.status});
}
