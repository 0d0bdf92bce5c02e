import {
    type Foot,
    SOLE_HEIGHT,
    SOLE_OUTLINE,
    SOLE_WIDTH,
    ZONE_NAMES,
    ZONE_REGIONS,
    type ZoneName,
} from '@solemap/core';
import { type FC, type PropsWithChildren, type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, type ColumnMajorTransformMatrix, Defs, G, Path } from 'react-native-svg';

/** A matrix, since react-native-svg would parse a string on every render. */
const MIRROR_TRANSFORM: ColumnMajorTransformMatrix = [-1, 0, 0, 1, SOLE_WIDTH, 0];

export interface ZoneProps {
    foot: Foot;
    zone: ZoneName;
}

export const ZoneRegion: FC<ZoneProps & { fill: string }> = ({ foot, zone, fill }) => (
    <Path testID={`sole-${foot}-${zone}`} d={ZONE_REGIONS[zone]} fill={fill} />
);

interface SoleShapeProps extends PropsWithChildren {
    foot: Foot;
    height: number;
    /** Returns a `ZoneRegion`, or a component that renders one, with a key. */
    renderZone: (zone: ZoneName) => ReactElement;
}

/**
 * A sole in four zones. `children` are its labels. They lie over the `Svg` instead of inside it,
 * because Android redraws all of an `Svg`, with a font lookup for each text, on every change.
 */
export const SoleShape: FC<SoleShapeProps> = ({ foot, height, renderZone, children }) => {
    const clipId = `sole${useId().replace(/\W/g, '')}`;
    return (
        <View aria-hidden>
            <Svg
                width={(height * SOLE_WIDTH) / SOLE_HEIGHT}
                height={height}
                viewBox={`0 0 ${SOLE_WIDTH} ${SOLE_HEIGHT}`}
            >
                <Defs>
                    <ClipPath id={clipId}>
                        <Path d={SOLE_OUTLINE} />
                    </ClipPath>
                </Defs>
                <G transform={foot === 'left' ? MIRROR_TRANSFORM : undefined}>
                    <G clipPath={`url(#${clipId})`}>{ZONE_NAMES.map(renderZone)}</G>
                </G>
            </Svg>
            {children}
        </View>
    );
};
