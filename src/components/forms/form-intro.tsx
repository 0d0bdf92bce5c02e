import type { FC } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, type IconSource } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';

const styles = StyleSheet.create((theme) => ({
    intro: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(3),
        paddingVertical: theme.space(2),
    },
    badge: {
        padding: theme.space(3),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.accent,
    },
    text: { flex: 1 },
}));

/** Says, above the fields, what a form does. */
export const FormIntro: FC<{ icon: IconSource; text: string }> = ({ icon, text }) => (
    <View style={styles.intro}>
        <View style={styles.badge}>
            <Icon source={icon} tone="onAccent" />
        </View>
        <Text tone="muted" style={styles.text}>
            {text}
        </Text>
    </View>
);
