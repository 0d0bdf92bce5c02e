import { expect, test } from 'vitest';

import { convertToKg } from '../units';
import { createNumberFormatters } from './number-formatters';
import { createTranslator } from './translator';

const kgFormatters = createNumberFormatters(createTranslator('en'), 'en-US', 'kg');
const lbFormatters = createNumberFormatters(createTranslator('en'), 'en-US', 'lb');

test('shows a mass as it was typed', () => {
    expect(lbFormatters.formatMass(convertToKg(225, 'lb'))).toBe('225.0\u00a0lb');
    expect(lbFormatters.formatMass(5 * convertToKg(225, 'lb'))).toBe('1,125.0\u00a0lb');
    expect(kgFormatters.formatMass(61.25)).toBe('61.25\u00a0kg');
    expect(createNumberFormatters(createTranslator('en'), 'de', 'kg').formatMass(1102.5)).toBe(
        '1.102,5\u00a0kg',
    );
});

test('shows a dash for a missing value, and never a negative zero', () => {
    expect([kgFormatters.formatPercent(null), kgFormatters.formatSeconds(null)]).toEqual([
        '–',
        '–',
    ]);
    expect(kgFormatters.formatNumber(-0.001, 2)).toBe('0.00');
});

test('signs a change unless it is zero', () => {
    expect(
        [3, -3, 0].map((value) => kgFormatters.formatChange(value, kgFormatters.formatNumber)),
    ).toEqual(['+3', '−3', '0']);
});
