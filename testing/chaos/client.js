import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {REQUEST_TIMEOUT_MS} from '@exchange/core/limits';
import {request} from 'undici';

const RETRY_AFTER_MS = 100;
const GIVE_UP_AFTER_MS = 120_000;
const LOST_REPLY_CHANCE = 0.05;
const DOUBLE_TAP_CHANCE = 0.05;

/**
 * Repeats a request, with the same key and on any server, until it has a definite answer.
 * Resolves with the body, or with undefined for one of the expected `refusals`.
 */
export function createClient({cluster, random, tally}, currentToken) {
  // `fetch` would cost this process more than a request costs the server.
  async function attempt({method, path, key, body}) {
    try {
      const reply = await request(random.pick(cluster.servers).url + path, {
        method,
        body,
        headers: {
          authorization: `Bearer ${currentToken()}`,
          'content-type': 'application/json',
          'idempotency-key': key,
        },
        headersTimeout: REQUEST_TIMEOUT_MS,
      });
      return {status: reply.statusCode, body: await reply.body.json()};
    } catch (error) {
      return {status: 599, body: {error: {message: error.message}}};
    }
  }

  async function definiteAnswer(message) {
    const deadline = Date.now() + GIVE_UP_AFTER_MS;
    for (;;) {
      const answer = await attempt(message);
      const hasFailed = answer.status >= 500;
      if (!hasFailed && !random.chance(LOST_REPLY_CHANCE)) return answer;
      tally.add('requests', hasFailed ? 'failed' : 'reply lost');
      if (Date.now() > deadline) return answer;
      if (hasFailed) await sleep(RETRY_AFTER_MS);
    }
  }

  async function call(method, path, payload, refusals = []) {
    const body = JSON.stringify(payload);
    const message = {method, path, key: randomUUID(), body};
    const copies = random.chance(DOUBLE_TAP_CHANCE) ? 2 : 1;
    tally.add('requests', copies === 2 ? 'sent twice at once' : 'sent once');
    const answers = await Promise.all(
      Array.from({length: copies}, () => definiteAnswer(message)),
    );
    const answer = answers.find(({status}) => status < 300) ?? answers[0];
    if (answer.status < 300) return answer.body;
    const {code, message: reason} = answer.body.error;
    if (!refusals.includes(code))
      throw new Error(`${method} ${path} answered ${answer.status}: ${reason}`);
    tally.add('refusals', code);
  }

  return {
    get: path => call('GET', path),
    post: (...request) => call('POST', ...request),
  };
}
