import type { FC } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Pressable, type PressableProps } from './pressable';

const styles = StyleSheet.create((theme) => ({
    card: {
        gap: theme.space(3),
        padding: theme.space(5),
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.card,
    },
}));

export const Card: FC<ViewProps> = ({ style, ...props }) => (
    <View style={[styles.card, style]} {...props} />
);

export const PressableCard: FC<PressableProps> = ({ style, ...props }) => (
    <Pressable style={[styles.card, style]} {...props} />
);
