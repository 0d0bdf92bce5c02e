import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { setUpServer, STORAGE_KINDS } from '../../testing';
import { createRouteRequests } from '../../testing/route-table';

const valueArbitrary = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: 'binary' }),
    fc.constantFrom(
        ...[undefined, null, '', '\0', 'a\0b', '\ud800', 'x'.repeat(5000), "'; select 1; --"],
        ...[-1, 0.5, 2 ** 31, 2 ** 53, 1e308, 5e-324, [], {}, { toString: null }],
        ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2026-02-30T00:00:00Z'],
    ),
);

const listPaths = (value) =>
    value && typeof value === 'object'
        ? [
              [],
              ...Object.entries(Array.isArray(value) ? value.slice(0, 1) : value).flatMap(
                  ([key, child]) => listPaths(child).map((path) => [key, ...path]),
              ),
          ]
        : [[]];

const replaceAtPath = (target, [key, ...rest], value) =>
    key === undefined
        ? value
        : Object.assign(structuredClone(target), {
              [key]: replaceAtPath(target[key], rest, value),
          });

const toUrlText = (value) =>
    new URLSearchParams({ '': typeof value === 'string' ? value : JSON.stringify(value) })
        .toString()
        .slice(1);

/** Replaces one part of a well-formed request: a body field, the body, an id or a query value. */
const createMutationArbitrary = (request) => {
    const urlValues = request.path.match(/(?<==)[^&]+|[\w-]{36,}/g) ?? [];
    const createUrlMutation = (urlValue) =>
        valueArbitrary.map((value) => ({ path: request.path.replace(urlValue, toUrlText(value)) }));
    const createFieldMutation = (path) =>
        valueArbitrary.map((value) => ({ body: replaceAtPath(request.body, path, value) }));
    const headerArbitrary = fc.dictionary(
        fc.constantFrom('content-type', 'content-encoding', 'accept-encoding', 'accept-language'),
        fc.oneof(fc.string(), fc.constantFrom('gzip', 'constructor', '*;q=0')),
        { maxKeys: 1 },
    );

    return fc.oneof(
        ...urlValues.map(createUrlMutation),
        ...listPaths(request.body).map(createFieldMutation),
        fc.record({
            body: fc.uint8Array().map((bytes) => Buffer.from(bytes)),
            headers: headerArbitrary,
        }),
    );
};

describe.each(STORAGE_KINDS)('generated bad input on %s storage', (kind) => {
    const startServer = setUpServer(kind);

    it(
        'gets no 5xx from any route, and a refusal stores nothing',
        { timeout: 180_000 },
        async () => {
            const server = await startServer({ mailer: { sendMail: async () => {} } });
            const dumpData = async () => ({
                ...(await server.dumpTables()),
                rateLimits: [],
                resetCodes: [],
            });
            // Deletions come last, so that the other routes still find their rows and tokens.
            const getRank = ({ name }) =>
                ['DELETE', 'POST /pairings', 'POST /me/deletion'].findIndex((prefix) =>
                    name.startsWith(prefix),
                );
            const requests = (await createRouteRequests(server)).sort(
                (first, second) => getRank(first) - getRank(second),
            );
            let data = await dumpData();
            let refusalCount = 0;

            for (const { name, request, isKioskRoute } of requests) {
                const client = isKioskRoute ? server.kiosk : server.user;
                const numRuns = 15 + 6 * listPaths(request.body).length;
                for (const mutation of fc.sample(createMutationArbitrary(request), {
                    seed: 1,
                    numRuns,
                })) {
                    const context = `${name} ${fc.stringify(mutation).slice(0, 500)}`;
                    const { status } = await client.send({ ...request, ...mutation });
                    expect(status, context).toBeLessThan(500);

                    const previousData = data;
                    data = await dumpData();
                    if (status < 400) continue;
                    expect(data, context).toEqual(previousData);
                    refusalCount++;
                }
            }
            expect(refusalCount).toBeGreaterThan(500);
        },
    );
});
