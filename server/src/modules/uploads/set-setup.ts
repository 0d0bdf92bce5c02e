import type { Exercise, Mode } from '@solemap/core';

import type { PairingSetup } from '../../db/schema';
import { resolveExercise } from '../pairings/lifecycle';
import type { StampedField } from '../pairings/setup';
import type { AssignmentContext } from './assignment';
import type { PairingHistory } from './repository';
import { getMeasuredLoadKg, isSameMass } from './weighed-mass';

/** A kiosk may round the load that it read, as a 32-bit float does. */
const LOAD_TOLERANCE_KG = 0.005;

export type SetSetup = PairingSetup & { mode: Mode; exercise: Exercise };

/** A pairing that was pending at `instant` gives the first setup that its user confirmed. */
const getSetupAt = (pairing: PairingHistory, instant: Date): PairingSetup =>
    pairing.changes.find(
        ({ changedAt, previousSetup }) => changedAt > instant && previousSetup.mode,
    )?.previousSetup ?? pairing;

/** The setups that the phone had replaced by `instant`, without the kiosk having read that. */
const listStaleSetups = ({ changes }: PairingHistory, instant: Date): PairingSetup[] =>
    changes
        .filter(({ changedAt, readAt }) => changedAt <= instant && (!readAt || readAt > instant))
        .map(({ previousSetup }) => previousSetup);

const isSameValue = (first: unknown, second: unknown): boolean =>
    typeof first === 'number' && typeof second === 'number'
        ? Math.abs(first - second) <= LOAD_TOLERANCE_KG
        : first === second;

const resolveSetupByTime = (
    { upload, stampedPairing }: AssignmentContext,
    pairing: PairingHistory,
    recordedAt: Date,
): SetSetup => {
    const setup = getSetupAt(pairing, recordedAt);
    const stampedSetup = stampedPairing ? getSetupAt(stampedPairing, recordedAt) : setup;
    const isOtherUsersStamp =
        upload.pairingId !== null && stampedPairing?.userId !== pairing.userId;
    const staleSetups = listStaleSetups(pairing, recordedAt);
    if (stampedPairing && stampedPairing.id !== pairing.id) {
        staleSetups.push(stampedSetup, ...listStaleSetups(stampedPairing, recordedAt));
    }

    const resolveField = <Field extends StampedField>(field: Field): PairingSetup[Field] => {
        const stamp = (upload[field] ?? null) as PairingSetup[Field] | null;
        // The phone has set nothing on a pairing that is still pending.
        if (!setup.mode) return stamp ?? stampedSetup[field];
        const isStale = staleSetups.some((staleSetup) => isSameValue(staleSetup[field], stamp));
        return stamp === null || isStale || isOtherUsersStamp ? setup[field] : stamp;
    };
    const mode = resolveField('mode') ?? 'squat';
    const exercise = resolveExercise(mode, resolveField('exercise'));
    return { ...setup, mode, exercise, loadKg: resolveField('loadKg') };
};

/** Returns the values of a set at `recordedAt`, if it belongs to `pairing`. */
export const resolveSetSetup = (
    context: AssignmentContext,
    pairing: PairingHistory,
    recordedAt: Date,
): SetSetup => {
    const { upload, timeline } = context;
    if (!upload.isTimeEstimated) return resolveSetupByTime(context, pairing, recordedAt);

    const userPairings = timeline.filter(({ userId }) => userId === pairing.userId);
    const estimatedPairing = userPairings.findLast(({ startedAt }) => startedAt <= recordedAt);
    const setup = resolveSetupByTime(context, estimatedPairing ?? pairing, recordedAt);
    const measuredLoadKg = getMeasuredLoadKg(upload.measurement, pairing.bodyWeightKg);
    if (measuredLoadKg === null) return setup;

    // The weighed load tells better than an estimated time which of the user's setups applied.
    const getErrorKg = ({ loadKg }: SetSetup): number => Math.abs(loadKg - measuredLoadKg);
    const userSetups = userPairings
        .flatMap((other) => [...other.changes.map(({ previousSetup }) => previousSetup), other])
        .filter((other): other is SetSetup => other.mode !== null);
    const [nearest] = [setup, ...userSetups.reverse()].sort(
        (first, second) => getErrorKg(first) - getErrorKg(second),
    );
    return isSameMass(nearest.loadKg, measuredLoadKg, nearest.loadKg) ? nearest : setup;
};
