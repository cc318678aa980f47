// Stricter than the "uuid" format, which admits a prefix that PostgreSQL refuses.
const ID = {
  type: 'string',
  pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$',
};

export const ID_PARAMS = {type: 'object', properties: {id: ID}};

/** Ids are ordered by time, so a page's last id is the cursor for the next. */
export const PAGE_QUERY = {
  cursor: ID,
  limit: {type: 'integer', minimum: 1, maximum: 100, default: 30},
};

/** `rows` holds one more than `limit` when another page follows. */
export const pageOf = (rows, limit) => ({
  items: rows.slice(0, limit),
  nextCursor: rows.length > limit ? rows[limit - 1].id : null,
});
