import { getWorkSetNumber, joinFacts, type SessionSet, type TrainingSession } from '@solemap/core';
import { router } from 'expo-router';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { SolePair } from '@/components/charts/sole-pair';
import { Metric } from '@/components/layout/metric-row';
import { PressableCard } from '@/components/primitives/card';
import { Text } from '@/components/primitives/text';
import { SetActionsButton } from '@/components/sets/set-actions-button';
import { useFormat } from '@/hooks/use-format';

import { useSetHighlights } from '../hooks/use-set-highlights';

/** Relative to the window's width. It leaves room for the numbers beside the soles at 320 points. */
const SOLE_HEIGHT_RATIO = 0.43;

const styles = StyleSheet.create((theme) => ({
    titles: { paddingRight: theme.size.touchTarget },
    actions: { position: 'absolute', top: theme.space(4), right: theme.space(4) },
    body: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.space(4),
    },
    facts: { flexGrow: 1, flexBasis: theme.space(30), gap: theme.space(2) },
    repChange: {
        paddingHorizontal: theme.space(3),
        paddingVertical: theme.space(2),
        borderRadius: theme.radius.field,
        backgroundColor: theme.colors.raised,
    },
}));

interface NewestSetCardProps {
    set: SessionSet;
    session: TrainingSession;
}

export const NewestSetCard: FC<NewestSetCardProps> = ({ set, session }) => {
    const { t } = useTranslation();
    const { formatSetTitle, formatSetHeadline, formatSetMarks, formatSetNumber, formatTime } =
        useFormat();
    const { width } = useWindowDimensions();
    const { metrics, repChangeText } = useSetHighlights(set, session);

    const setNumber = formatSetNumber(getWorkSetNumber(set, session.sets));
    const title = formatSetTitle(set);
    const headline = formatSetHeadline(set);
    const details = joinFacts(
        formatTime(set),
        set.exercise !== session.mode && t(`mode.${set.exercise}`),
        formatSetMarks(set),
    );
    const spokenMetrics = metrics.map(({ value, label }) => `${value} ${label}`);

    // The actions are a sibling of the card: a screen reader cannot reach a button inside another.
    return (
        <View>
            <PressableCard
                testID="newest-set"
                aria-label={joinFacts(
                    setNumber,
                    title,
                    details,
                    headline,
                    ...spokenMetrics,
                    repChangeText,
                )}
                onPress={() => router.push(`/sets/${set.id}`)}
            >
                <View style={styles.titles}>
                    <Text variant="caption" tone="muted">
                        {joinFacts(setNumber, details)}
                    </Text>
                    <Text variant="metric">{title}</Text>
                </View>
                <View style={styles.body}>
                    <Animated.View key={set.id} entering={FadeIn}>
                        <SolePair shares={set} height={width * SOLE_HEIGHT_RATIO} />
                    </Animated.View>
                    <View style={styles.facts}>
                        <Text variant="strong">{headline}</Text>
                        {metrics.map((metric) => (
                            <Metric key={metric.label} {...metric} />
                        ))}
                    </View>
                </View>
                {repChangeText ? (
                    <View style={styles.repChange}>
                        <Text variant="label">{repChangeText}</Text>
                    </View>
                ) : null}
            </PressableCard>
            <View style={styles.actions}>
                <SetActionsButton set={set} sessionId={session.id} variant="onCard" />
            </View>
        </View>
    );
};
