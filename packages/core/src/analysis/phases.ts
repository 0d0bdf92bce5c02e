import type { RepSpan } from '../contract';
import type { TimeSpan } from '../frames/frame-ranges';

export const PHASES = ['descent', 'ascent'] as const;
export type Phase = (typeof PHASES)[number];

/** Returns `null` for a phase of no length, such as the descent of a pull from the floor. */
export const getPhaseSpan = ({ startT, bottomT, endT }: RepSpan, phase: Phase): TimeSpan | null => {
    const span = phase === 'descent' ? { startT, endT: bottomT } : { startT: bottomT, endT };
    return span.startT === span.endT ? null : span;
};
