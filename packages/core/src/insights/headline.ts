import type { ZoneFlag } from '../analysis/flags';
import type { LoadDistribution } from '../analysis/shares';
import type { Flag, Foot } from '../contract';
import { findOneFootFlags, FLAG_ZONES } from './one-foot-flags';
import type { RepChange } from './rep-change';
import { isMetricReported, type MeasurementQuality } from './reported-shares';
import { reachesThreshold } from './thresholds';

/** From this distance to even, or this change over the reps, balance ranks above a zone flag. */
const LARGE_LEFT_SHARE_DIFFERENCE = 0.08;

/** A `SessionSet`, or `toSetOverview` of an analysis together with its measurement's fields. */
export interface HeadlineSource extends LoadDistribution, MeasurementQuality {
    flags: Flag[];
    repChanges?: RepChange[];
}

export type Headline =
    | { kind: 'sensorFault' | 'noLoad' | 'even' }
    | { kind: 'heavierFoot'; foot: Foot }
    /** `foot` is `null` when the flag describes both feet. */
    | { kind: 'zone'; flag: ZoneFlag; foot: Foot | null }
    | { kind: 'repChange'; change: RepChange };

export const getHeavierFoot = (leftShare: number): Foot => (leftShare > 0.5 ? 'left' : 'right');

/** The flags that are put into words. A sensor fault has none, and estimated zones no edge flag. */
export const listReportedFlags = (set: HeadlineSource): Flag[] =>
    set.flags.filter((flag) =>
        isMetricReported(set, flag === 'asymmetry' ? 'leftShare' : FLAG_ZONES[flag]),
    );

/** Returns the set's highest-ranked finding. */
export const getHeadline = (set: HeadlineSource): Headline => {
    const { leftShare, repChanges = [] } = set;
    if (set.hasSensorFault) return { kind: 'sensorFault' };
    if (leftShare === null) return { kind: 'noLoad' };

    const heavierFoot: Headline = { kind: 'heavierFoot', foot: getHeavierFoot(leftShare) };
    if (reachesThreshold(leftShare - 0.5, LARGE_LEFT_SHARE_DIFFERENCE)) return heavierFoot;

    const flags = listReportedFlags(set);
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
