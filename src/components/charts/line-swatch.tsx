import type { FC } from 'react';
import Svg, { Line } from 'react-native-svg';

const WIDTH = 22;
const STROKE_WIDTH = 2;

export interface LineStyle {
    color: string;
    /** Dash and gap lengths, which tell lines apart without color. */
    dashArray?: number[];
}

/** A legend's sample of a chart line. */
export const LineSwatch: FC<LineStyle> = ({ color, dashArray }) => (
    <Svg aria-hidden width={WIDTH} height={2 * STROKE_WIDTH}>
        <Line
            x1={STROKE_WIDTH / 2}
            x2={WIDTH - STROKE_WIDTH / 2}
            y1={STROKE_WIDTH}
            y2={STROKE_WIDTH}
            stroke={color}
            strokeWidth={STROKE_WIDTH}
            strokeDasharray={dashArray}
            strokeLinecap="round"
        />
    </Svg>
);
