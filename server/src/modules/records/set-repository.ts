import type { SetListQuery } from '@solemap/core';
import {
    and,
    count,
    desc,
    eq,
    getTableColumns,
    type Placeholder,
    type SQL,
    sql,
} from 'drizzle-orm';
import { alias, QueryBuilder } from 'drizzle-orm/pg-core';

import { selectTagNames } from '../../db/columns';
import { type Database, getFirstRow, prepareLazily } from '../../db/database';
import { sessions, type SetContent, setFrames, type SetRow, sets } from '../../db/schema';

export type TaggedSetRow = SetRow & { tags: string[] };

/** `index` is the set's position in its session, from 1. */
export type SetRecord = TaggedSetRow & { index: number };

export interface SetRepository {
    findSet(
        userId: string,
        setId: string,
    ): Promise<(SetRecord & { workoutId: string }) | undefined>;
    /** By `recordedAt`, then arrival. */
    listSessionSets(userId: string, sessionId: string): Promise<TaggedSetRow[]>;
    /** Newest first. */
    listRecentSets(userId: string, query: SetListQuery): Promise<SetRecord[]>;
    findCompressedFrames(userId: string, setId: string): Promise<Buffer | undefined>;
    updateSet(userId: string, setId: string, changes: Partial<SetContent>): Promise<void>;
    deleteSet(userId: string, setId: string): Promise<void>;
}

const siblings = alias(sets, 'siblings');
const indexQuery = new QueryBuilder()
    .select({ index: count() })
    .from(siblings)
    .where(
        and(
            eq(siblings.sessionId, sets.sessionId),
            sql`(${siblings.recordedAt}, ${siblings.sequence}) <= (${sets.recordedAt}, ${sets.sequence})`,
        ),
    );
export const taggedSetColumns = { ...getTableColumns(sets), tags: selectTagNames(sets.tagIds) };
const recordColumns = { ...taggedSetColumns, index: sql`${indexQuery}`.mapWith(Number) };

const isUserSet = (userId: string | Placeholder, setId: string | Placeholder): SQL | undefined =>
    and(eq(sets.userId, userId), eq(sets.id, setId));

export const createSetRepository = (db: Database): SetRepository => {
    const getSetStatement = prepareLazily(() =>
        db
            .select({ ...recordColumns, workoutId: sessions.workoutId })
            .from(sets)
            .innerJoin(sessions, eq(sessions.id, sets.sessionId))
            .where(isUserSet(sql.placeholder('userId'), sql.placeholder('setId')))
            .prepare('find_set'),
    );
    const getFramesStatement = prepareLazily(() =>
        db
            .select({ compressedFrames: setFrames.compressedFrames })
            .from(setFrames)
            .where(
                and(
                    eq(setFrames.userId, sql.placeholder('userId')),
                    eq(setFrames.setId, sql.placeholder('setId')),
                ),
            )
            .prepare('find_compressed_frames'),
    );

    return {
        findSet: (userId, setId) => getSetStatement().execute({ userId, setId }).then(getFirstRow),
        listSessionSets: (userId, sessionId) =>
            db
                .select(taggedSetColumns)
                .from(sets)
                .where(and(eq(sets.userId, userId), eq(sets.sessionId, sessionId)))
                .orderBy(sets.recordedAt, sets.sequence),
        listRecentSets: (userId, { limit, exercise }) =>
            db
                .select(recordColumns)
                .from(sets)
                .where(and(eq(sets.userId, userId), exercise && eq(sets.exercise, exercise)))
                .orderBy(desc(sets.recordedAt), desc(sets.sequence))
                .limit(limit),
        findCompressedFrames: async (userId, setId) =>
            getFirstRow(await getFramesStatement().execute({ userId, setId }))?.compressedFrames,
        updateSet: async (userId, setId, changes) => {
            await db.update(sets).set(changes).where(isUserSet(userId, setId));
        },
        deleteSet: async (userId, setId) => {
            await db.delete(sets).where(isUserSet(userId, setId));
        },
    };
};
