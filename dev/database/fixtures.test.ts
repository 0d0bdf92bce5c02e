import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { toSessionSet } from '@solemap/core';
import { createApp } from '@solemap/server/app';
import { createPostgresStorage } from '@solemap/server/db/storage';
import { DAY_MS } from '@solemap/server/time';
import { describe, expect, it, onTestFinished } from 'vitest';

import {
    createInjectTransport,
    createKioskActor,
    getOutcome,
    logInUser,
} from '../../server/testing';
import { FakeClock } from '../fake-clock';
import { runQuery } from './run-query';
import { createScratchDatabase } from './scratch-database';

const FIXTURES_DIRECTORY = join(__dirname, 'fixtures');

describe.each(readdirSync(FIXTURES_DIRECTORY))('a database written by version %s', (version) => {
    const readFixtureFile = (name) => readFileSync(join(FIXTURES_DIRECTORY, version, name), 'utf8');

    const openFixture = async () => {
        const manifest = JSON.parse(readFixtureFile('manifest.json'));
        const database = await createScratchDatabase();
        onTestFinished(database.drop);
        await runQuery(database.url, readFixtureFile('database.sql'));

        const storage = await createPostgresStorage(database.url);
        onTestFinished(storage.close);
        const clock = new FakeClock(manifest.now);
        const app = createApp({ ...storage, clock, mailer: null });
        onTestFinished(() => app.close());

        const transport = createInjectTransport(app);
        const user = await logInUser(transport, manifest);
        const kiosk = createKioskActor(transport, manifest.kiosk);
        return { manifest, storage, clock, user, kiosk };
    };

    it("gives every session's sets the current overview", async () => {
        const { manifest, user } = await openFixture();

        for (const { id } of manifest.accountExport.sessions) {
            const { sets } = (await user.get(`/sessions/${id}`)).body;
            expect(sets).toEqual(
                (await user.get(`/sessions/${id}/sets`)).body.sets.map(toSessionSet),
            );
            expect(sets[0]).toMatchObject({ ascentLeftShare: 0.5, hasSensorFault: false });
        }
    });

    it('assigns late uploads to its ended and its open pairing', async () => {
        const { manifest, clock, user, kiosk } = await openFixture();
        const { sets, user: profile } = manifest.accountExport;
        clock.advanceTime(30 * DAY_MS);
        await user.refreshTokens();
        const storeSet = async (pairingId, { recordedAt }) => {
            const systemMassKg = profile.bodyWeightKg + 50;
            const { setId } = await kiosk.storeSet(pairingId, { recordedAt, systemMassKg });
            return (await user.get(`/sets/${setId}`)).body;
        };
        const [, endedPairingId] = /INTO public.pairings .*?'(.*?)'/.exec(
            readFixtureFile('database.sql'),
        );

        expect(await storeSet(endedPairingId, sets[0])).toMatchObject({
            sessionId: sets[0].sessionId,
            loadKg: sets[0].loadKg,
        });
        expect(await storeSet(manifest.pairing.id, sets[1])).toMatchObject({
            sessionId: sets[1].sessionId,
            loadKg: manifest.pairing.loadKg,
            measuredLoadKg: 50,
        });
    });

    it('migrates, and keeps every record and credential', async () => {
        const { manifest, user, kiosk } = await openFixture();
        const { email, password, refreshToken, resetCode, nonce, uploadId, pairing } = manifest;
        expect((await user.get(await user.createExportPath('json'))).body).toMatchObject(
            manifest.accountExport,
        );
        expect((await user.pollWorkout()).pairing).toMatchObject(pairing);
        expect(await kiosk.storeSet(pairing.id, { uploadId })).toEqual(manifest.receipt);
        expect((await kiosk.storeSet(pairing.id)).sessionId).toBe(manifest.receipt.sessionId);
        expect(await getOutcome(user.post('/pairings', { nonce }))).toBe('201');
        expect(await getOutcome(user.post('/auth/refresh', { refreshToken }))).toBe('200');
        expect(
            await getOutcome(
                user.post('/auth/password-resets/confirm', { email, resetCode, password }),
            ),
        ).toBe('204');
    });

    it('shares a stored session', async () => {
        const { manifest, user } = await openFixture();
        const [{ sessionId }] = manifest.accountExport.sets;

        const page = await user.get(await user.createSharePath(sessionId));

        expect(page.bytes.toString()).toMatch(/리프터.*Knees out.*135\.0\slb/s);
    });

    it.skipIf(version === '1.0.0')('keeps tags, unconfirmed sets, links and health', async () => {
        const { manifest, storage, user } = await openFixture();
        const { tags, unconfirmedSets, sharePath, csvPath, kioskHealth } = manifest;
        const readText = async (path) => (await user.get(path)).bytes.toString();

        expect((await user.get('/tags')).body.tags).toMatchObject(tags);
        expect(await readText(sharePath)).toMatch(/2\.\sMärz\s2026,\s11:00.*Belt/s);
        expect(await readText(csvPath)).toContain(';61,25;');
        expect(await storage.repositories.kiosks.listKiosks()).toMatchObject([
            { health: kioskHealth },
        ]);
        expect((await user.get('/unconfirmed-sets')).body.sets).toMatchObject(unconfirmedSets);
        const confirmation = await user.post(`/unconfirmed-sets/${unconfirmedSets[0].id}/confirm`);
        expect(confirmation.body).toMatchObject({
            sessionId: manifest.accountExport.sets[0].sessionId,
            loadKg: 70,
            tags: ['Belt', '역도화'],
        });
    });
});
