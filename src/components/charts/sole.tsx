import { type Foot, ZONE_NAMES, type ZoneName, type Zones } from '@solemap/core';
import { type FC, useId } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { ClipPath, Defs, G, Path, Text as SvgText } from 'react-native-svg';

import { useAppTheme } from '@/hooks/use-app-theme';
import { useFormat } from '@/hooks/use-format';

import { getHeatColor, getHeatLabelColor } from './heat-scale';
import {
    getZoneCenter,
    SOLE_HEIGHT,
    SOLE_OUTLINE,
    SOLE_WIDTH,
    ZONE_REGIONS,
} from './sole-geometry';

const MIRROR_TRANSFORM = `translate(${SOLE_WIDTH} 0) scale(-1 1)`;

const ZoneLabel: FC<{ foot: Foot; zone: ZoneName; share: number }> = ({ foot, zone, share }) => {
    const { t } = useTranslation();
    const theme = useAppTheme();
    const { formatPercent } = useFormat();
    const { x, y } = getZoneCenter(foot, zone);
    const isEdge = zone === 'inner' || zone === 'outer';
    const textProps = {
        x,
        fill: getHeatLabelColor(share),
        fontFamily: theme.fontFamily,
        textAnchor: 'middle',
    } as const;

    return (
        <>
            <SvgText {...textProps} y={y} fontSize={isEdge ? 13 : 20} fontWeight="700">
                {formatPercent(share)}
            </SvgText>
            <SvgText
                {...textProps}
                y={y + (isEdge ? 12 : 14)}
                fontSize={isEdge ? 9 : 10}
                fontWeight="500"
            >
                {t(`zone.${zone}`)}
            </SvgText>
        </>
    );
};

interface SoleProps {
    foot: Foot;
    /** `null` draws the foot in gray: it was off the platform. */
    shares: Zones | null;
    height: number;
    hasLabels?: boolean;
}

/** One sole colored by each zone's share. It is decorative: its parent speaks the numbers. */
export const Sole: FC<SoleProps> = ({ foot, shares, height, hasLabels = false }) => {
    const theme = useAppTheme();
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
                        <Path
                            key={zone}
                            testID={`sole-${foot}-${zone}`}
                            d={ZONE_REGIONS[zone]}
                            fill={shares ? getHeatColor(shares[zone]) : theme.colors.footOff}
                        />
                    ))}
                </G>
            </G>
            {hasLabels && shares
                ? ZONE_NAMES.map((zone) => (
                      <ZoneLabel key={zone} foot={foot} zone={zone} share={shares[zone]} />
                  ))
                : null}
        </Svg>
    );
};
