import { createRandom } from '../../../../dev/sets/random';
import { shiftDay } from '../calendar';
import type { SessionSet } from '../contract';
import { createSet } from './records';

export const START_DAY = '2026-10-05';
export const END_DAY = shiftDay(START_DAY, 83);

/** `sessionIndex` is 0 to 23, and `setIndex` 0 to 4. */
export type SetFunction<Result = number> = (sessionIndex: number, setIndex: number) => Result;

const getWeeklyLoadKg = (sessionIndex: number) => 80 + 2.5 * (sessionIndex >> 1);

export const LOAD_PLANS = {
    constant: () => 100,
    weeklyProgression: getWeeklyLoadKg,
    sessionProgression: (sessionIndex) => 60 + 2.5 * sessionIndex,
    ramp: (sessionIndex, setIndex) => getWeeklyLoadKg(sessionIndex) + 5 * (setIndex - 2),
    backOffSets: (sessionIndex, setIndex) =>
        getWeeklyLoadKg(sessionIndex) - (setIndex < 2 ? 0 : 15),
    heavyAndLightDays: (sessionIndex) => getWeeklyLoadKg(sessionIndex) - 20 * (sessionIndex % 2),
    deloads: (sessionIndex) => getWeeklyLoadKg(sessionIndex) - (sessionIndex % 8 < 6 ? 0 : 25),
} satisfies Record<string, SetFunction>;

export interface Scenario {
    getLoadKg: SetFunction;
    /** In points of left share. */
    getEffect?: SetFunction;
    /** In points of every measure per kilogram. */
    loadSlope?: number;
    getTags?: SetFunction<string[]>;
}

const SET_TEMPLATES = Array.from({ length: 24 }, (_, sessionIndex) => {
    const day = shiftDay(START_DAY, 7 * (sessionIndex >> 1) + 3 * (sessionIndex % 2));
    return [0, 1, 2, 3, 4].map((index) =>
        createSet(`${day}T18:${index}0Z`, { utcOffsetMinutes: 0 }),
    );
});

/**
 * 12 weeks of two sessions with five work sets. Each of the seven measures has independent noise,
 * with a standard deviation of 1.5 points between days and between sets.
 */
const simulateTraining = (scenario: Scenario, seed: number): SessionSet[] => {
    const { drawGaussian } = createRandom(seed);
    return SET_TEMPLATES.flatMap((templates, sessionIndex) => {
        const dayMeans = [52, 52, 30, 40, 15, 15, 50].map((mean) => mean + drawGaussian(1.5));
        return templates.map((template, setIndex) => {
            const loadKg = scenario.getLoadKg(sessionIndex, setIndex);
            const loadEffect = (scenario.loadSlope ?? 0) * (loadKg - 80);
            const [leftShare, ascentLeftShare, toe, heel, inner, outer, meanSpeedMps] =
                dayMeans.map((mean) => (mean + loadEffect + drawGaussian(1.5)) / 100);
            return {
                ...template,
                loadKg,
                tags: scenario.getTags?.(sessionIndex, setIndex) ?? [],
                leftShare: leftShare + (scenario.getEffect?.(sessionIndex, setIndex) ?? 0) / 100,
                ascentLeftShare,
                meanShares: { toe, heel, inner, outer },
                meanSpeedMps,
            };
        });
    });
};

const RUN_COUNT = 300;

export const getClaimRate = (scenario: Scenario, hasClaim: (sets: SessionSet[]) => boolean) =>
    Array.from({ length: RUN_COUNT }, (_, seed) => seed).filter((seed) =>
        hasClaim(simulateTraining(scenario, seed)),
    ).length / RUN_COUNT;
