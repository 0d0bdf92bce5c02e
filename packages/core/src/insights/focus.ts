import { DAY_MS, type DayKey, type DaySpan, getDayStartMs, shiftDay } from '../calendar';
import type { Focus, SessionSet } from '../contract';
import { groupItems } from '../group-items';
import { getMean } from '../statistics';
import { LOAD_STEPS } from '../units/mass';
import { createDayModel, estimateEffect, listObservations, type Observation } from './effect';
import { getMinMeanDifference } from './measures';
import { reachesThreshold } from './thresholds';
import { listTrendSets } from './trends';

const WINDOW_DAY_COUNT = 14;
/** A focus reads this many days at each of its ends, so its cost does not grow with its age. */
const SPAN_DAY_COUNT = 84;
const MIN_DAY_COUNT = 6;
/** Of `MIN_DAY_COUNT`, this many follow the first window. */
const MIN_LATER_DAY_COUNT = 3;

/**
 * The courses that a change is tested for: a steady drift, or a step after `stepRatio` of the
 * training days. Each has a part of the error rate. The tests are correlated, and the windows
 * must confirm them, so in simulation they add up to 3% of false claims.
 */
const CHANGE_SHAPES: { stepRatio: number | null; maxPValue: number }[] = [
    { stepRatio: null, maxPValue: 0.016 },
    { stepRatio: 1 / 2, maxPValue: 0.02 },
    ...[2, 3, 4, 5, 7, 8, 9, 10].map((twelfths) => ({
        stepRatio: twelfths / 12,
        maxPValue: 0.006,
    })),
];
/** Scales `maxPValue` for a change that the unadjusted means do not show. */
const MASKED_P_VALUE_RATIO = 0.25;
/** From this multiple of the smallest difference, a difference that load may explain is named. */
const CONFOUNDED_DIFFERENCE_RATIO = 1.5;

/** The means over the training days of two weeks. */
export type FocusWindow = DaySpan & Pick<Observation, 'loadKg' | 'value'>;

export type FocusFinding =
    /** The first span has no sets, so the first two weeks of training are unknown. */
    | { kind: 'noBaseline' }
    /** There are work sets, and none has the measure. */
    | { kind: 'unmeasured' }
    /** Only a session from `firstCountedDay` on is certain to reduce `sessionCount`. */
    | { kind: 'needsSessions'; sessionCount: number; firstCountedDay: DayKey | null }
    /** `confounded`: the windows differ, and so do their loads, which may be the whole cause. */
    | { kind: 'noChange' | 'confounded'; first: FocusWindow; last: FocusWindow }
    /** `difference` is that of `last` from `first` at the same load. */
    | { kind: 'change'; first: FocusWindow; last: FocusWindow; difference: number };

export interface FocusProgress {
    /** The mean of each training day, oldest first. */
    days: Observation[];
    finding: FocusFinding;
}

/** The first and the last 12 weeks of a focus. They never overlap, and the second may be empty. */
export const getFocusSpans = (startDay: DayKey, today: DayKey): [DaySpan, DaySpan] => {
    const lastDay = [shiftDay(startDay, SPAN_DAY_COUNT - 1), today].sort()[0];
    const firstDay = [shiftDay(lastDay, 1), shiftDay(today, 1 - SPAN_DAY_COUNT)].sort()[1];
    return [
        { firstDay: startDay, lastDay },
        { firstDay, lastDay: today },
    ];
};

const filterBySpan = (observations: readonly Observation[], span: DaySpan): Observation[] =>
    observations.filter(({ day }) => day >= span.firstDay && day <= span.lastDay);

const getMeans = (observations: Observation[]): Pick<Observation, 'loadKg' | 'value'> => ({
    loadKg: getMean(observations.map(({ loadKg }) => loadKg)),
    value: getMean(observations.map(({ value }) => value)),
});

const listDayMeans = (observations: readonly Observation[]): Observation[] =>
    Array.from(
        groupItems(observations, ({ day }) => day),
        ([day, items]) => ({ day, ...getMeans(items) }),
    );

const toWindow = (days: Observation[]): FocusWindow => ({
    firstDay: days[0].day,
    lastDay: days[days.length - 1].day,
    ...getMeans(days),
});

/** Every training day is evidence, also one between the windows. */
const compareWindows = (
    observations: Observation[],
    days: Observation[],
    [first, last]: FocusWindow[],
    minDifference: number,
): FocusFinding => {
    const model = createDayModel(observations, minDifference);
    const rawDifference = last.value - first.value;

    for (const { stepRatio, maxPValue } of CHANGE_SHAPES) {
        const stepDay = stepRatio && days[Math.round(stepRatio * days.length)].day;
        const { size, pValue, adjustedDays } = estimateEffect(model, (day) =>
            stepDay ? Number(day >= stepDay) : getDayStartMs(day) / DAY_MS,
        );
        const confirmsEffect = (difference: number): boolean =>
            difference * size > 0 && reachesThreshold(difference, minDifference);
        if (pValue >= maxPValue * (confirmsEffect(rawDifference) ? 1 : MASKED_P_VALUE_RATIO)) {
            continue;
        }

        const difference =
            getMeans(filterBySpan(adjustedDays, last)).value -
            getMeans(filterBySpan(adjustedDays, first)).value;
        if (confirmsEffect(difference)) return { kind: 'change', first, last, difference };
    }

    const isConfounded =
        reachesThreshold(rawDifference, CONFOUNDED_DIFFERENCE_RATIO * minDifference) &&
        reachesThreshold(last.loadKg - first.loadKg, LOAD_STEPS.kg);
    return { kind: isConfounded ? 'confounded' : 'noChange', first, last };
};

/**
 * Compares the first two weeks of training since `focus.startDay` with the last two. `sets` must
 * hold those of `getFocusSpans`; any others are ignored.
 */
export const getFocusProgress = (
    sets: readonly SessionSet[],
    { exercise, measure, startDay }: Focus,
    today: DayKey,
    timeZone: string,
): FocusProgress => {
    const spans = getFocusSpans(startDay, today);
    const workSets = listTrendSets(sets, exercise);
    const candidates = listObservations(workSets, measure, timeZone);
    if (workSets.length > 0 && candidates.length === 0) {
        return { days: [], finding: { kind: 'unmeasured' } };
    }

    const [early, recent] = spans.map((span) => filterBySpan(candidates, span));
    const observations = [...early, ...recent];
    const days = listDayMeans(observations).sort((first, second) =>
        first.day < second.day ? -1 : 1,
    );

    const hasGap = shiftDay(spans[0].lastDay, 1) < spans[1].firstDay;
    if (hasGap && early.length === 0) return { days, finding: { kind: 'noBaseline' } };

    const firstLaterDay = shiftDay(days[0]?.day ?? today, WINDOW_DAY_COUNT);
    const laterDays = days.filter(
        ({ day }) => day >= firstLaterDay && (!hasGap || day >= spans[1].firstDay),
    );
    const missingLaterCount = MIN_LATER_DAY_COUNT - laterDays.length;
    const sessionCount = Math.max(MIN_DAY_COUNT - days.length, missingLaterCount);
    if (sessionCount > 0) {
        const isWaiting = sessionCount === missingLaterCount && firstLaterDay > today;
        const firstCountedDay = isWaiting ? firstLaterDay : null;
        return { days, finding: { kind: 'needsSessions', sessionCount, firstCountedDay } };
    }

    const lastWindowStart = shiftDay(days[days.length - 1].day, 1 - WINDOW_DAY_COUNT);
    const windows = [
        days.filter(({ day }) => day < firstLaterDay),
        laterDays.filter(({ day }) => day >= lastWindowStart),
    ].map(toWindow);
    return {
        days,
        finding: compareWindows(observations, days, windows, getMinMeanDifference(measure)),
    };
};
