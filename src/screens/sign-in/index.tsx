import { zodResolver } from '@hookform/resolvers/zod';
import { loginRequestSchema } from '@solemap/core';
import type { FC } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { InlineError } from '@/components/feedback/inline-error';
import { PasswordField } from '@/components/forms/password-field';
import { TextField } from '@/components/forms/text-field';
import { FormScreen } from '@/components/layout/form-screen';
import { Heading } from '@/components/primitives/heading';
import { describeError } from '@/locale/describe-error';
import { useSignIn } from '@/queries/auth';

export const SignInScreen: FC = () => {
    const { t } = useTranslation(['auth', 'common']);
    const signIn = useSignIn();
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(loginRequestSchema),
        defaultValues: { email: '', password: '' },
    });
    const submitForm = handleSubmit((credentials) => signIn.mutate(credentials));

    return (
        <FormScreen
            footer={
                <Button label={t('signIn')} isLoading={signIn.isPending} onPress={submitForm} />
            }
        >
            <Heading level={1} variant="title">
                {t('common:appName')}
            </Heading>
            <TextField
                control={control}
                name="email"
                label={t('email.label')}
                inputMode="email"
                autoCapitalize="none"
            />
            <PasswordField
                control={control}
                name="password"
                label={t('password.label')}
                autoComplete="current-password"
            />
            <InlineError message={describeError(signIn.error)} />
        </FormScreen>
    );
};
