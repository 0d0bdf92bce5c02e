import {
    FEET,
    type Foot,
    getBalanceBarFill,
    getHeatColor,
    getHeatLabelColor,
    getLabelAnchor,
    type HeadlineSource,
    SOLE_HEIGHT,
    SOLE_OUTLINE,
    SOLE_WIDTH,
    type SoleFrame,
    splitBalance,
    toSoleFrame,
    ZONE_NAMES,
    ZONE_REGIONS,
    type Zones,
} from '@solemap/core';
import type { FunctionComponent } from 'preact';
import { useEffect, useRef, useState } from 'preact/hooks';

import { useFormat } from './format';
import { useKioskEvent } from './kiosk-events';

const SOLE_GAP = 28;
const PAIR_WIDTH = 2 * SOLE_WIDTH + SOLE_GAP;
const DOT_RADIUS = 6;
/** Zones are fractions of the highest load on one foot since stepping on. */
const MIN_ON_FOOT_SUM = 0.02;
/** Digits that change on every frame cannot be read. */
const TEXT_INTERVAL_MS = 200;

interface SoleProps {
    foot: Foot;
    shares: Zones | null;
    hasLabels: boolean;
}

const Sole: FunctionComponent<SoleProps> = ({ foot, shares, hasLabels }) => {
    const { formatPercent } = useFormat();
    return (
        <g transform={foot === 'right' ? `translate(${SOLE_WIDTH + SOLE_GAP})` : undefined}>
            <g
                className="sole"
                transform={foot === 'left' ? `matrix(-1 0 0 1 ${SOLE_WIDTH} 0)` : undefined}
            >
                {ZONE_NAMES.map((zone) => (
                    <path
                        key={zone}
                        data-testid={`sole-${foot}-${zone}`}
                        d={ZONE_REGIONS[zone]}
                        fill={shares ? getHeatColor(shares[zone]) : 'var(--control)'}
                    />
                ))}
            </g>
            {hasLabels &&
                shares &&
                ZONE_NAMES.map((zone) => (
                    <text
                        key={zone}
                        className={zone}
                        dy={24}
                        fill={getHeatLabelColor(shares[zone])}
                        {...getLabelAnchor(foot, zone)}
                    >
                        {formatPercent(shares[zone])}
                    </text>
                ))}
        </g>
    );
};

/** `children` are drawn over the soles. With `label`, each zone also shows its share. */
const SolePair: FunctionComponent<{ distribution: SoleFrame; label?: string }> = ({
    distribution,
    label,
    children,
}) => (
    <svg
        viewBox={`0 0 ${PAIR_WIDTH} ${SOLE_HEIGHT}`}
        role="img"
        aria-label={label}
        aria-hidden={!label}
    >
        <clipPath id="sole">
            <path d={SOLE_OUTLINE} />
        </clipPath>
        {FEET.map((foot) => (
            <Sole
                key={foot}
                foot={foot}
                shares={distribution[`${foot}MeanShares`]}
                hasLabels={Boolean(label)}
            />
        ))}
        {children}
    </svg>
);

const BalanceBar: FunctionComponent<{ leftShare: number | null; labeledShare?: number | null }> = ({
    leftShare,
    labeledShare = leftShare,
}) => {
    const { formatBalanceLabel } = useFormat();
    const { start, width } = getBalanceBarFill(leftShare);
    const shares = splitBalance(labeledShare);
    return (
        <>
            <div className="balance-track">
                <div
                    className={start < 0.5 ? 'left' : 'right'}
                    style={{ left: `${100 * start}%`, width: `${100 * width}%` }}
                />
            </div>
            <p className="balance-labels">
                {FEET.map((foot) => (
                    <span key={foot} className={(shares[foot] ?? 0) < 0.5 ? 'lighter' : undefined}>
                        {formatBalanceLabel(foot, labeledShare)}
                    </span>
                ))}
            </p>
        </>
    );
};

const useSampledValue = <Value,>(value: Value): Value => {
    const latestValueRef = useRef(value);
    const [sample, setSample] = useState(value);
    useEffect(() => {
        latestValueRef.current = value;
    });
    useEffect(() => {
        const timer = setInterval(() => setSample(latestValueRef.current), TEXT_INTERVAL_MS);
        return () => clearInterval(timer);
    }, []);
    return sample;
};

export const LiveFeet: FunctionComponent = () => {
    const frame = useKioskEvent('frame');
    const distribution = frame && toSoleFrame(frame, MIN_ON_FOOT_SUM);
    const labeledShare = useSampledValue(distribution?.leftShare);
    return (
        <div className="feet">
            {distribution && (
                <>
                    <SolePair distribution={distribution}>
                        <circle
                            data-testid="cog-dot"
                            cx={PAIR_WIDTH / 2 + (frame.cogX * (SOLE_WIDTH + SOLE_GAP)) / 2}
                            cy={SOLE_HEIGHT / 2 - frame.cogY * (SOLE_HEIGHT / 2 - DOT_RADIUS)}
                            r={DOT_RADIUS}
                        />
                    </SolePair>
                    <BalanceBar leftShare={distribution.leftShare} labeledShare={labeledShare} />
                </>
            )}
        </div>
    );
};

export const ResultFeet: FunctionComponent<{ overview: HeadlineSource }> = ({ overview }) => {
    const { t, formatSoleSummary } = useFormat();
    const summaries = FEET.map((foot) => formatSoleSummary(foot, overview[`${foot}MeanShares`]));
    return (
        <div className="feet">
            <SolePair distribution={overview} label={summaries.join('. ')} />
            {overview.zoneSource === 'estimated' && (
                <p className="caption small">{t('result.estimated')}</p>
            )}
            <BalanceBar leftShare={overview.leftShare} />
        </div>
    );
};
