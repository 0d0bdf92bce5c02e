import type { Pairing, SessionSet } from '@solemap/core';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsForeground } from '@/hooks/use-is-foreground';
import { usePreferenceStore } from '@/stores/preferences';

import { useLiveSetStore } from '../live-set/live-set-store';
import { readRestStartMs } from '../rest-time';
import { useSpeech } from './use-speech';

/** The rest's start moves once the set's summary has loaded, so its end is polled. */
const CHECK_INTERVAL_MS = 250;
/** A rest that ended longer ago, such as that of a set that was uploaded late, gets no signal. */
const MAX_SIGNAL_DELAY_MS = 5000;

/** Signals once when the chosen rest after `set` is over, unless the next set has begun. */
export const useRestSignal = (set: SessionSet | undefined, pairing: Pairing | null): void => {
    const { t } = useTranslation('liveSet');
    const isForeground = useIsForeground();
    const restDurationMs = usePreferenceStore((preferences) => preferences.restDurationMs);
    const speakText = useSpeech();
    // Friends who take turns on one platform rest while the other is linked.
    const isResting = pairing?.state === 'active' || pairing?.endReason === 'takeover';

    const signalRestEnd = useEffectEvent(() => {
        if (useLiveSetStore.getState().status !== 'idle') return;
        void notificationAsync(NotificationFeedbackType.Warning);
        speakText(t('speech.restOver'));
    });

    useEffect(() => {
        if (!set || !isResting || !isForeground || restDurationMs === 0) return;
        const getOverdueMs = (): number => Date.now() - readRestStartMs(set) - restDurationMs;
        if (getOverdueMs() >= 0) return;

        const timer = setInterval(() => {
            const overdueMs = getOverdueMs();
            if (overdueMs < 0) return;
            clearInterval(timer);
            if (overdueMs <= MAX_SIGNAL_DELAY_MS) signalRestEnd();
        }, CHECK_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [set, isResting, isForeground, restDurationMs]);
};
