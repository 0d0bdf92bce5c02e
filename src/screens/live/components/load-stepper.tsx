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
import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-is-online';
import { getNextLoadKg, useNextLoadKg } from '@/queries/pairing-load';

import { useChangeLoad } from '../hooks/use-change-load';
import { useIsLoadDelayed } from '../hooks/use-is-load-delayed';
import { LoadDialog } from './load-dialog';

// The stepper never scrolls away, so at large text sizes it must leave room for the sets.
const MAX_FONT_SCALE = 1.3;
/** A longer number, such as "1,102.3", takes a smaller size to fit a narrow phone. */
const MAX_HERO_LENGTH = 5;

const styles = StyleSheet.create((theme) => ({
    stepper: { paddingHorizontal: theme.size.screenPadding, paddingBottom: theme.space(3) },
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
    // The width does not follow the number, so the buttons stay under the thumb between taps.
    valueButton: {
        flex: 1,
        maxWidth: theme.space(50),
        minHeight: theme.typography.hero.lineHeight,
        justifyContent: 'center',
    },
    value: {
        flexDirection: 'row',
        alignItems: 'baseline',
        justifyContent: 'center',
        gap: theme.space(1),
    },
}));

export const LoadStepper: FC<{ pairingId: string }> = ({ pairingId }) => {
    const { t } = useTranslation('live');
    const { unit, formatMass, formatMassValue } = useFormat();
    const isOnline = useIsOnline();
    const loadKg = useNextLoadKg();
    const isDelayed = useIsLoadDelayed();
    const changeLoad = useChangeLoad(pairingId);
    const [isDialogOpen, setIsDialogOpen] = useState(false);
    const value = formatMassValue(loadKg);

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
                <Pressable
                    aria-label={t('load.edit', { load: formatMass(loadKg) })}
                    accessibilityHint={t('load.editHint')}
                    disabled={!isOnline}
                    style={styles.valueButton}
                    onPress={() => setIsDialogOpen(true)}
                >
                    <View style={styles.value}>
                        <Text
                            isTabular
                            variant={value.length > MAX_HERO_LENGTH ? 'title' : 'hero'}
                            tone="onAccent"
                        >
                            {value}
                        </Text>
                        <Text
                            variant="heading"
                            tone="onAccent"
                            maxFontSizeMultiplier={MAX_FONT_SCALE}
                        >
                            {unit}
                        </Text>
                    </View>
                </Pressable>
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
                maxFontSizeMultiplier={MAX_FONT_SCALE}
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
