import {
    findMainDifference,
    findOneFootFlags,
    findReferenceSet,
    findRepChange,
    type Flag,
    getShareValue,
    joinFacts,
    type SessionSet,
    type ShareMetric,
    type TrainingSession,
    ZONE_NAMES,
    type ZoneName,
} from '@solemap/core';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/use-format';
import { useEarlierSets } from '@/queries/history';
import { useSet } from '@/queries/sets';

const FLAG_ZONES: Partial<Record<Flag, ZoneName>> = {
    forefootDominant: 'toe',
    heelDominant: 'heel',
    innerCollapse: 'inner',
    outerRoll: 'outer',
};

const findHeadlineZone = (set: SessionSet): ZoneName | undefined =>
    FLAG_ZONES[set.flags[0] ?? findOneFootFlags(set)[0]?.flag];

const getLargestZone = ({ meanShares }: SessionSet): ZoneName =>
    ZONE_NAMES.reduce((maxZone, zone) => (meanShares[zone] > meanShares[maxZone] ? zone : maxZone));

interface SetHighlights {
    /** A zone's share and the balance. The kind that changed more also quotes the reference set. */
    metrics: { value: string; label: string }[];
    repChangeText: string | undefined;
}

export const useSetHighlights = (set: SessionSet, session: TrainingSession): SetHighlights => {
    const { t } = useTranslation(['live', 'common']);
    const { formatPercent, formatRecency, formatRepChange, formatShortBalance } = useFormat();
    const analysis = useSet(set.id).data?.analysis;
    const referenceSet = findReferenceSet(set, [
        ...session.sets,
        ...useEarlierSets(set.recordedAt),
    ]);
    const difference = referenceSet && findMainDifference(set, referenceSet);
    const repChange = analysis && findRepChange(analysis);

    const formatReference = ({ id, index, recordedAt }: SessionSet, value: string): string =>
        session.sets.some((sessionSet) => sessionSet.id === id)
            ? t('card.referenceSet', { index, value })
            : t('card.referenceDate', { date: formatRecency(recordedAt), value });

    const createMetric = (
        metric: ShareMetric,
        hasChanged: boolean,
    ): SetHighlights['metrics'][number] => {
        const formatValue = metric === 'leftShare' ? formatShortBalance : formatPercent;
        return {
            value: formatValue(getShareValue(set, metric)),
            label: joinFacts(
                metric === 'leftShare' ? t('card.balance') : t(`common:share.${metric}`),
                referenceSet &&
                    hasChanged &&
                    formatReference(referenceSet, formatValue(getShareValue(referenceSet, metric))),
            ),
        };
    };

    const changedZone = ZONE_NAMES.find((zoneName) => zoneName === difference?.metric);
    const zone = findHeadlineZone(set) ?? changedZone ?? getLargestZone(set);
    return {
        metrics: [
            createMetric(zone, changedZone !== undefined),
            createMetric('leftShare', difference?.metric === 'leftShare'),
        ],
        repChangeText: repChange ? formatRepChange(repChange) : undefined,
    };
};
