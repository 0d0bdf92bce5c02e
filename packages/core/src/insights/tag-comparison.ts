import { groupItemsByDay } from '../calendar';
import {
    type Exercise,
    FOCUS_MEASURES,
    type FocusMeasure,
    getTagKey,
    type SessionSet,
} from '../contract';
import { groupItems } from '../group-items';
import { sumValues } from '../statistics';
import { createDayModel, estimateEffect, listObservations, type Observation } from './effect';
import { getMinMeanDifference } from './measures';
import { reachesThreshold } from './thresholds';
import { listTrendSets } from './trends';

/** On each side. */
const MIN_DAY_COUNT = 3;
/** Two loads are similar within this fraction of the heavier one, or within `minKg`. */
const LOAD_TOLERANCE = { ratio: 0.1, minKg: 5 };

/** The measures divide an error rate of 4% between them (weighted Bonferroni). */
const MAX_P_VALUES: Record<FocusMeasure, number> = {
    leftShare: 0.02,
    ascentLeftShare: 0.002,
    toe: 0.003,
    heel: 0.009,
    inner: 0.002,
    outer: 0.002,
    speed: 0.002,
};

/** The tag's side, then the other side. */
type Pair<Item> = [Item, Item];

/** Keyed by `loadKg`. */
type LoadWeights = ReadonlyMap<number, number>;

interface Side {
    sets: SessionSet[];
    loadWeights: LoadWeights;
}

export interface TagSelection {
    exercise: Exercise;
    tag: string;
    /** `null` stands for every set without `tag`. */
    otherTag: string | null;
}

export interface MeasureComparison {
    measure: FocusMeasure;
    means: Pair<number>;
    /** The sets that have this measure. */
    setCounts: Pair<number>;
    isClear: boolean;
}

export type TagComparison =
    | { kind: 'needsSessions'; sessionCounts: Pair<number>; hasDissimilarLoads: boolean }
    | {
          kind: 'compared';
          /** The sets at similar loads, oldest first. */
          sets: Pair<SessionSet[]>;
          measures: MeasureComparison[];
          /** The largest clear difference. */
          headline: MeasureComparison | null;
      };

const mapPair = <Item, Result>(
    [first, second]: Pair<Item>,
    mapItem: (item: Item, otherItem: Item) => Result,
): Pair<Result> => [mapItem(first, second), mapItem(second, first)];

/** Returns a predicate for the sets that have `tag`, in any spelling. */
export const createTagFilter = (tag: string): ((set: Pick<SessionSet, 'tags'>) => boolean) => {
    const key = getTagKey(tag);
    // `getTagKey` normalizes Unicode, which is too slow to repeat for each set.
    const matchesByName = new Map<string, boolean>();
    return ({ tags }) =>
        tags.some((name) => {
            if (!matchesByName.has(name)) matchesByName.set(name, getTagKey(name) === key);
            return matchesByName.get(name);
        });
};

/** The tags of `sets`, the most used first. */
export const listSetTags = (sets: readonly Pick<SessionSet, 'tags'>[]): string[] =>
    [
        ...groupItems(
            sets.flatMap(({ tags }) => tags),
            (name) => name,
        ).values(),
    ]
        .sort((first, second) => second.length - first.length || (first[0] < second[0] ? -1 : 1))
        .map(([name]) => name);

const areLoadsSimilar = (firstKg: number, secondKg: number): boolean =>
    Math.abs(firstKg - secondKg) <=
    Math.max(LOAD_TOLERANCE.minKg, LOAD_TOLERANCE.ratio * Math.max(firstKg, secondKg));

/**
 * Returns the overlap weight of each load in `sets`: the fraction of the sets at a similar load that
 * are in `otherSets`. It is 0 for a load without a match, and gives both sides the same mix of loads.
 */
const getLoadWeights = (sets: SessionSet[], otherSets: SessionSet[]): LoadWeights => {
    const loadGroups = mapPair([sets, otherSets], (side) => [
        ...groupItems(side, ({ loadKg }) => loadKg),
    ]);
    return new Map(
        loadGroups[0].map(([loadKg]) => {
            const [setCount, otherSetCount] = mapPair(loadGroups, (groups) =>
                sumValues(
                    groups.map(([groupKg, { length }]) =>
                        areLoadsSimilar(loadKg, groupKg) ? length : 0,
                    ),
                ),
            );
            return [loadKg, otherSetCount / (setCount + otherSetCount)];
        }),
    );
};

const getWeightedMean = (observations: Observation[], loadWeights: LoadWeights): number => {
    const weights = observations.map(({ loadKg }) => loadWeights.get(loadKg) ?? 0);
    return (
        sumValues(observations.map(({ value }, index) => weights[index] * value)) /
        sumValues(weights)
    );
};

const countDays = (observations: Observation[]): number =>
    new Set(observations.map(({ day }) => day)).size;

/** The means leave out the loads without a match. The test uses them, to fit the effect of load. */
const compareMeasure = (
    measure: FocusMeasure,
    sides: Pair<Side>,
    timeZone: string,
): MeasureComparison | null => {
    const samples = mapPair(sides, ({ sets, loadWeights }) => {
        const observations = listObservations(sets, measure, timeZone);
        const matches = observations.filter(({ loadKg }) => loadWeights.get(loadKg));
        return { observations, matches, mean: getWeightedMean(matches, loadWeights) };
    });
    if (samples.some(({ matches }) => countDays(matches) < MIN_DAY_COUNT)) return null;

    const means = mapPair(samples, ({ mean }) => mean);
    const setCounts = mapPair(samples, ({ matches }) => matches.length);
    const comparison = { measure, means, setCounts };
    const difference = means[0] - means[1];
    const minDifference = getMinMeanDifference(measure);
    if (!reachesThreshold(difference, minDifference)) return { ...comparison, isClear: false };

    const [tagged, others] = mapPair(samples, ({ observations }) => observations);
    const { size, pValue } = estimateEffect(
        createDayModel([...tagged, ...others], minDifference, new Set(tagged)),
    );
    return {
        ...comparison,
        isClear:
            pValue < MAX_P_VALUES[measure] &&
            size * difference > 0 &&
            reachesThreshold(size, minDifference),
    };
};

const getRelativeDifference = ({ measure, means }: MeasureComparison): number =>
    Math.abs(means[0] - means[1]) / getMinMeanDifference(measure);

/** Compares the work sets of two tags at similar loads. A set that has both is on neither side. */
export const compareTags = (
    sets: readonly SessionSet[],
    { exercise, tag, otherTag }: TagSelection,
    timeZone: string,
): TagComparison => {
    const workSets = listTrendSets(sets, exercise).filter(({ leftShare }) => leftShare !== null);
    const hasTag = createTagFilter(tag);
    const hasOtherTag: typeof hasTag =
        otherTag === null ? (set): boolean => !hasTag(set) : createTagFilter(otherTag);
    const allSets = mapPair([hasTag, hasOtherTag], (isIncluded, isExcluded) =>
        workSets.filter((set) => isIncluded(set) && !isExcluded(set)),
    );
    const sides = mapPair(allSets, (ownSets, otherSets) => ({
        sets: ownSets,
        loadWeights: getLoadWeights(ownSets, otherSets),
    }));
    const similarSets = mapPair(sides, (side) =>
        side.sets.filter(({ loadKg }) => side.loadWeights.get(loadKg)),
    );

    const countMissingDays = (side: SessionSet[]): number =>
        Math.max(0, MIN_DAY_COUNT - groupItemsByDay(side, timeZone).size);
    if (similarSets.some(countMissingDays)) {
        // A side's sets have no similar load to match until the other side has its own sessions.
        const hasDissimilarLoads = !allSets.some(countMissingDays);
        const sessionCounts = mapPair(hasDissimilarLoads ? similarSets : allSets, countMissingDays);
        return { kind: 'needsSessions', sessionCounts, hasDissimilarLoads };
    }

    const measures = FOCUS_MEASURES.flatMap(
        (measure) => compareMeasure(measure, sides, timeZone) ?? [],
    );
    // What the heels gain, the toes lose, so the two are one finding.
    const isHeelClear = measures.some(({ measure, isClear }) => isClear && measure === 'heel');
    const [headline = null] = measures
        .filter(({ measure, isClear }) => isClear && !(measure === 'toe' && isHeelClear))
        .sort((first, second) => getRelativeDifference(second) - getRelativeDifference(first));
    return { kind: 'compared', sets: similarSets, measures, headline };
};
