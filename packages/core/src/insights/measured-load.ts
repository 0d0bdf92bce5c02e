import { LOAD_RANGE_KG, type SessionSet, type Unit } from '../contract';
import { clampValue } from '../statistics';
import { roundToLoadStep } from '../units/mass';

const MAX_LOAD_DIFFERENCE_KG = 5;

/**
 * Returns the weighed load, rounded to a step of `unit`, if it is more than
 * `MAX_LOAD_DIFFERENCE_KG` from the entered one.
 */
export const findSuggestedLoadKg = (
    { loadKg, measuredLoadKg }: Pick<SessionSet, 'loadKg' | 'measuredLoadKg'>,
    unit: Unit,
): number | null => {
    if (measuredLoadKg === null) return null;
    const clampLoad = (kg: number): number => clampValue(kg, LOAD_RANGE_KG.min, LOAD_RANGE_KG.max);
    if (Math.abs(clampLoad(measuredLoadKg) - loadKg) <= MAX_LOAD_DIFFERENCE_KG) return null;

    return clampLoad(roundToLoadStep(measuredLoadKg, unit));
};
