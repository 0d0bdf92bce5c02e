import { delimiter, dirname } from 'node:path';

import { describe, expect, it, onTestFinished } from 'vitest';

import { getPostgresProgramPath, hasPostgresPrograms } from '../../dev/database/postgres-programs';
import { startPrivateCluster } from '../../dev/database/private-cluster';
import { runQuery } from '../../dev/database/run-query';
import { createKioskActor, logInUser } from '../testing';
import { setUpDeployment } from '../testing/deployment';
import { createShell, readCodeBlocks } from '../testing/documentation';

/** Parses JSON, masking what differs on each run: ids, instants and nonces. */
const parseMaskedJson = (json) =>
    JSON.parse(json.replace(/[\da-f-]{36}|[\d-]{10}T[\d:.]{12}Z|\b[\dA-Z]{10}\b/g, '*'));

describe('the commands in the manual', () => {
    const { startInstance, startService } = setUpDeployment();

    it('connect a kiosk with curl, and print what the page shows', async () => {
        const { instance, user, kiosk } = await startService();
        await user.patch('/me', { displayName: 'Lifter' });
        const blocks = await readCodeBlocks('kiosk-protocol.md');
        const runScript = await createShell();
        const variables = { SOLEMAP_URL: instance.url, KIOSK_KEY: kiosk.key };

        for (const [index, { language, code }] of blocks.entries()) {
            if (language !== 'sh') continue;
            const output = await runScript(code, variables);
            if (blocks[index + 1]?.language !== 'json') {
                expect(output, code).toBe('');
                continue;
            }
            expect(parseMaskedJson(output), code).toEqual(parseMaskedJson(blocks[index + 1].code));

            const { nonce, pairing, serverTime } = JSON.parse(output);
            if (nonce) await user.post('/pairings', { nonce, mode: 'squat', loadKg: 60 });
            if (pairing) {
                Object.assign(variables, { PAIRING_ID: pairing.id, SERVER_TIME: serverTime });
            }
        }

        expect(await user.pollWorkout()).toMatchObject({
            pairing: { endReason: 'kiosk' },
            sessions: [{ sets: [{ loadKg: 60, reps: 1, recordedAt: variables.SERVER_TIME }] }],
        });
    });

    it.runIf(hasPostgresPrograms)('back up a running service and restore it whole', async () => {
        const cluster = await startPrivateCluster();
        onTestFinished(cluster.destroy);
        const { user, kiosk } = await startService({ DATABASE_URL: cluster.url });
        const pairing = await user.scanKiosk(kiosk);
        const { sessionId } = await kiosk.storeSet(pairing.id);
        const downloadExport = async (actor) =>
            (await actor.get(await actor.createExportPath('json'))).body;
        await runQuery(cluster.url, 'create database restored');
        const restoredUrl = cluster.url.replace(/postgres$/, 'restored');
        const blocks = await readCodeBlocks('operations.md');
        const runScript = await createShell();
        const PATH = dirname(getPostgresProgramPath('pg_dump')) + delimiter + process.env.PATH;

        for (const [program, DATABASE_URL] of [
            ['pg_dump', cluster.url],
            ['pg_restore', restoredUrl],
        ]) {
            await runScript(blocks.find(({ code }) => code.startsWith(program)).code, {
                PATH,
                DATABASE_URL,
            });
        }

        const { transport } = await startInstance({ DATABASE_URL: restoredUrl });
        const restoredExport = await downloadExport(await logInUser(transport, user));
        expect(restoredExport.sets).toHaveLength(1);
        expect(restoredExport).toEqual(await downloadExport(user));
        expect(await createKioskActor(transport, kiosk).storeSet(pairing.id)).toMatchObject({
            sessionId,
        });
    });
});
