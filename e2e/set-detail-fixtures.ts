import type { SetSummary } from '@solemap/core';

import type { SeedSession } from '../dev/demo/seed-sessions';
import { test as baseTest, expect } from './support';

type SeedSet = SeedSession['sets'][number];

export const DEFAULT_SET = { recordedAt: '2027-01-07T18:20:00Z', loadKg: 60, reps: 5, seed: 1 };

export const test = baseTest.extend<{
    /** Stores a session of one set, and opens that set. */
    openSet: (set?: Partial<SeedSet>, session?: Omit<SeedSession, 'sets'>) => Promise<SetSummary>;
}>({
    openSet: ({ account, app, page }, use) =>
        use(async (set, session) => {
            const [{ sets }] = await account.seedSessions([
                { ...session, sets: [{ ...DEFAULT_SET, ...set }] },
            ]);
            await app.launchSignedIn(account, `/sets/${sets[0].id}`);
            await expect(page.getByTestId('soles-card')).toBeVisible();
            return (await account.api.get(`/sets/${sets[0].id}`)).data;
        }),
});
