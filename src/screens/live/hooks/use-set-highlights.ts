import {
    findMainDifference,
    findReferenceSet,
    FLAG_ZONES,
    getHeadline,
    getShareValue,
    getWorkSetNumber,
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

const findHeadlineZone = (set: SessionSet): ZoneName | undefined => {
    const headline = getHeadline(set);
    return headline.kind === 'zone' ? FLAG_ZONES[headline.flag] : undefined;
};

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
    const referenceSet = findReferenceSet(set, [...session.sets, ...useEarlierSets(set)]);
    const mainDifference = referenceSet && findMainDifference(set, referenceSet);
    // The metrics are those of both feet together.
    const difference = mainDifference?.foot ? null : mainDifference;
    const repChange = set.repChanges.at(0);

    const formatReference = (reference: SessionSet, value: string): string => {
        const isInSession = session.sets.some(({ id }) => id === reference.id);
        const index = isInSession && getWorkSetNumber(reference, session.sets);
        return index
            ? t('card.referenceSet', { index, value })
            : t('card.referenceDate', { date: formatRecency(reference), value });
    };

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
