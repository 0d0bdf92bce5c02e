import type { Pairing } from '@solemap/core';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Card } from '@/components/primitives/card';
import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { useAnnouncement } from '@/hooks/use-announcement';

const styles = StyleSheet.create((theme) => ({
    row: { flexDirection: 'row', alignItems: 'center', gap: theme.space(3) },
    texts: { flex: 1 },
}));

export const KioskOfflineNotice: FC<{ pairing: Pairing }> = ({ pairing }) => {
    const { t } = useTranslation('live');
    const title = t('kioskOffline.title');

    useAnnouncement(title);

    return (
        <Card>
            <View accessible role="status" style={styles.row}>
                <Icon source={WifiOff} size={24} />
                <View style={styles.texts}>
                    <Text variant="strong">{title}</Text>
                    <Text variant="caption" tone="muted">
                        {t(`kioskOffline.${pairing.state === 'pending' ? 'pending' : 'active'}`)}
                    </Text>
                </View>
            </View>
        </Card>
    );
};
