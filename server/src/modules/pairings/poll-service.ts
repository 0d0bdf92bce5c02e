import type { WorkoutPollQuery, WorkoutSnapshot } from '@solemap/core';

import type { Dependencies } from '../../dependencies';
import { hashText } from '../../secrets';
import { toTrainingSessions } from '../records/mappers';
import { recordPhoneHeartbeat, toPairing } from './lifecycle';
import type { LatestPairingRecord } from './repository';

interface PollService {
    /** Returns `null` if the snapshot still has the cursor `since` after `timeoutMs`. */
    pollWorkout(userId: string, query: WorkoutPollQuery): Promise<WorkoutSnapshot | null>;
    /** Makes every waiting and later poll time out at once. */
    stopWaiting(): void;
}

/** Covers every value of a snapshot that can change, without reading a session. */
const createCursor = (record: LatestPairingRecord | undefined, now: Date): string => {
    if (!record) return hashText('');
    const { workoutRevision, unconfirmedSetCount } = record;
    const pairing = { ...toPairing(record, now), lastHeartbeatAt: null };
    return hashText(JSON.stringify([pairing, workoutRevision, unconfirmedSetCount]));
};

export const createPollService = ({
    repositories,
    changeNotifier,
    clock,
}: Dependencies): PollService => {
    const readChangedSnapshot = async (
        userId: string,
        since: string | undefined,
    ): Promise<WorkoutSnapshot | null> => {
        const latest = await repositories.pairings.findLatestPairing(userId);
        const now = clock.now();
        const record = latest && (await recordPhoneHeartbeat(repositories, latest, now));
        const cursor = createCursor(record, now);
        if (cursor === since) return null;
        if (!record) return { cursor, pairing: null, sessions: [], unconfirmedSetCount: 0 };

        // Sessions are read after the cursor, so a write in between is sent twice and never missed.
        const sessions = await repositories.sessions.listWorkoutSessions(userId, record.workoutId);
        return {
            cursor,
            pairing: toPairing(record, now),
            sessions: toTrainingSessions(sessions, now),
            unconfirmedSetCount: record.unconfirmedSetCount,
        };
    };

    const timeoutHandlers = new Set<() => void>();
    let isStopped = false;

    return {
        stopWaiting: () => {
            isStopped = true;
            for (const handleTimeout of timeoutHandlers) handleTimeout();
        },

        pollWorkout: async (userId, { since, timeoutMs }) => {
            if (timeoutMs === 0 || isStopped) return readChangedSnapshot(userId, since);

            let resolveSignal: (isChange: boolean) => void = () => {};
            let isTimedOut = false;
            const unsubscribe = changeNotifier.subscribeToChanges(userId, () =>
                resolveSignal(true),
            );
            const handleTimeout = (): void => {
                isTimedOut = true;
                resolveSignal(false);
            };
            const timer = setTimeout(handleTimeout, timeoutMs);
            timeoutHandlers.add(handleTimeout);

            try {
                while (true) {
                    // Created before the read, so that a change during the read resolves it.
                    const signal = new Promise<boolean>((resolve) => (resolveSignal = resolve));
                    const snapshot = await readChangedSnapshot(userId, since);
                    if (snapshot || isTimedOut || !(await signal)) return snapshot;
                }
            } finally {
                clearTimeout(timer);
                timeoutHandlers.delete(handleTimeout);
                unsubscribe();
            }
        },
    };
};
