import { getWorkSetNumber, joinFacts, type SessionSet, type TrainingSession } from '@solemap/core';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { SolePair } from '@/components/charts/sole-pair';
import { ListRow } from '@/components/layout/list-row';
import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';

const SOLE_HEIGHT = 40;

const styles = StyleSheet.create((theme) => ({
    index: { minWidth: theme.space(5) },
}));

interface SetRowProps {
    set: SessionSet;
    /** Its `sets` give the row a number. An exercise that its `mode` names is not repeated. */
    session?: Pick<TrainingSession, 'sets'> & Partial<Pick<TrainingSession, 'mode'>>;
    /** A `mixed` list spans several days, so the row names its day. */
    listKind?: 'day' | 'mixed';
    /** Replaces opening the set. */
    onPress?: () => void;
}

export const SetRow: FC<SetRowProps> = ({ set, session, listKind = 'day', onPress }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const setNumber = getWorkSetNumber(set, session?.sets ?? []);

    // As a string, so that a new set in `session` does not render this row's elements again.
    const shortNumber = session && format.formatShortSetNumber(setNumber);
    const title = joinFacts(
        set.exercise !== session?.mode && t(`mode.${set.exercise}`),
        format.formatSetTitle(set),
    );
    const marks = joinFacts(
        !session && set.isWarmup && t('set.warmup'),
        format.formatSetMarks(set),
    );
    const description = joinFacts(
        listKind === 'mixed' ? format.formatRecency(set) : format.formatTime(set),
        format.formatSetHeadline(set),
    );

    return (
        <ListRow
            aria-label={joinFacts(
                session && format.formatSetNumber(setNumber),
                title,
                description,
                marks,
            )}
            overline={marks}
            title={title}
            description={description}
            leading={
                <>
                    {shortNumber ? (
                        <Text
                            isCentered
                            isTabular
                            variant="label"
                            tone="muted"
                            style={styles.index}
                        >
                            {shortNumber}
                        </Text>
                    ) : null}
                    <SolePair shares={set} height={SOLE_HEIGHT} />
                </>
            }
            trailing={<Icon source={ChevronRight} tone="muted" />}
            onPress={onPress ?? ((): void => router.push(`/sets/${set.id}`))}
        />
    );
};
