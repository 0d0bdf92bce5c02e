import {
    type DaySpan,
    type Exercise,
    EXERCISES,
    getTrailingMonths,
    listSessionSets,
    type SessionSet,
} from '@solemap/core';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/buttons/segmented-control';
import { useIsOnline } from '@/hooks/use-is-online';
import { type HistoryResult, useHistory } from '@/queries/history';
import { useLatestDay } from '@/queries/sets';

const DEFAULT_MONTH_COUNT = 3;

interface TrendRange {
    monthCount: number;
    setMonthCount: (monthCount: number) => void;
    span: DaySpan;
    history: HistoryResult;
    sets: SessionSet[];
}

/** The sets of a selectable number of trailing months. */
export const useTrendRange = (): TrendRange => {
    const isOnline = useIsOnline();
    const [monthCount, setMonthCount] = useState(DEFAULT_MONTH_COUNT);
    const span = getTrailingMonths(useLatestDay(), monthCount);
    const history = useHistory(span);
    // Offline, the saved months are all there is. Online, a finding waits for the whole range.
    const sets = listSessionSets(history.data ?? (isOnline ? [] : history.partialData));
    return { monthCount, setMonthCount, span, history, sets };
};

export const RangeControl: FC<{ range: TrendRange; monthCounts: number[] }> = ({
    range,
    monthCounts,
}) => {
    const { t } = useTranslation('trends');
    return (
        <SegmentedControl
            label={t('range.label')}
            options={monthCounts.map((count) => ({
                value: count,
                label: t('range.months', { count }),
            }))}
            value={range.monthCount}
            onChange={range.setMonthCount}
        />
    );
};

interface ExerciseControlProps {
    value: Exercise;
    onChange: (exercise: Exercise) => void;
}

export const ExerciseControl: FC<ExerciseControlProps> = (props) => {
    const { t } = useTranslation();
    const options = EXERCISES.map((value) => ({ value, label: t(`mode.${value}`) }));
    return <SegmentedControl label={t('exercise')} options={options} {...props} />;
};
