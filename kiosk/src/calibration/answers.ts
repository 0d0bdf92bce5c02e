import { type MassRange, parseMass } from '@solemap/core';

const MASS_RANGE_KG: MassRange = { min: 2, max: 500 };
const KG_SUFFIX = /(kg|kilo|kilogram(me?)?)s?\.?\s*$/i;
const LB_SUFFIX = /(lb|pound)s?\.?\s*$/i;

const LENGTH_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)\s*(mm|cm|m|in|")?(?:ch|ches)?$/;
const MM_PER_UNIT: Record<string, number> = { mm: 1, cm: 10, m: 1000, in: 25.4, '"': 25.4 };

export interface LengthRange {
    min: number;
    max: number;
}

/** A number without a unit is in kg. */
export const parseMassKg = (text: string): number => {
    const [unit, suffix] = LB_SUFFIX.test(text)
        ? (['lb', LB_SUFFIX] as const)
        : (['kg', KG_SUFFIX] as const);
    const result = parseMass(text.replace(suffix, ''), unit, MASS_RANGE_KG);
    if ('kg' in result) return result.kg;
    throw new Error(
        result.error === 'outOfRange'
            ? `The weight must be ${MASS_RANGE_KG.min} to ${MASS_RANGE_KG.max} kg.`
            : 'Type a weight with at most two decimals, such as 20 kg or 45 lb.',
    );
};

/** A number without a unit is in mm. */
export const parseLengthMm = (text: string, { min, max }: LengthRange): number => {
    const [, digits, unit = 'mm'] = LENGTH_PATTERN.exec(text.trim().toLowerCase()) ?? [];
    if (!digits) throw new Error('Type a distance, such as 600 mm, 60 cm or 24 in.');
    const lengthMm = Math.round(Number(digits.replace(',', '.')) * MM_PER_UNIT[unit]);
    if (lengthMm >= min && lengthMm <= max) return lengthMm;
    throw new Error(`That is ${lengthMm} mm, but it must be ${min} to ${max} mm.`);
};

export const parsePlatformKind = (text: string): 'plates' | 'zones' => {
    if (/^\s*1\b|plate/i.test(text)) return 'plates';
    if (/^\s*2\b|zone/i.test(text)) return 'zones';
    throw new Error('Type 1 or 2.');
};
