import { useLocalSearchParams } from 'expo-router';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/feedback/query-fallback';
import { StackScreen } from '@/components/layout/stack-screen';
import { useListedSet } from '@/queries/sets';

import {
    ChosenComparison,
    DefaultComparison,
    SensorFaultMessage,
} from './components/comparison-loaders';

export const CompareScreen: FC = () => {
    const { t } = useTranslation('compare');
    const { id, with: otherSetId } = useLocalSearchParams<{ id: string; with?: string }>();
    const setQuery = useListedSet(id);
    const set = setQuery.data;

    return (
        <StackScreen title={t('title')}>
            {!set ? (
                <QueryFallback query={setQuery} />
            ) : set.hasSensorFault ? (
                <SensorFaultMessage />
            ) : otherSetId && otherSetId !== id ? (
                <ChosenComparison set={set} otherSetId={otherSetId} />
            ) : (
                <DefaultComparison set={set} />
            )}
        </StackScreen>
    );
};
