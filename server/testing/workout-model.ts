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
}

interface ModelSet {
    pairing: ModelPairing;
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
            mode,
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

    /** Returns the stored set, or `null` if the upload is refused. */
    uploadSet(pairing: ModelPairing, reportedAt: number | undefined, loadKg: number) {
        const { endedAt, endReason, kioskIndex } = pairing;
        const recordedAt = reportedAt ?? endedAt ?? this.now;
        const next = this.pairings
            .slice(this.pairings.indexOf(pairing) + 1)
            .find((later) => later.kioskIndex === kioskIndex);
        if (!pairing.mode || (next && recordedAt > next.startedAt + 5)) return null;
        if (endedAt === null) {
            if (this.now - pairing.phoneHeartbeatAt <= 3600) pairing.heartbeatAt = this.now;
        } else if (
            this.now > endedAt + 7 * 86_400 ||
            recordedAt > endedAt + (endReason === 'timeout' ? 3600 : 5)
        ) {
            return null;
        }
        const set = { pairing, recordedAt, loadKg };
        this.sets.push(set);
        return set;
    }

    deleteSets(sets: ModelSet[]) {
        this.sets = this.sets.filter((set) => !sets.includes(set));
    }

    /** Returns the sets of the session that holds `set`, by index. */
    getSessionSets({ pairing: { workoutIndex, mode } }: ModelSet) {
        return this.sets
            .filter(({ pairing }) => pairing.workoutIndex === workoutIndex && pairing.mode === mode)
            .sort((first, second) => first.recordedAt - second.recordedAt);
    }

    listSessions(userIndex: number) {
        return this.sets
            .filter(
                (set) => set.pairing.userIndex === userIndex && this.getSessionSets(set)[0] === set,
            )
            .map((set) => ({
                mode: set.pairing.mode,
                endedAt: this.pairings.findLast(
                    ({ workoutIndex }) => workoutIndex === set.pairing.workoutIndex,
                )?.endedAt,
                sets: this.getSessionSets(set),
            }));
    }
}
