import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import { Button } from '@/components/buttons/button';
import { ScrollContent } from '@/components/layout/scroll-content';
import { useIsOnline } from '@/hooks/use-is-online';
import { describeError } from '@/locale/describe-error';

import { LoadingState } from './loading-state';
import { StateMessage } from './state-message';

interface QueryFallbackProps {
    query: { error: Error | null; refetch: () => unknown };
    /** Replaces the general "not saved" title. */
    offlineTitle?: string;
}

/** Shown in place of a query's data while it has none: loading, offline, deleted or failed. */
export const QueryFallback: FC<QueryFallbackProps> = ({ query, offlineTitle }) => {
    const { t } = useTranslation();
    const isOnline = useIsOnline();

    if (hasErrorCode(query.error, 'not_found', 'invalid_request')) {
        return (
            <StateMessage
                icon={SearchX}
                title={t('state.notFound')}
                description={t('error.not_found')}
            />
        );
    }
    if (!isOnline) {
        return (
            <StateMessage
                icon={CloudOff}
                title={offlineTitle ?? t('offline.notSaved')}
                description={t('offline.notSavedHint')}
            />
        );
    }
    if (!query.error) return <LoadingState />;

    return (
        <StateMessage
            icon={CircleAlert}
            title={t('state.loadFailed')}
            description={describeError(query.error)}
        >
            <Button variant="secondary" label={t('action.retry')} onPress={query.refetch} />
        </StateMessage>
    );
};

/** A `QueryFallback` that fills a screen below its header. */
export const ScreenFallback: FC<QueryFallbackProps> = (props) => (
    <ScrollContent hasBottomInset>
        <QueryFallback {...props} />
    </ScrollContent>
);
