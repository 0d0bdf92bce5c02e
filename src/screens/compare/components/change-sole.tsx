import {
    type Foot,
    getMinShareDifference,
    SOLE_HEIGHT,
    type ZoneName,
    type Zones,
} from '@solemap/core';
import type { FC } from 'react';

import { Sole } from '@/components/charts/sole';
import { SoleShape } from '@/components/charts/sole-shape';
import { ZoneLabel } from '@/components/charts/zone-label';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useFormat } from '@/hooks/use-format';

interface ChangeSoleProps {
    foot: Foot;
    /** The zones that both sets resolve. The others stay blank. */
    zones: ZoneName[];
    /** In percentage points. `null` if the foot was off the platform in either set. */
    changes: Zones | null;
}

/** Only a change that is large enough to be put into words fills its zone. */
export const ChangeSole: FC<ChangeSoleProps> = ({ foot, zones, changes }) => {
    const { colors } = useAppTheme();
    const { formatChange, formatNumber } = useFormat();

    if (!changes) return <Sole foot={foot} shares={null} height={SOLE_HEIGHT} />;

    const getZoneColors = (zone: ZoneName): { fill: string; label: string } => {
        if (!zones.includes(zone) || Math.abs(changes[zone]) / 100 < getMinShareDifference(zone)) {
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
            getZoneColor={(zone) => getZoneColors(zone).fill}
        >
            {zones.map((zone) => (
                <ZoneLabel
                    key={zone}
                    foot={foot}
                    zone={zone}
                    soleHeight={SOLE_HEIGHT}
                    color={getZoneColors(zone).label}
                >
                    {formatChange(changes[zone], formatNumber)}
                </ZoneLabel>
            ))}
        </SoleShape>
    );
};
