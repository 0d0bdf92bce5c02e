import { createTestApp, expectOnScreen, freezeDate } from '@solemap/dev/app/testing';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import dayjs from 'dayjs';

beforeEach(() => void freezeDate());
afterEach(() => void jest.useRealTimers());

test('names the load at which a share moves, and lets a screen reader open a set', async () => {
    const app = await createTestApp();
    await app.account.seedSessions(
        [40, 30, 20].map((dayCount) => ({
            sets: [20, 60, 80].map((loadKg, index) => ({
                recordedAt: dayjs().subtract(dayCount, 'day').add(index, 'minute').toDate(),
                loadKg,
                reps: dayCount / 10,
                isWarmup: loadKg === 20,
                pattern: loadKg === 80 ? 'forefoot' : 'even',
            })),
        })),
    );
    await app.launchSignedIn('/reports');
    const chart = await screen.findByRole('img', { name: /^Toe share over time: 6 sets/ });
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
    const points = screen.getByTestId('trend-points', { includeHiddenElements: true });
    expect(points.props.d.match(/M/g)).toHaveLength(6);

    await userEvent.press(screen.getByRole('button', { name: /Choose another chart/ }));
    await userEvent.press(await screen.findByRole('radio', { name: /Toe share by load/ }));
    await expectOnScreen(() => screen.getByRole('img', { name: /^Toe share by load/ }));
    await expectOnScreen(() => screen.getByText(/^Toe share averaged \d+% below 80 kg/));

    const selection = screen.getByRole('adjustable', { name: 'Selected set' });
    fireEvent(selection, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
    await userEvent.press(screen.getByRole('button', { name: 'Previous point' }));
    expect(selection).toHaveAccessibilityValue({ text: /80\skg ×\s4.*4 of 6/ });

    await userEvent.press(screen.getByRole('button', { name: /80 kg × 4/ }));
    await expectOnScreen(() => screen.getByRole('heading', { name: '80 kg × 4' }));
});
