import { toSessionSet } from '@solemap/core';
import { router } from 'expo-router';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SolePair } from '@/components/charts/sole-pair';
import { QueryFallback } from '@/components/feedback/query-fallback';
import { Card, PressableCard } from '@/components/primitives/card';
import { Chip } from '@/components/primitives/chip';
import { Heading } from '@/components/primitives/heading';
import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';
import { joinFacts } from '@/locale/join-facts';
import { useRecentSets } from '@/queries/sets';

const SOLE_HEIGHT = 112;
const NO_SHARES = { leftMeanShares: null, rightMeanShares: null };

const styles = StyleSheet.create((theme) => ({
    card: { flexDirection: 'row', alignItems: 'center', gap: theme.space(4) },
    texts: { flex: 1, gap: theme.space(1) },
}));

export const LatestAnalysis: FC = () => {
    const { t } = useTranslation(['home', 'common']);
    const { formatSetTitle, formatSetHeadline, formatBalance, formatRecency } = useFormat();
    const recentSets = useRecentSets();

    if (!recentSets.data) {
        return (
            <Card>
                <Heading>{t('latestAnalysis')}</Heading>
                <QueryFallback query={recentSets} />
            </Card>
        );
    }
    if (recentSets.data.length === 0) {
        return (
            <Card style={styles.card}>
                <SolePair shares={NO_SHARES} height={SOLE_HEIGHT} />
                <Text variant="strong" style={styles.texts}>
                    {t('empty')}
                </Text>
            </Card>
        );
    }

    const set = toSessionSet(recentSets.data[0]);
    return (
        <PressableCard style={styles.card} onPress={() => router.push(`/sets/${set.id}`)}>
            <SolePair shares={set} height={SOLE_HEIGHT} />
            <View style={styles.texts}>
                <Text variant="caption" tone="muted">
                    {joinFacts(t('latestAnalysis'), formatRecency(set.recordedAt))}
                </Text>
                <Text variant="heading">
                    {joinFacts(t(`common:mode.${set.exercise}`), formatSetTitle(set))}
                </Text>
                <Text>{formatSetHeadline(set)}</Text>
                {set.leftShare === null ? null : <Chip label={formatBalance(set.leftShare)} />}
            </View>
        </PressableCard>
    );
};
