import {
    type EndReason,
    type Exercise,
    type Mode,
    type Pairing,
    PAIRING_TIMEOUT_MINUTES,
    type PairingState,
} from '@solemap/core';

import type { PairingRow, PairingTimes } from '../../db/schema';
import type { Repositories } from '../../dependencies';
import { addMs, getElapsedMs, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../time';
import type { PairingRecord } from './repository';

const HEARTBEAT_TIMEOUT_MS = PAIRING_TIMEOUT_MINUTES * MINUTE_MS;
const HEARTBEAT_WRITE_INTERVAL_MS = 30 * SECOND_MS;
/** Bounds how long other people on the platform can keep a forgotten pairing open. */
const KIOSK_HEARTBEAT_WINDOW_MS = HOUR_MS;

/** Returns when the pairing ended or expired, or `null` if it is open at `now`. */
export const getEndedAt = (pairing: PairingTimes, now: Date): Date | null => {
    const expiresAt = addMs(pairing.lastHeartbeatAt, HEARTBEAT_TIMEOUT_MS);
    return pairing.endedAt ?? (expiresAt <= now ? expiresAt : null);
};

export const getPairingState = (
    pairing: PairingTimes & Pick<PairingRow, 'mode' | 'endReason'>,
    now: Date,
): PairingState => {
    if (!getEndedAt(pairing, now)) return pairing.mode ? 'active' : 'pending';
    return (pairing.endReason ?? 'timeout') === 'timeout' ? 'expired' : 'ended';
};

export const resolveExercise = (mode: Mode, chosenExercise?: Exercise | null): Exercise =>
    mode === 'pt' ? (chosenExercise ?? 'squat') : mode;

export const toPairing = (record: Omit<PairingRecord, 'sequence'>, now: Date): Pairing => {
    const state = getPairingState(record, now);
    return {
        id: record.id,
        userId: record.userId,
        kioskId: record.kioskId,
        kioskName: record.kioskName,
        mode: record.mode,
        exercise: record.exercise,
        loadKg: record.loadKg,
        isWarmup: record.isWarmup,
        tags: record.tags,
        state,
        endReason: state === 'expired' ? 'timeout' : record.endReason,
        startedAt: record.startedAt.toISOString(),
        endedAt: getEndedAt(record, now)?.toISOString() ?? null,
        lastHeartbeatAt: record.lastHeartbeatAt.toISOString(),
    };
};

/** Stores the end of a locked pairing. One that has expired keeps that instant and reason. */
export const endPairing = (
    transaction: Repositories,
    pairing: PairingRow,
    endReason: EndReason,
    now: Date,
): Promise<void> => {
    const expiredAt = getEndedAt(pairing, now);
    return transaction.pairings.updateUnendedPairing(
        pairing.id,
        expiredAt ? { endedAt: expiredAt, endReason: 'timeout' } : { endedAt: now, endReason },
    );
};

/** Returns `pairing` with the heartbeat applied. */
export const recordPhoneHeartbeat = async <Row extends PairingRow>(
    { pairings }: Repositories,
    pairing: Row,
    now: Date,
): Promise<Row> => {
    const isDue = getElapsedMs(pairing.lastPhoneHeartbeatAt, now) >= HEARTBEAT_WRITE_INTERVAL_MS;
    if (!isDue || getEndedAt(pairing, now)) return pairing;
    await pairings.setPhoneHeartbeat(pairing.id, now);
    return { ...pairing, lastHeartbeatAt: now, lastPhoneHeartbeatAt: now };
};

export const recordKioskHeartbeat = async (
    { pairings }: Repositories,
    pairing: PairingRow,
    now: Date,
): Promise<void> => {
    if (
        !getEndedAt(pairing, now) &&
        getElapsedMs(pairing.lastHeartbeatAt, now) >= HEARTBEAT_WRITE_INTERVAL_MS &&
        getElapsedMs(pairing.lastPhoneHeartbeatAt, now) <= KIOSK_HEARTBEAT_WINDOW_MS
    ) {
        await pairings.updateUnendedPairing(pairing.id, { lastHeartbeatAt: now });
    }
};
