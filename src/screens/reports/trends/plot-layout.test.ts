import { convertFromKg, getTrailingMonths, toDayKey } from '@solemap/core';

import { createPlotLayout, dropOverlappingPositions, findNearestIndex } from './plot-layout';
import { TREND_CHARTS, type TrendChart } from './trend-series';

const TODAY = '2027-01-07';

const createSeries = (chartId: TrendChart['id'], values: [loadKg: number, value: number][]) => {
    const recordedAt = '2027-01-04T12:00:00Z';
    const timeMs = Date.parse(recordedAt);
    const points = values.map(([loadKg, value]) => ({
        setId: '',
        timeMs,
        loadKg,
        value,
    }));
    const chart = TREND_CHARTS.find(({ id }) => id === chartId)!;
    return { chart, points, means: points, change: null };
};

test.each(TREND_CHARTS)('keeps a single body-weight set inside the plot of $id', ({ id }) => {
    const { positions, xRange, yRange, yTicks } = createPlotLayout(
        createSeries(id, [[0, 0]]),
        getTrailingMonths(TODAY, 1),
        'kg',
        248,
    );

    expect(positions[0].x).toBeGreaterThan(xRange[0]);
    expect(positions[0].x).toBeLessThan(xRange[1]);
    expect(positions[0].y).toBe(yRange[0]);
    expect(yTicks[0]).toBe(0);
});

test('does not magnify a scatter of one point', () => {
    const series = createSeries('toeByTime', [
        [60, 0.41],
        [60, 0.42],
    ]);

    const { yTicks } = createPlotLayout(series, getTrailingMonths(TODAY, 1), 'kg', 248);

    expect(yTicks).toEqual([0.35, 0.4, 0.45, 0.5]);
});

test('puts load ticks on round pounds', () => {
    const series = createSeries('toeByLoad', [
        [60, 0.4],
        [100, 0.5],
    ]);

    const { xTicks } = createPlotLayout(series, getTrailingMonths(TODAY, 1), 'lb', 248);

    expect(xTicks.map((kg) => convertFromKg(kg, 'lb'))).toEqual(
        [150, 200].map((lb) => expect.closeTo(lb)),
    );
});

test.each([
    [1, ['2026-12-21', '2027-01-04']],
    [3, ['2026-11-01', '2026-12-01', '2027-01-01']],
    [12, ['2026-04-01', '2026-07-01', '2026-10-01', '2027-01-01']],
])('fits the date ticks of %i months on a narrow phone', (monthCount, expectedDays) => {
    const series = createSeries('toeByTime', [[60, 0.4]]);

    const { xTicks } = createPlotLayout(series, getTrailingMonths(TODAY, monthCount), 'kg', 248);

    expect(xTicks.map(toDayKey)).toEqual(expectedDays);
});

test('finds the nearest position, and the last of equals', () => {
    const positions = [
        { x: 0, y: 0 },
        { x: 50, y: 80 },
        { x: 50, y: 80 },
        { x: 55, y: 0 },
    ];

    expect(findNearestIndex(positions, { x: 56, y: 70 })).toBe(2);
    expect(findNearestIndex(positions, { x: 10, y: 10 })).toBe(0);
});

test('draws 40,000 positions as one point for each pixel', () => {
    const positions = Array.from({ length: 40_000 }, (_, index) => ({
        x: index % 30,
        y: 50 + (index % 7) + index / 1e6,
    }));

    expect(dropOverlappingPositions(positions)).toHaveLength(30 * 7);
});
