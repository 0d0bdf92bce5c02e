import type { Flag, Zones, ZoneSource } from '../contract';
import type { LoadDistribution } from './shares';

export type ZoneFlag = Exclude<Flag, 'asymmetry'>;

const TOE_SHARE_THRESHOLD = 0.55;
const HEEL_SHARE_THRESHOLD = 0.65;
const EDGE_DIFFERENCE_THRESHOLD = 0.2;
const ASYMMETRY_THRESHOLD = 0.15;

/** Keeps floating-point error from moving a value that equals a threshold across it. */
export const THRESHOLD_TOLERANCE = 1e-9;

export const FLAG_NOTES: Record<Flag, string> = {
    forefootDominant: 'More load was on the forefoot.',
    heelDominant: 'More load was on the heels.',
    innerCollapse: 'More load was on the inner edge of the feet.',
    outerRoll: 'More load was on the outer edge of the feet.',
    asymmetry: 'More load was on one foot than on the other.',
};

const isAbove = (value: number, threshold: number): boolean =>
    value > threshold + THRESHOLD_TOLERANCE;

export const getZoneFlags = (
    { toe, heel, inner, outer }: Zones,
    zoneSource?: ZoneSource | null,
): ZoneFlag[] => {
    const flags: ZoneFlag[] = [];
    if (isAbove(toe, TOE_SHARE_THRESHOLD)) flags.push('forefootDominant');
    if (isAbove(heel, HEEL_SHARE_THRESHOLD)) flags.push('heelDominant');
    // A force plate cannot locate a foot's edges.
    if (zoneSource === 'estimated') return flags;
    if (isAbove(inner - outer, EDGE_DIFFERENCE_THRESHOLD)) flags.push('innerCollapse');
    if (isAbove(outer - inner, EDGE_DIFFERENCE_THRESHOLD)) flags.push('outerRoll');
    return flags;
};

/** Equals `|L − R| / max(L, R)` for `leftShare = L / (L + R)`. */
const getAsymmetry = (leftShare: number): number =>
    Math.abs(2 * leftShare - 1) / Math.max(leftShare, 1 - leftShare);

export const getFlags = (
    { meanShares, leftShare }: LoadDistribution,
    zoneSource?: ZoneSource | null,
): Flag[] =>
    leftShare !== null && isAbove(getAsymmetry(leftShare), ASYMMETRY_THRESHOLD)
        ? [...getZoneFlags(meanShares, zoneSource), 'asymmetry']
        : getZoneFlags(meanShares, zoneSource);
