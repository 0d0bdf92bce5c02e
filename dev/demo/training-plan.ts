import {
    type DayKey,
    type Exercise,
    type Focus,
    getDayKey,
    getSystemTimeZone,
    getTrailingMonths,
    getWeekdayIndex,
    listPeriodDays,
    type Mode,
    roundToLoadStep,
    shiftDay,
} from '@solemap/core';
import { MINUTE_MS } from '@solemap/server/time';

import type { LoadProfile } from '../sets/patterns';
import { createRandom, type Random } from '../sets/random';
import type { SeedSession } from './seed-sessions';

const MONTH_COUNT = 3;
const FOCUS_DAY_COUNT = 77;
const BODY_WEIGHT_WEEK_INDEX = 7;
/** By weekday, from Monday. */
const WEEKLY_MODES: (Mode | null)[] = ['squat', null, 'deadlift', null, 'pt', null, null];
const MISSED_SESSION_RATE = 0.08;

const TOP_LOADS_KG: Record<Exercise, { first: number; last: number }> = {
    squat: { first: 77.5, last: 92.5 },
    deadlift: { first: 100, last: 122.5 },
};

const SQUAT_DISPLACEMENT_M = 0.52;
/** The share that heeled shoes move from the toes to the heels. */
const HEELED_SHARE_SHIFT = 0.1;

const SET_SCHEME = [
    { loadRatio: 0.25, reps: 8, isWarmup: true },
    { loadRatio: 0.5, reps: 5, isWarmup: true },
    { loadRatio: 0.65, reps: 3, isWarmup: true },
    { loadRatio: 0.8, reps: 5, isWarmup: false },
    { loadRatio: 0.9, reps: 5, isWarmup: false },
    { loadRatio: 1, reps: 5, isWarmup: false },
];

const COACH_NOTES = [
    'Load moves to the toes on the top set. Cue: sit between the heels.',
    'Paused two seconds at the bottom. Easier to feel the whole foot.',
    'Stance a little wider today. Keep it for the next two weeks.',
    'Left side takes more on the last reps. Stop one rep earlier when it starts.',
    'Three seconds down on every rep. Add 2.5 kg next week.',
    'Same cue as in the first week, with much less on the toes at the same load.',
    'Top set moved fast. Compare it with the first session next time.',
];

interface TrainingDay {
    mode: Mode;
    startMs: number;
    /** From 0 on the first day to 1 today. */
    progress: number;
    isBodyWeightOnly: boolean;
    tags: string[];
}

/**
 * Past a load that rises over the weeks, a squat moves to the toes and a deadlift to the heels.
 * The balance starts on the left and approaches even.
 */
const drawLoadProfile = (
    random: Random,
    exercise: Exercise,
    loadKg: number,
    { progress, tags }: TrainingDay,
): LoadProfile => {
    const onsetRatio = 0.78 + 0.12 * progress;
    const overload =
        Math.max(0, loadKg / TOP_LOADS_KG[exercise].first - onsetRatio) * (1 - 0.45 * progress);
    const shoeShift = tags.includes('Heeled') ? HEELED_SHARE_SHIFT : 0;
    const meanToe =
        exercise === 'squat'
            ? 0.43 - 0.1 * progress + 0.9 * overload - shoeShift
            : 0.17 + 0.09 * progress - 0.45 * overload;
    const toe = Math.max(0.04, meanToe + random.drawGaussian(0.015));
    const inner = 0.105 + random.drawGaussian(0.01);
    const outer = 0.15 + random.drawGaussian(0.01);
    return {
        shares: { toe, heel: 1 - toe - inner - outer, inner, outer },
        leftShare: 0.57 - 0.065 * progress + 0.08 * overload + random.drawGaussian(0.009),
        leftShareDrift: overload * random.drawUniform(0.1, 0.4),
    };
};

const planSession = (random: Random, day: TrainingDay): SeedSession => {
    const { mode, startMs, progress, isBodyWeightOnly, tags } = day;
    const exercise = mode === 'deadlift' ? mode : 'squat';
    const { first, last } = TOP_LOADS_KG[exercise];
    const topLoadKg = isBodyWeightOnly ? 0 : first + (last - first) * progress;
    const scheme = isBodyWeightOnly
        ? [15, 15, 12].map((reps) => ({ loadRatio: 0, reps, isWarmup: false }))
        : SET_SCHEME;
    const sets = scheme.map(({ loadRatio, ...set }, index) => {
        const loadKg = roundToLoadStep(topLoadKg * loadRatio, 'kg');
        return {
            ...set,
            loadKg,
            recordedAt: new Date(startMs + (index * 3.5 + random.drawUniform(0, 1)) * MINUTE_MS),
            profile: drawLoadProfile(random, exercise, loadKg, day),
            tags,
            // A heavier rep takes longer over the same distance.
            durationMs: 800 + set.reps * (2000 + 1300 * loadRatio),
            displacementM: exercise === 'squat' ? SQUAT_DISPLACEMENT_M : undefined,
        };
    });
    return { mode, sets };
};

const drawEveningMs = (random: Random, dayKey: DayKey): number =>
    new Date(`${dayKey}T12:00`).setHours(18, random.drawUniform(-40, 60));

/** Plans three sessions a week, and one that ended a while before `now` if today has room for it. */
export const planDemoSessions = (now: Date): SeedSession[] => {
    const random = createRandom(1);
    const timeZone = getSystemTimeZone();
    const today = getDayKey(now.getTime(), timeZone);
    const dayKeys = listPeriodDays(getTrailingMonths(today, MONTH_COUNT));
    const coachNotes = [...COACH_NOTES];
    let squatDayCount = 0;

    return dayKeys.flatMap((dayKey, dayIndex) => {
        const weekIndex = Math.floor(
            (dayIndex + getWeekdayIndex(dayKeys[0])) / WEEKLY_MODES.length,
        );
        const isBodyWeightOnly = weekIndex === BODY_WEIGHT_WEEK_INDEX;
        const weeklyMode = WEEKLY_MODES[getWeekdayIndex(dayKey)];
        const isRestDay = !weeklyMode || random.drawUniform(0, 1) < MISSED_SESSION_RATE;
        const startMs = Math.min(drawEveningMs(random, dayKey), now.getTime() - 60 * MINUTE_MS);
        if ((isRestDay && dayKey !== today) || getDayKey(startMs, timeZone) !== dayKey) return [];

        // The trainer comes every other week.
        const isSquatSubstituted = isBodyWeightOnly || (weeklyMode === 'pt' && weekIndex % 2 === 1);
        const mode = isSquatSubstituted ? 'squat' : (weeklyMode ?? 'squat');
        const progress = dayIndex / (dayKeys.length - 1);
        // The shoes alternate and have an effect. The belt has none.
        const beltTags = weekIndex % 2 === 0 ? ['Belt'] : [];
        const tags =
            mode === 'deadlift' ? beltTags : [squatDayCount++ % 2 === 0 ? 'Flat' : 'Heeled'];
        const session = planSession(random, { mode, startMs, progress, isBodyWeightOnly, tags });
        return mode === 'pt' ? { ...session, coachNote: coachNotes.shift() } : session;
    });
};

export const getDemoFocus = (now: Date): Focus => ({
    exercise: 'squat',
    measure: 'leftShare',
    startDay: shiftDay(getDayKey(now.getTime(), getSystemTimeZone()), -FOCUS_DAY_COUNT),
});
