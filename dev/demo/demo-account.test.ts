import {
    compareTags,
    getCoveringRange,
    getDayKey,
    getFocusProgress,
    getSystemTimeZone,
    getTrailingMonths,
    listSessionSets,
} from '@solemap/core';
import { createServices } from '@solemap/server/services';
import { expect, it } from 'vitest';

import { FakeClock } from '../fake-clock';
import { createInMemoryStorage } from '../in-memory/storage';
import { DEMO_LOGIN, seedDemoAccount } from './demo-account';

// The plan depends on the weekday, the length of the three months, and whether today has a session.
it.each([
    '2027-01-04T00:30',
    '2027-03-02T20:00',
    '2027-05-05T12:00',
    '2027-07-01T00:30',
    '2027-09-17T09:00',
    '2027-10-30T23:30',
    '2028-03-05T12:00',
])(
    'has a change of its focus and a difference between its shoes at %s',
    async (time) => {
        const now = new Date(time);
        const storage = createInMemoryStorage();
        await seedDemoAccount(storage, now);

        const timeZone = getSystemTimeZone();
        const today = getDayKey(now.getTime(), timeZone);
        const user = (await storage.repositories.users.findUserByEmail(DEMO_LOGIN.email))!;
        const { records } = createServices({ ...storage, clock: new FakeClock(now), mailer: null });
        const sets = listSessionSets(
            await records.listSessions(user.id, getCoveringRange(getTrailingMonths(today, 3))),
        );

        expect(getFocusProgress(sets, user.focus!, today, timeZone).finding).toMatchObject({
            kind: 'change',
            difference: expect.toSatisfy((difference) => difference < -0.03),
        });
        expect(
            compareTags(sets, { exercise: 'squat', tag: 'Heeled', otherTag: 'Flat' }, timeZone),
        ).toMatchObject({
            headline: {
                measure: 'heel',
                means: expect.toSatisfy(([heeled, flat]) => heeled - flat > 0.06),
            },
        });
        const squats = sets.filter(({ exercise }) => exercise === 'squat');
        expect(squats.every(({ meanSpeedMps }) => meanSpeedMps! > 0.3 && meanSpeedMps! < 1)).toBe(
            true,
        );
    },
    60_000,
);
