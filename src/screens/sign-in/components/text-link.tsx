import { type Href, router } from 'expo-router';
import type { FC } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Pressable } from '@/components/primitives/pressable';
import { Text } from '@/components/primitives/text';

const styles = StyleSheet.create((theme) => ({
    link: {
        maxWidth: '100%',
        minHeight: theme.size.touchTarget,
        justifyContent: 'center',
        paddingHorizontal: theme.space(1),
    },
}));

/** Unlike a plain `Button`, its text aligns with the field labels, and two fit on one line. */
export const TextLink: FC<{ label: string; href: Href }> = ({ label, href }) => (
    <Pressable style={styles.link} onPress={() => router.navigate(href)}>
        <Text variant="label" tone="accent">
            {label}
        </Text>
    </Pressable>
);
