import { type Foot, ZONE_NAMES, type Zones } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppTheme } from '@/hooks/use-app-theme';
import { useFormat } from '@/hooks/use-format';

import { ChartLabel } from './axes';
import { getHeatColor, getHeatLabelColor } from './heat-scale';
import { getZoneCenter } from './sole-geometry';
import { SoleShape } from './sole-shape';
import { ZoneLabel } from './zone-label';

const FootOffLabel: FC<{ foot: Foot }> = ({ foot }) => {
    const { t } = useTranslation();
    const theme = useAppTheme();
    const { x, y } = getZoneCenter(foot, 'toe');
    return (
        <ChartLabel x={x} y={y + 14} fill={theme.colors.text} fontSize={13} fontWeight="600">
            {t('foot.off')}
        </ChartLabel>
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
    const { formatPercent } = useFormat();
    const theme = useAppTheme();
    return (
        <SoleShape
            foot={foot}
            height={height}
            getZoneFill={(zone) => (shares ? getHeatColor(shares[zone]) : theme.colors.footOff)}
        >
            {hasLabels && shares
                ? ZONE_NAMES.map((zone) => (
                      <ZoneLabel
                          key={zone}
                          foot={foot}
                          zone={zone}
                          text={formatPercent(shares[zone])}
                          color={getHeatLabelColor(shares[zone])}
                      />
                  ))
                : null}
            {hasLabels && !shares ? <FootOffLabel foot={foot} /> : null}
        </SoleShape>
    );
};
