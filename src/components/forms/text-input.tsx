import { type FC, type ReactNode, type Ref, useState } from 'react';
import { type TextInput as NativeTextInput, View } from 'react-native';
import {
    TextInput as PaperTextInput,
    type TextInputProps as PaperTextInputProps,
} from 'react-native-paper';
import { StyleSheet } from 'react-native-unistyles';

import { MAX_FONT_SCALES } from '@/components/primitives/text';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useEditingRegistration } from '@/stores/editing';

import { FieldFrame, type FieldTexts } from './field-frame';

const styles = StyleSheet.create((theme) => ({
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

export interface TextInputProps
    extends FieldTexts, Omit<PaperTextInputProps, 'label' | 'error' | 'ref' | 'right'> {
    ref?: Ref<NativeTextInput>;
    /** A unit or an icon button at the end of the field. */
    accessory?: ReactNode;
}

export const TextInput: FC<TextInputProps> = ({
    label,
    hint,
    errorMessage,
    accessory,
    onFocus,
    onBlur,
    ...props
}) => {
    const theme = useAppTheme();
    const [isFocused, setIsFocused] = useState(false);
    useEditingRegistration(isFocused);

    return (
        <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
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
                    onFocus={(event) => {
                        setIsFocused(true);
                        onFocus?.(event);
                    }}
                    onBlur={(event) => {
                        setIsFocused(false);
                        onBlur?.(event);
                    }}
                />
                {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
            </View>
        </FieldFrame>
    );
};
