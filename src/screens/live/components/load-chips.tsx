import {
    type Exercise,
    getLoadKey,
    joinFacts,
    listSessionSets,
    type Pairing,
    type SessionSet,
    type TrainingSession,
} from '@solemap/core';
import { type FC, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, ScrollView, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ChoiceChip } from '@/components/buttons/choice-chip';
import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-is-online';
import { useEarlierSessions } from '@/queries/earlier-sessions';
import { useNextSetup } from '@/queries/pairing-setup';

import { useChangeSetup } from '../hooks/use-change-setup';

const styles = StyleSheet.create((theme) => ({
    content: { flexGrow: 1, justifyContent: 'center' },
    chips: {
        flexDirection: 'row',
        gap: theme.space(1.5),
        paddingHorizontal: theme.size.screenPadding,
        paddingTop: theme.space(1.5),
        paddingBottom: theme.space(3),
    },
}));

type LoadPreset = Pick<SessionSet, 'loadKg' | 'isWarmup'>;

const getPresetKey = ({ loadKg, isWarmup }: LoadPreset): string =>
    `${getLoadKey(loadKg)}:${isWarmup}`;

/** The distinct loads of the `exercise` sets: warm-ups before work sets, each ascending. */
const listLoadPresets = (sets: SessionSet[], exercise: Exercise): LoadPreset[] => {
    const presets = sets
        .filter((set) => set.exercise === exercise)
        .map(({ loadKg, isWarmup }) => ({ loadKg, isWarmup }));
    return [...new Map(presets.map((preset) => [getPresetKey(preset), preset])).values()].sort(
        (first, second) =>
            Number(second.isWarmup) - Number(first.isWarmup) || first.loadKg - second.loadKg,
    );
};

interface LoadChipsProps {
    pairing: Pairing;
    exercise: Exercise;
    sessions: TrainingSession[];
}

/** The loads of the last session and of this workout, then a warm-up mark for any other load. */
export const LoadChips: FC<LoadChipsProps> = ({ pairing, exercise, sessions }) => {
    const { t } = useTranslation(['live', 'common']);
    const { formatMass, formatMassValue } = useFormat();
    const isOnline = useIsOnline();
    const { loadKg, isWarmup } = useNextSetup();
    const changeSetup = useChangeSetup(pairing.id);
    const earlierSessions = useEarlierSessions({
        exercise,
        startedAt: pairing.startedAt,
        sessions,
    });
    const lastSessionParts = earlierSessions.filter(({ id }) => id === earlierSessions.at(0)?.id);
    const presets = listLoadPresets(listSessionSets([...lastSessionParts, ...sessions]), exercise);

    const isSelected = (preset: LoadPreset): boolean =>
        getPresetKey(preset) === getPresetKey({ loadKg, isWarmup });

    // Before the first set, the load is the last work load, but the warm-ups come next.
    const hasSet = listSessionSets(sessions).some((set) => set.exercise === exercise);

    // Runs on layout and not on a tap, which would move another chip under a second tap.
    const scrollRef = useRef<ScrollView>(null);
    const { width: windowWidth } = useWindowDimensions();
    const centerChip = ({ x, width }: LayoutRectangle): void =>
        scrollRef.current?.scrollTo({
            x: Math.max(0, x + (width - windowWidth) / 2),
            animated: false,
        });

    const formatPreset = (preset: LoadPreset): string =>
        (preset.isWarmup ? `${t('common:set.shortWarmup')} ` : '') + formatMassValue(preset.loadKg);

    return (
        <ScrollView
            ref={scrollRef}
            horizontal
            tabIndex={0}
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
        >
            <View role="group" aria-label={t('load.presets')} style={styles.chips}>
                {presets.map((preset) => (
                    <ChoiceChip
                        key={getPresetKey(preset)}
                        role="radio"
                        variant="onAccent"
                        label={formatPreset(preset)}
                        aria-label={joinFacts(
                            preset.isWarmup && t('common:set.warmup'),
                            formatMass(preset.loadKg),
                        )}
                        isSelected={isSelected(preset)}
                        disabled={!isOnline}
                        onLayout={({ nativeEvent }) =>
                            hasSet && isSelected(preset) && centerChip(nativeEvent.layout)
                        }
                        onPress={() => changeSetup(preset)}
                    />
                ))}
                <ChoiceChip
                    variant="onAccent"
                    label={t('common:set.warmup')}
                    isSelected={isWarmup}
                    disabled={!isOnline}
                    onPress={() => changeSetup({ isWarmup: !isWarmup })}
                />
            </View>
        </ScrollView>
    );
};
