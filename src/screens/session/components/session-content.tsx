import { FlashList } from '@shopify/flash-list';
import { sumTotals, type TrainingSession } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { ScrollContent } from '@/components/layout/scroll-content';
import { Card } from '@/components/primitives/card';
import { CoachNote } from '@/components/sessions/coach-note';
import { SetRow } from '@/components/sets/set-row';
import { TotalsRow } from '@/components/sets/totals-row';

import { DeleteSessionButton } from './delete-session-button';

const styles = StyleSheet.create((theme) => ({
    header: {
        gap: theme.space(3),
        paddingHorizontal: theme.size.screenPadding,
        paddingTop: theme.space(2),
        paddingBottom: theme.space(3),
    },
    item: { paddingHorizontal: theme.size.screenPadding + theme.space(1) },
    footer: { gap: theme.space(2), padding: theme.size.screenPadding },
}));

export const SessionContent: FC<{ session: TrainingSession }> = ({ session }) => {
    const { t } = useTranslation('history');
    const { bottom } = useSafeAreaInsets();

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
            contentContainerStyle={{ paddingBottom: bottom }}
            // The note above the sets grows as it is typed, which must not scroll the page.
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={
                <View style={styles.header}>
                    <Card>
                        <TotalsRow
                            totals={sumTotals(session.sets)}
                            volumeLabel={t('session.volume')}
                        />
                    </Card>
                    <CoachNote sessionId={session.id} />
                </View>
            }
            ListFooterComponent={
                <View style={styles.footer}>
                    <DeleteSessionButton session={session} />
                </View>
            }
        />
    );
};
