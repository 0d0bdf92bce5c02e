import type { Foot, ZoneName } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartLabel } from './axes';
import { getZoneCenter } from './sole-geometry';

interface ZoneLabelProps {
    foot: Foot;
    zone: ZoneName;
    text: string;
    color: string;
}

/** `text` above the zone's name, as a child of `SoleShape`. */
export const ZoneLabel: FC<ZoneLabelProps> = ({ foot, zone, text, color }) => {
    const { t } = useTranslation();
    const { x, y } = getZoneCenter(foot, zone);
    const isEdge = zone === 'inner' || zone === 'outer';

    return (
        <>
            <ChartLabel x={x} y={y} fill={color} fontSize={isEdge ? 13 : 20} fontWeight="700">
                {text}
            </ChartLabel>
            <ChartLabel
                x={x}
                y={y + (isEdge ? 12 : 14)}
                fill={color}
                fontSize={isEdge ? 9.5 : 11}
                fontWeight="500"
            >
                {t(`zone.${zone}`)}
            </ChartLabel>
        </>
    );
};
