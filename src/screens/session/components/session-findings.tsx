import {
    type ExerciseSummary,
    getDayKey,
    getMonthKey,
    getSessionStart,
    type SetChart,
    summarizeSession,
    type TrainingSession,
} from '@solemap/core';
import { type FC, Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';

import { ChartLabel } from '@/components/charts/axes';
import { ChartFrame } from '@/components/charts/chart-frame';
import { SolePair } from '@/components/charts/sole-pair';
import { Card } from '@/components/primitives/card';
import { Heading } from '@/components/primitives/heading';
import { Text } from '@/components/primitives/text';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-is-online';
import { useEarlierHistory } from '@/queries/history';

const SOLE_HEIGHT = 120;

const styles = StyleSheet.create((theme) => ({
    titles: { gap: theme.space(1) },
    visits: { flexDirection: 'row', gap: theme.space(3) },
    visit: { flex: 1, alignItems: 'center', gap: theme.space(2) },
    // Keeps both pairs of soles level when only one label wraps.
    visitLabel: { flexGrow: 1 },
}));

const SetBalanceChart: FC<{ chart: SetChart }> = ({ chart }) => {
    const { colors } = useAppTheme();
    return (
        <ChartFrame summary={chart.summary} height={chart.height}>
            {(width) => (
                <Svg width={width} height={chart.height}>
                    <Line
                        x1={chart.plotLeftX * width}
                        x2={width}
                        y1={chart.evenY}
                        y2={chart.evenY}
                        stroke={colors.mutedText}
                        strokeDasharray={[2, 4]}
                    />
                    {chart.dots.map(({ x, y }) => (
                        <Circle
                            key={x}
                            cx={x * width}
                            cy={y}
                            r={chart.dotRadius}
                            fill={colors.accentText}
                        />
                    ))}
                    {chart.labels.map(({ text, x, y, anchor }, index) => (
                        <ChartLabel key={index} x={x * width} y={y} textAnchor={anchor}>
                            {text}
                        </ChartLabel>
                    ))}
                </Svg>
            )}
        </ChartFrame>
    );
};

const FindingCard: FC<{ summary: ExerciseSummary }> = ({ summary }) => (
    <Card>
        <View style={styles.titles}>
            {summary.overline ? (
                <Text variant="caption" tone="muted">
                    {summary.overline}
                </Text>
            ) : null}
            <Heading variant="metric">{summary.headline}</Heading>
            <Text tone="muted">{summary.detail}</Text>
        </View>
        {summary.chart ? <SetBalanceChart chart={summary.chart} /> : null}
    </Card>
);

const VisitsCard: FC<Pick<ExerciseSummary, 'visits' | 'comparison'>> = ({ visits, comparison }) => {
    const { formatShortBalance } = useFormat();
    return (
        <Card>
            <View style={styles.visits}>
                {visits.map(({ label, summary, distribution }) => (
                    <View
                        key={label}
                        accessible
                        role="img"
                        aria-label={summary}
                        style={styles.visit}
                    >
                        <Text isCentered variant="caption" tone="muted" style={styles.visitLabel}>
                            {label}
                        </Text>
                        <SolePair shares={distribution} height={SOLE_HEIGHT} />
                        <Text isTabular variant="strong">
                            {formatShortBalance(distribution.leftShare)}
                        </Text>
                    </View>
                ))}
            </View>
            <Text isCentered variant="caption">
                {comparison}
            </Text>
        </Card>
    );
};

/** For each exercise: its finding, and its average beside that of the last visit. */
export const SessionFindings: FC<{ session: TrainingSession }> = ({ session }) => {
    const { t } = useTranslation(['common', 'history']);
    const format = useFormat();
    const isOnline = useIsOnline();
    const { partialData, missingMonthKeys, error } = useEarlierHistory(getSessionStart(session));

    // A visit that precedes a missing month may not be the last one.
    const [newestMissingMonth = ''] = missingMonthKeys;
    const earlierSessions = partialData.filter(
        ({ sets }) => getMonthKey(getDayKey(sets[0], format.timeZone)) > newestMissingMonth,
    );
    const historyStatus = !isOnline ? 'notSaved' : error ? 'failed' : 'loading';

    return summarizeSession(session, earlierSessions, { t, format }).map((summary) => (
        <Fragment key={summary.exercise}>
            <FindingCard summary={summary} />
            {summary.visits.length > 0 ? (
                <VisitsCard
                    visits={summary.visits}
                    comparison={
                        summary.isLastVisitMissing && newestMissingMonth
                            ? t(`history:lastVisit.${historyStatus}`)
                            : summary.comparison
                    }
                />
            ) : null}
        </Fragment>
    ));
};
