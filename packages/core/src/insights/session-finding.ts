import { getFlags } from '../analysis/flags';
import type { LoadDistribution } from '../analysis/shares';
import type { InstantRange } from '../calendar';
import { DAY_MS } from '../calendar/days';
import type { RecordedExercise, SessionSet, TrainingSession, Zones } from '../contract';
import { mapZones } from '../frames/channels';
import { groupItems } from '../group-items';
import { compareSetOrder, isSetComparable } from '../history/sets';
import { fitLine, getMean, sumValues } from '../statistics';
import { getHeadline, type HeadlineSource } from './headline';
import { EVEN_LEFT_SHARE } from './measures';
import type { RepChange } from './rep-change';
import { getReportedShare } from './reported-shares';
import { getMinShareDifference, reachesThreshold } from './thresholds';

/** The standard deviation of a share without any real change: between sets, and between days. */
const NOISE = { leftShare: 0.015, heel: 0.03 };
type TrackedMetric = keyof typeof NOISE;

/** In standard errors. Noise alone exceeds it in 2% of the cases. */
const MIN_Z_SCORE = 2.33;

/** Load moves the shares, so visits are compared only within this ratio of their mean loads. */
const MAX_LOAD_RATIO = 1.15;

export const LAST_VISIT_WEEK_COUNT = 12;

export interface ShareChange {
    metric: TrackedMetric;
    from: number;
    to: number;
}

export type SessionFinding =
    /** From the first set to the last. */
    | { kind: 'drift'; change: ShareChange }
    | { kind: 'spread'; minLeftShare: number; maxLeftShare: number }
    /** `setCount` sets support the headline of `averageSet`. */
    | { kind: 'average'; averageSet: HeadlineSource; setCount: number };

const listShares = (sets: readonly SessionSet[], metric: TrackedMetric): number[] =>
    sets.flatMap((set) => getReportedShare(set, metric) ?? []);

/** Whether `set` may support a finding. */
export const isSetDescribable = (set: SessionSet): boolean =>
    isSetComparable(set) && set.leftShare !== null && set.reps > set.missedRepCount;

const getMeanZones = (zones: Zones[]): Zones =>
    mapZones((zone) => getMean(zones.map((shares) => shares[zone])));

/** `sets` must be describable, and not empty. */
export const getMeanDistribution = (sets: readonly SessionSet[]): LoadDistribution => {
    const getFootMean = (field: 'leftMeanShares' | 'rightMeanShares'): Zones | null => {
        const zones = sets.flatMap((set) => set[field] ?? []);
        return zones.length > 0 ? getMeanZones(zones) : null;
    };
    return {
        meanShares: getMeanZones(sets.map((set) => set.meanShares)),
        leftMeanShares: getFootMean('leftMeanShares'),
        rightMeanShares: getFootMean('rightMeanShares'),
        leftShare: getMean(listShares(sets, 'leftShare')),
    };
};

/** The slope must stand out from `NOISE`, and from the scatter of `sets` where that is larger. */
const findDrift = (sets: readonly SessionSet[], metric: TrackedMetric): SessionFinding | null => {
    const values = listShares(sets, metric);
    const setCount = values.length;
    const { slope, tStatistic } = fitLine([...values.keys()], values);
    const slopeNoise = NOISE[metric] * Math.sqrt(12 / (setCount ** 3 - setCount));
    const change = { metric, from: values[0], to: values[setCount - 1] };
    const isDrift =
        Math.abs(slope) >= MIN_Z_SCORE * slopeNoise &&
        (setCount === 2 || tStatistic >= MIN_Z_SCORE) &&
        Math.sign(change.to - change.from) === Math.sign(slope) &&
        reachesThreshold(change.to - change.from, getMinShareDifference(metric));
    return isDrift ? { kind: 'drift', change } : null;
};

/** An average would misdescribe sets that lie far apart and not all on one side. */
const findSpread = (sets: readonly SessionSet[]): SessionFinding | null => {
    const values = listShares(sets, 'leftShare');
    const mean = getMean(values);
    const variance = sumValues(values.map((value) => (value - mean) ** 2)) / (values.length - 1);
    const [minLeftShare, maxLeftShare] = [Math.min(...values), Math.max(...values)];
    const isOneSided =
        Math.max(minLeftShare - EVEN_LEFT_SHARE, EVEN_LEFT_SHARE - maxLeftShare) >=
        getMinShareDifference('leftShare');
    return !isOneSided && Math.sqrt(variance) >= MIN_Z_SCORE * NOISE.leftShare
        ? { kind: 'spread', minLeftShare, maxLeftShare }
        : null;
};

const getChangeKey = ({ metric, direction }: RepChange): string => `${metric} ${direction}`;

/** Ranks what `sets` show together. They must be describable, of one exercise, and not empty. */
export const getSessionFinding = (sets: readonly SessionSet[]): SessionFinding => {
    if (sets.length === 1) return { kind: 'average', averageSet: sets[0], setCount: 1 };

    const distribution = getMeanDistribution(sets);
    const isEstimated = sets.some((set) => set.zoneSource === 'estimated');
    const zoneSource = isEstimated ? 'estimated' : 'measured';
    const repChanges = sets.flatMap((set) => set.repChanges);
    const commonChanges = [...groupItems(repChanges, getChangeKey).values()].filter(
        (changes) => changes.length > sets.length / 2,
    );
    const averageSet: HeadlineSource = {
        ...distribution,
        zoneSource,
        hasSensorFault: false,
        flags: getFlags(distribution, zoneSource),
        repChanges: commonChanges.map(([change]) => change),
    };
    const headline = getHeadline(averageSet);
    const supportingChanges = commonChanges.find(
        ([change]) => headline.kind === 'repChange' && change === headline.change,
    );
    const setCount = (supportingChanges ?? sets).length;

    const heelDrift = headline.kind === 'even' ? findDrift(sets, 'heel') : null;
    const finding = findDrift(sets, 'leftShare') ?? findSpread(sets) ?? heelDrift;
    return finding ?? { kind: 'average', averageSet, setCount };
};

export const getLastVisitRange = ({ startedAt }: TrainingSession): InstantRange => ({
    from: new Date(Date.parse(startedAt) - LAST_VISIT_WEEK_COUNT * 7 * DAY_MS).toISOString(),
    to: startedAt,
});

/**
 * Lists the describable work sets of `exercise` in the latest of `candidates` that has some in
 * `getLastVisitRange`. A candidate may be listed in several parts.
 */
export const listLastVisitSets = (
    session: TrainingSession,
    exercise: RecordedExercise,
    candidates: readonly TrainingSession[],
): SessionSet[] => {
    const [fromMs, toMs] = Object.values(getLastVisitRange(session)).map(Date.parse);
    const entries = candidates
        .flatMap(({ id, sets }) => sets.map((set) => ({ sessionId: id, set })))
        .filter(({ set }) => set.exercise === exercise && !set.isWarmup && isSetDescribable(set))
        .filter(({ set }) => {
            const recordedAtMs = Date.parse(set.recordedAt);
            return recordedAtMs >= fromMs && recordedAtMs < toMs;
        })
        .sort((first, second) => compareSetOrder(first.set, second.set));
    const lastSessionId = entries.at(-1)?.sessionId;
    return entries.filter(({ sessionId }) => sessionId === lastSessionId).map(({ set }) => set);
};

/** Both lists must be describable, and not empty. */
export const compareVisits = (
    lastSets: readonly SessionSet[],
    sets: readonly SessionSet[],
): ShareChange | 'otherLoad' | 'noChange' => {
    const visits = [lastSets, sets];
    const loadsKg = visits.map((visit) => getMean(visit.map((set) => set.loadKg)));
    if (Math.max(...loadsKg) > MAX_LOAD_RATIO * Math.min(...loadsKg)) return 'otherLoad';

    // More sets average out their own noise, but not that of their day.
    const noiseFactor = Math.sqrt(sumValues(visits.map((visit) => 1 + 1 / visit.length)));
    for (const metric of ['leftShare', 'heel'] as const) {
        const [from, to] = visits.map((visit) => getMean(listShares(visit, metric)));
        const minDifference = MIN_Z_SCORE * NOISE[metric] * noiseFactor;
        if (reachesThreshold(to - from, minDifference)) return { metric, from, to };
    }
    return 'noChange';
};
