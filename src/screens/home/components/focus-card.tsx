import {
    type Focus,
    type FocusProgress,
    getFocusProgress,
    getFocusSpans,
    getMonthKey,
    joinFacts,
    listSessionSets,
} from '@solemap/core';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Target from 'lucide-react-native/icons/target';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { QueryFallback } from '@/components/feedback/query-fallback';
import { NavigationCard } from '@/components/layout/navigation-card';
import { Card, PressableCard } from '@/components/primitives/card';
import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-is-online';
import { useMeasureFormat } from '@/hooks/use-measure-format';
import { useTimeZone, useToday } from '@/hooks/use-today';
import { useHistory } from '@/queries/history';
import { useLatestDay } from '@/queries/sets';
import { useUser } from '@/queries/user';

import { useFocusText } from '../hooks/use-focus-text';
import { FocusChart } from './focus-chart';

const styles = StyleSheet.create((theme) => ({
    card: { gap: theme.space(2) },
    header: { flexDirection: 'row', gap: theme.space(2) },
    title: { flex: 1 },
}));

const FocusTitle: FC<{ focus: Focus }> = ({ focus: { exercise, measure, startDay } }) => {
    const { t } = useTranslation(['focus', 'common']);
    const { formatMeasureName } = useMeasureFormat();
    const values = {
        measure: formatMeasureName(measure),
        day: useFormat().formatDay(startDay, 'short'),
    };
    const period = t(startDay > useToday() ? 'period.future' : 'period.past', values);
    return (
        <Text variant="caption" tone="muted">
            {joinFacts(t('title'), t(`common:mode.${exercise}`), period)}
        </Text>
    );
};

interface ProgressCardProps {
    focus: Focus;
    progress: FocusProgress;
    missingMonthCount: number;
}

const ProgressCard: FC<ProgressCardProps> = ({ focus, progress, missingMonthCount }) => {
    const { t } = useTranslation(['focus', 'trends']);
    const { headline, sentence, note } = useFocusText(focus.measure, progress.finding);

    return (
        <PressableCard
            accessibilityHint={t('editHint')}
            style={styles.card}
            onPress={() => router.navigate('/focus')}
        >
            <View>
                <View style={styles.header}>
                    <View style={styles.title}>
                        <FocusTitle focus={focus} />
                    </View>
                    <Icon source={ChevronRight} size={18} tone="muted" />
                </View>
                <Text variant={progress.finding.kind === 'change' ? 'title' : 'metric'}>
                    {headline}
                </Text>
                <Text tone="muted">{sentence}</Text>
            </View>
            {progress.days.length > 0 ? (
                <FocusChart measure={focus.measure} progress={progress} />
            ) : null}
            {note ? <Text variant="caption">{note}</Text> : null}
            {missingMonthCount > 0 ? (
                <Text variant="caption" tone="muted">
                    {t('trends:unsaved', { count: missingMonthCount })}
                </Text>
            ) : null}
        </PressableCard>
    );
};

const ProgressLoader: FC<{ focus: Focus }> = ({ focus }) => {
    const isOnline = useIsOnline();
    const timeZone = useTimeZone();
    const latestDay = useLatestDay();
    const [earlySpan, recentSpan] = getFocusSpans(focus.startDay, latestDay);
    const early = useHistory(earlySpan);
    const recent = useHistory(recentSpan);

    // Offline, the saved months stand in for all, unless the first two weeks would be missing.
    const missingMonthKeys = new Set([...early.missingMonthKeys, ...recent.missingMonthKeys]);
    if (isOnline ? missingMonthKeys.size > 0 : missingMonthKeys.has(getMonthKey(focus.startDay))) {
        return (
            <Card>
                <FocusTitle focus={focus} />
                <QueryFallback query={early.data ? recent : early} />
            </Card>
        );
    }

    const sets = listSessionSets([...early.partialData, ...recent.partialData]);
    return (
        <ProgressCard
            focus={focus}
            progress={getFocusProgress(sets, focus, latestDay, timeZone)}
            missingMonthCount={missingMonthKeys.size}
        />
    );
};

/** The first two weeks of the focus against the last two, or the way to choose a focus. */
export const FocusCard: FC = () => {
    const { t } = useTranslation('focus');
    const user = useUser().data;
    if (!user) return null;

    return user.focus ? (
        <ProgressLoader focus={user.focus} />
    ) : (
        <NavigationCard
            icon={Target}
            title={t('choose.title')}
            description={t('choose.description')}
            href="/focus"
        />
    );
};
