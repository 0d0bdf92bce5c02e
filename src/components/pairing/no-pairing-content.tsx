import Unlink from 'lucide-react-native/icons/unlink';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFallback } from '@/components/feedback/query-fallback';
import { StateMessage } from '@/components/feedback/state-message';
import { ScreenFooter } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { useWorkoutSnapshot } from '@/queries/workout';

import { ScanButton } from './scan-button';
import { useEndReasonText } from './use-end-reason-text';

/** Fills a screen that needs a pairing, while the workout is loading or has none to show. */
export const NoPairingContent: FC = () => {
    const { t } = useTranslation('live');
    const workout = useWorkoutSnapshot();
    const endReasonText = useEndReasonText(workout.data?.pairing);

    if (!workout.data) return <ScreenFallback query={workout} />;
    return (
        <>
            <ScrollContent>
                <StateMessage
                    icon={Unlink}
                    title={t('link.none')}
                    description={endReasonText ?? t('link.hint')}
                />
            </ScrollContent>
            <ScreenFooter>
                <ScanButton isRescan={Boolean(endReasonText)} />
            </ScreenFooter>
        </>
    );
};
