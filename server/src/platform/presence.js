export const PRESENCE_EVERY_MS = 5000;

/** Whether any other process is on the bus. Each says that it is as it starts, and then regularly. */
export function createPresence() {
  let heardOtherAt = performance.now();
  let heardSelfAt = -Infinity;
  return {
    heard(isSelf) {
      if (isSelf) heardSelfAt = performance.now();
      else heardOtherAt = performance.now();
    },
    /** Silence counts only while this process hears itself, since it may have gone deaf. */
    isAlone: () =>
      heardSelfAt - heardOtherAt > 2.5 * PRESENCE_EVERY_MS &&
      performance.now() - heardSelfAt < 1.5 * PRESENCE_EVERY_MS,
  };
}
