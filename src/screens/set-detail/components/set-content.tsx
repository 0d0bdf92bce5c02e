import type { SetSummary } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/feedback/query-fallback';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Card } from '@/components/primitives/card';
import type { useFrames } from '@/queries/sets';

import { PlaybackBar } from '../playback/playback-bar';
import { PlaybackProvider } from '../playback/playback-context';
import { RepSelector } from './rep-selector';
import { SetSections } from './set-sections';

interface SetContentProps {
    set: SetSummary;
    framesQuery: ReturnType<typeof useFrames>;
}

export const SetContent: FC<SetContentProps> = ({ set, framesQuery }) => {
    const { t } = useTranslation('setDetail');
    const { data: channels } = framesQuery;

    return (
        <PlaybackProvider>
            <RepSelector set={set} disabled={!channels} />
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
        </PlaybackProvider>
    );
};
