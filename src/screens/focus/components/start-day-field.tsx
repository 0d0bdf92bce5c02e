import {
    type DayKey,
    DAYS_PER_WEEK,
    getMonthGrid,
    getMonthKey,
    getPeriod,
    joinFacts,
    shiftDay,
} from '@solemap/core';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { RadioChips } from '@/components/buttons/radio-chips';
import { DayGrid } from '@/components/calendar/day-grid';
import { PeriodPager } from '@/components/calendar/period-pager';
import { FieldFrame } from '@/components/forms/field-frame';
import { Card } from '@/components/primitives/card';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/hooks/use-today';
import { useHistory } from '@/queries/history';

const PRESET_WEEK_COUNTS = [0, 6, 12];

const styles = StyleSheet.create((theme) => ({
    card: { gap: theme.space(1), marginTop: theme.space(1), padding: theme.space(2) },
    pager: { padding: theme.space(1) },
}));

interface StartDayFieldProps {
    value: DayKey;
    onChange: (dayKey: DayKey) => void;
}

/** Presets over a calendar that marks the training days. */
export const StartDayField: FC<StartDayFieldProps> = ({ value, onChange }) => {
    const { t } = useTranslation(['focus', 'common']);
    const { formatDay } = useFormat();
    const today = useToday();
    const [month, setMonth] = useState(getPeriod('month', value));
    const history = useHistory(month);

    return (
        <FieldFrame
            label={joinFacts(t('form.startDay'), formatDay(value, 'long'))}
            hint={t('form.hint')}
        >
            <RadioChips
                isScrollable
                label={t('form.startDay')}
                options={PRESET_WEEK_COUNTS.map((weekCount) => ({
                    value: shiftDay(today, -weekCount * DAYS_PER_WEEK),
                    label: weekCount ? t('form.weeksAgo', { weekCount }) : t('common:day.today'),
                }))}
                value={value}
                onChange={(dayKey) => {
                    onChange(dayKey);
                    setMonth(getPeriod('month', dayKey));
                }}
            />
            <Card style={styles.card}>
                <View style={styles.pager}>
                    <PeriodPager period={month} onChange={setMonth} />
                </View>
                <DayGrid
                    label={formatDay(month.firstDay, 'monthYear')}
                    weeks={getMonthGrid(getMonthKey(month.firstDay))}
                    history={history}
                    selectedDay={value}
                    onDayPress={onChange}
                />
            </Card>
        </FieldFrame>
    );
};
