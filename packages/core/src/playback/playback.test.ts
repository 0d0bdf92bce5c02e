import { describe, expect, it } from 'vitest';

import { toFrameChannels } from '../frames/channels';
import { getFrameIndexAt } from '../frames/frame-ranges';
import { createFrames, createReps, createZones, EMPTY_ZONES } from '../testing/frames';
import { getCogSegments, getCogZoomStep } from './cog-path';
import { getRepPositionAt } from './position';
import { getShareSeries } from './share-series';
import { createSoleFrameReader } from './sole-frame';

describe('frames', () => {
    const left = createZones(0.75, 0.25);
    const channels = toFrameChannels(
        createFrames([
            { left },
            { left, right: EMPTY_ZONES },
            { left: EMPTY_ZONES, right: EMPTY_ZONES },
        ]),
    );

    it('finds the last frame at or before a time', () => {
        expect([-5, 0, 19.9, 20, 999].map((timeMs) => getFrameIndexAt(channels, timeMs))).toEqual([
            0, 0, 0, 1, 2,
        ]);
    });

    it('has no shares for only the foot that is off', () => {
        expect(createSoleFrameReader(channels)(20)).toEqual({
            cog: { x: 0, y: 0 },
            leftMeanShares: left,
            rightMeanShares: null,
            leftShare: 1,
        });
    });

    it('interpolates the loads between two frames', () => {
        expect(createSoleFrameReader(channels)(10).leftShare).toBeCloseTo(2 / 3, 9);
    });

    it.each([
        ['left', [0.75, 0.75, NaN]],
        ['right', [0.25, NaN, NaN]],
        ['both', [0.5, 0.75, NaN]],
    ] as const)('gives %s the toe shares %o', (selection, expected) => {
        expect([...getShareSeries(channels, selection).toe]).toEqual(expected);
    });
});

describe('getRepPositionAt', () => {
    it.each([
        [50, null],
        [100, { repIndex: 1, phase: 'ascent' }],
        [200, { repIndex: 2, phase: 'descent' }],
        [300, { repIndex: 2, phase: 'descent' }],
        [301, { repIndex: 2, phase: 'ascent' }],
        [401, null],
    ])('at %d ms returns %o', (timeMs, expected) => {
        expect(getRepPositionAt(createReps([100, 100, 200], [200, 300, 400]), timeMs)).toEqual(
            expected,
        );
    });
});

describe('COG path', () => {
    const channels = toFrameChannels(
        createFrames([0, 0.125, 0.25, 0.375, 0.5, -1].map((cogY) => ({ cogY }))),
    );
    const reps = createReps([0, 30, 40], [60, 60, 80]);

    it('changes phase exactly at the bottom, even between frames', () => {
        expect(
            getCogSegments(channels, reps).map(({ phase, repIndex, points }) => [
                phase,
                repIndex,
                points.map(({ y }) => y),
            ]),
        ).toEqual([
            ['descent', 1, [0, 0.125, 0.1875]],
            ['ascent', 1, [0.1875, 0.25]],
            ['rest', null, [0.25, 0.375]],
            ['ascent', 2, [0.375, 0.5]],
        ]);
    });

    it('drops close points and keeps the ends', () => {
        expect(getCogSegments(channels, reps, 0.2)[0].points.map(({ y }) => y)).toEqual([
            0, 0.1875,
        ]);
    });

    it('zooms to the reps, whatever follows the last one', () => {
        expect(getCogZoomStep(getCogSegments(channels, reps))).toBe(0.5);
        expect(getCogZoomStep(getCogSegments(channels, createReps([0, 50, 100])))).toBe(1);
    });
});
