import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { FC } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { useAnnouncement } from '@/hooks/use-announcement';

const styles = StyleSheet.create((theme) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(2),
        paddingHorizontal: theme.space(1),
    },
    message: { flex: 1 },
}));

/** Renders nothing without a message. Screen readers announce each new one. */
export const InlineError: FC<{ message: string | undefined }> = ({ message }) => {
    useAnnouncement(message);

    if (!message) return null;
    return (
        <View accessible role="alert" style={styles.row}>
            <Icon source={CircleAlert} size={16} tone="danger" />
            <Text variant="caption" tone="danger" style={styles.message}>
                {message}
            </Text>
        </View>
    );
};
