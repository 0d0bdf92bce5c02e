import { isPairingOpen } from '@solemap/core';
import { router } from 'expo-router';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ButtonRow } from '@/components/buttons/button-row';
import { WeekStrip } from '@/components/calendar/week-strip';
import { TabScreen } from '@/components/layout/tab-screen';
import { ScanButton } from '@/components/pairing/scan-button';
import { UnconfirmedSetsCard } from '@/components/pairing/unconfirmed-sets-card';
import { useWorkoutSnapshot } from '@/queries/workout';

import { FocusCard } from './components/focus-card';
import { LatestAnalysis } from './components/latest-analysis';
import { NoPairingCard } from './components/no-pairing-card';
import { PairingCard } from './components/pairing-card';
import { TodayCard } from './components/today-card';

const SHORTCUT_TABS = ['history', 'reports'] as const;
/** In a lower window, a footer would leave too little room for the cards. */
const MIN_FOOTER_WINDOW_HEIGHT = 760;

const HomeActions: FC = () => {
    const { t } = useTranslation();
    return (
        <>
            <ScanButton />
            <ButtonRow
                buttons={SHORTCUT_TABS.map((tab) => ({
                    variant: 'secondary',
                    label: t(`tab.${tab}`),
                    onPress: () => router.navigate(`/${tab}`),
                }))}
            />
        </>
    );
};

export const HomeScreen: FC = () => {
    const { t } = useTranslation();
    const pairing = useWorkoutSnapshot().data?.pairing;
    const isPaired = pairing && isPairingOpen(pairing);
    const hasFooterRoom = useWindowDimensions().height >= MIN_FOOTER_WINDOW_HEIGHT;

    // Without a pairing, scanning is the main action, and every phone shows it without scrolling.
    return (
        <TabScreen
            title={t('tab.home')}
            footer={!isPaired && hasFooterRoom ? <HomeActions /> : null}
        >
            <WeekStrip />
            {isPaired ? <PairingCard pairing={pairing} /> : <NoPairingCard />}
            {!isPaired && !hasFooterRoom ? <HomeActions /> : null}
            <UnconfirmedSetsCard />
            <FocusCard />
            <TodayCard />
            <LatestAnalysis />
            {isPaired ? <HomeActions /> : null}
        </TabScreen>
    );
};
