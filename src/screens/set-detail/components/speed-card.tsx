import {
    getSpeedLoss,
    listCountedReps,
    listRepSpeeds,
    type RepSpeed,
    type SetSummary,
} from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';

import { RepPager } from './rep-pager';
import { CellText } from './rep-table-rows';
import { SectionCard } from './section-card';

const styles = StyleSheet.create((theme) => ({
    row: { flexDirection: 'row', alignItems: 'center', minHeight: theme.space(7) },
    repIndex: { width: '12%' },
    track: { flex: 1 },
    bar: (percentage: number) => ({
        width: `${percentage}%`,
        height: theme.space(2),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.phase.ascent,
    }),
    speed: { width: '31%', textAlign: 'right' },
    rise: { width: '23%', textAlign: 'right' },
}));

interface SpeedRowProps {
    repIndex: number;
    /** `undefined` for a rep that is excluded or has no displacement. */
    speed: RepSpeed | undefined;
    maxSpeedMps: number;
    isExcluded: boolean;
}

const SpeedRow: FC<SpeedRowProps> = ({ repIndex, speed, maxSpeedMps, isExcluded }) => {
    const { t } = useTranslation('setDetail');
    const { formatLength, formatNumber, formatSpeed } = useFormat();
    const texts = speed
        ? [formatSpeed(speed.speedMps), formatLength(speed.displacementM)]
        : [t(isExcluded ? 'exclusion.label' : 'notMeasured')];

    return (
        <View
            accessible
            role="group"
            aria-label={`${t('rep', { index: repIndex })}: ${texts.join(', ')}`}
            style={styles.row}
        >
            <CellText isTabular style={styles.repIndex}>
                {formatNumber(repIndex)}
            </CellText>
            {speed ? (
                <>
                    <View style={styles.track}>
                        <View
                            style={styles.bar(
                                Math.round((100 * speed.speedMps) / maxSpeedMps) || 0,
                            )}
                        />
                    </View>
                    <CellText isTabular style={styles.speed}>
                        {texts[0]}
                    </CellText>
                    <CellText isTabular style={styles.rise}>
                        {texts[1]}
                    </CellText>
                </>
            ) : (
                <CellText tone="muted">{texts[0]}</CellText>
            )}
        </View>
    );
};

/** How far and how fast each rep rose. Renders nothing if the kiosk measured no displacement. */
export const SpeedCard: FC<{ set: SetSummary }> = ({ set }) => {
    const { t } = useTranslation('setDetail');
    const { formatPercent } = useFormat();
    const speeds = listRepSpeeds(listCountedReps(set));
    if (speeds.length === 0) return null;

    const loss = getSpeedLoss(speeds);
    const finding =
        loss &&
        (loss.ratio > 0
            ? t('speed.loss', { loss: formatPercent(loss.ratio), index: loss.fastest.repIndex })
            : t('speed.noLoss'));

    return (
        <SectionCard title={t('speed.title')} finding={finding} testID="speed-card">
            <RepPager
                repBoundaries={set.repBoundaries}
                renderRow={({ repIndex }) => (
                    <SpeedRow
                        key={repIndex}
                        repIndex={repIndex}
                        speed={speeds.find((speed) => speed.repIndex === repIndex)}
                        maxSpeedMps={(loss?.fastest ?? speeds[0]).speedMps}
                        isExcluded={set.excludedRepIndexes.includes(repIndex)}
                    />
                )}
            />
            <Text variant="caption" tone="muted">
                {t('speed.explanation')}
            </Text>
        </SectionCard>
    );
};
