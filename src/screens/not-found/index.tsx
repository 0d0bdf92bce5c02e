import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { StateMessage } from '@/components/feedback/state-message';
import { StackScreen } from '@/components/layout/stack-screen';
import { getStartPath } from '@/navigation/navigate-back';

export const NotFoundScreen: FC = () => {
    const { t } = useTranslation();
    return (
        <StackScreen title={t('state.notFound')}>
            <StateMessage
                icon={Unlink}
                title={t('notFound.title')}
                description={t('notFound.description')}
            >
                <Button
                    label={t('action.goHome')}
                    onPress={() => router.dismissTo(getStartPath())}
                />
            </StateMessage>
        </StackScreen>
    );
};
