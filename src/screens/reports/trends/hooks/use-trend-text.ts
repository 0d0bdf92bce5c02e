import { getMean, toDayKey } from '@solemap/core';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/use-format';

import type { TrendChart, TrendSeries } from '../trend-series';

interface TrendFinding {
    /** The large answer, such as "52% → 41%". */
    valueText: string;
    sentence: string;
}

interface TrendText {
    formatValue: (chart: TrendChart, value: number) => string;
    /** `series` must have at least one point. */
    describeSeries: (series: TrendSeries) => TrendFinding;
}

export const useTrendText = (): TrendText => {
    const { t } = useTranslation(['trends', 'common']);
    const { formatDay, formatMass, formatNumber, formatPercent } = useFormat();
    const formatDate = (timeMs: number): string => formatDay(toDayKey(timeMs), 'short');

    const describeSeries = ({ chart, points, change }: TrendSeries): TrendFinding => {
        if (chart.metric === 'topLoad') {
            const top = points.reduce((best, point) => (point.value >= best.value ? point : best));
            const load = formatMass(top.value);
            return {
                valueText: load,
                sentence: t('finding.topLoad', { load, day: formatDate(top.timeMs) }),
            };
        }

        const metric = t(`common:share.${chart.metric}`);
        if (change) {
            const before = formatPercent(change.meanBefore);
            const after = formatPercent(change.meanAfter);
            const split = (chart.axis === 'timeMs' ? formatDate : formatMass)(change.splitAt);
            return {
                valueText: `${before} → ${after}`,
                sentence: t(`finding.${chart.axis}`, { metric, before, after, split }),
            };
        }

        const mean = formatPercent(getMean(points.map((point) => point.value)));
        const count = points.length;
        return {
            valueText: mean,
            sentence: t('finding.mean', { metric, mean, count, setCount: formatNumber(count) }),
        };
    };

    return {
        describeSeries,
        formatValue: (chart, value) =>
            chart.metric === 'topLoad' ? formatMass(value) : formatPercent(value),
    };
};
