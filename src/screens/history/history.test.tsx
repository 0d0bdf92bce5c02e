import { createTestApp, expectOnScreen, pressButton } from '@solemap/dev/app/testing';
import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';

import * as recordApi from '@/api/records';

test("deletes a session through a screen reader's action and the confirm step", async () => {
    const app = await createTestApp();
    await app.account.seedSessions([
        { sets: [{ recordedAt: new Date(2024, 5, 10, 18), loadKg: 60 }] },
    ]);
    await app.launchSignedIn('/history?day=2024-06-01');

    await userEvent.press(await screen.findByRole('button', { name: /10 June 2024 · 1 set$/ }));
    await expectOnScreen(() => screen.getByRole('button', { name: /10 June/, selected: true }));
    const row = screen.getByRole('button', { name: /^Squat · 1 set · 300\skg · 18:00/ });
    expect(row).toHaveProp('accessibilityActions', [{ name: 'delete', label: 'Delete session' }]);

    await fireEventAsync(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    await userEvent.press(await screen.findByRole('button', { name: 'Delete' }));

    await expectOnScreen(() => screen.getByText('No workouts in this month'));
    expect((await app.account.api.get('/sets')).data.sets).toHaveLength(0);
});

test('drops a session when only the response to its deletion is lost', async () => {
    const { account, launchSignedIn } = await createTestApp();
    await account.seedSessions([{ sets: [{ recordedAt: new Date(2024, 5, 10, 18), loadKg: 60 }] }]);
    jest.spyOn(recordApi, 'deleteSession').mockImplementationOnce(async (sessionId) => {
        await account.api.delete(`/sessions/${sessionId}`);
        throw new Error('DELETE /sessions/:id timed out');
    });
    await launchSignedIn('/history?day=2024-06-10');

    await pressButton(/^Delete.*Squat/);
    await pressButton('Delete');

    await expectOnScreen(() =>
        screen.getByText('No workouts in this month', { includeHiddenElements: true }),
    );
});

test('names a session after the corrected exercise of its set', async () => {
    const { account, launchSignedIn } = await createTestApp();
    const [{ sets }] = await account.seedSessions([
        { mode: 'squat', sets: [{ recordedAt: new Date(2024, 5, 10, 18), loadKg: 60 }] },
    ]);
    await account.api.patch(`/sets/${sets[0].id}`, { exercise: 'deadlift' });

    await launchSignedIn('/history?day=2024-06-10');
    await pressButton(/^Deadlift · 1 set/);

    await expectOnScreen(() => screen.getByRole('heading', { name: 'Deadlift' }));
});
