import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {REQUEST_TIMEOUT_MS} from '@exchange/core/limits';

const RETRY_AFTER_MS = 100;
const GIVE_UP_AFTER_MS = 45_000;
const LOST_REPLY_CHANCE = 0.05;
const DOUBLE_TAP_CHANCE = 0.05;

/**
 * Repeats a request, with the same key and on any server, until it has a definite answer.
 * Resolves with the body, or with undefined for one of the expected `refusals`.
 */
export function createClient({cluster, random, tally, token}) {
  async function attempt(path, request) {
    try {
      const reply = await fetch(random.pick(cluster.servers).url + path, {
        ...request,
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      return {status: reply.status, body: await reply.json()};
    } catch (error) {
      return {status: 599, body: {error: {message: error.message}}};
    }
  }

  async function definiteAnswer(path, request) {
    const deadline = Date.now() + GIVE_UP_AFTER_MS;
    for (;;) {
      const answer = await attempt(path, request);
      if (answer.status >= 500) tally.add('failed requests');
      else if (random.chance(LOST_REPLY_CHANCE)) tally.add('lost replies');
      else return answer;
      if (Date.now() > deadline) return answer;
      await sleep(RETRY_AFTER_MS);
    }
  }

  async function post(path, payload, refusals = []) {
    const request = {
      method: 'POST',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
        'idempotency-key': randomUUID(),
      },
      body: JSON.stringify(payload),
    };
    const copies = random.chance(DOUBLE_TAP_CHANCE) ? 2 : 1;
    if (copies === 2) tally.add('requests sent twice at once');
    const answers = await Promise.all(
      Array.from({length: copies}, () => definiteAnswer(path, request)),
    );
    const {status, body} =
      answers.find(answer => answer.status < 300) ?? answers[0];
    if (status < 300) return body;
    if (!refusals.includes(body.error.code))
      throw new Error(`POST ${path} answered ${status}: ${body.error.message}`);
    tally.add('refusals');
  }

  return {post};
}
