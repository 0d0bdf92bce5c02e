import { getShareSeries, toFrameChannels } from '@solemap/core';

import { getZoneGraphData } from './zone-graph-data';

const REPS = [
    { repIndex: 1, startT: 0, bottomT: 60, endT: 100 },
    { repIndex: 2, startT: 120, bottomT: 140, endT: 200 },
];

/** The left foot is on its toe at each bottom position, and the right foot is off. */
const channels = toFrameChannels(
    Array.from({ length: 11 }, (_, index) => {
        const toe = REPS.some((rep) => rep.bottomT === index * 20) ? 1 : 0.5;
        return {
            t: index * 20,
            left: { toe, heel: 1 - toe, inner: 0, outer: 0 },
            right: { toe: 0, heel: 0, inner: 0, outer: 0 },
            cogX: 0,
            cogY: 0,
        };
    }),
);

test('aligns the other reps at the bottom position and cuts them to the selected rep', () => {
    const { lines } = getZoneGraphData(channels, getShareSeries(channels, 'left'), REPS, REPS[1]);

    expect(lines.toe.shareRange).toEqual([0.5, 1]);
    expect(lines.toe.backgroundPolylines).toEqual([
        [
            { x: 120, y: 0.5 },
            { x: 140, y: 1 },
            { x: 160, y: 0.5 },
            { x: 180, y: 0.5 },
        ],
    ]);
});

test('has no line for a foot that was off throughout', () => {
    const { lines } = getZoneGraphData(channels, getShareSeries(channels, 'right'), REPS, null);

    expect(lines.heel).toEqual({ polylines: [], backgroundPolylines: [], shareRange: null });
});
