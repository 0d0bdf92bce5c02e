import type { SessionRow, SetRow } from '@solemap/server/db/schema/index';
import type { Repositories } from '@solemap/server/dependencies';
import {
    EMBEDDED_SET_COLUMNS,
    type EmbeddedSet,
    type SessionRecord,
} from '@solemap/server/modules/records/session-repository';
import type { SetRecord, TaggedSetRow } from '@solemap/server/modules/records/set-repository';

import { cascadeDeletes, getTagNames, type Tables } from './tables';

const compareSets = (first: SetRow, second: SetRow): number =>
    first.recordedAt.getTime() - second.recordedAt.getTime() || first.sequence - second.sequence;

const toEmbeddedSet = (set: TaggedSetRow): EmbeddedSet =>
    Object.fromEntries(
        [...EMBEDDED_SET_COLUMNS, 'tags' as const].map((field) => [field, set[field]]),
    ) as EmbeddedSet;

export const createRecordRepositories = (
    tables: Tables,
): Pick<Repositories, 'sessions' | 'sets' | 'exports'> => {
    const listSets = (userId: string, predicate: (set: SetRow) => boolean): TaggedSetRow[] =>
        tables.sets
            .filterRows((set) => set.userId === userId && predicate(set))
            .sort(compareSets)
            .map((set) => ({ ...set, tags: getTagNames(tables, set) }));

    const listSessionSets = (userId: string, sessionId: string): TaggedSetRow[] =>
        listSets(userId, (set) => set.sessionId === sessionId);

    const listSessions = (
        userId: string,
        predicate: (session: SessionRow) => boolean,
    ): SessionRecord[] =>
        tables.sessions
            .filterRows((session) => session.userId === userId && predicate(session))
            .map((session) => ({
                ...session,
                kioskName: tables.kiosks.getRow(session.kioskId).name,
                latestPairing: tables.pairings
                    .filterRows(({ workoutId }) => workoutId === session.workoutId)
                    .reverse()[0],
                sets: listSessionSets(userId, session.id).map(toEmbeddedSet),
            }));

    const toSetRecord = (set: TaggedSetRow): SetRecord & { workoutId: string } => ({
        ...set,
        index: listSessionSets(set.userId, set.sessionId).findIndex(({ id }) => id === set.id) + 1,
        workoutId: tables.sessions.getRow(set.sessionId).workoutId,
    });

    const deleteSession = async (userId: string, sessionId: string): Promise<void> => {
        tables.sessions.deleteRows((row) => row.userId === userId && row.id === sessionId);
        cascadeDeletes(tables);
    };

    return {
        sessions: {
            findSession: async (userId, sessionId) =>
                listSessions(userId, ({ id }) => id === sessionId)[0],
            listWorkoutSessions: async (userId, workoutId) =>
                listSessions(userId, (session) => session.workoutId === workoutId),
            listSessionsInRange: async (userId, from, to) => {
                const sets = listSets(
                    userId,
                    ({ recordedAt }) => recordedAt >= from && recordedAt < to,
                );
                const sessionIds = new Set(sets.map(({ sessionId }) => sessionId));
                return listSessions(userId, ({ id }) => sessionIds.has(id));
            },
            listSessionPage: async (userId, afterSequence, limit) =>
                listSessions(userId, ({ sequence }) => sequence > afterSequence).slice(0, limit),
            setCoachNote: async (userId, sessionId, coachNote) => {
                if (tables.sessions.get(sessionId)?.userId === userId) {
                    tables.sessions.updateRow(sessionId, { coachNote });
                }
            },
            deleteSession,
            deleteSessionIfEmpty: async (userId, sessionId) => {
                if (listSessionSets(userId, sessionId).length === 0) {
                    await deleteSession(userId, sessionId);
                }
            },
        },

        sets: {
            findSet: async (userId, setId) =>
                listSets(userId, ({ id }) => id === setId).map(toSetRecord)[0],
            listSessionSets: async (userId, sessionId) => listSessionSets(userId, sessionId),
            listRecentSets: async (userId, { limit, exercise }) =>
                listSets(userId, (set) => !exercise || set.exercise === exercise)
                    .reverse()
                    .slice(0, limit)
                    .map(toSetRecord),
            findCompressedFrames: async (userId, setId) => {
                const row = tables.setFrames.get(setId);
                return row?.userId === userId ? row.compressedFrames : undefined;
            },
            updateSet: async (userId, setId, changes) => {
                if (tables.sets.get(setId)?.userId === userId) {
                    tables.sets.updateRow(setId, changes);
                }
            },
            deleteSet: async (userId, setId) => {
                tables.sets.deleteRows((set) => set.userId === userId && set.id === setId);
                cascadeDeletes(tables);
            },
        },

        exports: {
            insertLink: async (link) => {
                tables.exportLinks.set(link.tokenHash, link);
            },
            findLink: async (tokenHash) => tables.exportLinks.get(tokenHash),
            listSetPage: async (userId, after, limit) =>
                listSets(userId, (set) => !after || compareSets(set, after) > 0)
                    .slice(0, limit)
                    .map((set) => {
                        const { mode, coachNote, kioskId } = tables.sessions.getRow(set.sessionId);
                        const kioskName = tables.kiosks.getRow(kioskId).name;
                        return { ...set, mode, coachNote, kioskName };
                    }),
        },
    };
};
