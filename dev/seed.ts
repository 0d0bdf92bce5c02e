import { parseSettings } from '@solemap/core';
import { createPostgresStorage } from '@solemap/server/db/storage';
import { exitWithError } from '@solemap/server/fatal-error';
import { databaseSettingsSchema } from '@solemap/server/settings';

import { DEMO_LOGIN, seedDemoAccount } from './demo/demo-account';

const seedDatabase = async (): Promise<void> => {
    const { DATABASE_URL: databaseUrl } = parseSettings(databaseSettingsSchema, process.env);
    const storage = await createPostgresStorage(databaseUrl);
    const isCreated = await seedDemoAccount(storage, new Date());
    await storage.close();
    console.log(
        isCreated ? 'Added the demo account.' : 'The demo account exists; nothing changed.',
    );
    console.log(`Demo login: ${DEMO_LOGIN.email} / ${DEMO_LOGIN.password}`);
};

seedDatabase().catch(exitWithError);
