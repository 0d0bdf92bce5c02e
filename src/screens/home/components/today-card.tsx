import { listSessionSets, sumTotals } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { QueryFallback } from '@/components/feedback/query-fallback';
import { Card } from '@/components/primitives/card';
import { Heading } from '@/components/primitives/heading';
import { TotalsRow } from '@/components/sets/totals-row';
import { useToday } from '@/hooks/use-today';
import { useHistory } from '@/queries/history';

const styles = StyleSheet.create((theme) => ({
    card: { gap: theme.space(0.5), paddingVertical: theme.space(4) },
}));

export const TodayCard: FC = () => {
    const { t } = useTranslation();
    const today = useToday();
    const history = useHistory({ firstDay: today, lastDay: today });

    return (
        <Card style={styles.card}>
            <Heading variant="caption" tone="muted">
                {t('day.today')}
            </Heading>
            {history.data ? (
                <TotalsRow totals={sumTotals(listSessionSets(history.data))} />
            ) : (
                <QueryFallback query={history} />
            )}
        </Card>
    );
};
