import {
    findMainDifference,
    findReferenceSet,
    FLAG_ZONES,
    type FocusMeasure,
    getHeadline,
    getMeasureValue,
    getWorkSetNumber,
    joinFacts,
    type SessionSet,
    type TrainingSession,
} from '@solemap/core';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/use-format';
import { useMeasureFormat } from '@/hooks/use-measure-format';
import { useEarlierSets } from '@/queries/history';
import { useUser } from '@/queries/user';

const DETAIL_COUNT = 2;

export interface Highlight {
    value: string;
    label: string;
}

interface SetHighlights {
    /** The user's focus measure if the set has it, or else the balance. A faulty set has none. */
    result: Highlight | undefined;
    /** The numbers behind the headline, then what changed since the reference set. */
    details: Highlight[];
}

export const useSetHighlights = (set: SessionSet, session: TrainingSession): SetHighlights => {
    const { t } = useTranslation('live');
    const { formatRecency, formatRepChangeParts } = useFormat();
    const { formatMeasureName, formatMeasureValue } = useMeasureFormat();
    const focus = useUser().data?.focus;
    const focusMeasure = focus?.exercise === set.exercise ? focus.measure : null;
    const referenceSet = findReferenceSet(set, [...session.sets, ...useEarlierSets(set)]);
    const difference = referenceSet && findMainDifference(set, referenceSet);
    // The measures are those of both feet together.
    const changedMeasure = difference && !difference.foot ? difference.metric : null;
    const headline = getHeadline(set);
    const headlineZone = headline.kind === 'zone' ? FLAG_ZONES[headline.flag] : null;

    const formatMeasure = (source: SessionSet | null, measure: FocusMeasure): string | null => {
        const value = source && getMeasureValue(source, measure);
        return value === null ? null : formatMeasureValue(measure, value);
    };

    const describeReference = (measure: FocusMeasure): string | null => {
        const value = formatMeasure(referenceSet, measure);
        const comparedMeasures = [focusMeasure, changedMeasure, changedMeasure && headlineZone];
        if (!referenceSet || !value || !comparedMeasures.includes(measure)) return null;

        const isInSession = session.sets.some(({ id }) => id === referenceSet.id);
        const index = isInSession && getWorkSetNumber(referenceSet, session.sets);
        return index
            ? t('card.referenceSet', { index, value })
            : t('card.referenceDate', { date: formatRecency(referenceSet), value });
    };

    const describeMeasure = (measure: FocusMeasure): string => {
        const name = formatMeasureName(measure);
        if (measure === focusMeasure) return t('card.focus', { measure: name });
        return measure === 'leftShare' ? t('card.balance') : name;
    };

    const listRepChangeHighlights = (): Highlight[] =>
        (headline.kind === 'repChange' ? [headline.change] : set.repChanges.slice(0, 1))
            .map(formatRepChangeParts)
            .map(({ metric, first, last }) => ({
                value: `${first} →\u00a0${last}`,
                label: t('card.repChange', { metric }),
            }));

    const measures = [
        focusMeasure,
        'leftShare',
        headlineZone,
        changedMeasure,
        'toe',
        'heel',
    ] as const;
    const highlights = [...new Set(measures)].flatMap((measure) => {
        const value = measure && formatMeasure(set, measure);
        if (!measure || !value) return [];
        return { value, label: joinFacts(describeMeasure(measure), describeReference(measure)) };
    });
    return {
        result: highlights.at(0),
        details: [...listRepChangeHighlights(), ...highlights.slice(1)].slice(0, DETAIL_COUNT),
    };
};
