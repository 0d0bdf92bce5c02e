import {
    type Foot,
    getHeatLabelColor,
    type LoadDistribution,
    roundShareForDisplay,
    ZONE_NAMES,
    type ZoneName,
} from '@solemap/core';
import type { FC } from 'react';

import { HeatZone } from '@/components/charts/sole';
import { SoleShape } from '@/components/charts/sole-shape';
import { FootOffLabel, ZoneLabel } from '@/components/charts/zone-label';
import { useFormat } from '@/hooks/use-format';

import { useValueAtRenderTime } from './playback-context';

export interface FootProps {
    foot: Foot;
    /** Returns one frame's distribution, or the means for `null`. */
    getDistribution: (timeMs: number | null) => LoadDistribution;
}

interface PlaybackZoneProps extends FootProps {
    zone: ZoneName;
}

/** Rounding to the displayed percentage spares a render on the frames that look the same. */
const getZoneShare = (
    { foot, zone, getDistribution }: PlaybackZoneProps,
    timeMs: number | null,
): number | undefined => {
    const shares = getDistribution(timeMs)[`${foot}MeanShares`];
    return shares ? roundShareForDisplay(shares[zone]) : undefined;
};

const PlaybackZone: FC<PlaybackZoneProps> = (props) => {
    const share = useValueAtRenderTime('colors', (timeMs) => getZoneShare(props, timeMs));
    return <HeatZone foot={props.foot} zone={props.zone} share={share} />;
};

const ZoneShareText: FC<PlaybackZoneProps> = (props) => {
    const { formatPercent } = useFormat();
    const share = useValueAtRenderTime('numbers', (timeMs) => getZoneShare(props, timeMs));
    return share === undefined ? null : formatPercent(share);
};

const PlaybackZoneLabel: FC<PlaybackZoneProps & { height: number }> = ({ height, ...props }) => {
    const color = useValueAtRenderTime('colors', (timeMs) =>
        getHeatLabelColor(getZoneShare(props, timeMs) ?? 0),
    );
    return (
        <ZoneLabel foot={props.foot} zone={props.zone} soleHeight={height} color={color}>
            <ZoneShareText {...props} />
        </ZoneLabel>
    );
};

/** Each fill and number follows playback by itself, so the elements around it do not render. */
export const PlaybackSole: FC<FootProps & { height: number }> = ({ height, ...props }) => {
    const { foot, getDistribution } = props;
    const isFootOff = useValueAtRenderTime(
        'colors',
        (timeMs) => !getDistribution(timeMs)[`${foot}MeanShares`],
    );
    return (
        <SoleShape
            foot={foot}
            height={height}
            renderZone={(zone) => <PlaybackZone key={zone} {...props} zone={zone} />}
        >
            {isFootOff ? (
                <FootOffLabel foot={foot} soleHeight={height} />
            ) : (
                ZONE_NAMES.map((zone) => (
                    <PlaybackZoneLabel key={zone} {...props} zone={zone} height={height} />
                ))
            )}
        </SoleShape>
    );
};
