import type { Pairing } from '@solemap/core';

import { type LoadRequest, usePairingStore } from '@/stores/pairing';

import { savePairing } from './pairing';
import { getCachedWorkout, useWorkoutSnapshot } from './workout';

type FailureListener = (loadKg: number) => void;

const resolveLoadKg = (pairing: Pairing | null, pendingLoad: LoadRequest | null): number =>
    (pendingLoad?.pairingId === pairing?.id ? pendingLoad : pairing)?.loadKg ?? 0;

/** The load for the next set: the user's latest request, or else the server's value. */
export const useNextLoadKg = (): number =>
    resolveLoadKg(
        useWorkoutSnapshot().data?.pairing ?? null,
        usePairingStore((state) => state.pendingLoad),
    );

/** The same for an event handler, which can run twice between two renders. */
export const getNextLoadKg = (): number =>
    resolveLoadKg(getCachedWorkout().pairing, usePairingStore.getState().pendingLoad);

const sendPendingLoad = async (onFailure: FailureListener): Promise<void> => {
    const request = usePairingStore.getState().pendingLoad;
    if (!request) return;

    const failedLoad = await savePairing(request.pairingId, { loadKg: request.loadKg }).then(
        () => null,
        () => request,
    );
    if (usePairingStore.getState().pendingLoad !== request) return sendPendingLoad(onFailure);

    usePairingStore.setState({ pendingLoad: null, failedLoad });
    if (failedLoad) onFailure(request.loadKg);
};

/**
 * Keeps one request in flight and sends only the latest value after it, so the server applies
 * changes in order. It runs outside React, so leaving the screen loses none.
 */
export const requestLoad = (request: LoadRequest, onFailure: FailureListener): void => {
    const isSending = usePairingStore.getState().pendingLoad !== null;
    usePairingStore.setState({ pendingLoad: request, failedLoad: null });
    if (!isSending) void sendPendingLoad(onFailure);
};
