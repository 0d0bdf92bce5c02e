import type { FC, ReactNode, Ref } from 'react';
import { type TextInput as NativeTextInput, View } from 'react-native';
import {
    TextInput as PaperTextInput,
    type TextInputProps as PaperTextInputProps,
} from 'react-native-paper';
import { StyleSheet } from 'react-native-unistyles';

import { InlineError } from '@/components/feedback/inline-error';
import { MAX_FONT_SCALES, Text } from '@/components/primitives/text';
import { useAppTheme } from '@/hooks/use-app-theme';

const styles = StyleSheet.create((theme) => ({
    field: { gap: theme.space(1.5) },
    caption: { paddingHorizontal: theme.space(1) },
    accessory: {
        position: 'absolute',
        top: 0,
        right: theme.space(1.5),
        bottom: 0,
        minWidth: theme.size.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        pointerEvents: 'box-none',
    },
}));

export interface TextInputProps extends Omit<
    PaperTextInputProps,
    'label' | 'error' | 'ref' | 'right'
> {
    ref?: Ref<NativeTextInput>;
    label: string;
    /** Shown under the field until there is an error. */
    hint?: string;
    errorMessage?: string;
    /** A unit or an icon button at the end of the field. */
    accessory?: ReactNode;
}

export const TextInput: FC<TextInputProps> = ({
    label,
    hint,
    errorMessage,
    accessory,
    ...props
}) => {
    const theme = useAppTheme();
    return (
        <View style={styles.field}>
            <Text aria-hidden variant="label" style={styles.caption}>
                {label}
            </Text>
            <View>
                <PaperTextInput
                    mode="outlined"
                    accessibilityLabel={label}
                    accessibilityHint={errorMessage ?? hint}
                    error={Boolean(errorMessage)}
                    // The keyboard stays open while the focus moves to the next field.
                    submitBehavior={props.enterKeyHint === 'next' ? 'submit' : undefined}
                    maxFontSizeMultiplier={MAX_FONT_SCALES.body}
                    outlineStyle={{ borderRadius: theme.radius.field }}
                    style={{ backgroundColor: theme.colors.card }}
                    contentStyle={accessory ? { paddingRight: theme.space(14) } : undefined}
                    {...props}
                />
                {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
            </View>
            <InlineError message={errorMessage} />
            {hint && !errorMessage ? (
                <Text variant="caption" tone="muted" style={styles.caption}>
                    {hint}
                </Text>
            ) : null}
        </View>
    );
};
