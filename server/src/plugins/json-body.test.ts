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
        ['GZIP', gzipSync(createBody(100)), { 'content-encoding': 'GZIP' }, '200'],
        ['x-gzip', gzipSync(createBody(100)), { 'content-encoding': 'x-gzip' }, '200'],
        ['a byte order mark', Buffer.from('\uFEFF{"unit":"lb"}'), {}, '200'],
        ['Latin-1', Buffer.from('{"displayName":"ü"}', 'latin1'), {}, '400 invalid_request'],
        ['an empty Content-Type', createBody(100), { 'content-type': '' }, '200'],
        ['an empty body', Buffer.alloc(0), {}, '200'],
        [
            'an empty body marked as gzip',
            Buffer.alloc(0),
            { ...GZIP, 'content-length': '0' },
            '200',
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
        const headers = { 'content-type': '' };
        expect(await getOutcome(kiosk.post('/kiosk/nonces', undefined, { headers }))).toBe('201');
    });

    it('names the required field that an empty body lacks', async () => {
        const { user } = await startServer();
        expect((await user.post('/pairings')).body.fields).toMatchObject([{ path: 'nonce' }]);
    });
});
