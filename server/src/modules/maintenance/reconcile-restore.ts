import { clampValue } from '@solemap/core';

import type { Repositories, Storage } from '../../dependencies';
import { addMs, DAY_MS, getElapsedMs } from '../../time';
import { ERASURE_DELAY_MS, markForDeletion } from '../accounts/deletion';
import type { DeletionEvent } from '../accounts/deletion-log';

/** One day short of the 30 within which a user's data must be erased. */
const ERASURE_DEADLINE_MS = 29 * DAY_MS;
const MIN_GRACE_PERIOD_MS = 2 * DAY_MS;
/** Keeps each statement far below its timeout. */
const FAMILY_BATCH_SIZE = 100;

export interface RestoreResult {
    requestedDeletionCount: number;
    canceledDeletionCount: number;
    postponedDeletions: { userId: string; erasureAt: Date }[];
    revokedLoginCount: number;
}

/** The logs of several instances come in any order. */
const listLatestEvents = (events: DeletionEvent[]): DeletionEvent[] => {
    const sortedEvents = events.toSorted((first, second) =>
        getElapsedMs(second.occurredAt, first.occurredAt),
    );
    return [...new Map(sortedEvents.map((event) => [event.userId, event])).values()];
};

/** Returns `false` if the backup already holds the event, a later one, or no such user. */
const replayEvent = async (
    transaction: Repositories,
    { event, userId, occurredAt }: DeletionEvent,
): Promise<boolean> => {
    const user = await transaction.users.lockUser(userId);
    if (!user || (user.deletionRequestedAt && user.deletionRequestedAt >= occurredAt)) return false;
    if (event === 'deletionRequested') {
        await markForDeletion(transaction, userId, occurredAt);
        return true;
    }
    await transaction.users.updateUser(userId, { deletionRequestedAt: null });
    return user.deletionRequestedAt !== null;
};

/** Gives each user who may have canceled after the backup the time to do it again. */
const postponeDeletions = async (
    { users }: Repositories,
    now: Date,
): Promise<RestoreResult['postponedDeletions']> => {
    const deletions = [];
    for (const { id: userId, deletionRequestedAt } of await users.listPendingDeletions()) {
        const remainingMs = ERASURE_DEADLINE_MS - getElapsedMs(deletionRequestedAt ?? now, now);
        const gracePeriodMs = clampValue(remainingMs, MIN_GRACE_PERIOD_MS, ERASURE_DELAY_MS);
        const erasureAt = addMs(now, gracePeriodMs);
        await users.updateUser(userId, {
            deletionRequestedAt: addMs(erasureAt, -ERASURE_DELAY_MS),
        });
        deletions.push({ userId, erasureAt });
    }
    return deletions;
};

/** A token of the backup may have been revoked since. Returns the count of token families. */
const revokeAllTokens = async ({ maintenance, shareLinks }: Repositories): Promise<number> => {
    await maintenance.deleteResetCodes();
    await shareLinks.deleteAllLinks();
    let familyCount = 0;
    let rowCount: number;
    do {
        rowCount = await maintenance.deleteTokenFamilies(FAMILY_BATCH_SIZE);
        familyCount += rowCount;
    } while (rowCount > 0);
    return familyCount;
};

/** Makes a restored database safe to serve. `events` is `null` if there is no log. */
export const reconcileRestore = (
    { runInTransaction }: Storage,
    events: DeletionEvent[] | null,
    now: Date,
): Promise<RestoreResult> =>
    runInTransaction(async (transaction) => {
        const eventCounts = { deletionRequested: 0, deletionCanceled: 0 };
        for (const event of listLatestEvents(events ?? [])) {
            if (await replayEvent(transaction, event)) eventCounts[event.event]++;
        }
        return {
            requestedDeletionCount: eventCounts.deletionRequested,
            canceledDeletionCount: eventCounts.deletionCanceled,
            postponedDeletions: events ? [] : await postponeDeletions(transaction, now),
            revokedLoginCount: await revokeAllTokens(transaction),
        };
    });
