import type { FC } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from './text';

const styles = StyleSheet.create((theme) => ({
    chip: {
        alignSelf: 'flex-start',
        maxWidth: '100%',
        paddingHorizontal: theme.space(2.5),
        paddingVertical: theme.space(1),
        borderRadius: theme.radius.field,
        backgroundColor: theme.colors.raised,
    },
}));

export const Chip: FC<{ label: string }> = ({ label }) => (
    <View style={styles.chip}>
        <Text variant="caption">{label}</Text>
    </View>
);
