import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/buttons/icon-button';
import { Card } from '@/components/primitives/card';
import { Heading } from '@/components/primitives/heading';
import { Text } from '@/components/primitives/text';

const TIPS = ['soles', 'playback', 'numbers'] as const;

const styles = StyleSheet.create((theme) => ({
    card: {
        gap: theme.space(1),
        paddingTop: theme.space(3),
        paddingBottom: theme.space(4),
        paddingRight: theme.space(3),
        backgroundColor: theme.colors.accent,
    },
    header: { flexDirection: 'row', alignItems: 'center', gap: theme.space(2) },
    titles: { flex: 1 },
}));

export const GuideCard: FC<{ onClose: () => void }> = ({ onClose }) => {
    const { t } = useTranslation('setDetail');
    const [tipIndex, setTipIndex] = useState(0);

    const showNextTip = (): void => {
        const nextIndex = (tipIndex + 1) % TIPS.length;
        setTipIndex(nextIndex);
        AccessibilityInfo.announceForAccessibility(t(`guide.${TIPS[nextIndex]}`));
    };

    return (
        <Card style={styles.card}>
            <View style={styles.header}>
                <View style={styles.titles}>
                    <Heading variant="strong" tone="onAccent" maxFontSizeMultiplier={1.5}>
                        {t('guide.title')}
                    </Heading>
                    <Text variant="tick" tone="onAccent">
                        {t('guide.progress', { index: tipIndex + 1, total: TIPS.length })}
                    </Text>
                </View>
                <IconButton
                    variant="onAccent"
                    icon={ChevronRight}
                    label={t('guide.next')}
                    onPress={showNextTip}
                />
                <IconButton
                    variant="onAccent"
                    icon={X}
                    label={t('guide.dismiss')}
                    onPress={onClose}
                />
            </View>
            <Text variant="caption" tone="onAccent">
                {t(`guide.${TIPS[tipIndex]}`)}
            </Text>
        </Card>
    );
};
