import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/primitives/icon';
import { MAX_PINNED_FONT_SCALE, Text } from '@/components/primitives/text';
import { useIsOnline } from '@/hooks/use-is-online';

const styles = StyleSheet.create((theme) => ({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.space(2),
        marginHorizontal: theme.size.screenPadding,
        marginTop: theme.space(2),
        marginBottom: theme.space(1),
        paddingHorizontal: theme.space(4),
        paddingVertical: theme.space(2),
        borderRadius: theme.radius.tile,
        backgroundColor: theme.colors.raised,
    },
    label: { flexShrink: 1 },
}));

const OfflineNotice: FC = () => {
    const { t } = useTranslation();
    return (
        <View role="status" style={styles.banner}>
            <Icon source={WifiOff} size={16} />
            <Text
                variant="label"
                maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
                style={styles.label}
            >
                {t('offline.banner')}
            </Text>
        </View>
    );
};

/** The notice is its own component so that it reads the current theme each time it mounts. */
export const OfflineBanner: FC = () => (useIsOnline() ? null : <OfflineNotice />);
