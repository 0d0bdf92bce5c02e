import type { FC } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MAX_PINNED_FONT_SCALE, Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';

/** A longer number, such as "1,102.3", takes a smaller size to fit a narrow phone. */
const MAX_HERO_LENGTH = 5;

const styles = StyleSheet.create((theme) => ({
    value: {
        flexDirection: 'row',
        alignItems: 'baseline',
        justifyContent: 'center',
        gap: theme.space(1),
    },
}));

export const LoadValue: FC<{ loadKg: number }> = ({ loadKg }) => {
    const { unit, formatMassValue } = useFormat();
    const value = formatMassValue(loadKg);
    const variant = value.length > MAX_HERO_LENGTH ? 'title' : 'hero';

    return (
        <View style={styles.value}>
            <Text isTabular variant={variant} tone="onAccent">
                {value}
            </Text>
            <Text variant="heading" tone="onAccent" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
                {unit}
            </Text>
        </View>
    );
};
