import { PASSWORD_LENGTH_RANGE } from '@solemap/core';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/buttons/icon-button';

import { type FieldProps, TextField } from './text-field';

interface PasswordFieldProps<Values extends FieldValues, Output> extends FieldProps<
    Values,
    Output
> {
    /** Tells a password manager whether to fill a saved password or to suggest one. */
    autoComplete: 'current-password' | 'new-password';
}

export const PasswordField = <Values extends FieldValues, Output>(
    props: PasswordFieldProps<Values, Output>,
): ReactNode => {
    const { t } = useTranslation('auth');
    const [isVisible, setIsVisible] = useState(false);
    const isNew = props.autoComplete === 'new-password';
    return (
        <TextField
            secureTextEntry={!isVisible}
            hint={isNew ? t('password.hint', PASSWORD_LENGTH_RANGE) : undefined}
            autoCapitalize="none"
            autoCorrect={false}
            accessory={
                <IconButton
                    icon={isVisible ? EyeOff : Eye}
                    label={t(isVisible ? 'password.hide' : 'password.show')}
                    onPress={() => setIsVisible(!isVisible)}
                />
            }
            {...props}
        />
    );
};
