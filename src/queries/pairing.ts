import { isPairingOpen, type Pairing, type UpdatePairingRequest } from '@solemap/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { endPairing, updatePairing } from '@/api/pairings';

import { invalidateCachedData } from './cache';
import { queryKeys } from './keys';
import { getCachedWorkout, updateCachedWorkout } from './workout';

/** A slow response must not reopen a pairing that the poll has since reported as ended. */
const updateOpenPairing = (pairingId: string, changes: Partial<Pairing>): void => {
    const { pairing } = getCachedWorkout();
    if (pairing?.id !== pairingId || !isPairingOpen(pairing)) return;
    updateCachedWorkout({ pairing: { ...pairing, ...changes } });
};

export const savePairing = async (
    pairingId: string,
    changes: UpdatePairingRequest,
): Promise<void> => {
    try {
        updateOpenPairing(pairingId, await updatePairing(pairingId, changes));
    } finally {
        // `changes` reset `hasReadPairing` on the server, even if the response is lost.
        invalidateCachedData(queryKeys.kioskConnection(pairingId));
        if (changes.tags) invalidateCachedData(queryKeys.tags);
    }
};

export const useUpdatePairing = (
    pairingId: string,
): UseMutationResult<void, Error, UpdatePairingRequest> =>
    useMutation({ mutationFn: (changes: UpdatePairingRequest) => savePairing(pairingId, changes) });

/** `onEnded` also runs when the poll reports the end first and the caller has unmounted. */
export const useEndPairing = (onEnded: () => void): UseMutationResult<void, Error, string> =>
    useMutation({
        mutationFn: endPairing,
        onSuccess: (_, pairingId) => {
            onEnded();
            updateOpenPairing(pairingId, { state: 'ended', endReason: 'user' });
        },
    });
