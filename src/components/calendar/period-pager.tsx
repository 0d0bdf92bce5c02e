import { type Period, shiftPeriod } from '@solemap/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/buttons/icon-button';
import { Heading } from '@/components/primitives/heading';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/hooks/use-today';

/** The longest month name must fit between the buttons on a narrow phone. */
const MAX_FONT_SCALE = 1.5;

const styles = StyleSheet.create((theme) => ({
    row: { flexDirection: 'row', alignItems: 'center', gap: theme.space(1) },
    title: { flex: 1 },
}));

interface PeriodPagerProps {
    period: Period;
    onChange: (period: Period) => void;
}

/** Names a week or month between its previous and next buttons, and stops at the current one. */
export const PeriodPager: FC<PeriodPagerProps> = ({ period, onChange }) => {
    const { t } = useTranslation('history');
    const { formatDay, formatDaySpan } = useFormat();
    const today = useToday();

    const formatPeriod = ({ kind, ...span }: Period): string =>
        kind === 'month' ? formatDay(span.firstDay, 'monthYear') : formatDaySpan(span);

    const changePeriod = (periodCount: number): void => {
        const nextPeriod = shiftPeriod(period, periodCount);
        AccessibilityInfo.announceForAccessibility(formatPeriod(nextPeriod));
        onChange(nextPeriod);
    };

    return (
        <View style={styles.row}>
            <IconButton
                icon={ChevronLeft}
                variant="onCard"
                label={t(`calendar.previous.${period.kind}`)}
                onPress={() => changePeriod(-1)}
            />
            <Heading
                isCentered
                variant="strong"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={styles.title}
            >
                {formatPeriod(period)}
            </Heading>
            <IconButton
                icon={ChevronRight}
                variant="onCard"
                label={t(`calendar.next.${period.kind}`)}
                disabled={period.lastDay >= today}
                onPress={() => changePeriod(1)}
            />
        </View>
    );
};
