import { randomUUID } from 'node:crypto';

import { createQrPayload, type KioskHealth, type KioskNonce } from '@solemap/core';

import { ApiError } from '../../api-error';
import type { KioskRow } from '../../db/schema';
import type { Dependencies, Repositories } from '../../dependencies';
import { generateNonce, generateSecret, hashText } from '../../secrets';
import { addMs, getElapsedMs, SECOND_MS } from '../../time';
import { endPairing } from '../pairings/lifecycle';

const NONCE_LIFETIME_MS = 60 * SECOND_MS;

/** The minimum interval between two writes of a kiosk's `lastSeenAt`. */
const LAST_SEEN_RESOLUTION_MS = 15 * SECOND_MS;
const OFFLINE_TIMEOUT_MS = 2 * LAST_SEEN_RESOLUTION_MS;

export interface KioskCredentials {
    id: string;
    key: string;
}

export const KIOSK_STATUSES = ['online', 'offline', 'revoked'] as const;

export type KioskSummary = Omit<KioskRow, 'keyHash'> & { isRevoked: boolean; isOnline: boolean };

export interface KioskService {
    createKiosk(details: Pick<KioskRow, 'name' | 'location'>): Promise<KioskCredentials>;
    listKiosks(): Promise<KioskSummary[]>;
    /** Also returns a revoked kiosk to service. */
    rotateKey(kioskId: string): Promise<KioskCredentials>;
    revokeKiosk(kioskId: string): Promise<void>;
    /** Returns the id of the kiosk that has `key`. */
    authenticateKiosk(key: string): Promise<string>;
    createNonce(kioskId: string): Promise<KioskNonce>;
    storeHealth(kioskId: string, health: KioskHealth): Promise<void>;
}

export const isKioskOnline = ({ lastSeenAt }: Pick<KioskRow, 'lastSeenAt'>, now: Date): boolean =>
    lastSeenAt !== null && getElapsedMs(lastSeenAt, now) < OFFLINE_TIMEOUT_MS;

export const getKioskStatus = ({
    isRevoked,
    isOnline,
}: KioskSummary): (typeof KIOSK_STATUSES)[number] => {
    if (isRevoked) return 'revoked';
    return isOnline ? 'online' : 'offline';
};

const setKeyHash = async (
    { kiosks }: Repositories,
    kioskId: string,
    keyHash: string | null,
): Promise<void> => {
    if (!(await kiosks.setKeyHash(kioskId, keyHash))) {
        throw new ApiError('not_found', { message: `No kiosk has the id ${kioskId}` });
    }
};

export const createKioskService = ({
    repositories,
    runInTransaction,
    changeNotifier,
    clock,
}: Omit<Dependencies, 'mailer'>): KioskService => ({
    createKiosk: async ({ name, location }) => {
        const id = randomUUID();
        const key = generateSecret();
        await repositories.kiosks.insertKiosk({
            id,
            name,
            location,
            keyHash: hashText(key),
            createdAt: clock.now(),
            lastSeenAt: null,
            health: null,
        });
        return { id, key };
    },

    listKiosks: async () => {
        const rows = await repositories.kiosks.listKiosks();
        return rows.map(({ keyHash, ...kiosk }) => ({
            ...kiosk,
            isRevoked: keyHash === null,
            isOnline: isKioskOnline(kiosk, clock.now()),
        }));
    },

    rotateKey: async (kioskId) => {
        const key = generateSecret();
        await setKeyHash(repositories, kioskId, hashText(key));
        changeNotifier.publishChange(kioskId);
        return { id: kioskId, key };
    },

    revokeKiosk: async (kioskId) => {
        const userId = await runInTransaction(async (transaction) => {
            await setKeyHash(transaction, kioskId, null);
            const [pairing] = await transaction.pairings.lockUnendedPairings({ kioskId });
            if (pairing) await endPairing(transaction, pairing, 'kiosk', clock.now());
            return pairing?.userId;
        });
        changeNotifier.publishChange(kioskId);
        if (userId) changeNotifier.publishChange(userId);
    },

    authenticateKiosk: async (key) => {
        const kiosk = await repositories.kiosks.findKioskByKey(hashText(key));
        if (!kiosk) throw new ApiError('unauthorized');
        const now = clock.now();
        if (!kiosk.lastSeenAt || getElapsedMs(kiosk.lastSeenAt, now) >= LAST_SEEN_RESOLUTION_MS) {
            await repositories.kiosks.setLastSeenAt(kiosk.id, now);
        }
        return kiosk.id;
    },

    createNonce: async (kioskId) => {
        const nonce = generateNonce();
        const expiresAt = addMs(clock.now(), NONCE_LIFETIME_MS);
        await repositories.kiosks.insertNonce({ nonceHash: hashText(nonce), kioskId, expiresAt });
        return { nonce, qrPayload: createQrPayload(nonce), expiresAt: expiresAt.toISOString() };
    },

    storeHealth: (kioskId, health) => repositories.kiosks.setHealth(kioskId, health),
});
