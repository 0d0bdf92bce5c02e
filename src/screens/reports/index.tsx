import Tags from 'lucide-react-native/icons/tags';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/buttons/segmented-control';
import { NavigationCard } from '@/components/layout/navigation-card';
import { TabScreen } from '@/components/layout/tab-screen';

import { PeriodCard } from './components/period-card';
import { RecentAnalyses } from './components/recent-analyses';
import { useReportPeriod } from './hooks/use-report-period';
import { Trends } from './trends';

export const ReportsScreen: FC = () => {
    const { t } = useTranslation(['reports', 'common', 'tagComparison']);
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
            <NavigationCard
                icon={Tags}
                title={t('tagComparison:title')}
                description={t('tagComparison:description')}
                href="/tag-comparison"
            />
            <RecentAnalyses />
            <Trends />
        </TabScreen>
    );
};
