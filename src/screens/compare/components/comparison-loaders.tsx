import { findReferenceSet, listSessionSets, type SessionSet } from '@solemap/core';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Unplug from 'lucide-react-native/icons/unplug';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/feedback/query-fallback';
import { StateMessage } from '@/components/feedback/state-message';
import { useIsOnline } from '@/hooks/use-is-online';
import { useEarlierHistory } from '@/queries/history';
import { useListedSet } from '@/queries/sets';

import { Comparison } from './comparison';
import { PickSetButton } from './pick-set-button';

export const SensorFaultMessage: FC = () => {
    const { t } = useTranslation('compare');
    return (
        <StateMessage
            icon={Unplug}
            title={t('sensorFault.title')}
            description={t('sensorFault.description')}
        />
    );
};

/** Compares `set` with its reference set. */
export const DefaultComparison: FC<{ set: SessionSet }> = ({ set }) => {
    const { t } = useTranslation('compare');
    const isOnline = useIsOnline();
    const history = useEarlierHistory(set);
    // Online, every month must be loaded, or the reference could change as another one arrives.
    const sessions = history.data ?? (isOnline ? [] : history.partialData);
    const referenceSet = findReferenceSet(set, listSessionSets(sessions));

    if (referenceSet) return <Comparison set={set} otherSet={referenceSet} />;
    return (
        <>
            {history.data ? (
                <StateMessage
                    icon={ArrowLeftRight}
                    title={t('noReference.title')}
                    description={t('noReference.description')}
                />
            ) : (
                <QueryFallback query={history} />
            )}
            <PickSetButton setId={set.id} label={t('choose')} />
        </>
    );
};

export const ChosenComparison: FC<{ set: SessionSet; otherSetId: string }> = ({
    set,
    otherSetId,
}) => {
    const { t } = useTranslation('compare');
    const otherSetQuery = useListedSet(otherSetId);
    const otherSet = otherSetQuery.data;

    if (otherSet && !otherSet.hasSensorFault) return <Comparison set={set} otherSet={otherSet} />;
    return (
        <>
            {otherSet ? <SensorFaultMessage /> : <QueryFallback query={otherSetQuery} />}
            <PickSetButton setId={set.id} label={t('chooseAnother')} />
        </>
    );
};
