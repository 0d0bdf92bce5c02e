import { createTestApp, expectOnScreen } from '@solemap/dev/app/testing';
import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

test('starts Today from zero after a midnight in the background', async () => {
    const app = await createTestApp();
    await app.kiosk.pairAccount(app.account);
    const { setId } = await app.kiosk.postSet({ pattern: 'heel' });
    const { recordedAt } = (await app.account.api.get(`/sets/${setId}?frames=false`)).data;
    await app.launchSignedIn();
    await screen.findByText('More load on the heels');
    const midnightMs = new Date(recordedAt).setHours(24, 0, 0, 0);
    const getNow = jest.spyOn(Date, 'now');
    const resumeAppAt = (timeMs: number) => {
        act(() => focusManager.setFocused(false));
        getNow.mockReturnValue(timeMs);
        act(() => focusManager.setFocused(true));
    };

    resumeAppAt(midnightMs - 60_000);
    await expectOnScreen(() => screen.getByLabelText(/^Volume: 300\skg/));

    resumeAppAt(midnightMs + 60_000);
    await expectOnScreen(() => screen.getByLabelText(/^Volume: 0\skg/));
    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
    getNow.mockRestore();
});
