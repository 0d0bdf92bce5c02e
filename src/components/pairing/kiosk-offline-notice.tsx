import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type FC, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/primitives/icon';
import { MAX_PINNED_FONT_SCALE, Text } from '@/components/primitives/text';
import { useAnnouncement } from '@/hooks/use-announcement';

const styles = StyleSheet.create((theme) => ({
    notice: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(3),
        paddingHorizontal: theme.size.screenPadding,
        paddingVertical: theme.space(2),
        backgroundColor: theme.colors.warning,
    },
    texts: { flex: 1 },
}));

/** The server cannot tell a kiosk without a network, which records, from one without power. */
export const KioskOfflineNotice: FC = () => {
    const { t } = useTranslation('live');
    const title = t('kioskOffline.title');
    const description = t('kioskOffline.description');

    useAnnouncement(`${title}. ${description}`);
    useEffect(() => void notificationAsync(NotificationFeedbackType.Warning), []);

    return (
        <View accessible role="status" style={styles.notice}>
            <Icon source={TriangleAlert} size={24} tone="onAccent" />
            <View style={styles.texts}>
                <Text
                    variant="heading"
                    tone="onAccent"
                    maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
                >
                    {title}
                </Text>
                <Text
                    variant="caption"
                    tone="onAccent"
                    maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
                >
                    {description}
                </Text>
            </View>
        </View>
    );
};
