import { type Period, shiftPeriod } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { PagerRow } from '@/components/buttons/pager-row';
import { Heading } from '@/components/primitives/heading';
import { useFormat } from '@/hooks/use-format';
import { useLatestDay } from '@/queries/sets';

/** The longest month name must fit between the buttons on a narrow phone. */
const MAX_FONT_SCALE = 1.5;

interface PeriodPagerProps {
    period: Period;
    onChange: (period: Period) => void;
}

/** Names a week or month between its previous and next buttons, and stops at the current one. */
export const PeriodPager: FC<PeriodPagerProps> = ({ period, onChange }) => {
    const { t } = useTranslation('history');
    const { formatDay, formatDaySpan } = useFormat();
    const latestDay = useLatestDay();

    const formatPeriod = ({ kind, ...span }: Period): string =>
        kind === 'month' ? formatDay(span.firstDay, 'monthYear') : formatDaySpan(span);

    const changePeriod = (periodCount: number): void => {
        const nextPeriod = shiftPeriod(period, periodCount);
        AccessibilityInfo.announceForAccessibility(formatPeriod(nextPeriod));
        onChange(nextPeriod);
    };

    return (
        <PagerRow
            previousLabel={t(`calendar.previous.${period.kind}`)}
            nextLabel={t(`calendar.next.${period.kind}`)}
            isLast={period.lastDay >= latestDay}
            onStep={changePeriod}
        >
            <Heading isCentered variant="strong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {formatPeriod(period)}
            </Heading>
        </PagerRow>
    );
};
