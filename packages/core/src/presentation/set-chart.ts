import { EVEN_LEFT_SHARE } from '../insights';
import type { Formatters } from './formatters';
import { createLinearScale, getExtent } from './scale';

const HEIGHT = 116;
const PLOT = { left: 0.24, top: 8, bottom: 88 };
/** The axis spans at least this much to each side of even, so that noise looks flat. */
const MIN_OFFSET = 0.04;
/** Keeps the label of the shorter side clear of "50 / 50". */
const MIN_SIDE_RATIO = 1 / 3;
const MAX_LABEL_COUNT = 8;

/** Each `x` is a fraction of the chart's width, and all other lengths are in points. */
export interface SetChart {
    height: number;
    summary: string;
    plotLeftX: number;
    evenY: number;
    dotRadius: number;
    dots: { x: number; y: number }[];
    /** `y` is the baseline. */
    labels: { text: string; x: number; y: number; anchor: 'start' | 'middle' }[];
}

export interface ChartedSet {
    /** From `getWorkSetNumber`. */
    setNumber: number | null;
    leftShare: number;
}

/** Lays out the balance of each of `sets` as a dot, with the left side up. */
export const createSetChart = (sets: readonly ChartedSet[], format: Formatters): SetChart => {
    const [min, max] = getExtent(sets.map(({ leftShare }) => leftShare - EVEN_LEFT_SHARE));
    const top = EVEN_LEFT_SHARE + Math.max(MIN_OFFSET, max, -min * MIN_SIDE_RATIO);
    const bottom = EVEN_LEFT_SHARE - Math.max(MIN_OFFSET, -min, max * MIN_SIDE_RATIO);
    const getX = createLinearScale([-0.5, sets.length - 0.5], [PLOT.left, 1]);
    const getY = createLinearScale([top, bottom], [PLOT.top, PLOT.bottom]);
    const labelStep = Math.ceil(sets.length / MAX_LABEL_COUNT);
    const ticks = [
        { leftShare: top, text: format.formatBalanceLabel('left', top) },
        { leftShare: EVEN_LEFT_SHARE, text: format.formatShortBalance(EVEN_LEFT_SHARE) },
        { leftShare: bottom, text: format.formatBalanceLabel('right', bottom) },
    ];

    return {
        height: HEIGHT,
        summary: sets
            .map(
                ({ setNumber, leftShare }) =>
                    `${format.formatSetNumber(setNumber)}: ${format.formatBalance(leftShare)}`,
            )
            .join('. '),
        plotLeftX: PLOT.left,
        evenY: getY(EVEN_LEFT_SHARE),
        dotRadius: Math.max(2, 6 - labelStep),
        dots: sets.map(({ leftShare }, index) => ({ x: getX(index), y: getY(leftShare) })),
        labels: [
            ...ticks.map(({ leftShare, text }) => ({
                text,
                x: 0,
                y: getY(leftShare) + 4,
                anchor: 'start' as const,
            })),
            ...sets
                .map(({ setNumber }, index) => ({
                    text: format.formatShortSetNumber(setNumber),
                    x: getX(index),
                    y: HEIGHT - 4,
                    anchor: 'middle' as const,
                }))
                .filter((_, index) => index % labelStep === 0),
        ],
    };
};
