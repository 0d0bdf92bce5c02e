import { randomUUID } from 'node:crypto';

import { type CreatePairingRequest, normalizeNonce, type Pairing } from '@solemap/core';

import type { KioskRow, PairingRow, PairingSetup } from '../../db/schema';
import type { Repositories, Transaction } from '../../dependencies';
import { hashText } from '../../secrets';
import { type Clock, getElapsedMs, MINUTE_MS } from '../../time';
import { lockPrincipal, type Principal } from '../accounts/token-service';
import { endPairing, toPairing } from './lifecycle';
import type { PairingRecord } from './repository';
import { applySetupRequest, EMPTY_SETUP } from './setup';

const MAX_WORKOUT_GAP_MS = 30 * MINUTE_MS;

interface ScanResult {
    pairing: Pairing;
    affectedUserIds: Set<string>;
}

/** Returns the nonce's kiosk, locked, or `null` if the nonce is not valid. */
const consumeNonce = async (
    { kiosks }: Repositories,
    typedNonce: string,
    now: Date,
): Promise<KioskRow | null> => {
    const nonce = normalizeNonce(typedNonce);
    const row = nonce && (await kiosks.deleteNonce(hashText(nonce)));
    if (!row || row.expiresAt <= now) return null;
    const kiosk = await kiosks.lockKiosk(row.kioskId);
    return kiosk?.keyHash ? kiosk : null;
};

/** Returns the user's latest pairing, if it closed recently and not by the user's choice. */
const findInterruptedPairing = async (
    { pairings }: Repositories,
    userId: string,
    now: Date,
): Promise<PairingRecord | undefined> => {
    const latest = await pairings.findLatestPairing(userId);
    const isInterrupted =
        latest?.endedAt &&
        latest.endReason !== 'user' &&
        getElapsedMs(latest.endedAt, now) < MAX_WORKOUT_GAP_MS;
    return isInterrupted ? latest : undefined;
};

const createWorkout = async ({ pairings }: Repositories, userId: string): Promise<string> => {
    const id = randomUUID();
    await pairings.insertWorkout({ id, userId, revision: 0 });
    return id;
};

/** Tags outlast any interruption. A rescan of the paired kiosk keeps the whole setup. */
const getInheritedSetup = (previous: PairingRow | undefined, kioskId: string): PairingSetup => {
    if (!previous) return EMPTY_SETUP;
    const isRescan = previous.kioskId === kioskId && previous.endReason === 'replaced';
    return isRescan ? previous : { ...EMPTY_SETUP, tagIds: previous.tagIds };
};

/**
 * Opens the pairing that a scan asks for, or returns `null` if its nonce is refused.
 * The lock order is user, kiosk, pairings; any other order deadlocks with a crossing scan.
 */
export const applyScan = async (
    transaction: Transaction,
    clock: Clock,
    principal: Principal,
    { nonce, requestId, ...setupRequest }: CreatePairingRequest,
): Promise<ScanResult | null> => {
    const { userId, familyId } = principal;
    await lockPrincipal(transaction, principal);
    const original =
        requestId && (await transaction.pairings.findPairingByRequest(userId, requestId));
    if (original) return { pairing: toPairing(original, clock.now()), affectedUserIds: new Set() };

    // Under the user's lock, each of several concurrent scans sees the refusals before it.
    await transaction.rateLimiter.checkLimit('refusedNoncesPerUser', userId);
    const kiosk = await consumeNonce(transaction, nonce, clock.now());
    if (!kiosk) {
        await transaction.rateLimiter.consumePoint('refusedNoncesPerUser', userId);
        return null;
    }

    const conflicts = await transaction.pairings.lockUnendedPairings(
        { userId },
        { kioskId: kiosk.id },
    );
    // Read after the last lock, so that no pairing ends before it started.
    const now = clock.now();
    for (const conflict of conflicts) {
        const endReason = conflict.userId === userId ? 'replaced' : 'takeover';
        await endPairing(transaction, conflict, endReason, now);
    }

    const previous = await findInterruptedPairing(transaction, userId, now);
    const row = {
        id: randomUUID(),
        userId,
        kioskId: kiosk.id,
        workoutId:
            previous?.kioskId === kiosk.id
                ? previous.workoutId
                : await createWorkout(transaction, userId),
        familyId,
        requestId: requestId ?? null,
        ...applySetupRequest(getInheritedSetup(previous, kiosk.id), setupRequest),
        bodyWeightKg: (await transaction.users.findUser(userId))?.bodyWeightKg ?? null,
        startedAt: now,
        lastHeartbeatAt: now,
        lastPhoneHeartbeatAt: now,
        phoneHeartbeatGaps: [],
        unreadSince: now,
        endedAt: null,
        endReason: null,
        endReadAt: null,
    };
    await transaction.pairings.insertPairing(row);
    return {
        pairing: toPairing({ ...row, kioskName: kiosk.name, tags: previous?.tags ?? [] }, now),
        affectedUserIds: new Set([userId, ...conflicts.map((conflict) => conflict.userId)]),
    };
};
