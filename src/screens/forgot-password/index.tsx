import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { Button } from '@/components/buttons/button';
import { EmailField } from '@/components/forms/email-field';
import { FormContent } from '@/components/forms/form-content';
import { FormIntro } from '@/components/forms/form-intro';
import { useAccountSchemas } from '@/components/forms/use-account-schemas';
import { useMutationForm } from '@/components/forms/use-mutation-form';
import { Screen } from '@/components/layout/screen';
import { ScreenHeader } from '@/components/layout/screen-header';
import { useRequestPasswordReset } from '@/queries/auth';
import { getEmailDraft } from '@/stores/auth';

export const ForgotPasswordScreen: FC = () => {
    const { t } = useTranslation('auth');
    const schemas = useAccountSchemas();
    const requestReset = useRequestPasswordReset();
    const { control, errorMessage, handleSubmit, submitForm } = useMutationForm({
        schema: z.object({ email: schemas.email }),
        defaultValues: { email: getEmailDraft() },
        mutation: requestReset,
        onSuccess: () => router.navigate('/reset-password?code=sent'),
    });

    return (
        <Screen>
            <ScreenHeader title={t('forgotPassword.title')} />
            <FormContent
                submitLabel={t('forgotPassword.submit')}
                isSubmitting={requestReset.isPending}
                errorMessage={errorMessage}
                onSubmit={submitForm}
            >
                <FormIntro icon={KeyRound} text={t('forgotPassword.intro')} />
                <EmailField
                    autoFocus
                    control={control}
                    name="email"
                    enterKeyHint="send"
                    onSubmitEditing={submitForm}
                />
                <Button
                    variant="plain"
                    label={t('forgotPassword.haveCode')}
                    onPress={handleSubmit(() => router.navigate('/reset-password'))}
                />
            </FormContent>
        </Screen>
    );
};
