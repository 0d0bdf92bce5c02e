import { type Foot, getHeatColor, type Zones } from '@solemap/core';
import type { FC } from 'react';

import { useAppTheme } from '@/hooks/use-app-theme';

import { SoleShape } from './sole-shape';

interface SoleProps {
    foot: Foot;
    /** `null` grays the sole: the foot was off the platform. */
    shares: Zones | null;
    height: number;
}

/** One sole colored by each zone's share. It is decorative: its parent speaks the numbers. */
export const Sole: FC<SoleProps> = ({ foot, shares, height }) => {
    const { colors } = useAppTheme();
    return (
        <SoleShape
            foot={foot}
            height={height}
            getZoneColor={(zone) => (shares ? getHeatColor(shares[zone]) : colors.footOff)}
        />
    );
};
