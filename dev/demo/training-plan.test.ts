import { getDayKey, getMean, getSystemTimeZone } from '@solemap/core';
import { expect, it } from 'vitest';

import { planDemoSessions } from './training-plan';

const sessions = planDemoSessions(new Date(2027, 0, 7, 12));

it.each([
    [12, '2027-01-07'],
    [0, '2027-01-06'],
])('at hour %d plans up to %s, and nothing in the future', (hour, expectedLastDay) => {
    const now = new Date(2027, 0, 7, hour, 30);
    const times = planDemoSessions(now).flatMap(({ sets }) =>
        sets.map((set) => new Date(set.recordedAt).getTime()),
    );
    expect(getDayKey(Math.min(...times), getSystemTimeZone())).toMatch(/^2026-10/);
    expect(getDayKey(Math.max(...times), getSystemTimeZone())).toBe(expectedLastDay);
    expect(Math.max(...times)).toBeLessThan(now.getTime());
});

it('has every mode, a note on each PT session and body-weight sessions', () => {
    expect(new Set(sessions.map(({ mode }) => mode)).size).toBe(3);
    expect(sessions.every(({ mode, coachNote }) => (mode === 'pt') === Boolean(coachNote))).toBe(
        true,
    );
    expect(sessions.some(({ sets }) => sets.every(({ loadKg }) => loadKg === 0))).toBe(true);
});

it("moves a squat's load to the toes with weight, and less so over the weeks", () => {
    const squats = sessions.filter(({ mode }) => mode === 'squat');
    const getToeShare = (subset: typeof squats, setIndex: number) =>
        getMean(subset.map(({ sets }) => sets.at(setIndex)?.profile?.shares?.toe ?? NaN));
    const earlyTopShare = getToeShare(squats.slice(0, 3), -1);
    expect(earlyTopShare - getToeShare(squats.slice(0, 3), 0)).toBeGreaterThan(0.1);
    expect(earlyTopShare - getToeShare(squats.slice(-3), -1)).toBeGreaterThan(0.1);
});
