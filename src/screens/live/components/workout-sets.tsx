import { joinFacts, type Pairing, sumTotals, type TrainingSession } from '@solemap/core';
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
import { UnconfirmedSetsCard } from '@/components/pairing/unconfirmed-sets-card';
import { Text } from '@/components/primitives/text';
import { MeasuredLoadNotice } from '@/components/sets/measured-load-notice';
import { TagPicker } from '@/components/tags/tag-picker';
import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-is-online';
import { useIsKioskOffline } from '@/queries/kiosk-connection';
import { getNextSetup, useNextSetup } from '@/queries/pairing-setup';
import { useUnconfirmedSets } from '@/queries/unconfirmed-sets';
import { findNewestSet } from '@/queries/workout';
import { usePairingStore } from '@/stores/pairing';

import { useChangeSetup } from '../hooks/use-change-setup';
import { LastCoachNote, SessionCoachNote } from './coach-notes';
import { EarlierSets } from './earlier-sets';
import { NewestSetCard } from './newest-set-card';
import { RestTimer } from './rest-timer';
import { SetupError } from './setup-error';

const styles = StyleSheet.create((theme) => ({
    restRow: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: theme.space(2),
    },
    totals: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        columnGap: theme.space(4),
    },
}));

const NextSetTags: FC<{ pairingId: string; isSingleRow: boolean }> = ({
    pairingId,
    isSingleRow,
}) => {
    const { t } = useTranslation('live');
    const changeSetup = useChangeSetup(pairingId);
    return (
        <TagPicker
            isSingleRow={isSingleRow}
            label={t('tags.label')}
            names={useNextSetup().tags}
            disabled={!useIsOnline()}
            onChange={(tags) => changeSetup({ tags })}
        />
    );
};

const SessionTotals: FC<{ session: TrainingSession }> = ({ session }) => {
    const { t } = useTranslation(['live', 'common']);
    const { setCount, repCount, volumeKg } = sumTotals(session.sets);
    const volumeText = `${t('sessionVolume')}: ${useFormat().formatMass(volumeKg)}`;

    return (
        <View style={styles.totals}>
            <Text variant="caption" tone="muted">
                {joinFacts(
                    t('common:count.sets', { count: setCount }),
                    t('common:count.reps', { count: repCount }),
                )}
            </Text>
            <Text isCentered role="group" aria-label={volumeText} variant="caption" tone="muted">
                {volumeText}
            </Text>
        </View>
    );
};

interface WorkoutSetsProps {
    pairing: Pairing;
    sessions: TrainingSession[];
}

/** The session of the current mode, above the sessions of the workout's other modes. */
export const WorkoutSets: FC<WorkoutSetsProps> = ({ pairing, sessions }) => {
    const { t } = useTranslation('live');
    const session = sessions.find(({ mode }) => mode === (pairing.mode ?? mode));
    const newestSet = session?.sets.at(-1);
    const restSet = findNewestSet(sessions);
    const isActive = pairing.state === 'active';
    const isKioskOffline = useIsKioskOffline(pairing);
    const isKioskReady = isActive && !isKioskOffline;

    // Unless the user has since chosen another load, the next set would repeat the wrong one.
    const changeSetup = useChangeSetup(pairing.id);
    const applyMeasuredLoad = (loadKg: number): void => {
        const isSameLift =
            newestSet?.exercise === pairing.exercise && newestSet.loadKg === getNextSetup().loadKg;
        if (isActive && isSameLift) changeSetup({ loadKg });
    };

    const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
    const newestSetId = newestSet?.id;
    const failedSetup = usePairingStore((state) => state.failedSetup);
    const hasQuestion = useUnconfirmedSets().length > 0;
    useEffect(() => {
        // Each of these appears at the top, but a focused coach note stays in view.
        if (!KeyboardController.isVisible()) scrollRef.current?.scrollTo({ y: 0, animated: false });
    }, [newestSetId, failedSetup, hasQuestion]);

    return (
        <>
            {isKioskOffline ? <KioskOfflineNotice /> : null}
            <ScrollContent ref={scrollRef}>
                <SetupError pairing={pairing} />
                <View style={styles.restRow}>
                    {restSet ? <RestTimer key={restSet.id} set={restSet} /> : null}
                    {isActive ? (
                        <NextSetTags pairingId={pairing.id} isSingleRow={Boolean(restSet)} />
                    ) : null}
                </View>
                <UnconfirmedSetsCard />
                {session && newestSet ? (
                    <>
                        <NewestSetCard set={newestSet} session={session} />
                        <MeasuredLoadNotice
                            set={newestSet}
                            sessionId={session.id}
                            onApplied={applyMeasuredLoad}
                        />
                    </>
                ) : null}
                {session?.mode === 'pt' ? (
                    <SessionCoachNote key={session.id} session={session} />
                ) : null}
                {pairing.exercise && !session?.coachNote ? (
                    <LastCoachNote
                        pairing={pairing}
                        exercise={pairing.exercise}
                        sessions={sessions}
                        isExpandedByDefault={!session}
                    />
                ) : null}
                {session ? (
                    <>
                        <EarlierSets isCurrent session={session} />
                        <SessionTotals session={session} />
                    </>
                ) : (
                    <StateMessage
                        icon={Footprints}
                        title={t(isKioskReady ? 'waiting.title' : 'noSets')}
                        description={isKioskReady ? t('waiting.description') : undefined}
                    />
                )}
                {sessions
                    .filter((otherSession) => otherSession !== session)
                    .map((otherSession) => (
                        <EarlierSets key={otherSession.id} session={otherSession} />
                    ))}
            </ScrollContent>
        </>
    );
};
