/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import {
    FEET,
    getBalanceBarFill,
    getHeatColor,
    getHeavierFoot,
    type SessionSet,
    type SetChart,
    SOLE_HEIGHT,
    SOLE_OUTLINE,
    SOLE_WIDTH,
    splitBalance,
    ZONE_NAMES,
    ZONE_REGIONS,
} from '@solemap/core';
import type { VNode } from 'preact';

const SOLE_CLIP_ID = 'sole';

const toCssPercentage = (fraction: number): string => `${(100 * fraction).toFixed(1)}%`;

/** A page that has a `SolePair` needs this once. */
export const SoleClipPath = (): VNode => (
    <svg className="definitions" aria-hidden>
        <clipPath id={SOLE_CLIP_ID}>
            <path d={SOLE_OUTLINE} />
        </clipPath>
    </svg>
);

interface SolePairProps {
    /** `null` grays both soles. */
    shares: Pick<SessionSet, 'leftMeanShares' | 'rightMeanShares' | 'leftShare'> | null;
}

/** Both soles over their balance bar, as wide as the class `soles` makes them. */
export const SolePair = ({ shares }: SolePairProps): VNode => {
    const { left } = splitBalance(shares?.leftShare ?? null);
    const { start, width } = getBalanceBarFill(left);
    return (
        <div className="soles" aria-hidden>
            <svg viewBox={`${-SOLE_WIDTH} 0 ${2 * SOLE_WIDTH} ${SOLE_HEIGHT}`}>
                {FEET.map((foot) => {
                    const zones = shares?.[`${foot}MeanShares`];
                    return (
                        <g
                            key={foot}
                            transform={foot === 'left' ? 'scale(-1 1)' : undefined}
                            clipPath={`url(#${SOLE_CLIP_ID})`}
                        >
                            {ZONE_NAMES.map((zone) => (
                                <path
                                    key={zone}
                                    d={ZONE_REGIONS[zone]}
                                    fill={zones ? getHeatColor(zones[zone]) : undefined}
                                />
                            ))}
                        </g>
                    );
                })}
            </svg>
            <div className="bar">
                <div
                    className={getHeavierFoot(left ?? 0)}
                    style={{ left: toCssPercentage(start), width: toCssPercentage(width) }}
                />
            </div>
        </div>
    );
};

export const SetBalanceChart = ({ chart }: { chart: SetChart }): VNode => (
    <svg className="chart" height={chart.height} role="img" aria-label={chart.summary}>
        <line x1={toCssPercentage(chart.plotLeftX)} x2="100%" y1={chart.evenY} y2={chart.evenY} />
        {chart.dots.map(({ x, y }) => (
            <circle key={x} cx={toCssPercentage(x)} cy={y} r={chart.dotRadius} />
        ))}
        {chart.labels.map(({ text, x, y, anchor }, index) => (
            <text key={index} x={toCssPercentage(x)} y={y} textAnchor={anchor}>
                {text}
            </text>
        ))}
    </svg>
);
