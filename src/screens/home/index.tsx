import { isPairingOpen } from '@solemap/core';
import { router } from 'expo-router';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonRow } from '@/components/buttons/button-row';
import { WeekStrip } from '@/components/calendar/week-strip';
import { TabScreen } from '@/components/layout/tab-screen';
import { ScanButton } from '@/components/pairing/scan-button';
import { useWorkoutSnapshot } from '@/queries/workout';

import { LatestAnalysis } from './components/latest-analysis';
import { NoPairingCard } from './components/no-pairing-card';
import { PairingCard } from './components/pairing-card';
import { TodayCard } from './components/today-card';

const SHORTCUT_TABS = ['history', 'reports'] as const;

export const HomeScreen: FC = () => {
    const { t } = useTranslation();
    const pairing = useWorkoutSnapshot().data?.pairing;
    const isPaired = pairing && isPairingOpen(pairing);

    const shortcuts = (
        <ButtonRow
            buttons={SHORTCUT_TABS.map((tab) => ({
                variant: 'secondary',
                label: t(`tab.${tab}`),
                onPress: () => router.navigate(`/${tab}`),
            }))}
        />
    );

    // Without a pairing, scanning is the main action, and a small phone shows it without scrolling.
    return (
        <TabScreen title={t('tab.home')}>
            <WeekStrip />
            {isPaired ? (
                <PairingCard pairing={pairing} />
            ) : (
                <>
                    <NoPairingCard />
                    {shortcuts}
                </>
            )}
            <TodayCard />
            <LatestAnalysis />
            {isPaired ? (
                <>
                    <ScanButton />
                    {shortcuts}
                </>
            ) : null}
        </TabScreen>
    );
};
