import { describe, expect, it } from 'vitest';

import { shiftDay } from '../calendar';
import type { Focus, SessionSet } from '../contract';
import { createSet } from '../testing/records';
import {
    END_DAY,
    getClaimRate,
    LOAD_PLANS,
    type Scenario,
    START_DAY,
} from '../testing/training-simulation';
import { getFocusProgress, getFocusSpans } from './focus';

const FOCUS: Focus = { exercise: 'squat', measure: 'leftShare', startDay: START_DAY };

const getFinding = (sets: SessionSet[], today = END_DAY, focus = FOCUS) =>
    getFocusProgress(sets, focus, today, 'UTC').finding;

const createDaySet = (dayIndex: number, overrides: Partial<SessionSet> = {}) =>
    createSet(`${shiftDay(START_DAY, dayIndex)}T18:00Z`, overrides);

/** One set every 7 days. */
const createWeeks = (getOverrides: (weekIndex: number) => Partial<SessionSet>, length = 12) =>
    Array.from({ length }, (_, index) => createDaySet(7 * index, getOverrides(index)));

const STEP_SETS = createWeeks((weekIndex) => ({ leftShare: weekIndex < 6 ? 0.56 : 0.52 }));

describe('getFocusProgress', () => {
    it('compares the first two weeks with the last two', () => {
        expect(getFinding(STEP_SETS)).toEqual({
            kind: 'change',
            first: { firstDay: '2026-10-05', lastDay: '2026-10-12', loadKg: 60, value: 0.56 },
            last: { firstDay: '2026-12-14', lastDay: '2026-12-21', loadKg: 60, value: 0.52 },
            difference: expect.closeTo(-0.04, 6),
        });
    });

    it('ignores warm-ups, faulty and excluded sets, other exercises and earlier days', () => {
        const ignoredSets = [
            createDaySet(1, { isWarmup: true }),
            createDaySet(2, { hasSensorFault: true }),
            createDaySet(3, { isExcludedFromTrends: true }),
            createDaySet(4, { exercise: 'deadlift' }),
            createDaySet(5, { leftShare: null }),
            createSet(`${START_DAY}T05:00Z`, { utcOffsetMinutes: -480 }),
        ];

        expect(getFinding([...ignoredSets, ...STEP_SETS])).toEqual(getFinding(STEP_SETS));
    });

    it.each([
        [[], 0, 6, null],
        [[0, 0, 0, 0, 0, 0, 0], 0, 5, null],
        [[0, 2, 4, 7, 9, 11], 12, 3, '2026-10-19'],
        [[0, 3, 7, 10, 14, 17], 18, 1, null],
    ])(
        'after days %j, on day %d, needs %d sessions',
        (dayIndexes, todayIndex, sessionCount, firstCountedDay) => {
            const sets = dayIndexes.map((dayIndex) => createDaySet(dayIndex));

            expect(getFinding(sets, shiftDay(START_DAY, todayIndex))).toEqual({
                kind: 'needsSessions',
                sessionCount,
                firstCountedDay,
            });
        },
    );

    it.each([
        ['identical sets', () => 0.55],
        ['a certain change of 1 point', (weekIndex: number) => (weekIndex < 6 ? 0.55 : 0.54)],
        [
            'a change that was undone',
            (weekIndex: number) => (weekIndex < 2 || weekIndex > 9 ? 0.56 : 0.5),
        ],
    ])('finds no change in %s', (_, getLeftShare) => {
        expect(
            getFinding(createWeeks((weekIndex) => ({ leftShare: getLeftShare(weekIndex) }))).kind,
        ).toBe('noChange');
    });

    it('attributes a drift to time only once lighter sets separate it from the load', () => {
        const sets = createWeeks((index) => ({
            loadKg: 80 + 2.5 * index,
            leftShare: 0.57 - 0.005 * index,
        }));
        const createLightSets = (leftShare: number) =>
            [77, 77, 77].map((dayIndex) => createDaySet(dayIndex, { loadKg: 80, leftShare }));

        expect(getFinding(sets)).toMatchObject({
            kind: 'confounded',
            first: { loadKg: 81.25 },
            last: { loadKg: 106.25 },
        });
        expect(getFinding([...sets, ...createLightSets(0.515)]).kind).toBe('change');
        expect(getFinding([...sets, ...createLightSets(0.57)]).kind).not.toBe('change');
    });

    it('finds a gain in speed that heavier loads hide', () => {
        const sets = [0, 20].flatMap((extraKg) =>
            createWeeks((index) => ({
                loadKg: 80 + index + extraKg,
                meanSpeedMps: 0.7 - extraKg / 100,
            })),
        );

        expect(getFinding(sets, END_DAY, { ...FOCUS, measure: 'speed' })).toMatchObject({
            kind: 'change',
            difference: expect.closeTo(0.1),
        });
    });

    it('says when no set has the measure', () => {
        expect(getFinding(STEP_SETS, END_DAY, { ...FOCUS, measure: 'speed' })).toEqual({
            kind: 'unmeasured',
        });
    });

    it('needs sets at both ends of a long focus', () => {
        const sets = createWeeks((index) => ({ leftShare: index < 26 ? 0.56 : 0.52 }), 52);
        const today = shiftDay(START_DAY, 360);

        expect(getFinding(sets, today).kind).toBe('change');
        expect(getFinding(sets.slice(20), today)).toEqual({ kind: 'noBaseline' });
        expect(getFinding(sets.slice(0, 20), today)).toMatchObject({ sessionCount: 3 });
    });
});

it('getFocusSpans covers 12 weeks at each end', () => {
    expect(getFocusSpans('2017-01-01', '2027-03-25')).toEqual([
        { firstDay: '2017-01-01', lastDay: '2017-03-25' },
        { firstDay: '2027-01-01', lastDay: '2027-03-25' },
    ]);
});

describe.each(Object.entries(LOAD_PLANS))(
    'simulated training with %s loads',
    { timeout: 60_000 },
    (planName, getLoadKg) => {
        const getRate = (scenario: Partial<Scenario>, kind = 'change') =>
            getClaimRate({ getLoadKg, ...scenario }, (sets) => getFinding(sets).kind === kind);

        it.each([0, 0.15, 0.5])(
            'with a load effect of %d points per kg, claims at most 1 in 20',
            (slope) => {
                expect(getRate({ loadSlope: slope })).toBeLessThanOrEqual(0.05);
            },
        );

        it('finds a step of 5 points in at least 80%', () => {
            expect(getRate({ getEffect: (index) => (index < 12 ? 0 : -5) })).toBeGreaterThanOrEqual(
                0.8,
            );
        });

        // A steady drift under steadily rising loads gives the same data as an effect of load alone.
        const expectedKind = planName.endsWith('Progression') ? 'confounded' : 'change';
        it(`reports a drift of 5 points as ${expectedKind} in at least 80%`, () => {
            expect(
                getRate({ getEffect: (index) => (-5 * index) / 23 }, expectedKind),
            ).toBeGreaterThanOrEqual(0.8);
        });
    },
);
