import { joinFacts, type SessionSet } from '@solemap/core';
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

const SOLE_HEIGHT = 44;

const styles = StyleSheet.create((theme) => ({
    index: { minWidth: theme.space(5) },
}));

interface SetRowProps {
    set: SessionSet;
    /** `session` numbers the set, `day` names its exercise, and `mixed` names its day too. */
    listKind: 'session' | 'day' | 'mixed';
    /** Replaces opening the set. */
    onPress?: () => void;
}

export const SetRow: FC<SetRowProps> = ({ set, listKind, onPress }) => {
    const { t } = useTranslation();
    const { formatSetTitle, formatSetHeadline, formatTime, formatRecency } = useFormat();
    const isInSession = listKind === 'session';

    const title = joinFacts(!isInSession && t(`mode.${set.exercise}`), formatSetTitle(set));
    const description = joinFacts(
        listKind === 'mixed' ? formatRecency(set.recordedAt) : formatTime(set.recordedAt),
        set.isWarmup ? t('set.warmup') : formatSetHeadline(set),
    );

    return (
        <ListRow
            aria-label={joinFacts(
                isInSession && t('set.number', { index: set.index }),
                title,
                description,
            )}
            title={title}
            description={description}
            leading={
                <>
                    {isInSession ? (
                        <Text
                            isCentered
                            isTabular
                            variant="label"
                            tone="muted"
                            style={styles.index}
                        >
                            {set.index}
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
