import { createTestApp, expectOnScreen, freezeDate } from '@solemap/dev/app/testing';
import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';

beforeEach(() => void freezeDate());
afterEach(() => void jest.useRealTimers());

test("shows the month's totals, and opens the day of a bar", async () => {
    const app = await createTestApp();
    await app.account.seedSessions([{ sets: [{ recordedAt: new Date(), loadKg: 60 }] }]);
    await app.launchSignedIn('/reports');

    await userEvent.press(await screen.findByRole('radio', { name: 'Month' }));
    await expectOnScreen(() => screen.getByLabelText(/^Volume: 300\skg$/));
    await fireEventAsync(screen.getByLabelText(/^Volume per day/), 'layout', {
        nativeEvent: { layout: { width: 300 } },
    });
    await userEvent.press(await screen.findByRole('button', { name: /: 300\skg$/ }));

    await expectOnScreen(() => screen.getByRole('button', { name: /^Squat · 1 set/ }));
});
