import {
    createLinearScale,
    type DayKey,
    type Interval,
    listTicks,
    type Scale,
} from '@solemap/core';

export const CHART_HEIGHT = 168;
export const BASELINE_Y = CHART_HEIGHT - 22;
const TOP_Y = 18;

/** The height of a day without sets, and the least height of a day with sets. */
const STUB_HEIGHT = 3;
const MIN_BAR_HEIGHT = 10;
const BAR_WIDTH_RATIO = 0.74;

export interface DayValue {
    dayKey: DayKey;
    /** In the unit on screen. A day of body-weight sets has a volume of 0. */
    value: number;
    hasSets: boolean;
    /** The accessible name of the day's bar. */
    label: string;
}

interface Bar extends DayValue {
    centerX: number;
    height: number;
}

export interface BarLayout {
    bars: Bar[];
    columnWidth: number;
    barWidth: number;
    xRange: Interval;
    yScale: Scale;
    ticks: number[];
}

export const getBarLayout = (days: DayValue[], xRange: Interval): BarLayout => {
    const [left, right] = xRange;
    const columnWidth = (right - left) / days.length;
    const maxValue = Math.max(...days.map((day) => day.value));
    const yScale = createLinearScale([0, maxValue || 1], [BASELINE_Y, TOP_Y]);

    return {
        bars: days.map((day, index) => ({
            ...day,
            centerX: left + (index + 0.5) * columnWidth,
            height: day.hasSets
                ? Math.max(MIN_BAR_HEIGHT, BASELINE_Y - yScale(day.value))
                : STUB_HEIGHT,
        })),
        columnWidth,
        barWidth: columnWidth * BAR_WIDTH_RATIO,
        xRange,
        yScale,
        ticks: listTicks([0, maxValue], 4).filter((tick) => tick > 0 && Number.isInteger(tick)),
    };
};

interface BarTarget extends DayValue {
    left: number;
    width: number;
}

/** Widens each bar with sets to a touch target of `minWidth`, up to halfway to the next such bar. */
export const listBarTargets = (
    { bars, columnWidth, xRange: [, chartRight] }: BarLayout,
    minWidth: number,
): BarTarget[] => {
    const radius = Math.max(columnWidth, minWidth) / 2;
    const activeBars = bars.filter((bar) => bar.hasSets);
    return activeBars.map((bar, index) => {
        const previousX = activeBars[index - 1]?.centerX ?? -Infinity;
        const nextX = activeBars[index + 1]?.centerX ?? Infinity;
        const left = Math.max(bar.centerX - radius, (previousX + bar.centerX) / 2, 0);
        const right = Math.min(bar.centerX + radius, (nextX + bar.centerX) / 2, chartRight);
        return { ...bar, left, width: right - left };
    });
};
