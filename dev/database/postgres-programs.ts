import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';

/** Debian and Ubuntu keep the server programs here, by major version, and not on PATH. */
const DEBIAN_DIRECTORY = '/usr/lib/postgresql';

const debianDirectories = (existsSync(DEBIAN_DIRECTORY) ? readdirSync(DEBIAN_DIRECTORY) : [])
    .sort((first, second) => Number(second) - Number(first))
    .map((version) => join(DEBIAN_DIRECTORY, version, 'bin'));

const initdbPath = [...(process.env.PATH ?? '').split(delimiter), ...debianDirectories]
    .map((directory) => join(directory, 'initdb'))
    .find(existsSync);

/** `false` where `DATABASE_URL` names a server in a container or on another machine. */
export const hasPostgresPrograms = initdbPath !== undefined;

export const getPostgresProgramPath = (name: string): string => {
    if (!initdbPath) throw new Error("Add the directory of PostgreSQL's initdb to PATH");
    // A directory on PATH may hold links to only some of the programs.
    return join(dirname(realpathSync(initdbPath)), name);
};
