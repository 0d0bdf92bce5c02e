import { useLocalSearchParams } from 'expo-router';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/feedback/offline-banner';
import { QueryFallback } from '@/components/feedback/query-fallback';
import { Screen } from '@/components/layout/screen';
import { ScreenHeader } from '@/components/layout/screen-header';
import { StackScreen } from '@/components/layout/stack-screen';
import { useFormat } from '@/hooks/use-format';
import { joinFacts } from '@/locale/join-facts';
import { useSession } from '@/queries/sessions';

import { SessionContent } from './components/session-content';
import { useCloseWhenDeleted } from './hooks/use-close-when-deleted';

export const SessionScreen: FC = () => {
    const { t } = useTranslation('history');
    const { formatDayAndTime, formatSessionTitle } = useFormat();
    const { id } = useLocalSearchParams<{ id: string }>();
    const query = useSession(id);
    const session = query.data;
    useCloseWhenDeleted(session, query.error);

    if (!session) {
        return (
            <StackScreen title={t('session.title')}>
                <QueryFallback query={query} />
            </StackScreen>
        );
    }

    return (
        <Screen>
            <ScreenHeader
                title={formatSessionTitle(session)}
                subtitle={joinFacts(formatDayAndTime(session.startedAt), session.kioskName)}
            />
            <OfflineBanner />
            {session.sets.length > 0 ? <SessionContent session={session} /> : null}
        </Screen>
    );
};
