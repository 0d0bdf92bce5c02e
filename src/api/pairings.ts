import {
    type CreatePairingRequest,
    type KioskConnection,
    kioskConnectionSchema,
    type Pairing,
    type UpdatePairingRequest,
    type WorkoutSnapshot,
} from '@solemap/core';

import { sendRequest } from './auth-session';
import { responseSchemas } from './response-schemas';

export const createPairing = (data: CreatePairingRequest, signal?: AbortSignal): Promise<Pairing> =>
    sendRequest({
        method: 'POST',
        url: '/pairings',
        data,
        signal,
        schema: responseSchemas.pairing,
    });

export const updatePairing = (pairingId: string, data: UpdatePairingRequest): Promise<Pairing> =>
    sendRequest({
        method: 'PATCH',
        url: `/pairings/${pairingId}`,
        data,
        schema: responseSchemas.pairing,
    });

export const endPairing = (pairingId: string): Promise<void> =>
    sendRequest({ method: 'DELETE', url: `/pairings/${pairingId}` });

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
