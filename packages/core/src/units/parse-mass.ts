import type { Unit } from '../contract';
import { convertToKg, roundMassForDisplay } from './mass';

export type MassError = 'empty' | 'notANumber' | 'ambiguous' | 'outOfRange';
export type ParsedMass = { kg: number } | { error: MassError };

export interface MassRange {
    min: number;
    max: number;
}

const UNIT_SUFFIXES: Record<Unit, RegExp> = { kg: / ?kgs?$/, lb: / ?lbs?$/ };
/** "1,000" and "1.000" are each 1 in some locales and 1000 in others. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const PLAIN_NUMBER = /^(?:\d+(?:[.,]\d*)?|[.,]\d+)$/;
/** Captures the group separator, which must differ from the decimal separator. */
const GROUPED_NUMBER = /^[1-9]\d{0,2}([., '’])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d*)?$/;

const parseUnsignedNumber = (text: string): number | null => {
    if (PLAIN_NUMBER.test(text)) return Number(text.replace(',', '.'));
    const groupSeparator = GROUPED_NUMBER.exec(text)?.[1];
    return groupSeparator ? parseUnsignedNumber(text.split(groupSeparator).join('')) : null;
};

/** Reads a mass typed in `unit` with either decimal separator, and returns unrounded kilograms. */
export const parseMass = (text: string, unit: Unit, rangeKg: MassRange): ParsedMass => {
    const normalizedText = text.normalize('NFKC').trim().toLowerCase().replace(/\s+/g, ' ');
    if (normalizedText === '') return { error: 'empty' };

    const signedText = normalizedText.replace(UNIT_SUFFIXES[unit], '').replace(/ ?([.,]) ?/g, '$1');
    const unsignedText = signedText.replace(/^[-−+] ?/, '');
    if (AMBIGUOUS_NUMBER.test(unsignedText)) return { error: 'ambiguous' };
    const value = parseUnsignedNumber(unsignedText);
    if (value === null) return { error: 'notANumber' };
    if (value > 0 && /^[-−]/.test(signedText)) return { error: 'outOfRange' };

    // A limit as displayed in pounds stands for the limit itself, whichever side it rounds to.
    const limitKg = [rangeKg.min, rangeKg.max].find(
        (kg) => roundMassForDisplay(kg, unit) === value,
    );
    const kg = limitKg ?? convertToKg(value, unit);
    return kg >= rangeKg.min && kg <= rangeKg.max ? { kg } : { error: 'outOfRange' };
};
