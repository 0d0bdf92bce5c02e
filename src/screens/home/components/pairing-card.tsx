import { joinFacts, type Pairing } from '@solemap/core';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useModeLabel } from '@/components/pairing/use-mode-label';
import { PressableCard } from '@/components/primitives/card';
import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';
import { getPairingPath } from '@/navigation/open-pairing';
import { useIsKioskOffline } from '@/queries/kiosk-connection';
import { useNextSetup } from '@/queries/pairing-setup';

const styles = StyleSheet.create((theme) => ({
    card: (fill: 'accent' | 'warning') => ({
        flexDirection: 'row',
        alignItems: 'center',
        backgroundColor: theme.colors[fill],
    }),
    texts: { flex: 1 },
    arrow: {
        padding: theme.space(3),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.accentRaised,
    },
}));

/** Leads back to Live, or to Choose mode while the pairing is pending. */
export const PairingCard: FC<{ pairing: Pairing }> = ({ pairing }) => {
    const { t } = useTranslation(['home', 'chooseMode', 'live']);
    const { formatMass } = useFormat();
    const setup = joinFacts(useModeLabel(pairing), formatMass(useNextSetup().loadKg));
    const isKioskOffline = useIsKioskOffline(pairing);

    const { state, kioskName } = pairing;
    const isActive = state === 'active';
    const title = isActive ? t('link.active', { kioskName }) : t('chooseMode:title');
    const stateText = isActive ? setup : t('link.pending', { kioskName });
    const description = isKioskOffline ? t('live:kioskOffline.title') : stateText;

    return (
        <PressableCard
            aria-label={joinFacts(title, description)}
            style={styles.card(isKioskOffline ? 'warning' : 'accent')}
            onPress={() => router.navigate(getPairingPath(pairing))}
        >
            <View style={styles.texts}>
                <Text variant="metric" tone="onAccent">
                    {title}
                </Text>
                <Text variant="label" tone="onAccent">
                    {description}
                </Text>
            </View>
            <View style={styles.arrow}>
                <Icon source={ChevronRight} tone="onAccent" />
            </View>
        </PressableCard>
    );
};
