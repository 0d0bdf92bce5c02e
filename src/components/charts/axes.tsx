import type { Interval, Scale } from '@solemap/core';
import { type FC, Fragment } from 'react';
import { Line, Text as SvgText, type TextProps as SvgTextProps } from 'react-native-svg';

import { useAppTheme } from '@/hooks/use-app-theme';

const LABEL_GAP = 6;

export const ChartLabel: FC<SvgTextProps> = (props) => {
    const theme = useAppTheme();
    return (
        <SvgText
            fill={theme.colors.mutedText}
            fontFamily={theme.fontFamily}
            fontSize={theme.typography.tick.fontSize}
            textAnchor="middle"
            {...props}
        />
    );
};

interface AxisProps {
    scale: Scale;
    ticks: number[];
    formatTick: (tick: number) => string;
}

/** A grid line across `xRange` at each tick, labeled on its left. */
export const YAxis: FC<AxisProps & { xRange: Interval }> = ({
    scale,
    ticks,
    formatTick,
    xRange: [left, right],
}) => {
    const theme = useAppTheme();
    return ticks.map((tick) => (
        <Fragment key={tick}>
            <Line
                x1={left}
                x2={right}
                y1={scale(tick)}
                y2={scale(tick)}
                stroke={theme.colors.line}
            />
            <ChartLabel
                x={left - LABEL_GAP}
                y={scale(tick) + theme.typography.tick.fontSize / 3}
                textAnchor="end"
            >
                {formatTick(tick)}
            </ChartLabel>
        </Fragment>
    ));
};

/** A label at each tick, on the text baseline `y`. */
export const XAxis: FC<AxisProps & { y: number }> = ({ scale, ticks, formatTick, y }) =>
    ticks.map((tick) => (
        <ChartLabel key={tick} x={scale(tick)} y={y}>
            {formatTick(tick)}
        </ChartLabel>
    ));
