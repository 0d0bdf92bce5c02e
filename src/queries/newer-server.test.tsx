import { createTestApp, expectOnScreen, startFakeGateway } from '@solemap/dev/app/testing';
import { screen } from '@testing-library/react-native';

const NEWER_VALUES: Record<string, unknown> = {
    exercise: 'lunge',
    mode: 'circuit',
    flags: ['newFlag', 'heelDominant'],
    zoneSource: 'camera',
    endReason: 'maintenance',
    focus: { exercise: 'squat', measure: 'power', startDay: '2026-01-01' },
};

const replaceValue = (key: string, value: unknown) => {
    if (key in NEWER_VALUES) return NEWER_VALUES[key];
    const isObject = value && typeof value === 'object' && !Array.isArray(value);
    return isObject ? { ...value, newField: 1 } : value;
};

test('shows and counts a set whose exercise, mode, flag and fields are unknown', async () => {
    const { account, kiosk, services, launch, launchSignedIn } = await createTestApp();
    const pairing = await kiosk.pairAccount(account);
    const { setId, sessionId } = await kiosk.postSet({ pattern: 'heel' });
    (await startFakeGateway(services)).injectFault(async (response, forward) => {
        const { method, url } = response.req;
        if (method !== 'GET' || url!.endsWith('/frames')) return forward();
        const result = await account.api.get(url!).catch(() => null);
        response
            .writeHead(result?.status ?? 502)
            .end(result?.data && JSON.stringify(result.data, replaceValue));
    });

    await launchSignedIn();
    await expectOnScreen(() => screen.getByLabelText(/^Volume: 300\skg/));
    await expectOnScreen(() => screen.getByText(/· Other exercise ·/));
    expect(screen.getByText('More load on the heels')).toBeOnTheScreen();

    await launch(`/sets/${setId}`);
    await expectOnScreen(() => screen.getByRole('button', { name: 'Play' }));
    await screen.findAllByText(/Descent/);

    await launch(`/sessions/${sessionId}`);
    await expectOnScreen(() => screen.getByRole('heading', { name: 'Other exercise' }));

    await launch('/reports');
    await expectOnScreen(() => screen.getByText('No squats in this range'));

    await launch('/live');
    await expectOnScreen(() => screen.getByRole('button', { name: 'End session' }));
    await account.api.delete(`/pairings/${pairing.id}`);
    await launch('/live');
    await expectOnScreen(() => screen.getByText(/^The link to the kiosk has ended/));

    expect(services.crashReporter.recordError).not.toHaveBeenCalled();
});
