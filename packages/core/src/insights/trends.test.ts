import { expect, it } from 'vitest';

import { createSet } from '../testing/records';
import { getMeansByDay, getMeansByLoad, getShareTrend, getTopLoadTrend } from './trends';

const sets = [
    createSet('2027-01-06T10:00:00Z', { id: 'third', loadKg: 60, leftShare: 0.25 }),
    createSet('2027-01-06T10:05:00Z', { id: 'empty', loadKg: 50, leftShare: null }),
    createSet('2027-01-04T10:00:00Z', { id: 'warmup', loadKg: 100, isWarmup: true }),
    createSet('2027-01-04T10:05:00Z', { id: 'first', loadKg: 80, leftShare: 0.75 }),
    createSet('2027-01-04T10:10:00Z', { id: 'second', loadKg: 60, leftShare: 0.5 }),
    createSet('2027-01-04T10:20:00Z', { id: 'deadlift', loadKg: 120, exercise: 'deadlift' }),
];
const points = getShareTrend(sets, 'squat', 'leftShare', 'UTC');

it("lists an exercise's measured work sets, oldest first", () => {
    expect(points.map((point) => point.setId)).toEqual(['first', 'second', 'third']);
});

it("takes each day's heaviest work set as its top load", () => {
    expect(getTopLoadTrend(sets, 'squat', 'UTC')).toMatchObject([
        { setId: 'first', value: 80 },
        { setId: 'third', value: 60 },
    ]);
});

it('averages by day and by load', () => {
    expect(getMeansByDay(points).map((mean) => mean.value)).toEqual([0.625, 0.25]);
    expect(getMeansByLoad(points)).toMatchObject([
        { loadKg: 60, value: 0.375 },
        { loadKg: 80, value: 0.75 },
    ]);
});

it('pools nearby loads into one mean', () => {
    const listMeanLoads = (loadsKg: number[]) => {
        const loadSets = loadsKg.map((loadKg) => createSet('2027-01-04T10:00:00Z', { loadKg }));
        return getMeansByLoad(getShareTrend(loadSets, 'squat', 'toe', 'UTC')).map(
            (mean) => mean.loadKg,
        );
    };

    expect(listMeanLoads([100, 20, 60, 65, 95])).toEqual([20, 62.5, 97.5]);
    expect(listMeanLoads([60, 60])).toEqual([60]);
    expect(listMeanLoads([])).toEqual([]);
});

it('omits faulty and excluded sets, and the edges of estimated zones', () => {
    const mixedSets = [
        createSet('2027-01-04T10:00:00Z', { id: 'measured' }),
        createSet('2027-01-05T10:00:00Z', { id: 'estimated', zoneSource: 'estimated' }),
        createSet('2027-01-06T10:00:00Z', { id: 'faulty', hasSensorFault: true }),
        createSet('2027-01-07T10:00:00Z', { id: 'excluded', isExcludedFromTrends: true }),
    ];
    const expectedPoints = [{ setId: 'measured' }, { setId: 'estimated' }];

    expect(getTopLoadTrend(mixedSets, 'squat', 'UTC')).toMatchObject(expectedPoints);
    expect(getShareTrend(mixedSets, 'squat', 'heel', 'UTC')).toMatchObject(expectedPoints);
    expect(getShareTrend(mixedSets, 'squat', 'inner', 'UTC')).toMatchObject([
        { setId: 'measured' },
    ]);
});
