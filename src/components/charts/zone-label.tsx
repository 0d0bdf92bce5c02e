import type { Foot, ZoneName } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartLabel } from './axes';
import { getZoneCenter } from './sole-geometry';

const WIDE_LAYOUT = { valueFontSize: 20, nameFontSize: 11, nameOffset: 14 };
const NARROW_LAYOUT = { valueFontSize: 13, nameFontSize: 9, nameOffset: 12 };
const ZONE_LAYOUTS = {
    toe: WIDE_LAYOUT,
    heel: WIDE_LAYOUT,
    inner: NARROW_LAYOUT,
    outer: NARROW_LAYOUT,
};

interface ZoneNameLabelProps {
    foot: Foot;
    zone: ZoneName;
    color: string;
}

const ZoneNameLabel: FC<ZoneNameLabelProps> = ({ foot, zone, color }) => {
    const { t } = useTranslation();
    const { x, y } = getZoneCenter(foot, zone);
    const { nameFontSize, nameOffset } = ZONE_LAYOUTS[zone];
    return (
        <ChartLabel x={x} y={y + nameOffset} fill={color} fontSize={nameFontSize} fontWeight="500">
            {t(`zone.${zone}`)}
        </ChartLabel>
    );
};

/** `text` above the zone's name, as a child of `SoleShape`. */
export const ZoneLabel: FC<ZoneNameLabelProps & { text: string }> = ({
    foot,
    zone,
    text,
    color,
}) => (
    <>
        <ChartLabel
            {...getZoneCenter(foot, zone)}
            fill={color}
            fontSize={ZONE_LAYOUTS[zone].valueFontSize}
            fontWeight="700"
        >
            {text}
        </ChartLabel>
        <ZoneNameLabel foot={foot} zone={zone} color={color} />
    </>
);
