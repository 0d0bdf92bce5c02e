import { clampValue } from '@solemap/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/buttons/icon-button';
import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';
import { joinFacts } from '@/locale/join-facts';

/** A screen reader crosses any number of points in this many swipes. The buttons move by one. */
const MAX_SWIPE_COUNT = 20;

const styles = StyleSheet.create((theme) => ({
    row: { flexDirection: 'row', alignItems: 'center', gap: theme.space(2) },
    readout: { flex: 1, minHeight: theme.size.touchTarget, justifyContent: 'center' },
}));

interface PointStepperProps {
    index: number;
    count: number;
    valueText: string;
    /** Identifies the selected set to a screen reader. */
    spokenSet: string;
    onChange: (index: number) => void;
}

export const PointStepper: FC<PointStepperProps> = ({
    index,
    count,
    valueText,
    spokenSet,
    onChange,
}) => {
    const { t } = useTranslation('trends');
    const { formatNumber } = useFormat();
    const position = t('point.position', {
        position: formatNumber(index + 1),
        total: formatNumber(count),
    });

    const handleSwipe = ({ nativeEvent }: AccessibilityActionEvent): void => {
        const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
        onChange(clampValue(index + direction * Math.ceil(count / MAX_SWIPE_COUNT), 0, count - 1));
    };

    return (
        <View style={styles.row}>
            <IconButton
                icon={ChevronLeft}
                variant="onCard"
                label={t('point.previous')}
                disabled={index === 0}
                onPress={() => onChange(index - 1)}
            />
            <View
                accessible
                // iOS derives the adjustable trait from this prop, and not from `role="slider"`.
                accessibilityRole="adjustable"
                aria-label={t('point.label')}
                aria-valuemin={0}
                aria-valuemax={count}
                aria-valuenow={index + 1}
                aria-valuetext={joinFacts(valueText, spokenSet, position)}
                accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
                style={styles.readout}
                onAccessibilityAction={handleSwipe}
            >
                <Text isCentered isTabular variant="strong">
                    {valueText}
                </Text>
                <Text isCentered isTabular variant="caption" tone="muted">
                    {position}
                </Text>
            </View>
            <IconButton
                icon={ChevronRight}
                variant="onCard"
                label={t('point.next')}
                disabled={index === count - 1}
                onPress={() => onChange(index + 1)}
            />
        </View>
    );
};
