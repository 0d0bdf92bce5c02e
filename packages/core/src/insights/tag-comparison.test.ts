import { describe, expect, it } from 'vitest';

import type { SessionSet } from '../contract';
import { createZones } from '../testing/frames';
import { createSet } from '../testing/records';
import {
    getClaimRate,
    LOAD_PLANS,
    type Scenario,
    type SetFunction,
} from '../testing/training-simulation';
import { compareTags, listSetTags } from './tag-comparison';

const compareShoes = (sets: SessionSet[], otherTag: string | null = 'FLAT') =>
    compareTags(sets, { exercise: 'squat', tag: 'heeled', otherTag }, 'UTC');

const createSets = (days: number[], overrides: Partial<SessionSet>) =>
    days.map((day, index) => createSet(`2026-11-${day}T18:${10 + index}Z`, overrides));

const HEELED = { tags: ['Heeled'], meanShares: createZones(0.25, 0.49, 0.13, 0.13) };
const FLAT = { tags: ['Flat'], meanShares: createZones(0.36, 0.38, 0.13, 0.13) };
const HEELED_SETS = createSets([10, 10, 10, 16, 16, 16, 22, 22, 22], HEELED);
const FLAT_SETS = createSets([13, 13, 13, 13, 19, 19, 19, 19, 25, 25, 25], FLAT);
const SETS = [...HEELED_SETS, ...FLAT_SETS];

describe('compareTags', () => {
    it('leads with the heel share, which the toe share mirrors', () => {
        expect(compareShoes(SETS)).toMatchObject({
            headline: {
                measure: 'heel',
                setCounts: [9, 11],
                means: [expect.closeTo(0.49), expect.closeTo(0.38)],
            },
            measures: [false, false, true, true, false, false].map((isClear) => ({ isClear })),
        });
    });

    it.each([
        { isWarmup: true },
        { hasSensorFault: true },
        { isExcludedFromTrends: true },
        { exercise: 'deadlift' as const },
        { tags: ['Heeled', 'Flat'] },
        { loadKg: 70 },
    ])('does not count a set with %j', (overrides) => {
        expect(
            compareShoes([...SETS, ...createSets([27], { ...HEELED, ...overrides })]),
        ).toMatchObject({ headline: { setCounts: [9, 11] } });
    });

    it('counts untagged sets among the rest', () => {
        expect(
            compareShoes([...SETS, ...createSets([27], { ...FLAT, tags: [] })], null),
        ).toMatchObject({ headline: { setCounts: [9, 12] } });
    });

    it('counts the sets of one day as one session', () => {
        expect(compareShoes([...createSets(Array(20).fill(10), HEELED), ...FLAT_SETS])).toEqual({
            kind: 'needsSessions',
            sessionCounts: [2, 0],
            hasDissimilarLoads: false,
        });
    });

    it('weights the means to the same mix of loads', () => {
        // The heel share is 10 points lower at 100 kg, where most flat sets and few heeled sets are.
        const applyHeavyLoad = (sets: SessionSet[], heavySetCount: number) =>
            sets.map((set, index) => {
                const meanShares = { ...set.meanShares!, heel: set.meanShares!.heel - 0.1 };
                return index < heavySetCount ? { ...set, loadKg: 100, meanShares } : set;
            });

        expect(
            compareShoes([
                ...applyHeavyLoad(HEELED_SETS, 2),
                ...applyHeavyLoad(FLAT_SETS.slice(2), 7),
            ]),
        ).toMatchObject({
            headline: { measure: 'heel', means: [expect.closeTo(0.44), expect.closeTo(0.33)] },
        });
    });

    it('does not compare dissimilar loads', () => {
        const heavySets = HEELED_SETS.map((set) => ({ ...set, loadKg: 100 }));

        expect(compareShoes([...heavySets, ...FLAT_SETS])).toEqual({
            kind: 'needsSessions',
            sessionCounts: [3, 3],
            hasDissimilarLoads: true,
        });
    });
});

it('listSetTags sorts by use, then by name', () => {
    expect(listSetTags([{ tags: ['Wide', 'Flat'] }, { tags: ['Belt', 'Flat'] }])).toEqual([
        'Flat',
        'Belt',
        'Wide',
    ]);
});

const TAG_PLANS = {
    alternatingDays: (sessionIndex) => sessionIndex % 2 === 0,
    alternatingSets: (sessionIndex, setIndex) => (sessionIndex + setIndex) % 2 === 0,
    lastSets: (_, setIndex) => setIndex > 2,
    secondHalf: (sessionIndex) => sessionIndex >= 12,
} satisfies Record<string, SetFunction<boolean>>;

describe.each([
    ['alternatingDays', 'weeklyProgression'],
    ['alternatingSets', 'deloads'],
    ['lastSets', 'ramp'],
    ['secondHalf', 'constant'],
    ['secondHalf', 'weeklyProgression'],
] as const)(
    'simulated training with a tag on %s and %s loads',
    { timeout: 60_000 },
    (tagPlan, loadPlan) => {
        const isHeeled: SetFunction<boolean> = TAG_PLANS[tagPlan];
        const getRate = (scenario: Partial<Scenario>) =>
            getClaimRate(
                {
                    getLoadKg: LOAD_PLANS[loadPlan],
                    getTags: (...indexes) => [isHeeled(...indexes) ? 'Heeled' : 'Flat'],
                    ...scenario,
                },
                (sets) => {
                    const comparison = compareShoes(sets);
                    return comparison.kind === 'compared' && comparison.headline !== null;
                },
            );

        it.each<[string, Partial<Scenario>]>([
            ['no effect', {}],
            ['an effect of load', { loadSlope: 0.5 }],
            ['a drift over time', { getEffect: (index) => (5 * index) / 23 }],
        ])('with %s, claims any of seven measures in at most 1 in 20', (_, scenario) => {
            expect(getRate(scenario)).toBeLessThanOrEqual(0.05);
        });

        it('finds 5 points of balance in at least 80%', () => {
            expect(
                getRate({ getEffect: (...indexes) => (isHeeled(...indexes) ? 5 : 0) }),
            ).toBeGreaterThanOrEqual(0.8);
        });
    },
);
