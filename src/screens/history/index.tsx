import type { TrainingSession } from '@solemap/core';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { LoadingState } from '@/components/feedback/loading-state';
import { TabScreen } from '@/components/layout/tab-screen';
import { DeleteSessionDialog } from '@/components/sessions/delete-session-dialog';
import { useIsOnline } from '@/hooks/use-is-online';
import { useToday } from '@/hooks/use-today';
import { findCachedSession } from '@/queries/record-cache';

import { DayList } from './components/day-list';
import { MonthCalendar } from './components/month-calendar';
import { useHistorySelection } from './hooks/use-history-selection';

export const HistoryScreen: FC = () => {
    const { t } = useTranslation();
    const today = useToday();
    const { month, history, selectedDay, selectDay, selectMonth } = useHistorySelection();
    const isLoading = useIsOnline() && !history.data && !history.error;
    // The session outlives `isOpen`, since the dialog still shows it while fading out.
    const [deletion, setDeletion] = useState<{ session: TrainingSession; isOpen: boolean }>();

    const requestDeletion = (session: TrainingSession): void => {
        // Otherwise another day's session could take the position of the deleted one.
        if (selectedDay) selectDay(selectedDay);
        setDeletion({ session: findCachedSession(session.id) ?? session, isOpen: true });
    };

    return (
        <TabScreen
            title={t('tab.history')}
            trailing={
                selectedDay === today ? null : (
                    <Button
                        variant="plain"
                        label={t('day.today')}
                        onPress={() => selectDay(today)}
                    />
                )
            }
        >
            <MonthCalendar
                month={month}
                history={history}
                isLoading={isLoading}
                selectedDay={selectedDay}
                onDayPress={selectDay}
                onMonthChange={selectMonth}
            />
            {isLoading ? <LoadingState /> : null}
            {history.data ? (
                <DayList
                    monthSessions={history.data}
                    dayKey={selectedDay}
                    onDelete={requestDeletion}
                />
            ) : null}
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
