import {
    createTagFilter,
    type Exercise,
    EXERCISES,
    exerciseSchema,
    isTrendSet,
    listSetTags,
} from '@solemap/core';
import ChartScatter from 'lucide-react-native/icons/chart-scatter';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { RadioChips } from '@/components/buttons/radio-chips';
import { QueryFallback } from '@/components/feedback/query-fallback';
import { StateMessage } from '@/components/feedback/state-message';
import { Card } from '@/components/primitives/card';
import { Heading } from '@/components/primitives/heading';
import { Text } from '@/components/primitives/text';
import { ExerciseControl, RangeControl, useTrendRange } from '@/components/trends/trend-filters';
import { useIsOnline } from '@/hooks/use-is-online';
import { useTimeZone } from '@/hooks/use-today';
import { useRecentSets } from '@/queries/sets';

import { ChartPicker } from './components/chart-picker';
import { TrendExplorer } from './components/trend-explorer';
import { createTrendSeries, TREND_CHARTS, type TrendChart } from './trend-series';

const MONTH_COUNTS = [1, 3, 12];

const styles = StyleSheet.create((theme) => ({
    section: { gap: theme.space(3), marginTop: theme.space(2) },
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: theme.space(2),
        paddingLeft: theme.space(1),
    },
    // About the height of a chart, so that the page does not jump while a longer range loads.
    card: (isLoading: boolean) => ({ minHeight: isLoading ? theme.space(135) : 0 }),
}));

export const Trends: FC = () => {
    const { t } = useTranslation('trends');
    const isOnline = useIsOnline();
    const range = useTrendRange();
    const { span, history } = range;
    const [chosenTag, setChosenTag] = useState<string | null>(null);
    const [chart, setChart] = useState<TrendChart>(TREND_CHARTS[0]);
    const [chosenExercise, setChosenExercise] = useState<Exercise>();
    const latestExercise = exerciseSchema.safeParse(useRecentSets().data?.[0]?.exercise).data;
    const exercise = chosenExercise ?? latestExercise ?? EXERCISES[0];

    const tags = listSetTags(
        range.sets.filter((set) => set.exercise === exercise && isTrendSet(set)),
    );
    const tag = tags.find((name) => name === chosenTag) ?? null;
    const sets = tag === null ? range.sets : range.sets.filter(createTagFilter(tag));
    const series = createTrendSeries(chart, sets, exercise, useTimeZone());
    const hasPoints = series.points.length > 0;

    return (
        <View role="region" aria-label={t('title')} style={styles.section}>
            <View style={styles.header}>
                <Heading>{t('title')}</Heading>
                <View>
                    <RangeControl range={range} monthCounts={MONTH_COUNTS} />
                </View>
            </View>
            <ExerciseControl value={exercise} onChange={setChosenExercise} />
            {tags.length > 0 ? (
                <RadioChips
                    isScrollable
                    label={t('tag.label')}
                    options={[
                        { value: null, label: t('tag.all') },
                        ...tags.map((name) => ({ value: name, label: name })),
                    ]}
                    value={tag}
                    onChange={setChosenTag}
                />
            ) : null}
            <Card style={styles.card(isOnline && !history.data && !history.error)}>
                <ChartPicker sets={sets} exercise={exercise} value={chart} onChange={setChart} />
                {hasPoints ? (
                    <TrendExplorer
                        series={series}
                        span={span}
                        missingMonthKeys={history.missingMonthKeys}
                        sets={sets}
                    />
                ) : history.data ? (
                    <StateMessage
                        icon={ChartScatter}
                        title={t(`empty.${exercise}`)}
                        description={t('empty.hint')}
                    />
                ) : (
                    <QueryFallback query={history} offlineTitle={t('offline')} />
                )}
            </Card>
            {hasPoints ? (
                <Text isCentered variant="caption" tone="muted">
                    {t('hint')}
                </Text>
            ) : null}
        </View>
    );
};
