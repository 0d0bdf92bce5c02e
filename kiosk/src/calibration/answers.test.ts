import { describe, expect, it } from 'vitest';

import { parseLengthMm, parseMassKg, parsePlatformKind } from './answers';

describe('parseMassKg', () => {
    it.each([
        ['20', 20],
        [' 20,5 KG ', 20.5],
        ['20kg.', 20],
        ['20 Kilos', 20],
        ['45lbs', 20.41],
        ['45 Pounds', 20.41],
    ])('reads %j as %d kg', (text, expectedKg) => {
        expect(parseMassKg(text)).toBeCloseTo(expectedKg);
    });

    it.each([
        ['', 'such as 20 kg'],
        ['twenty', 'such as 20 kg'],
        ['3 stone', 'such as 20 kg'],
        ['0', '2 to 500 kg'],
        ['-20', '2 to 500 kg'],
        ['20000', '2 to 500 kg'],
    ])('rejects %j', (text, expectedMessage) => {
        expect(() => parseMassKg(text)).toThrow(expectedMessage);
    });
});

describe('parseLengthMm', () => {
    const range = { min: 100, max: 2000 };

    it.each(['610', ' 61 CM', '0,61m', '24 inches', '24"'])('reads %j as 610 mm', (text) => {
        expect(parseLengthMm(text, range)).toBe(610);
    });

    it('says how it read a number that is out of range', () => {
        expect(() => parseLengthMm('60', range)).toThrow(
            'That is 60 mm, but it must be 100 to 2000',
        );
    });
});

describe('parsePlatformKind', () => {
    it.each([
        [' 1', 'plates'],
        ['2 Plates', 'plates'],
        ['2.', 'zones'],
        ['ZONES', 'zones'],
    ])('reads %j as %s', (text, expectedKind) => {
        expect(parsePlatformKind(text)).toBe(expectedKind);
    });
});
