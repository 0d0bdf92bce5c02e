import fc from 'fast-check';
import { expect, it } from 'vitest';

import { BODY_WEIGHT_RANGE_KG, LOAD_RANGE_KG, UNITS } from '../contract';
import { PROPERTY_OPTIONS } from '../testing/frames';
import { roundMassForDisplay } from './mass';
import { parseMass } from './parse-mass';

it.each([
    '62,5',
    ' 62.5 ',
    '62.50',
    '062.5',
    '62, 5',
    '62.5 KG',
    '+62.5',
    '６２．５',
    '\u00a062,5',
])('reads "%s" as 62.5', (text) => {
    expect(parseMass(text, 'kg', LOAD_RANGE_KG)).toEqual({ kg: 62.5 });
});

it.each([
    ['0', 0],
    ['-0', 0],
    ['62.', 62],
    [',5', 0.5],
    ['0,125', 0.125],
])('reads "%s" as %d', (text, kg) => {
    expect(parseMass(text, 'kg', LOAD_RANGE_KG)).toEqual({ kg });
});

it.each([
    ['  ', 'empty'],
    ['1,000', 'ambiguous'],
    ['1.000', 'ambiguous'],
    ['.', 'notANumber'],
    ['kg', 'notANumber'],
    ['6 2', 'notANumber'],
    ['1e2', 'notANumber'],
    ['0x10', 'notANumber'],
    ['1.2.3', 'notANumber'],
    ['135 lb', 'notANumber'],
    ['-5', 'outOfRange'],
    ['500.01', 'outOfRange'],
    ['1 000', 'outOfRange'],
])('refuses "%s" kilograms as %s', (text, error) => {
    expect(parseMass(text, 'kg', LOAD_RANGE_KG)).toEqual({ error });
});

it.each([
    ['66.1', BODY_WEIGHT_RANGE_KG, { kg: 30 }],
    ['551.2', BODY_WEIGHT_RANGE_KG, { kg: 250 }],
    ['1,102.3', LOAD_RANGE_KG, { kg: 500 }],
    ['1.102,3', LOAD_RANGE_KG, { kg: 500 }],
    ['66', BODY_WEIGHT_RANGE_KG, { error: 'outOfRange' }],
    ['1102.4', LOAD_RANGE_KG, { error: 'outOfRange' }],
])('reads %s lb within %o as %o', (text, rangeKg, expected) => {
    expect(parseMass(text, 'lb', rangeKg)).toEqual(expected);
});

it('reads any displayed load back as displayed, with either decimal separator', () => {
    fc.assert(
        fc.property(
            fc.nat(500_000),
            fc.constantFrom(...UNITS),
            fc.constantFrom('.', ','),
            (grams, unit, separator) => {
                const displayedValue = roundMassForDisplay(grams / 1000, unit);
                const result = parseMass(
                    String(displayedValue).replace('.', separator),
                    unit,
                    LOAD_RANGE_KG,
                );
                expect('kg' in result && roundMassForDisplay(result.kg, unit)).toBe(displayedValue);
            },
        ),
        PROPERTY_OPTIONS,
    );
});

it('gives an error or a mass in range for any text', () => {
    fc.assert(
        fc.property(fc.string({ unit: fc.constantFrom(...'0159.,- e') }), (text) => {
            const result = parseMass(text, 'lb', LOAD_RANGE_KG);
            return 'error' in result || (result.kg >= 0 && result.kg <= 500);
        }),
        { ...PROPERTY_OPTIONS, numRuns: 2000 },
    );
});
