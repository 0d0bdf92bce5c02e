import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/feedback/query-fallback';
import { Card } from '@/components/primitives/card';
import { Heading } from '@/components/primitives/heading';
import { useFrames, useSet } from '@/queries/sets';

import type { SetPair } from '../set-pair';
import { CogOverlay } from './cog-overlay';

export const CogCard: FC<{ sets: SetPair }> = ({ sets }) => {
    const { t } = useTranslation('compare');
    const earlierSet = useSet(sets.earlier.id);
    const laterSet = useSet(sets.later.id);
    const earlierFrames = useFrames(sets.earlier.id);
    const laterFrames = useFrames(sets.later.id);
    const missingQueries = [earlierSet, laterSet, earlierFrames, laterFrames].filter(
        (query) => !query.data,
    );

    return (
        <Card>
            <Heading>{t('cog.title')}</Heading>
            {earlierSet.data && laterSet.data && earlierFrames.data && laterFrames.data ? (
                <CogOverlay
                    sets={{ earlier: earlierSet.data, later: laterSet.data }}
                    channels={{ earlier: earlierFrames.data, later: laterFrames.data }}
                />
            ) : (
                <QueryFallback
                    offlineTitle={t('cog.offline')}
                    query={{
                        error: missingQueries.find((query) => query.error)?.error ?? null,
                        refetch: () => missingQueries.forEach((query) => void query.refetch()),
                    }}
                />
            )}
        </Card>
    );
};
