// Run `npx tsx dev/database/write-fixture.ts` at each release. Earlier fixtures are never edited.
import { execFileSync } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createApp } from '@solemap/server/app';
import { createPostgresStorage } from '@solemap/server/db/storage';
import { createServices } from '@solemap/server/services';
import { MINUTE_MS } from '@solemap/server/time';

import { version } from '../../package.json';
import {
    createKioskActor,
    createMeasurement,
    createUpload,
    signUpUser,
} from '../../server/testing/actors';
import { createInjectTransport } from '../../server/testing/client';
import { FakeClock } from '../fake-clock';
import { getPostgresProgramPath } from './postgres-programs';
import { createScratchDatabase } from './scratch-database';

/** Puts a row in every table, and returns the credentials and reads that a test repeats. */
const populateDatabase = async (databaseUrl: string): Promise<object> => {
    const storage = await createPostgresStorage(databaseUrl);
    const clock = new FakeClock('2026-03-02T10:00:00Z');
    const dependencies = { ...storage, clock, mailer: null };
    const { kiosks, passwords } = createServices(dependencies);
    const app = createApp(dependencies);
    const transport = createInjectTransport(app);
    const kiosk = createKioskActor(
        transport,
        await kiosks.createKiosk({ name: 'Rack 1', location: 'Hall' }),
    );
    const user = await signUpUser(transport);
    await user.patch('/me', { unit: 'lb', bodyWeightKg: 80.5, displayName: '리프터' });

    const endedPairing = await user.scanKiosk(kiosk, { mode: 'pt', loadKg: 61.25 });
    const { setId, sessionId } = await kiosk.storeSet(endedPairing.id, createMeasurement(1));
    await user.patch(`/sets/${setId}`, { exercise: 'deadlift', isWarmup: true });
    await user.patch(`/sessions/${sessionId}`, { coachNote: 'Knees out,\n"slow" 🏋' });
    await user.delete(`/pairings/${endedPairing.id}`);
    clock.advanceTime(MINUTE_MS);
    await user.refreshTokens();
    const upload = createUpload((await user.scanKiosk(kiosk)).id, createMeasurement(2));

    const manifest = {
        now: clock.now(),
        email: user.email,
        password: user.password,
        refreshToken: user.tokens.refreshToken,
        resetCode: await passwords.createResetCode(user.email, '127.0.0.1'),
        kiosk: { id: kiosk.id, key: kiosk.key },
        nonce: await kiosk.createNonce(),
        uploadId: upload.uploadId,
        receipt: (await kiosk.post('/kiosk/sets', upload)).body,
        pairing: (await user.pollWorkout()).pairing,
        accountExport: (await user.get(await user.createExportPath('json'))).body,
    };
    await app.close();
    await storage.close();
    return manifest;
};

const writeFixture = async (): Promise<void> => {
    const database = await createScratchDatabase();
    try {
        const manifest = await populateDatabase(database.url);
        const dump = execFileSync(getPostgresProgramPath('pg_dump'), [
            '--inserts',
            '--no-owner',
            database.url,
        ]);
        // Comments and psql commands are dropped, so that the dump runs as one query.
        const statements = dump.toString().replace(/^(--.*|\\.*|)\n/gm, '');

        const directory = join(__dirname, 'fixtures', version);
        await mkdir(directory, { recursive: true });
        await writeFile(join(directory, 'database.sql'), statements);
        await writeFile(join(directory, 'manifest.json'), JSON.stringify(manifest));
    } finally {
        await database.drop();
    }
};

void writeFixture();
