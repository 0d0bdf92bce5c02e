import type { Totals } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { MetricRow } from '@/components/layout/metric-row';
import { useFormat } from '@/hooks/use-format';

interface TotalsRowProps {
    totals: Totals;
    volumeLabel?: string;
}

export const TotalsRow: FC<TotalsRowProps> = ({ totals, volumeLabel }) => {
    const { t } = useTranslation();
    const { formatMass, formatNumber } = useFormat();
    return (
        <MetricRow
            metrics={[
                { label: t('total.sets'), value: formatNumber(totals.setCount) },
                { label: t('total.reps'), value: formatNumber(totals.repCount) },
                { label: volumeLabel ?? t('total.volume'), value: formatMass(totals.volumeKg) },
            ]}
        />
    );
};
