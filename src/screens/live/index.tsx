import { useIsFocused } from 'expo-router';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/feedback/offline-banner';
import { Screen } from '@/components/layout/screen';
import { NoPairingScreen } from '@/components/pairing/no-pairing-screen';
import { findNewestSet, useWorkoutSnapshot } from '@/queries/workout';

import { KeepAwake } from './components/keep-awake';
import { LiveFooter } from './components/live-footer';
import { LiveHeader } from './components/live-header';
import { WorkoutSets } from './components/workout-sets';
import { useNewSetFeedback } from './hooks/use-new-set-feedback';

export const LiveScreen: FC = () => {
    const { t } = useTranslation('live');
    const isFocused = useIsFocused();
    const { data: workout } = useWorkoutSnapshot();
    useNewSetFeedback(workout?.sessions);

    if (!workout?.pairing) return <NoPairingScreen title={t('title')} />;
    const { pairing, sessions } = workout;

    return (
        <Screen isFullBleed>
            {isFocused ? <KeepAwake /> : null}
            <LiveHeader pairing={pairing} newestSet={findNewestSet(sessions)} />
            <OfflineBanner />
            <WorkoutSets pairing={pairing} sessions={sessions} />
            <LiveFooter pairing={pairing} />
        </Screen>
    );
};
