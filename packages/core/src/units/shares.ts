/** Returns a `share` from 0 to 1 as the whole percentage that the app displays, never −0. */
export const toPercentage = (share: number): number => Math.round(share * 100) || 0;

/** Rounds `share` to a whole percentage point, and keeps its scale of 0 to 1. */
export const roundShareForDisplay = (share: number): number => toPercentage(share) / 100;

/** Rounds as `formatNumber` displays `value`, and never to −0. */
export const roundForDisplay = (value: number, decimalCount: number): number =>
    Number(value.toFixed(decimalCount)) || 0;
