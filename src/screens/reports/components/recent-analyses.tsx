import { toSessionSet } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { QueryFallback } from '@/components/feedback/query-fallback';
import { Heading } from '@/components/primitives/heading';
import { Text } from '@/components/primitives/text';
import { SetRow } from '@/components/sets/set-row';
import { useRecentSets } from '@/queries/sets';

const styles = StyleSheet.create((theme) => ({
    section: { paddingHorizontal: theme.space(1) },
    heading: { marginVertical: theme.space(2) },
}));

export const RecentAnalyses: FC = () => {
    const { t } = useTranslation('reports');
    const query = useRecentSets();

    return (
        <View role="region" aria-label={t('recent.title')} style={styles.section}>
            <Heading style={styles.heading}>{t('recent.title')}</Heading>
            {query.data ? (
                query.data.map((set) => (
                    <SetRow key={set.id} set={toSessionSet(set)} listKind="mixed" />
                ))
            ) : (
                <QueryFallback query={query} offlineTitle={t('recent.notSaved')} />
            )}
            {query.data?.length === 0 ? <Text tone="muted">{t('recent.empty')}</Text> : null}
        </View>
    );
};
