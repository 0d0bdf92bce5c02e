import type { Body } from './body';

const STEP_S = 0.005;
const BOUNDARY_SPEED_RATIO = 0.1;
const BOTTOM_RANGE_M = 0.02;

/** The start and end of a scripted phase, in seconds. */
export type PhaseSpan = [number, number];

export interface ScriptedRep {
    /** Absent in a pull that no lowering precedes. */
    descent?: PhaseSpan;
    ascent: PhaseSpan;
}

export interface ScriptedSet {
    reps: ScriptedRep[];
    /** When the bar is racked or, without a rack, the lifter has stepped off. */
    finishS: number;
}

/** A rep as motion capture would label it. */
export interface TrueRep {
    startMs: number;
    endMs: number;
    /** The time spent within 2 cm of the lowest point. */
    bottomRangeMs: [number, number];
    displacementM: number;
}

const listTimes = ([startS, endS]: PhaseSpan): number[] =>
    Array.from({ length: Math.floor((endS - startS) / STEP_S) }, (_, i) => startS + i * STEP_S);

const getBounds = (times: number[]): PhaseSpan => [times[0], times[times.length - 1]];

const findMovingSpan = (body: Body, span: PhaseSpan): PhaseSpan => {
    const getSpeed = (timeS: number): number =>
        Math.abs(body.getHeight(timeS + STEP_S) - body.getHeight(timeS));
    const times = listTimes(span);
    const threshold = BOUNDARY_SPEED_RATIO * Math.max(...times.map(getSpeed));
    return getBounds(times.filter((timeS) => getSpeed(timeS) >= threshold));
};

export const labelRep = (body: Body, rep: ScriptedRep, offsetMs: number): TrueRep => {
    const { ascent, descent = ascent } = rep;
    const convertTime = (timeS: number): number => Math.round(offsetMs + timeS * 1000);
    const bottomM = body.getHeight(ascent[0]);
    const [firstS, lastS] = getBounds(
        listTimes([descent[0], ascent[1]]).filter(
            (timeS) => body.getHeight(timeS) <= bottomM + BOTTOM_RANGE_M,
        ),
    );
    return {
        startMs: convertTime(findMovingSpan(body, descent)[0]),
        endMs: convertTime(findMovingSpan(body, ascent)[1]),
        bottomRangeMs: [convertTime(firstS), convertTime(lastS)],
        displacementM: body.getHeight(ascent[1]) - bottomM,
    };
};
