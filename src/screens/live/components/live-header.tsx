import { joinFacts, type Pairing, type TrainingSession } from '@solemap/core';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/buttons/icon-button';
import { ScreenHeader } from '@/components/layout/screen-header';
import { useModeLabel } from '@/components/pairing/use-mode-label';
import { useFormat } from '@/hooks/use-format';
import { navigateBack } from '@/navigation/navigate-back';
import { useIsKioskOffline } from '@/queries/kiosk-connection';
import { useNextSetup } from '@/queries/pairing-setup';

import { ChangeModeButton } from './change-mode-button';
import { LoadChips } from './load-chips';
import { LoadStepper } from './load-stepper';

const styles = StyleSheet.create((theme) => ({
    header: (topInset: number) => ({ paddingTop: topInset }),
    fill: (color: 'accent' | 'warning') => ({
        position: 'absolute',
        inset: 0,
        backgroundColor: theme.colors[color],
    }),
}));

const HeaderFill: FC<{ pairing: Pairing }> = ({ pairing }) => {
    const isKioskOffline = useIsKioskOffline(pairing);
    return <View style={styles.fill(isKioskOffline ? 'warning' : 'accent')} />;
};

interface LiveHeaderProps {
    pairing: Pairing | null;
    sessions: TrainingSession[];
    /** During a set, the load is a line of text in place of its controls. */
    isCompact: boolean;
}

/** Has a fill only while `pairing` is active, so that its end is visible at a distance. */
export const LiveHeader: FC<LiveHeaderProps> = ({ pairing, sessions, isCompact }) => {
    const { t } = useTranslation('live');
    const isFocused = useIsFocused();
    const { top } = useSafeAreaInsets();
    const load = useFormat().formatMass(useNextSetup().loadKg);
    const modeLabel = useModeLabel(pairing);
    const { kioskName = t('title'), mode, exercise } = pairing ?? {};
    const isActive = pairing?.state === 'active';
    const hasControls = isActive && !isCompact && mode && exercise;

    return (
        <View style={styles.header(top)}>
            {isActive ? <HeaderFill pairing={pairing} /> : null}
            {isActive && isFocused ? <StatusBar style="dark" /> : null}
            <ScreenHeader
                title={kioskName}
                subtitle={joinFacts(modeLabel, isCompact && load)}
                isOnAccent={isActive}
                leading={
                    <IconButton
                        icon={ChevronDown}
                        variant={isActive ? 'onAccent' : 'default'}
                        label={t('leave')}
                        onPress={navigateBack}
                    />
                }
                trailing={
                    hasControls ? (
                        <ChangeModeButton pairingId={pairing.id} choice={{ mode, exercise }} />
                    ) : null
                }
            />
            {hasControls ? (
                <>
                    <LoadStepper pairingId={pairing.id} />
                    <LoadChips pairing={pairing} exercise={exercise} sessions={sessions} />
                </>
            ) : null}
        </View>
    );
};
