const BIGINT = 20;
const DATE = 1082;

/** By type id, where the two drivers would otherwise differ or shift a day. */
export const COLUMN_PARSERS = {[BIGINT]: Number, [DATE]: text => text};
