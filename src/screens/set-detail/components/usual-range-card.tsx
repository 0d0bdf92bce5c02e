import {
    createLinearScale,
    getReportedShare,
    getUsualRange,
    joinFacts,
    type SessionSet,
    SHARE_METRICS,
    type ShareMetric,
    type UsualRange,
} from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';

import { ExplainButton } from './explain-button';
import { SectionCard } from './section-card';

const DOT_SIZE = 14;
const TRACK_HEIGHT = 6;
/** The track reaches at least this share beyond the middle of the range, on each side. */
const MIN_TRACK_RADIUS = 0.15;

const styles = StyleSheet.create((theme) => ({
    row: {
        justifyContent: 'center',
        gap: theme.space(2),
        minHeight: theme.size.touchTarget,
        paddingVertical: theme.space(2),
    },
    texts: { flexDirection: 'row', alignItems: 'center', gap: theme.space(3) },
    labels: { flex: 1 },
    track: {
        height: TRACK_HEIGHT,
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.line,
    },
    band: (startPercent: number, endPercent: number) => ({
        position: 'absolute',
        left: `${startPercent}%`,
        width: `${endPercent - startPercent}%`,
        minWidth: TRACK_HEIGHT,
        height: TRACK_HEIGHT,
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.accentText,
    }),
    dot: (percent: number) => ({
        position: 'absolute',
        top: (TRACK_HEIGHT - DOT_SIZE) / 2,
        left: `${percent}%`,
        width: DOT_SIZE,
        height: DOT_SIZE,
        marginLeft: -DOT_SIZE / 2,
        borderWidth: 2,
        borderRadius: theme.radius.pill,
        borderColor: theme.colors.card,
        backgroundColor: theme.colors.text,
    }),
}));

const RangeTrack: FC<{ value: number; range: UsualRange }> = ({ value, range: { min, max } }) => {
    const center = (min + max) / 2;
    const radius = Math.max(MIN_TRACK_RADIUS, max - center, Math.abs(value - center));
    const toPercent = createLinearScale([center - radius, center + radius], [5, 95]);
    return (
        <View style={styles.track}>
            <View style={styles.band(toPercent(min), toPercent(max))} />
            <View style={styles.dot(toPercent(value))} />
        </View>
    );
};

interface ShareRowProps {
    metric: ShareMetric;
    value: number;
    range: UsualRange | null;
}

const ShareRow: FC<ShareRowProps> = ({ metric, value, range }) => {
    const { t } = useTranslation(['setDetail', 'common']);
    const { formatPercent } = useFormat();
    const label = t(`common:share.${metric}`);
    const rangeText =
        range && t('usual.range', { min: formatPercent(range.min), max: formatPercent(range.max) });

    return (
        <ExplainButton
            aria-label={joinFacts(`${label}: ${formatPercent(value)}`, rangeText)}
            title={label}
            value={formatPercent(value)}
            explanation={t(`explanation.${metric}`)}
            style={styles.row}
        >
            <View style={styles.texts}>
                <View style={styles.labels}>
                    <Text variant="label">{label}</Text>
                    {rangeText ? (
                        <Text variant="caption" tone="muted">
                            {rangeText}
                        </Text>
                    ) : null}
                </View>
                <Text isTabular variant="heading">
                    {formatPercent(value)}
                </Text>
            </View>
            {range ? <RangeTrack value={value} range={range} /> : null}
        </ExplainButton>
    );
};

interface UsualRangeCardProps {
    set: SessionSet;
    earlierSets: SessionSet[];
}

/** The set's mean shares, each beside the user's usual range once there are enough earlier sets. */
export const UsualRangeCard: FC<UsualRangeCardProps> = ({ set, earlierSets }) => {
    const { t } = useTranslation('setDetail');
    const rows = SHARE_METRICS.flatMap((metric) => {
        const value = getReportedShare(set, metric);
        return value === null
            ? []
            : { metric, value, range: getUsualRange(set, earlierSets, metric) };
    });
    if (rows.length === 0) return null;

    const setCount = rows[0].range?.setCount;
    return (
        <SectionCard title={t('usual.title')} testID="usual-range-card">
            <View>
                {rows.map((row) => (
                    <ShareRow key={row.metric} {...row} />
                ))}
            </View>
            <Text variant="caption" tone="muted">
                {setCount ? t('usual.source', { setCount }) : t('usual.tooFewSets')}
            </Text>
        </SectionCard>
    );
};
