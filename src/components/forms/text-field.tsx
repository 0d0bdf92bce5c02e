import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { TextInput, type TextInputProps } from './text-input';

export interface FieldProps<Values extends FieldValues, Output> extends TextInputProps {
    control: Control<Values, unknown, Output>;
    name: FieldPath<Values>;
}

/** A text input bound to react-hook-form. The form's schema supplies translated messages. */
export const TextField = <Values extends FieldValues, Output>({
    control,
    name,
    ...props
}: FieldProps<Values, Output>): ReactNode => {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState,
    } = useController({ control, name });
    return (
        <TextInput
            ref={ref}
            value={value}
            errorMessage={fieldState.error?.message}
            onChangeText={onChange}
            onBlur={onBlur}
            {...props}
        />
    );
};
