import { getSessionStart, joinFacts } from '@solemap/core';
import { useLocalSearchParams } from 'expo-router';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFallback } from '@/components/feedback/query-fallback';
import { StackFrame } from '@/components/layout/stack-screen';
import { useFormat } from '@/hooks/use-format';
import { useSession } from '@/queries/sessions';

import { SessionActionsButton } from './components/session-actions-button';
import { SessionContent } from './components/session-content';
import { ShareFooter } from './components/share-footer';
import { useCloseWhenDeleted } from './hooks/use-close-when-deleted';

export const SessionScreen: FC = () => {
    const { t } = useTranslation('history');
    const { formatDayAndTime, formatSessionTitle } = useFormat();
    const { id } = useLocalSearchParams<{ id: string }>();
    const query = useSession(id);
    const session = query.data;
    useCloseWhenDeleted(session, query.error);

    return (
        <StackFrame
            title={session ? formatSessionTitle(session) : t('session.title')}
            subtitle={
                session && joinFacts(formatDayAndTime(getSessionStart(session)), session.kioskName)
            }
            trailing={session?.sets.length ? <SessionActionsButton session={session} /> : null}
        >
            {session ? null : <ScreenFallback query={query} />}
            {session?.sets.length ? (
                <>
                    <SessionContent session={session} />
                    <ShareFooter key={id} sessionId={id} />
                </>
            ) : null}
        </StackFrame>
    );
};
