import { parseSettings } from '@solemap/core';

import { createPostgresStorage } from '../db/storage';
import type { Storage } from '../dependencies';
import { databaseSettingsSchema } from '../settings';

export const getDatabaseUrl = (): string =>
    parseSettings(databaseSettingsSchema, process.env).DATABASE_URL;

/** Migrates the database, runs `operation` on it, and disconnects. */
export const runWithStorage = async <Result>(
    operation: (storage: Storage) => Promise<Result>,
): Promise<Result> => {
    const storage = await createPostgresStorage(getDatabaseUrl());
    try {
        return await operation(storage);
    } finally {
        await storage.close();
    }
};
