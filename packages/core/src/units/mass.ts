import { LOAD_RANGE_KG, type Unit } from '../contract';
import { clampValue } from '../statistics';

const UNITS_PER_KG: Record<Unit, number> = { kg: 1, lb: 2.20462 };
export const MASS_DECIMALS: Record<Unit, number> = { kg: 2, lb: 1 };
export const LOAD_STEPS: Record<Unit, number> = { kg: 2.5, lb: 5 };

/** Exceeds the floating-point error of a conversion to kilograms and back. */
const CONVERSION_TOLERANCE = 1e-8;

export const convertFromKg = (kg: number, unit: Unit): number => kg * UNITS_PER_KG[unit];

export const convertToKg = (value: number, unit: Unit): number => value / UNITS_PER_KG[unit];

/** Returns `kg` in `unit`, rounded to `MASS_DECIMALS`. Sum first, and never store the result. */
export const roundMassForDisplay = (kg: number, unit: Unit): number => {
    const factor = 10 ** MASS_DECIMALS[unit];
    return Math.round((convertFromKg(kg, unit) + CONVERSION_TOLERANCE) * factor) / factor;
};

/** Returns, in kilograms, the multiple of `unit`'s load step that is nearest to `kg`. */
export const roundToLoadStep = (kg: number, unit: Unit): number =>
    convertToKg(Math.round(convertFromKg(kg, unit) / LOAD_STEPS[unit]) * LOAD_STEPS[unit], unit);

/**
 * Adds or removes one pair of small plates and returns kilograms. A load that was entered in the
 * other unit moves to the next multiple of the step instead: 60 kg (132.28 lb) goes up to 135 lb.
 */
export const stepLoad = (kg: number, unit: Unit, direction: 1 | -1): number => {
    const step = LOAD_STEPS[unit];
    const value = roundMassForDisplay(kg, unit);
    const isExact = Math.abs(value - convertFromKg(kg, unit)) < CONVERSION_TOLERANCE;
    const roundStepCount = direction === 1 ? Math.floor : Math.ceil;
    const baseValue = isExact ? value : roundStepCount(value / step) * step;
    const nextKg = convertToKg(baseValue + direction * step, unit);
    return clampValue(nextKg, LOAD_RANGE_KG.min, LOAD_RANGE_KG.max);
};

/** Loads with equal keys count as one load: 60 kg and the 132.3 lb that it is displayed as. */
export const getLoadKey = (kg: number): number => roundMassForDisplay(kg, 'lb');
