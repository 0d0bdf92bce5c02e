import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFallback } from '@/components/feedback/query-fallback';
import { StackFrame } from '@/components/layout/stack-screen';
import { useUser } from '@/queries/user';

import { ProfileForm } from './components/profile-form';

export const EditProfileScreen: FC = () => {
    const { t } = useTranslation('settings');
    const userQuery = useUser();

    return (
        <StackFrame title={t('profile.title')}>
            {userQuery.data ? (
                <ProfileForm user={userQuery.data} />
            ) : (
                <ScreenFallback query={userQuery} />
            )}
        </StackFrame>
    );
};
