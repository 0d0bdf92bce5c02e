import type { Pairing } from '@solemap/core';

import { type SetSetup, type SetupRequest, usePairingStore } from '@/stores/pairing';

import { savePairing } from './pairing';
import { getCachedWorkout, useWorkoutSnapshot } from './workout';

type FailureListener = (changes: Partial<SetSetup>) => void;

const getChanges = (request: SetupRequest | null, pairingId?: string): Partial<SetSetup> =>
    request && request.pairingId === pairingId ? request.changes : {};

const resolveSetup = (pairing: Pairing | null, pendingSetup: SetupRequest | null): SetSetup => {
    const { loadKg = 0, isWarmup = false, tags = [] } = pairing ?? {};
    return { loadKg, isWarmup, tags, ...getChanges(pendingSetup, pairing?.id) };
};

/** The values for the next set: the user's latest request, or else the server's. */
export const useNextSetup = (): SetSetup =>
    resolveSetup(
        useWorkoutSnapshot().data?.pairing ?? null,
        usePairingStore((state) => state.pendingSetup),
    );

/** The same for an event handler, which can run twice between two renders. */
export const getNextSetup = (): SetSetup =>
    resolveSetup(getCachedWorkout().pairing, usePairingStore.getState().pendingSetup);

const mergeRequests = (earlier: SetupRequest | null, later: SetupRequest): SetupRequest => ({
    pairingId: later.pairingId,
    changes: { ...getChanges(earlier, later.pairingId), ...later.changes },
});

const sendPendingSetup = async (onFailure: FailureListener): Promise<void> => {
    const request = usePairingStore.getState().pendingSetup;
    if (!request) return;

    const [{ status }] = await Promise.allSettled([
        savePairing(request.pairingId, request.changes),
    ]);
    const { pendingSetup, failedSetup } = usePairingStore.getState();
    if (pendingSetup !== request) return sendPendingSetup(onFailure);

    usePairingStore.setState({ pendingSetup: null });
    if (status === 'fulfilled') return;
    usePairingStore.setState({ failedSetup: mergeRequests(failedSetup, request) });
    onFailure(request.changes);
};

/**
 * Keeps one request in flight and sends only the latest values after it, so the server applies
 * changes in order. It runs outside React, so leaving the screen loses none.
 */
export const requestSetup = (request: SetupRequest, onFailure: FailureListener): void => {
    const { pendingSetup, failedSetup } = usePairingStore.getState();
    const failedEntries = Object.entries(getChanges(failedSetup, request.pairingId)).filter(
        ([field]) => !(field in request.changes),
    );
    usePairingStore.setState({
        pendingSetup: mergeRequests(pendingSetup, request),
        failedSetup:
            failedEntries.length > 0
                ? { ...request, changes: Object.fromEntries(failedEntries) }
                : null,
    });
    if (!pendingSetup) void sendPendingSetup(onFailure);
};
