/** For text in the bars that never scroll away and in the table, whose columns cannot wrap. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
