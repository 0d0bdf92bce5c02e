import { type Foot, getHeatColor, type Zones } from '@solemap/core';
import type { FC } from 'react';

import { useAppTheme } from '@/hooks/use-app-theme';

import { SoleShape, type ZoneProps, ZoneRegion } from './sole-shape';

/** Without a `share` the zone is gray: its foot was off the platform. */
export const HeatZone: FC<ZoneProps & { share: number | undefined }> = ({ foot, zone, share }) => {
    const { colors } = useAppTheme();
    const fill = share === undefined ? colors.footOff : getHeatColor(share);
    return <ZoneRegion foot={foot} zone={zone} fill={fill} />;
};

interface SoleProps {
    foot: Foot;
    shares: Zones | null;
    height: number;
}

/** One sole colored by each zone's share. It is decorative: its parent speaks the numbers. */
export const Sole: FC<SoleProps> = ({ foot, shares, height }) => (
    <SoleShape
        foot={foot}
        height={height}
        renderZone={(zone) => (
            <HeatZone key={zone} foot={foot} zone={zone} share={shares?.[zone]} />
        )}
    />
);
