export const BODY_WEIGHT_RANGE_KG = { min: 30, max: 250 } as const;
export const LOAD_RANGE_KG = { min: 0, max: 500 } as const;

/** Text lengths count Unicode code points. */
export const PASSWORD_LENGTH_RANGE = { min: 8, max: 128 } as const;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_DISPLAY_NAME_LENGTH = 100;
export const MAX_COACH_NOTE_LENGTH = 500;
export const MAX_TAG_LENGTH = 24;

export const MAX_TAGS_PER_SET = 5;
export const UTC_OFFSET_RANGE_MINUTES = { min: -12 * 60, max: 14 * 60 } as const;

export const FRAME_RATE_HZ = 50;
export const MAX_FRAME_COUNT = 30_000;
export const MAX_FRAME_TIME_MS = 600_000;
export const MAX_REP_COUNT = 200;
export const MAX_DISPLACEMENT_M = 3;
export const MAX_WEIGHED_MASS_KG = 1000;

export const MAX_POLL_TIMEOUT_MS = 3000;
export const MAX_SESSION_RANGE_DAYS = 400;
export const MAX_SET_LIST_LIMIT = 100;
export const DEFAULT_SET_LIST_LIMIT = 5;

/** Body sizes count decompressed bytes. */
export const MAX_UPLOAD_BYTES = 16 * 1024 * 1024;
export const MAX_BODY_BYTES = 16 * 1024;
