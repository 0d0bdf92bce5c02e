import { type FC, type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

interface ChartFrameProps {
    /** What a screen reader says in place of the picture. */
    summary: string;
    height: number;
    /** The chart holds buttons, which stay reachable one by one after the summary. */
    isInteractive?: boolean;
    children: (width: number) => ReactNode;
}

/** Gives a chart the width of its parent and a spoken summary. */
export const ChartFrame: FC<ChartFrameProps> = ({
    summary,
    height,
    isInteractive = false,
    children,
}) => {
    const [width, setWidth] = useState(0);

    // A hidden screen measures 0; keeping the last width spares a redraw when it returns.
    const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
        if (layout.width > 0) setWidth(Math.floor(layout.width));
    };

    return (
        <View style={{ height }} onLayout={handleLayout}>
            <View
                accessible
                role="img"
                aria-label={summary}
                style={{ position: 'absolute', inset: 0 }}
            />
            <View
                aria-hidden={!isInteractive}
                style={{ height, pointerEvents: isInteractive ? 'box-none' : 'none' }}
            >
                {width > 0 ? children(width) : null}
            </View>
        </View>
    );
};
