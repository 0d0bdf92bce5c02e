import { type Mode, MODES } from '@solemap/core';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ExerciseField } from '@/components/forms/exercise-field';
import { Icon } from '@/components/primitives/icon';
import { Pressable } from '@/components/primitives/pressable';
import { Text } from '@/components/primitives/text';
import type { ModeChoice } from '@/stores/pairing';

const styles = StyleSheet.create((theme) => ({
    column: { gap: theme.space(2) },
    option: (fill: 'accent' | 'background' | 'card') => ({
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(3),
        paddingHorizontal: theme.space(4),
        paddingVertical: theme.space(3),
        borderRadius: theme.radius.tile,
        backgroundColor: theme.colors[fill],
    }),
    texts: { flex: 1 },
}));

interface ModePickerProps {
    value: ModeChoice;
    onChange: (choice: ModeChoice) => void;
    isOnCard?: boolean;
}

/** A radio group of the modes, followed by the exercise when the mode is PT. */
export const ModePicker: FC<ModePickerProps> = ({ value, onChange, isOnCard = false }) => {
    const { t } = useTranslation(['chooseMode', 'common']);
    const unselectedFill = isOnCard ? 'background' : 'card';

    const selectMode = (mode: Mode): void =>
        onChange({ mode, exercise: mode === 'pt' ? value.exercise : mode });

    return (
        <View style={styles.column}>
            <View role="radiogroup" aria-label={t('mode')} style={styles.column}>
                {MODES.map((mode) => {
                    const isSelected = mode === value.mode;
                    const secondaryTone = isSelected ? 'onAccent' : 'muted';
                    return (
                        <Pressable
                            key={mode}
                            role="radio"
                            aria-checked={isSelected}
                            aria-label={t(`common:mode.${mode}`)}
                            accessibilityHint={t(`description.${mode}`)}
                            style={styles.option(isSelected ? 'accent' : unselectedFill)}
                            onPress={() => selectMode(mode)}
                        >
                            <View style={styles.texts}>
                                <Text variant="heading" tone={isSelected ? 'onAccent' : 'default'}>
                                    {t(`common:mode.${mode}`)}
                                </Text>
                                <Text variant="caption" tone={secondaryTone}>
                                    {t(`description.${mode}`)}
                                </Text>
                            </View>
                            <Icon
                                source={isSelected ? CircleCheck : Circle}
                                size={24}
                                tone={secondaryTone}
                            />
                        </Pressable>
                    );
                })}
            </View>
            {value.mode === 'pt' ? (
                <ExerciseField
                    value={value.exercise}
                    isOnCard={isOnCard}
                    onChange={(exercise) => onChange({ mode: 'pt', exercise })}
                />
            ) : null}
        </View>
    );
};
