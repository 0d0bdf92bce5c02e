import { SET_BASE_FIELDS, type SetBase } from '@solemap/core';
import {
    and,
    desc,
    eq,
    getTableColumns,
    gt,
    gte,
    lt,
    notExists,
    type SQL,
    sql,
    type SQLWrapper,
} from 'drizzle-orm';

import { selectTagNames } from '../../db/columns';
import { type Database, getFirstRow, prepareLazily } from '../../db/database';
import {
    kiosks,
    pairings,
    type PairingTimes,
    type SessionRow,
    sessions,
    type SetRow,
    sets,
} from '../../db/schema';

type DerivedField = 'index' | 'tags';
type StoredField = Exclude<keyof SetBase, DerivedField>;
export type EmbeddedSet = Pick<SetRow, StoredField | 'overview'> & Pick<SetBase, 'tags'>;

export interface SessionRecord extends SessionRow {
    kioskName: string;
    latestPairing: PairingTimes;
    /** By `recordedAt`, then arrival. Never empty. */
    sets: EmbeddedSet[];
}

/** Lists are in creation order. */
export interface SessionRepository {
    findSession(userId: string, sessionId: string): Promise<SessionRecord | undefined>;
    listWorkoutSessions(userId: string, workoutId: string): Promise<SessionRecord[]>;
    /** The sessions with a set recorded in `[from, to)`. */
    listSessionsInRange(userId: string, from: Date, to: Date): Promise<SessionRecord[]>;
    listSessionPage(userId: string, afterSequence: number, limit: number): Promise<SessionRecord[]>;
    setCoachNote(userId: string, sessionId: string, coachNote: string | null): Promise<void>;
    deleteSession(userId: string, sessionId: string): Promise<void>;
    deleteSessionIfEmpty(userId: string, sessionId: string): Promise<void>;
}

interface SessionStatement {
    execute(values: { userId: string; [name: string]: unknown }): Promise<SessionRecord[]>;
}

const storedFields = SET_BASE_FIELDS.filter(
    (field): field is StoredField => field !== 'index' && field !== 'tags',
);
export const EMBEDDED_SET_COLUMNS = [...storedFields, 'overview'] as const;
const embeddedColumns = EMBEDDED_SET_COLUMNS.map(
    (field) => sql`${sets[field]} as ${sql.identifier(field)}`,
);

const embeddedSets = sql`(
    select json_agg(embedded order by ${sets.recordedAt}, ${sets.sequence})
    from ${sets}, lateral (
        select ${sql.join(embeddedColumns, sql`, `)}, ${selectTagNames(sets.tagIds)} as tags
    ) as embedded
    where ${sets.sessionId} = ${sessions.id}
)`.mapWith((rows: (Omit<EmbeddedSet, 'recordedAt'> & { recordedAt: string })[]) =>
    rows.map((row) => ({ ...row, recordedAt: new Date(row.recordedAt) })),
);

/** Unlike `in (…)`, an array is planned as primary key lookups whatever the history's size. */
const hasIdIn = (subquery: SQLWrapper): SQL => sql`${sessions.id} = any(array${subquery})`;

const isUserSession = (userId: string, sessionId: string): SQL | undefined =>
    and(eq(sessions.userId, userId), eq(sessions.id, sessionId));

export const createSessionRepository = (db: Database): SessionRepository => {
    const prepareSelect = (name: string, createFilter: () => SQL): (() => SessionStatement) =>
        prepareLazily(() => {
            const latestPairing = db
                .select({ endedAt: pairings.endedAt, lastHeartbeatAt: pairings.lastHeartbeatAt })
                .from(pairings)
                .where(eq(pairings.workoutId, sessions.workoutId))
                .orderBy(desc(pairings.sequence))
                .limit(1)
                .as('latest_pairing');
            const { endedAt, lastHeartbeatAt } = latestPairing;
            return db
                .select({
                    ...getTableColumns(sessions),
                    kioskName: kiosks.name,
                    latestPairing: { endedAt, lastHeartbeatAt },
                    sets: embeddedSets,
                })
                .from(sessions)
                .innerJoin(kiosks, eq(kiosks.id, sessions.kioskId))
                .crossJoinLateral(latestPairing)
                .where(and(eq(sessions.userId, sql.placeholder('userId')), createFilter()))
                .orderBy(sessions.sequence)
                .prepare(name);
        });

    const getSessionStatement = prepareSelect('find_session', () =>
        eq(sessions.id, sql.placeholder('sessionId')),
    );
    const getWorkoutStatement = prepareSelect('list_workout_sessions', () =>
        eq(sessions.workoutId, sql.placeholder('workoutId')),
    );
    const getRangeStatement = prepareSelect('list_sessions_in_range', () => {
        const isInRange = and(
            eq(sets.userId, sql.placeholder('userId')),
            gte(sets.recordedAt, sql.placeholder('from')),
            lt(sets.recordedAt, sql.placeholder('to')),
        );
        return hasIdIn(db.selectDistinct({ id: sets.sessionId }).from(sets).where(isInRange));
    });
    const getPageStatement = prepareSelect('list_session_page', () => {
        const isAfterCursor = and(
            eq(sessions.userId, sql.placeholder('userId')),
            gt(sessions.sequence, sql.placeholder('afterSequence')),
        );
        return hasIdIn(
            db
                .select({ id: sessions.id })
                .from(sessions)
                .where(isAfterCursor)
                .orderBy(sessions.sequence)
                .limit(sql.placeholder('limit')),
        );
    });

    return {
        findSession: (userId, sessionId) =>
            getSessionStatement().execute({ userId, sessionId }).then(getFirstRow),
        listWorkoutSessions: (userId, workoutId) =>
            getWorkoutStatement().execute({ userId, workoutId }),
        listSessionsInRange: (userId, from, to) =>
            getRangeStatement().execute({ userId, from, to }),
        listSessionPage: (userId, afterSequence, limit) =>
            getPageStatement().execute({ userId, afterSequence, limit }),
        setCoachNote: async (userId, sessionId, coachNote) => {
            await db.update(sessions).set({ coachNote }).where(isUserSession(userId, sessionId));
        },
        deleteSession: async (userId, sessionId) => {
            await db.delete(sessions).where(isUserSession(userId, sessionId));
        },
        deleteSessionIfEmpty: async (userId, sessionId) => {
            const isEmpty = notExists(db.select().from(sets).where(eq(sets.sessionId, sessionId)));
            await db.delete(sessions).where(and(isUserSession(userId, sessionId), isEmpty));
        },
    };
};
