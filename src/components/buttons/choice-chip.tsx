import type { FC } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, type IconSource } from '@/components/primitives/icon';
import { Pressable, type PressableProps } from '@/components/primitives/pressable';
import { MAX_FONT_SCALES, MAX_PINNED_FONT_SCALE, Text } from '@/components/primitives/text';

const VARIANTS = {
    default: {
        selected: { fill: 'text', tone: 'inverse' },
        unselected: { fill: 'raised', tone: 'default' },
        maxFontScale: MAX_FONT_SCALES.label,
    },
    onAccent: {
        selected: { fill: 'onAccent', tone: 'onAccentInverse' },
        unselected: { fill: 'accentRaised', tone: 'onAccent' },
        maxFontScale: MAX_PINNED_FONT_SCALE,
    },
} as const;

type Variant = keyof typeof VARIANTS;
type Fill = (typeof VARIANTS)[Variant]['selected' | 'unselected']['fill'];

const styles = StyleSheet.create((theme) => ({
    chip: (fill: Fill) => ({
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.space(1),
        minWidth: theme.space(14),
        maxWidth: '100%',
        minHeight: theme.size.touchTarget,
        paddingHorizontal: theme.space(3.5),
        paddingVertical: theme.space(1),
        borderRadius: theme.radius.tile,
        backgroundColor: theme.colors[fill],
    }),
    label: { flexShrink: 1 },
}));

interface ChoiceChipProps extends Omit<PressableProps, 'style' | 'children'> {
    label: string;
    /** Makes the chip a checkbox, unless `role` says `radio`. Without it the chip is a button. */
    isSelected?: boolean;
    icon?: IconSource;
    variant?: Variant;
}

export const ChoiceChip: FC<ChoiceChipProps> = ({
    label,
    isSelected,
    icon,
    variant = 'default',
    ...props
}) => {
    const { selected, unselected, maxFontScale } = VARIANTS[variant];
    const { fill, tone } = isSelected ? selected : unselected;

    return (
        <Pressable
            role={isSelected === undefined ? 'button' : 'checkbox'}
            aria-checked={isSelected}
            aria-label={label}
            style={styles.chip(fill)}
            {...props}
        >
            {icon ? <Icon source={icon} size={16} tone={tone} /> : null}
            <Text
                variant="label"
                tone={tone}
                maxFontSizeMultiplier={maxFontScale}
                style={styles.label}
            >
                {label}
            </Text>
        </Pressable>
    );
};
