import { expect, it } from 'vitest';

import { instantInputSchema } from './instant';

it.each([
    ['2026-03-02T10:00:20.123456Z', '2026-03-02T10:00:20.123Z'],
    ['2026-03-02T10:00:20+05:30', '2026-03-02T04:30:20.000Z'],
    ['2026-03-02T10:00:20-0330', '2026-03-02T13:30:20.000Z'],
    ['2026-03-02T10:00:20+09', '2026-03-02T01:00:20.000Z'],
    ['2026-03-02T10:00Z', '2026-03-02T10:00:00.000Z'],
    ['2026-03-02T10:00:20 01:00', '2026-03-02T09:00:20.000Z'],
    ['2026-03-02 10:00:20+01:00', '2026-03-02T09:00:20.000Z'],
    ['2026-03-02T10:00:20,5+00:00', '2026-03-02T10:00:20.500Z'],
    ['2026-03-02t10:00:20z', '2026-03-02T10:00:20.000Z'],
])('reads %s as %s', (text, expected) => {
    expect(new Date(instantInputSchema.parse(text)).toISOString()).toBe(expected);
});

it.each([
    '',
    '2026-03-02',
    '2026-03-02T10:00:20',
    '2026-03-02 10:00:20',
    '2026-03-02T10:00:20+25',
    '2026-02-30T10:00Z',
])('refuses %j with one message that has an example', (text) => {
    expect(instantInputSchema.safeParse(text).error?.issues).toMatchObject([
        { message: expect.stringContaining('such as 2026-') },
    ]);
});
