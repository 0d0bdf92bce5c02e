import {
    EVEN_LEFT_SHARE,
    getHeavierFoot,
    getMean,
    getMinShareDifference,
    roundToLoadStep,
    toDayKey,
    type TrendPoint,
} from '@solemap/core';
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

const joinSentences = (...sentences: (string | false)[]): string =>
    sentences.filter(Boolean).join(' ');

export const useTrendText = (): TrendText => {
    const { t } = useTranslation(['trends', 'common']);
    const { unit, formatDay, formatMass, formatNumber, formatPercent } = useFormat();
    const formatDate = (timeMs: number): string => formatDay(toDayKey(timeMs), 'short');

    const describeSide = ({ metric }: TrendChart, share: number): string | false =>
        metric === 'leftShare' &&
        Math.abs(share - EVEN_LEFT_SHARE) >= getMinShareDifference(metric) &&
        t(`finding.heavierFoot.${getHeavierFoot(share)}`);

    /** A trend over time is not adjusted for load, so a load that moved with it is named. */
    const describeLoadChange = (points: TrendPoint[], splitMs: number): string | false => {
        const [beforeKg, afterKg] = [true, false].map((isBefore) => {
            const part = points.filter(({ timeMs }) => timeMs < splitMs === isBefore);
            return roundToLoadStep(getMean(part.map(({ loadKg }) => loadKg)), unit);
        });
        return (
            beforeKg !== afterKg &&
            t('finding.loadChange', { before: formatMass(beforeKg), after: formatMass(afterKg) })
        );
    };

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
                sentence: joinSentences(
                    t(`finding.${chart.axis}`, { metric, before, after, split }),
                    describeSide(chart, change.meanAfter),
                    chart.axis === 'timeMs' && describeLoadChange(points, change.splitAt),
                ),
            };
        }

        const meanShare = getMean(points.map((point) => point.value));
        const mean = formatPercent(meanShare);
        const count = points.length;
        return {
            valueText: mean,
            sentence: joinSentences(
                t('finding.mean', { metric, mean, count, setCount: formatNumber(count) }),
                describeSide(chart, meanShare),
            ),
        };
    };

    return {
        describeSeries,
        formatValue: (chart, value) =>
            chart.metric === 'topLoad' ? formatMass(value) : formatPercent(value),
    };
};
