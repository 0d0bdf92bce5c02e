import type { EndReason, Mode } from '@solemap/core';

/** Times are seconds since the start of the test. */
interface ModelPairing {
    userIndex: number;
    kioskIndex: number;
    workoutIndex: number;
    mode: Mode | null;
    startedAt: number;
    heartbeatAt: number;
    phoneHeartbeatAt: number;
    endedAt: number | null;
    endReason: EndReason | null;
    isEndRead?: boolean;
    unansweredSince?: number;
}

interface ModelSet {
    pairing: ModelPairing;
    mode: Mode;
    recordedAt: number;
    loadKg: number;
}

/** The pairing and upload rules, restated without the server's code. Clock steps are >= 30 s. */
export class WorkoutModel {
    now = 0;
    pairings: ModelPairing[] = [];
    sets: ModelSet[] = [];

    getOpenPairings() {
        return this.pairings.filter(({ endReason }) => !endReason);
    }

    advanceTime(seconds: number) {
        this.now += seconds;
        for (const pairing of this.getOpenPairings()) {
            const expiresAt = pairing.heartbeatAt + 600;
            if (expiresAt <= this.now) this.endPairing(pairing, 'timeout', expiresAt);
        }
    }

    endPairing(pairing: ModelPairing, endReason: EndReason, endedAt = this.now) {
        if (!pairing.endReason) Object.assign(pairing, { endReason, endedAt });
    }

    scanKiosk(userIndex: number, kioskIndex: number, mode: Mode | null) {
        for (const pairing of this.getOpenPairings()) {
            if (pairing.userIndex === userIndex) this.endPairing(pairing, 'replaced');
            if (pairing.kioskIndex === kioskIndex) this.endPairing(pairing, 'takeover');
        }
        const previous = this.pairings.findLast((pairing) => pairing.userIndex === userIndex);
        const isContinued =
            previous?.kioskIndex === kioskIndex &&
            previous.endReason !== 'user' &&
            this.now - Number(previous.endedAt) < 1800;
        const pairing: ModelPairing = {
            userIndex,
            kioskIndex,
            workoutIndex: isContinued ? previous.workoutIndex : this.pairings.length,
            mode: mode ?? (isContinued && previous.endReason === 'replaced' ? previous.mode : null),
            startedAt: this.now,
            heartbeatAt: this.now,
            phoneHeartbeatAt: this.now,
            endedAt: null,
            endReason: null,
        };
        this.pairings.push(pairing);
        return pairing;
    }

    /** Returns the user's latest pairing. */
    pollWorkout(userIndex: number) {
        const pairing = this.pairings.findLast((candidate) => candidate.userIndex === userIndex);
        if (pairing && !pairing.endReason) {
            pairing.heartbeatAt = pairing.phoneHeartbeatAt = this.now;
        }
        return pairing;
    }

    /** Returns the kiosk's open pairing. */
    readKioskStatus(kioskIndex: number) {
        const pairing = this.pairings.findLast((candidate) => candidate.kioskIndex === kioskIndex);
        if (!pairing?.endReason) return pairing;
        pairing.isEndRead = true;
    }

    /** Returns the stamped user's pairing that a set at `reportedAt` would belong to. */
    findOwnPairing(timeline: ModelPairing[], reportedAt: number | undefined) {
        const { userIndex, workoutIndex } = timeline[0];
        const pairing =
            reportedAt === undefined
                ? timeline.find(
                      ({ endReason }, index) =>
                          endReason !== 'replaced' ||
                          timeline[index + 1]?.workoutIndex !== workoutIndex,
                  )
                : timeline.findLast(
                      (later) => later.userIndex === userIndex && later.startedAt <= reportedAt,
                  );
        return pairing as ModelPairing;
    }

    /** `reportedAt` is the start of `stamped`, the current time, or missing. */
    uploadSet(stamped: ModelPairing, reportedAt: number | undefined, loadKg: number) {
        const timeline = this.pairings
            .slice(this.pairings.indexOf(stamped))
            .filter(({ kioskIndex }) => kioskIndex === stamped.kioskIndex);
        const pairing = this.findOwnPairing(timeline, reportedAt);
        const recordedAt = reportedAt ?? this.now;
        const askUsers = (...pairings: (ModelPairing | undefined)[]) => {
            for (const asked of pairings) {
                if (asked && this.now - asked.phoneHeartbeatAt <= 3600) {
                    asked.heartbeatAt = this.now;
                }
            }
            return pairings.length > 0 ? 'unconfirmed' : 'refused';
        };

        if (pairing.endedAt !== null) {
            if (reportedAt === undefined) {
                return askUsers(
                    pairing,
                    timeline.find(({ userIndex }) => userIndex !== pairing.userIndex),
                );
            }
            if (recordedAt >= pairing.endedAt + (pairing.endReason === 'timeout' ? 0 : 6)) {
                return askUsers(
                    ...[pairing, ...timeline.slice(-1)].filter(
                        ({ endedAt, endReason, isEndRead }) =>
                            endedAt === null ||
                            endReason === 'timeout' ||
                            (!isEndRead && recordedAt < endedAt + 600),
                    ),
                );
            }
        }
        if (recordedAt - pairing.phoneHeartbeatAt > 600) pairing.unansweredSince ??= recordedAt;
        if (recordedAt >= (pairing.unansweredSince ?? Infinity)) return askUsers(pairing);

        pairing.heartbeatAt = this.now;
        const set = { pairing, mode: pairing.mode ?? stamped.mode ?? 'squat', recordedAt, loadKg };
        this.sets.push(set);
        return set;
    }

    deleteSets(sets: ModelSet[]) {
        this.sets = this.sets.filter((set) => !sets.includes(set));
    }

    /** Returns the sets of the session that holds `set`, by index. */
    getSessionSets({ pairing: { workoutIndex }, mode }: ModelSet) {
        return this.sets
            .filter((set) => set.pairing.workoutIndex === workoutIndex && set.mode === mode)
            .sort((first, second) => first.recordedAt - second.recordedAt);
    }

    listSessions(userIndex: number) {
        return this.sets
            .filter(
                (set) => set.pairing.userIndex === userIndex && this.getSessionSets(set)[0] === set,
            )
            .map((set) => ({
                mode: set.mode,
                endedAt: this.pairings.findLast(
                    ({ workoutIndex }) => workoutIndex === set.pairing.workoutIndex,
                )?.endedAt,
                sets: this.getSessionSets(set),
            }));
    }
}
