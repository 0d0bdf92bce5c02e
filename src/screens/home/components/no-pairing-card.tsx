import { getDayKey } from '@solemap/core';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { hasErrorCode } from '@/api/errors';
import { IconButton } from '@/components/buttons/icon-button';
import { useEndReasonText } from '@/components/pairing/use-end-reason-text';
import { Card } from '@/components/primitives/card';
import { Heading } from '@/components/primitives/heading';
import { Text } from '@/components/primitives/text';
import { useTimeZone, useToday } from '@/hooks/use-today';
import { useRecentSets } from '@/queries/sets';
import { useWorkoutSnapshot } from '@/queries/workout';

const styles = StyleSheet.create((theme) => ({
    card: { flexDirection: 'row', alignItems: 'center', paddingVertical: theme.space(4) },
    texts: { flex: 1, gap: theme.space(0.5) },
}));

/** The pairing status, while no pairing is known to be open. */
export const NoPairingCard: FC = () => {
    const { t } = useTranslation(['home', 'live']);
    const today = useToday();
    const timeZone = useTimeZone();
    const { data: workout, error, errorUpdateCount } = useWorkoutSnapshot();
    const hasNoSets = useRecentSets().data?.length === 0;

    const endReasonText = useEndReasonText(workout?.pairing);
    const { endReason, endedAt } = workout?.pairing ?? {};
    const wasInterruptedToday =
        endReason !== 'user' && endedAt && getDayKey(endedAt, timeZone) === today;
    // Offline, the banner explains the saved status, and Scan is disabled.
    const isStatusKnown = workout && (!error || hasErrorCode(error, 'network'));
    const unknownStatus = t(errorUpdateCount > 0 ? 'link.unknown' : 'link.checking');
    const hint = wasInterruptedToday ? endReasonText : hasNoSets && t('empty');

    return (
        <Card style={styles.card}>
            <View style={styles.texts}>
                <Heading variant="strong">
                    {isStatusKnown ? t('live:link.none') : unknownStatus}
                </Heading>
                {hint ? <Text tone="muted">{hint}</Text> : null}
            </View>
            {wasInterruptedToday ? (
                <IconButton
                    icon={ChevronRight}
                    variant="onCard"
                    label={t('link.openLive')}
                    onPress={() => router.navigate('/live')}
                />
            ) : null}
        </Card>
    );
};
