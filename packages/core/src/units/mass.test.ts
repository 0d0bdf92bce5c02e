import { describe, expect, it } from 'vitest';

import { getSetVolumeKg } from '../history/totals';
import { convertToKg, roundMassForDisplay, stepLoad } from './mass';

describe('roundMassForDisplay', () => {
    it('reads back what was typed', () => {
        expect(roundMassForDisplay(convertToKg(225, 'lb'), 'lb')).toBe(225);
        expect(roundMassForDisplay(61.25, 'kg')).toBe(61.25);
    });

    it('rounds after summing', () => {
        const volumeKg = getSetVolumeKg({ loadKg: convertToKg(225, 'lb'), reps: 5 });
        expect(roundMassForDisplay(volumeKg, 'lb')).toBe(1125);
    });

    it('rounds a half up despite floating-point error', () => {
        expect(roundMassForDisplay(1.005, 'kg')).toBe(1.01);
    });
});

describe('stepLoad', () => {
    it.each([
        [40, 'kg', 1, 42.5],
        [61.25, 'kg', -1, 58.75],
        [1, 'kg', -1, 0],
        [499, 'kg', 1, 500],
        [60, 'lb', 1, 135],
        [60, 'lb', -1, 130],
        [convertToKg(225, 'lb'), 'kg', 1, 102.5],
        [500, 'lb', -1, 1100],
    ] as const)('steps %d kg in %s by %d to %d', (kg, unit, direction, expected) => {
        expect(roundMassForDisplay(stepLoad(kg, unit, direction), unit)).toBe(expected);
    });

    it('accumulates no error over 200 steps in pounds', () => {
        let kg = 0;
        for (let stepCount = 0; stepCount < 200; stepCount++) kg = stepLoad(kg, 'lb', 1);
        expect(kg).toBe(convertToKg(1000, 'lb'));
    });
});
