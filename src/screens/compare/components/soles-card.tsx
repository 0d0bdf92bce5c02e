import { FEET, joinFacts, type SessionSet, SOLE_HEIGHT, SOLE_WIDTH } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { HeatLegend } from '@/components/charts/heat-legend';
import { SolePair } from '@/components/charts/sole-pair';
import { Card } from '@/components/primitives/card';
import { Text, type TextProps } from '@/components/primitives/text';
import { useSetNumber } from '@/components/sets/use-set-number';
import { useCardWidth } from '@/hooks/use-card-width';
import { useFormat } from '@/hooks/use-format';

import { PAIR_ORDER, type PairPosition, type SetPair } from '../set-pair';

const COLUMN_GAP = 24;
const MAX_SOLE_HEIGHT = 190;
/** A column is half a card wide, and a mass cannot wrap. */
const MAX_FONT_SCALE = 1.4;

const styles = StyleSheet.create((theme) => ({
    columns: { flexDirection: 'row', gap: COLUMN_GAP },
    column: { flex: 1 },
    soles: { alignSelf: 'center', gap: theme.space(1), marginVertical: theme.space(2) },
}));

const ColumnText: FC<TextProps> = (props) => (
    <Text
        isCentered
        variant="caption"
        tone="muted"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...props}
    />
);

const SetColumn: FC<{ set: SessionSet; position: PairPosition }> = ({ set, position }) => {
    const { t } = useTranslation(['compare', 'common']);
    const {
        formatSetTitle,
        formatDayAndTime,
        formatSetMarks,
        formatShortBalance,
        formatBalance,
        formatSoleSummary,
    } = useFormat();
    const soleWidth = (useCardWidth() - COLUMN_GAP) / (PAIR_ORDER.length * FEET.length);
    const soleHeight = Math.min((soleWidth * SOLE_HEIGHT) / SOLE_WIDTH, MAX_SOLE_HEIGHT);

    const order = t(`order.${position}`);
    const title = formatSetTitle(set);
    const kind = joinFacts(
        t(`common:mode.${set.exercise}`),
        useSetNumber(set),
        formatSetMarks(set),
    );
    const time = formatDayAndTime(set);
    const soleSummaries = FEET.map((foot) => formatSoleSummary(foot, set[`${foot}MeanShares`]));

    return (
        <View
            accessible
            role="img"
            aria-label={joinFacts(
                order,
                title,
                kind,
                time,
                formatBalance(set.leftShare),
                ...soleSummaries,
            )}
            style={styles.column}
        >
            <ColumnText variant="label">{order}</ColumnText>
            <View style={styles.soles}>
                <SolePair shares={set} height={soleHeight} />
                <ColumnText variant="label" tone="default">
                    {formatShortBalance(set.leftShare)}
                </ColumnText>
            </View>
            <ColumnText variant="strong" tone="default">
                {title}
            </ColumnText>
            <ColumnText>{kind}</ColumnText>
            <ColumnText>{time}</ColumnText>
        </View>
    );
};

export const SolesCard: FC<{ sets: SetPair }> = ({ sets }) => (
    <Card>
        <View style={styles.columns}>
            {PAIR_ORDER.map((position) => (
                <SetColumn key={position} set={sets[position]} position={position} />
            ))}
        </View>
        <HeatLegend />
    </Card>
);
