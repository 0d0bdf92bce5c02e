import { BODY_WEIGHT_RANGE_KG, LOAD_RANGE_KG } from '@solemap/core';

import { getMassInputDisplay, resolveMassInput } from './mass-input';

test.each([
    ['62,5', { kg: 62.5 }],
    [' 62.5 ', { kg: 62.5 }],
    ['62.50', { kg: 62.5 }],
    ['1,000', { error: 'ambiguous' }],
])('reads %j as %j and shows it as typed', (text, expectedMass) => {
    const input = { text, unit: 'kg' } as const;
    expect(resolveMassInput(input, 'kg', LOAD_RANGE_KG)).toEqual(expectedMass);
    expect(getMassInputDisplay(input, 'kg', LOAD_RANGE_KG)).toBe(text);
});

test('keeps a stored mass exact through ten confirmations in the other unit', () => {
    let input = { kg: 80 };
    for (let index = 0; index < 10; index++) {
        expect(getMassInputDisplay(input, 'lb', BODY_WEIGHT_RANGE_KG)).toBe(176.4);
        input = resolveMassInput(input, 'lb', BODY_WEIGHT_RANGE_KG) as typeof input;
    }
    expect(input).toEqual({ kg: 80 });
});

test('converts a valid typed mass when the unit is switched', () => {
    const input = { text: '61.25', unit: 'kg' } as const;
    expect(getMassInputDisplay(input, 'lb', LOAD_RANGE_KG)).toBe(135);
    expect(resolveMassInput(input, 'lb', LOAD_RANGE_KG)).toEqual({ kg: 61.25 });
});

test('reads text that was out of range in the unit that it is now shown with', () => {
    const input = { text: '1102.3', unit: 'kg' } as const;
    expect(getMassInputDisplay(input, 'lb', LOAD_RANGE_KG)).toBe(1102.3);
    expect(resolveMassInput(input, 'lb', LOAD_RANGE_KG)).toEqual({ kg: 500 });
});
