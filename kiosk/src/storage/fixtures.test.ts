import { createHash, randomUUID } from 'node:crypto';
import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { expect, it, onTestFinished } from 'vitest';

import { Kiosk } from '../kiosk';
import { loadPlatform } from '../platform/platform-file';
import { createSystemClock } from '../time/clock';
import { openDiskStorage } from './storage';

const FIXTURE_DIRECTORY = join(import.meta.dirname, '../../fixtures/1.1.0');
const PAIRING_ID = '41c471da-e921-47f7-859f-534aaaf956ce';

it.each(['zones.json', 'plates.json'])(
    'loads every field of the 1.1.0 platform file %s',
    async (name) => {
        const path = join(FIXTURE_DIRECTORY, name);
        expect(await loadPlatform(path)).toMatchObject(JSON.parse(await readFile(path, 'utf8')));
    },
);

it('restores the pairing of a 1.1.0 data directory, and uploads its sets whole', async () => {
    const directory = await mkdtemp(join(tmpdir(), 'solemap-kiosk-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    await cp(join(FIXTURE_DIRECTORY, 'data'), directory, { recursive: true });
    const uploads = [];
    const sendRequest = async (path, { body }) => {
        if (path !== '/kiosk/sets') return Response.json({ serverTime: new Date(), pairing: null });
        const { frames, ...fields } = JSON.parse(String(gunzipSync(body)));
        const framesHash = createHash('sha256').update(JSON.stringify(frames)).digest('hex');
        uploads.push({ ...fields, framesHash: framesHash.slice(0, 16) });
        return Response.json({ setId: randomUUID(), sessionId: randomUUID() });
    };
    const storage = await openDiskStorage(directory);
    const kiosk = await Kiosk.open({
        storage,
        transport: { sendRequest },
        clock: await createSystemClock(),
        writeLog: () => {},
    });
    expect(kiosk.pairings.pairing).toMatchObject({
        id: PAIRING_ID,
        loadKg: 40,
        displayName: 'Lifter',
        unit: 'lb',
    });

    await kiosk.synchronize();
    expect(uploads).toMatchObject([
        {
            uploadId: 'd3f9021b-fcc4-4649-83d4-3c20cb8e1870',
            pairingId: PAIRING_ID,
            recordedAt: '2026-06-01T10:00:08.720Z',
            systemMassKg: 118,
            bodyMassKg: 78.1,
            repBoundaries: [{ startT: 500, bottomT: 1480, endT: 2580, displacementM: 0.435 }],
            framesHash: 'f63e160579e83fa3',
        },
        {
            recordedAt: '2026-06-01T10:00:26.700Z',
            isTimeEstimated: true,
            mode: 'pt',
            exercise: 'squat',
            loadKg: 40,
            reps: 2,
            framesHash: '906dc8b1297ca494',
        },
    ]);
    expect(await storage.listFiles('queue')).toEqual([]);
});
