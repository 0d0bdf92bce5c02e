import {
    type CreatePairingRequest,
    isPairingOpen,
    type KioskConnection,
    kioskConnectionSchema,
    type Pairing,
    type UpdatePairingRequest,
    type WorkoutSnapshot,
} from '@solemap/core';

import { sendRequest } from './auth-session';
import { verifyChange, verifyUpdate } from './lost-response';
import { responseSchemas } from './response-schemas';

/** Resolves to `null` if a later pairing has replaced it. */
const fetchPairing = async (pairingId: string): Promise<Pairing | null> => {
    const workout = await pollWorkout({});
    return workout?.pairing?.id === pairingId ? workout.pairing : null;
};

export const createPairing = (data: CreatePairingRequest, signal?: AbortSignal): Promise<Pairing> =>
    sendRequest({
        method: 'POST',
        url: '/pairings',
        data,
        signal,
        schema: responseSchemas.pairing,
    });

export const updatePairing = (pairingId: string, data: UpdatePairingRequest): Promise<Pairing> =>
    verifyUpdate(
        sendRequest({
            method: 'PATCH',
            url: `/pairings/${pairingId}`,
            data,
            schema: responseSchemas.pairing,
        }),
        data,
        () => fetchPairing(pairingId),
    );

export const endPairing = (pairingId: string): Promise<void> =>
    verifyChange(sendRequest({ method: 'DELETE', url: `/pairings/${pairingId}` }), async () =>
        isPairingOpen(await fetchPairing(pairingId)) ? false : undefined,
    );

export const fetchKioskConnection = (
    pairingId: string,
    signal?: AbortSignal,
): Promise<KioskConnection> =>
    sendRequest({
        method: 'GET',
        url: `/pairings/${pairingId}/kiosk`,
        signal,
        schema: kioskConnectionSchema,
    });

/** Resolves to `null` when nothing changed since the cursor `since` within `timeoutMs`. */
export const pollWorkout = (
    params: { since?: string; timeoutMs?: number },
    signal?: AbortSignal,
): Promise<WorkoutSnapshot | null> =>
    sendRequest({
        method: 'GET',
        url: '/pairings/active/sets',
        params,
        signal,
        schema: responseSchemas.workout.nullable(),
    });
