import { getWorkSetNumber, joinFacts, type SessionSet, type TrainingSession } from '@solemap/core';
import { router } from 'expo-router';
import TagIcon from 'lucide-react-native/icons/tag';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { SolePair } from '@/components/charts/sole-pair';
import { Metric } from '@/components/layout/metric-row';
import { PressableCard } from '@/components/primitives/card';
import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { SetActionsButton } from '@/components/sets/set-actions-button';
import { useFormat } from '@/hooks/use-format';

import { type Highlight, useSetHighlights } from '../hooks/use-set-highlights';

/** Relative to the window's width. It leaves room for the numbers beside the soles at 320 points. */
const SOLE_HEIGHT_RATIO = 0.36;

/** In a shorter window, a larger headline would end below the visible area. */
const MIN_LARGE_HEADLINE_HEIGHT = 700;

const styles = StyleSheet.create((theme) => ({
    title: { paddingRight: theme.space(10) },
    actions: { position: 'absolute', top: theme.space(2.5), right: theme.space(2.5) },
    result: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        columnGap: theme.space(2),
    },
    marks: { flexDirection: 'row', alignItems: 'center', gap: theme.space(2) },
    marksText: { flexShrink: 1 },
    body: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: theme.space(4),
    },
    details: (fontScale: number) => ({
        flexGrow: 1,
        flexBasis: theme.space(34) * fontScale,
        flexShrink: 1,
        gap: theme.space(3),
    }),
}));

const Result: FC<Highlight> = ({ value, label }) => {
    // A unit such as "m/s" is smaller, so that the number fits a narrow phone.
    const [number, unit] = value.split(/\s(?=[a-z])/);
    return (
        <View style={styles.result}>
            <Text testID="set-result" variant="display">
                {number}
            </Text>
            {unit ? <Text variant="metric">{unit}</Text> : null}
            <Text variant="caption" tone="muted">
                {label}
            </Text>
        </View>
    );
};

const Details: FC<{ set: SessionSet; details: Highlight[] }> = ({ set, details }) => {
    const { width, fontScale } = useWindowDimensions();
    return (
        <View style={styles.body}>
            <Animated.View key={set.id} entering={FadeIn}>
                <SolePair shares={set} height={width * SOLE_HEIGHT_RATIO} />
            </Animated.View>
            <View style={styles.details(fontScale)}>
                {details.map((detail) => (
                    <Metric key={detail.label} {...detail} />
                ))}
            </View>
        </View>
    );
};

interface NewestSetCardProps {
    set: SessionSet;
    session: TrainingSession;
}

export const NewestSetCard: FC<NewestSetCardProps> = ({ set, session }) => {
    const { t } = useTranslation(['live', 'common']);
    const format = useFormat();
    const { height } = useWindowDimensions();
    const { result, details } = useSetHighlights(set, session);

    const title = joinFacts(
        format.formatSetNumber(getWorkSetNumber(set, session.sets)),
        format.formatSetTitle(set),
        format.formatTime(set),
        set.exercise !== session.mode && t(`common:mode.${set.exercise}`),
    );
    const marks = format.formatSetMarks(set);
    const headline = format.formatSetHeadline(set);
    const headlineVariant = height < MIN_LARGE_HEADLINE_HEIGHT ? 'heading' : 'metric';
    const notice = set.hasSensorFault
        ? t('card.sensorFault')
        : set.zoneSource === 'estimated' && t('card.estimated');
    const spokenHighlights = (result ? [result, ...details] : []).map(
        ({ value, label }) => `${value} ${label}`,
    );

    // The actions are a sibling of the card: a screen reader cannot reach a button inside another.
    return (
        <View>
            <PressableCard
                testID="newest-set"
                aria-label={joinFacts(title, headline, ...spokenHighlights, notice, marks)}
                onPress={() => router.push(`/sets/${set.id}`)}
            >
                <View>
                    <Text variant="label" tone="muted" style={styles.title}>
                        {title}
                    </Text>
                    {result ? <Result {...result} /> : null}
                    <Text variant={result ? headlineVariant : 'title'}>{headline}</Text>
                </View>
                {result ? <Details set={set} details={details} /> : null}
                {notice ? (
                    <Text variant={result ? 'caption' : 'body'} tone="muted">
                        {notice}
                    </Text>
                ) : null}
                {marks ? (
                    <View style={styles.marks}>
                        {set.tags.length > 0 ? (
                            <Icon source={TagIcon} size={16} tone="muted" />
                        ) : null}
                        <Text variant="label" tone="muted" style={styles.marksText}>
                            {marks}
                        </Text>
                    </View>
                ) : null}
            </PressableCard>
            <View style={styles.actions}>
                <SetActionsButton set={set} sessionId={session.id} />
            </View>
        </View>
    );
};
