import { getReportedShare, joinFacts, toSessionSet } from '@solemap/core';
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

const SOLE_HEIGHT = 88;
const NO_SHARES = { leftMeanShares: null, rightMeanShares: null, leftShare: null };

const styles = StyleSheet.create((theme) => ({
    body: { flexDirection: 'row', alignItems: 'center', gap: theme.space(4) },
    texts: { flex: 1 },
}));

export const LatestAnalysis: FC = () => {
    const { t } = useTranslation(['home', 'common']);
    const { formatSetTitle, formatSetHeadline, formatShortBalance, formatRecency } = useFormat();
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
    const leftShare = getReportedShare(set, 'leftShare');
    return (
        <PressableCard style={styles.body} onPress={() => router.push(`/sets/${set.id}`)}>
            <SolePair shares={set} height={SOLE_HEIGHT} />
            <View style={styles.texts}>
                <Text variant="caption" tone="muted">
                    {t('latestAnalysis')}
                </Text>
                <Text variant="metric" maxFontSizeMultiplier={1.15}>
                    {formatSetTitle(set)}
                </Text>
                <Text>{formatSetHeadline(set)}</Text>
                <Text variant="caption" tone="muted">
                    {joinFacts(
                        leftShare !== null && formatShortBalance(leftShare),
                        t(`common:mode.${set.exercise}`),
                        set.isWarmup && t('common:set.warmup'),
                        formatRecency(set),
                    )}
                </Text>
            </View>
        </PressableCard>
    );
};
