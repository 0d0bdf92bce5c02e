import { createTestApp } from '@solemap/dev/app/testing';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

test('draws a set, narrows it to a rep, seeks by screen reader and plays', async () => {
    const app = await createTestApp();
    await app.kiosk.pairAccount(app.account);
    const { setId } = await app.kiosk.postSet({ pattern: 'forefoot', seed: 1 });
    await app.launchSignedIn(`/sets/${setId}`);

    expect(
        await screen.findByRole('heading', { name: 'More load on the forefoot' }),
    ).toBeOnTheScreen();
    fireEvent(await screen.findByLabelText(/^Zone shares over/), 'layout', {
        nativeEvent: { layout: { width: 320 } },
    });
    expect(
        await screen.findByTestId('zone-line-toe', { includeHiddenElements: true }),
    ).toBeOnTheScreen();

    await userEvent.press(screen.getByRole('radio', { name: 'Rep 2' }));
    expect(await screen.findByText('Rep 2 · Bottom')).toBeOnTheScreen();

    fireEvent(
        screen.getByRole('adjustable', { name: 'Playback position' }),
        'accessibilityAction',
        {
            nativeEvent: { actionName: 'increment' },
        },
    );
    expect(await screen.findByText('Rep 2 · Ascent')).toBeOnTheScreen();

    await userEvent.press(screen.getByRole('button', { name: 'Play' }));
    expect(await screen.findByText('Average of rep 2')).toBeOnTheScreen();
});
