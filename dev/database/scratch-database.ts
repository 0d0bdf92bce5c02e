import { randomBytes } from 'node:crypto';

import { getDatabaseUrl } from './database-url';
import { runQuery } from './run-query';

export interface ScratchDatabase {
    url: string;
    drop(): Promise<void>;
}

/** Creates an empty database with a random name on the server at `DATABASE_URL`. */
export const createScratchDatabase = async (): Promise<ScratchDatabase> => {
    const serverUrl = getDatabaseUrl();
    const name = `solemap_scratch_${randomBytes(8).toString('hex')}`;
    const url = new URL(serverUrl);
    url.pathname = name;

    try {
        await runQuery(serverUrl, `create database ${name} template template0 encoding 'UTF8'`);
    } catch (cause) {
        throw new Error(
            `Cannot create a database on ${url.host}. Start PostgreSQL there, or set DATABASE_URL.`,
            { cause },
        );
    }
    return {
        url: url.href,
        drop: async () => {
            await runQuery(serverUrl, `drop database if exists ${name} with (force)`);
        },
    };
};
