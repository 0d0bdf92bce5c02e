import { FlashList } from '@shopify/flash-list';
import { sumTotals, type TrainingSession } from '@solemap/core';
import { router } from 'expo-router';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { DeleteButton } from '@/components/buttons/delete-button';
import { SegmentedControl } from '@/components/buttons/segmented-control';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Heading } from '@/components/primitives/heading';
import { DeleteSessionDialog } from '@/components/sessions/delete-session-dialog';
import { SetRow } from '@/components/sets/set-row';
import { TotalsRow } from '@/components/sets/totals-row';
import { useFormat } from '@/hooks/use-format';
import { useWorkoutSnapshot } from '@/queries/workout';

import { SessionFindings } from './session-findings';
import { SessionNote } from './session-note';

const styles = StyleSheet.create((theme) => ({
    header: {
        gap: theme.space(3),
        paddingHorizontal: theme.size.screenPadding,
        paddingVertical: theme.space(2),
    },
    totals: { paddingHorizontal: theme.space(5), paddingVertical: theme.space(2) },
    listTitle: { paddingHorizontal: theme.space(1) },
    item: { paddingHorizontal: theme.size.screenPadding + theme.space(1) },
    footer: { gap: theme.space(2), padding: theme.size.screenPadding },
}));

/** A change of mode starts another session. This switches among those of the latest workout. */
const WorkoutSessionSwitch: FC<{ sessionId: string }> = ({ sessionId }) => {
    const { t } = useTranslation('history');
    const { formatSessionTitle } = useFormat();
    const sessions = useWorkoutSnapshot().data?.sessions ?? [];
    if (sessions.length < 2 || !sessions.some(({ id }) => id === sessionId)) return null;

    return (
        <SegmentedControl
            label={t('session.switch')}
            options={sessions
                .map((session) => ({ value: session.id, label: formatSessionTitle(session) }))
                .reverse()}
            value={sessionId}
            onChange={(id) => router.setParams({ id })}
        />
    );
};

export const SessionContent: FC<{ session: TrainingSession }> = ({ session }) => {
    const { t } = useTranslation(['common', 'history']);

    return (
        <FlashList
            data={session.sets}
            keyExtractor={(set) => set.id}
            renderItem={({ item }) => (
                <View style={styles.item}>
                    <SetRow set={item} session={session} />
                </View>
            )}
            renderScrollComponent={ScrollContent}
            // Replaces the padding and gap of `ScrollContent`, which FlashList cannot measure.
            contentContainerStyle={{}}
            // The note above the sets grows as it is typed, which must not scroll the page.
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={
                <View style={styles.header}>
                    <WorkoutSessionSwitch sessionId={session.id} />
                    <SessionFindings session={session} />
                    <SessionNote key={session.id} session={session} />
                    <View style={styles.totals}>
                        <TotalsRow
                            totals={sumTotals(session.sets)}
                            volumeLabel={t('summary.volume')}
                        />
                    </View>
                    <Heading style={styles.listTitle}>{t('summary.setBySet')}</Heading>
                </View>
            }
            ListFooterComponent={
                <View style={styles.footer}>
                    <DeleteButton
                        label={t('history:deletion.action')}
                        renderDialog={(dialogProps) => (
                            <DeleteSessionDialog session={session} {...dialogProps} />
                        )}
                    />
                </View>
            }
        />
    );
};
