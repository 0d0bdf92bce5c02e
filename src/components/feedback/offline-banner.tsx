import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/primitives/icon';
import { MAX_PINNED_FONT_SCALE, Text } from '@/components/primitives/text';
import { useIsOnline } from '@/hooks/use-is-online';
import { useHasFailedRefresh } from '@/queries/refresh-status';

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

const SavedDataNotice: FC<{ isOnline: boolean }> = ({ isOnline }) => {
    const { t } = useTranslation();
    return (
        <View role="status" style={styles.banner}>
            <Icon source={isOnline ? CloudAlert : WifiOff} size={16} />
            <Text
                variant="label"
                maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
                style={styles.label}
            >
                {t(isOnline ? 'offline.refreshFailed' : 'offline.banner')}
            </Text>
        </View>
    );
};

/** Says that the screen's data may be out of date: the app is offline, or a refresh has failed. */
export const OfflineBanner: FC = () => {
    const isOnline = useIsOnline();
    const hasFailedRefresh = useHasFailedRefresh();
    // The notice is its own component so that it reads the current theme each time it mounts.
    return isOnline && !hasFailedRefresh ? null : <SavedDataNotice isOnline={isOnline} />;
};
