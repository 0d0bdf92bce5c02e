import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type FC, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { StateMessage } from '@/components/feedback/state-message';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Heading } from '@/components/primitives/heading';
import { getServices } from '@/services';

import { useAppRestart } from './hooks/use-app-restart';

/** The root error boundary. It has no access to queries or formatters. */
export const CrashScreen: FC<ErrorBoundaryProps> = ({ error }) => {
    const { t } = useTranslation();
    const restartApp = useAppRestart();

    useEffect(() => getServices().crashReporter.recordError(error), [error]);

    return (
        <Screen>
            <ScrollContent hasBottomInset>
                <Heading isCentered level={1}>
                    {t('appName')}
                </Heading>
                <StateMessage
                    icon={CircleAlert}
                    title={t('crash.title')}
                    description={t('crash.description')}
                >
                    <Button label={t('action.goHome')} onPress={restartApp} />
                </StateMessage>
            </ScrollContent>
        </Screen>
    );
};
