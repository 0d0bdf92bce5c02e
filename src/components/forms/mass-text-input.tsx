import { type FC, useEffect, useImperativeHandle, useRef, useState } from 'react';
import type { TextInput as NativeTextInput } from 'react-native';

import { TextInput, type TextInputProps } from './text-input';

/** A decimal input that selects its text on focus, so that typing replaces a prefilled mass. */
export const MassTextInput: FC<TextInputProps> = ({ ref, onFocus, onBlur, ...props }) => {
    const inputRef = useRef<NativeTextInput>(null);
    const [isFocused, setIsFocused] = useState(false);
    useImperativeHandle(ref, () => inputRef.current!, []);

    // iOS applies `selectTextOnFocus` only in the `focus` command, which `autoFocus` bypasses.
    const { autoFocus } = props;
    useEffect(() => {
        if (autoFocus) inputRef.current?.focus();
    }, [autoFocus]);

    return (
        <TextInput
            ref={inputRef}
            inputMode="decimal"
            // Left on, Android selects again at the next layout, which the first digit can cause.
            selectTextOnFocus={!isFocused}
            onFocus={(event) => {
                setIsFocused(true);
                onFocus?.(event);
            }}
            onBlur={(event) => {
                setIsFocused(false);
                onBlur?.(event);
            }}
            {...props}
        />
    );
};
