import { router, useNavigation } from 'expo-router';
import { type FC, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import * as z from 'zod';

import { hasErrorCode } from '@/api/errors';
import { RestoreAccountDialog } from '@/components/account/restore-account-dialog';
import { TextLink } from '@/components/account/text-link';
import { EmailField } from '@/components/forms/email-field';
import { FormContent } from '@/components/forms/form-content';
import { PasswordField } from '@/components/forms/password-field';
import { useAccountSchemas } from '@/components/forms/use-account-schemas';
import { useMutationForm } from '@/components/forms/use-mutation-form';
import { Screen } from '@/components/layout/screen';
import { Heading } from '@/components/primitives/heading';
import { Text } from '@/components/primitives/text';
import { useSignIn } from '@/queries/auth';
import { getEmailDraft, useAuthStore } from '@/stores/auth';

import { SignOutNoticeCard } from './components/sign-out-notice-card';
import { StanceArtwork } from './components/stance-artwork';

/** In points at the default text size. In a shorter window the artwork would hide the links. */
const MIN_ARTWORK_WINDOW_HEIGHT = { withoutNotice: 640, withNotice: 780 };

const styles = StyleSheet.create((theme) => ({
    titles: { padding: theme.space(1) },
    links: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: theme.space(2),
    },
}));

export const SignInScreen: FC = () => {
    const { t } = useTranslation(['auth', 'common']);
    const notice = useAuthStore((state) => state.signOutNotice);
    const { height, fontScale } = useWindowDimensions();
    const hasArtwork =
        height / fontScale >= MIN_ARTWORK_WINDOW_HEIGHT[notice ? 'withNotice' : 'withoutNotice'];
    const schemas = useAccountSchemas();
    const signIn = useSignIn();
    const { control, errorMessage, setFocus, submitForm } = useMutationForm({
        schema: z.object({ email: schemas.email, password: schemas.currentPassword }),
        defaultValues: { email: getEmailDraft(), password: '' },
        mutation: signIn,
    });
    const isDeletionPending = hasErrorCode(signIn.error, 'deletion_pending');

    const navigation = useNavigation();
    useEffect(() => navigation.addListener('blur', signIn.reset), [navigation, signIn.reset]);

    return (
        <Screen>
            <FormContent
                submitLabel={t('signIn.submit')}
                isSubmitting={signIn.isPending}
                errorMessage={isDeletionPending ? undefined : errorMessage}
                onSubmit={submitForm}
            >
                {notice ? <SignOutNoticeCard notice={notice} /> : null}
                {hasArtwork ? <StanceArtwork /> : null}
                <View style={styles.titles}>
                    <Heading level={1} variant="title">
                        {t('common:appName')}
                    </Heading>
                    <Text tone="muted">{t('signIn.tagline')}</Text>
                </View>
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
                    autoComplete="current-password"
                    enterKeyHint="go"
                    onSubmitEditing={submitForm}
                />
                <View style={styles.links}>
                    <TextLink
                        label={t('signUp.title')}
                        onPress={() => router.navigate('/sign-up')}
                    />
                    <TextLink
                        label={t('signIn.forgotPassword')}
                        onPress={() => router.navigate('/forgot-password')}
                    />
                </View>
                <RestoreAccountDialog
                    credentials={isDeletionPending ? signIn.variables : undefined}
                    onClose={signIn.reset}
                />
            </FormContent>
        </Screen>
    );
};
