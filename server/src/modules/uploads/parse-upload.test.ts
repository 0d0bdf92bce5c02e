import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createMeasurement, createUpload } from '../../../testing/actors';
import { parseUpload } from './parse-upload';

const createUploadWith = (path, value) => {
    const upload = createUpload(randomUUID());
    const keys = path.split('.');
    keys.slice(0, -1).reduce((parent, key) => parent[key], upload)[keys.at(-1)] = value;
    return upload;
};

describe('parseUpload', () => {
    it.each([
        ['uploadId', '17', 'Must have the format uuid'],
        ['frameRateHz', 100, 'Must be 50'],
        ['mode', 'bench', 'Must be one of squat, deadlift, pt'],
        ['loadKg', '60', 'Must be number'],
        ['loadKg', 500.1, 'Must be <= 500'],
        ['systemMassKg', 1001, 'Must be <= 1000'],
        ['zoneSource', 'guessed', 'Must be one of measured, estimated'],
        ['repBoundaries.1.displacementM', -0.1, 'Must be >= 0'],
        ['reps', 201, 'Must be <= 200'],
        ['reps', 4, 'Must equal the length of repBoundaries'],
        ['frames.7.left.toe', null, 'Must be number'],
        ['frames.7.left.toe', 1.0001, 'Must be <= 1'],
        ['frames.7.right.heel', undefined, 'Is required'],
        ['frames.7.cogX', -1.5, 'Must be >= -1'],
        ['frames.7.t', 140.5, 'Must be integer'],
        ['frames.7.t', 120, 'Must be > t of the previous frame'],
        ['frames.14.t', 600_001, 'Must be <= 600000'],
        ['repBoundaries.0.repIndex', 2, 'Must be 0 or 1'],
        ['repBoundaries.2.repIndex', 4, 'Must be 3'],
        ['repBoundaries.1.startT', 39, 'Must be >= endT of the previous span'],
        ['repBoundaries.1.bottomT', 59, 'Must be between startT and endT'],
        ['repBoundaries.1.bottomT', 101, 'Must be between startT and endT'],
        ['repBoundaries.1.endT', 60, 'Must be > startT'],
        ['repBoundaries.4.endT', 281, 'Must be <= t of the last frame'],
    ])('refuses %s = %j', (path, value, message) => {
        expect(() => parseUpload(createUploadWith(path, value))).toThrow(
            expect.objectContaining({ code: 'invalid_request', fields: [{ path, message }] }),
        );
    });

    it.each([
        ['frames.7.left.toe', 1.00004, 1],
        ['frames.7.right.heel', -1e-17, 0],
        ['frames.7.cogY', -1.0000001, -1],
        ['repBoundaries.0.displacementM', -0.00004, 0],
        ['loadKg', 500.00001, 500],
    ])('rounds %s = %d into its range', (path, value, expected) => {
        expect(parseUpload(createUploadWith(path, value))).toEqual({
            ...parseUpload(createUploadWith(path, expected)),
            uploadId: expect.any(String),
            pairingId: expect.any(String),
        });
    });

    it('refuses a span that starts before the first frame', () => {
        expect(() => parseUpload(createUploadWith('frames.0.t', 1))).toThrow(
            'repBoundaries.0.startT',
        );
    });

    it('refuses 30,001 frames', () => {
        const frames = Array(30_001).fill(createMeasurement().frames[0]);
        expect(() => parseUpload(createUploadWith('frames', frames))).toThrow('more than 30000');
    });

    it('accepts touching spans and a pull from the floor, and numbers the reps from 1', () => {
        const spans = [
            { startT: 0, bottomT: 0, endT: 40 },
            { startT: 40, bottomT: 100, endT: 100 },
        ];
        const repBoundaries = spans.map((span, repIndex) => ({ ...span, repIndex, unknown: true }));

        const upload = parseUpload(createUpload(randomUUID(), { reps: 2, repBoundaries }));

        expect(upload.measurement.repBoundaries).toEqual([
            { repIndex: 1, ...spans[0] },
            { repIndex: 2, ...spans[1] },
        ]);
    });
});
