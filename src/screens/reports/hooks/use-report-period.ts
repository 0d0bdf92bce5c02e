import { type DayKey, getPeriod, type Period, type PeriodKind } from '@solemap/core';
import { useState } from 'react';

import { useToday } from '@/hooks/use-today';

interface ReportPeriod {
    period: Period;
    selectKind: (kind: PeriodKind) => void;
    selectPeriod: (period: Period) => void;
}

/** The current period follows today past midnight, and an earlier one stays where it is. */
export const useReportPeriod = (): ReportPeriod => {
    const today = useToday();
    const [kind, setKind] = useState<PeriodKind>('week');
    const [pastDay, setPastDay] = useState<DayKey | null>(null);

    return {
        period: getPeriod(kind, pastDay ?? today),
        selectKind: setKind,
        selectPeriod: ({ lastDay }) => setPastDay(lastDay < today ? lastDay : null),
    };
};
