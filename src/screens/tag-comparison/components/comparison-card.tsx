import {
    compareTags,
    getExtent,
    getHeavierFoot,
    getMean,
    isBalanceMeasure,
    joinFacts,
    type MeasureComparison,
    type SessionSet,
    splitBalance,
    type TagSelection,
} from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Card } from '@/components/primitives/card';
import { Heading } from '@/components/primitives/heading';
import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';
import { useMeasureFormat } from '@/hooks/use-measure-format';

/** Three columns must fit on a narrow phone. */
const MAX_TABLE_FONT_SCALE = 1.3;

const styles = StyleSheet.create((theme) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(2),
        paddingVertical: theme.space(2),
        borderBottomWidth: StyleSheet.hairlineWidth,
        borderBottomColor: theme.colors.line,
    },
    name: { flex: 4 },
    cell: { flex: 3, textAlign: 'right' },
}));

const MeasureTable: FC<{ names: string[]; measures: MeasureComparison[] }> = ({
    names,
    measures,
}) => {
    const { t } = useTranslation(['tagComparison', 'focus']);
    const { formatMeasureName, formatMeasureValue } = useMeasureFormat();
    const textProps = {
        maxFontSizeMultiplier: MAX_TABLE_FONT_SCALE,
        variant: 'caption',
        tone: 'muted',
    } as const;

    return (
        <View>
            <View aria-hidden style={styles.row}>
                <View style={styles.name} />
                {names.map((name, index) => (
                    <Text key={index} {...textProps} style={styles.cell}>
                        {name}
                    </Text>
                ))}
            </View>
            {measures.map(({ measure, means, isClear }) => {
                const values = means.map((mean) => formatMeasureValue(measure, mean));
                const rowProps = isClear
                    ? ({ ...textProps, variant: 'label', tone: 'default' } as const)
                    : textProps;
                return (
                    <View
                        key={measure}
                        accessible
                        role="group"
                        aria-label={joinFacts(
                            formatMeasureName(measure),
                            ...names.map((name, index) => `${name}: ${values[index]}`),
                            t(isClear ? 'clear' : 'focus:noChange'),
                        )}
                        style={styles.row}
                    >
                        <View style={styles.name}>
                            <Text {...rowProps}>{formatMeasureName(measure)}</Text>
                            {isClear ? (
                                <Text {...textProps} tone="accent">
                                    {t('clear')}
                                </Text>
                            ) : null}
                        </View>
                        {values.map((value, index) => (
                            <Text key={index} isTabular {...rowProps} style={styles.cell}>
                                {value}
                            </Text>
                        ))}
                    </View>
                );
            })}
        </View>
    );
};

interface ComparisonCardProps {
    sets: SessionSet[];
    selection: TagSelection;
}

export const ComparisonCard: FC<ComparisonCardProps> = ({ sets, selection }) => {
    const { t } = useTranslation(['tagComparison', 'focus', 'common']);
    const { timeZone, formatMass, formatNumber, formatPercent } = useFormat();
    const { formatMeasureValue } = useMeasureFormat();
    const { tag, otherTag } = selection;
    const comparison = compareTags(sets, selection, timeZone);

    if (comparison.kind === 'needsSessions') {
        const [count, otherCount] = comparison.sessionCounts;
        const otherSide = otherTag
            ? t('needs.with', { tag: otherTag, sessionCount: otherCount })
            : t('needs.without', { tag, sessionCount: otherCount });
        return (
            <Card testID="tag-comparison">
                <View>
                    <Heading variant="metric">
                        {t('focus:needsSessions.title', { count: count + otherCount })}
                    </Heading>
                    <Text>
                        {joinFacts(
                            count > 0 && t('needs.with', { tag, sessionCount: count }),
                            otherCount > 0 && otherSide,
                        )}
                    </Text>
                </View>
                <Text variant="caption" tone="muted">
                    {t(comparison.hasDissimilarLoads ? 'needs.similarLoads' : 'needs.hint')}
                </Text>
            </Card>
        );
    }

    /** A balance is given as the share of the foot that carries more. */
    const describeMeasure = ({
        measure,
        means,
    }: MeasureComparison): { name: string; values: string[] } => {
        if (!isBalanceMeasure(measure)) {
            return {
                name: t(`measure.${measure}`),
                values: means.map((mean) => formatMeasureValue(measure, mean)),
            };
        }
        const foot = getHeavierFoot(getMean(means));
        return {
            name: t(`measure.${measure}.${foot}`),
            values: means.map((mean) => formatPercent(splitBalance(mean)[foot])),
        };
    };

    const { headline, measures } = comparison;
    const [count, otherCount] = headline?.setCounts ?? comparison.sets.map(({ length }) => length);
    const sides = t('sides', {
        tag,
        sets: t('common:count.sets', { count }),
        otherTag: otherTag ?? t('rest.inSentence'),
        otherCount: formatNumber(otherCount),
    });
    const finding = headline && describeMeasure(headline);
    const values = { value: finding?.values[0], otherValue: finding?.values[1] };
    const loads = getExtent(comparison.sets.flat().map(({ loadKg }) => loadKg)).map(formatMass);

    return (
        <Card testID="tag-comparison">
            <View>
                <Heading variant={finding ? 'title' : 'metric'}>
                    {finding ? t('values', values) : t('focus:noChange')}
                </Heading>
                <Text>
                    {finding
                        ? t('finding', { sides, measure: finding.name, ...values })
                        : t('noFinding', { sides })}
                </Text>
            </View>
            <MeasureTable names={[tag, otherTag ?? t('rest.label')]} measures={measures} />
            <Text variant="caption" tone="muted">
                {t('method', { loads: [...new Set(loads)].join(' – ') })}
            </Text>
        </Card>
    );
};
