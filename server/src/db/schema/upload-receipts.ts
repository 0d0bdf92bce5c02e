import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { users } from './users';

/** A receipt outlives its set and session, so that a repeated upload cannot restore them. */
export const uploadReceipts = pgTable(
    'upload_receipts',
    {
        kioskId: uuid().notNull(),
        uploadId: uuid().notNull(),
        /** `null` while two users are asked, so that it outlives the erasure of either. */
        userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
        setId: uuid().notNull(),
        sessionId: uuid().notNull(),
    },
    (table) => [
        primaryKey({ columns: [table.kioskId, table.uploadId] }),
        index('upload_receipts_user_index').on(table.userId),
    ],
);

export type UploadReceiptRow = typeof uploadReceipts.$inferSelect;
