import { and, eq, isNotNull, type SQL } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { type TagRow, tags } from '../../db/schema';

/** A write by `name` covers the tag and its aliases. */
export interface TagRepository {
    /** Without aliases, in no order. */
    listTags(userId: string): Promise<TagRow[]>;
    insertTags(rows: TagRow[]): Promise<void>;
    setKey(tagId: string, key: string | null): Promise<void>;
    renameTag(userId: string, name: string, newName: string): Promise<void>;
    deleteTag(userId: string, name: string): Promise<void>;
}

const hasName = (userId: string, name: string): SQL | undefined =>
    and(eq(tags.userId, userId), eq(tags.name, name));

export const createTagRepository = (db: Database): TagRepository => ({
    listTags: (userId) =>
        db
            .select()
            .from(tags)
            .where(and(eq(tags.userId, userId), isNotNull(tags.key))),
    insertTags: async (rows) => {
        await db.insert(tags).values(rows);
    },
    setKey: async (tagId, key) => {
        await db.update(tags).set({ key }).where(eq(tags.id, tagId));
    },
    renameTag: async (userId, name, newName) => {
        await db.update(tags).set({ name: newName }).where(hasName(userId, name));
    },
    deleteTag: async (userId, name) => {
        await db.delete(tags).where(hasName(userId, name));
    },
});
