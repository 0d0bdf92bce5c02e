import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Link2 from 'lucide-react-native/icons/link-2';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import { LoadingState } from '@/components/feedback/loading-state';
import { StateMessage } from '@/components/feedback/state-message';
import { useAnnouncement } from '@/hooks/use-announcement';
import { describeError } from '@/locale/describe-error';
import { MAX_RETRY_COUNT, type PairingAttempt } from '@/queries/pairing-attempt';

/** The progress or the failure of an attempt that has started, with guidance. */
export const AttemptStatus: FC<{ attempt: PairingAttempt }> = ({ attempt }) => {
    const { t } = useTranslation(['scan', 'common']);
    const { status, retryCount, error } = attempt;

    const message = {
        idle: null,
        submitting: {
            icon: Link2,
            title: t('linking.title'),
            description:
                retryCount > 0
                    ? t('linking.retry', { retryCount, maxRetryCount: MAX_RETRY_COUNT })
                    : undefined,
        },
        expired: {
            icon: TimerOff,
            title: t('common:error.expired'),
            description: t('expired.description'),
        },
        failed: {
            icon: CircleAlert,
            title: t('failed.title'),
            description: hasErrorCode(error, 'network')
                ? t('failed.network')
                : describeError(error),
        },
    }[status];

    useAnnouncement(message?.title);

    if (!message) return null;
    return (
        <StateMessage {...message}>
            {status === 'submitting' ? <LoadingState /> : null}
        </StateMessage>
    );
};
