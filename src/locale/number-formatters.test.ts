import { convertToKg } from '@solemap/core';

import { i18n } from './i18n';
import { createNumberFormatters } from './number-formatters';

const kilograms = createNumberFormatters(i18n.t, 'en-US', 'kg');
const pounds = createNumberFormatters(i18n.t, 'en-US', 'lb');

test('shows a mass as it was typed', () => {
    expect(pounds.formatMass(convertToKg(225, 'lb'))).toBe('225.0\u00a0lb');
    expect(pounds.formatMass(5 * convertToKg(225, 'lb'))).toBe('1,125.0\u00a0lb');
    expect(kilograms.formatMass(61.25)).toBe('61.25\u00a0kg');
    expect(createNumberFormatters(i18n.t, 'de', 'kg').formatMass(1102.5)).toBe('1.102,5\u00a0kg');
});

test('shows a dash for a missing value, and never a negative zero', () => {
    expect([kilograms.formatPercent(null), kilograms.formatSeconds(null)]).toEqual(['–', '–']);
    expect(kilograms.formatNumber(-0.001, 2)).toBe('0.00');
});

test('signs a change unless it is zero', () => {
    expect(
        [3, -3, 0].map((value) => kilograms.formatChange(value, kilograms.formatNumber)),
    ).toEqual(['+3', '−3', '0']);
});
