import { isDeepStrictEqual } from 'node:util';

import type { UpdatePairingRequest } from '@solemap/core';

import type { PairingRow, PairingSetup } from '../../db/schema';
import type { Repositories } from '../../dependencies';
import { resolveExercise } from './lifecycle';

export const EMPTY_SETUP: PairingSetup = {
    mode: null,
    exercise: null,
    loadKg: 0,
    isWarmup: false,
    tagIds: [],
    utcOffsetMinutes: null,
    bodyWeightKg: null,
};

/** The part of a setup that a kiosk reads, and stamps on its uploads. */
const STAMPED_FIELDS = ['mode', 'exercise', 'loadKg'] as const;
export type StampedField = (typeof STAMPED_FIELDS)[number];

const toSetup = ({
    mode,
    exercise,
    loadKg,
    isWarmup,
    tagIds,
    utcOffsetMinutes,
    bodyWeightKg,
}: PairingSetup): PairingSetup => ({
    mode,
    exercise,
    loadKg,
    isWarmup,
    tagIds,
    utcOffsetMinutes,
    bodyWeightKg,
});

/** Returns the setup that follows `setup` once a phone has sent `request`. */
export const applySetupRequest = (
    setup: PairingSetup,
    request: Omit<UpdatePairingRequest, 'tags'>,
): PairingSetup => {
    const mode = request.mode ?? setup.mode;
    const previousChoice = setup.mode === 'pt' ? setup.exercise : null;
    const loadKg = request.loadKg ?? setup.loadKg;
    return {
        ...toSetup(setup),
        mode,
        exercise: mode && resolveExercise(mode, request.exercise ?? previousChoice),
        loadKg,
        isWarmup: request.isWarmup ?? (setup.isWarmup && loadKg === setup.loadKg),
        utcOffsetMinutes: request.utcOffsetMinutes ?? setup.utcOffsetMinutes,
    };
};

/** Gives a locked pairing a new setup, and adds the previous one to its history. */
export const storeSetup = async (
    { pairings }: Repositories,
    pairing: PairingRow,
    setup: PairingSetup,
    now: Date,
): Promise<void> => {
    const previousSetup = toSetup(pairing);
    if (isDeepStrictEqual(setup, previousSetup)) return;

    const isUnread = STAMPED_FIELDS.some((field) => setup[field] !== pairing[field]);
    await pairings.insertChange({
        pairingId: pairing.id,
        previousSetup,
        changedAt: now,
        readAt: isUnread ? null : now,
    });
    const unreadSince = pairing.unreadSince ?? (isUnread ? now : null);
    await pairings.updatePairing(pairing.id, { ...setup, unreadSince });
};

/** Call it in the transaction that changes the profile. Earlier sets keep the earlier weight. */
export const recordBodyWeight = async (
    transaction: Repositories,
    userId: string,
    bodyWeightKg: number | null,
    now: Date,
): Promise<void> => {
    const [pairing] = await transaction.pairings.lockUnendedPairings({ userId });
    if (pairing) await storeSetup(transaction, pairing, { ...toSetup(pairing), bodyWeightKg }, now);
};
