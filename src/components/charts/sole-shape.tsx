import { type Foot, ZONE_NAMES, type ZoneName } from '@solemap/core';
import { type FC, type PropsWithChildren, useId } from 'react';
import Svg, { ClipPath, type ColumnMajorTransformMatrix, Defs, G, Path } from 'react-native-svg';

import { SOLE_HEIGHT, SOLE_OUTLINE, SOLE_WIDTH, ZONE_REGIONS } from './sole-geometry';

/** A matrix, since react-native-svg would parse a string on every render. */
const MIRROR_TRANSFORM: ColumnMajorTransformMatrix = [-1, 0, 0, 1, SOLE_WIDTH, 0];

// A component of its own, so that playback updates only the zones whose fill has changed.
const ZoneRegion: FC<{ foot: Foot; zone: ZoneName; fill: string }> = ({ foot, zone, fill }) => (
    <Path testID={`sole-${foot}-${zone}`} d={ZONE_REGIONS[zone]} fill={fill} />
);

interface SoleShapeProps extends PropsWithChildren {
    foot: Foot;
    height: number;
    getZoneFill: (zone: ZoneName) => string;
}

/** A sole in four zones. `children` are SVG labels, which the left foot does not mirror. */
export const SoleShape: FC<SoleShapeProps> = ({ foot, height, getZoneFill, children }) => {
    const clipId = `sole${useId().replace(/\W/g, '')}`;
    return (
        <Svg
            aria-hidden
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
                <G clipPath={`url(#${clipId})`}>
                    {ZONE_NAMES.map((zone) => (
                        <ZoneRegion key={zone} foot={foot} zone={zone} fill={getZoneFill(zone)} />
                    ))}
                </G>
            </G>
            {children}
        </Svg>
    );
};
