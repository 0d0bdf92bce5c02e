import type {
    CreatePairingRequest,
    KioskConnection,
    Pairing,
    UpdatePairingRequest,
    WorkoutSnapshot,
} from '@solemap/core';
import { HttpStatusCode } from 'axios';

import { getAuthorizedClient } from './auth-session';

export const createPairing = async (
    body: CreatePairingRequest,
    signal?: AbortSignal,
): Promise<Pairing> => (await getAuthorizedClient().post('/pairings', body, { signal })).data;

export const updatePairing = async (
    pairingId: string,
    body: UpdatePairingRequest,
): Promise<Pairing> => (await getAuthorizedClient().patch(`/pairings/${pairingId}`, body)).data;

export const endPairing = async (pairingId: string): Promise<void> => {
    await getAuthorizedClient().delete(`/pairings/${pairingId}`);
};

export const fetchKioskConnection = async (
    pairingId: string,
    signal?: AbortSignal,
): Promise<KioskConnection> =>
    (await getAuthorizedClient().get(`/pairings/${pairingId}/kiosk`, { signal })).data;

/** Resolves to `null` when nothing changed since the cursor `since` within `timeoutMs`. */
export const pollWorkout = async (
    params: { since?: string; timeoutMs?: number },
    signal?: AbortSignal,
): Promise<WorkoutSnapshot | null> => {
    const response = await getAuthorizedClient().get('/pairings/active/sets', { params, signal });
    return response.status === HttpStatusCode.NoContent ? null : response.data;
};
