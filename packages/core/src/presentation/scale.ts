export type Interval = readonly [start: number, end: number];
export type Scale = (value: number) => number;

/** `values` can be too many to spread into the arguments of `Math.min`. */
export const getExtent = (values: number[]): Interval => [
    values.reduce((min, value) => Math.min(min, value)),
    values.reduce((max, value) => Math.max(max, value)),
];

/** Returns a worklet from `domain` onto `range`. A domain of no length maps to the range's middle. */
export const createLinearScale =
    ([from, to]: Interval, [start, end]: Interval): Scale =>
    (value) => {
        'worklet';
        return start + (from === to ? 0.5 : (value - from) / (to - from)) * (end - start);
    };

/** Multiples of 1, 2 or 5 × 10ⁿ inside the domain, at most `maxStepCount` steps apart in all. */
export const listTicks = ([from, to]: Interval, maxStepCount: number): number[] => {
    if (from >= to) return [from];
    const minStep = (to - from) / maxStepCount;
    const magnitude = 10 ** Math.floor(Math.log10(minStep));
    const tolerance = 1e-9;
    const step =
        magnitude * ([1, 2, 5].find((factor) => factor + tolerance >= minStep / magnitude) ?? 10);
    const firstIndex = Math.ceil(from / step - tolerance);
    const tickCount = Math.floor(to / step + tolerance) - firstIndex + 1;
    return Array.from({ length: tickCount }, (_, index) =>
        Number(((firstIndex + index) * step).toPrecision(12)),
    );
};
