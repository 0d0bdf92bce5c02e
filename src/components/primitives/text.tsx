import type { FC } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Theme } from '@/hooks/use-app-theme';

import { type Tone, TONE_COLORS } from './tone';

export type TextVariant = keyof Theme['typography'];

/** As in the system's own type scales, text that is already large grows less. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
    display: 1,
    hero: 1.1,
    title: 1.15,
    metric: 1.5,
    heading: 1.75,
    strong: 2,
    body: 2,
    label: 2,
    caption: 2,
    tick: 1.3,
};

/** For text that never scrolls away, which must leave room for the content at large sizes. */
export const MAX_PINNED_FONT_SCALE = 1.3;

const styles = StyleSheet.create((theme) => ({
    text: (variant: TextVariant, tone: Tone, isCentered: boolean) => ({
        ...theme.typography[variant],
        fontFamily: theme.fontFamily,
        color: theme.colors[TONE_COLORS[tone]],
        textAlign: isCentered ? 'center' : undefined,
    }),
    tabular: { fontVariant: ['tabular-nums'] },
}));

export interface TextProps extends NativeTextProps {
    variant?: TextVariant;
    tone?: Tone;
    isCentered?: boolean;
    /** For numbers that change in place or align in columns. It widens hyphens too. */
    isTabular?: boolean;
}

export const Text: FC<TextProps> = ({
    variant = 'body',
    tone = 'default',
    isCentered = false,
    isTabular = false,
    style,
    ...props
}) => (
    <NativeText
        maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
        lineBreakStrategyIOS="hangul-word"
        style={[styles.text(variant, tone, isCentered), isTabular && styles.tabular, style]}
        {...props}
    />
);
