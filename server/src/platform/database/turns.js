import pLimit from 'p-limit';
import {overloaded} from '../errors.js';

const LONGEST_WAIT_MS = 15_000;

class TurnTaken extends Error {}

/**
 * Transactions that wait for one row would each keep a connection, until there were none
 * for anyone else. So a transaction names the row with `takeTurn` before locking it. If one
 * in this process is ahead of it, it is undone, waits without a connection and runs again.
 */
export function createTurns() {
  const lines = new Map();

  async function inLine(name, work) {
    const line = lines.get(name) ?? {inTurn: pLimit(1), length: 0};
    lines.set(name, line);
    line.length++;
    try {
      return await line.inTurn(work);
    } finally {
      if (--line.length === 0) lines.delete(name);
    }
  }

  /** Resolves as `attempt(takeTurn)` does. Only its first turn counts, so none waits in a circle. */
  return async function withTurns(attempt) {
    let name;
    const attempted = attempt(wanted => {
      if (name) return;
      name = wanted;
      if (lines.has(name)) throw new TurnTaken();
      inLine(name, () => attempted.catch(() => {}));
    });
    try {
      return await attempted;
    } catch (error) {
      if (!(error instanceof TurnTaken)) throw error;
    }
    const giveUpAt = performance.now() + LONGEST_WAIT_MS;
    return inLine(name, () => {
      if (performance.now() > giveUpAt) throw overloaded();
      return attempt(() => {});
    });
  };
}
