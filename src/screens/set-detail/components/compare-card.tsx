import { findReferenceSet, joinFacts, type SessionSet } from '@solemap/core';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SolePair } from '@/components/charts/sole-pair';
import { PressableCard } from '@/components/primitives/card';
import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';

const SOLE_HEIGHT = 48;

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center' },
    texts: { flex: 1 },
});

interface CompareCardProps {
    set: SessionSet;
    earlierSets: SessionSet[];
}

/** Opens the comparison with the reference set. Renders nothing for the first set of an exercise. */
export const CompareCard: FC<CompareCardProps> = ({ set, earlierSets }) => {
    const { t } = useTranslation('setDetail');
    const { formatDayAndTime, formatSetTitle } = useFormat();
    const referenceSet = findReferenceSet(set, earlierSets);
    if (!referenceSet) return null;

    return (
        <PressableCard
            style={styles.card}
            onPress={() => router.navigate(`/sets/${set.id}/compare?with=${referenceSet.id}`)}
        >
            <SolePair shares={referenceSet} height={SOLE_HEIGHT} />
            <View style={styles.texts}>
                <Text variant="strong">{t('compare.title')}</Text>
                <Text variant="caption" tone="muted">
                    {joinFacts(formatSetTitle(referenceSet), formatDayAndTime(referenceSet))}
                </Text>
            </View>
            <Icon source={ChevronRight} />
        </PressableCard>
    );
};
