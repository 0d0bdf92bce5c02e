import fc from 'fast-check';
import { expect, test } from 'vitest';

import { sumValues } from '../statistics';
import { decodeLiveFrame, encodeLiveFrame } from './live-frame';

const NO_LOAD = { toe: 0, heel: 0, inner: 0, outer: 0 };

test('writes the documented byte layout', () => {
    const bytes = encodeLiveFrame({
        activity: 'lifting',
        repCount: 3,
        left: { toe: 0.1, heel: 0.5, inner: 0, outer: 0.2 },
        right: { toe: 0.3, heel: 0.4, inner: 0.1, outer: 0 },
        cogX: -1,
        cogY: 0,
    });

    expect([...bytes]).toEqual([2, 3, 51, 255, 0, 102, 153, 204, 51, 0, 0, 127]);
});

test('keeps the balance within a point and the center of gravity within 0.004', () => {
    const load = fc.double({ min: 0.001, max: 1, noNaN: true });
    const zones = fc.record({ toe: load, heel: load, inner: load, outer: load });
    const cog = fc.double({ min: -1, max: 1, noNaN: true });
    const frames = fc.record({
        activity: fc.constantFrom('standing', 'lifting'),
        repCount: fc.nat(200),
        left: zones,
        right: zones,
        cogX: cog,
        cogY: cog,
    });
    const getLeftShare = ({ left, right }) =>
        sumValues(Object.values(left)) / sumValues([left, right].flatMap(Object.values));

    fc.assert(
        fc.property(frames, (frame) => {
            const decoded = decodeLiveFrame(encodeLiveFrame(frame));

            expect(decoded).toMatchObject({ activity: frame.activity, repCount: frame.repCount });
            expect(Math.abs(getLeftShare(decoded) - getLeftShare(frame))).toBeLessThan(0.01);
            expect(Math.abs(decoded.cogX - frame.cogX)).toBeLessThan(0.004);
            expect(Math.abs(decoded.cogY - frame.cogY)).toBeLessThan(0.004);
        }),
        { seed: 1 },
    );
});

test('keeps an empty platform empty', () => {
    const frame = {
        activity: 'empty',
        repCount: 0,
        left: NO_LOAD,
        right: NO_LOAD,
        cogX: 0,
        cogY: 0,
    };

    expect(decodeLiveFrame(encodeLiveFrame(frame))).toEqual(frame);
});

test('decodes neither a short message nor an unknown activity', () => {
    expect(decodeLiveFrame(new Uint8Array(11))).toBeNull();
    expect(decodeLiveFrame(new Uint8Array(12).fill(3))).toBeNull();
});
