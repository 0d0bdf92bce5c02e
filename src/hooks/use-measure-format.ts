import { type FocusMeasure, isBalanceMeasure } from '@solemap/core';
import { useTranslation } from 'react-i18next';

import { useFormat } from './use-format';

interface MeasureFormatters {
    formatMeasureName: (measure: FocusMeasure) => string;
    /** "55 / 45", "49%" or "0.52 m/s". */
    formatMeasureValue: (measure: FocusMeasure, value: number) => string;
}

export const useMeasureFormat = (): MeasureFormatters => {
    const { t } = useTranslation('focus');
    const { formatPercent, formatShortBalance, formatSpeed } = useFormat();

    return {
        formatMeasureName: (measure) => t(`measure.${measure}`),
        formatMeasureValue: (measure, value) => {
            if (measure === 'speed') return formatSpeed(value);
            return isBalanceMeasure(measure) ? formatShortBalance(value) : formatPercent(value);
        },
    };
};
