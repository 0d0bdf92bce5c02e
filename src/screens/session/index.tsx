import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { type FC, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import { OfflineBanner } from '@/components/feedback/offline-banner';
import { QueryFallback } from '@/components/feedback/query-fallback';
import { Screen } from '@/components/layout/screen';
import { ScreenHeader } from '@/components/layout/screen-header';
import { StackScreen } from '@/components/layout/stack-screen';
import { useFormat } from '@/hooks/use-format';
import { joinFacts } from '@/locale/join-facts';
import { navigateBack } from '@/navigation/navigate-back';
import { useSession } from '@/queries/sessions';

import { SessionContent } from './components/session-content';

export const SessionScreen: FC = () => {
    const { t } = useTranslation(['common', 'history']);
    const { formatDayAndTime } = useFormat();
    const { id } = useLocalSearchParams<{ id: string }>();
    const query = useSession(id);
    const session = query.data;

    // The session can also go with its last set, on a screen above this one.
    const isDeleted = session?.sets.length === 0;
    const isFocused = useIsFocused();
    useEffect(() => {
        if (isDeleted && isFocused) navigateBack();
    }, [isDeleted, isFocused]);

    if (!session || hasErrorCode(query.error, 'not_found')) {
        return (
            <StackScreen title={t('history:session.title')}>
                <QueryFallback query={query} />
            </StackScreen>
        );
    }

    return (
        <Screen>
            <ScreenHeader
                title={t(`mode.${session.mode}`)}
                subtitle={joinFacts(formatDayAndTime(session.startedAt), session.kioskName)}
            />
            <OfflineBanner />
            {isDeleted ? null : <SessionContent session={session} />}
        </Screen>
    );
};
