import { toSessionSet } from '@solemap/core';
import { router } from 'expo-router';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SolePair } from '@/components/charts/sole-pair';
import { QueryFallback } from '@/components/feedback/query-fallback';
import { Card, PressableCard } from '@/components/primitives/card';
import { Heading } from '@/components/primitives/heading';
import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';
import { useRecentSets } from '@/queries/sets';

const SOLE_HEIGHT = 116;
const NO_SHARES = { leftMeanShares: null, rightMeanShares: null, leftShare: null };

const styles = StyleSheet.create((theme) => ({
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        justifyContent: 'space-between',
        columnGap: theme.space(3),
    },
    body: { flexDirection: 'row', alignItems: 'center', gap: theme.space(4) },
    texts: { flex: 1, gap: theme.space(1) },
}));

export const LatestAnalysis: FC = () => {
    const { t } = useTranslation(['home', 'common']);
    const { formatSetTitle, formatSetHeadline, formatBalance, formatRecency } = useFormat();
    const recentSets = useRecentSets();
    const latestSet = recentSets.data?.at(0);

    if (!latestSet) {
        return (
            <Card>
                <Heading>{t('latestAnalysis')}</Heading>
                {recentSets.data ? (
                    <View style={styles.body}>
                        <SolePair shares={NO_SHARES} height={SOLE_HEIGHT} />
                        <Text tone="muted" style={styles.texts}>
                            {t('noAnalysis')}
                        </Text>
                    </View>
                ) : (
                    <QueryFallback query={recentSets} />
                )}
            </Card>
        );
    }

    const set = toSessionSet(latestSet);
    return (
        <PressableCard onPress={() => router.push(`/sets/${set.id}`)}>
            <View style={styles.header}>
                <Text variant="heading">{t('latestAnalysis')}</Text>
                <Text variant="caption" tone="muted">
                    {formatRecency(set)}
                </Text>
            </View>
            <View style={styles.body}>
                <SolePair shares={set} height={SOLE_HEIGHT} />
                <View style={styles.texts}>
                    <Text variant="caption" tone="muted">
                        {t(`common:mode.${set.exercise}`)}
                    </Text>
                    <Text variant="metric" maxFontSizeMultiplier={1.15}>
                        {formatSetTitle(set)}
                    </Text>
                    <Text>{formatSetHeadline(set)}</Text>
                    <Text variant="caption" tone="muted">
                        {formatBalance(set.leftShare)}
                    </Text>
                </View>
            </View>
        </PressableCard>
    );
};
