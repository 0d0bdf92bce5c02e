import { getDayKey, getPeriod, type Period } from '@solemap/core';
import { router, useLocalSearchParams } from 'expo-router';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { PeriodPager } from '@/components/calendar/period-pager';
import { StackFrame } from '@/components/layout/stack-screen';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/hooks/use-today';
import { useListedSet } from '@/queries/sets';

import { MonthSetList } from './components/month-set-list';

const styles = StyleSheet.create((theme) => ({
    pager: {
        marginHorizontal: theme.size.screenPadding,
        marginVertical: theme.space(1),
        padding: theme.space(1),
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.card,
    },
}));

/** Picks the set that Compare shows beside the set `id`. */
export const PickSetScreen: FC = () => {
    const { t } = useTranslation('compare');
    const { formatSetTitle, timeZone } = useFormat();
    const { id } = useLocalSearchParams<{ id: string }>();
    const { data: set } = useListedSet(id);
    const today = useToday();
    const [chosenMonth, setChosenMonth] = useState<Period>();
    const month = chosenMonth ?? getPeriod('month', set ? getDayKey(set, timeZone) : today);

    return (
        <StackFrame
            title={t('choose')}
            subtitle={set && t('picker.subtitle', { set: formatSetTitle(set) })}
        >
            <View style={styles.pager}>
                <PeriodPager period={month} onChange={setChosenMonth} />
            </View>
            <MonthSetList
                key={month.firstDay}
                month={month}
                excludedSetId={id}
                onSelect={(setId) => router.dismissTo(`/sets/${id}/compare?with=${setId}`)}
            />
        </StackFrame>
    );
};
