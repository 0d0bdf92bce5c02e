import { FEET, type Foot, getBalanceBarFill, getHeavierFoot, splitBalance } from '@solemap/core';
import type { FC, PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MAX_PINNED_FONT_SCALE, Text, type TextVariant } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';

const styles = StyleSheet.create((theme) => ({
    track: (height: number) => ({
        height,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.line,
    }),
    fill: { height: '100%', backgroundColor: theme.colors.accentText },
    fillBounds: (start: number, width: number) => ({
        position: 'absolute',
        left: `${100 * start}%`,
        width: `${100 * width}%`,
        height: '100%',
    }),
    left: { borderTopLeftRadius: theme.radius.pill, borderBottomLeftRadius: theme.radius.pill },
    right: { borderTopRightRadius: theme.radius.pill, borderBottomRightRadius: theme.radius.pill },
    centerMark: (trackHeight: number) => ({
        width: trackHeight < theme.space(2) ? 1 : 2,
        height: trackHeight * 1.5,
        backgroundColor: theme.colors.text,
    }),
    labels: { flexDirection: 'row', justifyContent: 'space-between' },
}));

/** `children` are the fill. The mark in the middle stands for 50 / 50. */
export const BalanceTrack: FC<PropsWithChildren<{ height: number }>> = ({ height, children }) => (
    <View aria-hidden testID="balance-bar" style={styles.track(height)}>
        {children}
        <View style={styles.centerMark(height)} />
    </View>
);

/** Fills its parent, with the end that points to `foot` rounded. */
export const BalanceFill: FC<{ foot: Foot }> = ({ foot }) => (
    <View style={[styles.fill, styles[foot]]} />
);

interface BalanceProps {
    leftShare: number | null;
}

/** Grows from the middle toward the heavier foot. It is decorative: a text gives the numbers. */
export const BalanceBar: FC<BalanceProps & { height: number }> = ({ leftShare, height }) => {
    const { start, width } = getBalanceBarFill(splitBalance(leftShare).left);
    return (
        <BalanceTrack height={height}>
            <View style={styles.fillBounds(start, width)}>
                <BalanceFill foot={getHeavierFoot(leftShare ?? 0)} />
            </View>
        </BalanceTrack>
    );
};

interface BalanceLabelsProps extends BalanceProps {
    variant: TextVariant;
    maxFontScale?: number;
    /** Replaces the text of `leftShare`, which then sets only the tones. */
    renderLabel?: (foot: Foot) => ReactNode;
}

/** "Left 55" and "45 Right" under the ends of a bar, with the lighter foot muted. */
export const BalanceLabels: FC<BalanceLabelsProps> = ({
    leftShare,
    variant,
    maxFontScale = MAX_PINNED_FONT_SCALE,
    renderLabel,
}) => {
    const { formatBalanceLabel } = useFormat();
    const shares = splitBalance(leftShare);
    return (
        <View style={styles.labels}>
            {FEET.map((foot) => (
                <Text
                    key={foot}
                    isTabular
                    variant={variant}
                    tone={(shares[foot] ?? 0) < 0.5 ? 'muted' : 'default'}
                    maxFontSizeMultiplier={maxFontScale}
                >
                    {renderLabel ? renderLabel(foot) : formatBalanceLabel(foot, leftShare)}
                </Text>
            ))}
        </View>
    );
};
