import { getPeriod, listPeriodDays } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/use-today';
import { useHistory } from '@/queries/history';

import { DayGrid } from './day-grid';
import { openHistoryDay } from './open-history-day';

/** The current week. Each day opens in History. */
export const WeekStrip: FC = () => {
    const { t } = useTranslation('history');
    const week = getPeriod('week', useToday());
    const history = useHistory(week);

    return (
        <DayGrid
            label={t('calendar.thisWeek')}
            weeks={[listPeriodDays(week)]}
            history={history}
            onDayPress={openHistoryDay}
        />
    );
};
