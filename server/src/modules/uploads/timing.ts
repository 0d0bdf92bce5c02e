import { instantInputSchema } from '@solemap/core';

import type { PairingRow } from '../../db/schema';
import type { Repositories } from '../../dependencies';
import { DAY_MS, getElapsedMs, HOUR_MS, SECOND_MS } from '../../time';
import { getEndedAt, getPairingState } from '../pairings/lifecycle';

const LATE_UPLOAD_WINDOW_MS = 7 * DAY_MS;
/** A kiosk learns of a pairing's end only at its next read. */
const END_TOLERANCE_MS = 5 * SECOND_MS;
/** A network outage expires a pairing while its user goes on lifting. */
const EXPIRY_TOLERANCE_MS = HOUR_MS;

const reportedInstantSchema = instantInputSchema.nullish();

/** Replaces a `recordedAt` that is missing, unreadable or impossible, as from a wrong clock. */
export const resolveRecordedAt = (
    pairing: PairingRow,
    reportedInstant: string | null | undefined,
    now: Date,
): Date => {
    const { data: instant } = reportedInstantSchema.safeParse(reportedInstant);
    const reportedAt = instant && new Date(instant);
    return reportedAt && reportedAt >= pairing.startedAt && reportedAt <= now
        ? reportedAt
        : (getEndedAt(pairing, now) ?? now);
};

/** Returns why a set that started at `recordedAt` cannot belong to `pairing`, or `null`. */
export const findTimingViolation = async (
    { pairings }: Repositories,
    pairing: PairingRow,
    recordedAt: Date,
    now: Date,
): Promise<string | null> => {
    const endedAt = getEndedAt(pairing, now);
    if (!endedAt) return null;
    if (getElapsedMs(endedAt, now) > LATE_UPLOAD_WINDOW_MS) {
        return `The pairing closed more than ${LATE_UPLOAD_WINDOW_MS / DAY_MS} days ago`;
    }

    const state = getPairingState(pairing, now);
    const toleranceMs = state === 'expired' ? EXPIRY_TOLERANCE_MS : END_TOLERANCE_MS;
    if (getElapsedMs(endedAt, recordedAt) > toleranceMs) {
        return `recordedAt is more than ${toleranceMs / SECOND_MS} s after the pairing ${state}`;
    }

    const nextPairing = await pairings.findNextKioskPairing(pairing);
    return nextPairing && getElapsedMs(nextPairing.startedAt, recordedAt) > END_TOLERANCE_MS
        ? "recordedAt is after the start of the kiosk's next pairing"
        : null;
};
