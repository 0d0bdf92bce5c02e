import { RESET_CODE_LIFETIME_MINUTES } from '@solemap/core';
import { router, useLocalSearchParams } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { hasErrorCode } from '@/api/errors';
import { RestoreAccountDialog } from '@/components/account/restore-account-dialog';
import { Button } from '@/components/buttons/button';
import { showErrorToast, showToast } from '@/components/feedback/show-toast';
import { DiscardGuard } from '@/components/forms/discard-guard';
import { FormContent } from '@/components/forms/form-content';
import { FormIntro } from '@/components/forms/form-intro';
import { PasswordField } from '@/components/forms/password-field';
import { TextField } from '@/components/forms/text-field';
import { useAccountSchemas } from '@/components/forms/use-account-schemas';
import { useMutationForm } from '@/components/forms/use-mutation-form';
import { Screen } from '@/components/layout/screen';
import { ScreenHeader } from '@/components/layout/screen-header';
import { useConfirmPasswordReset, useRequestPasswordReset, useSignIn } from '@/queries/auth';

const isDeletionPending = (error: Error | null): boolean => hasErrorCode(error, 'deletion_pending');

const openSignIn = (): void => router.dismissTo('/sign-in');

export const ResetPasswordForm: FC<{ email: string }> = ({ email }) => {
    const { t } = useTranslation('auth');
    const isCodeSent = useLocalSearchParams<{ code?: 'sent' }>().code === 'sent';
    const schemas = useAccountSchemas();
    const requestReset = useRequestPasswordReset();
    const confirmReset = useConfirmPasswordReset();
    const signIn = useSignIn();

    const { control, errorMessage, setFocus, submitForm } = useMutationForm({
        schema: z.object({
            email: schemas.email,
            resetCode: schemas.resetCode,
            password: schemas.newPassword,
        }),
        defaultValues: { email, resetCode: '', password: '' },
        mutation: confirmReset,
        fieldApiErrors: [{ code: 'invalid_reset_code', name: 'resetCode' }],
        onSuccess: (_, { password }) => {
            showToast(t('password.changed'));
            // The code is spent, so a failed login is retried on Sign-in.
            signIn.mutate(
                { email, password },
                { onError: (error) => !isDeletionPending(error) && openSignIn() },
            );
        },
    });

    const resendCode = (): void =>
        requestReset.mutate(
            { email },
            { onSuccess: () => showToast(t('resetPassword.resent')), onError: showErrorToast },
        );

    return (
        <Screen>
            <ScreenHeader title={t('resetPassword.title')} />
            <FormContent
                submitLabel={t('resetPassword.submit')}
                isSubmitting={confirmReset.isPending || signIn.isPending}
                errorMessage={errorMessage}
                onSubmit={submitForm}
            >
                <FormIntro
                    icon={MailCheck}
                    text={t(isCodeSent ? 'resetPassword.intro' : 'resetPassword.haveCodeIntro', {
                        email,
                        minuteCount: RESET_CODE_LIFETIME_MINUTES,
                    })}
                />
                <TextField
                    control={control}
                    name="resetCode"
                    label={t('resetPassword.code')}
                    autoComplete="one-time-code"
                    autoCapitalize="characters"
                    autoCorrect={false}
                    enterKeyHint="next"
                    onSubmitEditing={() => setFocus('password')}
                />
                <PasswordField
                    control={control}
                    name="password"
                    label={t('password.newLabel')}
                    autoComplete="new-password"
                    enterKeyHint="go"
                    onSubmitEditing={submitForm}
                />
                <Button
                    variant="plain"
                    label={t('resetPassword.resend')}
                    isLoading={requestReset.isPending}
                    onPress={resendCode}
                />
                <DiscardGuard hasUnsavedInput={false} mutation={confirmReset} />
                <RestoreAccountDialog
                    credentials={isDeletionPending(signIn.error) ? signIn.variables : undefined}
                    onClose={openSignIn}
                />
            </FormContent>
        </Screen>
    );
};
