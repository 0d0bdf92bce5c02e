import Mail from 'lucide-react-native/icons/mail';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { showToast } from '@/components/feedback/show-toast';
import { EMAIL_INPUT_PROPS } from '@/components/forms/email-field';
import { FormIntro } from '@/components/forms/form-intro';
import { PasswordField } from '@/components/forms/password-field';
import { SaveForm } from '@/components/forms/save-form';
import { TextField } from '@/components/forms/text-field';
import { useAccountSchemas } from '@/components/forms/use-account-schemas';
import { useMutationForm } from '@/components/forms/use-mutation-form';
import { StackFrame } from '@/components/layout/stack-screen';
import { useChangeEmail, useUser } from '@/queries/user';

export const ChangeEmailScreen: FC = () => {
    const { t } = useTranslation('settings');
    const schemas = useAccountSchemas();
    const email = useUser().data?.email;
    const changeEmail = useChangeEmail();
    const form = useMutationForm({
        schema: z.object({ email: schemas.email, currentPassword: schemas.currentPassword }),
        defaultValues: { email: '', currentPassword: '' },
        mutation: changeEmail,
        fieldApiErrors: [
            { code: 'email_taken', name: 'email', message: t('email.taken') },
            {
                code: 'invalid_credentials',
                name: 'currentPassword',
                message: t('password.wrongCurrent'),
            },
        ],
        onSuccess: () => showToast(t('email.changed')),
    });

    return (
        <StackFrame title={t('email.title')}>
            <SaveForm form={form} mutation={changeEmail}>
                <FormIntro icon={Mail} text={t('email.intro')} />
                <TextField
                    {...EMAIL_INPUT_PROPS}
                    autoFocus
                    control={form.control}
                    name="email"
                    label={t('email.newLabel')}
                    hint={email && t('email.current', { email })}
                    enterKeyHint="next"
                    onSubmitEditing={() => form.setFocus('currentPassword')}
                />
                <PasswordField
                    control={form.control}
                    name="currentPassword"
                    label={t('password.currentLabel')}
                    autoComplete="current-password"
                    enterKeyHint="done"
                    onSubmitEditing={form.submitForm}
                />
            </SaveForm>
        </StackFrame>
    );
};
