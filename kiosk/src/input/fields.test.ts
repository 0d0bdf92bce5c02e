import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseNumber, scanPlainNumbers, splitFields } from './fields';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

const parseFields = (line) => splitFields(line, ';').map(parseNumber);

describe('scanPlainNumbers', () => {
    it('reads decimal numbers exactly as the general parser does', () => {
        const fieldArbitrary = fc.stringMatching(
            /^(-?\d{1,9}([.,]\d{1,6})?|"-?\d{1,9}([.,]\d{1,6})?")$/,
        );
        fc.assert(
            fc.property(fc.array(fieldArbitrary, { minLength: 1 }), (fields) => {
                const line = fields.join(';');
                expect(scanPlainNumbers(line, ';')).toEqual(parseFields(line));
            }),
            PROPERTY_OPTIONS,
        );
    });

    it.each([
        '1;;2',
        '-',
        '.',
        '1.2.3',
        '1-2',
        '1e3',
        '1,',
        '"1',
        '"1"2',
        '"1;2"',
        '0.1234567890123456',
    ])('leaves %j to the general parser', (line) => expect(scanPlainNumbers(line, ';')).toBeNull());
});
