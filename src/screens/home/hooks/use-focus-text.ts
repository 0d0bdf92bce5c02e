import {
    type FocusFinding,
    type FocusMeasure,
    getHeavierFoot,
    isBalanceMeasure,
    roundToLoadStep,
    toPercentage,
} from '@solemap/core';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/use-format';
import { useMeasureFormat } from '@/hooks/use-measure-format';

interface FocusText {
    headline: string;
    sentence: string;
    /** How the load bears on the finding. */
    note?: string;
}

export const useFocusText = (measure: FocusMeasure, finding: FocusFinding): FocusText => {
    const { t } = useTranslation('focus');
    const { unit, formatDay, formatMass, formatNumber, formatSpeed } = useFormat();
    const { formatMeasureValue } = useMeasureFormat();

    if (finding.kind === 'noBaseline' || finding.kind === 'unmeasured') {
        return {
            headline: t(`empty.${finding.kind}.title`),
            sentence: t(`empty.${finding.kind}.hint`),
        };
    }
    if (finding.kind === 'needsSessions') {
        const { sessionCount, firstCountedDay } = finding;
        return {
            headline: t('needsSessions.title', { count: sessionCount }),
            sentence: firstCountedDay
                ? t('needsSessions.from', { day: formatDay(firstCountedDay, 'long') })
                : t('needsSessions.hint'),
        };
    }

    // Without the spaces around its slash, a pair of balances fits on one line.
    const [first, last] = [finding.first, finding.last].map(({ value }) =>
        formatMeasureValue(measure, value).replace(/\s\/\s/, '/'),
    );
    if (finding.kind !== 'change') {
        const [firstLoad, lastLoad] = [finding.first, finding.last].map(({ loadKg }) =>
            formatMass(roundToLoadStep(loadKg, unit)),
        );
        return {
            headline: t('noChange'),
            sentence: t('windows.values', { first, last }),
            note:
                finding.kind === 'confounded'
                    ? t('confounded', { firstLoad, lastLoad })
                    : undefined,
        };
    }

    const describeDifference = (difference: number): string => {
        const direction = difference > 0 ? 'increase' : 'decrease';
        if (measure === 'speed') {
            return t(`change.speed.${direction}`, { speed: formatSpeed(Math.abs(difference)) });
        }
        const points = formatNumber(toPercentage(Math.abs(difference)));
        if (!isBalanceMeasure(measure)) return t(`change.zone.${direction}`, { points });

        const foot = getHeavierFoot(finding.first.value + difference / 2);
        const footDirection = difference > 0 === (foot === 'left') ? 'increase' : 'decrease';
        return t(`change.${foot}.${footDirection}`, { points });
    };
    return {
        headline: `${first} → ${last}`,
        sentence: t('windows.label'),
        note: describeDifference(finding.difference),
    };
};
