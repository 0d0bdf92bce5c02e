import { groupItemsByDay, type SessionSet } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { DayCell } from '@/components/calendar/day-cell';
import { openHistoryDay } from '@/components/calendar/open-history-day';
import { Text } from '@/components/primitives/text';
import { useTimeZone, useToday } from '@/hooks/use-today';

const styles = StyleSheet.create((theme) => ({
    section: { gap: theme.space(1) },
    days: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -theme.space(1) },
    day: { flexDirection: 'row', width: theme.size.touchTarget },
}));

/** A full-size button for each day with sets, since a month's bars are narrower than a thumb. */
export const TrainingDays: FC<{ sets: SessionSet[] }> = ({ sets }) => {
    const { t } = useTranslation('reports');
    const today = useToday();
    const setsByDay = groupItemsByDay(sets, useTimeZone());

    return (
        <View role="group" aria-label={t('chart.openDay')} style={styles.section}>
            <Text variant="caption" tone="muted">
                {t('chart.openDay')}
            </Text>
            <View style={styles.days}>
                {[...setsByDay.keys()].sort().map((dayKey) => (
                    <View key={dayKey} style={styles.day}>
                        <DayCell
                            dayKey={dayKey}
                            setCount={setsByDay.get(dayKey)?.length}
                            isToday={dayKey === today}
                            onPress={openHistoryDay}
                        />
                    </View>
                ))}
            </View>
        </View>
    );
};
