import { joinFacts, type SessionSet } from '@solemap/core';
import { router } from 'expo-router';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/components/primitives/text';
import { SetRow } from '@/components/sets/set-row';
import { useFormat } from '@/hooks/use-format';

import { useTrendText } from '../hooks/use-trend-text';
import { PointStepper } from './point-stepper';
import type { TrendCanvasProps } from './trend-canvas';
import { TrendLegend } from './trend-legend';
import { TrendPlot } from './trend-plot';

const styles = StyleSheet.create((theme) => ({
    selection: {
        gap: theme.space(1),
        paddingTop: theme.space(3),
        borderTopWidth: 1,
        borderTopColor: theme.colors.line,
    },
}));

/** The finding, the plot and the selected set of a series that has at least one point. */
export const TrendExplorer: FC<TrendCanvasProps & { sets: SessionSet[] }> = ({
    series,
    span,
    missingMonthKeys,
    sets,
}) => {
    const { t } = useTranslation('trends');
    const { formatSetTitle, formatDayAndTime } = useFormat();
    const { describeSeries, formatValue } = useTrendText();
    const { chart, points } = series;
    const { valueText, sentence } = describeSeries(series);

    // The selection follows its set from one chart to the next, and defaults to the last point.
    const [selectedSetId, setSelectedSetId] = useState<string>();
    const matchingIndex = points.findIndex((point) => point.setId === selectedSetId);
    const selectedIndex = matchingIndex === -1 ? points.length - 1 : matchingIndex;
    const selectedPoint = points[selectedIndex];
    const selectedSet = sets.find((set) => set.id === selectedPoint.setId)!;

    const selectPoint = (index: number): void => setSelectedSetId(points[index].setId);
    const handlePointPress = (index: number): void =>
        index === matchingIndex ? router.push(`/sets/${selectedSet.id}`) : selectPoint(index);

    return (
        <>
            <View>
                <Text aria-hidden variant="title">
                    {valueText}
                </Text>
                <Text tone="muted">{sentence}</Text>
            </View>
            {missingMonthKeys.length > 0 ? (
                <Text variant="label">{t('unsaved', { count: missingMonthKeys.length })}</Text>
            ) : null}
            <TrendPlot
                series={series}
                span={span}
                missingMonthKeys={missingMonthKeys}
                selectedIndex={selectedIndex}
                onPointPress={handlePointPress}
            />
            <TrendLegend series={series} hasMissingMonths={missingMonthKeys.length > 0} />
            <View style={styles.selection}>
                <PointStepper
                    index={selectedIndex}
                    count={points.length}
                    valueText={formatValue(chart, selectedPoint.value)}
                    spokenSet={joinFacts(
                        formatSetTitle(selectedSet),
                        formatDayAndTime(selectedSet),
                    )}
                    onChange={selectPoint}
                />
                <SetRow set={selectedSet} listKind="mixed" />
            </View>
        </>
    );
};
