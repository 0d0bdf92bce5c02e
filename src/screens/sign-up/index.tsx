import Footprints from 'lucide-react-native/icons/footprints';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { openPrivacyPolicy } from '@/components/account/open-privacy-policy';
import { TextLink } from '@/components/account/text-link';
import { EmailField } from '@/components/forms/email-field';
import { FormContent } from '@/components/forms/form-content';
import { FormIntro } from '@/components/forms/form-intro';
import { NameField } from '@/components/forms/name-field';
import { PasswordField } from '@/components/forms/password-field';
import { useAccountSchemas } from '@/components/forms/use-account-schemas';
import { useMutationForm } from '@/components/forms/use-mutation-form';
import { Screen } from '@/components/layout/screen';
import { ScreenHeader } from '@/components/layout/screen-header';
import { useSignUp } from '@/queries/auth';
import { getEmailDraft } from '@/stores/auth';

export const SignUpScreen: FC = () => {
    const { t } = useTranslation('auth');
    const schemas = useAccountSchemas();
    const signUp = useSignUp();
    const { control, errorMessage, setFocus, submitForm } = useMutationForm({
        schema: z.object({
            displayName: schemas.displayName,
            email: schemas.email,
            password: schemas.newPassword,
        }),
        defaultValues: { displayName: '', email: getEmailDraft(), password: '' },
        mutation: signUp,
        fieldApiErrors: [{ code: 'email_taken', name: 'email' }],
    });

    return (
        <Screen>
            <ScreenHeader title={t('signUp.title')} />
            <FormContent
                submitLabel={t('signUp.submit')}
                isSubmitting={signUp.isPending}
                errorMessage={errorMessage}
                onSubmit={submitForm}
            >
                <FormIntro icon={Footprints} text={t('signUp.intro')} />
                <NameField
                    control={control}
                    name="displayName"
                    enterKeyHint="next"
                    onSubmitEditing={() => setFocus('email')}
                />
                <EmailField
                    control={control}
                    name="email"
                    enterKeyHint="next"
                    onSubmitEditing={() => setFocus('password')}
                />
                <PasswordField
                    control={control}
                    name="password"
                    label={t('password.label')}
                    autoComplete="new-password"
                    enterKeyHint="go"
                    onSubmitEditing={submitForm}
                />
                <TextLink role="link" label={t('privacyPolicy')} onPress={openPrivacyPolicy} />
            </FormContent>
        </Screen>
    );
};
