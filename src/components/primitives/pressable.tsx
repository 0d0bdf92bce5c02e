import type { FC } from 'react';
import {
    Pressable as NativePressable,
    type PressableProps as NativePressableProps,
    type ViewProps,
} from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

const styles = StyleSheet.create((theme) => ({
    pressed: { opacity: theme.opacity.pressed },
    disabled: { opacity: theme.opacity.disabled },
}));

export interface PressableProps extends Omit<NativePressableProps, 'style'> {
    style?: ViewProps['style'];
}

/** A button by default, which dims while it is pressed or disabled. */
export const Pressable: FC<PressableProps> = ({ style, disabled, ...props }) => (
    <NativePressable
        role="button"
        disabled={disabled}
        style={({ pressed }) =>
            [style, pressed && styles.pressed, disabled && styles.disabled].flat()
        }
        {...props}
    />
);
