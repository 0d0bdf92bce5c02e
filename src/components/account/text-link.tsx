import type { FC } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Pressable, type PressableProps } from '@/components/primitives/pressable';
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
export const TextLink: FC<{ label: string } & PressableProps> = ({ label, ...props }) => (
    <Pressable style={styles.link} {...props}>
        <Text variant="label" tone="accent">
            {label}
        </Text>
    </Pressable>
);
