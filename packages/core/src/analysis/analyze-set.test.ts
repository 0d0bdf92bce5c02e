import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { analysisSchema, type Frame } from '../contract';
import { sumValues } from '../statistics';
import {
    analyzeFrames,
    createFrames,
    createReps,
    createZones,
    EMPTY_ZONES,
    measurementArbitrary,
    PROPERTY_OPTIONS,
} from '../testing/frames';

const analyzeOneRep = (overrides: Partial<Frame>[]) =>
    analyzeFrames({
        frames: createFrames(overrides),
        repBoundaries: createReps([0, 10, (overrides.length - 1) * 20]),
    });

describe('shares', () => {
    it('counts a foot at exactly 2% of the peak, and none below', () => {
        const { metrics } = analyzeOneRep([
            { right: createZones(0.02, 0) },
            { right: createZones(0, 0.0199) },
        ]);
        expect(metrics.rightMeanShares).toEqual(createZones(1, 0));
    });

    it('counts the frame between touching reps once, and none outside the reps', () => {
        const [toe, heel] = [createZones(1, 0), createZones(0, 1)];
        const frames = createFrames([heel, toe, heel, toe, toe, heel].map((left) => ({ left })));
        const { metrics } = analyzeFrames({
            frames,
            repBoundaries: createReps([20, 30, 40], [40, 60, 80]),
        });
        expect(metrics.leftMeanShares).toEqual(createZones(0.75, 0.25));
    });

    it('has no values for an empty platform', () => {
        const emptyFrame = { left: EMPTY_ZONES, right: EMPTY_ZONES };
        expect(analyzeOneRep([emptyFrame, emptyFrame])).toMatchObject({
            meanShares: EMPTY_ZONES,
            flags: [],
            perRep: [{ heelShare: null }],
            metrics: { leftShare: null, leftMeanShares: null, rightMeanShares: null },
        });
    });

    it('has no frame statistics for a rep inside a gap', () => {
        const frames = createFrames([{}, { t: 1000 }]);
        expect(
            analyzeFrames({ frames, repBoundaries: createReps([100, 200, 300]) }).metrics,
        ).toMatchObject({
            cogPathLength: null,
            cogRangeX: null,
            cogEllipseArea: null,
            perRep: [{ leftShare: null, cogPathLength: null }],
        });
    });
});

describe('flags', () => {
    it.each([
        [createZones(0.55, 0.45), []],
        [createZones(0.5501, 0.4499), ['forefootDominant']],
        [createZones(0.35, 0.65), []],
        [createZones(0.3499, 0.6501), ['heelDominant']],
        [createZones(0.3, 0.3, 0.3, 0.1), []],
        [createZones(0.3, 0.3, 0.3001, 0.0999), ['innerCollapse']],
        [createZones(0.6, 0.1, 0, 0.3), ['forefootDominant', 'outerRoll']],
    ])('raises for shares %o the flags %o', (zones, expectedFlags) => {
        const frame = { left: zones, right: zones };
        const { flags, notes } = analyzeOneRep([frame, frame, frame]);
        expect(flags).toEqual(expectedFlags);
        expect(notes).toHaveLength(expectedFlags.length);
    });

    it.each([
        [0.425, []],
        [0.4249, ['asymmetry']],
    ])(
        'raises for right zones of %d beside a left sum of 1 the flags %o',
        (value, expectedFlags) => {
            const frame = { right: createZones(value, value) };
            expect(analyzeOneRep([frame, frame]).flags).toEqual(expectedFlags);
        },
    );
});

describe('reps', () => {
    const frames = createFrames([{}, { cogX: 0.3, cogY: -0.4 }]);

    it('interpolates the COG between frames', () => {
        expect(analyzeFrames({ frames, repBoundaries: createReps([0, 10, 20]) })).toMatchObject({
            perRep: [{ apShift: -0.2, mlShift: 0.15, durationMs: 20 }],
            metrics: { cogPathLength: 0.5, cogRangeX: 0.3, cogRangeY: 0.4, cogEllipseArea: null },
        });
    });

    it('has no descent values for a pull from the floor', () => {
        expect(analyzeFrames({ frames, repBoundaries: createReps([0, 0, 20]) })).toMatchObject({
            perRep: [{ apShift: null, mlShift: null }],
            metrics: { perRep: [{ descentMs: 0, descentLeftShare: null, ascentApShift: -0.4 }] },
        });
    });

    it('keeps the repIndex of a single rep', () => {
        const repBoundaries = [{ repIndex: 3, startT: 0, bottomT: 10, endT: 20 }];
        expect(analyzeFrames({ frames, repBoundaries }).perRep[0].repIndex).toBe(3);
    });

    it('computes the 95% prediction ellipse', () => {
        const { metrics } = analyzeOneRep([
            { cogX: 0.3 },
            { cogX: -0.3 },
            { cogY: 0.3 },
            { cogY: -0.3 },
        ]);
        // Both variances are 0.06, F(0.95; 2, 2) is 19, and the factor for n = 4 is 3.75.
        expect(metrics.cogEllipseArea).toBeCloseTo(Math.PI * 0.06 * 19 * 3.75, 9);
    });
});

describe('any valid set', () => {
    it('has a finite analysis whose shares add up to 1', () => {
        fc.assert(
            fc.property(measurementArbitrary, (measurement) => {
                const { meanShares, metrics } = analysisSchema.parse(analyzeFrames(measurement));
                const expectedSum = (metrics.leftMeanShares ?? metrics.rightMeanShares) ? 1 : 0;
                expect(sumValues(Object.values(meanShares))).toBeCloseTo(expectedSum, 9);
            }),
            PROPERTY_OPTIONS,
        );
    });

    it('has a mirrored analysis when its feet are swapped', () => {
        fc.assert(
            fc.property(measurementArbitrary, ({ frames, repBoundaries }) => {
                const original = analyzeFrames({ frames, repBoundaries });
                const mirrored = analyzeFrames({
                    repBoundaries,
                    frames: frames.map((frame) => ({
                        ...frame,
                        left: frame.right,
                        right: frame.left,
                        cogX: -frame.cogX,
                    })),
                });
                expect(mirrored.flags).toEqual(original.flags);
                expect(mirrored.metrics.leftMeanShares).toEqual(original.metrics.rightMeanShares);
                expect(mirrored.metrics.cogEllipseArea).toBe(original.metrics.cogEllipseArea);
                expect(mirrored.metrics.leftShare ?? 0.5).toBeCloseTo(
                    1 - (original.metrics.leftShare ?? 0.5),
                    9,
                );
            }),
            PROPERTY_OPTIONS,
        );
    });
});

describe('what the kiosk reports about a set', () => {
    const zones = createZones(0.6, 0, 0.4, 0);
    const measurement = {
        frames: createFrames(Array(200).fill({ left: zones, right: zones })),
        repBoundaries: createReps([0, 500, 1500], [1500, 1500, 3500], [3500, 3900, 3900]).map(
            (rep) => ({ ...rep, displacementM: 0.5 }),
        ),
    };

    it('averages displacement over ascent time, for the reps that have both', () => {
        expect(analyzeFrames(measurement).metrics.meanSpeedMps).toBe((0.5 + 0.25) / 2);
        expect(
            analyzeFrames({ ...measurement, repBoundaries: createReps([0, 500, 1500]) }).metrics
                .meanSpeedMps,
        ).toBeNull();
    });

    it('raises no edge flag for estimated zones', () => {
        expect(analyzeFrames(measurement).flags).toEqual(['forefootDominant', 'innerCollapse']);
        expect(analyzeFrames({ ...measurement, zoneSource: 'estimated' }).flags).toEqual([
            'forefootDominant',
        ]);
    });

    it('has no flag, note or speed after a sensor fault', () => {
        expect(analyzeFrames({ ...measurement, hasSensorFault: true })).toMatchObject({
            flags: [],
            notes: [],
            metrics: { meanSpeedMps: null },
        });
    });
});
