/** Counts what happens in a run, as `counts[group][name]`. */
export function createTally() {
  const counts = {};
  return {
    counts,
    add(group, name) {
      counts[group] ??= {};
      counts[group][name] = (counts[group][name] ?? 0) + 1;
    },
    total: group =>
      Object.values(counts[group] ?? {}).reduce((a, b) => a + b, 0),
  };
}
