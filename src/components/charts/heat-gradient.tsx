import { HEAT_GRADIENT } from '@solemap/core';
import { type FC, useId } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface HeatGradientProps {
    /** The fraction of the width, at each end, that repeats the scale's end color. */
    padding?: number;
}

/** Fills its parent with the heat scale, from left to right. */
export const HeatGradient: FC<HeatGradientProps> = ({ padding = 0 }) => {
    const gradientId = `heat${useId().replace(/\W/g, '')}`;
    return (
        <Svg width="100%" height="100%">
            <Defs>
                <LinearGradient
                    id={gradientId}
                    x1={`${100 * padding}%`}
                    x2={`${100 * (1 - padding)}%`}
                >
                    {HEAT_GRADIENT.map(({ offset, color }) => (
                        <Stop key={offset} offset={offset} stopColor={color} />
                    ))}
                </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
    );
};
