import { listSessionSets, type Pairing, sumTotals, type TrainingSession } from '@solemap/core';
import Footprints from 'lucide-react-native/icons/footprints';
import { type FC, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
    type KeyboardAwareScrollViewRef,
    KeyboardController,
} from 'react-native-keyboard-controller';
import { StyleSheet } from 'react-native-unistyles';

import { StateMessage } from '@/components/feedback/state-message';
import { ScrollContent } from '@/components/layout/scroll-content';
import { KioskOfflineNotice } from '@/components/pairing/kiosk-offline-notice';
import { CoachNote } from '@/components/sessions/coach-note';
import { TotalsRow } from '@/components/sets/totals-row';
import { useIsKioskOffline } from '@/queries/kiosk-connection';
import { usePairingStore } from '@/stores/pairing';

import { EarlierSets } from './earlier-sets';
import { LoadError } from './load-error';
import { NewestSetCard } from './newest-set-card';

const styles = StyleSheet.create((theme) => ({
    totals: { paddingHorizontal: theme.space(5), paddingTop: theme.space(1) },
}));

interface WorkoutSetsProps {
    pairing: Pairing;
    sessions: TrainingSession[];
}

/** The session of the current mode, above the sessions of the workout's other modes. */
export const WorkoutSets: FC<WorkoutSetsProps> = ({ pairing, sessions }) => {
    const { t } = useTranslation('live');
    const session = sessions.find(({ mode }) => mode === (pairing.mode ?? mode));
    const newestSet = session?.sets.at(-1);
    const isKioskOffline = useIsKioskOffline(pairing);
    const isKioskReady = pairing.state === 'active' && !isKioskOffline;
    const hasSetOfPairing = listSessionSets(sessions).some(
        ({ recordedAt }) => Date.parse(recordedAt) >= Date.parse(pairing.startedAt),
    );

    const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
    const newestSetId = newestSet?.id;
    const failedLoad = usePairingStore((state) => state.failedLoad);
    useEffect(() => {
        // A new set and a load error appear at the top, but a focused coach note stays in view.
        if (!KeyboardController.isVisible()) scrollRef.current?.scrollTo({ y: 0, animated: false });
    }, [newestSetId, failedLoad]);

    return (
        <>
            {isKioskOffline ? <KioskOfflineNotice hasReceivedPairing={hasSetOfPairing} /> : null}
            <ScrollContent ref={scrollRef}>
                <LoadError pairing={pairing} />
                <View style={styles.totals}>
                    <TotalsRow
                        totals={sumTotals(session?.sets ?? [])}
                        volumeLabel={t('sessionVolume')}
                    />
                </View>
                {session && newestSet ? (
                    <>
                        <NewestSetCard set={newestSet} session={session} />
                        <CoachNote key={session.id} sessionId={session.id} />
                    </>
                ) : (
                    <StateMessage
                        icon={Footprints}
                        title={t(isKioskReady ? 'waiting.title' : 'noSets')}
                        description={isKioskReady ? t('waiting.description') : undefined}
                    />
                )}
                {session ? <EarlierSets isCurrent session={session} /> : null}
                {sessions
                    .filter((otherSession) => otherSession !== session)
                    .map((otherSession) => (
                        <EarlierSets key={otherSession.id} session={otherSession} />
                    ))}
            </ScrollContent>
        </>
    );
};
