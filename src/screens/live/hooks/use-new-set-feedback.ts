import { listSessionSets, type SessionSet, type TrainingSession } from '@solemap/core';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useFormat } from '@/hooks/use-format';

import { useSpokenResult } from '../feedback/use-spoken-result';

/** Gives a haptic and a spoken announcement for a set that arrives after the first snapshot. */
export const useNewSetFeedback = (sessions: TrainingSession[] | undefined): void => {
    const { t } = useTranslation('live');
    const { formatSetTitle, formatSetHeadline } = useFormat();
    const speakResult = useSpokenResult();
    const knownIdsRef = useRef<Set<string>>(null);

    const announceSet = useEffectEvent((set: SessionSet) => {
        void notificationAsync(NotificationFeedbackType.Success);
        // A screen reader would talk over the spoken result.
        if (speakResult(set)) return;
        AccessibilityInfo.announceForAccessibility(
            t('newSet', { title: formatSetTitle(set), headline: formatSetHeadline(set) }),
        );
    });

    useEffect(() => {
        if (!sessions) return;
        const sets = listSessionSets(sessions);
        const knownIds = knownIdsRef.current;
        knownIdsRef.current = new Set([...(knownIds ?? []), ...sets.map((set) => set.id)]);

        const newSet = knownIds && sets.filter((set) => !knownIds.has(set.id)).at(-1);
        if (newSet) announceSet(newSet);
    }, [sessions]);
};
