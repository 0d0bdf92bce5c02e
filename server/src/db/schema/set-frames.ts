import { pgTable, uuid } from 'drizzle-orm/pg-core';

import { bytea } from './columns';
import { sets } from './sets';

export const setFrames = pgTable('set_frames', {
    setId: uuid()
        .primaryKey()
        .references(() => sets.id, { onDelete: 'cascade' }),
    userId: uuid().notNull(),
    /** The packed frames in gzip format, which is the download's body as it is sent. */
    compressedFrames: bytea().notNull(),
});

export type SetFramesRow = typeof setFrames.$inferSelect;
