import { type SessionSet, toSessionSet } from '@solemap/core';
import { Stack, useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import { Button } from '@/components/buttons/button';
import { OfflineBanner } from '@/components/feedback/offline-banner';
import { QueryFallback } from '@/components/feedback/query-fallback';
import { StateMessage } from '@/components/feedback/state-message';
import { Screen } from '@/components/layout/screen';
import { ScreenHeader, type ScreenHeaderProps } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { StackScreen } from '@/components/layout/stack-screen';
import { Card } from '@/components/primitives/card';
import { SetActionsButton } from '@/components/sets/set-actions-button';
import { useFormat } from '@/hooks/use-format';
import { joinFacts } from '@/locale/join-facts';
import { navigateBack } from '@/navigation/navigate-back';
import { useFrames, useListedSet, useSet } from '@/queries/sets';

import { RepSelector } from './components/rep-selector';
import { SetSections } from './components/set-sections';
import { PlaybackBar } from './playback/playback-bar';
import { PlaybackProvider } from './playback/playback-context';

// From iOS 26, a swipe anywhere on the screen goes back by default, even one on the slider.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export const SetDetailScreen: FC = () => {
    const { t } = useTranslation(['setDetail', 'common']);
    const { formatDayAndTime, formatSetTitle } = useFormat();
    const { id } = useLocalSearchParams<{ id: string }>();
    const setQuery = useSet(id);
    const framesQuery = useFrames(id);
    const { data: set } = setQuery;
    const { data: channels } = framesQuery;
    const { data: listedSet } = useListedSet(id);

    const formatHeader = (headerSet: SessionSet): ScreenHeaderProps => ({
        title: formatSetTitle(headerSet),
        subtitle: joinFacts(
            t(`common:mode.${headerSet.exercise}`),
            t('common:set.number', { index: headerSet.index }),
            headerSet.isWarmup && t('common:set.warmup'),
            formatDayAndTime(headerSet.recordedAt),
        ),
    });

    // A set that was deleted on another phone may still have saved data on this one.
    if ([setQuery, framesQuery].some(({ error }) => hasErrorCode(error, 'not_found'))) {
        return (
            <StackScreen title={t('title')}>
                <StateMessage
                    icon={Trash}
                    title={t('deleted.title')}
                    description={t('deleted.description')}
                >
                    <Button
                        variant="secondary"
                        label={t('common:action.close')}
                        onPress={navigateBack}
                    />
                </StateMessage>
            </StackScreen>
        );
    }
    if (!set) {
        return (
            <StackScreen {...(listedSet ? formatHeader(listedSet) : { title: t('title') })}>
                <QueryFallback query={setQuery} />
            </StackScreen>
        );
    }

    return (
        <PlaybackProvider key={set.id}>
            <Stack.Screen options={SCREEN_OPTIONS} />
            <Screen>
                <ScreenHeader
                    {...formatHeader(toSessionSet(set))}
                    trailing={
                        <SetActionsButton
                            set={toSessionSet(set)}
                            sessionId={set.sessionId}
                            onDeleted={navigateBack}
                        />
                    }
                />
                <OfflineBanner />
                <RepSelector repBoundaries={set.repBoundaries} disabled={!channels} />
                <ScrollContent hasBottomInset={!channels}>
                    <SetSections
                        set={set}
                        channels={channels}
                        framesFallback={
                            <Card>
                                <QueryFallback
                                    query={framesQuery}
                                    offlineTitle={t('frames.notSaved')}
                                />
                            </Card>
                        }
                    />
                </ScrollContent>
                {channels ? <PlaybackBar set={set} channels={channels} /> : null}
            </Screen>
        </PlaybackProvider>
    );
};
