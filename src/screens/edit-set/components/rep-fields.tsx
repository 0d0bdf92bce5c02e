import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/buttons/icon-button';
import { FieldFrame } from '@/components/forms/field-frame';
import { Pressable } from '@/components/primitives/pressable';
import { Text } from '@/components/primitives/text';

const styles = StyleSheet.create((theme) => ({
    reps: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space(2) },
    rep: (isCounted: boolean) => ({
        minWidth: theme.size.touchTarget,
        minHeight: theme.size.touchTarget,
        justifyContent: 'center',
        paddingHorizontal: theme.space(3),
        borderRadius: theme.radius.pill,
        backgroundColor: isCounted ? theme.colors.accent : theme.colors.card,
    }),
    repIndex: (isCounted: boolean) => ({ textDecorationLine: isCounted ? 'none' : 'line-through' }),
    exclusions: { paddingHorizontal: theme.space(1) },
    stepper: {
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'flex-start',
        padding: theme.space(1),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.card,
    },
    count: { minWidth: theme.space(16) },
}));

interface CountedRepsFieldProps {
    repIndexes: number[];
    excludedRepIndexes: number[];
    onChange: (excludedRepIndexes: number[]) => void;
}

export const CountedRepsField: FC<CountedRepsFieldProps> = ({
    repIndexes,
    excludedRepIndexes,
    onChange,
}) => {
    const { t } = useTranslation('setActions');
    const isCounted = (repIndex: number): boolean => !excludedRepIndexes.includes(repIndex);
    const toggleRep = (repIndex: number): void =>
        onChange(repIndexes.filter((index) => isCounted(index) === (index === repIndex)));

    return (
        <FieldFrame label={t('reps.label')} hint={t('reps.hint')}>
            <View role="group" aria-label={t('reps.label')} style={styles.reps}>
                {repIndexes.map((index) => (
                    <Pressable
                        key={index}
                        role="checkbox"
                        aria-checked={isCounted(index)}
                        aria-label={t('reps.rep', { index })}
                        style={styles.rep(isCounted(index))}
                        onPress={() => toggleRep(index)}
                    >
                        <Text
                            isCentered
                            variant="strong"
                            tone={isCounted(index) ? 'onAccent' : 'muted'}
                            style={styles.repIndex(isCounted(index))}
                        >
                            {index}
                        </Text>
                    </Pressable>
                ))}
            </View>
            {excludedRepIndexes.length > 0 ? (
                <Text variant="label" style={styles.exclusions}>
                    {t('reps.excluded', { indexes: excludedRepIndexes.join(', ') })}
                </Text>
            ) : null}
        </FieldFrame>
    );
};

interface MissedRepsFieldProps {
    count: number;
    maxCount: number;
    onChange: (count: number) => void;
}

export const MissedRepsField: FC<MissedRepsFieldProps> = ({ count, maxCount, onChange }) => {
    const { t } = useTranslation('setActions');

    const changeCount = (nextCount: number): void => {
        onChange(nextCount);
        AccessibilityInfo.announceForAccessibility(String(nextCount));
    };

    return (
        <FieldFrame label={t('missedReps.label')} hint={t('missedReps.hint')}>
            <View style={styles.stepper}>
                <IconButton
                    icon={Minus}
                    variant="onCard"
                    label={t('missedReps.decrease')}
                    disabled={count <= 0}
                    onPress={() => changeCount(count - 1)}
                />
                <View
                    accessible
                    role="group"
                    aria-label={`${t('missedReps.label')}: ${count}`}
                    style={styles.count}
                >
                    <Text isCentered isTabular variant="metric">
                        {count}
                    </Text>
                </View>
                <IconButton
                    icon={Plus}
                    variant="onCard"
                    label={t('missedReps.increase')}
                    disabled={count >= maxCount}
                    onPress={() => changeCount(count + 1)}
                />
            </View>
        </FieldFrame>
    );
};
