import type { FC } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, type IconSource } from '@/components/primitives/icon';
import { Pressable } from '@/components/primitives/pressable';

const VARIANT_COLORS = {
    default: { fill: 'card', tone: 'default' },
    primary: { fill: 'text', tone: 'inverse' },
    onCard: { fill: 'background', tone: 'default' },
    onAccent: { fill: 'accentRaised', tone: 'onAccent' },
} as const;

type IconButtonVariant = keyof typeof VARIANT_COLORS;

const styles = StyleSheet.create((theme) => ({
    button: (variant: IconButtonVariant) => ({
        width: theme.size.touchTarget,
        height: theme.size.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors[VARIANT_COLORS[variant].fill],
    }),
}));

interface IconButtonProps {
    icon: IconSource;
    /** The accessible name. */
    label: string;
    onPress: () => void;
    variant?: IconButtonVariant;
    disabled?: boolean;
}

export const IconButton: FC<IconButtonProps> = ({ icon, label, variant = 'default', ...props }) => (
    <Pressable aria-label={label} style={styles.button(variant)} {...props}>
        <Icon source={icon} tone={VARIANT_COLORS[variant].tone} />
    </Pressable>
);
