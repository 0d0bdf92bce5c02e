import type { FC } from 'react';
import { Path } from 'react-native-svg';

import type { LineStyle } from './line-swatch';

export interface ChartLineProps extends LineStyle {
    pathData: string;
    strokeWidth?: number;
    opacity?: number;
    testID?: string;
}

export const ChartLine: FC<ChartLineProps> = ({
    pathData,
    color,
    dashArray,
    strokeWidth = 2,
    opacity,
    testID,
}) =>
    pathData ? (
        <Path
            testID={testID}
            d={pathData}
            fill="none"
            stroke={color}
            strokeWidth={strokeWidth}
            strokeOpacity={opacity}
            strokeDasharray={dashArray}
            strokeLinecap="round"
            strokeLinejoin="round"
        />
    ) : null;
