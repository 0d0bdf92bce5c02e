import type { Zones } from '@solemap/core';

/** Where a generated set puts the load, as means over its reps. */
export interface LoadProfile {
    shares: Zones;
    leftShare: number;
    /** The change in left share from the first rep to the last. */
    leftShareDrift: number;
}

export const SET_PATTERNS = [
    'even',
    'forefoot',
    'heel',
    'inner',
    'outer',
    'asymmetry',
    'drift',
    'liftedFoot',
    'oneFootOff',
    'emptyPlatform',
] as const;
export type SetPattern = (typeof SET_PATTERNS)[number];

const EVEN_PROFILE: LoadProfile = {
    shares: { toe: 0.32, heel: 0.4, inner: 0.12, outer: 0.16 },
    leftShare: 0.5,
    leftShareDrift: 0,
};

const PROFILE_OVERRIDES: Partial<Record<SetPattern, Partial<LoadProfile>>> = {
    forefoot: { shares: { toe: 0.6, heel: 0.19, inner: 0.09, outer: 0.12 } },
    heel: { shares: { toe: 0.08, heel: 0.72, inner: 0.07, outer: 0.13 } },
    inner: { shares: { toe: 0.25, heel: 0.33, inner: 0.36, outer: 0.06 } },
    outer: { shares: { toe: 0.21, heel: 0.38, inner: 0.05, outer: 0.36 } },
    asymmetry: { leftShare: 0.59 },
    drift: { leftShare: 0.51, leftShareDrift: 0.1 },
};

export const getLoadProfile = (pattern: SetPattern): LoadProfile => ({
    ...EVEN_PROFILE,
    ...PROFILE_OVERRIDES[pattern],
});
