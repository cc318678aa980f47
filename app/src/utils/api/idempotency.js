// Every POST carries an Idempotency-Key. One that got no answer keeps its key,
// so sending the same thing again cannot create it twice.
import {MINUTE_MS} from '@exchange/core/durations';
import {randomId} from '../device/randomId';
import {isRefusal, isUnanswered} from './ApiError';

/** After this long the same words are a new wish, not another try. */
const REMEMBER_FOR_MS = 10 * MINUTE_MS;

const unanswered = new Map();

function forgetWhere(isOver) {
  for (const [content, call] of unanswered) {
    if (isOver(call)) unanswered.delete(content);
  }
}

export const forgetUnanswered = () => unanswered.clear();

async function post({fingerprint, ...config}, deliver) {
  const {url, data, headers} = config;
  forgetWhere(({at}) => Date.now() - at > REMEMBER_FOR_MS);
  const content = JSON.stringify([url, fingerprint ?? data]);
  const key = unanswered.get(content)?.key ?? randomId();
  try {
    const reply = await deliver({
      ...config,
      headers: {...headers, 'Idempotency-Key': key},
    });
    unanswered.delete(content);
    return reply;
  } catch (error) {
    if (isRefusal(error)) unanswered.delete(content);
    if (isUnanswered(error))
      unanswered.set(content, {url, key, at: Date.now()});
    throw error;
  }
}

/** Has `deliver` make the call. A body that is not JSON needs a `fingerprint` that is. */
export async function withIdempotencyKey(config, deliver) {
  const {url, method = 'GET', headers} = config;
  if (method === 'GET' || headers?.['Idempotency-Key']) return deliver(config);
  if (method === 'POST') return post(config, deliver);
  const reply = await deliver(config);
  // Whoever edits or deletes an item has seen what the lost call made.
  forgetWhere(call => url.startsWith(`${call.url}/`));
  return reply;
}
