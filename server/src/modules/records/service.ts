import type {
    SessionRangeQuery,
    SetListQuery,
    SetSummary,
    TrainingSession,
    UpdateSessionRequest,
    UpdateSetRequest,
} from '@solemap/core';

import { ApiError, requireFound } from '../../api-error';
import type { Dependencies, Repositories } from '../../dependencies';
import { findOrCreateTags } from '../tags/service';
import { toSetSummary, toTrainingSession, toTrainingSessions } from './mappers';
import { deriveRepColumns } from './rep-corrections';

interface RecordService {
    listSessions(userId: string, range: SessionRangeQuery): Promise<TrainingSession[]>;
    getSession(userId: string, sessionId: string): Promise<TrainingSession>;
    setCoachNote(
        userId: string,
        sessionId: string,
        request: UpdateSessionRequest,
    ): Promise<TrainingSession>;
    deleteSession(userId: string, sessionId: string): Promise<void>;
    listSessionSets(userId: string, sessionId: string): Promise<SetSummary[]>;
    listRecentSets(userId: string, query: SetListQuery): Promise<SetSummary[]>;
    getSet(userId: string, setId: string): Promise<SetSummary>;
    getCompressedFrames(userId: string, setId: string): Promise<Buffer>;
    updateSet(userId: string, setId: string, changes: UpdateSetRequest): Promise<SetSummary>;
    deleteSet(userId: string, setId: string): Promise<void>;
}

const normalizeCoachNote = (note: string | null): string | null => (note?.trim() ? note : null);

export const createRecordService = ({
    repositories,
    runInTransaction,
    changeNotifier,
    clock,
}: Dependencies): RecordService => {
    const changeWorkout = async (
        { userId, workoutId }: { userId: string; workoutId: string },
        applyChange: (transaction: Repositories) => Promise<void>,
    ): Promise<void> => {
        await runInTransaction(async (transaction) => {
            await transaction.pairings.incrementWorkoutRevision(workoutId);
            await applyChange(transaction);
        });
        changeNotifier.publishChange(userId);
    };

    const getSession: RecordService['getSession'] = async (userId, sessionId) => {
        const record = requireFound(await repositories.sessions.findSession(userId, sessionId));
        return toTrainingSession(record, clock.now());
    };

    const getSet: RecordService['getSet'] = async (userId, setId) =>
        toSetSummary(requireFound(await repositories.sets.findSet(userId, setId)));

    return {
        getSession,
        getSet,

        listSessions: async (userId, { from, to }) =>
            toTrainingSessions(
                await repositories.sessions.listSessionsInRange(
                    userId,
                    new Date(from),
                    new Date(to),
                ),
                clock.now(),
            ),

        setCoachNote: async (userId, sessionId, { coachNote, baseCoachNote }) => {
            const record = requireFound(await repositories.sessions.findSession(userId, sessionId));
            if (record.mode !== 'pt') throw new ApiError('not_pt_mode');
            const newNote = normalizeCoachNote(coachNote);
            await changeWorkout(record, async ({ sessions }) => {
                if (baseCoachNote !== undefined) {
                    const storedNote = requireFound(
                        await sessions.findSession(userId, sessionId),
                    ).coachNote;
                    // A repeat after a lost response finds its own note, and succeeds.
                    if (
                        storedNote !== normalizeCoachNote(baseCoachNote) &&
                        storedNote !== newNote
                    ) {
                        throw new ApiError('coach_note_changed');
                    }
                }
                await sessions.setCoachNote(userId, sessionId, newNote);
            });
            return getSession(userId, sessionId);
        },

        deleteSession: async (userId, sessionId) => {
            const record = requireFound(await repositories.sessions.findSession(userId, sessionId));
            await changeWorkout(record, ({ sessions }) =>
                sessions.deleteSession(userId, sessionId),
            );
        },

        listSessionSets: async (userId, sessionId) => {
            const rows = await repositories.sets.listSessionSets(userId, sessionId);
            // A session exists only while it has a set.
            if (rows.length === 0) throw new ApiError('not_found');
            return rows.map((row, offset) => toSetSummary({ ...row, index: offset + 1 }));
        },

        listRecentSets: async (userId, query) =>
            (await repositories.sets.listRecentSets(userId, query)).map(toSetSummary),

        getCompressedFrames: async (userId, setId) =>
            requireFound(await repositories.sets.findCompressedFrames(userId, setId)),

        updateSet: async (userId, setId, { tags: tagNames, ...changes }) => {
            const { workoutId } = requireFound(await repositories.sets.findSet(userId, setId));
            await runInTransaction(async (transaction) => {
                const { pairings, sets } = transaction;
                const tags = tagNames && (await findOrCreateTags(transaction, userId, tagNames));
                await pairings.incrementWorkoutRevision(workoutId);
                // Read under the workout's lock, so that `reps` includes a concurrent correction.
                const set = requireFound(await sets.findSet(userId, setId));
                await sets.updateSet(userId, setId, {
                    ...changes,
                    ...(await deriveRepColumns(sets, set, changes)),
                    tagIds: tags?.map(({ id }) => id) ?? set.tagIds,
                });
            });
            changeNotifier.publishChange(userId);
            return getSet(userId, setId);
        },

        deleteSet: async (userId, setId) => {
            const record = requireFound(await repositories.sets.findSet(userId, setId));
            await changeWorkout(record, async ({ sets, sessions }) => {
                await sets.deleteSet(userId, setId);
                await sessions.deleteSessionIfEmpty(userId, record.sessionId);
            });
        },
    };
};
