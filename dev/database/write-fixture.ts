// Run `npx tsx dev/database/write-fixture.ts` at each release. Earlier fixtures are never edited.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Tag } from '@solemap/core';
import { createApp } from '@solemap/server/app';
import { createPostgresStorage } from '@solemap/server/db/storage';
import { createServices } from '@solemap/server/services';
import { MINUTE_MS } from '@solemap/server/time';

import { version } from '../../package.json';
import {
    createKioskActor,
    createMeasurement,
    createUpload,
    type KioskActor,
    signUpUser,
    type UserActor,
} from '../../server/testing/actors';
import { createInjectTransport } from '../../server/testing/client';
import { FakeClock } from '../fake-clock';
import { getPostgresProgramPath } from './postgres-programs';
import { runQuery } from './run-query';
import { createScratchDatabase } from './scratch-database';

const WEIGHED_FIELDS = { zoneSource: 'estimated', systemMassKg: 141.5, bodyMassKg: 81 };
const FAULTY_FIELDS = { ...createMeasurement(1), hasSensorFault: true };
const KIOSK_HEALTH = { version, queuedSetCount: 2, refusedSetCount: 1, sensorFaults: ['leftToe'] };
const CSV_REQUEST = { format: 'csv', decimalSeparator: ',', unit: 'lb', timeZone: 'Asia/Seoul' };
const SHARE_REQUEST = { language: 'de', timeZone: 'Europe/Berlin', uses24hourClock: true };

/** Stores a PT session, then two unconfirmed sets while the phone is absent. Returns its id. */
const storeEndedWorkout = async (
    user: UserActor,
    kiosk: KioskActor,
    clock: FakeClock,
): Promise<string> => {
    const { id } = await user.scanKiosk(kiosk, { mode: 'pt', loadKg: 61.25 });
    const { setId, sessionId } = await kiosk.storeSet(id, createMeasurement(1));
    await user.patch(`/sets/${setId}`, { exercise: 'deadlift', isWarmup: true, tags: ['Blet'] });
    await user.patch(`/sessions/${sessionId}`, { coachNote: 'Knees out,\n"slow" 🏋' });

    clock.advanceTime(MINUTE_MS);
    const setup = { loadKg: 70, isWarmup: true, tags: ['Belt', '역도화'], utcOffsetMinutes: 540 };
    await user.patch(`/pairings/${id}`, setup);
    await kiosk.get('/kiosk/pairing');
    // The merge leaves the set with the id of an alias.
    const tags: Tag[] = (await user.get('/tags')).body.tags;
    await user.patch(`/tags/${tags.find(({ name }) => name === 'Blet')?.id}`, { name: 'Belt' });

    clock.advanceTime(6 * MINUTE_MS);
    await kiosk.post(`/kiosk/pairings/${id}/heartbeat`);
    clock.advanceTime(6 * MINUTE_MS);
    await kiosk.storeSet(id, { ...createMeasurement(1), ...WEIGHED_FIELDS });
    await kiosk.storeSet(id, FAULTY_FIELDS);
    await user.pollWorkout();
    await user.delete(`/pairings/${id}`);
    await kiosk.get('/kiosk/pairing');
    return sessionId!;
};

/** Fills every column, and returns the credentials and reads that a test repeats. */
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
    await kiosk.put('/kiosk/health', KIOSK_HEALTH);
    const user = await signUpUser(transport);
    const focus = { exercise: 'squat', measure: 'speed', startDay: '2026-03-01' };
    await user.patch('/me', { unit: 'lb', bodyWeightKg: 80.5, displayName: '리프터', focus });

    await (await signUpUser(transport)).post('/me/deletion');

    const sharedSessionId = await storeEndedWorkout(user, kiosk, clock);
    clock.advanceTime(MINUTE_MS);
    await user.refreshTokens();
    const setup = { mode: 'squat', loadKg: 60, utcOffsetMinutes: -300, requestId: randomUUID() };
    const pairing = await user.scanKiosk(kiosk, setup);
    const upload = createUpload(pairing.id, { ...createMeasurement(2), ...WEIGHED_FIELDS });
    const receipt = (await kiosk.post('/kiosk/sets', upload)).body;
    await user.patch(`/sets/${receipt.setId}`, {
        excludedRepIndexes: [1],
        missedRepCount: 1,
        isExcludedFromTrends: true,
    });
    await kiosk.storeSet(pairing.id, FAULTY_FIELDS);

    const csvPath = new URL((await user.post('/me/exports', CSV_REQUEST)).body.url).pathname;
    const manifest = {
        now: clock.now(),
        email: user.email,
        password: user.password,
        refreshToken: user.tokens.refreshToken,
        resetCode: (await passwords.createResetCode(user.email, '127.0.0.1'))?.resetCode,
        kiosk: { id: kiosk.id, key: kiosk.key },
        kioskHealth: KIOSK_HEALTH,
        nonce: await kiosk.createNonce(),
        uploadId: upload.uploadId,
        receipt,
        pairing: (await user.pollWorkout()).pairing,
        tags: (await user.get('/tags')).body.tags,
        unconfirmedSets: (await user.get('/unconfirmed-sets')).body.sets,
        sharePath: await user.createSharePath(sharedSessionId, SHARE_REQUEST),
        csvPath,
        accountExport: (await user.get(await user.createExportPath('json'))).body,
    };
    await app.close();
    await storage.close();
    return manifest;
};

/** Throws if a column is NULL in every row, so that a new column cannot be left out. */
const assertColumnsPopulated = async (databaseUrl: string): Promise<void> => {
    await runQuery(databaseUrl, 'analyze');
    const emptyColumns = await runQuery(
        databaseUrl,
        `select table_name, column_name from information_schema.columns where table_schema = 'public'
         except select tablename, attname from pg_stats where null_frac < 1`,
    );
    assert.deepEqual(emptyColumns, []);
};

const writeFixture = async (): Promise<void> => {
    const database = await createScratchDatabase();
    try {
        const manifest = await populateDatabase(database.url);
        await assertColumnsPopulated(database.url);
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
