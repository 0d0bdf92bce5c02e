import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createScratchDatabase, type ScratchDatabase } from '../database/scratch-database';
import { DEMO_LOGIN } from '../demo/demo-account';
import { createAccount } from '../testing/account';
import { KioskDriver } from '../testing/kiosk-driver';
import { type DevServer, startDevServer } from './start-dev-server';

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

const postJson = async (path: string, body?: object) => {
    const response = await fetch(server.url + path, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(body),
    });
    return { status: response.status, body: await response.json() };
};

const postSet = (body?: object) => postJson('/dev/kiosk/sets', body);

const createPairedAccount = async (request: object = { loadKg: 40 }) => {
    const account = await createAccount(server, `${randomUUID()}@solemap.test`);
    await new KioskDriver(server.url).pairAccount(account, request);
    return account;
};

describe('POST /dev/kiosk/sets', () => {
    it("posts 5 reps at the pairing's load, unless the body overrides them", async () => {
        const { api } = await createPairedAccount();
        expect((await postSet()).status).toBe(201);
        await postSet({ loadKg: 60, reps: 1, mode: 'deadlift', pattern: 'forefoot' });
        expect((await api.get('/sets')).data.sets).toMatchObject([
            {
                volumeKg: 60,
                exercise: 'deadlift',
                analysis: { flags: ['forefootDominant'], perRep: [{ apShift: null }] },
            },
            { volumeKg: 200, reps: 5, exercise: 'squat', analysis: { flags: [] } },
        ]);
    });

    it('refuses a set until the phone confirms', async () => {
        await createPairedAccount({ mode: undefined });
        expect(await postSet({})).toMatchObject({ status: 409, body: { code: 'pairing_ended' } });
    });

    it.each([{ pattern: 'sideways' }, { recording: 'missing' }, { reps: 201 }, { loadKg: 501 }])(
        'names the bad field of %o',
        async (body) => {
            await createPairedAccount();
            expect(await postSet(body)).toMatchObject({
                status: 400,
                body: { fields: [{ path: Object.keys(body)[0] }] },
            });
        },
    );
});

describe('POST /dev/kiosk/lifts', () => {
    it("answers at once, and plays one lift after the other at the pairing's load", async () => {
        const { api } = await createPairedAccount();
        for (const reps of [2, 3]) {
            expect((await postJson('/dev/kiosk/lifts', { reps, speed: 100 })).status).toBe(202);
        }
        const listSets = async () =>
            (await api.get('/sets')).data.sets
                .map(({ reps, measuredLoadKg }) => `${reps} × ${Math.round(measuredLoadKg)}`)
                .sort();
        await expect.poll(listSets, { timeout: 30_000 }).toEqual(['2 × 40', '3 × 40']);
    });

    it.each([{ stream: 'missing' }, { reps: 0 }])('names the bad field of %o', async (body) => {
        expect(await postJson('/dev/kiosk/lifts', body)).toMatchObject({
            status: 400,
            body: { fields: [{ path: Object.keys(body)[0] }] },
        });
    });
});

it('seeds sets at past instants', async () => {
    const { api, email } = await createAccount(server, 'lifter@solemap.test');
    const sets = [
        { recordedAt: '2026-01-31T23:55:00.000Z', loadKg: 20, reps: 8, isWarmup: true },
        { recordedAt: '2026-02-01T00:10:00.000Z', loadKg: 100, exercise: 'deadlift' as const },
    ];
    await server.seedSessions(email, [{ mode: 'pt', coachNote: 'Slower', sets }]);
    expect(
        (await api.get('/sessions?from=2026-01-01T00:00:00Z&to=2026-03-01T00:00:00Z')).data,
    ).toMatchObject({
        sessions: [{ mode: 'pt', coachNote: 'Slower', totalVolumeKg: 660, sets }],
    });
    expect((await api.get('/pairings/active')).data).toEqual({ pairing: null });
});

it('adds no demo account to a database', async () => {
    expect((await postJson('/auth/login', DEMO_LOGIN)).status).toBe(401);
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
