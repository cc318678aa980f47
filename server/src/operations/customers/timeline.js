const withoutBlanks = record =>
  Object.fromEntries(
    Object.entries(record).filter(([, value]) => value !== null),
  );

/** A page of all that has happened to a customer, newest first. Every kind's ids are ordered by time. */
export async function timelineOf(db, kinds, userId, {cursor, limit}) {
  const events = [];
  for (const [kind, {time, pageOf}] of Object.entries(kinds)) {
    if (!time) continue;
    const found = await pageOf(db, userId, {cursor, limit: limit + 1});
    for (const {[time]: at, ...record} of found)
      events.push({time: at, kind, ...withoutBlanks(record)});
  }
  events.sort((one, other) => other.id.localeCompare(one.id));
  // A payment shares its order's id, so the two must share a page.
  const lastId = events[limit - 1]?.id ?? '';
  const timeline = events
    .filter(({id}) => id >= lastId)
    .sort((one, other) => other.time - one.time);
  return {
    timeline,
    nextCursor: timeline.length < events.length ? lastId : null,
  };
}
