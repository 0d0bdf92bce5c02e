import { randomUUID } from 'node:crypto';

import { getTagKey, type Tag } from '@solemap/core';

import { requireFound } from '../../api-error';
import type { TagRow } from '../../db/schema';
import type { Dependencies, Repositories } from '../../dependencies';

interface TagService {
    /** By name. */
    listTags(userId: string): Promise<Tag[]>;
    /** If another tag has `name`, merges into that one and returns it. */
    renameTag(userId: string, tagId: string, name: string): Promise<Tag>;
    deleteTag(userId: string, tagId: string): Promise<void>;
}

const toTag = ({ id, name }: TagRow): Tag => ({ id, name });

/** The user's row lock serializes every write to that user's tags. */
const lockTags = async (transaction: Repositories, userId: string): Promise<TagRow[]> => {
    await transaction.users.lockUser(userId);
    return transaction.tags.listTags(userId);
};

/** `names` must have distinct keys. Locks the user, so call it before taking any other lock. */
export const findOrCreateTags = async (
    transaction: Repositories,
    userId: string,
    names: readonly string[],
): Promise<Tag[]> => {
    const existingRows = await lockTags(transaction, userId);
    const rows = names.map((name) => {
        const key = getTagKey(name);
        return (
            existingRows.find((row) => row.key === key) ?? { id: randomUUID(), userId, name, key }
        );
    });
    const newRows = rows.filter((row) => !existingRows.includes(row));
    if (newRows.length > 0) await transaction.tags.insertTags(newRows);
    return rows.map(toTag);
};

export const createTagService = ({
    repositories,
    runInTransaction,
    changeNotifier,
}: Dependencies): TagService => {
    const changeTag = async <Result>(
        userId: string,
        tagId: string,
        applyChange: (transaction: Repositories, tag: TagRow, rows: TagRow[]) => Promise<Result>,
    ): Promise<Result> => {
        const result = await runInTransaction(async (transaction) => {
            const rows = await lockTags(transaction, userId);
            const tag = requireFound(rows.find(({ id }) => id === tagId));
            // A poll's snapshot holds the sets of this workout, and their tag names.
            const pairing = await transaction.pairings.findLatestPairing(userId);
            if (pairing) await transaction.pairings.incrementWorkoutRevision(pairing.workoutId);
            return applyChange(transaction, tag, rows);
        });
        changeNotifier.publishChange(userId);
        return result;
    };

    return {
        listTags: async (userId) =>
            (await repositories.tags.listTags(userId))
                .map(toTag)
                .sort((first, second) => first.name.localeCompare(second.name, 'en')),

        renameTag: (userId, tagId, name) =>
            changeTag(userId, tagId, async ({ tags }, tag, rows) => {
                const key = getTagKey(name);
                const mergeTarget = rows.find((row) => row.key === key && row !== tag);
                const renamedTag = mergeTarget ?? { ...tag, name };
                await tags.setKey(tag.id, mergeTarget ? null : key);
                await tags.renameTag(userId, tag.name, renamedTag.name);
                return toTag(renamedTag);
            }),

        deleteTag: (userId, tagId) =>
            changeTag(userId, tagId, ({ tags }, tag) => tags.deleteTag(userId, tag.name)),
    };
};
