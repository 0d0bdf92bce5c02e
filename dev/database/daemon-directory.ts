import { chown, mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const NOBODY_ID = 65_534;

/** Spawn options. PostgreSQL and PgBouncer refuse to run as root. */
export const daemonUser = process.getuid?.() === 0 ? { uid: NOBODY_ID, gid: NOBODY_ID } : undefined;

/** Creates a temporary directory that only `daemonUser` can enter. */
export const createDaemonDirectory = async (name: string): Promise<string> => {
    const directory = await mkdtemp(join(tmpdir(), `solemap-${name}-`));
    if (daemonUser) await chown(directory, daemonUser.uid, daemonUser.gid);
    return directory;
};
