import { clampValue, type Point, toPathData } from '@solemap/core';
import type { FC, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';

import { useAppTheme } from '@/hooks/use-app-theme';
import { useFormat } from '@/hooks/use-format';

import { ChartLabel } from './axes';
import { ChartLine, type ChartLineProps } from './chart-line';

/** Room for the direction labels on each side of the plotted square. */
const MARGIN = 18;
const LABEL_BASELINE_OFFSET = 4;
const MIN_DOT_SIZE = 14;

const styles = StyleSheet.create((theme) => ({
    dot: (size: number) => ({
        width: size,
        height: size,
        transform: [{ translateX: -size / 2 }, { translateY: -size / 2 }],
        borderWidth: 2,
        borderRadius: theme.radius.pill,
        borderColor: theme.colors.card,
        backgroundColor: theme.colors.text,
    }),
}));

/** The center of gravity at one instant, centered on the top left corner of its parent. */
export const CogDot: FC<{ size?: number }> = ({ size = 0 }) => (
    <View style={styles.dot(Math.max(size, MIN_DOT_SIZE))} />
);

export interface CogTrace extends Omit<ChartLineProps, 'pathData' | 'testID'> {
    /** Unique within a plot. The path's test id is `cog-<id>`. */
    id: string;
    /** In platform units. */
    polylines: Point[][];
}

/** A worklet from platform units to plot coordinates. It clamps a point to the plotted square. */
export const createCogProjection = (size: number, zoomStep: number): ((point: Point) => Point) => {
    const center = size / 2;
    const radius = center - MARGIN;
    return ({ x, y }) => {
        'worklet';
        return {
            x: center + clampValue(x / zoomStep, -1, 1) * radius,
            y: center - clampValue(y / zoomStep, -1, 1) * radius,
        };
    };
};

interface CogCanvasProps {
    /** The width and height, labels included. */
    size: number;
    /** The radius of the outer ring in platform units, from `getCogZoomStep`. */
    zoomStep: number;
    /** Drawn in order, so the last is on top. */
    traces: CogTrace[];
}

const CogCanvas: FC<CogCanvasProps> = ({ size, zoomStep, traces }) => {
    const { t } = useTranslation('setDetail');
    const theme = useAppTheme();
    const { formatNumber } = useFormat();
    const projectPoint = createCogProjection(size, zoomStep);
    const center = size / 2;
    const radius = center - MARGIN;
    const ringLabelOffset = radius * Math.SQRT1_2 + LABEL_BASELINE_OFFSET;
    const directionLabels = [
        { direction: 'toes', x: center, y: MARGIN / 2 },
        { direction: 'heels', x: center, y: size - MARGIN / 2 },
        { direction: 'left', x: MARGIN / 2, y: center },
        { direction: 'right', x: size - MARGIN / 2, y: center },
    ] as const;

    return (
        <Svg aria-hidden width={size} height={size}>
            {[radius / 2, radius].map((ringRadius) => (
                <Circle
                    key={ringRadius}
                    cx={center}
                    cy={center}
                    r={ringRadius}
                    fill="none"
                    stroke={theme.colors.line}
                />
            ))}
            <Path
                d={`M${MARGIN} ${center}h${2 * radius}M${center} ${MARGIN}v${2 * radius}`}
                stroke={theme.colors.line}
            />
            {directionLabels.map(({ direction, x, y }) => (
                <ChartLabel key={direction} x={x} y={y + LABEL_BASELINE_OFFSET}>
                    {t(`cogPlot.${direction}`)}
                </ChartLabel>
            ))}
            <ChartLabel
                x={center + ringLabelOffset}
                y={center - ringLabelOffset}
                textAnchor="start"
            >
                {formatNumber(zoomStep, 2)}
            </ChartLabel>
            {traces.map(({ id, polylines, ...lineProps }) => (
                <ChartLine
                    key={id}
                    testID={`cog-${id}`}
                    pathData={toPathData(polylines, projectPoint)}
                    {...lineProps}
                />
            ))}
        </Svg>
    );
};

interface CogPlotProps extends PropsWithChildren<CogCanvasProps> {
    /** What a screen reader says in place of the picture. */
    summary: string;
}

/** The platform from above, with one scale on both axes. `children` are overlaid on it. */
export const CogPlot: FC<CogPlotProps> = ({ summary, size, zoomStep, traces, children }) => (
    <View accessible role="img" aria-label={summary} style={{ width: size, height: size }}>
        <CogCanvas size={size} zoomStep={zoomStep} traces={traces} />
        {children}
    </View>
);
