import { FEET, getBalanceBarFill, getHeavierFoot, splitBalance } from '@solemap/core';
import type { FC, PropsWithChildren } from 'react';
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
    fill: { position: 'absolute', height: '100%', backgroundColor: theme.colors.accentText },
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

interface BalanceProps {
    leftShare: number | null;
}

/** Grows from the middle toward the heavier foot. It is decorative: a text gives the numbers. */
export const BalanceBar: FC<BalanceProps & { height: number }> = ({ leftShare, height }) => {
    const { start, width } = getBalanceBarFill(leftShare);
    return (
        <BalanceTrack height={height}>
            <View
                style={[
                    styles.fill,
                    styles[getHeavierFoot(leftShare ?? 0)],
                    { left: `${100 * start}%`, width: `${100 * width}%` },
                ]}
            />
        </BalanceTrack>
    );
};

/** "Left 55" and "45 Right" under the ends of a bar, with the lighter foot muted. */
export const BalanceLabels: FC<BalanceProps & { variant: TextVariant }> = ({
    leftShare,
    variant,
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
                    maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
                >
                    {formatBalanceLabel(foot, leftShare)}
                </Text>
            ))}
        </View>
    );
};
