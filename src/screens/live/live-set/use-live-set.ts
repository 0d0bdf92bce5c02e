import type { Pairing, SessionSet, SoleFrame } from '@solemap/core';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { subscribeToLiveFrames } from '@/api/auth-session';
import { useIsOverlayOpen } from '@/components/overlays/overlay-state';
import { useIsForeground } from '@/hooks/use-is-foreground';
import { useIsEditingField } from '@/stores/editing';

import { createLiveSetTracker, EMPTY_SOLE_FRAME, useLiveSetStore } from './live-set-store';

export interface LiveSet {
    frame: SharedValue<SoleFrame>;
}

/** The view waits for an edited field, a dialog or a sheet. Once shown, it stays under a dialog. */
const useIsShown = (): boolean => {
    const isAvailable = useLiveSetStore((state) => state.status !== 'idle' && !state.isDismissed);
    const isEditingField = useIsEditingField();
    const isOverlayOpen = useIsOverlayOpen();
    const [wasShown, setWasShown] = useState(false);

    const isShown = isAvailable && (wasShown || !(isEditingField || isOverlayOpen));
    if (isShown !== wasShown) setWasShown(isShown);
    return isShown;
};

/** Watches `pairing` while the screen is visible. Returns `null` unless there is a set to show. */
export const useLiveSet = (
    pairing: Pairing | null,
    newestSet: SessionSet | undefined,
): LiveSet | null => {
    const isFocused = useIsFocused();
    const isForeground = useIsForeground();
    const frame = useSharedValue(EMPTY_SOLE_FRAME);
    const [tracker] = useState(() => createLiveSetTracker((soleFrame) => frame.set(soleFrame)));

    const pairingId = isFocused && isForeground && pairing?.state === 'active' ? pairing.id : null;
    useEffect(() => {
        if (!pairingId) return;
        const unsubscribe = subscribeToLiveFrames(pairingId, tracker.handleFrame);
        return () => {
            unsubscribe();
            tracker.resetState();
        };
    }, [pairingId, tracker]);

    const newestSetId = newestSet?.id;
    useEffect(() => {
        if (newestSetId) tracker.handleSetArrival();
    }, [newestSetId, tracker]);

    return useIsShown() ? { frame } : null;
};
