import { LOAD_RANGE_KG, stepLoad } from '@solemap/core';
import { selectionAsync } from 'expo-haptics';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/buttons/icon-button';
import { Pressable } from '@/components/primitives/pressable';
import { MAX_PINNED_FONT_SCALE, Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-is-online';
import { getNextLoadKg, useNextLoadKg } from '@/queries/pairing-load';

import { useChangeLoad } from '../hooks/use-change-load';
import { useIsLoadDelayed } from '../hooks/use-is-load-delayed';
import { LoadDialog } from './load-dialog';
import { LoadValue } from './load-value';

const styles = StyleSheet.create((theme) => ({
    stepper: { paddingHorizontal: theme.size.screenPadding, paddingBottom: theme.space(3) },
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
    // The width does not follow the number, so the buttons stay under the thumb between taps.
    value: {
        flex: 1,
        maxWidth: theme.space(50),
        minHeight: theme.typography.hero.lineHeight,
        justifyContent: 'center',
    },
}));

export const LoadStepper: FC<{ pairingId: string }> = ({ pairingId }) => {
    const { t } = useTranslation('live');
    const { unit, formatMass } = useFormat();
    const isOnline = useIsOnline();
    const loadKg = useNextLoadKg();
    const isDelayed = useIsLoadDelayed();
    const changeLoad = useChangeLoad(pairingId);
    const [isDialogOpen, setIsDialogOpen] = useState(false);

    const handleStep = (direction: 1 | -1): void => {
        const nextLoadKg = stepLoad(getNextLoadKg(), unit, direction);
        changeLoad(nextLoadKg);
        void selectionAsync();
        AccessibilityInfo.announceForAccessibility(formatMass(nextLoadKg));
    };

    return (
        <View style={styles.stepper}>
            <View style={styles.row}>
                <IconButton
                    icon={Minus}
                    variant="onAccent"
                    label={t('load.decrease')}
                    disabled={!isOnline || loadKg <= LOAD_RANGE_KG.min}
                    onPress={() => handleStep(-1)}
                />
                {isOnline ? (
                    <Pressable
                        aria-label={t('load.edit', { load: formatMass(loadKg) })}
                        accessibilityHint={t('load.editHint')}
                        style={styles.value}
                        onPress={() => setIsDialogOpen(true)}
                    >
                        <LoadValue loadKg={loadKg} />
                    </Pressable>
                ) : (
                    // The kiosk still records this load, so it is not dimmed like a disabled button.
                    <View accessible style={styles.value}>
                        <LoadValue loadKg={loadKg} />
                    </View>
                )}
                <IconButton
                    icon={Plus}
                    variant="onAccent"
                    label={t('load.increase')}
                    disabled={!isOnline || loadKg >= LOAD_RANGE_KG.max}
                    onPress={() => handleStep(1)}
                />
            </View>
            <Text
                isCentered
                variant="caption"
                tone="onAccent"
                maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            >
                {t(isDelayed ? 'load.sending' : 'load.label')}
            </Text>
            {isDialogOpen ? (
                <LoadDialog
                    loadKg={loadKg}
                    onSubmit={changeLoad}
                    onClose={() => setIsDialogOpen(false)}
                />
            ) : null}
        </View>
    );
};
