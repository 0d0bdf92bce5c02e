import { exec } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { delimiter, dirname } from 'node:path';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';

import { describe, expect, it, onTestFinished } from 'vitest';

import { getPostgresProgramPath, hasPostgresPrograms } from '../../dev/database/postgres-programs';
import { startPrivateCluster } from '../../dev/database/private-cluster';
import { runQuery } from '../../dev/database/run-query';
import { FakeClock } from '../../dev/fake-clock';
import { createApp } from '../src/app';
import { createPostgresStorage } from '../src/db/storage';
import { DAY_MS } from '../src/time';
import {
    createClient,
    createInjectTransport,
    createKioskActor,
    getOutcome,
    logInUser,
    signUpUser,
} from '../testing';
import { setUpDeployment } from '../testing/deployment';
import { readCodeBlocks } from '../testing/documentation';

describe.runIf(hasPostgresPrograms)('the backup and restore commands of the manual', () => {
    const { createKiosk, getPath, startInstance } = setUpDeployment();

    const runDocumentedCommand = async (keyword, DATABASE_URL) => {
        const blocks = await readCodeBlocks('operations.md');
        const directories = [getPostgresProgramPath('pg_dump'), process.execPath].map(dirname);
        const PATH = [...directories, process.env.PATH].join(delimiter);
        const { code } = blocks.find((block) => block.code.includes(keyword));
        const options = { cwd: getPath('.'), env: { PATH, DATABASE_URL } };
        return (await promisify(exec)(code.replace('server/dist', 'dist'), options)).stdout;
    };

    it('keep an account whose deletion was canceled after the backup, 8 days later', async () => {
        const cluster = await startPrivateCluster();
        onTestFinished(cluster.destroy);
        const storage = await createPostgresStorage(cluster.url);
        onTestFinished(storage.close);
        const clock = new FakeClock(new Date(Date.now() - 8 * DAY_MS).toISOString());
        const logLines = [];
        const app = createApp(
            { ...storage, clock, mailer: null },
            { logLevel: 'info', logStream: { write: (line) => logLines.push(line) } },
        );
        onTestFinished(() => app.close());
        const oldTransport = createInjectTransport(app);
        const kiosk = createKioskActor(
            oldTransport,
            await createKiosk({ DATABASE_URL: cluster.url }),
        );
        const [cancelingUser, deletingUser, activeUser] = await Promise.all(
            [1, 2, 3].map(() => signUpUser(oldTransport)),
        );
        const downloadExport = async (transport) => {
            const user = await logInUser(transport, cancelingUser);
            return (await user.get(await user.createExportPath('json'))).body;
        };
        await kiosk.storeSet((await cancelingUser.scanKiosk(kiosk)).id);
        await cancelingUser.post('/me/deletion');
        await runDocumentedCommand('pg_dump', cluster.url);
        clock.advanceTime(1000);
        await cancelingUser.post('/auth/login', { ...cancelingUser, cancelDeletion: true });
        await deletingUser.post('/me/deletion');
        await runQuery(cluster.url, 'create database restored');
        const restoredUrl = cluster.url.replace(/postgres$/, 'restored');
        const restoreWithLog = async (content) => {
            await writeFile(getPath('solemap.log'), content);
            return runDocumentedCommand('cli.js restore', restoredUrl);
        };

        await expect(restoreWithLog('')).rejects.toThrow('The log is empty');
        await expect(restoreWithLog(gzipSync(logLines.join('')))).rejects.toThrow('uncompressed');
        const log = logLines.map((line) => `Mar  2 10:00:00 gym node[7]: ${line}`).join('');
        expect(await restoreWithLog(`${log}{"level":30,"ti`)).toContain(
            'Deletion requests replayed: 1\nCancellations replayed: 1\n',
        );
        await expect(restoreWithLog(log)).rejects.toThrow(/must be empty.*already exists/s);

        const { transport } = await startInstance({ DATABASE_URL: restoredUrl });
        const restoredExport = await downloadExport(transport);
        expect(restoredExport.sets).toHaveLength(1);
        expect(restoredExport).toEqual(await downloadExport(oldTransport));
        expect(
            await runQuery(restoredUrl, 'select from users where id = $1', [deletingUser.id]),
        ).toEqual([]);
        const oldPhone = createClient(transport);
        expect(await getOutcome(oldPhone.post('/auth/refresh', activeUser.tokens))).toBe(
            '401 invalid_token',
        );
        expect(await getOutcome(createKioskActor(transport, kiosk).get('/kiosk/pairing'))).toBe(
            '200',
        );
    });
});
