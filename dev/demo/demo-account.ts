import type { Storage } from '@solemap/server/dependencies';
import { createServices } from '@solemap/server/services';

import { FakeClock } from '../fake-clock';
import { LOOPBACK_HOST } from '../server/addresses';
import { seedSessions } from './seed-sessions';
import { getDemoFocus, planDemoSessions } from './training-plan';

export const DEMO_LOGIN = { email: 'demo@solemap.test', password: 'solemap-demo' };

/** Creates the demo account with its history up to `now`. Returns `false` if it already exists. */
export const seedDemoAccount = async (storage: Storage, now: Date): Promise<boolean> => {
    if (await storage.repositories.users.findUserByEmail(DEMO_LOGIN.email)) return false;

    const sessions = planDemoSessions(now);
    const clock = new FakeClock(sessions[0].sets[0].recordedAt);
    const { accounts } = createServices({ ...storage, clock, mailer: null });
    const { user } = await accounts.signUp(
        { ...DEMO_LOGIN, displayName: 'Demo lifter' },
        LOOPBACK_HOST,
    );
    await accounts.updateUser(user.id, { bodyWeightKg: 78, focus: getDemoFocus(now) });
    await seedSessions(storage, DEMO_LOGIN.email, sessions);
    return true;
};
