import { createTestApp, expectOnScreen } from '@solemap/dev/app/testing';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

test('draws a set, narrows it to a rep, seeks by screen reader and plays', async () => {
    const app = await createTestApp();
    await app.kiosk.pairAccount(app.account);
    const { setId } = await app.kiosk.postSet({ pattern: 'forefoot', seed: 1 });
    await app.launchSignedIn(`/sets/${setId}`);

    await expectOnScreen(() => screen.getByRole('heading', { name: 'More load on the forefoot' }));
    fireEvent(await screen.findByLabelText(/^Zone shares over/), 'layout', {
        nativeEvent: { layout: { width: 320 } },
    });
    await expectOnScreen(() =>
        screen.getByTestId('zone-line-toe', { includeHiddenElements: true }),
    );

    await userEvent.press(screen.getByRole('radio', { name: 'Rep 2' }));
    await expectOnScreen(() => screen.getByText('Rep 2 · Bottom'));

    fireEvent(
        screen.getByRole('adjustable', { name: 'Playback position' }),
        'accessibilityAction',
        {
            nativeEvent: { actionName: 'increment' },
        },
    );
    await expectOnScreen(() => screen.getByText('Rep 2 · Ascent'));

    await userEvent.press(screen.getByRole('button', { name: 'Play' }));
    await expectOnScreen(() => screen.getByText('Average of rep 2'));
});
