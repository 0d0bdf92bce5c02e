import { createTestApp, expectOnScreen } from '@solemap/dev/app/testing';
import { screen, userEvent } from '@testing-library/react-native';
import dayjs from 'dayjs';

test('lists the sets of a tag in any letter case, and says which sessions are missing', async () => {
    const app = await createTestApp();
    await app.account.seedSessions(
        ['Heeled', 'Flat', 'Heeled'].map((tag, index) => ({
            sets: [
                {
                    recordedAt: dayjs()
                        .subtract(9 - index, 'day')
                        .toDate(),
                    loadKg: 60,
                    tags: [tag],
                },
            ],
        })),
    );
    await app.launchSignedIn('/tag-comparison?tag=HEELED');

    await expectOnScreen(() => screen.getByRole('heading', { name: '2 sets with Heeled' }));
    expect(screen.getByText('1 with Heeled · 2 without Heeled')).toBeOnTheScreen();

    await userEvent.press(screen.getAllByRole('radio', { name: 'Flat' })[0]);
    await expectOnScreen(() => screen.getByRole('heading', { name: '1 set with Flat' }));
});
