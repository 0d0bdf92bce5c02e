import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import type { FC } from 'react';

import { OfflineBanner } from '@/components/feedback/offline-banner';
import { Screen } from '@/components/layout/screen';
import { NoPairingContent } from '@/components/pairing/no-pairing-content';
import { findNewestSet, useWorkoutSnapshot } from '@/queries/workout';

import { LiveFooter } from './components/live-footer';
import { LiveHeader } from './components/live-header';
import { WorkoutSets } from './components/workout-sets';
import { useRestSignal } from './feedback/use-rest-signal';
import { useNewSetFeedback } from './hooks/use-new-set-feedback';
import { LiveSetCover } from './live-set/live-set-cover';
import { useLiveSet } from './live-set/use-live-set';

/** Keeps the display on while it is mounted. */
const KeepAwake: FC = () => {
    // On Android, deactivation rejects once the activity is gone.
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    return null;
};

export const LiveScreen: FC = () => {
    const isFocused = useIsFocused();
    const { data: workout } = useWorkoutSnapshot();
    useNewSetFeedback(workout?.sessions);
    const { pairing = null, sessions = [] } = workout ?? {};
    const newestSet = findNewestSet(sessions);
    const liveSet = useLiveSet(pairing, newestSet);
    useRestSignal(newestSet, pairing);

    return (
        <Screen isFullBleed>
            <LiveHeader pairing={pairing} sessions={sessions} isCompact={liveSet !== null} />
            <OfflineBanner />
            {pairing ? (
                <>
                    {isFocused ? <KeepAwake /> : null}
                    <LiveSetCover liveSet={liveSet}>
                        <WorkoutSets pairing={pairing} sessions={sessions} />
                    </LiveSetCover>
                    <LiveFooter pairing={pairing} />
                </>
            ) : (
                <NoPairingContent />
            )}
        </Screen>
    );
};
