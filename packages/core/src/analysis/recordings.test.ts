import { describe, expect, it } from 'vitest';

import { listRecordingNames, readRecording } from '../../../../dev/sets/recordings';
import { findOneFootFlags } from '../insights/one-foot-flags';
import { findRepChange } from '../insights/rep-change';
import { analyzeFrames } from '../testing/frames';

const names = listRecordingNames();
const analyzeRecording = (name: string) => analyzeFrames(readRecording(name).set);

/** Replaces each number with a matcher that has a tolerance of 5e-7. */
const createApproximateMatcher = (expected: unknown) =>
    JSON.parse(JSON.stringify(expected), (_key, value) =>
        typeof value === 'number' ? expect.closeTo(value, 6) : value,
    );

describe.runIf(names.length > 0)('recordings in RECORDINGS_DIR', () => {
    it.each(names.filter((name) => readRecording(name).expected))(
        'matches the independent analysis of %s',
        (name) => {
            const { set, expected } = readRecording(name);
            expect(analyzeFrames(set)).toMatchObject(createApproximateMatcher(expected));
        },
    );

    it.runIf(names.includes('opencap-squat-09'))(
        'finds a change across reps in two of them',
        () => {
            const changes = names.flatMap((name) => {
                const change = findRepChange(analyzeRecording(name));
                return change ? { name, ...change } : [];
            });
            expect(changes).toMatchObject([
                { name: 'opencap-squat-02', metric: 'heelShare' },
                {
                    name: 'opencap-squat-09',
                    metric: 'leftShare',
                    direction: 'increase',
                    first: { value: expect.closeTo(0.52) },
                    last: { value: expect.closeTo(0.57) },
                    repCount: 5,
                },
            ]);
        },
    );

    it.runIf(names.includes('opencap-squat-04'))(
        'finds an edge flag that the two-foot mean hides',
        () => {
            const { flags, metrics } = analyzeRecording('opencap-squat-04');
            expect(flags).not.toContain('outerRoll');
            expect(findOneFootFlags(metrics)).toEqual([{ foot: 'right', flag: 'outerRoll' }]);
        },
    );
});
