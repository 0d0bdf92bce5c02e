import Unlink from 'lucide-react-native/icons/unlink';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { useAnnouncement } from '@/hooks/use-announcement';

// The notice never scrolls away, so at large text sizes it must leave room for the sets.
const MAX_FONT_SCALE = 1.4;

const styles = StyleSheet.create((theme) => ({
    notice: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(3),
        paddingHorizontal: theme.space(2),
        paddingBottom: theme.space(1),
    },
    texts: { flex: 1 },
}));

/** Shows and announces the `reason` why sets are not being recorded. */
export const PairingNotice: FC<{ reason: string }> = ({ reason }) => {
    const { t } = useTranslation('live');

    useAnnouncement(reason);

    return (
        <View accessible role="status" style={styles.notice}>
            <Icon source={Unlink} size={24} />
            <View style={styles.texts}>
                <Text variant="strong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                    {t('link.none')}
                </Text>
                <Text variant="caption" tone="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                    {reason}
                </Text>
            </View>
        </View>
    );
};
