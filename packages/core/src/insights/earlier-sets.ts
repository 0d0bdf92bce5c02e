import type { ShareMetric } from '../analysis/share-metrics';
import type { SessionSet } from '../contract';
import { compareSetOrder, isSetComparable } from '../history/sets';
import { getQuantile } from '../statistics';
import { getLoadKey } from '../units/mass';
import { getReportedShare } from './reported-shares';

const USUAL_RANGE_SET_COUNT = { min: 5, max: 20 };
const USUAL_RANGE_QUANTILES = { min: 0.1, max: 0.9 };

type SetIdentity = Pick<
    SessionSet,
    | 'id'
    | 'index'
    | 'recordedAt'
    | 'exercise'
    | 'loadKg'
    | 'isWarmup'
    | 'hasSensorFault'
    | 'isExcludedFromTrends'
>;

export interface UsualRange {
    min: number;
    max: number;
    setCount: number;
}

/** Lists, newest first, the comparable `candidates` of the same exercise that precede `set`. */
const listEarlierSets = <Candidate extends SetIdentity>(
    set: SetIdentity,
    candidates: readonly Candidate[],
): Candidate[] =>
    candidates
        .filter((candidate) => candidate.exercise === set.exercise && candidate.id !== set.id)
        .filter((candidate) => isSetComparable(candidate) && compareSetOrder(candidate, set) < 0)
        .sort((first, second) => compareSetOrder(second, first));

/**
 * Returns the latest earlier set of the exercise at the same load, or else at any load. The
 * reference of a work set is a work set, and a set with a sensor fault has none.
 */
export const findReferenceSet = <Candidate extends SetIdentity>(
    set: SetIdentity,
    candidates: readonly Candidate[],
): Candidate | null => {
    if (set.hasSensorFault) return null;
    const earlierSets = listEarlierSets(set, candidates).filter(
        ({ isWarmup }) => set.isWarmup || !isWarmup,
    );
    const loadKey = getLoadKey(set.loadKg);
    return (
        earlierSets.find(({ loadKg }) => getLoadKey(loadKg) === loadKey) ?? earlierSets[0] ?? null
    );
};

/** Returns the range of `metric` over the work sets before `set`, or `null` if they are too few. */
export const getUsualRange = (
    set: SetIdentity,
    candidates: readonly SessionSet[],
    metric: ShareMetric,
): UsualRange | null => {
    const values = listEarlierSets(set, candidates)
        .filter((candidate) => !candidate.isWarmup)
        .flatMap((candidate) => getReportedShare(candidate, metric) ?? [])
        .slice(0, USUAL_RANGE_SET_COUNT.max);
    if (values.length < USUAL_RANGE_SET_COUNT.min) return null;
    return {
        min: getQuantile(values, USUAL_RANGE_QUANTILES.min),
        max: getQuantile(values, USUAL_RANGE_QUANTILES.max),
        setCount: values.length,
    };
};
