import {
    type Foot,
    SOLE_HEIGHT,
    SOLE_OUTLINE,
    SOLE_WIDTH,
    ZONE_NAMES,
    ZONE_REGIONS,
    type ZoneName,
} from '@solemap/core';
import { type FC, type PropsWithChildren, useId } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, type ColumnMajorTransformMatrix, Defs, G, Path } from 'react-native-svg';

/** A matrix, since react-native-svg would parse a string on every render. */
const MIRROR_TRANSFORM: ColumnMajorTransformMatrix = [-1, 0, 0, 1, SOLE_WIDTH, 0];
const MASK_BOUNDS = `M0 0H${SOLE_WIDTH}V${SOLE_HEIGHT}H0Z`;

interface SoleCanvasProps extends PropsWithChildren {
    foot: Foot;
    height: number;
}

/** `children` are drawn in the coordinates of the right sole. */
const SoleCanvas: FC<SoleCanvasProps> = ({ foot, height, children }) => (
    <Svg
        width={(height * SOLE_WIDTH) / SOLE_HEIGHT}
        height={height}
        viewBox={`0 0 ${SOLE_WIDTH} ${SOLE_HEIGHT}`}
    >
        <G transform={foot === 'left' ? MIRROR_TRANSFORM : undefined}>{children}</G>
    </Svg>
);

/** Covers everything but the four zones with `color`, so that views behind it fill the zones. */
export const SoleMask: FC<SoleCanvasProps & { color: string }> = ({ foot, height, color }) => (
    <SoleCanvas foot={foot} height={height}>
        {[SOLE_OUTLINE, Object.values(ZONE_REGIONS).join('')].map((cutout) => (
            <Path key={cutout} d={MASK_BOUNDS + cutout} fill={color} fillRule="evenodd" />
        ))}
    </SoleCanvas>
);

interface SoleShapeProps extends SoleCanvasProps {
    getZoneColor: (zone: ZoneName) => string;
}

/** A sole in four zones. `children` are its labels, which lie over the `Svg`. */
export const SoleShape: FC<SoleShapeProps> = ({ foot, height, getZoneColor, children }) => {
    const clipId = `sole${useId().replace(/\W/g, '')}`;
    return (
        <View aria-hidden>
            <SoleCanvas foot={foot} height={height}>
                <Defs>
                    <ClipPath id={clipId}>
                        <Path d={SOLE_OUTLINE} />
                    </ClipPath>
                </Defs>
                <G clipPath={`url(#${clipId})`}>
                    {ZONE_NAMES.map((zone) => (
                        <Path
                            key={zone}
                            testID={`sole-${foot}-${zone}`}
                            d={ZONE_REGIONS[zone]}
                            fill={getZoneColor(zone)}
                        />
                    ))}
                </G>
            </SoleCanvas>
            {children}
        </View>
    );
};
