import { describe, expect, it } from 'vitest';

import { displayNameSchema, emailSchema } from './accounts';

describe('emailSchema', () => {
    it.each([
        "first.o'last+gym@mail.example.com",
        'r&d@example.com',
        'a=b%c~d@example.com',
        'a@example.xn--3e0b707e',
        'a@müller.example',
        'jürgen@example.com',
        '리프터@예시.한국',
    ])('accepts %s', (email) => {
        expect(emailSchema.parse(email)).toBe(email);
    });

    it('gives a decomposed, uppercase letter its composed, lowercase form', () => {
        expect(emailSchema.parse('JU\u0308RGEN@example.com')).toBe('j\u00fcrgen@example.com');
    });

    it.each([
        'a@example',
        'a@example.c',
        'a@example..com',
        'a@-example.com',
        'a@192.0.2.10',
        'a..b@example.com',
        'a b@example.com',
        'a\u00a0b@example.com',
        'a\u200b@example.com',
        'a,b@example.com',
        '<a@example.com>',
        'a@b@example.com',
    ])('refuses %j', (email) => {
        expect(emailSchema.safeParse(email).success).toBe(false);
    });
});

describe('displayNameSchema', () => {
    it('counts the length after trimming', () => {
        const name = 'x'.repeat(100);
        expect(displayNameSchema.parse(` ${name} `)).toBe(name);
        expect(displayNameSchema.safeParse(`${name}x`).success).toBe(false);
    });

    it.each(['a\ud83c', '\udfcb\ud83c'])('refuses the lone surrogate in %j', (name) => {
        expect(displayNameSchema.safeParse(name).error?.issues).toMatchObject([
            { message: 'Must not contain a lone surrogate' },
        ]);
    });

    it('keeps a surrogate pair', () => {
        expect(displayNameSchema.parse('a\ud83c\udfcb')).toBe('a🏋');
    });
});
