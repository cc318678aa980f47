export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** "1 minute", "45 minutes", "23 hours": rounded up, so that whoever waits it out is not refused again. */
export function formatWait(ms) {
  const [count, unit] =
    ms > HOUR_MS
      ? [Math.ceil(ms / HOUR_MS), 'hour']
      : [Math.max(1, Math.ceil(ms / MINUTE_MS)), 'minute'];
  return `${count} ${unit}${count === 1 ? '' : 's'}`;
}
