import { expect, it } from 'vitest';

import { getMonthSpan } from '../calendar/months';
import { getPeriod } from '../calendar/periods';
import { createSession, createSet } from '../testing/records';
import { getDaySessions, listSessionSets, restrictSessionsToSpan } from './sessions';
import { getDailyTotals, sumTotals } from './totals';

const TIME_ZONE = 'Europe/Berlin';

const lateSet = createSet('2027-01-31T23:55:00+01:00');
const earlySet = createSet('2027-02-01T00:05:00+01:00', { index: 2, loadKg: 40 });
const midnightSession = createSession([lateSet, earlySet]);

it('splits a session that crosses midnight between its days', () => {
    expect(getDaySessions([midnightSession], '2027-01-31', TIME_ZONE)).toMatchObject([
        { sets: [lateSet], setCount: 1, totalVolumeKg: 300 },
    ]);
    expect(getDaySessions([midnightSession], '2027-02-01', TIME_ZONE)).toMatchObject([
        { sets: [earlySet], setCount: 1, totalVolumeKg: 200, startedAt: earlySet.recordedAt },
    ]);
    expect(getDaySessions([midnightSession], '2027-02-02', TIME_ZONE)).toEqual([]);
});

it('counts each set once across adjacent months, one at exactly midnight too', () => {
    const session = createSession([lateSet, createSet('2027-02-01T00:00:00+01:00'), earlySet]);
    const sessions = ['2027-01', '2027-02'].flatMap((month) =>
        restrictSessionsToSpan([session], getMonthSpan(month), TIME_ZONE),
    );
    expect(sessions.map(({ setCount }) => setCount)).toEqual([1, 2]);
    expect(sumTotals(listSessionSets(sessions))).toEqual({
        setCount: 3,
        repCount: 15,
        volumeKg: 800,
    });
});

it('has seven days in a week in which the clocks change, up to Sunday night', () => {
    const week = getPeriod('week', '2026-10-19');
    const sets = [
        '2026-10-19T00:10:00+02:00',
        '2026-10-25T23:30:00+01:00',
        '2026-10-26T00:10:00+01:00',
    ].map((instant) => createSet(instant));
    expect(getDailyTotals(sets, week, TIME_ZONE).map((day) => day.volumeKg)).toEqual([
        300, 0, 0, 0, 0, 0, 300,
    ]);
});

it('counts the sets and reps of a body-weight set', () => {
    const sets = [createSet('2027-01-04T10:00:00Z', { loadKg: 0, reps: 12 })];
    expect(getDailyTotals(sets, getPeriod('week', '2027-01-04'), TIME_ZONE)[0]).toEqual({
        dayKey: '2027-01-04',
        setCount: 1,
        repCount: 12,
        volumeKg: 0,
    });
});
