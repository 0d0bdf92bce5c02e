import type { UnconfirmedSetRow } from '../../db/schema';
import { clampInstant, getElapsedMs, MINUTE_MS, SECOND_MS } from '../../time';
import { getClosingTime, getEndedAt, getPairingState, isPhoneAbsent } from '../pairings/lifecycle';
import type { ParsedUpload } from './parse-upload';
import type { PairingHistory } from './repository';

/** A kiosk learns of a change only at its next read, and of the server's time with a delay. */
const READ_TOLERANCE_MS = 5 * SECOND_MS;
/** How fast the clock of an offline kiosk may run without the loss of a set. */
const CLOCK_TOLERANCE_MS = 10 * MINUTE_MS;

export interface AssignmentContext {
    upload: ParsedUpload;
    /** `null` if the upload names no pairing, or one whose account was erased. */
    stampedPairing: PairingHistory | null;
    /** The kiosk's pairings around the set, oldest first. */
    timeline: PairingHistory[];
    now: Date;
}

export interface Assignment {
    recordedAt: Date;
    /** The set's pairing, or one for each user to ask. Empty if the set is refused. */
    pairings: PairingHistory[];
    /** Why the set is unconfirmed, or `null` if it is confirmed. */
    reason: UnconfirmedSetRow['reason'] | null;
}

const isOpenAt = (pairing: PairingHistory, instant: Date): boolean =>
    pairing.startedAt <= instant && instant < getClosingTime(pairing);

const isClearlyAfter = (instant: Date, reference: Date | null): boolean =>
    reference !== null && getElapsedMs(reference, instant) > READ_TOLERANCE_MS;

/** Returns `null` if the upload's time is missing, estimated or impossible. */
const getTrustedTime = ({
    upload,
    stampedPairing,
    timeline,
    now,
}: AssignmentContext): Date | null => {
    const { recordedAt, isTimeEstimated } = upload;
    if (!recordedAt || isTimeEstimated || isClearlyAfter(recordedAt, now)) return null;
    if (!stampedPairing) return recordedAt < now ? recordedAt : now;

    const { startedAt } = stampedPairing;
    if (!isClearlyAfter(startedAt, recordedAt)) return clampInstant(recordedAt, startedAt, now);
    // A kiosk that stamps a set when it ends names the pairing of a scan during that set.
    const isInReplacedPairing = timeline.some(
        (pairing) =>
            isOpenAt(pairing, recordedAt) &&
            (pairing.endReason === 'takeover' || pairing.endReason === 'replaced') &&
            getClosingTime(pairing) >= startedAt,
    );
    return isInReplacedPairing ? recordedAt : null;
};

const assignToOpenPairing = (pairing: PairingHistory, recordedAt: Date): Assignment => {
    const { unansweredSince } = pairing;
    const isUnattended =
        isPhoneAbsent(pairing, recordedAt) ||
        (unansweredSince !== null && unansweredSince <= recordedAt);
    return { recordedAt, pairings: [pairing], reason: isUnattended ? 'absent_phone' : null };
};

/** Whether a set at `recordedAt` cannot be from before the pairing was ended on purpose. */
const isClearlyAfterEnd = (pairing: PairingHistory, recordedAt: Date): boolean =>
    getPairingState(pairing, recordedAt) === 'ended' &&
    (getElapsedMs(getClosingTime(pairing), recordedAt) >= CLOCK_TOLERANCE_MS ||
        isClearlyAfter(recordedAt, pairing.endReadAt));

const assignByStampAndTime = (
    { timeline }: AssignmentContext,
    stampedPairing: PairingHistory,
    recordedAt: Date,
): Assignment => {
    const startedPairings = timeline.filter(({ startedAt }) => startedAt <= recordedAt);
    const ownPairing =
        startedPairings.findLast(({ userId }) => userId === stampedPairing.userId) ??
        stampedPairing;
    const hasJustEnded =
        getPairingState(ownPairing, recordedAt) === 'ended' &&
        !isClearlyAfter(recordedAt, ownPairing.endedAt) &&
        ownPairing.startedAt <= recordedAt;
    if (isOpenAt(ownPairing, recordedAt) || hasJustEnded) {
        return assignToOpenPairing(ownPairing, recordedAt);
    }

    const latestPairing = startedPairings.at(-1) ?? ownPairing;
    if (isOpenAt(latestPairing, recordedAt)) {
        return { recordedAt, pairings: [ownPairing, latestPairing], reason: 'other_pairing' };
    }
    const pairings = [...new Set([ownPairing, latestPairing])].filter(
        (pairing) => !isClearlyAfterEnd(pairing, recordedAt),
    );
    return { recordedAt, pairings, reason: 'closed_pairing' };
};

const assignByStamp = (
    { upload, timeline, now }: AssignmentContext,
    stampedPairing: PairingHistory,
): Assignment => {
    let ownPairing = stampedPairing;
    const laterPairings = timeline.filter(({ sequence }) => sequence > stampedPairing.sequence);
    for (const pairing of laterPairings) {
        if (ownPairing.endReason !== 'replaced' || pairing.workoutId !== ownPairing.workoutId) {
            break;
        }
        ownPairing = pairing;
    }

    const endedAt = getEndedAt(ownPairing, now);
    const estimate = upload.isTimeEstimated ? upload.recordedAt : null;
    const recordedAt = clampInstant(estimate ?? endedAt ?? now, stampedPairing.startedAt, now);
    if (!endedAt) return assignToOpenPairing(ownPairing, recordedAt);

    // The next user may have scanned the code that the offline kiosk still showed.
    const otherPairings = laterPairings.filter(({ userId }) => userId !== ownPairing.userId);
    return {
        recordedAt,
        pairings: [ownPairing, ...otherPairings.slice(0, 1)],
        reason: 'closed_pairing',
    };
};

const assignByTime = ({ timeline }: AssignmentContext, recordedAt: Date): Assignment => {
    const pairing = timeline.findLast(({ startedAt }) => startedAt <= recordedAt);
    if (pairing && isOpenAt(pairing, recordedAt)) return assignToOpenPairing(pairing, recordedAt);

    const isExpiryUnread =
        pairing &&
        getPairingState(pairing, recordedAt) === 'expired' &&
        !isClearlyAfter(recordedAt, pairing.endReadAt);
    return { recordedAt, pairings: isExpiryUnread ? [pairing] : [], reason: 'closed_pairing' };
};

const assignToRecentUsers = ({ upload, timeline, now }: AssignmentContext): Assignment => {
    const estimate = upload.isTimeEstimated ? upload.recordedAt : null;
    const pairingsByUser = new Map(timeline.map((pairing) => [pairing.userId, pairing]));
    return {
        recordedAt: clampInstant(estimate ?? now, timeline.at(0)?.startedAt ?? now, now),
        // A set that is stamped for an erased account, and has no time, is offered to nobody else.
        pairings: upload.pairingId ? [] : [...pairingsByUser.values()],
        reason: 'closed_pairing',
    };
};

/** Decides whose set an upload is, from its stamp and its time. */
export const assignSet = (context: AssignmentContext): Assignment => {
    const { stampedPairing } = context;
    const recordedAt = getTrustedTime(context);
    if (stampedPairing && recordedAt) {
        return assignByStampAndTime(context, stampedPairing, recordedAt);
    }
    if (stampedPairing) return assignByStamp(context, stampedPairing);
    return recordedAt ? assignByTime(context, recordedAt) : assignToRecentUsers(context);
};
