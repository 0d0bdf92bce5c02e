import { formatRestDuration, type SessionSet } from '@solemap/core';
import { type FC, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/primitives/text';
import { usePreferenceStore } from '@/stores/preferences';

import { readRestStartMs } from '../rest-time';

/** Several checks a second keep the display from skipping one. Only a new text renders. */
const TICK_INTERVAL_MS = 250;

const readRestTime = (set: SessionSet): string | null =>
    formatRestDuration(Date.now() - readRestStartMs(set));

/** The time since the last rep of `set`. Renders nothing once that is no longer a rest. */
export const RestTimer: FC<{ set: SessionSet }> = ({ set }) => {
    const { t } = useTranslation('live');
    const durationMs = usePreferenceStore((state) => state.restDurationMs);
    const [restTime, setRestTime] = useState(() => readRestTime(set));

    useEffect(() => {
        const timer = setInterval(() => setRestTime(readRestTime(set)), TICK_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [set]);

    if (!restTime) return null;
    const label =
        durationMs > 0
            ? t('rest.withDuration', { duration: formatRestDuration(durationMs) })
            : t('rest.label');
    return (
        <View accessible role="timer" aria-label={`${label}: ${restTime}`}>
            <Text isTabular variant="display">
                {restTime}
            </Text>
            <Text variant="caption" tone="muted">
                {label}
            </Text>
        </View>
    );
};
