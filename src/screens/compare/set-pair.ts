import { compareSetOrder, type SessionSet } from '@solemap/core';

export const PAIR_ORDER = ['earlier', 'later'] as const;
export type PairPosition = (typeof PAIR_ORDER)[number];
export type SetPair<Value = SessionSet> = Record<PairPosition, Value>;

/** A change always reads forward in time, whichever set the user started from. */
export const createSetPair = (first: SessionSet, second: SessionSet): SetPair => {
    const [earlier, later] = [first, second].sort(compareSetOrder);
    return { earlier, later };
};
