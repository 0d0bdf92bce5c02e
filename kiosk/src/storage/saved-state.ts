import { idSchema, kioskStatusSchema } from '@solemap/core';
import * as z from 'zod';

import { clockAnchorSchema, timestampSchema } from '../time/server-clock';
import type { Storage } from './storage';

const STATE_PATH = 'state.json';
const FORMAT_VERSION = 1;

const stateFileSchema = z.object({
    formatVersion: z.literal(FORMAT_VERSION),
    pairing: kioskStatusSchema.shape.pairing,
    /** An unlink that the server has not received yet. */
    pendingUnlink: z.object({ pairingId: idSchema, timestamp: timestampSchema }).nullable(),
    clockAnchors: z.array(clockAnchorSchema),
});

/** What a kiosk needs to go on recording when it restarts without a connection. */
export type SavedState = Omit<z.infer<typeof stateFileSchema>, 'formatVersion'>;

/** A missing or damaged file counts as empty: the server then assigns sets by their time. */
export const readSavedState = (storage: Storage): Promise<SavedState> =>
    storage
        .readFile(STATE_PATH)
        .then((content) => stateFileSchema.parse(JSON.parse(content.toString())))
        .catch(() => ({ pairing: null, pendingUnlink: null, clockAnchors: [] }));

export const writeSavedState = (storage: Storage, state: SavedState): Promise<void> =>
    storage.writeFile(
        STATE_PATH,
        Buffer.from(JSON.stringify({ formatVersion: FORMAT_VERSION, ...state })),
    );
