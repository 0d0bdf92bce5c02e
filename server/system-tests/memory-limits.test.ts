import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { gzipSync } from 'node:zlib';

import { MAX_FRAME_COUNT, MAX_REP_COUNT, MAX_UPLOAD_BYTES } from '@solemap/core';
import { describe, expect, it, onTestFinished } from 'vitest';

import { generateSet } from '../../dev/sets/generate-set';
import { createPostgresStorage } from '../src/db/storage';
import { createKioskService } from '../src/modules/kiosks/service';
import { systemClock } from '../src/time';
import {
    createKioskActor,
    createMeasurement,
    createUpload,
    getOutcome,
    signUpUser,
} from '../testing';
import { setUpDeployment } from '../testing/deployment';

const createLargestMeasurement = () => {
    const measurement = createMeasurement(MAX_REP_COUNT);
    const frames = Array.from({ length: MAX_FRAME_COUNT }, (_, index) => ({
        ...measurement.frames[0],
        t: index * 20,
        cogY: Math.sin(index),
    }));
    return { ...measurement, frames };
};

/** Sends the headers of a largest upload, and none of its body. */
const startStalledUpload = (instance, key, headers) =>
    request(`${instance.url}/kiosk/sets`, {
        method: 'POST',
        headers: {
            authorization: `Bearer ${key}`,
            'content-length': MAX_UPLOAD_BYTES,
            expect: '100-continue',
            ...headers,
        },
    }).on('error', () => {});

describe('an instance with its heap capped at 256 MB', () => {
    const { createKiosk, startService } = setUpDeployment();

    it('refuses an oversized body, and stays up', async () => {
        const { kiosk } = await startService();
        const fiveMillionFrames = Buffer.from(`{"frames":[${'{},'.repeat(5_000_000)}{}]}`);

        for (const body of [Buffer.alloc(MAX_UPLOAD_BYTES + 1, ' '), fiveMillionFrames]) {
            expect(await getOutcome(kiosk.post('/kiosk/sets', body))).toBe('413 payload_too_large');
        }
        expect(await getOutcome(kiosk.get('/health'))).toBe('200');
    });

    it('refuses a compressed body as soon as it inflates past the limit', async () => {
        const { instance, kiosk } = await startService();
        const upload = startStalledUpload(instance, kiosk.key, { 'content-encoding': 'gzip' });

        // The rest stays unsent: the refusal closes the connection, which would fail a pending write.
        upload.write(gzipSync(Buffer.alloc(MAX_UPLOAD_BYTES + 1, ' ')));

        const [response] = await once(upload, 'response');
        expect(response.statusCode).toBe(413);
        upload.destroy();
        expect(await getOutcome(kiosk.get('/health'))).toBe('200');
    });

    it('checks the key before it reads the body', async () => {
        const { instance } = await startService();
        const upload = startStalledUpload(instance, 'unknown');
        const [response] = await once(upload, 'response');
        expect(response.statusCode).toBe(401);
        upload.destroy();
    });

    it('stores 20 concurrent largest sets, or asks for a retry', { timeout: 180_000 }, async () => {
        const { user, kiosk } = await startService();
        const pairing = await user.scanKiosk(kiosk);
        const measurement = createLargestMeasurement();
        let bodies = Array.from({ length: 20 }, () =>
            Buffer.from(
                JSON.stringify(createUpload(pairing.id, measurement)).padEnd(MAX_UPLOAD_BYTES),
            ),
        );

        while (bodies.length > 0) {
            const responses = await Promise.all(
                bodies.map((body) => kiosk.post('/kiosk/sets', body)),
            );
            for (const { status } of responses) expect([200, 201, 429, 503]).toContain(status);
            bodies = bodies.filter((_, index) => responses[index].status >= 400);
        }

        expect((await user.pollWorkout()).sessions[0].setCount).toBe(20);
    });

    it.runIf(process.platform === 'linux')(
        'stays under 512 MB while 200 kiosks each upload 300 s',
        { timeout: 300_000 },
        async () => {
            const { environment, instance } = await startService();
            const storage = await createPostgresStorage(environment.DATABASE_URL);
            onTestFinished(storage.close);
            const kiosks = createKioskService({ ...storage, clock: systemClock });
            // Concatenated gzip members are one gzip body, so the frames are compressed only once.
            const bodyEnd = gzipSync(
                JSON.stringify(generateSet({ seed: 1, durationMs: 300_000 })).slice(1),
            );
            const uploads = [];
            for (let index = 0; index < 200; index++) {
                const credentials = await kiosks.createKiosk({ name: 'Rack', location: 'Hall' });
                const kiosk = createKioskActor(instance.transport, credentials);
                const { id } = await (await signUpUser(instance.transport)).scanKiosk(kiosk);
                const bodyStart = gzipSync(`{"uploadId":"${id}","pairingId":"${id}",`);
                uploads.push({ kiosk, body: Buffer.concat([bodyStart, bodyEnd]) });
            }
            const sendUpload = async ({ kiosk, body }) => {
                const headers = { 'content-encoding': 'gzip' };
                const response = await kiosk
                    .post('/kiosk/sets', body, { headers })
                    .catch(() => null);
                return !response || [429, 503].includes(response.status)
                    ? sendUpload({ kiosk, body })
                    : response.body.setId;
            };

            const setIds = await Promise.all(uploads.map(sendUpload));

            expect(new Set(setIds.filter(Boolean)).size).toBe(200);
            const status = await readFile(`/proc/${instance.pid}/status`, 'utf8');
            expect(Number(/VmHWM:\s*(\d+) kB/.exec(status)[1]) * 1024).toBeLessThan(512e6);
        },
    );

    it('stores a largest set while stalled uploads hold the whole budget', async () => {
        const { environment, instance, user, kiosk } = await startService();
        const { key } = await createKiosk(environment);
        const stalledUploads = Array.from({ length: 4 }, () => startStalledUpload(instance, key));
        onTestFinished(() => stalledUploads.forEach((upload) => upload.destroy()));
        const refusal = Promise.any(stalledUploads.map((upload) => once(upload, 'response')));
        const partialBody = Buffer.alloc(MAX_UPLOAD_BYTES - 1, ' ');
        await Promise.all(
            stalledUploads.map(
                (upload) => new Promise((resolve) => upload.write(partialBody, resolve)),
            ),
        );
        const upload = createUpload((await user.scanKiosk(kiosk)).id);
        const body = Buffer.from(JSON.stringify(upload).padEnd(MAX_UPLOAD_BYTES));

        await expect
            .poll(() => getOutcome(kiosk.post('/kiosk/sets', body)), { timeout: 20_000 })
            .toBe('201');
        const [{ statusCode, headers }] = await refusal;
        expect([statusCode, headers['retry-after']]).toEqual([429, '1']);
    });

    it('serves 20 concurrent JSON exports of largest sets', { timeout: 180_000 }, async () => {
        const { instance, user, kiosk } = await startService();
        const pairing = await user.scanKiosk(kiosk);
        const measurement = createLargestMeasurement();
        for (let count = 0; count < 3; count++) await kiosk.storeSet(pairing.id, measurement);
        const path = await user.createExportPath('json');
        const countExportBytes = async () => {
            let byteCount = 0;
            for await (const chunk of (await fetch(instance.url + path)).body) {
                byteCount += chunk.length;
            }
            return byteCount;
        };

        const byteCounts = await Promise.all(Array.from({ length: 20 }, countExportBytes));

        const { body, bytes } = await user.get(path);
        expect(body.sets).toHaveLength(3);
        expect(byteCounts).toEqual(Array(20).fill(bytes.length));
    });

    it('limits the bodies that one kiosk has in flight, until they are aborted', async () => {
        const { environment, instance, kiosk } = await startService();
        const otherKiosk = createKioskActor(instance.transport, await createKiosk(environment));
        const postEmptyUpload = (sender) => getOutcome(sender.post('/kiosk/sets', {}));
        const expectOutcome = (expected) =>
            expect.poll(() => postEmptyUpload(kiosk), { timeout: 20_000 }).toBe(expected);

        const uploads = Array.from({ length: 17 }, () => startStalledUpload(instance, kiosk.key));
        const [refusal] = await Promise.any(uploads.map((upload) => once(upload, 'response')));

        expect(refusal.headers['retry-after']).toBe('1');
        await expectOutcome('429 rate_limited');
        expect(await postEmptyUpload(otherKiosk)).toBe('400 invalid_request');
        for (const upload of uploads) upload.destroy();
        await expectOutcome('400 invalid_request');
    });
});
