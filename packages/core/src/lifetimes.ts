// The server enforces these durations, and the app's texts quote them.

export const RESET_CODE_LIFETIME_MINUTES = 15;

/** A pairing expires after this long without activity. */
export const PAIRING_TIMEOUT_MINUTES = 10;

/** From a deletion request to the erasure of the account. */
export const ERASURE_DELAY_DAYS = 7;

export const SHARE_LINK_LIFETIME_DAYS = 30;
