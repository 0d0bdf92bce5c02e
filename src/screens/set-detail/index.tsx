import { getDayKey, joinFacts, type SessionSet, toSessionSet } from '@solemap/core';
import { Stack, useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import { Button } from '@/components/buttons/button';
import { QueryFallback } from '@/components/feedback/query-fallback';
import { StateMessage } from '@/components/feedback/state-message';
import type { ScreenHeaderProps } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { StackFrame } from '@/components/layout/stack-screen';
import { SetActionsButton } from '@/components/sets/set-actions-button';
import { useSetNumber } from '@/components/sets/use-set-number';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/hooks/use-today';
import { navigateBack } from '@/navigation/navigate-back';
import { useFrames, useListedSet, useSet } from '@/queries/sets';

import { SetContent } from './components/set-content';
import { MAX_HEADER_TAG_COUNT } from './layout';

// From iOS 26, a swipe anywhere on the screen goes back by default, even one on the slider.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

const DeletedMessage: FC = () => {
    const { t } = useTranslation(['setDetail', 'common']);
    return (
        <StateMessage
            icon={Trash}
            title={t('deleted.title')}
            description={t('deleted.description')}
        >
            <Button variant="secondary" label={t('common:action.close')} onPress={navigateBack} />
        </StateMessage>
    );
};

export const SetDetailScreen: FC = () => {
    const { t } = useTranslation(['setDetail', 'common']);
    const { formatDayAndTime, formatSetMarks, formatSetTitle, formatTime, timeZone } = useFormat();
    const today = useToday();
    const { id } = useLocalSearchParams<{ id: string }>();
    const setQuery = useSet(id);
    const framesQuery = useFrames(id);
    const { data: listedSet } = useListedSet(id);
    const setNumber = useSetNumber(listedSet);

    const formatHeader = (headerSet: SessionSet): ScreenHeaderProps => ({
        title: formatSetTitle(headerSet),
        subtitle: joinFacts(
            t(`common:mode.${headerSet.exercise}`),
            setNumber,
            formatSetMarks(headerSet, MAX_HEADER_TAG_COUNT),
            (getDayKey(headerSet, timeZone) === today ? formatTime : formatDayAndTime)(headerSet),
        ),
    });

    // A set that was deleted on another phone may still have saved data on this one.
    const isDeleted = [setQuery, framesQuery].some(({ error }) => hasErrorCode(error, 'not_found'));
    const set = isDeleted ? undefined : setQuery.data;

    return (
        <StackFrame
            {...(listedSet && !isDeleted ? formatHeader(listedSet) : { title: t('title') })}
            trailing={
                set && (
                    <SetActionsButton
                        set={toSessionSet(set)}
                        sessionId={set.sessionId}
                        onDeleted={navigateBack}
                    />
                )
            }
        >
            <Stack.Screen options={SCREEN_OPTIONS} />
            {set ? (
                <SetContent key={set.id} set={set} framesQuery={framesQuery} />
            ) : (
                <ScrollContent hasBottomInset>
                    {isDeleted ? <DeletedMessage /> : <QueryFallback query={setQuery} />}
                </ScrollContent>
            )}
        </StackFrame>
    );
};
