import type { Exercise } from '@solemap/core';

import {
    changePlate,
    enterPlatform,
    holdPosition,
    leavePlatform,
    type Lifter,
    performJump,
    takeSteps,
} from './activities';
import { performDeadlifts } from './deadlifts';
import { performSquats } from './squats';
import type { ScriptedSet } from './true-reps';

/** A script from stepping on to stepping off, with its default load and rep count. */
interface MovementScript {
    exercise: Exercise;
    loadKg: number;
    repCount: number;
    runScript: (lifter: Lifter) => ScriptedSet;
}

const defineSquats = (
    loadKg: number,
    repCount: number,
    style?: Parameters<typeof performSquats>[1],
): MovementScript => ({
    exercise: 'squat',
    loadKg,
    repCount,
    runScript: (lifter) => performSquats(lifter, style),
});

const defineDeadlifts = (
    loadKg: number,
    repCount: number,
    style?: Parameters<typeof performDeadlifts>[1],
): MovementScript => ({
    exercise: 'deadlift',
    loadKg,
    repCount,
    // With less than a bar nothing rests on the floor, and a hip hinge has a squat's forces.
    runScript: (lifter) =>
        lifter.loadKg < 20
            ? performSquats(lifter, { isBarCarriedOn: true })
            : performDeadlifts(lifter, style),
});

/** `performActivity` runs twice, and is no set. */
const defineActivity = (
    performActivity: (lifter: Lifter, side: number) => void,
): MovementScript => ({
    exercise: 'squat',
    loadKg: 0,
    repCount: 0,
    runScript: (lifter) => {
        enterPlatform(lifter, lifter.bodyMassKg);
        for (const side of [1, -1]) {
            holdPosition(lifter, 1, 3);
            performActivity(lifter, side);
        }
        holdPosition(lifter, 1, 2);
        return { reps: [], finishS: leavePlatform(lifter) };
    },
});

export const MOVEMENTS = {
    squat: defineSquats(80, 5),
    bodyWeightSquat: defineSquats(0, 5),
    carriedBarSquat: defineSquats(60, 5, { isBarCarriedOn: true }),
    continuousSquat: defineSquats(20, 8, {
        descentS: [0.7, 1.1],
        ascentS: [0.7, 1],
        restS: [0, 0],
        leadInS: [0.05, 0.3],
    }),
    pausedSquat: defineSquats(100, 3, { pauseS: [0.5, 2] }),
    heavySquat: defineSquats(227, 2, { whip: [0.09, 0.14], ascentS: [1.1, 1.7], restS: [1.5, 3] }),
    slowSquat: defineSquats(40, 3, {
        depthM: [0.4, 0.58],
        descentS: [2, 2.6],
        ascentS: [1.8, 2.4],
    }),
    tempoSquat: defineSquats(60, 3, { descentS: [4, 4.2] }),
    grindingSquat: defineSquats(180, 2, { ascentS: [2.2, 2.8], isGrind: true, whip: [0.03, 0.1] }),
    failedSquat: defineSquats(140, 2, { hasFailedRep: true }),
    breathingSquat: defineSquats(90, 20, { restS: [1.5, 8] }),
    deadlift: defineDeadlifts(120, 5),
    touchAndGoDeadlift: defineDeadlifts(100, 5, { landing: 'touchAndGo', lockoutS: [0.2, 0.8] }),
    droppedDeadlift: defineDeadlifts(140, 3, { landing: 'drop' }),
    tuggedDeadlift: defineDeadlifts(200, 1, { tugCount: 3, setupS: [0.5, 3] }),
    grindingDeadlift: defineDeadlifts(220, 1, { pullS: [2.2, 3], isGrind: true }),
    failedDeadlift: defineDeadlifts(180, 2, { hasFailedRep: true }),
    standing: defineActivity((lifter) => holdPosition(lifter, 10, 20)),
    stepping: defineActivity((lifter) => takeSteps(lifter, 4)),
    jumping: defineActivity(performJump),
    changingPlates: defineActivity((lifter, side) => changePlate(lifter, 0.3 * side)),
} satisfies Record<string, MovementScript>;

export type Movement = keyof typeof MOVEMENTS;
