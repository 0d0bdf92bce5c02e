import { convertToKg } from '@solemap/core';

interface Quantity {
    /** The unit of the result, and of a number that has none. */
    baseUnit: string;
    units: [pattern: RegExp, factor: number][];
    example: string;
}

export interface Range {
    min: number;
    max: number;
}

const MASS: Quantity = {
    baseUnit: 'kg',
    units: [
        [/^(kg|kilo|kilogram(me?)?)s?$/, 1],
        [/^(g|gram(me?)?s?)$/, 0.001],
        [/^(lb|pound)s?$/, convertToKg(1, 'lb')],
    ],
    example: '20 kg or 45 lb',
};

const LENGTH: Quantity = {
    baseUnit: 'mm',
    units: [
        [/^mm$/, 1],
        [/^cm$/, 10],
        [/^m$/, 1000],
        [/^(in|inch(es)?|")$/, 25.4],
    ],
    example: '600 mm, 60 cm or 24 in',
};

const MASS_RANGE_KG: Range = { min: 2, max: 500 };

const parseQuantity = (text: string, quantity: Quantity, { min, max }: Range): number => {
    const { baseUnit, units, example } = quantity;
    const normalizedText = text.normalize('NFKC').trim().toLowerCase();
    const [, digits, unit] = /^(\d+[.,]?\d*|[.,]\d+)\s*(\D*?)\.?$/.exec(normalizedText) ?? [];
    const [, factor] = units.find(([pattern]) => pattern.test(unit || baseUnit)) ?? [];
    if (!digits || !factor) throw new Error(`Type a number, such as ${example}.`);

    const value = Number((Number(digits.replace(',', '.')) * factor).toFixed(3));
    if (value >= min && value <= max) return value;
    throw new Error(`That is ${value} ${baseUnit}, but it must be ${min} to ${max} ${baseUnit}.`);
};

export const parseMassKg = (text: string): number => parseQuantity(text, MASS, MASS_RANGE_KG);

export const parseLengthMm = (text: string, rangeMm: Range): number =>
    parseQuantity(text, LENGTH, rangeMm);

export const parsePlatformKind = (text: string): 'plates' | 'zones' => {
    if (/^\s*1\b|plate/i.test(text)) return 'plates';
    if (/^\s*2\b|zone/i.test(text)) return 'zones';
    throw new Error('Type 1 or 2.');
};
