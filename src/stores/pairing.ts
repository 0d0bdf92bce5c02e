import type { Exercise, Mode, Pairing } from '@solemap/core';
import { v4 as createUuid } from 'uuid';
import { create } from 'zustand';

import { subscribeToUserId } from './auth';

export interface ModeChoice {
    mode: Mode;
    exercise: Exercise;
}

/** What the phone sets for the next set, besides its mode. */
export type SetSetup = Pick<Pairing, 'loadKg' | 'isWarmup' | 'tags'>;

export interface SetupRequest {
    pairingId: string;
    changes: Partial<SetSetup>;
}

interface ExerciseLoad {
    pairingId: string;
    exercise: Exercise;
    loadKg: number;
}

interface ScanRequest {
    nonce: string;
    requestId: string;
}

interface PairingFlowState {
    /** The nonce of a pair link that was opened while signed out. */
    deferredNonce: string | null;
    /** The latest scan, until it is known to have created a pairing. */
    scanRequest: ScanRequest | null;
    /** The initial values of Choose mode for a pairing that follows an interrupted one. */
    setupDraft: (ModeChoice & ExerciseLoad) | null;
    /** The changes that the user asked for, until the server has answered. */
    pendingSetup: SetupRequest | null;
    /** The changes that the server did not store, until a newer value, exercise or set. */
    failedSetup: SetupRequest | null;
    /** The exercise that the user changed away from, with its load, which no set may have yet. */
    previousExerciseLoad: ExerciseLoad | null;
    /** When this phone first saw the newest set of the workout. */
    setArrival: { setId: string; timeMs: number } | null;
}

export const usePairingStore = create<PairingFlowState>(() => ({
    deferredNonce: null,
    scanRequest: null,
    setupDraft: null,
    pendingSetup: null,
    failedSetup: null,
    previousExerciseLoad: null,
    setArrival: null,
}));

subscribeToUserId(() =>
    usePairingStore.setState(({ deferredNonce }) => ({
        ...usePairingStore.getInitialState(),
        deferredNonce,
    })),
);

/** A nonce keeps its `requestId`, so sending it again after a lost response is not `expired`. */
export const prepareScanRequest = (nonce: string): ScanRequest => {
    const previousRequest = usePairingStore.getState().scanRequest;
    if (previousRequest?.nonce === nonce) return previousRequest;

    const scanRequest = { nonce, requestId: createUuid() };
    usePairingStore.setState({ scanRequest });
    return scanRequest;
};

export const deferNonce = (deferredNonce: string): void =>
    usePairingStore.setState({ deferredNonce });

export const takeDeferredNonce = (): string | null => {
    const { deferredNonce } = usePairingStore.getState();
    usePairingStore.setState({ deferredNonce: null });
    return deferredNonce;
};

export const recordExerciseChange = (previousExerciseLoad: ExerciseLoad): void =>
    usePairingStore.setState({ previousExerciseLoad, failedSetup: null });

export const recordSetArrival = (setId: string): void =>
    usePairingStore.setState({ setArrival: { setId, timeMs: Date.now() }, failedSetup: null });
