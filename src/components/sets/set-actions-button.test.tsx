import {
    createTestApp,
    expectOnScreen,
    FAULTS,
    fillFields,
    pressButton,
    startFakeGateway,
} from '@solemap/dev/app/testing';
import { screen, waitFor } from '@testing-library/react-native';

import { queryKeys } from '@/queries/keys';
import { readPersistedData } from '@/queries/persistence';
import { hasCachedFrames } from '@/storage/frame-cache';

const launchLive = async () => {
    const app = await createTestApp();
    await app.kiosk.pairAccount(app.account);
    const { setId } = await app.kiosk.postSet();
    const gateway = await startFakeGateway(app.services);
    await app.launchSignedIn('/live');
    const getSavedParts = () => ({
        hasFrames: hasCachedFrames(setId),
        hasSummary: readPersistedData(queryKeys.set(setId)) !== undefined,
    });
    await waitFor(() => expect(getSavedParts()).toEqual({ hasFrames: true, hasSummary: true }));
    return { app, gateway, setId, getSavedParts };
};

test('marks a set as a warm-up, then deletes it with its session', async () => {
    const { app, setId, getSavedParts } = await launchLive();

    await pressButton('Set actions');
    await pressButton(/Mark as warm-up/);
    await expectOnScreen(() => screen.getByText('Marked as warm-up'));
    expect((await app.account.api.get('/sets')).data.sets).toMatchObject([
        { id: setId, isWarmup: true },
    ]);

    await pressButton('Set actions');
    await pressButton('Delete set');
    await expectOnScreen(() => screen.getByText(/so the session will be deleted too/));
    await pressButton('Delete');

    await expectOnScreen(() => screen.getByText('Set and session deleted'));
    expect((await app.account.api.get('/sets')).data.sets).toEqual([]);
    expect(getSavedParts()).toEqual({ hasFrames: false, hasSummary: false });
});

test('drops the saved copy of a set that another phone deleted', async () => {
    const { app, setId, getSavedParts } = await launchLive();
    await app.account.api.delete(`/sets/${setId}`);

    await app.launch(`/sets/${setId}/edit`);

    await expectOnScreen(() => screen.getByText('Not found'));
    expect(getSavedParts()).toEqual({ hasFrames: false, hasSummary: false });
});

test('drops a set whose change reveals that another phone deleted it', async () => {
    const { account, launchSignedIn } = await createTestApp();
    const [{ id, sets }] = await account.seedSessions([
        { sets: [{ recordedAt: new Date(2024, 5, 10, 18), loadKg: 60 }] },
    ]);
    await launchSignedIn(`/sets/${sets[0].id}`);
    await pressButton('Set actions');
    await waitFor(() => expect(hasCachedFrames(sets[0].id)).toBe(true));
    await account.api.delete(`/sessions/${id}`);

    await pressButton(/Mark as warm-up/);

    await expectOnScreen(() => screen.getByText('This set was deleted'));
    expect(hasCachedFrames(sets[0].id)).toBe(false);
});

test('says why a change failed, then leaves the set out of trends', async () => {
    const { app, gateway, setId } = await launchLive();
    gateway.injectFault(FAULTS.unavailable, `PATCH /sets/${setId}`);
    await pressButton('Set actions');

    await pressButton(/Mark as warm-up/);
    await expectOnScreen(() => screen.getByText(/^Solemap is unavailable/));
    gateway.clearFault();
    await pressButton(/Leave out of trends/);

    await expectOnScreen(() => screen.getByRole('button', { name: /^Set 1 .*Left out of trends/ }));
    expect((await app.account.api.get('/sets')).data.sets).toMatchObject([
        { isWarmup: false, isExcludedFromTrends: true },
    ]);
});

test('tags a set from its menu, keeps the tag after a failure, and shows it in the header', async () => {
    const { app, gateway, setId } = await launchLive();
    await app.launch(`/sets/${setId}`);
    gateway.injectFault(FAULTS.unavailable, `PATCH /sets/${setId}`);

    await pressButton('Set actions');
    await pressButton(/^Tags/);
    await fillFields({ 'New tag': 'Heeled' });
    await pressButton('Add this tag');
    await pressButton('Save');
    await expectOnScreen(() => screen.getByText(/^Solemap is unavailable/));
    gateway.clearFault();
    await pressButton('Save');

    await expectOnScreen(() => screen.getByText(/^Squat · Set 1 · Heeled/));
    expect((await app.account.api.get('/sets')).data.sets).toMatchObject([{ tags: ['Heeled'] }]);
});
