import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { generateSet } from '../../../../dev/sets/generate-set';
import { frameSchema, MAX_FRAME_COUNT, MAX_FRAME_TIME_MS } from '../contract';
import { createFrames, createZones, framesArbitrary, PROPERTY_OPTIONS } from '../testing/frames';
import { toFrameChannels, toFrames } from './channels';
import { decodeFrames, encodeFrames, FrameDecodeError } from './codec';
import version1 from './fixtures/version-1.json';

const version1Bytes = Uint8Array.from(Buffer.from(version1.packedBase64, 'base64'));

describe('frame channels', () => {
    it('rounds values to 0.0001', () => {
        const frames = createFrames([
            { left: createZones(0.12346, 0.00004), cogX: -0.00001, cogY: -0.98766 },
        ]);
        expect(toFrames(toFrameChannels(frames))).toEqual(
            createFrames([{ left: createZones(0.1235, 0), cogX: 0, cogY: -0.9877 }]),
        );
    });
});

describe('frame codec', () => {
    it('restores any valid frames exactly', () => {
        fc.assert(
            fc.property(framesArbitrary, (frames) => {
                expect(toFrames(decodeFrames(encodeFrames(toFrameChannels(frames))))).toEqual(
                    frames,
                );
            }),
            PROPERTY_OPTIONS,
        );
    });

    it('restores the largest possible steps', () => {
        const frames = createFrames([
            { cogX: -1 },
            { t: MAX_FRAME_TIME_MS - 1, cogX: 1 },
            { t: MAX_FRAME_TIME_MS, cogX: -1 },
        ]);
        expect(toFrames(decodeFrames(encodeFrames(toFrameChannels(frames))))).toEqual(frames);
    });

    it('restores the longest set', () => {
        const { frames } = generateSet({
            seed: 1,
            durationMs: MAX_FRAME_TIME_MS,
            sensorFault: 'none',
        });
        const restoredFrames = toFrames(decodeFrames(encodeFrames(toFrameChannels(frames))));
        expect(restoredFrames.length).toBe(MAX_FRAME_COUNT);
        expect(JSON.stringify(restoredFrames) === JSON.stringify(frames)).toBe(true);
    });

    it('decodes stored bytes of format version 1', () => {
        const rows = toFrames(decodeFrames(version1Bytes)).map(({ t, left, right, cogX, cogY }) => [
            t,
            ...Object.values(left),
            ...Object.values(right),
            cogX,
            cogY,
        ]);
        expect(rows).toEqual(version1.rows);
    });

    it('refuses every truncation', () => {
        for (let length = 0; length < version1Bytes.length; length++) {
            expect(() => decodeFrames(version1Bytes.subarray(0, length))).toThrow(FrameDecodeError);
        }
    });

    it.each([
        ['an unknown version', [2, ...version1Bytes.subarray(1)], /version is 2/],
        [
            'a frame count over the limit',
            [1, 0xff, 0xff, ...version1Bytes.subarray(3)],
            /count 65535/,
        ],
        ['a varint of 4 bytes', [1, 1, 0, 1, 0x80, 0x80, 0x80, ...Array(21).fill(0)], /Channel t/],
        ['trailing bytes', [...version1Bytes, 0, 0], /2 bytes follow/],
        [
            'a repeated time',
            [...encodeFrames(toFrameChannels(createFrames([{}, { t: 0 }])))],
            /Channel t/,
        ],
    ])('refuses %s', (_description, bytes, expectedMessage) => {
        expect(() => decodeFrames(Uint8Array.from(bytes))).toThrow(expectedMessage);
    });

    it('gives valid frames or a FrameDecodeError for any changed byte', () => {
        fc.assert(
            fc.property(fc.nat(version1Bytes.length - 1), fc.nat(255), (offset, byte) => {
                const bytes = version1Bytes.slice();
                bytes[offset] = byte;
                try {
                    return frameSchema.array().safeParse(toFrames(decodeFrames(bytes))).success;
                } catch (error) {
                    return error instanceof FrameDecodeError;
                }
            }),
            { ...PROPERTY_OPTIONS, numRuns: 2000 },
        );
    });

    it('refuses random bytes after a valid version', () => {
        fc.assert(
            fc.property(fc.uint8Array({ maxLength: 300, size: 'max' }), (bytes) => {
                expect(() => decodeFrames(Uint8Array.of(1, ...bytes))).toThrow(FrameDecodeError);
            }),
            PROPERTY_OPTIONS,
        );
    });
});
