import { describe, expect, it } from 'vitest';

import { createRandom } from '../../../../dev/sets/random';
import { LANGUAGES } from '../contract';
import { createSession, createSet } from '../testing/records';
import { createFormatters } from './formatters';
import { summarizeSession } from './session-summary';
import { createTranslator } from './translator';

const createWording = (language = 'en', unit = 'kg') => {
    const t = createTranslator(language);
    const settings = { locale: language, unit, today: '2027-01-07', timeZone: 'UTC' };
    return { t, format: createFormatters({ ...settings, t, uses24hourClock: true }) };
};
const ENGLISH = createWording();

/** A number stands for a work set with that left share in percent. */
const createVisit = (sets, day = '2027-01-07') =>
    createSession(
        sets.map((set, index) =>
            createSet(new Date(Date.parse(`${day}T18:00Z`) + index * 60_000).toISOString(), {
                index: index + 1,
                ...(typeof set === 'number' ? { leftShare: set / 100 } : set),
            }),
        ),
    );

const summarize = (sets, earlierSessions = [], wording = ENGLISH) =>
    JSON.parse(
        JSON.stringify(summarizeSession(createVisit(sets), earlierSessions, wording)).replaceAll(
            '\u00a0',
            ' ',
        ),
    );

const withZones = (zones) => ({ meanShares: zones, leftMeanShares: zones, rightMeanShares: zones });
const withHeel = (heel) => withZones({ toe: 0.8 - heel, heel, inner: 0.1, outer: 0.1 });
const INNER_ZONES = withZones({ toe: 0.25, heel: 0.3, inner: 0.4, outer: 0.05 });
const REP_DRIFT = {
    repChanges: [
        {
            metric: 'leftShare',
            direction: 'increase',
            first: { repIndex: 1, value: 0.46 },
            last: { repIndex: 5, value: 0.56 },
            repCount: 5,
        },
    ],
};
const EVEN = 'Close to even on both feet';

describe('the finding', () => {
    // prettier-ignore
    it.each([
        [[56, 55, 54, 52, 51], 'Closer to even by the last set', 'Left / right: 56 / 44 in set 1, and 51 / 49 in set 5'],
        [[50, 47, 44], 'More on the right by the last set', 'Left / right: 50 / 50 in set 1, and 44 / 56 in set 3'],
        [[70, 67, 64], 'Less on the left by the last set', 'Left / right: 70 / 30 in set 1, and 64 / 36 in set 3'],
        [[44, 56], 'More on the left by the last set', 'Left / right: 44 / 56 in set 1, and 56 / 44 in set 2'],
        [[49, 50, 51, 52], EVEN, 'Left / right: 51 / 49 on average over 4 sets'],
        [[58, 42, 57, 43, 50], 'Balance varied from set to set', 'Left / right: from 42 / 58 to 58 / 42'],
        [[38, 30, 42, 34], 'More load on the right foot', 'Left / right: 36 / 64 on average over 4 sets'],
        [[60], 'More load on the left foot', 'Left / right: 60 / 40, from one set'],
        [[0.2, 0.2].map(withHeel), 'More load on the forefoot', 'Toe share: 60% on average over 2 sets'],
        [[0.38, 0.45, 0.52].map(withHeel), 'More on the heels by the last set', 'Heel share: 38% in set 1, and 52% in set 3'],
        [[REP_DRIFT, 50, REP_DRIFT], 'More on the left with each rep', 'In 2 of 3 sets'],
        [[REP_DRIFT], 'More on the left with each rep', 'Left share rose from 46% to 56% over 5 reps'],
        [[REP_DRIFT, 50, 50], EVEN, 'Left / right: 50 / 50 on average over 3 sets'],
    ])('of case %# is worded with its side and numbers', (sets, headline, detail) => {
        expect(summarize(sets)).toMatchObject([{ headline, detail }]);
    });

    it('names no edge if the zones of a set are estimated', () => {
        const estimatedSet = { ...INNER_ZONES, zoneSource: 'estimated' };
        expect(summarize([INNER_ZONES, INNER_ZONES])[0].headline).toMatch(/inner edge/);
        expect(summarize([INNER_ZONES, estimatedSet])[0].headline).toBe(EVEN);
    });

    it.each([
        { hasSensorFault: true },
        { isExcludedFromTrends: true },
        { reps: 1, missedRepCount: 1 },
        { leftShare: null },
    ])('skips warm-ups and a set with %o, which keeps its number', (fields) => {
        const [{ headline, chart }] = summarize([
            { leftShare: 0.7, isWarmup: true },
            50,
            { leftShare: 0.9, ...fields },
            51,
        ]);
        expect(headline).toBe(EVEN);
        expect(chart.summary).toBe('Set 1: Left 50% · Right 50%. Set 3: Left 51% · Right 49%');
    });

    it.each([
        [{ hasSensorFault: true }, 'A sensor was not working'],
        [{ isExcludedFromTrends: true }, 'No set to describe'],
    ])('is absent if each work set has %o', (fields, headline) => {
        expect(summarize([{ isWarmup: true }, { leftShare: 0.9, ...fields }])).toMatchObject([
            { overline: '', headline, chart: null, visits: [] },
        ]);
    });

    it('describes a session of warm-ups without a comparison', () => {
        const earlierSessions = [createVisit([50], '2027-01-04')];
        expect(summarize([{ leftShare: 0.6, isWarmup: true }], earlierSessions)).toMatchObject([
            {
                overline: 'Warm-ups only',
                headline: 'More load on the left foot',
                visits: [{ label: 'Today · 60 kg' }],
                comparison: 'Warm-ups are not compared with the last visit',
            },
        ]);
    });

    it('is separate for each exercise', () => {
        const deadlift = { exercise: 'deadlift', leftShare: 0.4 };
        const earlierSessions = [
            createVisit([60], '2027-01-05'),
            createVisit([deadlift], '2027-01-02'),
        ];
        expect(summarize([60, deadlift, 60, deadlift], earlierSessions)).toMatchObject([
            {
                overline: 'Squat',
                headline: 'More load on the left foot',
                comparison: 'No clear change since Jan 5',
            },
            {
                overline: 'Deadlift',
                headline: 'More load on the right foot',
                comparison: 'No clear change since Jan 2',
            },
        ]);
    });
});

describe('the last visit', () => {
    it('is the latest earlier session with a describable work set, in all its parts', () => {
        const lastVisit = createVisit([{ loadKg: 57.5 }, { leftShare: 0.54 }], '2027-01-02');
        const [{ visits }] = summarize(
            [50],
            [
                createVisit([70], '2027-01-09'),
                createVisit([50]),
                createVisit([{ isWarmup: true }, { hasSensorFault: true }], '2027-01-05'),
                ...lastVisit.sets.map((set) => ({ ...lastVisit, sets: [set] })),
                createVisit([30], '2026-12-30'),
            ],
        );
        expect(visits[0]).toMatchObject({
            label: 'Last time · 57.5–60 kg',
            distribution: { leftShare: 0.52 },
        });
    });

    // prettier-ignore
    it.each([
        [[50, 50], '2027-01-04', 'More on the left than last time. Left / right: 58 / 42, against 50 / 50 on Jan 4'],
        [[54, 54], '2026-10-15', 'No clear change since Oct 15, 2026'],
        [[54, 54], '2026-10-14', 'No visit to compare with in the 12 weeks before'],
        [[{ loadKg: 40 }], '2027-01-04', 'Not compared with Jan 4: the loads are too far apart'],
    ])('of %j on %s reads "%s"', (sets, day, expected) => {
        expect(summarize([58, 58], [createVisit(sets, day)])[0].comparison).toBe(expected);
    });
});

describe('with a noise of 1.5 points between sets and between days', () => {
    const RUN_COUNT = 500;

    const simulate = (means, lastMeans = means) => {
        const random = createRandom(1);
        const addNoise = (values) => {
            const dayOffset = random.drawGaussian(1.5);
            return values.map((value) => value + dayOffset + random.drawGaussian(1.5));
        };
        const summaries = Array.from({ length: RUN_COUNT }, () =>
            JSON.stringify(
                summarize(addNoise(means), [createVisit(addNoise(lastMeans), '2027-01-04')]),
            ),
        );
        return (pattern) => summaries.filter((text) => pattern.test(text)).length / RUN_COUNT;
    };

    it.each([1, 2, 3, 5, 12])('at most 5% of sessions of %i sets claim a change', (setCount) => {
        const getRate = simulate(Array(setCount).fill(50));
        expect(getRate(/by the last set|varied/)).toBeLessThanOrEqual(0.05);
        expect(getRate(/than last time/)).toBeLessThanOrEqual(0.05);
    });

    it('at least 80% find a change of 8 points', () => {
        expect(simulate([50, 52, 54, 56, 58])(/More on the left by/)).toBeGreaterThan(0.8);
        expect(
            simulate(Array(5).fill(42), Array(5).fill(50))(/More on the right than/),
        ).toBeGreaterThan(0.8);
    });
});

it('draws left above even and 60 sets inside the chart, with at most 8 numbers', () => {
    const [{ chart }] = summarize(Array.from({ length: 60 }, (_, index) => 100 - index));
    expect(chart.dots).toHaveLength(60);
    expect(chart.dots[0].y).toBe(8);
    expect(chart.dots[50].y).toBeCloseTo(chart.evenY);
    expect(chart.dots[59].y).toBeLessThan(88);
    expect(chart.dots[59].x).toBeLessThan(1);
    expect(chart.labels.map(({ text }) => text).join()).toBe(
        'Left 100,50 / 50,67 Right,1,9,17,25,33,41,49,57',
    );
});

it.each(LANGUAGES)('leaves no key or placeholder in %s', (language) => {
    const wording = createWording(language, 'lb');
    const text = JSON.stringify(
        [[56, 53, 50], [58, 42, 57, 50], [60], [60, 60], [REP_DRIFT, REP_DRIFT]].map((sets) =>
            summarize(sets, [createVisit([50], '2027-01-04')], wording),
        ),
    );
    expect(text).toMatch(/132[.,]3 lb/);
    expect(text).not.toMatch(/summary\.|\{\{/);
});
