import {
    createTestApp,
    expectOnScreen,
    FAULTS,
    freezeDate,
    pressButton,
    startFakeGateway,
} from '@solemap/dev/app/testing';
import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { accountStorage } from '@/storage';

const SYSTEM_OPTIONS = new Intl.DateTimeFormat().resolvedOptions();

/** As in Hermes, only `Intl` reports the new zone, and `Date` keeps the one that it started in. */
const changeTimeZone = (timeZone: string) => {
    act(() => focusManager.setFocused(false));
    jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({
        ...SYSTEM_OPTIONS,
        timeZone,
    });
    act(() => focusManager.setFocused(true));
};

const scanKiosk = async (instant: string, timeZone: string) => {
    freezeDate();
    jest.setSystemTime(new Date(instant));
    const app = await createTestApp();
    const gateway = await startFakeGateway(app.services);
    app.server.clock.setTime(instant);
    changeTimeZone(timeZone);
    await app.launchSignedIn(`/pair/${(await app.kiosk.createNonce()).nonce}`);
    await pressButton(/^Link/);
    await waitFor(() => expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled());
    const { pairing } = (await app.account.api.get('/pairings/active')).data;
    await app.account.api.patch(`/pairings/${pairing.id}`, { mode: 'squat', loadKg: 60 });
    await app.launch();
    await screen.findByText(/^Linked to/);
    return { ...app, gateway };
};

afterEach(() => {
    jest.useRealTimers();
    jest.mocked(Intl.DateTimeFormat.prototype.resolvedOptions).mockRestore();
});

test('counts a set as today after a change of zone with the app in memory', async () => {
    const { account, kiosk } = await scanKiosk('2026-03-01T03:00:00Z', 'Europe/London');
    await expectOnScreen(() => screen.getByRole('button', { name: /1 March · Today/ }));

    changeTimeZone('America/Los_Angeles');
    await waitFor(() => expect(accountStorage.getNumber('utcOffsetMinutes')).toBe(-480));
    await kiosk.postSet();

    await expectOnScreen(() => screen.getByRole('button', { name: /28 February · Today · 1 set/ }));
    expect(screen.getByLabelText(/^Volume: 300\skg/)).toBeOnTheScreen();
    expect((await account.api.get('/sets')).data.sets[0].utcOffsetMinutes).toBe(-480);
});

test("keeps New York's 31 December in December in Seoul, offline too", async () => {
    const { gateway, kiosk, launch } = await scanKiosk('2026-01-01T01:30:00Z', 'America/New_York');
    await kiosk.postSet();
    await expectOnScreen(() => screen.getByLabelText(/^Volume: 300\skg/));

    gateway.injectFault(FAULTS.reset);
    changeTimeZone('Asia/Seoul');
    await launch('/history?day=2025-12-31');

    await expectOnScreen(() =>
        screen.getByRole('button', { name: /^Squat · 1 set · 300\skg · 20:/ }),
    );
});
