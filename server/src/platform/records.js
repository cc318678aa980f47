import {MAX as LAST_ID} from 'uuid';

const without = (row, fields) =>
  Object.fromEntries(
    Object.entries(row).filter(([field]) => !fields.includes(field)),
  );

/**
 * One kind of thing that a feature keeps about customers, for their own download and for staff.
 *
 * - `select` is a query with no WHERE, whose rows have a `user_id`. It must hold no secret.
 * - `isFew` says that a customer has only a handful. Otherwise rows need an `id`, to page by.
 * - `time` names the field that puts it on a timeline, and `staffOnly` those that its owner is not shown.
 * - `ids` and `texts` are the columns by which staff can find its owner.
 */
export function records({
  select,
  where = 'true',
  isFew = false,
  viewOf = row => row,
  time,
  staffOnly = [],
  ids = [],
  texts = [],
}) {
  /** Newest first. */
  async function pageOf(db, userId, {cursor = LAST_ID, limit}) {
    const own = `${select} WHERE ${where} AND user_id = $1`;
    const rows = await (isFew
      ? db.query(own, [userId])
      : db.query(`${own} AND id < $2 ORDER BY id DESC LIMIT $3`, [
          userId,
          cursor,
          limit,
        ]));
    return rows.map(row => without(viewOf(row), ['userId']));
  }

  /** All of them as their owner may see them, a batch at a time. */
  async function* batchesOf(db, userId, limit) {
    for (let cursor; ;) {
      const batch = await pageOf(db, userId, {cursor, limit});
      yield batch.map(record => without(record, staffOnly));
      if (isFew || batch.length < limit) return;
      cursor = batch.at(-1).id;
    }
  }

  /** Whose records have this `id`, an id with this `idEnding`, or one of these `spellings`. */
  async function ownersOf(db, {id, idEnding, spellings}, limit) {
    const values = [limit];
    const anyOf = (columns, value, test) => {
      if (!value || columns.length === 0) return [];
      values.push(value);
      return columns.map(column => test(column, `$${values.length}`));
    };
    const tests = [
      ...anyOf(ids, id, (column, value) => `${column} = ${value}`),
      ...anyOf(
        ids,
        idEnding,
        (column, value) => `right(${column}::text, 8) = ${value}`,
      ),
      ...anyOf(
        texts,
        spellings,
        (column, value) => `${column} = ANY(${value}::text[])`,
      ),
    ];
    if (tests.length === 0) return [];
    const rows = await db.query(
      `SELECT DISTINCT user_id FROM (${select} WHERE ${tests.join(' OR ')}) AS found
       WHERE user_id IS NOT NULL LIMIT $1`,
      values,
    );
    return rows.map(({userId}) => userId);
  }

  return {time, pageOf, batchesOf, ownersOf};
}
