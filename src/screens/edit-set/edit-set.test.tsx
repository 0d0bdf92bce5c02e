import {
    createTestApp,
    expectOnScreen,
    fillFields,
    freezeDate,
    pressButton,
    selectOption,
    startFakeGateway,
} from '@solemap/dev/app/testing';
import { screen, userEvent } from '@testing-library/react-native';

import * as recordApi from '@/api/records';

beforeEach(() => void freezeDate());
afterEach(() => void jest.useRealTimers());

const launchEditSet = async (unit = 'kg') => {
    const app = await createTestApp();
    await app.account.api.patch('/me', { unit });
    const [{ sets }] = await app.account.seedSessions([
        { sets: [{ recordedAt: new Date(), loadKg: 60 }] },
    ]);
    const setId = sets[0].id;
    const gateway = await startFakeGateway(app.services);
    await app.launchSignedIn(`/sets/${setId}/edit`);
    await screen.findByText(new RegExp(`^Volume of this set: .* ${unit}`));
    const fetchSet = async () => (await app.account.api.get(`/sets/${setId}?frames=false`)).data;
    return { fetchSet, gateway, setId };
};

test('saves the load, exercise and warm-up, and the totals follow', async () => {
    const { fetchSet } = await launchEditSet();

    await fillFields({ Load: '501' });
    await pressButton('Save');
    await expectOnScreen(() => screen.getByText('Enter a value from 0 to 500 kg.'));

    await fillFields({ Load: '62,5' });
    await selectOption('Deadlift');
    await selectOption('Warm-up');
    await pressButton('Save');

    await expectOnScreen(() => screen.getByLabelText('Volume: 312.5 kg'));
    expect(await fetchSet()).toMatchObject({ loadKg: 62.5, exercise: 'deadlift', isWarmup: true });
});

test.each([
    ['left as it is', undefined],
    ['typed again', '132.3'],
])('keeps exactly 60 kg when its value in pounds is %s', async (_, text) => {
    const { fetchSet } = await launchEditSet('lb');
    expect(screen.getByLabelText('Load')).toHaveDisplayValue('132.3');

    if (text) await fillFields({ Load: text });
    await pressButton('Save');

    await expectOnScreen(() => screen.getByRole('heading', { name: 'Home' }));
    expect((await fetchSet()).loadKg).toBe(60);
});

test('keeps the typed load after a failed save, and asks before discarding it', async () => {
    await launchEditSet();
    await fillFields({ Load: '70' });
    jest.spyOn(recordApi, 'updateSet').mockRejectedValueOnce(new Error('PATCH /sets/:id failed'));

    await pressButton('Save');

    await expectOnScreen(() => screen.getByRole('alert'));
    expect(screen.getByLabelText('Load')).toHaveDisplayValue('70');
    await pressButton('Back');
    await expectOnScreen(() => screen.getByText('Discard your changes?'));
});

const toggleReps = async (...repIndexes: number[]) => {
    for (const repIndex of repIndexes) {
        await userEvent.press(screen.getByRole('checkbox', { name: `Rep ${repIndex}` }));
    }
};

test('corrects the rep count reversibly, and leaves the set out of trends', async () => {
    const { fetchSet } = await launchEditSet();

    await toggleReps(5, 2, 1, 2);
    await pressButton('Add a missed rep');
    await selectOption('Leave out');
    expect(screen.getByText('Not a rep: 1, 5')).toBeOnTheScreen();
    expect(screen.getByText('Volume of this set: 240 kg')).toBeOnTheScreen();
    await pressButton('Save');

    await expectOnScreen(() => screen.getByLabelText('Volume: 240 kg'));
    expect(await fetchSet()).toMatchObject({
        reps: 4,
        excludedRepIndexes: [1, 5],
        missedRepCount: 1,
        isExcludedFromTrends: true,
    });
});

test('offers no Discard while the save is in flight', async () => {
    const { fetchSet, gateway, setId } = await launchEditSet();
    const heldRequest = gateway.holdRequest(`PATCH /sets/${setId}`);
    await fillFields({ Load: '70' });
    await pressButton('Save');
    const releaseRequest = await heldRequest;

    await pressButton('Back');

    await expectOnScreen(() => screen.getByText('Still saving. One moment.'));
    expect(screen.queryByText('Discard your changes?')).toBeNull();
    releaseRequest();
    await expectOnScreen(() => screen.getByRole('heading', { name: 'Home' }));
    expect((await fetchSet()).loadKg).toBe(70);
});
