import {
    addAscent,
    addFailedAscent,
    enterPlatform,
    holdPosition,
    leavePlatform,
    type Lifter,
    type Range,
} from './activities';
import type { PhaseSpan, ScriptedSet } from './true-reps';

const DEFAULT_STYLE = {
    pullS: [1.1, 1.9] as Range,
    lockoutS: [0.5, 1.5] as Range,
    loweringS: [0.9, 1.6] as Range,
    /** The time with the hands on the bar before the first pull and before each tug. */
    setupS: [0.6, 1.5] as Range,
    /** The peak force of bar whip, as a fraction of the weight. */
    whip: [0, 0.04] as Range,
    tugCount: 0,
    landing: 'deadStop' as 'deadStop' | 'touchAndGo' | 'drop',
    isGrind: false,
    hasFailedRep: false,
};
type DeadliftStyle = typeof DEFAULT_STYLE;

/** Leans on the bar, which takes 10 to 20 kg off the plates. */
const gripBar = ({ body, random, bodyMassKg }: Lifter): number =>
    body.addKeyframe(random.drawUniform(0.5, 1), {
        massKg: bodyMassKg - random.drawUniform(10, 20),
    });

const tugBar = ({ body, random, bodyMassKg, loadKg }: Lifter): void => {
    const { massKg } = body.getKeyframe();
    const rampS = random.drawUniform(0.15, 0.25);
    body.addKeyframe(rampS, { massKg: bodyMassKg + Math.min(loadKg, random.drawUniform(20, 90)) });
    body.addKeyframe(rampS, { massKg });
};

const takeLoad = ({ body, random, bodyMassKg, loadKg }: Lifter): number =>
    body.addKeyframe(random.drawUniform(0.7, 2), { massKg: bodyMassKg + loadKg });

const dropBar = (lifter: Lifter): void => {
    lifter.body.addKeyframe(0.08, { massKg: lifter.bodyMassKg });
    holdPosition(lifter, 1, 2);
};

/** The floor stops the bar, so the velocity changes at touchdown without force on the plates. */
const lowerBar = (lifter: Lifter, durationS: number, heightM: number, rebound = 0): PhaseSpan => {
    const { body, random } = lifter;
    const startS = body.getKeyframe().timeS;
    const velocityMps = (heightM / durationS) * random.drawUniform(0, 1.3);
    body.addKeyframe(durationS, { heightM, velocityMps });
    return [startS, body.addKeyframe(0, { velocityMps: -rebound * velocityMps })];
};

export const performDeadlifts = (
    lifter: Lifter,
    overrides: Partial<DeadliftStyle> = {},
): ScriptedSet => {
    const { body, random, bodyMassKg, repCount } = lifter;
    const style = { ...DEFAULT_STYLE, ...overrides };
    const floorHeightM = -random.drawUniform(0.28, 0.38);
    const reachBar = (): void => {
        body.addKeyframe(random.drawUniform(1, 1.5), { heightM: floorHeightM });
        gripBar(lifter);
        holdPosition(lifter, ...style.setupS);
    };

    enterPlatform(lifter, bodyMassKg);
    holdPosition(lifter, 1.3, 1.8);
    reachBar();
    for (let index = 0; index < style.tugCount; index++) {
        tugBar(lifter);
        holdPosition(lifter, ...style.setupS);
    }
    takeLoad(lifter);

    let descent: PhaseSpan | undefined;
    const reps = Array.from({ length: repCount }, (_, index) => {
        const hasNextRep = index < repCount - 1;
        const ascent = addAscent(lifter, random.drawUniform(...style.pullS), style.isGrind, {
            oscillation: random.drawUniform(...style.whip),
        });
        const rep = { descent, ascent };
        holdPosition(lifter, ...style.lockoutS);
        const loweringS = random.drawUniform(...style.loweringS);
        if (style.landing === 'touchAndGo' && hasNextRep) {
            descent = lowerBar(lifter, loweringS, floorHeightM, random.drawUniform(0, 0.4));
            return rep;
        }
        if (style.landing === 'drop') {
            dropBar(lifter);
            if (hasNextRep) reachBar();
        } else {
            descent = lowerBar(lifter, loweringS, floorHeightM);
            gripBar(lifter);
            holdPosition(lifter, 0.1, 0.8);
        }
        if (hasNextRep) takeLoad(lifter);
        return rep;
    });

    if (style.hasFailedRep) {
        takeLoad(lifter);
        addFailedAscent(lifter);
        gripBar(lifter);
    }
    body.addKeyframe(0.3, { massKg: bodyMassKg });
    body.addKeyframe(random.drawUniform(0.9, 1.4), { heightM: 0 });
    holdPosition(lifter, 0.3, 0.8);
    return { reps, finishS: leavePlatform(lifter) };
};
