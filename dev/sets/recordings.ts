import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { analysisSchema, setUploadSchema } from '@solemap/core';
import * as z from 'zod';

const recordingFileSchema = z.object({
    set: setUploadSchema.pick({ reps: true, frameRateHz: true, frames: true, repBoundaries: true }),
    expected: analysisSchema.omit({ notes: true }).optional(),
});

export interface Recording extends z.infer<typeof recordingFileSchema> {
    /** The file name without `.json`. */
    name: string;
}

/** Lists the `*.json` files in `RECORDINGS_DIR`; none if that variable is not set. */
export const listRecordingNames = (): string[] => {
    const directory = process.env.RECORDINGS_DIR;
    if (!directory) return [];
    return readdirSync(directory)
        .filter((fileName) => fileName.endsWith('.json'))
        .map((fileName) => path.basename(fileName, '.json'))
        .sort();
};

/** `name` must come from `listRecordingNames`. */
export const readRecording = (name: string): Recording => {
    const filePath = path.join(process.env.RECORDINGS_DIR ?? '', `${name}.json`);
    return { name, ...recordingFileSchema.parse(JSON.parse(readFileSync(filePath, 'utf8'))) };
};

export const readRecordings = (): Recording[] => listRecordingNames().map(readRecording);
