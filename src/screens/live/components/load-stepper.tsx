import { LOAD_RANGE_KG, stepLoad } from '@solemap/core';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ActivityIndicator, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/buttons/icon-button';
import { Pressable } from '@/components/primitives/pressable';
import { MAX_PINNED_FONT_SCALE, Text } from '@/components/primitives/text';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-is-online';
import { getNextSetup, useNextSetup } from '@/queries/pairing-setup';
import { usePairingStore } from '@/stores/pairing';

import { useChangeSetup } from '../hooks/use-change-setup';
import { LoadDialog } from './load-dialog';

/** A longer number, such as "1,102.3", takes a smaller size to fit a narrow phone. */
const MAX_HERO_LENGTH = 5;

/** A request that is answered sooner shows no progress, which would only flicker. */
const PROGRESS_DELAY_MS = 700;

const styles = StyleSheet.create((theme) => ({
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
    // The width does not follow the number, so the buttons stay under the thumb between taps.
    value: {
        width: theme.space(45),
        minHeight: theme.typography.hero.lineHeight,
        justifyContent: 'center',
    },
    texts: {
        flexDirection: 'row',
        alignItems: 'baseline',
        justifyContent: 'center',
        gap: theme.space(1),
    },
    progress: { position: 'absolute', right: theme.space(1), width: theme.space(5) },
}));

const LoadValue: FC<{ loadKg: number }> = ({ loadKg }) => {
    const { unit, formatMassValue } = useFormat();
    const value = formatMassValue(loadKg);
    const variant = value.length > MAX_HERO_LENGTH ? 'title' : 'hero';

    return (
        <View style={styles.texts}>
            <Text isTabular variant={variant} tone="onAccent">
                {value}
            </Text>
            <Text variant="heading" tone="onAccent" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
                {unit}
            </Text>
        </View>
    );
};

export const LoadStepper: FC<{ pairingId: string }> = ({ pairingId }) => {
    const { t } = useTranslation('live');
    const { unit, formatMass } = useFormat();
    const theme = useAppTheme();
    const isOnline = useIsOnline();
    const { loadKg } = useNextSetup();
    const isPending = usePairingStore((state) => state.pendingSetup !== null);
    const changeSetup = useChangeSetup(pairingId);
    const [isDialogOpen, setIsDialogOpen] = useState(false);

    const handleStep = (direction: 1 | -1): void => {
        const nextLoadKg = stepLoad(getNextSetup().loadKg, unit, direction);
        changeSetup({ loadKg: nextLoadKg });
        AccessibilityInfo.announceForAccessibility(formatMass(nextLoadKg));
    };

    return (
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
                // The next set still gets this load, so it is not dimmed like a disabled button.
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
            <View style={styles.progress}>
                {isPending ? (
                    <Animated.View entering={FadeIn.delay(PROGRESS_DELAY_MS)}>
                        <ActivityIndicator
                            accessible
                            accessibilityLabel={t('saving')}
                            color={theme.colors.onAccent}
                        />
                    </Animated.View>
                ) : null}
            </View>
            {isDialogOpen ? (
                <LoadDialog
                    loadKg={loadKg}
                    onChange={(typedLoadKg) => changeSetup({ loadKg: typedLoadKg })}
                    onClose={() => setIsDialogOpen(false)}
                />
            ) : null}
        </View>
    );
};
