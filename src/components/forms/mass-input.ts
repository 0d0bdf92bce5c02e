import {
    type MassRange,
    type ParsedMass,
    parseMass,
    roundMassForDisplay,
    type Unit,
} from '@solemap/core';

/**
 * The value of a mass field: a stored mass that the user has not edited, or typed text with the
 * unit that it was typed in. Keeping the former as it is means that confirming a form unchanged
 * never alters a stored value, whichever unit showed it.
 */
export type MassInput = { kg: number | null } | { text: string; unit: Unit };

/** Text that was valid in the unit it was typed in keeps its mass after a switch of unit. */
export const resolveMassInput = (input: MassInput, unit: Unit, rangeKg: MassRange): ParsedMass => {
    if ('kg' in input) return input.kg === null ? { error: 'empty' } : { kg: input.kg };
    const typedMass = parseMass(input.text, input.unit, rangeKg);
    return 'kg' in typedMass ? typedMass : parseMass(input.text, unit, rangeKg);
};

/** The mass in `unit`, or the typed text if it is invalid or was typed in `unit`. */
export const getMassInputDisplay = (
    input: MassInput,
    unit: Unit,
    rangeKg: MassRange,
): number | string => {
    const mass = resolveMassInput(input, unit, rangeKg);
    if ('text' in input && (input.unit === unit || 'error' in mass)) return input.text;
    return 'kg' in mass ? roundMassForDisplay(mass.kg, unit) : '';
};
