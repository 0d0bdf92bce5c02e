import { expect, it, onTestFinished } from 'vitest';

import { getDatabaseUrl } from '../../../dev/database/database-url';
import { runQuery } from '../../../dev/database/run-query';
import { createScratchDatabase } from '../../../dev/database/scratch-database';
import { FakeClock } from '../../../dev/fake-clock';
import { createAccountService } from '../modules/accounts/account-service';
import { createKioskService } from '../modules/kiosks/service';
import { createPostgresStorage } from './storage';

const createDatabaseWith = async (...statements) => {
    const { url, drop } = await createScratchDatabase();
    onTestFinished(drop);
    const name = new URL(url).pathname.slice(1);
    for (const statement of statements) {
        await runQuery(getDatabaseUrl(), statement.replace(':name', name));
    }
    return url;
};

it("reads instants correctly whatever the database's DateStyle is", async () => {
    const url = await createDatabaseWith("alter database :name set datestyle = 'German, DMY'");
    const storage = await createPostgresStorage(url);
    onTestFinished(storage.close);
    const createdAt = '2026-01-07T10:00:00.000Z';
    const accounts = createAccountService({
        ...storage,
        clock: new FakeClock(createdAt),
        mailer: null,
    });

    const { user } = await accounts.signUp(
        { email: 'lifter@example.com', password: 'x'.repeat(8) },
        '127.0.0.1',
    );

    expect(await accounts.getUser(user.id)).toMatchObject({ createdAt });
});

it('refuses a database whose encoding is not UTF8', async () => {
    const url = await createDatabaseWith(
        'drop database :name',
        "create database :name template template0 encoding 'LATIN1' locale 'C'",
    );

    await expect(createPostgresStorage(url)).rejects.toMatchObject({
        cause: { message: 'server_encoding must be UTF8, but is LATIN1' },
    });
});

it('stores any text in a SQL_ASCII database', async () => {
    const url = await createDatabaseWith(
        'drop database :name',
        "create database :name template template0 encoding 'SQL_ASCII' locale 'C'",
    );
    const storage = await createPostgresStorage(url);
    onTestFinished(storage.close);
    const kiosks = createKioskService({ ...storage, clock: new FakeClock() });

    await kiosks.createKiosk({ name: '랙 2 🏋️', location: 'Südhalle' });

    expect(await kiosks.listKiosks()).toMatchObject([{ name: '랙 2 🏋️', location: 'Südhalle' }]);
});
