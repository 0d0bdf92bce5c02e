import { FEET } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { HeatLegend } from '@/components/charts/heat-legend';
import { SOLE_HEIGHT, SOLE_WIDTH } from '@/components/charts/sole-geometry';
import { SolePair } from '@/components/charts/sole-pair';
import { Card } from '@/components/primitives/card';
import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';
import { joinFacts } from '@/locale/join-facts';

import { useCardWidth } from '../hooks/use-card-width';
import { PAIR_ORDER, type SetPair } from '../set-pair';

const COLUMN_GAP = 24;
const MAX_SOLE_HEIGHT = 190;

const styles = StyleSheet.create((theme) => ({
    columns: { flexDirection: 'row', gap: COLUMN_GAP },
    column: { flex: 1, alignItems: 'center' },
    soles: { marginVertical: theme.space(2) },
    text: { alignSelf: 'stretch' },
}));

export const SolesCard: FC<{ sets: SetPair }> = ({ sets }) => {
    const { t } = useTranslation(['compare', 'common']);
    const { formatSetTitle, formatDayAndTime, formatSoleSummary } = useFormat();
    const soleWidth = (useCardWidth() - COLUMN_GAP) / (PAIR_ORDER.length * FEET.length);
    const soleHeight = Math.min((soleWidth * SOLE_HEIGHT) / SOLE_WIDTH, MAX_SOLE_HEIGHT);

    return (
        <Card>
            <View style={styles.columns}>
                {PAIR_ORDER.map((position) => {
                    const set = sets[position];
                    const title = formatSetTitle(set);
                    const time = formatDayAndTime(set.recordedAt);
                    const kind = joinFacts(
                        t(`common:mode.${set.exercise}`),
                        set.isWarmup
                            ? t('common:set.warmup')
                            : t('common:set.number', { index: set.index }),
                    );
                    const summary = joinFacts(
                        t(`order.${position}`),
                        title,
                        kind,
                        time,
                        ...FEET.map((foot) => formatSoleSummary(foot, set[`${foot}MeanShares`])),
                    );
                    return (
                        <View
                            key={position}
                            accessible
                            role="img"
                            aria-label={summary}
                            style={styles.column}
                        >
                            <Text isCentered variant="label" tone="muted" style={styles.text}>
                                {t(`order.${position}`)}
                            </Text>
                            <View style={styles.soles}>
                                <SolePair shares={set} height={soleHeight} />
                            </View>
                            <Text
                                isCentered
                                variant="strong"
                                maxFontSizeMultiplier={1.5}
                                style={styles.text}
                            >
                                {title}
                            </Text>
                            {[kind, time].map((caption) => (
                                <Text
                                    key={caption}
                                    isCentered
                                    variant="caption"
                                    tone="muted"
                                    style={styles.text}
                                >
                                    {caption}
                                </Text>
                            ))}
                        </View>
                    );
                })}
            </View>
            <HeatLegend />
        </Card>
    );
};
