import { isPairingOpen } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { WeekStrip } from '@/components/calendar/week-strip';
import { TabScreen } from '@/components/layout/tab-screen';
import { useWorkout } from '@/queries/workout';

import { HomeActions } from './components/home-actions';
import { LatestAnalysis } from './components/latest-analysis';
import { LinkStatus } from './components/link-status';
import { TodayCard } from './components/today-card';

export const HomeScreen: FC = () => {
    const { t } = useTranslation();
    const isLinked = isPairingOpen(useWorkout().data?.pairing);

    // Without a link, scanning is the main action, and a small phone shows it without scrolling.
    return (
        <TabScreen title={t('tab.home')}>
            <WeekStrip />
            <LinkStatus />
            {isLinked ? null : <HomeActions />}
            <TodayCard />
            <LatestAnalysis />
            {isLinked ? <HomeActions /> : null}
        </TabScreen>
    );
};
