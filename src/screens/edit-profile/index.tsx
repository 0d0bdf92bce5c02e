import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/feedback/query-fallback';
import { StackScreen } from '@/components/layout/stack-screen';
import { useUser } from '@/queries/user';

import { ProfileForm } from './components/profile-form';

export const EditProfileScreen: FC = () => {
    const { t } = useTranslation('settings');
    const userQuery = useUser();

    if (userQuery.data) return <ProfileForm user={userQuery.data} />;
    return (
        <StackScreen title={t('profile.title')}>
            <QueryFallback query={userQuery} />
        </StackScreen>
    );
};
