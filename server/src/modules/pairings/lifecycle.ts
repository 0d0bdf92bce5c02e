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
import type { PairingRecord, PhoneHeartbeat } from './repository';

const HEARTBEAT_TIMEOUT_MS = PAIRING_TIMEOUT_MINUTES * MINUTE_MS;
const HEARTBEAT_WRITE_INTERVAL_MS = 30 * SECOND_MS;
/** Bounds how long other people on the platform can keep a forgotten pairing open. */
const KIOSK_HEARTBEAT_WINDOW_MS = HOUR_MS;
/** An online kiosk reads a change well within this time. */
const KIOSK_READ_TIMEOUT_MS = 5 * SECOND_MS;

/** Returns when the pairing ended, or else when it expires without another heartbeat. */
export const getClosingTime = ({ endedAt, lastHeartbeatAt }: PairingTimes): Date =>
    endedAt ?? addMs(lastHeartbeatAt, HEARTBEAT_TIMEOUT_MS);

/** Returns when the pairing ended or expired, or `null` if it is open at `now`. */
export const getEndedAt = (pairing: PairingTimes, now: Date): Date | null => {
    const closingTime = getClosingTime(pairing);
    return pairing.endedAt || closingTime <= now ? closingTime : null;
};

/** Whether the phone's last heartbeat before `instant` was over the heartbeat timeout earlier. */
export const isPhoneAbsent = (pairing: PairingRow, instant: Date): boolean => {
    const timeMs = instant.getTime();
    const gap = pairing.phoneHeartbeatGaps.find(({ toMs }) => timeMs < toMs);
    return timeMs - (gap?.fromMs ?? pairing.lastPhoneHeartbeatAt.getTime()) > HEARTBEAT_TIMEOUT_MS;
};

/** Whether the phone was absent at `instant`, or at any time before. */
export const hasPhoneBeenAbsent = (pairing: PairingRow, instant: Date): boolean =>
    isPhoneAbsent(pairing, instant) ||
    pairing.phoneHeartbeatGaps.some(({ toMs }) => toMs <= instant.getTime());

/** Returns the latest instant up to which the phone is known to have been present throughout. */
export const getFirstAbsenceStart = ({
    phoneHeartbeatGaps,
    lastPhoneHeartbeatAt,
}: PairingRow): Date =>
    addMs(
        new Date(phoneHeartbeatGaps.at(0)?.fromMs ?? lastPhoneHeartbeatAt),
        HEARTBEAT_WRITE_INTERVAL_MS,
    );

export const isReadOverdue = (
    { unreadSince }: Pick<PairingRow, 'unreadSince'>,
    now: Date,
): boolean => unreadSince !== null && getElapsedMs(unreadSince, now) >= KIOSK_READ_TIMEOUT_MS;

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

/** Returns the columns that a heartbeat of the phone at `now` sets. */
export const createPhoneHeartbeat = (pairing: PairingRow, now: Date): PhoneHeartbeat => {
    const gap = { fromMs: pairing.lastPhoneHeartbeatAt.getTime(), toMs: now.getTime() };
    return {
        lastHeartbeatAt: now,
        lastPhoneHeartbeatAt: now,
        phoneHeartbeatGaps: pairing.phoneHeartbeatGaps.concat(
            isPhoneAbsent(pairing, now) ? gap : [],
        ),
    };
};

/** Returns `pairing` with the heartbeat applied. */
export const recordPhoneHeartbeat = async <Row extends PairingRow>(
    { pairings }: Repositories,
    pairing: Row,
    now: Date,
): Promise<Row> => {
    const isDue = getElapsedMs(pairing.lastPhoneHeartbeatAt, now) >= HEARTBEAT_WRITE_INTERVAL_MS;
    if (!isDue || getEndedAt(pairing, now)) return pairing;
    const heartbeat = createPhoneHeartbeat(pairing, now);
    await pairings.setPhoneHeartbeat(pairing.id, heartbeat);
    return { ...pairing, ...heartbeat };
};

const extendPairing = async (
    { pairings }: Repositories,
    pairing: PairingRow,
    now: Date,
): Promise<void> => {
    const isDue = getElapsedMs(pairing.lastHeartbeatAt, now) >= HEARTBEAT_WRITE_INTERVAL_MS;
    if (isDue && !getEndedAt(pairing, now)) {
        await pairings.updateUnendedPairing(pairing.id, { lastHeartbeatAt: now });
    }
};

/** Someone is on the platform, who may or may not be the pairing's user. */
export const recordKioskHeartbeat = async (
    repositories: Repositories,
    pairing: PairingRow,
    now: Date,
): Promise<void> => {
    if (getElapsedMs(pairing.lastPhoneHeartbeatAt, now) <= KIOSK_HEARTBEAT_WINDOW_MS) {
        await extendPairing(repositories, pairing, now);
    }
};

/** A confirmed set shows that the user is present and that the kiosk is online. */
export const recordConfirmedUpload = async (
    repositories: Repositories,
    pairing: PairingRow,
    now: Date,
): Promise<void> => {
    await extendPairing(repositories, pairing, now);
    if (isReadOverdue(pairing, now)) {
        await repositories.pairings.updateUnendedPairing(pairing.id, { unreadSince: now });
    }
};
