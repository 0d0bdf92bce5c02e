/** For text in columns that cannot wrap. */
export const MAX_COLUMN_FONT_SCALE = 1.3;

/** With more reps than this, their lines in a chart of the whole set merge into a fill. */
export const MAX_DISTINCT_REP_COUNT = 20;

/** The header is pinned, so further tags are counted there and listed under the soles. */
export const MAX_HEADER_TAG_COUNT = 1;
