import { clampValue, joinFacts } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { PagerRow } from '@/components/buttons/pager-row';
import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';

/** A screen reader crosses any number of points in this many swipes. The buttons move by one. */
const MAX_SWIPE_COUNT = 20;

const styles = StyleSheet.create((theme) => ({
    readout: { minHeight: theme.size.touchTarget, justifyContent: 'center' },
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
        <PagerRow
            previousLabel={t('point.previous')}
            nextLabel={t('point.next')}
            isFirst={index === 0}
            isLast={index === count - 1}
            onStep={(direction) => onChange(index + direction)}
        >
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
        </PagerRow>
    );
};
