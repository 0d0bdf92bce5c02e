import { GRAVITY_MPS2 } from '@solemap/kiosk/detection/trajectory';

import type { Random } from '../sets/random';

/** The state of the center of gravity of whatever the plates support. */
export interface Keyframe {
    timeS: number;
    /** 0 is upright. */
    heightM: number;
    velocityMps: number;
    accelerationMps2: number;
    /** Excludes whatever rests on the floor or the rack. */
    massKg: number;
    /** The amplitude of bar whip or gait, as a fraction of the weight. */
    oscillation: number;
    /** 1 while the weight alternates fully between the feet. */
    stepping: number;
    /** Added to the left foot's share. */
    sideLean: number;
}

export interface Body {
    getKeyframe: () => Keyframe;
    /** Appends a keyframe and returns its time. Height, mass and lean persist; the rest reset to 0. */
    addKeyframe: (durationS: number, changes?: Partial<Keyframe>) => number;
    /** Excludes the oscillation. */
    getHeight: (timeS: number) => number;
    getState: (timeS: number) => { forceN: number; leftShareOffset: number };
}

const AT_REST = { velocityMps: 0, accelerationMps2: 0, oscillation: 0, stepping: 0 };
const DIFFERENCE_STEP_S = 0.001;

const easeQuintic = (u: number): number => u ** 3 * (10 - 15 * u + 6 * u * u);

/** Quintic Hermite interpolation, which is the minimum-jerk path between the keyframes. */
const interpolateHeight = (from: Keyframe, to: Keyframe, timeS: number): number => {
    const durationS = to.timeS - from.timeS;
    const u = (timeS - from.timeS) / durationS;
    const w = 1 - u;
    const velocityTerm =
        from.velocityMps * u * w ** 3 * (1 + 3 * u) - to.velocityMps * w * u ** 3 * (1 + 3 * w);
    const accelerationTerm =
        (from.accelerationMps2 * u * u * w ** 3 + to.accelerationMps2 * w * w * u ** 3) / 2;
    return (
        from.heightM +
        (to.heightM - from.heightM) * easeQuintic(u) +
        durationS * (velocityTerm + durationS * accelerationTerm)
    );
};

/** A point mass that follows keyframes. Its force on the plates is `mass × (g + acceleration)`. */
export const createBody = (random: Random): Body => {
    const keyframes: Keyframe[] = [{ ...AT_REST, timeS: 0, heightM: 0, massKg: 0, sideLean: 0 }];
    const radiansPerS = 2 * Math.PI * random.drawUniform(1.8, 2.3);
    let cursor = 0;

    const getKeyframe = (): Keyframe => keyframes[keyframes.length - 1];

    const findSegment = (timeS: number): [Keyframe, Keyframe] => {
        while (cursor > 0 && keyframes[cursor].timeS > timeS) cursor--;
        while (cursor < keyframes.length - 2 && keyframes[cursor + 1].timeS <= timeS) cursor++;
        return [keyframes[cursor], keyframes[cursor + 1]];
    };

    return {
        getKeyframe,
        addKeyframe: (durationS, changes) => {
            const timeS = getKeyframe().timeS + durationS;
            keyframes.push({ ...getKeyframe(), ...AT_REST, ...changes, timeS });
            return timeS;
        },
        getHeight: (timeS) => interpolateHeight(...findSegment(timeS), timeS),
        getState: (timeS) => {
            const [from, to] = findSegment(timeS);
            const interpolateField = (field: keyof Keyframe, atS = timeS): number =>
                from[field] +
                (to[field] - from[field]) *
                    easeQuintic((atS - from.timeS) / (to.timeS - from.timeS));
            const getPosition = (atS: number): number =>
                interpolateHeight(from, to, atS) +
                (interpolateField('oscillation', atS) *
                    GRAVITY_MPS2 *
                    Math.sin(radiansPerS * atS)) /
                    radiansPerS ** 2;
            const accelerationMps2 =
                (getPosition(timeS + DIFFERENCE_STEP_S) -
                    2 * getPosition(timeS) +
                    getPosition(timeS - DIFFERENCE_STEP_S)) /
                DIFFERENCE_STEP_S ** 2;
            return {
                forceN: Math.max(0, interpolateField('massKg') * (GRAVITY_MPS2 + accelerationMps2)),
                leftShareOffset:
                    interpolateField('sideLean') +
                    0.6 * interpolateField('stepping') * Math.sin((radiansPerS * timeS) / 2),
            };
        },
    };
};
