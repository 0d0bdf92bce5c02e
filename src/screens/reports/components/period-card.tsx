import { listSessionSets, type Period, sumTotals } from '@solemap/core';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SegmentedControl } from '@/components/buttons/segmented-control';
import { PeriodPager } from '@/components/calendar/period-pager';
import { QueryFallback } from '@/components/feedback/query-fallback';
import { Card } from '@/components/primitives/card';
import { useHistory } from '@/queries/history';

import { type BarMeasure, DailyBarChart } from './daily-bar-chart';
import { PeriodTotals } from './period-totals';
import { TrainingDays } from './training-days';

const styles = StyleSheet.create((theme) => ({
    pager: { marginTop: -theme.space(2), marginHorizontal: -theme.space(2) },
    measure: { alignSelf: 'center', maxWidth: '100%', marginBottom: -theme.space(1) },
    // About as high as the loaded content, so that the page below does not jump.
    fallback: { minHeight: theme.space(85) },
}));

interface PeriodCardProps {
    period: Period;
    onPeriodChange: (period: Period) => void;
}

export const PeriodCard: FC<PeriodCardProps> = ({ period, onPeriodChange }) => {
    const { t } = useTranslation(['reports', 'common', 'history']);
    const history = useHistory(period);
    const [chosenMeasure, setChosenMeasure] = useState<BarMeasure>();

    const sets = listSessionSets(history.partialData);
    const totals = sumTotals(sets);
    const isBodyWeightOnly = totals.setCount > 0 && totals.volumeKg === 0;
    const measure = chosenMeasure ?? (isBodyWeightOnly ? 'reps' : 'volume');

    return (
        <Card>
            <View style={styles.pager}>
                <PeriodPager period={period} onChange={onPeriodChange} />
            </View>
            {history.data ? (
                <>
                    <PeriodTotals period={period} totals={totals} />
                    <DailyBarChart period={period} sets={sets} measure={measure} />
                    <View style={styles.measure}>
                        <SegmentedControl
                            isOnCard
                            label={t('chart.measure')}
                            options={[
                                { value: 'volume', label: t('common:total.volume') },
                                { value: 'reps', label: t('common:total.reps') },
                            ]}
                            value={measure}
                            onChange={setChosenMeasure}
                        />
                    </View>
                    {period.kind === 'month' && sets.length > 0 ? (
                        <TrainingDays sets={sets} />
                    ) : null}
                </>
            ) : (
                <View style={styles.fallback}>
                    <QueryFallback
                        query={history}
                        offlineTitle={t(`history:calendar.notSaved.${period.kind}`)}
                    />
                </View>
            )}
        </Card>
    );
};
