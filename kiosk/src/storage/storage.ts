import {
    access,
    constants,
    mkdir,
    open,
    readdir,
    readFile,
    rename,
    rm,
    stat,
} from 'node:fs/promises';
import { dirname, join } from 'node:path';

import writeFileAtomic from 'write-file-atomic';

/** Files by their path relative to the data directory. */
export interface Storage {
    /** A missing directory has no files. */
    listFiles: (directory: string) => Promise<string[]>;
    readFile: (path: string) => Promise<Buffer>;
    /** Is atomic, and resolves once the content would survive a power cut. */
    writeFile: (path: string, content: Buffer) => Promise<void>;
    moveFile: (sourcePath: string, targetPath: string) => Promise<void>;
    removeFile: (path: string) => Promise<void>;
}

const DIRECTORY_OPTIONS = { recursive: true, mode: 0o700 };

/** A new name is durable only once its directory has been synced. */
const syncDirectory = async (directory: string): Promise<void> => {
    const handle = await open(directory);
    await handle.sync().finally(() => handle.close());
};

/** Rejects unless `dataDirectory` is, or can be created as, a writable directory. */
export const openDiskStorage = async (dataDirectory: string): Promise<Storage> => {
    await mkdir(dataDirectory, DIRECTORY_OPTIONS);
    await access(dataDirectory, constants.W_OK);

    const resolvePath = (path: string): string => join(dataDirectory, path);
    const createDurably = async (
        path: string,
        createFile: (fullPath: string) => Promise<void>,
    ): Promise<void> => {
        const directory = dirname(resolvePath(path));
        if (await mkdir(directory, DIRECTORY_OPTIONS)) await syncDirectory(dataDirectory);
        await createFile(resolvePath(path));
        await syncDirectory(directory);
    };

    return {
        listFiles: (directory) =>
            readdir(resolvePath(directory)).catch((error: NodeJS.ErrnoException) => {
                if (error.code === 'ENOENT') return [];
                throw error;
            }),
        readFile: (path) => readFile(resolvePath(path)),
        writeFile: (path, content) =>
            createDurably(path, async (fullPath) => {
                await writeFileAtomic(fullPath, content, { mode: 0o600 });
                // write-file-atomic ignores the short write that a nearly full disk makes.
                const { size } = await stat(fullPath);
                if (size === content.length) return;
                await rm(fullPath);
                throw new Error(`Wrote only ${size} of ${content.length} bytes to ${fullPath}`);
            }),
        moveFile: (sourcePath, targetPath) =>
            createDurably(targetPath, (fullPath) => rename(resolvePath(sourcePath), fullPath)),
        removeFile: (path) => rm(resolvePath(path), { force: true }),
    };
};
