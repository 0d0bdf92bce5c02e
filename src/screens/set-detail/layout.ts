/** For text in the bars that never scroll away and in the table, whose columns cannot wrap. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

/** With more reps than this, their lines in a chart of the whole set merge into a fill. */
export const MAX_DISTINCT_REP_COUNT = 20;
