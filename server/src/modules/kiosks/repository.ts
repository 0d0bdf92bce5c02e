import { eq } from 'drizzle-orm';

import { createBatchLookup } from '../../db/batch-lookup';
import { type Database, getFirstRow } from '../../db/database';
import { type KioskRow, kiosks, type NonceRow, nonces } from '../../db/schema';

export interface KioskRepository {
    insertKiosk(kiosk: KioskRow): Promise<void>;
    /** Oldest first. */
    listKiosks(): Promise<KioskRow[]>;
    findKioskByKey(keyHash: string): Promise<Pick<KioskRow, 'id' | 'lastSeenAt'> | undefined>;
    lockKiosk(kioskId: string): Promise<KioskRow | undefined>;
    updateKiosk(kioskId: string, changes: Partial<KioskRow>): Promise<KioskRow | undefined>;
    insertNonce(nonce: NonceRow): Promise<void>;
    /** Returns the deleted row. */
    deleteNonce(nonceHash: string): Promise<NonceRow | undefined>;
}

export const createKioskRepository = (db: Database): KioskRepository => ({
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
    updateKiosk: (kioskId, changes) =>
        db.update(kiosks).set(changes).where(eq(kiosks.id, kioskId)).returning().then(getFirstRow),
    insertNonce: async (nonce) => {
        await db.insert(nonces).values(nonce);
    },
    deleteNonce: (nonceHash) =>
        db.delete(nonces).where(eq(nonces.nonceHash, nonceHash)).returning().then(getFirstRow),
});
