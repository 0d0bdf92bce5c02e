import KeyRound from 'lucide-react-native/icons/key-round';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { showToast } from '@/components/feedback/show-toast';
import { FormIntro } from '@/components/forms/form-intro';
import { PasswordField } from '@/components/forms/password-field';
import { SaveForm } from '@/components/forms/save-form';
import { useAccountSchemas } from '@/components/forms/use-account-schemas';
import { useMutationForm } from '@/components/forms/use-mutation-form';
import { StackFrame } from '@/components/layout/stack-screen';
import { useChangePassword } from '@/queries/auth';

export const ChangePasswordScreen: FC = () => {
    const { t } = useTranslation(['settings', 'auth']);
    const schemas = useAccountSchemas();
    const changePassword = useChangePassword();
    const form = useMutationForm({
        schema: z.object({
            currentPassword: schemas.currentPassword,
            password: schemas.newPassword,
        }),
        defaultValues: { currentPassword: '', password: '' },
        mutation: changePassword,
        fieldApiErrors: [
            {
                code: 'invalid_credentials',
                name: 'currentPassword',
                message: t('password.wrongCurrent'),
            },
        ],
        onSuccess: () => showToast(t('auth:password.changed')),
    });

    return (
        <StackFrame title={t('password.title')}>
            <SaveForm form={form} mutation={changePassword}>
                <FormIntro icon={KeyRound} text={t('password.intro')} />
                <PasswordField
                    autoFocus
                    control={form.control}
                    name="currentPassword"
                    label={t('password.currentLabel')}
                    autoComplete="current-password"
                    enterKeyHint="next"
                    onSubmitEditing={() => form.setFocus('password')}
                />
                <PasswordField
                    control={form.control}
                    name="password"
                    label={t('auth:password.newLabel')}
                    autoComplete="new-password"
                    enterKeyHint="done"
                    onSubmitEditing={form.submitForm}
                />
            </SaveForm>
        </StackFrame>
    );
};
