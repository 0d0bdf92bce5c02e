import {
    createLinearScale,
    getPhaseSpan,
    listTicks,
    type Phase,
    PHASES,
    type Point,
    type Scale,
    spreadLabels,
    toPathData,
    ZONE_NAMES,
    type ZoneName,
} from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';

import { ChartLabel, XAxis, YAxis } from '@/components/charts/axes';
import { ChartLine } from '@/components/charts/chart-line';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useFormat } from '@/hooks/use-format';

import { PlaybackCursor } from '../playback/playback-marker';
import type { ZoneGraphData } from '../zone-graph-data';

export const ZONE_GRAPH_HEIGHT = 196;

const ZONE_DASH_ARRAYS: Record<ZoneName, number[] | undefined> = {
    toe: undefined,
    heel: [7, 5],
    inner: [0.5, 4],
    outer: [7, 4, 0.5, 4],
};

const PLOT = { left: 36, rightMargin: 36, top: 8, bottom: 162 };
const PHASE_STRIP = { top: 167, bottom: 176 };
const SHARE_AXIS_STEP = 0.2;
const MIN_TIME_TICK_SPACING = 40;
/** A long zone name extends this far into the card's padding. */
const LABEL_OVERFLOW = 16;

interface LineLabelsProps {
    lines: ZoneGraphData['lines'];
    x: number;
    scaleY: Scale;
}

/** Names each line at its end, so that the graph needs no color legend. */
const LineLabels: FC<LineLabelsProps> = ({ lines, x, scaleY }) => {
    const { t } = useTranslation();
    const theme = useAppTheme();
    const { fontSize, lineHeight } = theme.typography.tick;
    const positions = spreadLabels(
        ZONE_NAMES.map((zone) => scaleY(lines[zone].polylines.at(-1)?.at(-1)?.y ?? 0)),
        lineHeight,
        [PLOT.top, PLOT.bottom],
    );
    return ZONE_NAMES.map((zone, index) => (
        <ChartLabel
            key={zone}
            x={x}
            y={positions[index] + fontSize / 3}
            fill={theme.colors.zone[zone]}
            fontWeight="500"
            textAnchor="start"
        >
            {t(`zone.${zone}`)}
        </ChartLabel>
    ));
};

export const ZoneGraph: FC<{ data: ZoneGraphData; width: number }> = ({ data, width }) => {
    const theme = useAppTheme();
    const { formatPercent, formatSeconds } = useFormat();
    const { span, reps, lines } = data;

    const peakShare = Math.max(...ZONE_NAMES.map((zone) => lines[zone].shareRange?.[1] ?? 0));
    const maxShare = Math.ceil(peakShare / SHARE_AXIS_STEP) * SHARE_AXIS_STEP;
    const xRange = [PLOT.left, width - PLOT.rightMargin] as const;
    const scaleX = createLinearScale([span.startT, span.endT], xRange);
    const scaleY = createLinearScale([0, maxShare], [PLOT.bottom, PLOT.top]);
    const projectPoint = ({ x, y }: Point): Point => ({ x: scaleX(x), y: scaleY(y) });
    const timeTicks = listTicks(
        [0, span.endT - span.startT],
        (xRange[1] - xRange[0]) / MIN_TIME_TICK_SPACING,
    );
    const timeDecimalCount = timeTicks.some((tick) => tick % 1000 !== 0) ? 1 : 0;

    // A descent slopes down and an ascent slopes up, which tells them apart without color.
    const listPhaseWedges = (phase: Phase): Point[][] =>
        reps
            .flatMap((rep) => getPhaseSpan(rep, phase) ?? [])
            .map(({ startT, endT }) => [
                { x: startT, y: PHASE_STRIP.bottom },
                { x: phase === 'descent' ? startT : endT, y: PHASE_STRIP.top },
                { x: endT, y: PHASE_STRIP.bottom },
            ]);

    return (
        <>
            <Svg width={width + LABEL_OVERFLOW} height={ZONE_GRAPH_HEIGHT}>
                <YAxis
                    scale={scaleY}
                    ticks={[0, maxShare / 2, maxShare]}
                    formatTick={formatPercent}
                    xRange={xRange}
                />
                <XAxis
                    scale={(elapsedMs) => scaleX(span.startT + elapsedMs)}
                    ticks={timeTicks}
                    formatTick={(elapsedMs) => formatSeconds(elapsedMs, timeDecimalCount)}
                    y={ZONE_GRAPH_HEIGHT - theme.space(1)}
                />
                {PHASES.map((phase) => (
                    <Path
                        key={phase}
                        d={toPathData(listPhaseWedges(phase), ({ x, y }) => ({ x: scaleX(x), y }))}
                        fill={theme.colors.phase[phase]}
                    />
                ))}
                {ZONE_NAMES.map((zone) => (
                    <ChartLine
                        key={zone}
                        testID={`zone-background-${zone}`}
                        pathData={toPathData(lines[zone].backgroundPolylines, projectPoint)}
                        color={theme.colors.zone[zone]}
                        strokeWidth={1}
                        opacity={0.2}
                    />
                ))}
                {ZONE_NAMES.map((zone) => (
                    <ChartLine
                        key={zone}
                        testID={`zone-line-${zone}`}
                        pathData={toPathData(lines[zone].polylines, projectPoint)}
                        color={theme.colors.zone[zone]}
                        dashArray={ZONE_DASH_ARRAYS[zone]}
                    />
                ))}
                <LineLabels lines={lines} x={xRange[1] + theme.space(1.5)} scaleY={scaleY} />
            </Svg>
            <PlaybackCursor
                testID="graph-cursor"
                scaleX={scaleX}
                alignment={data.alignment}
                height={PHASE_STRIP.bottom}
            />
        </>
    );
};
