import type { ZoneFlag } from '../analysis/flags';
import type { LoadDistribution } from '../analysis/shares';
import type { Foot, SessionSet, SetOverview } from '../contract';
import { findOneFootFlags } from './one-foot-flags';
import type { RepChange } from './rep-change';
import type { MeasurementQuality } from './reported-shares';
import { reachesThreshold } from './thresholds';

/** From this distance to even, or this change over the reps, balance ranks above a zone flag. */
const LARGE_LEFT_SHARE_DIFFERENCE = 0.08;

/** A `SessionSet`, or `toSetOverview` of an analysis together with its measurement's fields. */
export type HeadlineSource = LoadDistribution &
    MeasurementQuality &
    Pick<SetOverview, 'flags' | 'repChanges'> &
    Partial<Pick<SessionSet, 'reps' | 'missedRepCount'>>;

export type Headline =
    | { kind: 'sensorFault' | 'noReps' | 'noLoad' | 'even' }
    | { kind: 'heavierFoot'; foot: Foot }
    /** `foot` is `null` when the flag describes both feet. */
    | { kind: 'zone'; flag: ZoneFlag; foot: Foot | null }
    | { kind: 'repChange'; change: RepChange };

export const getHeavierFoot = (leftShare: number): Foot => (leftShare > 0.5 ? 'left' : 'right');

/** Returns the set's highest-ranked finding. */
export const getHeadline = (set: HeadlineSource): Headline => {
    const { leftShare, flags, repChanges } = set;
    if (set.hasSensorFault) return { kind: 'sensorFault' };
    if (set.reps === (set.missedRepCount ?? 0)) return { kind: 'noReps' };
    if (leftShare === null) return { kind: 'noLoad' };

    const heavierFoot: Headline = { kind: 'heavierFoot', foot: getHeavierFoot(leftShare) };
    if (reachesThreshold(leftShare - 0.5, LARGE_LEFT_SHARE_DIFFERENCE)) return heavierFoot;

    const drift = repChanges.find(({ metric }) => metric === 'leftShare');
    const zoneFlag = flags.find((flag) => flag !== 'asymmetry');
    const isLargeDrift =
        drift &&
        reachesThreshold(drift.last.value - drift.first.value, LARGE_LEFT_SHARE_DIFFERENCE);
    if (drift && (isLargeDrift || !zoneFlag)) return { kind: 'repChange', change: drift };

    const footFlags = findOneFootFlags(set);
    if (zoneFlag) {
        const foot = footFlags.find(({ flag }) => flag === zoneFlag)?.foot ?? null;
        return { kind: 'zone', flag: zoneFlag, foot };
    }
    if (flags.includes('asymmetry')) return heavierFoot;
    if (footFlags.length > 0) return { kind: 'zone', ...footFlags[0] };
    return repChanges.length > 0 ? { kind: 'repChange', change: repChanges[0] } : { kind: 'even' };
};
