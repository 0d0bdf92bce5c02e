import type { FC, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import type { IconSource } from '@/components/primitives/icon';
import { useAppTheme } from '@/hooks/use-app-theme';

const ICON_SIZE = 20;
// Paper keeps a label on one line, so a larger scale would truncate it on a narrow phone.
const MAX_FONT_SCALE = 1.3;

const VARIANT_COLORS = {
    primary: { fill: 'text', label: 'background' },
    accent: { fill: 'accent', label: 'onAccent' },
    secondary: { fill: 'raised', label: 'text' },
    danger: { fill: 'raised', label: 'danger' },
    plain: { fill: null, label: 'accentText' },
} as const;

export interface ButtonProps {
    label: string;
    onPress: () => void;
    variant?: keyof typeof VARIANT_COLORS;
    icon?: IconSource;
    /** Shows a spinner and ignores presses. */
    isLoading?: boolean;
    disabled?: boolean;
}

export const Button: FC<ButtonProps> = ({
    label,
    onPress,
    variant = 'primary',
    icon: ButtonIcon,
    isLoading = false,
    disabled = false,
}) => {
    const theme = useAppTheme();
    const colors = VARIANT_COLORS[variant];

    const renderIcon = ({ color }: { color: string }): ReactNode =>
        ButtonIcon && !isLoading ? (
            <ButtonIcon aria-hidden size={ICON_SIZE} color={color} />
        ) : (
            <ActivityIndicator aria-hidden color={color} />
        );

    return (
        <PaperButton
            mode={colors.fill ? 'contained' : 'text'}
            buttonColor={colors.fill ? theme.colors[colors.fill] : undefined}
            textColor={theme.colors[colors.label]}
            icon={ButtonIcon || isLoading ? renderIcon : undefined}
            disabled={disabled}
            accessibilityLabel={label}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={{ borderRadius: theme.radius.pill }}
            contentStyle={{ minHeight: colors.fill ? theme.size.button : theme.size.touchTarget }}
            onPress={() => {
                if (!isLoading) onPress();
            }}
        >
            {label}
        </PaperButton>
    );
};
