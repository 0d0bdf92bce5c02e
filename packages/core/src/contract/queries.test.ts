import { expect, it } from 'vitest';

import { sessionRangeQuerySchema, setListQuerySchema, setQuerySchema } from './queries';

it('treats an empty query parameter as missing', () => {
    expect(setListQuerySchema.parse({ limit: '', exercise: '' })).toEqual({ limit: 5 });
    expect(setQuerySchema.parse({ frames: '' })).toEqual({ frames: 'true' });
});

it('accepts range bounds whose offsets have no colon or no minutes', () => {
    expect(
        sessionRangeQuerySchema.parse({ from: '2026-03-01T00:00+0100', to: '2026-04-01T00:00+02' }),
    ).toEqual({ from: '2026-03-01T00:00:00+01:00', to: '2026-04-01T00:00:00+02:00' });
});
