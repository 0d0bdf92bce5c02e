import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';
import { describe, expect, it, onTestFinished } from 'vitest';

import { hasPostgresPrograms } from '../../dev/database/postgres-programs';
import { startPrivateCluster } from '../../dev/database/private-cluster';
import { createKioskActor, createMeasurement, signUpUser } from '../testing';
import { setUpDeployment } from '../testing/deployment';

const UPLOAD_COUNT = Number(process.env.FAULT_RUN_UPLOAD_COUNT ?? 200);
const SEED = Number(process.env.FAULT_RUN_SEED ?? 1);
const UPLOADS_PER_CRASH = 50;
const USER_COUNT = 5;
const KIOSK_COUNT = 3;
const RETRY_DELAY_MS = 20;

const stepArbitrary = fc.record({
    userIndex: fc.nat(USER_COUNT - 1),
    reps: fc.integer({ min: 1, max: 10 }),
    delivery: fc.constantFrom('once', 'duplicated', 'dropped response', 'after a takeover'),
});

/** Alternates between the instances, and retries after a network error or a 503. */
const createRetryingTransport = (instances, signal) => {
    let requestCount = 0;
    let failureCount = 0;
    const transport = async (request) => {
        while (true) {
            const instance = instances[requestCount++ % instances.length];
            const response = await instance?.transport(request).catch(() => undefined);
            if (response && response.status !== 503) return response;
            if (instance) failureCount++;
            await sleep(RETRY_DELAY_MS, undefined, { signal });
        }
    };
    return { transport, getFailureCount: () => failureCount };
};

describe.runIf(hasPostgresPrograms)(`${UPLOAD_COUNT} uploads over two instances`, () => {
    const { createKiosk, startInstance } = setUpDeployment();

    it(
        'are each stored once, with the right person, through crashes',
        { timeout: 900_000 },
        async ({ annotate, signal }) => {
            const cluster = await startPrivateCluster();
            onTestFinished(cluster.destroy);
            const environment = { DATABASE_URL: cluster.url };
            const instances = await Promise.all([0, 1].map(() => startInstance(environment)));
            const { transport, getFailureCount } = createRetryingTransport(instances, signal);
            const users = await Promise.all(
                Array.from({ length: USER_COUNT }, () => signUpUser(transport)),
            );
            const kiosks = await Promise.all(
                Array.from({ length: KIOSK_COUNT }, async () =>
                    createKioskActor(transport, await createKiosk(environment)),
                ),
            );

            const killInstance = async (index) => {
                const { stop } = instances[index];
                instances[index] = undefined;
                // An exit code would mean that the instance had already died by itself.
                expect(await stop('SIGKILL')).toBeNull();
                instances[index] = await startInstance(environment);
            };
            const crashes = [() => killInstance(0), cluster.crashAndRecover, () => killInstance(1)];
            let crashCount = 0;
            let recovery = Promise.resolve();

            const steps = fc.sample(stepArbitrary, { seed: SEED, numRuns: UPLOAD_COUNT }).entries();
            const expectedSets = [];
            const runKiosk = async (kiosk) => {
                const scanKiosk = (user) =>
                    user.scanKiosk(kiosk, { mode: 'squat', requestId: randomUUID() });
                for (const [stepIndex, { userIndex, reps, delivery }] of steps) {
                    const user = users[userIndex];
                    const pairing = await scanKiosk(user);
                    const set = {
                        ...createMeasurement(reps),
                        loadKg: (500 * stepIndex) / UPLOAD_COUNT,
                        recordedAt: pairing.startedAt,
                    };
                    const uploadId = randomUUID();
                    const sendUpload = () => kiosk.storeSet(pairing.id, { ...set, uploadId });

                    if (delivery === 'after a takeover') await scanKiosk(users.at(userIndex - 1));
                    if (delivery === 'dropped response') await sendUpload();
                    const receipts = await Promise.all(
                        Array.from({ length: delivery === 'duplicated' ? 3 : 1 }, sendUpload),
                    );
                    for (const receipt of receipts) expect(receipt).toEqual(receipts[0]);
                    const { setId: id, sessionId } = receipts[0];

                    // A crash follows an acknowledgement at once, while the other kiosks are sending.
                    if (
                        expectedSets.push({ ...set, id, sessionId, userId: user.id }) %
                            UPLOADS_PER_CRASH ===
                        0
                    ) {
                        const previousRecovery = recovery;
                        recovery = recovery.then(crashes[crashCount++ % crashes.length]);
                        await previousRecovery;
                    }
                    if (expectedSets.length % UPLOADS_PER_CRASH >= UPLOADS_PER_CRASH / 2) {
                        await recovery;
                    }
                }
            };
            await Promise.all(kiosks.map(runKiosk)).finally(() => recovery);
            await cluster.crashAndRecover();

            const storedSets = [];
            for (const user of users) {
                storedSets.push(...(await user.get(await user.createExportPath('json'))).body.sets);
            }
            const sortByLoad = (sets) =>
                sets.toSorted((first, second) => first.loadKg - second.loadKg);
            expect(storedSets).toHaveLength(UPLOAD_COUNT);
            expect(sortByLoad(storedSets)).toMatchObject(sortByLoad(expectedSets));
            expect(getFailureCount()).toBeGreaterThan(0);
            await annotate(`${crashCount} crashes, ${getFailureCount()} failed requests retried`);
        },
    );
});
