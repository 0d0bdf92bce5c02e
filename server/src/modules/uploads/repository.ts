import type { UploadReceipt } from '@solemap/core';
import { and, desc, eq, getTableColumns, gte, lt, lte, sql } from 'drizzle-orm';

import { createPlaceholders } from '../../db/columns';
import { type Database, getFirstRow, prepareLazily } from '../../db/database';
import { isUniqueViolation } from '../../db/errors';
import {
    kiosks,
    type PairingChangeRow,
    pairingChanges,
    type PairingRow,
    pairings,
    type PairingSetup,
    sessions,
    setContentColumns,
    setFrames,
    sets,
    type UnconfirmedSetRow,
    unconfirmedSets,
    type UploadReceiptRow,
    uploadReceipts,
    workouts,
} from '../../db/schema';

export type NewSet = Omit<UnconfirmedSetRow, 'reason'>;

export interface PairingHistory extends PairingRow {
    /** Oldest first. */
    changes: Pick<PairingChangeRow, 'previousSetup' | 'changedAt' | 'readAt'>[];
    /** The time of the oldest set that is unconfirmed because the phone was absent. */
    unansweredSince: Date | null;
}

type UploadIds = { kioskId: string; uploadId: string; pairingId: string | null };

interface UploadState {
    receipt: UploadReceipt | null;
    pairing: PairingHistory | null;
}

export interface UploadRepository {
    /** Reads the kiosk's receipt for `uploadId`, and the pairing `pairingId` of any kiosk. */
    findUploadState(ids: UploadIds): Promise<UploadState | undefined>;
    /** The kiosk's last pairing that started before `from`, and its later ones that started by `to`. */
    listKioskPairings(kioskId: string, from: Date, to?: Date): Promise<PairingHistory[]>;
    /** Returns `false` if the kiosk has a receipt for `uploadId`. */
    insertReceipt(receipt: UploadReceiptRow): Promise<boolean>;
    deleteReceipt(kioskId: string, uploadId: string): Promise<void>;
    /**
     * Atomically increments the workout's revision and stores the session, set, frames and
     * receipt. If the kiosk has a receipt for `uploadId`, stores nothing and returns `undefined`.
     */
    insertSet(set: NewSet): Promise<UploadReceipt | undefined>;
}

const userId = sql.placeholder('userId');
const kioskId = sql.placeholder('kioskId');
const uploadId = sql.placeholder('uploadId');
const setId = sql.placeholder('setId');
const isUploadReceipt = and(
    eq(uploadReceipts.kioskId, kioskId),
    eq(uploadReceipts.uploadId, uploadId),
);
const receiptColumns = { setId: uploadReceipts.setId, sessionId: uploadReceipts.sessionId };

const changesQuery = sql`
    select json_build_array(${pairingChanges.previousSetup}, ${pairingChanges.changedAt}, ${pairingChanges.readAt})
    from ${pairingChanges} where ${pairingChanges.pairingId} = ${pairings.id}
    order by ${pairingChanges.sequence}`;
const unansweredSinceQuery = sql`
    select min(${unconfirmedSets.recordedAt}) from ${unconfirmedSets}
    where ${unconfirmedSets.pairingId} = ${pairings.id} and ${eq(unconfirmedSets.reason, 'absent_phone')}`;
const historyColumns = {
    changes: sql`to_json(array(${changesQuery}))`.mapWith(
        (rows: [PairingSetup, string, string | null][]) =>
            rows.map(([previousSetup, changedAt, readAt]) => ({
                previousSetup,
                changedAt: new Date(changedAt),
                readAt: readAt ? new Date(readAt) : null,
            })),
    ),
    unansweredSince: sql`(${unansweredSinceQuery})`.mapWith(unconfirmedSets.recordedAt),
};

export const createUploadRepository = (db: Database): UploadRepository => {
    const getStateStatement = prepareLazily(() =>
        db
            .select({ receipt: receiptColumns, pairing: pairings, history: historyColumns })
            .from(kiosks)
            .leftJoin(uploadReceipts, isUploadReceipt)
            .leftJoin(pairings, eq(pairings.id, sql.placeholder('pairingId')))
            .where(eq(kiosks.id, kioskId))
            .prepare('find_upload_state'),
    );

    const getInsertStatement = prepareLazily(() => {
        const workout = db.$with('locked_workout').as(
            db
                .update(workouts)
                .set({ revision: sql`${workouts.revision} + 1` })
                .where(eq(workouts.id, sql.placeholder('workoutId')))
                .returning({ id: workouts.id }),
        );
        // Reading `workout` takes its lock first. The no-op update returns an existing row's id.
        const session = db.$with('target_session').as(
            db
                .insert(sessions)
                .values({
                    id: sql.placeholder('newSessionId'),
                    userId,
                    kioskId,
                    workoutId: sql`(select ${workout.id} from ${workout})`,
                    mode: sql.placeholder('mode'),
                })
                .onConflictDoUpdate({
                    target: [sessions.workoutId, sessions.mode],
                    set: { coachNote: sessions.coachNote },
                })
                .returning({ id: sessions.id }),
        );
        const sessionId = sql`(select ${session.id} from ${session})`;
        const set = db.$with('new_set').as(
            db.insert(sets).values({
                id: setId,
                userId,
                sessionId,
                ...createPlaceholders(setContentColumns),
            }),
        );
        const compressedFrames = sql.placeholder('compressedFrames');
        const frames = db
            .$with('new_frames')
            .as(db.insert(setFrames).values({ setId, userId, compressedFrames }));
        return db
            .with(workout, session, set, frames)
            .insert(uploadReceipts)
            .values({ kioskId, uploadId, userId, setId, sessionId })
            .returning(receiptColumns)
            .prepare('insert_set');
    });

    return {
        findUploadState: async (ids) => {
            const row = getFirstRow(await getStateStatement().execute(ids));
            return (
                row && {
                    receipt: row.receipt,
                    pairing: row.pairing && { ...row.pairing, ...row.history },
                }
            );
        },
        listKioskPairings: (kioskId, from, to) => {
            const isKioskPairing = eq(pairings.kioskId, kioskId);
            const firstSequence = db
                .select({ sequence: pairings.sequence })
                .from(pairings)
                .where(and(isKioskPairing, lt(pairings.startedAt, from)))
                .orderBy(desc(pairings.sequence))
                .limit(1);
            return db
                .select({ ...getTableColumns(pairings), ...historyColumns })
                .from(pairings)
                .where(
                    and(
                        isKioskPairing,
                        gte(pairings.sequence, sql`coalesce(${firstSequence}, 0)`),
                        to && lte(pairings.startedAt, to),
                    ),
                )
                .orderBy(pairings.sequence);
        },
        insertReceipt: async (receipt) => {
            const { rowCount } = await db
                .insert(uploadReceipts)
                .values(receipt)
                .onConflictDoNothing();
            return rowCount === 1;
        },
        deleteReceipt: async (kioskId, uploadId) => {
            await db.delete(uploadReceipts).where(isUploadReceipt).execute({ kioskId, uploadId });
        },
        insertSet: async (set) => {
            try {
                return getFirstRow(await getInsertStatement().execute(set));
            } catch (error) {
                if (isUniqueViolation(error)) return undefined;
                throw error;
            }
        },
    };
};
