import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Pressable } from '@/components/primitives/pressable';
import { Text } from '@/components/primitives/text';

/** Above this scale, three segments no longer share one line. */
const MAX_FONT_SCALE = 1.5;

const styles = StyleSheet.create((theme) => ({
    track: (isOnCard: boolean) => ({
        flexDirection: 'row',
        flexWrap: 'wrap',
        borderRadius: theme.radius.tile,
        backgroundColor: isOnCard ? theme.colors.background : theme.colors.card,
    }),
    // The inset belongs to the segment, so that the whole height of the track is a touch target.
    segment: {
        flexGrow: 1,
        minWidth: theme.size.touchTarget,
        maxWidth: '100%',
        padding: theme.space(1),
    },
    thumb: (isSelected: boolean) => ({
        minHeight: theme.space(9),
        justifyContent: 'center',
        paddingHorizontal: theme.space(3),
        borderRadius: theme.space(5),
        backgroundColor: isSelected ? theme.colors.text : 'transparent',
    }),
}));

interface SegmentedControlProps<Value> {
    /** The accessible name of the group. */
    label: string;
    options: readonly { value: Value; label: string }[];
    value: Value | undefined;
    onChange: (value: Value) => void;
    isOnCard?: boolean;
    disabled?: boolean;
}

export const SegmentedControl = <Value extends string | number>({
    label,
    options,
    value,
    onChange,
    isOnCard = false,
    disabled = false,
}: SegmentedControlProps<Value>): ReactNode => (
    <View role="radiogroup" aria-label={label} style={styles.track(isOnCard)}>
        {options.map((option) => {
            const isSelected = option.value === value;
            return (
                <Pressable
                    key={option.value}
                    role="radio"
                    aria-checked={isSelected}
                    disabled={disabled}
                    style={styles.segment}
                    onPress={() => onChange(option.value)}
                >
                    <View style={styles.thumb(isSelected)}>
                        <Text
                            isCentered
                            variant="label"
                            maxFontSizeMultiplier={MAX_FONT_SCALE}
                            tone={isSelected ? 'inverse' : 'muted'}
                        >
                            {option.label}
                        </Text>
                    </View>
                </Pressable>
            );
        })}
    </View>
);
