import type { KioskHealth } from '@solemap/core';
import { eq, inArray, sql } from 'drizzle-orm';

import { createBatchLoader, createBatchLookup } from '../../db/batch-lookup';
import { type Database, getFirstRow, prepareLazily } from '../../db/database';
import { type KioskRow, kiosks, type NonceRow, nonces } from '../../db/schema';

export interface KioskRepository {
    insertKiosk(kiosk: KioskRow): Promise<void>;
    /** Oldest first. */
    listKiosks(): Promise<KioskRow[]>;
    findKioskByKey(keyHash: string): Promise<Pick<KioskRow, 'id' | 'lastSeenAt'> | undefined>;
    lockKiosk(kioskId: string): Promise<KioskRow | undefined>;
    setKeyHash(kioskId: string, keyHash: string | null): Promise<KioskRow | undefined>;
    /** Skips a locked kiosk instead of waiting. Concurrent calls store the last one's `now`. */
    setLastSeenAt(kioskId: string, now: Date): Promise<void>;
    setHealth(kioskId: string, health: KioskHealth): Promise<void>;
    insertNonce(nonce: NonceRow): Promise<void>;
    /** Returns the deleted row. */
    deleteNonce(nonceHash: string): Promise<NonceRow | undefined>;
}

export const createKioskRepository = (db: Database): KioskRepository => {
    const getLastSeenLoader = prepareLazily(() => {
        const unlockedIds = db
            .select({ id: kiosks.id })
            .from(kiosks)
            .where(sql`${kiosks.id} = any(${sql.placeholder('kioskIds')})`)
            .for('no key update', { skipLocked: true });
        const statement = db
            .update(kiosks)
            .set({ lastSeenAt: sql`${sql.placeholder('now')}` })
            .where(inArray(kiosks.id, unlockedIds))
            .prepare('set_kiosks_last_seen');
        return createBatchLoader(async (updates: readonly { kioskId: string; now: Date }[]) => {
            const kioskIds = updates.map(({ kioskId }) => kioskId);
            await statement.execute({ kioskIds, now: updates.at(-1)?.now });
            return updates.map(() => undefined);
        });
    });
    const getNonceStatement = prepareLazily(() =>
        db
            .insert(nonces)
            .values({
                nonceHash: sql.placeholder('nonceHash'),
                kioskId: sql.placeholder('kioskId'),
                expiresAt: sql.placeholder('expiresAt'),
            })
            .prepare('insert_nonce'),
    );

    return {
        insertKiosk: async (kiosk) => {
            await db.insert(kiosks).values(kiosk);
        },
        listKiosks: () => db.select().from(kiosks).orderBy(kiosks.createdAt),
        findKioskByKey: createBatchLookup(db, {
            name: 'find_kiosks_by_key',
            keyType: 'text',
            selectRow: (keyHash) =>
                db
                    .select({ id: kiosks.id, lastSeenAt: kiosks.lastSeenAt })
                    .from(kiosks)
                    .where(eq(kiosks.keyHash, keyHash))
                    .limit(1),
        }),
        lockKiosk: (kioskId) =>
            db
                .select()
                .from(kiosks)
                .where(eq(kiosks.id, kioskId))
                .for('no key update')
                .then(getFirstRow),
        setKeyHash: (kioskId, keyHash) =>
            db
                .update(kiosks)
                .set({ keyHash })
                .where(eq(kiosks.id, kioskId))
                .returning()
                .then(getFirstRow),
        setLastSeenAt: (kioskId, now) => getLastSeenLoader().load({ kioskId, now }),
        setHealth: async (kioskId, health) => {
            await db.update(kiosks).set({ health }).where(eq(kiosks.id, kioskId));
        },
        insertNonce: async (nonce) => {
            await getNonceStatement().execute(nonce);
        },
        deleteNonce: (nonceHash) =>
            db.delete(nonces).where(eq(nonces.nonceHash, nonceHash)).returning().then(getFirstRow),
    };
};
