import {
    type Foot,
    getMinShareDifference,
    ZONE_NAMES,
    type ZoneName,
    type Zones,
} from '@solemap/core';
import { type FC, Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartLabel } from '@/components/charts/axes';
import { getZoneCenter, SOLE_HEIGHT } from '@/components/charts/sole-geometry';
import { SoleShape } from '@/components/charts/sole-shape';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useFormat } from '@/hooks/use-format';

interface ChangeSoleProps {
    foot: Foot;
    /** In percentage points. `null` if the foot was off the platform in either set. */
    changes: Zones | null;
}

/** Only a change that is large enough to be put into words fills its zone. */
export const ChangeSole: FC<ChangeSoleProps> = ({ foot, changes }) => {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { formatChange, formatNumber } = useFormat();

    if (!changes) {
        return <SoleShape foot={foot} height={SOLE_HEIGHT} getZoneFill={() => colors.footOff} />;
    }

    const getZoneColors = (zone: ZoneName): { fill: string; label: string } => {
        if (Math.abs(changes[zone]) / 100 < getMinShareDifference(zone)) {
            return { fill: colors.line, label: colors.text };
        }
        return changes[zone] > 0
            ? { fill: colors.accent, label: colors.onAccent }
            : { fill: colors.zone.outer, label: colors.background };
    };

    return (
        <SoleShape
            foot={foot}
            height={SOLE_HEIGHT}
            getZoneFill={(zone) => getZoneColors(zone).fill}
        >
            {ZONE_NAMES.map((zone) => {
                const { x, y } = getZoneCenter(foot, zone);
                const isEdge = zone === 'inner' || zone === 'outer';
                const fill = getZoneColors(zone).label;
                return (
                    <Fragment key={zone}>
                        <ChartLabel
                            x={x}
                            y={y}
                            fill={fill}
                            fontSize={isEdge ? 14 : 22}
                            fontWeight="700"
                        >
                            {formatChange(changes[zone], formatNumber)}
                        </ChartLabel>
                        <ChartLabel x={x} y={y + 13} fill={fill} fontSize={10} fontWeight="500">
                            {t(`zone.${zone}`)}
                        </ChartLabel>
                    </Fragment>
                );
            })}
        </SoleShape>
    );
};
