import { GRAVITY_MPS2 } from '@solemap/kiosk/detection/trajectory';

import type { Random } from '../sets/random';
import { type Body, type Keyframe } from './body';
import type { PhaseSpan } from './true-reps';

/** The bounds of a uniform distribution. */
export type Range = [number, number];

export interface Lifter {
    body: Body;
    random: Random;
    bodyMassKg: number;
    loadKg: number;
    repCount: number;
}

export const holdPosition = ({ body, random }: Lifter, minS: number, maxS: number): number =>
    body.addKeyframe(random.drawUniform(minS, maxS));

export const takeSteps = ({ body, random }: Lifter, durationS: number): void => {
    const gait = { stepping: 1, oscillation: random.drawUniform(0.05, 0.12) };
    body.addKeyframe(0.4, gait);
    body.addKeyframe(durationS, gait);
    body.addKeyframe(0.4);
};

export const enterPlatform = ({ body, random }: Lifter, massKg: number): void => {
    body.addKeyframe(random.drawUniform(0.4, 0.8), { massKg, stepping: 1, oscillation: 0.06 });
    body.addKeyframe(0.5);
};

export const leavePlatform = ({ body, random }: Lifter): number =>
    body.addKeyframe(random.drawUniform(0.4, 0.8), { massKg: 0, stepping: 1 });

/** Rises to upright. A grind nearly stops at a sticking point about halfway. */
export const addAscent = (
    { body, random }: Lifter,
    durationS: number,
    isGrind: boolean,
    top: Partial<Keyframe>,
): PhaseSpan => {
    const { timeS, heightM } = body.getKeyframe();
    if (isGrind) {
        body.addKeyframe(durationS / 2, {
            heightM: heightM * random.drawUniform(0.42, 0.55),
            velocityMps: random.drawUniform(0.04, 0.1),
        });
    }
    return [timeS, body.addKeyframe(isGrind ? durationS / 2 : durationS, { heightM: 0, ...top })];
};

/** Rises a third of the way, stalls and sinks back. */
export const addFailedAscent = ({ body, random }: Lifter): void => {
    const { heightM } = body.getKeyframe();
    body.addKeyframe(random.drawUniform(0.8, 1.2), {
        heightM: heightM * random.drawUniform(0.6, 0.75),
    });
    body.addKeyframe(random.drawUniform(0.1, 0.8));
    body.addKeyframe(random.drawUniform(0.6, 1), { heightM });
};

export const performJump = ({ body, random }: Lifter): void => {
    const flightS = random.drawUniform(0.35, 0.66);
    const speedMps = (GRAVITY_MPS2 * flightS) / 2;
    const airborne = { heightM: 0.08, accelerationMps2: -GRAVITY_MPS2 };
    body.addKeyframe(random.drawUniform(0.55, 0.7), { heightM: -0.3, accelerationMps2: 8 });
    body.addKeyframe(0.7 / speedMps, { ...airborne, velocityMps: speedMps });
    body.addKeyframe(flightS, { ...airborne, velocityMps: -speedMps });
    body.addKeyframe(0.5 / speedMps, { heightM: -0.17, accelerationMps2: 4 });
    body.addKeyframe(0.6, { heightM: 0 });
};

/** Bends to one end of the bar, takes a plate, stands up with it, and bends to put it down. */
export const changePlate = (lifter: Lifter, sideLean: number): void => {
    const { body, random, bodyMassKg } = lifter;
    for (const massKg of [bodyMassKg + random.drawUniform(5, 25), bodyMassKg]) {
        const heightM = -random.drawUniform(0.2, 0.45);
        body.addKeyframe(random.drawUniform(0.9, 1.5), { heightM, sideLean });
        holdPosition(lifter, 0.3, 2);
        body.addKeyframe(random.drawUniform(0.3, 0.8), { massKg });
        holdPosition(lifter, 0.1, 2);
        body.addKeyframe(random.drawUniform(0.9, 1.5), { heightM: 0, sideLean: 0 });
        holdPosition(lifter, 0.5, 2);
    }
};
