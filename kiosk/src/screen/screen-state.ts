import type { KioskNonce, LiveFrame } from '@solemap/core';

import type { Kiosk } from '../kiosk';
import type { PlatformStatus } from '../platform-reader';
import type { SetCounts } from '../queue/set-store';
import type { UploadOutcome } from '../queue/upload-queue';
import type { ConnectionStatus, KioskPairing } from '../server/pairing-tracker';
import type { FinishedSet } from '../set-tracker';

/** How long a result stays after its last rep, unless a set or a link replaces it. */
const RESULT_LIFETIME_MS = { linked: 600_000, unlinked: 60_000 };

/** Has no mass that the platform weighed, since everyone in the gym can see the screen. */
export interface SetResult extends Pick<FinishedSet, 'reps' | 'overview'> {
    loadKg: number | null;
    delivery: UploadOutcome | 'sending' | 'waiting' | 'waitingUnlinked';
    restMs: number;
}

export interface ScreenState {
    connectionStatus: ConnectionStatus;
    nonce: KioskNonce | null;
    /** During a set, that set's. */
    pairing: KioskPairing | null;
    canUnlink: boolean;
    activity: LiveFrame['activity'];
    repCount: number;
    result: SetResult | null;
    platformStatus: PlatformStatus | undefined;
    setCounts: SetCounts;
    hasWriteFailed: boolean;
}

const getResult = ({ sets, pairings, queue, clock }: Kiosk): SetResult | null => {
    // Whoever steps on next sees their own feet.
    if (!sets.lastSet || (sets.lastSet.hasLifterLeft && sets.getActivity() === 'standing')) {
        return null;
    }
    const { pairing, reps, overview, outcome, endUptimeMs } = sets.lastSet;
    const restMs = clock.getUptimeMs() - endUptimeMs;
    const lifetimeMs = RESULT_LIFETIME_MS[pairing ? 'linked' : 'unlinked'];
    const isSameLifter = pairing
        ? pairing.id === pairings.pairing?.id
        : pairings.changeUptimeMs <= endUptimeMs;
    if (!isSameLifter || restMs >= lifetimeMs) return null;

    const isSending = pairings.canUpload() && queue.retryDelayMs === 0;
    const queuedDelivery = isSending ? 'sending' : 'waiting';
    return {
        reps,
        overview,
        loadKg: pairing?.loadKg ?? null,
        delivery: outcome ?? (pairing ? queuedDelivery : 'waitingUnlinked'),
        restMs,
    };
};

export const getScreenState = (kiosk: Kiosk): ScreenState => {
    const { sets, pairings } = kiosk;
    const activity = sets.getActivity();
    const pairing = activity === 'lifting' ? sets.getLifterPairing() : pairings.pairing;
    return {
        connectionStatus: pairings.connectionStatus,
        nonce: pairings.getNonce(),
        pairing,
        canUnlink: pairing !== null && pairing.id === pairings.pairing?.id,
        activity,
        repCount: sets.repCount,
        result: activity === 'lifting' ? null : getResult(kiosk),
        platformStatus: kiosk.reader?.status,
        setCounts: kiosk.store.getCounts(),
        hasWriteFailed: kiosk.store.hasWriteFailed,
    };
};
