import { joinFacts, type SessionSet } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SolePair } from '@/components/charts/sole-pair';
import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';

import { useSetNumber } from './use-set-number';

const SOLE_HEIGHT = 48;

const styles = StyleSheet.create((theme) => ({
    row: { flexDirection: 'row', alignItems: 'center', gap: theme.space(3) },
    texts: { flex: 1 },
}));

/** Identifies the set that an action is about to change. */
export const SetPreview: FC<{ set: SessionSet }> = ({ set }) => {
    const { t } = useTranslation();
    const { formatSetTitle, formatDayAndTime } = useFormat();
    const setNumber = useSetNumber(set);
    return (
        <View accessible style={styles.row}>
            <SolePair shares={set} height={SOLE_HEIGHT} />
            <View style={styles.texts}>
                <Text variant="strong">{joinFacts(setNumber, formatSetTitle(set))}</Text>
                <Text variant="caption" tone="muted">
                    {joinFacts(t(`mode.${set.exercise}`), formatDayAndTime(set))}
                </Text>
            </View>
        </View>
    );
};
