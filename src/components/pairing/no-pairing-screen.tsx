import Unlink from 'lucide-react-native/icons/unlink';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/feedback/query-fallback';
import { StateMessage } from '@/components/feedback/state-message';
import { ScreenFooter } from '@/components/layout/screen';
import { StackScreen } from '@/components/layout/stack-screen';
import { useWorkout } from '@/queries/workout';

import { ScanButton } from './scan-button';

/** Replaces a screen that needs a pairing, while the workout is loading or has none to show. */
export const NoPairingScreen: FC<{ title: string }> = ({ title }) => {
    const { t } = useTranslation('live');
    const workout = useWorkout();

    if (!workout.data) {
        return (
            <StackScreen title={title}>
                <QueryFallback query={workout} />
            </StackScreen>
        );
    }

    const { endReason, kioskName } = workout.data.pairing ?? {};
    return (
        <StackScreen
            title={title}
            footer={
                <ScreenFooter>
                    <ScanButton isRescan={Boolean(endReason)} />
                </ScreenFooter>
            }
        >
            <StateMessage
                icon={Unlink}
                title={t('link.none')}
                description={
                    endReason ? t(`endReason.${endReason}`, { kioskName }) : t('link.hint')
                }
            />
        </StackScreen>
    );
};
