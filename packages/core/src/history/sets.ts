import {
    type Analysis,
    type SessionSet,
    type SetBase,
    type SetOverview,
    type SetSummary,
    toSetBase,
} from '../contract';
import { listRepChanges } from '../insights/rep-change';
import { getPhaseMeans } from '../playback/phase-summary';

type OrderedSet = Pick<SessionSet, 'recordedAt' | 'index'>;

export const toSetOverview = (analysis: Analysis): SetOverview => {
    const { flags, meanShares, metrics } = analysis;
    return {
        flags,
        meanShares,
        leftMeanShares: metrics.leftMeanShares,
        rightMeanShares: metrics.rightMeanShares,
        leftShare: metrics.leftShare,
        ascentLeftShare: getPhaseMeans(analysis, 'ascent').leftShare,
        meanSpeedMps: metrics.meanSpeedMps ?? null,
        repChanges: listRepChanges(analysis),
    };
};

export const toSessionSet = (set: SetBase & Pick<SetSummary, 'analysis'>): SessionSet => ({
    ...toSetBase(set),
    ...toSetOverview(set.analysis),
});

/** Whether a set counts in trends and comparisons. Every set counts in totals. */
export const isSetComparable = (
    set: Pick<SetBase, 'hasSensorFault' | 'isExcludedFromTrends'>,
): boolean => !set.hasSensorFault && !set.isExcludedFromTrends;

/** Sorts oldest first. `index` orders the sets that a session holds at one instant. */
export const compareSetOrder = (first: OrderedSet, second: OrderedSet): number =>
    Date.parse(first.recordedAt) - Date.parse(second.recordedAt) || first.index - second.index;
