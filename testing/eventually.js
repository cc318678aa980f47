import {setTimeout as sleep} from 'node:timers/promises';

const CHECK_EVERY_MS = 50;
const PATIENCE_MS = 120_000;

/** Waits for a background job: resolves with the assertion's result once it stops throwing. */
export async function eventually(assertion) {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
    await sleep(CHECK_EVERY_MS);
  }
}
