import {
    createLinearScale,
    FEET,
    type Foot,
    getBalanceBarFill,
    getZoneBox,
    MAX_HEAT_SHARE,
    SOLE_HEIGHT,
    SOLE_WIDTH,
    type SoleFrame,
    ZONE_NAMES,
    type ZoneName,
} from '@solemap/core';
import type { FC, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { useAppTheme } from '@/hooks/use-app-theme';

import { BalanceFill, BalanceTrack } from './balance-bar';
import { CogDot } from './cog-plot';
import { HeatGradient } from './heat-gradient';
import { SoleMask } from './sole-shape';

/** In the units of a sole's box. */
const SOLE_GAP = 28;
const BAR_HEIGHT = 18;
const DOT_SIZE = 17;

const GRADIENT_WIDTH = 64;
const GRADIENT_PADDING = 0.05;
/** The gradient is stretched so far that a zone shows under 1% of it, which looks like one color. */
const GRADIENT_SCALE = 300;
const MAX_GRADIENT_OFFSET = (0.5 - GRADIENT_PADDING) * GRADIENT_WIDTH * GRADIENT_SCALE;
/** Moves the gradient out of its zone, which then shows its gray background. */
const FOOT_OFF_OFFSET = GRADIENT_WIDTH * GRADIENT_SCALE;
const getGradientOffset = createLinearScale(
    [0, MAX_HEAT_SHARE],
    [MAX_GRADIENT_OFFSET, -MAX_GRADIENT_OFFSET],
);

const styles = StyleSheet.create((theme) => ({
    column: (scale: number) => ({ gap: BAR_HEIGHT * scale }),
    pair: (scale: number) => ({ flexDirection: 'row', alignSelf: 'center', gap: SOLE_GAP * scale }),
    zone: (foot: Foot, zone: ZoneName, scale: number) => {
        const { x, y, width, height } = getZoneBox(foot, zone);
        return {
            position: 'absolute',
            left: x * scale,
            top: y * scale,
            width: width * scale,
            height: height * scale,
            alignItems: 'center',
            overflow: 'hidden',
            backgroundColor: theme.colors.footOff,
        };
    },
    barHalf: (foot: Foot) => ({
        position: 'absolute',
        left: foot === 'left' ? 0 : '50%',
        width: '50%',
        height: '100%',
        overflow: 'hidden',
    }),
}));

interface FrameProps {
    frame: DerivedValue<SoleFrame>;
}

const AnimatedZone: FC<FrameProps & { foot: Foot; zone: ZoneName; scale: number }> = ({
    frame,
    foot,
    zone,
    scale,
}) => {
    const sharesKey = `${foot}MeanShares` as const;
    const animatedStyle = useAnimatedStyle(() => {
        const shares = frame.get()[sharesKey];
        const translateX = shares
            ? getGradientOffset(Math.min(shares[zone], MAX_HEAT_SHARE))
            : FOOT_OFF_OFFSET;
        return { transform: [{ translateX }, { scaleX: GRADIENT_SCALE }] };
    });
    return (
        <View testID={`sole-${foot}-${zone}`} style={styles.zone(foot, zone, scale)}>
            <Animated.View style={[{ width: GRADIENT_WIDTH, height: '100%' }, animatedStyle]}>
                <HeatGradient padding={GRADIENT_PADDING} />
            </Animated.View>
        </View>
    );
};

/** The fill slides out from the middle, so its rounded end keeps its shape. */
const AnimatedBarHalf: FC<FrameProps & { foot: Foot }> = ({ frame, foot }) => {
    const animatedStyle = useAnimatedStyle(() => {
        const { start, width } = getBalanceBarFill(frame.get().leftShare);
        const trackOffset = foot === 'left' ? start : start + width - 1;
        return { transform: [{ translateX: `${Math.round(2000 * trackOffset) / 10}%` as const }] };
    });
    return (
        <View style={styles.barHalf(foot)}>
            <Animated.View testID={`balance-fill-${foot}`} style={[{ flex: 1 }, animatedStyle]}>
                <BalanceFill foot={foot} />
            </Animated.View>
        </View>
    );
};

/** A `cog` of ±1 is at the middle of a sole sideways, and at its end lengthwise. */
const AnimatedDot: FC<FrameProps & { scale: number }> = ({ frame, scale }) => {
    const radiusX = ((SOLE_WIDTH + SOLE_GAP) * scale) / 2;
    const radiusY = (SOLE_HEIGHT * scale) / 2;
    const animatedStyle = useAnimatedStyle(() => {
        const { cog } = frame.get();
        return {
            opacity: cog ? 1 : 0,
            transform: [
                { translateX: (cog?.x ?? 0) * radiusX },
                { translateY: -(cog?.y ?? 0) * radiusY },
            ],
        };
    });
    return (
        <Animated.View
            testID="sole-dot"
            style={[{ position: 'absolute', left: '50%', top: '50%' }, animatedStyle]}
        >
            <CogDot size={Math.round(DOT_SIZE * scale)} />
        </Animated.View>
    );
};

interface AnimatedSolePairProps extends FrameProps {
    /** Of the soles. The bar under them is as wide as the parent. */
    height: number;
    /** The theme color behind the soles, in which their mask is drawn. */
    surface: 'card' | 'background';
    /** Lies over one sole, for its labels. */
    renderOverlay?: (foot: Foot) => ReactNode;
}

/**
 * Both soles, the center-of-gravity dot and the balance bar, which follow `frame` on the UI thread
 * without a render. Only transforms and opacity change: a new fill would make react-native-svg
 * redraw its bitmap on the CPU. So each zone clips a sliding gradient, behind a static mask.
 */
export const AnimatedSolePair: FC<AnimatedSolePairProps> = ({
    frame,
    height,
    surface,
    renderOverlay,
}) => {
    const { colors } = useAppTheme();
    const scale = height / SOLE_HEIGHT;
    return (
        <View style={styles.column(scale)}>
            <View style={styles.pair(scale)}>
                {FEET.map((foot) => (
                    <View key={foot}>
                        <View aria-hidden>
                            {ZONE_NAMES.map((zone) => (
                                <AnimatedZone
                                    key={zone}
                                    frame={frame}
                                    foot={foot}
                                    zone={zone}
                                    scale={scale}
                                />
                            ))}
                            <View>
                                <SoleMask foot={foot} height={height} color={colors[surface]} />
                            </View>
                        </View>
                        {renderOverlay?.(foot)}
                    </View>
                ))}
                <AnimatedDot frame={frame} scale={scale} />
            </View>
            <BalanceTrack height={Math.round(BAR_HEIGHT * scale)}>
                {FEET.map((foot) => (
                    <AnimatedBarHalf key={foot} frame={frame} foot={foot} />
                ))}
            </BalanceTrack>
        </View>
    );
};
