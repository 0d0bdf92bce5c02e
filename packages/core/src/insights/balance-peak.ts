import type { Phase } from '../analysis/phases';
import { PROFILE_PROGRESS, type RepProfile } from '../playback/rep-profile';
import { roundShareForDisplay } from '../units/shares';
import { getMinShareDifference, reachesThreshold } from './thresholds';

/** A sample within this fraction of a phase from its start or end is named after that instant. */
const BOUNDARY_TOLERANCE = 0.125;
const BOUNDARIES = ['start', 'bottom', 'lockout'] as const;

export interface BalancePeak {
    leftShare: number;
    progress: number;
    location: Phase | (typeof BOUNDARIES)[number];
}

/**
 * Returns the sample of a left share `profile` that is furthest from even, or `null` if none is
 * far enough to be put into words.
 */
export const findBalancePeak = (profile: RepProfile): BalancePeak | null => {
    const offsets = profile.map((leftShare) => Math.abs(leftShare - 0.5) || 0);
    const peakIndex = offsets.indexOf(Math.max(...offsets));
    const leftShare = profile[peakIndex];
    const displayedOffset = roundShareForDisplay(leftShare - 0.5);
    if (!reachesThreshold(displayedOffset, getMinShareDifference('leftShare'))) return null;

    const progress = PROFILE_PROGRESS[peakIndex];
    const phase = progress < 1 ? 'descent' : 'ascent';
    const boundaryIndex = Math.round(progress);
    const isAtBoundary = Math.abs(progress - boundaryIndex) < BOUNDARY_TOLERANCE;
    return { leftShare, progress, location: isAtBoundary ? BOUNDARIES[boundaryIndex] : phase };
};
