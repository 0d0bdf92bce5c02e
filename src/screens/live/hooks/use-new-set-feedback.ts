import { listSessionSets, type TrainingSession } from '@solemap/core';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useFormat } from '@/hooks/use-format';

/** Gives a haptic and a spoken announcement for a set that arrives after the first snapshot. */
export const useNewSetFeedback = (sessions: TrainingSession[] | undefined): void => {
    const { t } = useTranslation('live');
    const { formatSetTitle, formatSetHeadline } = useFormat();
    const knownIdsRef = useRef<Set<string>>(null);

    useEffect(() => {
        if (!sessions) return;
        const sets = listSessionSets(sessions);
        const knownIds = knownIdsRef.current;
        knownIdsRef.current = new Set([...(knownIds ?? []), ...sets.map((set) => set.id)]);

        const newSet = knownIds && sets.filter((set) => !knownIds.has(set.id)).at(-1);
        if (!newSet) return;
        void notificationAsync(NotificationFeedbackType.Success);
        AccessibilityInfo.announceForAccessibility(
            t('newSet', { title: formatSetTitle(newSet), headline: formatSetHeadline(newSet) }),
        );
    }, [sessions, t, formatSetTitle, formatSetHeadline]);
};
