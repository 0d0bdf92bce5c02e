import { and, desc, eq, getTableColumns, isNull, or, type SQL, sql } from 'drizzle-orm';

import { createBatchLookup } from '../../db/batch-lookup';
import { selectTagNames } from '../../db/columns';
import { type Database, getFirstRow, prepareLazily } from '../../db/database';
import {
    type KioskRow,
    kiosks,
    type PairingChangeRow,
    pairingChanges,
    type PairingRow,
    pairings,
    unconfirmedSets,
    type UserRow,
    users,
    type WorkoutRow,
    workouts,
} from '../../db/schema';

export type PairingOwner = { userId: string } | { kioskId: string };
export type PairingRecord = PairingRow & { kioskName: string; tags: string[] };
export type LatestPairingRecord = PairingRecord & {
    workoutRevision: number;
    unconfirmedSetCount: number;
};
export type PhoneHeartbeat = Pick<
    PairingRow,
    'lastHeartbeatAt' | 'lastPhoneHeartbeatAt' | 'phoneHeartbeatGaps'
>;
type KioskPairingRecord = Pick<PairingRow & UserRow, keyof typeof kioskPairingColumns>;

/** An "unended" pairing has no stored `endedAt`. It may have expired all the same. */
export interface PairingRepository {
    insertWorkout(workout: WorkoutRow): Promise<void>;
    incrementWorkoutRevision(workoutId: string): Promise<void>;
    insertPairing(pairing: Omit<PairingRow, 'sequence'>): Promise<void>;
    updatePairing(pairingId: string, changes: Partial<PairingRow>): Promise<void>;
    updateUnendedPairing(pairingId: string, changes: Partial<PairingRow>): Promise<void>;
    /** Has no effect on a pairing with a stored `endedAt`. */
    setPhoneHeartbeat(pairingId: string, heartbeat: PhoneHeartbeat): Promise<void>;
    insertChange(change: Omit<PairingChangeRow, 'sequence'>): Promise<void>;
    /** Clears `unreadSince`, and sets `readAt` on the pairing's unread changes. */
    markPairingRead(pairingId: string, readAt: Date): Promise<void>;
    lockPairing(owner: PairingOwner, pairingId: string): Promise<PairingRecord | undefined>;
    /** Locks in creation order, so that two users who swap kiosks cannot deadlock. */
    lockUnendedPairings(...owners: PairingOwner[]): Promise<PairingRow[]>;
    findLatestPairing(userId: string): Promise<LatestPairingRecord | undefined>;
    findPairingByRequest(userId: string, requestId: string): Promise<PairingRecord | undefined>;
    findPairedKiosk(
        userId: string,
        pairingId: string,
    ): Promise<(Pick<KioskRow, 'lastSeenAt'> & Pick<PairingRow, 'unreadSince'>) | undefined>;
    findKioskPairing(kioskId: string, pairingId: string): Promise<PairingRow | undefined>;
    findLatestKioskPairing(kioskId: string): Promise<KioskPairingRecord | undefined>;
}

const pairingColumns = getTableColumns(pairings);
const recordColumns = {
    ...pairingColumns,
    kioskName: kiosks.name,
    tags: selectTagNames(pairings.tagIds).as('tags'),
};
/** Every kiosk reads these each second, so they are only those that its status needs. */
const kioskPairingColumns = {
    id: pairings.id,
    mode: pairings.mode,
    exercise: pairings.exercise,
    loadKg: pairings.loadKg,
    lastHeartbeatAt: pairings.lastHeartbeatAt,
    unreadSince: pairings.unreadSince,
    endedAt: pairings.endedAt,
    endReason: pairings.endReason,
    endReadAt: pairings.endReadAt,
    displayName: users.displayName,
    unit: users.unit,
};
const isPairingKiosk = eq(kiosks.id, pairings.kioskId);
const isUnended = isNull(pairings.endedAt);

const isOwnedBy = (owner: PairingOwner): SQL =>
    'userId' in owner ? eq(pairings.userId, owner.userId) : eq(pairings.kioskId, owner.kioskId);

/** A literal limit lets PostgreSQL reuse one plan; Drizzle's is a parameter. */
const isLatestPairing = (filter: SQL): SQL =>
    sql`${pairings.id} = (
        select ${pairings.id} from ${pairings} where ${filter}
        order by ${desc(pairings.sequence)} limit 1
    )`;

export const createPairingRepository = (db: Database): PairingRepository => {
    const getKioskPairingStatement = prepareLazily(() =>
        db
            .select()
            .from(pairings)
            .where(
                and(
                    eq(pairings.id, sql.placeholder('pairingId')),
                    eq(pairings.kioskId, sql.placeholder('kioskId')),
                ),
            )
            .prepare('find_kiosk_pairing'),
    );
    const getPairedKioskStatement = prepareLazily(() =>
        db
            .select({ lastSeenAt: kiosks.lastSeenAt, unreadSince: pairings.unreadSince })
            .from(pairings)
            .innerJoin(kiosks, isPairingKiosk)
            .where(
                and(
                    eq(pairings.id, sql.placeholder('pairingId')),
                    eq(pairings.userId, sql.placeholder('userId')),
                ),
            )
            .prepare('find_paired_kiosk'),
    );
    const getHeartbeatStatement = prepareLazily(() => {
        const bindField = (field: keyof PhoneHeartbeat): SQL =>
            sql`${sql.param(sql.placeholder(field), pairings[field])}`;
        return db
            .update(pairings)
            .set({
                lastHeartbeatAt: bindField('lastHeartbeatAt'),
                lastPhoneHeartbeatAt: bindField('lastPhoneHeartbeatAt'),
                phoneHeartbeatGaps: bindField('phoneHeartbeatGaps'),
            })
            .where(and(eq(pairings.id, sql.placeholder('pairingId')), isUnended))
            .prepare('set_phone_heartbeat');
    });

    return {
        insertWorkout: async (workout) => {
            await db.insert(workouts).values(workout);
        },
        incrementWorkoutRevision: async (workoutId) => {
            await db
                .update(workouts)
                .set({ revision: sql`${workouts.revision} + 1` })
                .where(eq(workouts.id, workoutId));
        },
        insertPairing: async (pairing) => {
            await db.insert(pairings).values(pairing);
        },
        updatePairing: async (pairingId, changes) => {
            await db.update(pairings).set(changes).where(eq(pairings.id, pairingId));
        },
        updateUnendedPairing: async (pairingId, changes) => {
            await db
                .update(pairings)
                .set(changes)
                .where(and(eq(pairings.id, pairingId), isUnended));
        },
        setPhoneHeartbeat: async (pairingId, heartbeat) => {
            await getHeartbeatStatement().execute({ pairingId, ...heartbeat });
        },
        insertChange: async (change) => {
            await db.insert(pairingChanges).values(change);
        },
        markPairingRead: async (pairingId, readAt) => {
            const isUnread = and(
                eq(pairingChanges.pairingId, pairingId),
                isNull(pairingChanges.readAt),
            );
            await db
                .with(
                    db
                        .$with('read_changes')
                        .as(db.update(pairingChanges).set({ readAt }).where(isUnread)),
                )
                .update(pairings)
                .set({ unreadSince: null })
                .where(eq(pairings.id, pairingId));
        },
        lockPairing: (owner, pairingId) =>
            db
                .select(recordColumns)
                .from(pairings)
                .innerJoin(kiosks, isPairingKiosk)
                .where(and(eq(pairings.id, pairingId), isOwnedBy(owner)))
                .for('no key update', { of: pairings })
                .then(getFirstRow),
        lockUnendedPairings: (...owners) =>
            db
                .select()
                .from(pairings)
                .where(and(or(...owners.map(isOwnedBy)), isUnended))
                .orderBy(pairings.sequence)
                .for('no key update'),
        findLatestPairing: createBatchLookup(db, {
            name: 'find_latest_pairings',
            keyType: 'uuid',
            selectRow: (userId) =>
                db
                    .select({
                        ...recordColumns,
                        workoutRevision: workouts.revision,
                        unconfirmedSetCount: db
                            .$count(unconfirmedSets, eq(unconfirmedSets.userId, pairings.userId))
                            .as('unconfirmed_set_count'),
                    })
                    .from(pairings)
                    .innerJoin(kiosks, isPairingKiosk)
                    .innerJoin(workouts, eq(workouts.id, pairings.workoutId))
                    .where(isLatestPairing(eq(pairings.userId, userId)))
                    .limit(1),
        }),
        findPairingByRequest: (userId, requestId) =>
            db
                .select(recordColumns)
                .from(pairings)
                .innerJoin(kiosks, isPairingKiosk)
                .where(and(eq(pairings.requestId, requestId), isOwnedBy({ userId })))
                .then(getFirstRow),
        findPairedKiosk: (userId, pairingId) =>
            getPairedKioskStatement().execute({ userId, pairingId }).then(getFirstRow),
        findKioskPairing: (kioskId, pairingId) =>
            getKioskPairingStatement().execute({ kioskId, pairingId }).then(getFirstRow),
        findLatestKioskPairing: createBatchLookup(db, {
            name: 'find_latest_kiosk_pairings',
            keyType: 'uuid',
            selectRow: (kioskId) =>
                db
                    .select(kioskPairingColumns)
                    .from(pairings)
                    .innerJoin(users, eq(users.id, pairings.userId))
                    .where(isLatestPairing(eq(pairings.kioskId, kioskId)))
                    .limit(1),
        }),
    };
};
