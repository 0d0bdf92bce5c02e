import { type DayKey, getMonthGrid, getMonthKey, type Period } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { DayGrid } from '@/components/calendar/day-grid';
import { PeriodPager } from '@/components/calendar/period-pager';
import { QueryFallback } from '@/components/feedback/query-fallback';
import { Card } from '@/components/primitives/card';
import { useFormat } from '@/hooks/use-format';
import type { HistoryResult } from '@/queries/history';

const styles = StyleSheet.create((theme) => ({
    card: { gap: theme.space(2), padding: theme.space(3) },
    grid: { marginHorizontal: -theme.space(1) },
}));

interface MonthCalendarProps {
    month: Period;
    history: HistoryResult;
    isLoading: boolean;
    selectedDay: DayKey | undefined;
    onDayPress: (dayKey: DayKey) => void;
    onMonthChange: (month: Period) => void;
}

/** A month that could not load has no grid, which would look like a month without workouts. */
export const MonthCalendar: FC<MonthCalendarProps> = ({
    month,
    history,
    isLoading,
    selectedDay,
    onDayPress,
    onMonthChange,
}) => {
    const { t } = useTranslation('history');
    const { formatDay } = useFormat();

    return (
        <Card style={styles.card}>
            <PeriodPager period={month} onChange={onMonthChange} />
            {history.data || isLoading ? (
                <View style={styles.grid}>
                    <DayGrid
                        label={formatDay(month.firstDay, 'monthYear')}
                        weeks={getMonthGrid(getMonthKey(month.firstDay))}
                        history={history}
                        selectedDay={selectedDay}
                        onDayPress={onDayPress}
                    />
                </View>
            ) : (
                <QueryFallback query={history} offlineTitle={t('calendar.notSaved.month')} />
            )}
        </Card>
    );
};
