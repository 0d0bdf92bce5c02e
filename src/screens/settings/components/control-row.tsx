import type { FC, PropsWithChildren } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, type IconSource } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';

const styles = StyleSheet.create((theme) => ({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: theme.space(3),
        paddingVertical: theme.space(1.5),
    },
    // The label takes the spare width, until the control wraps and fills a line of its own.
    label: {
        flexGrow: 1000,
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(3),
        minHeight: theme.size.touchTarget,
    },
    control: { flexGrow: 1, minWidth: theme.space(28), maxWidth: '100%' },
}));

interface ControlRowProps extends PropsWithChildren {
    icon: IconSource;
    title: string;
}

export const ControlRow: FC<ControlRowProps> = ({ icon, title, children }) => (
    <View style={styles.row}>
        <View style={styles.label}>
            <Icon source={icon} tone="muted" />
            <Text variant="strong">{title}</Text>
        </View>
        <View style={styles.control}>{children}</View>
    </View>
);
