import { getMonthGrid, getMonthKey, type TrainingSession } from '@solemap/core';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/buttons/button';
import { DayGrid } from '@/components/calendar/day-grid';
import { PeriodPager } from '@/components/calendar/period-pager';
import { LoadingState } from '@/components/feedback/loading-state';
import { QueryFallback } from '@/components/feedback/query-fallback';
import { TabScreen } from '@/components/layout/tab-screen';
import { Card } from '@/components/primitives/card';
import { Heading } from '@/components/primitives/heading';
import { DeleteSessionDialog } from '@/components/sessions/delete-session-dialog';
import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-is-online';
import { useToday } from '@/hooks/use-today';
import { findCachedSession } from '@/queries/record-cache';

import { DayList } from './components/day-list';
import { useHistorySelection } from './hooks/use-history-selection';

const styles = StyleSheet.create((theme) => ({
    calendar: { gap: theme.space(2), padding: theme.space(3) },
    grid: { marginHorizontal: -theme.space(1) },
    dayHeader: {
        minHeight: theme.size.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'flex-end',
        marginBottom: -theme.space(1),
        paddingLeft: theme.space(1),
    },
    dayTitle: { flex: 1 },
}));

export const HistoryScreen: FC = () => {
    const { t } = useTranslation(['common', 'history']);
    const { formatDay } = useFormat();
    const today = useToday();
    const isOnline = useIsOnline();
    const { month, history, selectedDay, selectDay, selectMonth } = useHistorySelection();
    // The session outlives `isOpen`, since the dialog still shows it while fading out.
    const [deletion, setDeletion] = useState<{ session: TrainingSession; isOpen: boolean }>();

    // A month that could not load shows no grid, which would look like a month without workouts.
    const isLoading = isOnline && !history.data && !history.error;

    const requestDeletion = (session: TrainingSession): void => {
        // Otherwise another day's session could take the position of the deleted one.
        if (selectedDay) selectDay(selectedDay);
        setDeletion({ session: findCachedSession(session.id) ?? session, isOpen: true });
    };

    return (
        <TabScreen title={t('tab.history')}>
            <Card style={styles.calendar}>
                <PeriodPager period={month} onChange={selectMonth} />
                {history.data || isLoading ? (
                    <View style={styles.grid}>
                        <DayGrid
                            label={formatDay(month.firstDay, 'monthYear')}
                            weeks={getMonthGrid(getMonthKey(month.firstDay))}
                            history={history}
                            selectedDay={selectedDay}
                            onDayPress={selectDay}
                        />
                    </View>
                ) : (
                    <QueryFallback
                        query={history}
                        offlineTitle={t('history:calendar.notSaved.month')}
                    />
                )}
            </Card>
            <View style={styles.dayHeader}>
                {selectedDay ? (
                    <Heading style={styles.dayTitle}>{formatDay(selectedDay, 'full')}</Heading>
                ) : null}
                {selectedDay === today ? null : (
                    <Button
                        variant="plain"
                        label={t('day.today')}
                        onPress={() => selectDay(today)}
                    />
                )}
            </View>
            {history.data ? (
                <DayList
                    monthSessions={history.data}
                    dayKey={selectedDay}
                    onDelete={requestDeletion}
                />
            ) : null}
            {isLoading ? <LoadingState /> : null}
            {deletion ? (
                <DeleteSessionDialog
                    key={deletion.session.id}
                    {...deletion}
                    onClose={() => setDeletion({ ...deletion, isOpen: false })}
                />
            ) : null}
        </TabScreen>
    );
};
