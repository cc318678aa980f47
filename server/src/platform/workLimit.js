import {once} from 'node:events';
import {MINUTE_MS} from '@exchange/core/durations';
import pLimit from 'p-limit';
import {ApiError, overloaded} from './errors.js';

// Well within the time that a request has to arrive, which an unread upload uses up.
const LONGEST_WAIT_MS = 20_000;
const LONGEST_SILENCE_MS = MINUTE_MS;

const tooManyAtOnce = () =>
  new ApiError(
    429,
    'rate_limited',
    'We are still working on your last request like this one. Try again when it has finished.',
  );

/**
 * Bounds one kind of costly work in this process: `atOnce` run, `waiting` more wait their
 * turn, and the rest are refused. One user has at most `perUser` of those places.
 */
export function limitWork({atOnce, waiting, perUser = Infinity}) {
  const inTurn = pLimit(atOnce);
  const placesByUser = new Map();
  let places = 0;

  function count(userId, change) {
    places += change;
    if (!userId) return;
    const own = (placesByUser.get(userId) ?? 0) + change;
    if (own > 0) placesByUser.set(userId, own);
    else placesByUser.delete(userId);
  }

  /** Resolves as `work` does. It is never started if its turn comes too late, or after the client has left. */
  async function run(request, work) {
    const userId = request?.user?.id;
    if (placesByUser.get(userId) >= perUser) throw tooManyAtOnce();
    if (places >= atOnce + waiting) throw overloaded();
    const giveUpAt = performance.now() + LONGEST_WAIT_MS;
    count(userId, 1);
    try {
      return await inTurn(() => {
        if (request?.socket.destroyed || performance.now() > giveUpAt)
          throw overloaded();
        return work();
      });
    } finally {
      count(userId, -1);
    }
  }

  /** A `preHandler` for a download, which keeps its place until it has been sent. */
  const untilSent = (request, reply) =>
    new Promise((proceed, refuse) => {
      run(request, () => {
        // A client that stops reading would keep its place for good.
        request.socket.setTimeout(LONGEST_SILENCE_MS);
        proceed();
        return once(reply.raw, 'close');
      }).catch(refuse);
    });

  return {run, untilSent};
}
