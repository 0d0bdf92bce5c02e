import {
    addAscent,
    addFailedAscent,
    enterPlatform,
    holdPosition,
    leavePlatform,
    type Lifter,
    type Range,
    takeSteps,
} from './activities';
import type { PhaseSpan, ScriptedRep, ScriptedSet } from './true-reps';

const DEFAULT_STYLE = {
    depthM: [0.32, 0.46] as Range,
    descentS: [1, 1.5] as Range,
    pauseS: [0, 0] as Range,
    ascentS: [0.9, 1.3] as Range,
    /** The time upright after each rep. */
    restS: [0.5, 1.3] as Range,
    /** The time between the last step and the first descent. */
    leadInS: [0.8, 1.6] as Range,
    /** The peak force of bar whip, as a fraction of the weight. */
    whip: [0, 0] as Range,
    isGrind: false,
    isBarCarriedOn: false,
    hasFailedRep: false,
};
type SquatStyle = typeof DEFAULT_STYLE;

/** How much longer the last ascent takes than the first. */
const FATIGUE_RATIO = 0.2;

const unrackBar = (lifter: Lifter, hookHeightM: number): void => {
    const { body, random, bodyMassKg, loadKg } = lifter;
    holdPosition(lifter, 1.3, 1.8);
    body.addKeyframe(0.7, { heightM: hookHeightM });
    body.addKeyframe(random.drawUniform(0.4, 1), { massKg: bodyMassKg + loadKg });
    body.addKeyframe(random.drawUniform(0.5, 0.8), { heightM: 0 });
    takeSteps(lifter, random.drawUniform(0.5, 1.2));
};

/** Transfers the bar to hooks or safety arms, and returns the time at which that is complete. */
const releaseBar = ({ body, random, bodyMassKg }: Lifter): number => {
    const timeS = body.addKeyframe(random.drawUniform(0.3, 0.7), { massKg: bodyMassKg });
    body.addKeyframe(0.5);
    body.addKeyframe(1, { heightM: 0 });
    return timeS;
};

const addReps = (lifter: Lifter, style: SquatStyle): ScriptedRep[] => {
    const { body, random, repCount } = lifter;
    const meanDepthM = random.drawUniform(...style.depthM);
    const oscillation = random.drawUniform(...style.whip);
    body.addKeyframe(random.drawUniform(...style.leadInS), { oscillation });

    return Array.from({ length: repCount }, (_, index) => {
        const depthM = meanDepthM + random.drawUniform(-0.015, 0.015);
        const descentS = random.drawUniform(...style.descentS);
        const pauseS = random.drawUniform(...style.pauseS);
        const ascentS =
            random.drawUniform(...style.ascentS) * (1 + (FATIGUE_RATIO * index) / repCount);
        const restS = random.drawUniform(...style.restS);
        // A reversal without a pause has the peak acceleration of harmonic motion.
        const reversalMps2 = (depthM / 2) * (Math.PI / Math.max(descentS, ascentS)) ** 2;
        const descent: PhaseSpan = [
            body.getKeyframe().timeS,
            body.addKeyframe(descentS, {
                heightM: -depthM,
                accelerationMps2: pauseS > 0 ? 0 : reversalMps2,
            }),
        ];
        if (pauseS > 0) body.addKeyframe(pauseS);
        const ascent = addAscent(lifter, ascentS, style.isGrind, {
            accelerationMps2: restS > 0 || index === repCount - 1 ? 0 : -reversalMps2,
            oscillation,
        });
        if (restS > 0) body.addKeyframe(restS, { oscillation: oscillation / 3 });
        return { descent, ascent };
    });
};

export const performSquats = (lifter: Lifter, overrides: Partial<SquatStyle> = {}): ScriptedSet => {
    const { body, random, bodyMassKg, loadKg } = lifter;
    const style = { ...DEFAULT_STYLE, ...overrides };
    const hasRack = loadKg > 0 && !style.isBarCarriedOn;
    const hookHeightM = -random.drawUniform(0.04, 0.08);

    enterPlatform(lifter, hasRack ? bodyMassKg : bodyMassKg + loadKg);
    if (hasRack) unrackBar(lifter, hookHeightM);
    const reps = addReps(lifter, style);
    holdPosition(lifter, 0.3, 0.6);
    if (!hasRack) return { reps, finishS: leavePlatform(lifter) };

    if (style.hasFailedRep) {
        body.addKeyframe(1.4, { heightM: -random.drawUniform(...style.depthM) });
        addFailedAscent(lifter);
    } else {
        takeSteps(lifter, random.drawUniform(0.3, 1));
        body.addKeyframe(0.5, { heightM: hookHeightM });
    }
    const finishS = releaseBar(lifter);
    leavePlatform(lifter);
    return { reps, finishS };
};
