import { joinFacts, sumTotals, type TrainingSession } from '@solemap/core';
import { type FC, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Heading } from '@/components/primitives/heading';
import { SetRow } from '@/components/sets/set-row';
import { useFormat } from '@/hooks/use-format';

/** About what fits under the newest set. The other rows render once Live is on screen. */
const INITIAL_ROW_COUNT = 4;

const styles = StyleSheet.create((theme) => ({
    heading: { padding: theme.space(1) },
}));

interface EarlierSetsProps {
    session: TrainingSession;
    /** The current session's newest set has its own card, and its list has no heading. */
    isCurrent?: boolean;
}

/** Lists a session's sets, newest first. */
export const EarlierSets: FC<EarlierSetsProps> = ({ session, isCurrent = false }) => {
    const sets = isCurrent ? session.sets.slice(0, -1) : session.sets;
    const { t } = useTranslation();
    const { formatMass } = useFormat();
    const { setCount, volumeKg } = sumTotals(sets);
    const rowCount = useDeferredValue(Infinity, INITIAL_ROW_COUNT);

    if (setCount === 0) return null;
    return (
        <View>
            {!isCurrent ? (
                <Heading variant="label" tone="muted" style={styles.heading}>
                    {joinFacts(
                        t(`mode.${session.mode}`),
                        t('count.sets', { count: setCount }),
                        formatMass(volumeKg),
                    )}
                </Heading>
            ) : null}
            {sets
                .slice(-rowCount)
                .reverse()
                .map((set) => (
                    <SetRow key={set.id} set={set} session={session} />
                ))}
        </View>
    );
};
