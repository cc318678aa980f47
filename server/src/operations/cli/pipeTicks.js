import {createInterface} from 'node:readline';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {MAX_TICKS_A_REQUEST} from '../../market/limits.js';
import {readTickLine} from './input/tickLines.js';

const isWrongToken = ({status}) => status === 401 || status === 403;

/**
 * Sends the JSON lines of `input` as ticks, in order, until it ends. Lines that
 * arrive during a request go together in the next one. A bad line or a failed
 * request is passed to `warn` and left behind: by then the source has a newer price.
 */
export async function pipeTicks(input, {send, warn}) {
  const counts = {accepted: 0, ignored: 0, held: 0, refused: 0, undelivered: 0};
  const lines = createInterface({input, crlfDelay: Infinity});
  const waiting = [];
  let sending = null;
  let fatalError;

  function leaveBehind(outcome, line, reason) {
    counts[outcome] += 1;
    warn({line, reason});
  }

  async function sendBatch(batch) {
    try {
      const reply = await send(batch.map(({tick}) => tick));
      for (const outcome of ['accepted', 'ignored', 'held']) {
        counts[outcome] += reply[outcome];
      }
      for (const {index, reason} of reply.refused) {
        leaveBehind('refused', batch[index].line, reason);
      }
    } catch (error) {
      if (isWrongToken(error)) {
        fatalError = error;
        return lines.close();
      }
      const outcome = error.status === 400 ? 'refused' : 'undelivered';
      batch.forEach(({line}) => leaveBehind(outcome, line, error.message));
    }
  }

  async function sendWaiting() {
    await nextTurn();
    while (waiting.length > 0 && !fatalError) {
      await sendBatch(waiting.splice(0, MAX_TICKS_A_REQUEST));
    }
    sending = null;
  }

  let line = 0;
  for await (const text of lines) {
    line += 1;
    if (text.trim() === '') continue;
    const {value: tick, error} = readTickLine(text.trim());
    if (error) {
      leaveBehind('refused', line, error);
      continue;
    }
    waiting.push({line, tick});
    sending ??= sendWaiting();
    if (waiting.length >= MAX_TICKS_A_REQUEST) await sending;
  }
  await sending;
  if (fatalError) throw fatalError;
  return counts;
}
