import { type ReactNode, useEffect } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { setEmailDraft, useAuthStore } from '@/stores/auth';

import { type FieldProps, TextField } from './text-field';

export const EMAIL_INPUT_PROPS = {
    // Password managers pair a password with a "username" field, not with an "email" one.
    autoComplete: 'username',
    inputMode: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
} as const;

/** Every mounted instance shows the same text. Its form's default value is `getEmailDraft()`. */
export const EmailField = <Values extends FieldValues, Output>(
    props: Omit<FieldProps<Values, Output>, 'label'>,
): ReactNode => {
    const { t } = useTranslation('auth');
    const { onChange } = useController({ control: props.control, name: props.name }).field;

    useEffect(
        () =>
            useAuthStore.subscribe(({ userId, emailDraft }) => {
                // Signing in clears the draft while the form is still fading out.
                if (userId === null) onChange(emailDraft);
            }),
        [onChange],
    );

    return (
        <TextField
            label={t('email.label')}
            {...EMAIL_INPUT_PROPS}
            onChangeText={setEmailDraft}
            {...props}
        />
    );
};
