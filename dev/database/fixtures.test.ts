import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createApp } from '@solemap/server/app';
import { createPostgresStorage } from '@solemap/server/db/storage';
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

    it('migrates, and keeps every record and credential', async () => {
        const manifest = JSON.parse(readFixtureFile('manifest.json'));
        const { email, password, refreshToken, resetCode, nonce, uploadId, pairing } = manifest;
        const database = await createScratchDatabase();
        onTestFinished(database.drop);
        await runQuery(database.url, readFixtureFile('database.sql'));

        const storage = await createPostgresStorage(database.url);
        onTestFinished(storage.close);
        const app = createApp({ ...storage, clock: new FakeClock(manifest.now), mailer: null });
        onTestFinished(() => app.close());

        const transport = createInjectTransport(app);
        const user = await logInUser(transport, { email, password });
        const kiosk = createKioskActor(transport, manifest.kiosk);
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
});
