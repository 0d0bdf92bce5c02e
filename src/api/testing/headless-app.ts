import { createTestApp, startFakeGateway } from '@solemap/dev/app/testing';

import { initializeApp } from '@/initialize-app';

import { authenticateUser } from '../accounts';
import { startAuthSession } from '../auth-session';

/** A well-formed id that no record has. */
export const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

let uninitializeApp: (() => void) | undefined;
afterEach(() => uninitializeApp?.());

export const signInAs = async ({ email, password }: { email: string; password: string }) =>
    startAuthSession(await authenticateUser({ email, password }));

/** The app's data layer with no screen, signed in, behind a fake gateway. */
export const startHeadlessApp = async () => {
    const app = await createTestApp();
    const gateway = await startFakeGateway(app.services);
    uninitializeApp = initializeApp(app.services);
    await signInAs(app.account);
    return { ...app, gateway, expireAccessToken: () => app.server.clock.advanceTime(16 * 60_000) };
};
