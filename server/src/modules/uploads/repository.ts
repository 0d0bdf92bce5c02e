import type { UploadReceipt } from '@solemap/core';
import { and, eq, sql } from 'drizzle-orm';

import { createPlaceholders } from '../../db/columns';
import { type Database, getFirstRow, prepareLazily } from '../../db/database';
import { isUniqueViolation } from '../../db/errors';
import {
    kiosks,
    type PairingRow,
    pairings,
    type SessionRow,
    sessions,
    setContentColumns,
    setFrames,
    type SetFramesRow,
    type SetRow,
    sets,
    uploadReceipts,
    workouts,
} from '../../db/schema';

type NewSet = Omit<SetRow, 'id' | 'sequence' | 'sessionId'> &
    Pick<SessionRow, 'kioskId' | 'workoutId' | 'mode'> &
    SetFramesRow & {
        uploadId: string;
        /** Used only if the workout has no session in `mode` yet. */
        newSessionId: string;
    };

type UploadIds = { kioskId: string; uploadId: string; pairingId: string | null };

interface UploadState {
    receipt: UploadReceipt | null;
    pairing: PairingRow | null;
}

export interface UploadRepository {
    /** Reads the kiosk's receipt for `uploadId` and its pairing `pairingId`. */
    findUploadState(ids: UploadIds): Promise<UploadState | undefined>;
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
const receiptColumns = { setId: uploadReceipts.setId, sessionId: uploadReceipts.sessionId };

export const createUploadRepository = (db: Database): UploadRepository => {
    const getStateStatement = prepareLazily(() =>
        db
            .select({ receipt: receiptColumns, pairing: pairings })
            .from(kiosks)
            .leftJoin(
                uploadReceipts,
                and(eq(uploadReceipts.kioskId, kioskId), eq(uploadReceipts.uploadId, uploadId)),
            )
            .leftJoin(
                pairings,
                and(eq(pairings.kioskId, kioskId), eq(pairings.id, sql.placeholder('pairingId'))),
            )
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
        findUploadState: (ids) => getStateStatement().execute(ids).then(getFirstRow),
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
