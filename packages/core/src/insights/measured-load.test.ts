import { expect, it } from 'vitest';

import { convertToKg } from '../units/mass';
import { findSuggestedLoadKg } from './measured-load';

it.each([
    [60, null, 'kg', null],
    [60, 65, 'kg', null],
    [60, 65.1, 'kg', 65],
    [60, 80.9, 'kg', 80],
    [60, 101.5, 'lb', convertToKg(225, 'lb')],
    [60, -3, 'kg', 0],
    [0, -8, 'kg', null],
    [60, 620, 'kg', 500],
] as const)(
    'for %s kg weighed as %s kg in %s, suggests %s',
    (loadKg, measuredLoadKg, unit, expectedKg) => {
        expect(findSuggestedLoadKg({ loadKg, measuredLoadKg }, unit)).toBe(expectedKg);
    },
);
