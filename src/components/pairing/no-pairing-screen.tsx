import Unlink from 'lucide-react-native/icons/unlink';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/feedback/query-fallback';
import { StateMessage } from '@/components/feedback/state-message';
import { ScreenFooter } from '@/components/layout/screen';
import { StackScreen } from '@/components/layout/stack-screen';
import { useWorkoutSnapshot } from '@/queries/workout';

import { ScanButton } from './scan-button';
import { useEndReasonText } from './use-end-reason-text';

/** Replaces a screen that needs a pairing, while the workout is loading or has none to show. */
export const NoPairingScreen: FC<{ title: string }> = ({ title }) => {
    const { t } = useTranslation('live');
    const workout = useWorkoutSnapshot();
    const endReasonText = useEndReasonText(workout.data?.pairing);

    if (!workout.data) {
        return (
            <StackScreen title={title}>
                <QueryFallback query={workout} />
            </StackScreen>
        );
    }

    return (
        <StackScreen
            title={title}
            footer={
                <ScreenFooter>
                    <ScanButton isRescan={Boolean(endReasonText)} />
                </ScreenFooter>
            }
        >
            <StateMessage
                icon={Unlink}
                title={t('link.none')}
                description={endReasonText ?? t('link.hint')}
            />
        </StackScreen>
    );
};
