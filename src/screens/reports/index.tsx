import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/buttons/segmented-control';
import { TabScreen } from '@/components/layout/tab-screen';

import { PeriodCard } from './components/period-card';
import { RecentAnalyses } from './components/recent-analyses';
import { useReportPeriod } from './hooks/use-report-period';
import { Trends } from './trends';

export const ReportsScreen: FC = () => {
    const { t } = useTranslation(['reports', 'common']);
    const { period, selectKind, selectPeriod } = useReportPeriod();

    return (
        <TabScreen title={t('common:tab.reports')}>
            <SegmentedControl
                label={t('period.label')}
                options={[
                    { value: 'week', label: t('period.week') },
                    { value: 'month', label: t('period.month') },
                ]}
                value={period.kind}
                onChange={selectKind}
            />
            <PeriodCard period={period} onPeriodChange={selectPeriod} />
            <RecentAnalyses />
            <Trends />
        </TabScreen>
    );
};
