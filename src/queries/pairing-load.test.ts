import type { Pairing } from '@solemap/core';

import { updatePairing } from '@/api/pairings';
import { setSignedIn } from '@/stores/auth';
import { usePairingStore } from '@/stores/pairing';

import { queryClient } from './client';
import { getNextLoadKg, requestLoad } from './pairing-load';
import { getCachedWorkout, updateCachedWorkout } from './workout';

jest.mock('@/api/pairings');

const pairing = { id: 'pairing-1', state: 'active', loadKg: 60 } as Pairing;
const onFailure = jest.fn();
let requests: { loadKg?: number; resolve: () => void; reject: () => void }[];

const requestLoads = (...loadsKg: number[]) =>
    loadsKg.forEach((loadKg) => requestLoad({ pairingId: pairing.id, loadKg }, onFailure));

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
    expect(getNextLoadKg()).toBe(67.5);

    await settleLastRequest('resolve');
    expect(listSentLoads()).toEqual([62.5, 67.5]);
    expect(getCachedWorkout().pairing?.loadKg).toBe(67.5);
});

test('returns to the stored load and reports only the last failure', async () => {
    requestLoads(62.5, 65);
    await settleLastRequest('reject');
    await settleLastRequest('reject');

    expect(getNextLoadKg()).toBe(60);
    expect(onFailure.mock.calls).toEqual([[65]]);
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
    expect(usePairingStore.getState().failedLoad).toBeNull();
    expect(onFailure).not.toHaveBeenCalled();
});
