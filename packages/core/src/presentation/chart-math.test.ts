import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getHeatColor, getHeatLabelColor } from './heat-scale';
import { toPathData } from './path-data';
import { createLinearScale, listTicks } from './scale';
import { spreadLabels } from './spread-labels';

const getLuminance = (color: string) => {
    const [red, green, blue] = color.match(/\d+/g)!.map((channel) => {
        const value = Number(channel) / 255;
        return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

test('a larger share is brighter, up to the end of the heat scale', () => {
    for (let percentage = 1; percentage <= 70; percentage++) {
        expect(getLuminance(getHeatColor(percentage / 100))).toBeGreaterThan(
            getLuminance(getHeatColor((percentage - 1) / 100)),
        );
    }
    expect(getHeatColor(1)).toBe(getHeatColor(0.7));
});

test('a label has a contrast of 4.5 on every heat color', () => {
    for (let share = 0; share <= 1; share += 0.001) {
        const luminance = getLuminance(getHeatColor(share)) + 0.05;
        const contrast =
            getHeatLabelColor(share) === '#ffffff' ? 1.05 / luminance : luminance / 0.05;
        expect(contrast).toBeGreaterThanOrEqual(4.5);
    }
});

test('a scale maps linearly, and a domain of no length to the middle of the range', () => {
    expect(createLinearScale([0, 10], [100, 0])(2.5)).toBe(75);
    expect(createLinearScale([3, 3], [100, 0])(3)).toBe(50);
});

test('ticks are round, inside the domain and limited in number', () => {
    expect(listTicks([0, 18_000], 5)).toEqual([0, 5000, 10_000, 15_000]);
    fc.assert(
        fc.property(
            fc.nat(1000),
            fc.nat(600_000),
            fc.integer({ min: 3, max: 10 }),
            (from, length, maxStepCount) => {
                const ticks = listTicks([from, from + length], maxStepCount);
                expect(ticks.length).toBeLessThanOrEqual(maxStepCount + 1);
                expect(ticks[0]).toBeGreaterThanOrEqual(from);
                expect(ticks.at(-1)).toBeLessThanOrEqual(from + length);
            },
        ),
        { seed: 1 },
    );
});

test('path data keeps polylines apart, and gives a single point a length', () => {
    const polylines = [
        [
            { x: 0, y: 1 },
            { x: 1.02, y: 2 },
        ],
        [],
        [{ x: 3, y: 3 }],
    ];
    expect(toPathData(polylines, ({ x, y }) => ({ x: 2 * x, y }))).toBe('M0 1L2 2M6 3h0.1');
});

test('overlapping labels move apart in their order and stay inside the bounds', () => {
    expect(spreadLabels([99, 20, 95, 22], 10, [0, 100])).toEqual([100, 20, 90, 30]);
});
