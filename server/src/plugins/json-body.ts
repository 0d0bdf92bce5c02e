import type { FastifyInstance } from 'fastify';

import { ApiError } from '../api-error';

/** The largest valid set has about 420,000. 16 MiB of `{},` would parse to 350 MB of heap. */
const MAX_JSON_DELIMITER_COUNT = 1_000_000;
const [COMMA, LEFT_BRACE, LEFT_BRACKET] = Buffer.from(',{[');
/** Drops a byte order mark, and throws where `Buffer.toString` would substitute U+FFFD. */
const utf8Decoder = new TextDecoder('utf-8', { fatal: true });

const hasTooManyDelimiters = (body: Buffer): boolean => {
    if (body.length <= MAX_JSON_DELIMITER_COUNT) return false;
    let delimiterCount = 0;
    for (let index = 0; index < body.length; index++) {
        const byte = body[index];
        if (byte === COMMA || byte === LEFT_BRACE || byte === LEFT_BRACKET) delimiterCount++;
    }
    return delimiterCount > MAX_JSON_DELIMITER_COUNT;
};

/** Parses every body as JSON whatever its `Content-Type`, and an empty one as having no fields. */
export const addJsonBodyParser = (app: FastifyInstance): void => {
    app.addHook('onRequest', ({ raw: { headers } }, _reply, done) => {
        // Fastify refuses an empty or malformed media type before it selects a parser.
        if (headers['content-type'] !== undefined) headers['content-type'] = 'application/json';
        if (headers['content-length'] === '0') delete headers['content-encoding'];
        if (/^(x-)?gzip$/i.test(headers['content-encoding'] ?? '')) {
            headers['content-encoding'] = 'gzip';
        }
        done();
    });
    app.addHook('preValidation', (request, _reply, done) => {
        if (request.body === undefined) request.body = {};
        done();
    });
    app.removeAllContentTypeParsers();
    app.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (_request, body, done) => {
        if (body.length === 0) return done(null, undefined);
        if (hasTooManyDelimiters(body)) {
            const message = `The request body holds more than ${MAX_JSON_DELIMITER_COUNT} values`;
            return done(new ApiError('payload_too_large', { message }));
        }

        let value: unknown;
        try {
            // A `__proto__` key is harmless: validation copies only the known fields.
            value = JSON.parse(utf8Decoder.decode(body));
        } catch {
            const message = 'The request body is not valid JSON in UTF-8';
            return done(new ApiError('invalid_request', { message }));
        }
        done(null, value);
    });
};
