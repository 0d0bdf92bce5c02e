import { useIsFocused } from 'expo-router';
import type { FC } from 'react';

import { OfflineBanner } from '@/components/feedback/offline-banner';
import { Screen } from '@/components/layout/screen';
import { NoPairingContent } from '@/components/pairing/no-pairing-content';
import { useWorkoutSnapshot } from '@/queries/workout';

import { KeepAwake } from './components/keep-awake';
import { LiveFooter } from './components/live-footer';
import { LiveHeader } from './components/live-header';
import { WorkoutSets } from './components/workout-sets';
import { useNewSetFeedback } from './hooks/use-new-set-feedback';

export const LiveScreen: FC = () => {
    const isFocused = useIsFocused();
    const { data: workout } = useWorkoutSnapshot();
    useNewSetFeedback(workout?.sessions);
    const { pairing = null, sessions = [] } = workout ?? {};

    return (
        <Screen isFullBleed>
            <LiveHeader pairing={pairing} sessions={sessions} isCompact={false} />
            <OfflineBanner />
            {pairing ? (
                <>
                    {isFocused ? <KeepAwake /> : null}
                    <WorkoutSets pairing={pairing} sessions={sessions} />
                    <LiveFooter pairing={pairing} />
                </>
            ) : (
                <NoPairingContent />
            )}
        </Screen>
    );
};
