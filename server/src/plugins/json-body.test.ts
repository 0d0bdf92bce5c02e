import { gzipSync } from 'node:zlib';

import { describe, expect, it } from 'vitest';

import { getOutcome, setUpServer } from '../../testing';

const GZIP = { 'content-encoding': 'gzip' };
const createBody = (byteCount) => Buffer.from('{"unit":"lb"}'.padEnd(byteCount));

describe('request bodies', () => {
    const startServer = setUpServer('in-memory');

    it.each([
        ['JSON of 16 KiB', createBody(16_384), {}, '200'],
        ['one byte more', createBody(16_385), {}, '413 payload_too_large'],
        ['gzip', gzipSync(createBody(100)), GZIP, '200'],
        [
            'gzip that inflates past the limit',
            gzipSync(createBody(16_385)),
            GZIP,
            '413 payload_too_large',
        ],
        ['truncated gzip', gzipSync(createBody(100)).subarray(0, 15), GZIP, '400 invalid_request'],
        [
            'an unknown encoding',
            createBody(100),
            { 'content-encoding': 'lzma' },
            '400 invalid_request',
        ],
        ['malformed JSON', Buffer.from('{"unit":'), {}, '400 invalid_request'],
        [
            'a form',
            Buffer.from('unit=lb'),
            { 'content-type': 'application/x-www-form-urlencoded' },
            '400 invalid_request',
        ],
    ])('answers %s', async (_, body, headers, expected) => {
        const { user } = await startServer();
        expect(await getOutcome(user.patch('/me', body, { headers }))).toBe(expected);
    });

    it('treats an empty body as none', async () => {
        const { kiosk } = await startServer();
        expect(await getOutcome(kiosk.post('/kiosk/nonces', Buffer.alloc(0)))).toBe('201');
    });
});
