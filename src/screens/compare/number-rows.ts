import {
    type Analysis,
    COG_DECIMAL_COUNT,
    convertToKg,
    type Formatters,
    getCogMetric,
    getPhaseMeans,
    getSetVolumeKg,
    getShareValue,
    isMetricReported,
    NO_VALUE,
    PHASE_TIME_DECIMAL_COUNT,
    PHASES,
    roundForDisplay,
    roundMassForDisplay,
    roundShareForDisplay,
    type SessionSet,
    SHARE_METRICS,
    toPercentage,
} from '@solemap/core';
import type { TFunction } from 'i18next';

import { PAIR_ORDER, type SetPair } from './set-pair';

export interface NumberRow extends SetPair<string> {
    label: string;
    /** `null` when both sets show the same value. */
    change: string | null;
}

interface Quantity {
    /** Rounds to the displayed precision, so that the change is that of the numbers on screen. */
    roundValue: (value: number) => number;
    formatValue: (value: number) => string;
    formatMagnitude?: (value: number) => string;
}

/** The rows that need `analyses` are left out until both sets' details are loaded. */
export const listNumberRows = (
    t: TFunction<['compare', 'common']>,
    format: Formatters,
    sets: SetPair,
    analyses: SetPair<Analysis> | undefined,
): NumberRow[] => {
    const mass: Quantity = {
        roundValue: (kg) => convertToKg(roundMassForDisplay(kg, format.unit), format.unit),
        formatValue: format.formatMass,
    };
    const count: Quantity = { roundValue: Math.round, formatValue: format.formatNumber };
    const share: Quantity = {
        roundValue: roundShareForDisplay,
        formatValue: format.formatPercent,
        formatMagnitude: (value) => t('numbers.points', { count: toPercentage(value) }),
    };
    const time: Quantity = {
        roundValue: (timeMs) => roundForDisplay(timeMs / 1000, PHASE_TIME_DECIMAL_COUNT) * 1000,
        formatValue: (timeMs) => format.formatSeconds(timeMs, PHASE_TIME_DECIMAL_COUNT),
    };
    const distance: Quantity = {
        roundValue: (value) => roundForDisplay(value, COG_DECIMAL_COUNT),
        formatValue: (value) => format.formatNumber(value, COG_DECIMAL_COUNT),
    };

    const createRow = <Source>(
        label: string,
        { roundValue, formatValue, formatMagnitude = formatValue }: Quantity,
        sources: SetPair<Source>,
        getValue: (source: Source) => number | null,
    ): NumberRow => {
        const [earlier, later] = PAIR_ORDER.map((position) => {
            const value = getValue(sources[position]);
            return value === null ? null : roundValue(value);
        });
        const row = {
            label,
            earlier: earlier === null ? NO_VALUE : formatValue(earlier),
            later: later === null ? NO_VALUE : formatValue(later),
        };
        if (earlier === null || later === null) return { ...row, change: NO_VALUE };
        if (earlier === later) return { ...row, change: null };
        return { ...row, change: format.formatChange(later - earlier, formatMagnitude) };
    };

    const shareMetrics = SHARE_METRICS.filter((metric) =>
        PAIR_ORDER.every((position) => isMetricReported(sets[position], metric)),
    );
    const rows = [
        ...shareMetrics.map((metric) =>
            createRow(t(`common:share.${metric}`), share, sets, (set) =>
                getShareValue(set, metric),
            ),
        ),
        createRow(t('common:mass.load'), mass, sets, (set) => set.loadKg),
        createRow(t('common:total.reps'), count, sets, (set) => set.reps),
        createRow<SessionSet>(t('common:total.volume'), mass, sets, getSetVolumeKg),
    ];
    if (!analyses) return rows;
    return [
        ...rows,
        ...PHASES.map((phase) =>
            createRow(
                t(`numbers.${phase}Time`),
                time,
                analyses,
                (analysis) => getPhaseMeans(analysis, phase).durationMs,
            ),
        ),
        ...(['cogRangeY', 'cogRangeX'] as const).map((key) =>
            createRow(t(`numbers.${key}`), distance, analyses, (analysis) =>
                getCogMetric(analysis, key),
            ),
        ),
    ];
};
