import { getSystemTimeZone, getUtcOffsetMinutes, type Pairing } from '@solemap/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { hasErrorCode, isTransientError } from '@/api/errors';
import { createPairing } from '@/api/pairings';
import { prepareScanRequest, usePairingStore } from '@/stores/pairing';

import { invalidateCachedData } from './cache';
import { queryKeys } from './keys';
import { getCachedWorkout, updateCachedWorkout } from './workout';

export const MAX_RETRY_COUNT = 3;
const FIRST_RETRY_DELAY_MS = 1000;

export interface PairingAttempt {
    status: 'idle' | 'submitting' | 'expired' | 'failed';
    /** 0 until the first request has failed. */
    retryCount: number;
    error: Error | null;
    /** `null` stands for a code that is not a kiosk's: it counts as expired and is never sent. */
    submitNonce: (nonce: string | null) => void;
    resubmitNonce: () => void;
    resetAttempt: () => void;
}

const applyNewPairing = (pairing: Pairing, previousPairing: Pairing | null): void => {
    const { mode, exercise, loadKg = 0, endReason } = previousPairing ?? {};
    const wasInterrupted = mode && exercise && endReason !== 'user';
    usePairingStore.setState({
        scanRequest: null,
        setupDraft: wasInterrupted ? { pairingId: pairing.id, mode, exercise, loadKg } : null,
    });
    // Only a rescan is active at once, and it continues the workout.
    const isRescan = pairing.state === 'active' && pairing.kioskId === previousPairing?.kioskId;
    updateCachedWorkout(isRescan ? { pairing } : { pairing, sessions: [] });
};

/** Turns a nonce into a pairing. Unmounting the caller stops the retries. */
export const usePairingAttempt = (onPaired: (pairing: Pairing) => void): PairingAttempt => {
    const [isNonceMalformed, setIsNonceMalformed] = useState(false);

    const signalRef = useRef<AbortSignal>(undefined);
    useEffect(() => {
        const controller = new AbortController();
        signalRef.current = controller.signal;
        return () => controller.abort();
    }, []);

    const { mutate, reset, status, error, failureCount, variables } = useMutation({
        mutationFn: (nonce: string) => {
            const utcOffsetMinutes = getUtcOffsetMinutes(Date.now(), getSystemTimeZone());
            return createPairing(
                { ...prepareScanRequest(nonce), utcOffsetMinutes },
                signalRef.current,
            );
        },
        retry: (retryIndex, cause) => retryIndex < MAX_RETRY_COUNT && isTransientError(cause),
        retryDelay: (retryIndex) => FIRST_RETRY_DELAY_MS * 2 ** retryIndex,
        // Read before the request, since the poll can deliver the new pairing before its response.
        onMutate: () => getCachedWorkout().pairing,
        onSuccess: (pairing, _, previousPairing) => applyNewPairing(pairing, previousPairing),
        // A request whose response was lost or aborted may still have created the pairing.
        onError: () => invalidateCachedData(queryKeys.workout),
    });

    const submitNonce = (nonce: string | null): void => {
        setIsNonceMalformed(nonce === null);
        if (nonce !== null) mutate(nonce, { onSuccess: onPaired });
    };

    const getStatus = (): PairingAttempt['status'] => {
        if (isNonceMalformed || hasErrorCode(error, 'expired')) return 'expired';
        if (status === 'error') return 'failed';
        return status === 'idle' ? 'idle' : 'submitting';
    };

    return {
        status: getStatus(),
        retryCount: failureCount,
        error,
        submitNonce,
        resubmitNonce: () => submitNonce(variables ?? null),
        resetAttempt: () => {
            setIsNonceMalformed(false);
            reset();
        },
    };
};
