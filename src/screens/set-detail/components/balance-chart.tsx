import {
    type BalancePeak,
    createLinearScale,
    getExtent,
    getHeavierFoot,
    getPhaseSpan,
    getRepTimeMs,
    type Interval,
    PHASES,
    type Point,
    type RecordedExercise,
    type RepProfile,
    type RepSpan,
    toPathData,
    toProfilePolylines,
} from '@solemap/core';
import { type FC, Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle } from 'react-native-svg';

import { ChartLabel, YAxis } from '@/components/charts/axes';
import { ChartLine } from '@/components/charts/chart-line';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useFormat } from '@/hooks/use-format';

import { usePhaseLabels } from '../hooks/use-phase-labels';
import { MAX_DISTINCT_REP_COUNT } from '../layout';
import { PlaybackCursor } from '../playback/playback-marker';

export const BALANCE_CHART_HEIGHT = 160;

const PLOT = { left: 62, rightMargin: 6, top: 8, bottom: 124 };
const PHASE_STRIP = { y: 136, width: 5, inset: 4, labelY: 155 };
/** The axis ends on multiples of this share. */
const AXIS_STEP = 0.05;
/** The axis reaches at least this far on each side of even, so that sensor noise looks small. */
const MIN_AXIS_RADIUS = 0.1;

const getShareDomain = (profiles: RepProfile[]): Interval => {
    const [min, max] = getExtent(profiles.flat().filter(Number.isFinite));
    return [
        Math.min(0.5 - MIN_AXIS_RADIUS, Math.floor(min / AXIS_STEP) * AXIS_STEP),
        Math.max(0.5 + MIN_AXIS_RADIUS, Math.ceil(max / AXIS_STEP) * AXIS_STEP),
    ];
};

interface BalanceChartProps {
    exercise: RecordedExercise;
    /** The reps that the cursor follows. */
    reps: RepSpan[];
    /** Its phases divide the horizontal axis. */
    axisRep: RepSpan;
    mainProfile: RepProfile;
    /** Drawn faintly behind `mainProfile`. */
    profiles: RepProfile[];
    peak: BalancePeak | null;
    width: number;
}

export const BalanceChart: FC<BalanceChartProps> = ({
    exercise,
    reps,
    axisRep,
    mainProfile,
    profiles,
    peak,
    width,
}) => {
    const { t } = useTranslation(['setDetail', 'common']);
    const { colors, typography } = useAppTheme();
    const { formatNumber } = useFormat();
    const phaseLabels = usePhaseLabels(exercise);

    const domain = getShareDomain([mainProfile, ...profiles]);
    const xRange = [PLOT.left, width - PLOT.rightMargin] as const;
    const scaleX = createLinearScale([axisRep.startT, axisRep.endT], xRange);
    const scaleY = createLinearScale(domain, [PLOT.bottom, PLOT.top]);
    const projectPoint = ({ x, y }: Point): Point => ({ x: scaleX(x), y: scaleY(y) });
    const toProfilePathData = (drawnProfiles: RepProfile[]): string =>
        toPathData(
            drawnProfiles.flatMap((profile) => toProfilePolylines(profile, axisRep)),
            projectPoint,
        );

    const ticks = domain.filter(
        (share) => Math.abs(scaleY(share) - scaleY(0.5)) >= typography.tick.lineHeight,
    );
    const formatTick = (share: number): string =>
        share === 0.5
            ? t('balance.evenTick')
            : `${t(`common:side.${getHeavierFoot(share)}`)} ${formatNumber(100 * Math.max(share, 1 - share))}`;

    return (
        <>
            <Svg width={width} height={BALANCE_CHART_HEIGHT}>
                <YAxis
                    scale={scaleY}
                    ticks={[0.5, ...ticks]}
                    formatTick={formatTick}
                    xRange={xRange}
                />
                <ChartLine
                    pathData={`M${xRange[0]} ${scaleY(0.5)}H${xRange[1]}`}
                    color={colors.mutedText}
                    dashArray={[2, 4]}
                    strokeWidth={1}
                />
                <ChartLine
                    testID="balance-reps"
                    pathData={toProfilePathData(profiles)}
                    color={colors.mutedText}
                    strokeWidth={1}
                    opacity={profiles.length > MAX_DISTINCT_REP_COUNT ? 0.25 : 0.55}
                />
                <ChartLine
                    pathData={toProfilePathData([mainProfile])}
                    color={colors.accentText}
                    strokeWidth={3}
                />
                {peak ? (
                    <Circle
                        cx={scaleX(getRepTimeMs(axisRep, peak.progress))}
                        cy={scaleY(peak.leftShare)}
                        r={5}
                        fill={colors.accentText}
                    />
                ) : null}
                {PHASES.map((phase) => {
                    const span = getPhaseSpan(axisRep, phase);
                    if (!span) return null;
                    const [left, right] = [span.startT, span.endT].map(scaleX);
                    return (
                        <Fragment key={phase}>
                            <ChartLine
                                pathData={`M${left + PHASE_STRIP.inset} ${PHASE_STRIP.y}H${right - PHASE_STRIP.inset}`}
                                color={colors.phase[phase]}
                                strokeWidth={PHASE_STRIP.width}
                            />
                            <ChartLabel
                                x={(left + right) / 2}
                                y={PHASE_STRIP.labelY}
                                fill={colors.phaseText[phase]}
                            >
                                {phaseLabels[phase]}
                            </ChartLabel>
                        </Fragment>
                    );
                })}
            </Svg>
            <PlaybackCursor
                testID="balance-cursor"
                scaleX={scaleX}
                alignment={{ reps, axisRep }}
                height={PHASE_STRIP.y}
            />
        </>
    );
};
