import { FlashList } from '@shopify/flash-list';
import {
    compareSetOrder,
    createTagFilter,
    type Exercise,
    EXERCISES,
    exerciseSchema,
    getTagKey,
    listSetTags,
} from '@solemap/core';
import { useLocalSearchParams } from 'expo-router';
import Tags from 'lucide-react-native/icons/tags';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { RadioChips } from '@/components/buttons/radio-chips';
import { QueryFallback } from '@/components/feedback/query-fallback';
import { StateMessage } from '@/components/feedback/state-message';
import { FieldFrame } from '@/components/forms/field-frame';
import { StackFrame } from '@/components/layout/stack-screen';
import { Heading } from '@/components/primitives/heading';
import { Text } from '@/components/primitives/text';
import { SetRow } from '@/components/sets/set-row';
import { ExerciseControl, RangeControl, useTrendRange } from '@/components/trends/trend-filters';
import { useAppTheme } from '@/hooks/use-app-theme';

import { ComparisonCard } from './components/comparison-card';

const MONTH_COUNTS = [3, 12];

const styles = StyleSheet.create((theme) => ({
    header: { gap: theme.space(3), paddingVertical: theme.space(2) },
    filters: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space(2) },
    filter: { flexGrow: 1, maxWidth: '100%' },
    heading: { marginTop: theme.space(2) },
}));

export const TagComparisonScreen: FC = () => {
    const { t } = useTranslation(['tagComparison', 'trends', 'common']);
    const theme = useAppTheme();
    const { bottom } = useSafeAreaInsets();
    const range = useTrendRange();
    const { history, sets } = range;
    const [chosenTag, setChosenTag] = useState(useLocalSearchParams<{ tag?: string }>().tag);
    const [chosenOtherTag, setChosenOtherTag] = useState<string | null>(null);
    const [chosenExercise, setChosenExercise] = useState<Exercise>();

    const usedTags = listSetTags(sets);
    const tag = chosenTag
        ? (usedTags.find((name) => getTagKey(name) === getTagKey(chosenTag)) ?? chosenTag)
        : usedTags.at(0);
    const otherTags = usedTags.filter((name) => name !== tag);
    const otherTag = otherTags.find((name) => name === chosenOtherTag) ?? null;
    const taggedSets = tag
        ? sets.filter(createTagFilter(tag)).sort((first, second) => compareSetOrder(second, first))
        : [];
    const exercise =
        chosenExercise ?? exerciseSchema.safeParse(taggedSets[0]?.exercise).data ?? EXERCISES[0];
    const toOptions = (names: string[]): { value: string; label: string }[] =>
        names.map((name) => ({ value: name, label: name }));

    const isLoaded = history.data !== undefined || usedTags.length > 0;
    const header = (
        <View style={styles.header}>
            <View style={styles.filters}>
                <View style={styles.filter}>
                    <ExerciseControl value={exercise} onChange={setChosenExercise} />
                </View>
                <View style={styles.filter}>
                    <RangeControl range={range} monthCounts={MONTH_COUNTS} />
                </View>
            </View>
            {!isLoaded ? (
                <QueryFallback query={history} offlineTitle={t('trends:offline')} />
            ) : tag ? (
                <>
                    <RadioChips
                        isScrollable
                        label={t('tag')}
                        options={toOptions(usedTags.includes(tag) ? usedTags : [tag, ...usedTags])}
                        value={tag}
                        onChange={setChosenTag}
                    />
                    <FieldFrame label={t('against')}>
                        <RadioChips
                            isScrollable
                            label={t('against')}
                            options={[
                                { value: null, label: t('rest.label') },
                                ...toOptions(otherTags),
                            ]}
                            value={otherTag}
                            onChange={setChosenOtherTag}
                        />
                    </FieldFrame>
                    <ComparisonCard sets={sets} selection={{ exercise, tag, otherTag }} />
                    {history.data ? null : (
                        <Text variant="label">
                            {t('trends:unsaved', { count: history.missingMonthKeys.length })}
                        </Text>
                    )}
                    <View style={styles.heading}>
                        <Heading>
                            {t('list', {
                                tag,
                                sets: t('common:count.sets', { count: taggedSets.length }),
                            })}
                        </Heading>
                        <Text variant="caption" tone="muted">
                            {t('listHint')}
                        </Text>
                    </View>
                </>
            ) : (
                <StateMessage icon={Tags} title={t('empty.title')} description={t('empty.hint')} />
            )}
        </View>
    );

    return (
        <StackFrame title={t('title')}>
            <FlashList
                data={taggedSets}
                keyExtractor={(set) => set.id}
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={{
                    paddingHorizontal: theme.size.screenPadding,
                    paddingBottom: bottom + theme.space(4),
                }}
                ListHeaderComponent={header}
                renderItem={({ item }) => <SetRow set={item} listKind="mixed" />}
            />
        </StackFrame>
    );
};
