import type {
    SessionRangeQuery,
    SetListQuery,
    SetSummary,
    TrainingSession,
    UpdateSetRequest,
} from '@solemap/core';

import { ApiError, requireFound } from '../../api-error';
import type { Dependencies, Repositories } from '../../dependencies';
import { toSetSummary, toTrainingSession, toTrainingSessions } from './mappers';

interface RecordService {
    listSessions(userId: string, range: SessionRangeQuery): Promise<TrainingSession[]>;
    getSession(userId: string, sessionId: string): Promise<TrainingSession>;
    setCoachNote(
        userId: string,
        sessionId: string,
        coachNote: string | null,
    ): Promise<TrainingSession>;
    deleteSession(userId: string, sessionId: string): Promise<void>;
    listSessionSets(userId: string, sessionId: string): Promise<SetSummary[]>;
    listRecentSets(userId: string, query: SetListQuery): Promise<SetSummary[]>;
    getSet(userId: string, setId: string): Promise<SetSummary>;
    getCompressedFrames(userId: string, setId: string): Promise<Buffer>;
    updateSet(userId: string, setId: string, changes: UpdateSetRequest): Promise<SetSummary>;
    deleteSet(userId: string, setId: string): Promise<void>;
}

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

        setCoachNote: async (userId, sessionId, coachNote) => {
            const record = requireFound(await repositories.sessions.findSession(userId, sessionId));
            if (record.mode !== 'pt') throw new ApiError('not_pt_mode');
            await changeWorkout(record, ({ sessions }) =>
                sessions.setCoachNote(userId, sessionId, coachNote?.trim() ? coachNote : null),
            );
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

        updateSet: async (userId, setId, changes) => {
            if (Object.keys(changes).length > 0) {
                const record = requireFound(await repositories.sets.findSet(userId, setId));
                await changeWorkout(record, ({ sets }) => sets.updateSet(userId, setId, changes));
            }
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
