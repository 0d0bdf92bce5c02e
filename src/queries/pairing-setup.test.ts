import type { Pairing } from '@solemap/core';

import { updatePairing } from '@/api/pairings';
import { setSignedIn } from '@/stores/auth';
import { usePairingStore } from '@/stores/pairing';

import { queryClient } from './client';
import { getNextSetup, requestSetup } from './pairing-setup';
import { getCachedWorkout, updateCachedWorkout } from './workout';

jest.mock('@/api/pairings');

const pairing = { id: 'pairing-1', state: 'active', loadKg: 60 } as Pairing;
const onFailure = jest.fn();
let requests: { loadKg?: number; resolve: () => void; reject: () => void }[];

const requestChanges = (changes: object) =>
    requestSetup({ pairingId: pairing.id, changes }, onFailure);

const requestLoads = (...loadsKg: number[]) =>
    loadsKg.forEach((loadKg) => requestChanges({ loadKg }));

const settleLastRequest = async (outcome: 'resolve' | 'reject') => {
    requests.at(-1)![outcome]();
    await new Promise((resolve) => setTimeout(resolve, 0));
};

const listSentLoads = () => requests.map((request) => request.loadKg);

beforeEach(() => {
    requests = [];
    onFailure.mockClear();
    setSignedIn(expect.getState().currentTestName!);
    updateCachedWorkout({ pairing });
    jest.mocked(updatePairing).mockImplementation(
        (_, changes) =>
            new Promise((resolve, reject) => {
                requests.push({
                    loadKg: changes.loadKg,
                    resolve: () => resolve({ ...pairing, ...changes }),
                    reject: () => reject(new Error('PATCH /pairings/:id failed')),
                });
            }),
    );
});

afterEach(() => queryClient.clear());

test('shows the latest of quick changes throughout, and sends only the first and the last', async () => {
    requestLoads(62.5, 65, 67.5);
    expect(listSentLoads()).toEqual([62.5]);

    await settleLastRequest('resolve');
    expect(getNextSetup().loadKg).toBe(67.5);

    await settleLastRequest('resolve');
    expect(listSentLoads()).toEqual([62.5, 67.5]);
    expect(getCachedWorkout().pairing?.loadKg).toBe(67.5);
});

test('returns to the stored load and reports only the last failure', async () => {
    requestLoads(62.5, 65);
    await settleLastRequest('reject');
    await settleLastRequest('reject');

    expect(getNextSetup().loadKg).toBe(60);
    expect(onFailure.mock.calls).toEqual([[{ loadKg: 65 }]]);
});

test('resends a failed load together with the tags that were queued behind it', async () => {
    requestChanges({ loadKg: 20, isWarmup: true });
    requestChanges({ tags: ['Belt'] });
    await settleLastRequest('reject');
    await settleLastRequest('resolve');

    expect(getCachedWorkout().pairing).toMatchObject({
        loadKg: 20,
        isWarmup: true,
        tags: ['Belt'],
    });
    expect(onFailure).not.toHaveBeenCalled();
});

test('keeps the failure of a load until the load is requested again', async () => {
    requestLoads(62.5);
    await settleLastRequest('reject');
    requestChanges({ tags: ['Belt'] });
    await settleLastRequest('resolve');
    expect(usePairingStore.getState().failedSetup?.changes).toEqual({ loadKg: 62.5 });

    requestLoads(65);
    await settleLastRequest('resolve');
    expect(usePairingStore.getState().failedSetup).toBeNull();
});

test('does not reopen a pairing that ended before the response came', async () => {
    requestLoads(62.5);
    updateCachedWorkout({ pairing: { ...pairing, state: 'ended' } });
    await settleLastRequest('resolve');

    expect(getCachedWorkout().pairing?.state).toBe('ended');
});

test('drops a queued load and its failure when another account signs in', async () => {
    requestLoads(62.5, 65);
    setSignedIn('another-user');
    await settleLastRequest('reject');

    expect(listSentLoads()).toEqual([62.5]);
    expect(usePairingStore.getState().failedSetup).toBeNull();
    expect(onFailure).not.toHaveBeenCalled();
});
