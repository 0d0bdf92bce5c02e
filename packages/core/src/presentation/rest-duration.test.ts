import { expect, test } from 'vitest';

import { formatRestDuration } from './rest-duration';

test.each([
    [-5000, '0:00'],
    [48_900, '0:48'],
    [605_000, '10:05'],
    [3_599_999, '59:59'],
    [3_600_000, null],
])('formats a rest of %d ms as %s', (restMs, expectedText) => {
    expect(formatRestDuration(restMs)).toBe(expectedText);
});
