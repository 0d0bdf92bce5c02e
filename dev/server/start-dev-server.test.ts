import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createScratchDatabase, type ScratchDatabase } from '../database/scratch-database';
import { DEMO_LOGIN } from '../demo/demo-account';
import { type DevServer, startDevServer } from './start-dev-server';
import { createPhone, sendJson } from './testing/phone';

let database: ScratchDatabase;
let server: DevServer;

beforeAll(async () => {
    database = await createScratchDatabase();
    server = await startDevServer({ databaseUrl: database.url, port: 0 });
});
afterAll(async () => {
    await server.close();
    await database.drop();
});

const postSet = (body?: object) => sendJson(`${server.url}/dev/kiosk/sets`, 'POST', body);

describe('POST /dev/kiosk/sets', () => {
    it("posts 5 reps at the pairing's load, unless the body overrides them", async () => {
        const phone = await createPhone(server.url);
        await phone.linkKiosk();
        expect((await postSet()).status).toBe(201);
        await postSet({ loadKg: 60, reps: 1, mode: 'deadlift', pattern: 'forefoot' });
        expect(await phone.listSets()).toMatchObject([
            {
                volumeKg: 60,
                exercise: 'deadlift',
                analysis: { flags: ['forefootDominant'], perRep: [{ apShift: null }] },
            },
            { volumeKg: 200, reps: 5, exercise: 'squat', analysis: { flags: [] } },
        ]);
    });

    it('refuses a set until the phone confirms', async () => {
        await (await createPhone(server.url)).linkKiosk({});
        expect(await postSet({})).toMatchObject({ status: 409, body: { code: 'pairing_ended' } });
    });

    it.each([{ pattern: 'sideways' }, { recording: 'missing' }, { reps: 201 }, { loadKg: 501 }])(
        'names the bad field of %o',
        async (body) => {
            await (await createPhone(server.url)).linkKiosk();
            expect(await postSet(body)).toMatchObject({
                status: 400,
                body: { fields: [{ path: Object.keys(body)[0] }] },
            });
        },
    );
});

it('seeds sets at past instants', async () => {
    const phone = await createPhone(server.url);
    const sets = [
        { recordedAt: '2026-01-31T23:55:00.000Z', loadKg: 20, reps: 8, isWarmup: true },
        { recordedAt: '2026-02-01T00:10:00.000Z', loadKg: 100, exercise: 'deadlift' as const },
    ];
    await server.seedSessions(phone.email, [{ mode: 'pt', coachNote: 'Slower', sets }]);
    expect(
        await phone.callApi('GET', '/sessions?from=2026-01-01T00:00:00Z&to=2026-03-01T00:00:00Z'),
    ).toMatchObject({
        sessions: [{ mode: 'pt', coachNote: 'Slower', totalVolumeKg: 660, sets }],
    });
    expect(await phone.callApi('GET', '/pairings/active')).toEqual({ pairing: null });
});

it('adds no demo account to a database', async () => {
    expect((await sendJson(`${server.url}/auth/login`, 'POST', DEMO_LOGIN)).status).toBe(401);
});

it('serves the page with the assets that it references', async () => {
    const html = await (await fetch(`${server.url}/dev`)).text();
    const paths = html.match(/\/dev\/assets\/[\w.]+/g) ?? [];
    const responses = await Promise.all(paths.map((path) => fetch(server.url + path)));
    expect(responses.map(({ headers }) => headers.get('content-type'))).toEqual([
        'text/css',
        'text/javascript',
    ]);
});
