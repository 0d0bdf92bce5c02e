import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type FieldProps, TextField } from './text-field';

export const NameField = <Values extends FieldValues, Output>(
    props: Omit<FieldProps<Values, Output>, 'label'>,
): ReactNode => {
    const { t } = useTranslation('auth');
    return (
        <TextField
            label={t('name.label')}
            hint={t('name.hint')}
            autoComplete="name"
            autoCapitalize="words"
            autoCorrect={false}
            {...props}
        />
    );
};
