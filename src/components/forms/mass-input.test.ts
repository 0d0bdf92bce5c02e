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

test('shows a stored mass rounded and keeps it exact', () => {
    expect(getMassInputDisplay({ kg: 80 }, 'lb', BODY_WEIGHT_RANGE_KG)).toBe(176.4);
    expect(resolveMassInput({ kg: 80 }, 'lb', BODY_WEIGHT_RANGE_KG)).toEqual({ kg: 80 });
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
