import { readFile } from 'node:fs/promises';

import writeFileAtomic from 'write-file-atomic';
import * as z from 'zod';

import { type Platform, platformSchema } from './platform';

const readJson = async (path: string): Promise<unknown> => {
    try {
        // Unlike readFile's own decoding, TextDecoder drops a byte order mark.
        return JSON.parse(new TextDecoder().decode(await readFile(path)));
    } catch (cause) {
        throw new Error(`Cannot read the platform file ${path}: ${(cause as Error).message}`, {
            cause,
        });
    }
};

/** Rejects with a message that names the file and each invalid field. */
export const loadPlatform = async (path: string): Promise<Platform> => {
    const result = platformSchema.safeParse(await readJson(path));
    if (result.success) return result.data;
    throw new Error(`The platform file ${path} is invalid:\n${z.prettifyError(result.error)}`);
};

export const savePlatform = (path: string, platform: Platform): Promise<void> =>
    writeFileAtomic(path, `${JSON.stringify(platformSchema.parse(platform), null, 2)}\n`);
