import { MAX_FRAME_TIME_MS, MAX_REP_COUNT } from '@solemap/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createRandom } from '../../../dev/sets/random';
import { enterPlatform, performJump, takeSteps } from '../../../dev/streams/activities';
import { createBody } from '../../../dev/streams/body';
import { matchWithin } from '../input/testing/run-pipeline';
import { createSetDetector } from './set-detector';

const BODY_MASS_KG = 80;

/** A lifter who has stepped on and stood for 2 s. */
const createLifter = (massKg = BODY_MASS_KG) => {
    const random = createRandom(1);
    const body = createBody(random);
    const { addKeyframe } = body;
    enterPlatform({ body, random }, massKg);
    addKeyframe(2);
    const addSquats = (repCount, restS = 1) => {
        for (let index = 0; index < repCount; index++) {
            addKeyframe(1, { heightM: -0.4 });
            addKeyframe(1, { heightM: 0 });
            addKeyframe(restS);
        }
    };
    const addPull = (loadKg) => {
        addKeyframe(1.2, { heightM: -0.32 });
        addKeyframe(0.5, { massKg: BODY_MASS_KG - 10 });
        addKeyframe(2);
        addKeyframe(1, { massKg: BODY_MASS_KG + loadKg });
        addKeyframe(1.4, { heightM: 0 });
        addKeyframe(1);
    };
    const getTimeMs = () => 1000 * body.getKeyframe().timeS;
    return { body, random, addKeyframe, addSquats, addPull, getTimeMs };
};

const detectSets = (lifter, options = {}) => {
    const {
        exercise = 'squat',
        fromMs = 0,
        toMs = lifter.getTimeMs(),
        getGain = () => 1,
    } = options;
    const events = [];
    let timeMs = Math.round(fromMs);
    const detector = createSetDetector({
        getExercise: () => exercise,
        onEvent: (event) => events.push({ ...event, atMs: timeMs }),
    });
    for (; timeMs < toMs; timeMs += 20) {
        const totalN = getGain(timeMs) * lifter.body.getState(timeMs / 1000).forceN;
        detector.pushSample({ timeMs, totalN, leftN: totalN / 2 });
    }
    detector.finishSet();
    const sets = events.filter(({ type }) => type === 'setEnded');
    return {
        events,
        sets,
        types: events.map(({ type }) => type),
        repCounts: sets.map(({ reps }) => reps.length),
    };
};

describe('the start of a set', () => {
    it('is reported during the first descent, and not during the walk-out', () => {
        const lifter = createLifter();
        lifter.addKeyframe(0.6, { massKg: 180 });
        takeSteps(lifter, 2);
        const descentMs = 1000 * lifter.addKeyframe(2);
        lifter.addSquats(2);
        const { events, types } = detectSets(lifter);
        expect(types).toEqual(['setStarted', 'repCounted', 'repCounted', 'setEnded']);
        expect(events[0].atMs).toEqual(matchWithin(descentMs + 400, 400));
    });

    it('is reported as the bar leaves the floor', () => {
        const lifter = createLifter();
        lifter.addPull(100);
        const { events, types } = detectSets(lifter, { exercise: 'deadlift' });
        expect(types).toEqual(['setStarted', 'repCounted', 'setEnded']);
        expect(events[0].atMs).toEqual(matchWithin(lifter.getTimeMs() - 2400, 500));
    });

    it('is canceled when the lifter stays crouched', () => {
        const lifter = createLifter();
        lifter.addKeyframe(1, { heightM: -0.4 });
        lifter.addKeyframe(5);
        lifter.addKeyframe(1, { heightM: 0 });
        lifter.addKeyframe(10);
        const { events, types } = detectSets(lifter);
        expect(types).toEqual(['setStarted', 'setCanceled']);
        expect(events[1].atMs).toBeLessThan(lifter.getTimeMs());
    });
});

describe('the end of a set', () => {
    it('follows 15 s after the last rep', () => {
        const lifter = createLifter();
        lifter.addSquats(2, 20);
        const { sets, repCounts } = detectSets(lifter);
        expect(repCounts).toEqual([1, 1]);
        expect(sets[0].atMs).toEqual(matchWithin(sets[0].reps[0].endMs + 15_000, 200));
    });

    it('waits for a rep that began within those 15 s', () => {
        const lifter = createLifter();
        lifter.addSquats(2, 14);
        expect(detectSets(lifter).repCounts).toEqual([2]);
    });

    it('is not caused by a jump', () => {
        const lifter = createLifter();
        lifter.addSquats(3);
        performJump(lifter);
        lifter.addKeyframe(1);
        lifter.addSquats(2);
        expect(detectSets(lifter).repCounts).toEqual([5]);
    });

    it('is caused by a pull with another load', () => {
        const lifter = createLifter();
        for (const loadKg of [100, 100, 110]) lifter.addPull(loadKg);
        expect(detectSets(lifter, { exercise: 'deadlift' }).sets).toMatchObject([
            { reps: { length: 2 }, systemMassKg: 180 },
            { reps: { length: 1 }, systemMassKg: 190 },
        ]);
    });

    it.each([
        ['rep count', MAX_REP_COUNT + 5, 0.3],
        ['duration', 70, 8],
    ])('keeps the %s within the limit, and loses no rep', (_, repCount, restS) => {
        const lifter = createLifter();
        lifter.addSquats(repCount, restS);
        const { sets, repCounts } = detectSets(lifter);
        expect(repCounts).toEqual([repCounts[0], repCount - repCounts[0]]);
        expect(repCounts[0]).toBeLessThanOrEqual(MAX_REP_COUNT);
        expect(sets[0].endMs - sets[0].startMs).toBeLessThan(MAX_FRAME_TIME_MS);
    });
});

describe('an imperfect recording', () => {
    it('keeps the squats between 0.5 s of standing and an immediate end', () => {
        const lifter = createLifter();
        const fromMs = lifter.getTimeMs() - 500;
        lifter.addSquats(2);
        expect(detectSets(lifter, { fromMs, toMs: lifter.getTimeMs() - 1000 }).repCounts).toEqual([
            2,
        ]);
    });

    it('keeps a single squat with no standing around it', () => {
        const lifter = createLifter();
        const fromMs = lifter.getTimeMs() - 100;
        lifter.addSquats(1);
        expect(detectSets(lifter, { fromMs, toMs: fromMs + 2100 }).sets).toMatchObject([
            { reps: [{ displacementM: matchWithin(0.4, 0.02) }] },
        ]);
    });

    it('keeps the pull of a light lifter who already grips the bar', () => {
        const lifter = createLifter(55);
        const fromMs = 1000 * lifter.addKeyframe(1.2, { heightM: -0.3 });
        lifter.addKeyframe(0.4);
        lifter.addKeyframe(0.8, { massKg: 130 });
        lifter.addKeyframe(1.6, { heightM: 0 });
        lifter.addKeyframe(1);
        expect(detectSets(lifter, { exercise: 'deadlift', fromMs }).repCounts).toEqual([1]);
    });

    it('omits a squat that is cut off during its ascent', () => {
        const lifter = createLifter();
        lifter.addSquats(3);
        expect(detectSets(lifter, { toMs: lifter.getTimeMs() - 1500 }).repCounts).toEqual([2]);
    });

    it('keeps a pull that is cut off during its lowering', () => {
        const lifter = createLifter();
        lifter.addPull(100);
        lifter.addKeyframe(1.2, { heightM: -0.32 });
        expect(detectSets(lifter, { toMs: lifter.getTimeMs() - 700 }).sets).toMatchObject([
            { reps: [{ displacementM: matchWithin(0.32, 0.005) }] },
        ]);
    });

    it.each([1.005, 0.995])('is measured when standing reads %f times the weight', (gain) => {
        const lifter = createLifter();
        const startMs = lifter.getTimeMs();
        lifter.addSquats(3);
        const { sets } = detectSets(lifter, { getGain: (timeMs) => (timeMs < startMs ? gain : 1) });
        expect(sets).toMatchObject([
            { reps: Array(3).fill({ displacementM: matchWithin(0.4, 0.02) }) },
        ]);
    });
});

describe('slow pulls', () => {
    const addSlowPulls = (lifter, repCount, { pullS, holdS, loweringS, velocityMps }) => {
        lifter.addKeyframe(1.2, { heightM: -0.28 });
        lifter.addKeyframe(2);
        lifter.addKeyframe(1, { massKg: 250 });
        for (let index = 0; index < repCount; index++) {
            lifter.addKeyframe(pullS, { heightM: 0 });
            lifter.addKeyframe(holdS);
            lifter.addKeyframe(loweringS, { heightM: -0.28, velocityMps });
            lifter.addKeyframe(0);
        }
        lifter.addKeyframe(0.3, { massKg: BODY_MASS_KG });
        lifter.addKeyframe(2);
    };

    it('include the first of a touch-and-go set', () => {
        const lifter = createLifter();
        addSlowPulls(lifter, 3, { pullS: 2.3, holdS: 1, loweringS: 1.3, velocityMps: 0 });
        expect(detectSets(lifter, { exercise: 'deadlift' }).repCounts).toEqual([3]);
    });

    it('end at lockout when a gradual lowering resembles a hold', () => {
        const lifter = createLifter();
        addSlowPulls(lifter, 1, { pullS: 1.5, holdS: 0.3, loweringS: 2.2, velocityMps: -0.2 });
        expect(detectSets(lifter, { exercise: 'deadlift' }).sets).toMatchObject([
            { reps: [{ displacementM: matchWithin(0.28, 0.02) }] },
        ]);
    });
});

describe('bodyMassKg', () => {
    it.each([
        ['is the mass before unracking', [80, 140], 80],
        ['is the mass after a carried bar was racked', [140, 80, 140], 80],
        ['is unknown after stepping on with the bar', [140], undefined],
        ['is unknown after a loss that is either a plate or a lean', [95, 80, 140], undefined],
    ])('%s', (_, [firstMassKg, ...massesKg], bodyMassKg) => {
        const lifter = createLifter(firstMassKg);
        for (const massKg of massesKg) {
            lifter.addKeyframe(0.5, { massKg });
            lifter.addKeyframe(4);
        }
        lifter.addSquats(3);
        expect(detectSets(lifter).sets).toMatchObject([
            { systemMassKg: 140, bodyMassKg: bodyMassKg && matchWithin(bodyMassKg, 0.3) },
        ]);
    });
});

describe('arbitrary motion', () => {
    const createRange = (min, max) =>
        fc.integer({ min: 0, max: 100 }).map((step) => min + ((max - min) * step) / 100);
    const keyframe = fc.tuple(
        createRange(0.1, 1.6),
        fc.oneof(
            fc.constant({}),
            fc.constant({ heightM: 0 }),
            fc.record({ heightM: createRange(-0.6, 0), oscillation: createRange(0, 0.15) }),
            fc.record({ massKg: fc.constantFrom(0, 65, 80, 80, 180, 180) }),
        ),
    );

    it('gives ordered events and ordered times', () => {
        const property = fc.property(
            fc.array(keyframe, { minLength: 20, maxLength: 40 }),
            fc.constantFrom('squat', 'deadlift'),
            (keyframes, exercise) => {
                const lifter = createLifter();
                for (const entry of keyframes) lifter.addKeyframe(...entry);
                const { sets, types } = detectSets(lifter, { exercise });
                expect(types.join('')).toMatch(
                    /^(setStarted(repCounted)*(setEnded|setCanceled))*$/,
                );
                for (const { startMs, reps, endMs, atMs } of sets) {
                    const repTimes = reps.flatMap((rep) => [
                        rep.startMs,
                        rep.bottomMs,
                        rep.bottomMs + 1,
                        rep.endMs,
                    ]);
                    const times = [0, startMs, ...repTimes, endMs, atMs];
                    expect(times).toEqual(times.toSorted((first, second) => first - second));
                }
            },
        );
        fc.assert(property, { seed: 1, numRuns: 150 });
    });
});
