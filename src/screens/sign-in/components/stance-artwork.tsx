import { getHeatColor, SOLE_OUTLINE, ZONE_NAMES, ZONE_REGIONS, type Zones } from '@solemap/core';
import type { FC } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path } from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';

import { useAppTheme } from '@/hooks/use-app-theme';

/** The shares whose heat colors are those of the app icon. */
const LOGO_SHARES: Zones = { toe: 0.61, heel: 0.48, inner: 0.25, outer: 0.35 };

// The origin is the middle of the platform. The toes turn out, as in a squat.
const RIGHT_SOLE_TRANSFORM = 'translate(128 0) rotate(13) translate(-60 -150)';
const SOLE_TRANSFORMS = [`scale(-1 1) ${RIGHT_SOLE_TRANSFORM}`, RIGHT_SOLE_TRANSFORM];

const RING_COUNT = 17;
const RING_SPACING = 21;
/** Divides the circumference of every ring, so that no ring has a seam. */
const DOT_SPACING = (2 * Math.PI * RING_SPACING) / 6;
const DASH_LENGTH = 0.01;

/** Dotted rings that spread from the center of gravity. A dot is a short dash with round caps. */
const RINGS = Array.from({ length: RING_COUNT }, (_, ringIndex) => {
    const intensity = 1 - ringIndex / RING_COUNT;
    return {
        r: (ringIndex + 2) * RING_SPACING,
        strokeWidth: 2.5 + 6 * intensity ** 3,
        strokeOpacity: 0.08 + 0.62 * intensity ** 2,
    };
});

const styles = StyleSheet.create((theme) => ({
    platform: {
        flexGrow: 1,
        minHeight: theme.space(24),
        overflow: 'hidden',
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.card,
    },
    canvas: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
}));

/** A lifter's stance on the platform. It takes the height that the form leaves free. */
export const StanceArtwork: FC = () => {
    const { colors } = useAppTheme();
    return (
        <View aria-hidden style={styles.platform}>
            <View style={styles.canvas}>
                <Svg width="100%" height="100%" viewBox="-235 -185 470 370">
                    <Defs>
                        <ClipPath id="stanceSole">
                            <Path d={SOLE_OUTLINE} />
                        </ClipPath>
                    </Defs>
                    {RINGS.map((ring) => (
                        <Circle
                            key={ring.r}
                            {...ring}
                            fill="none"
                            stroke={colors.accentText}
                            strokeLinecap="round"
                            strokeDasharray={[DASH_LENGTH, DOT_SPACING - DASH_LENGTH]}
                        />
                    ))}
                    {SOLE_TRANSFORMS.map((transform) => (
                        <G key={transform} transform={transform}>
                            <Path
                                d={SOLE_OUTLINE}
                                fill={colors.card}
                                stroke={colors.card}
                                strokeWidth={10}
                            />
                            <G clipPath="url(#stanceSole)">
                                {ZONE_NAMES.map((zone) => (
                                    <Path
                                        key={zone}
                                        d={ZONE_REGIONS[zone]}
                                        fill={getHeatColor(LOGO_SHARES[zone])}
                                    />
                                ))}
                            </G>
                        </G>
                    ))}
                    <Circle r={23} fill={colors.accent} />
                </Svg>
            </View>
        </View>
    );
};
