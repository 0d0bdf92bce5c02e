import { sumValues } from '@solemap/core';

import type { PairingRow } from '../../db/schema';
import { getFirstAbsenceStart, hasPhoneBeenAbsent } from '../pairings/lifecycle';
import type { WeighedSet } from '../unconfirmed-sets/repository';
import { type ParsedUpload, roundToStoredPrecision } from './parse-upload';

const MASS_TOLERANCE_KG = 2;
const MASS_TOLERANCE_PER_LOAD_KG = 0.02;

/** Whether two masses that were weighed under `loadKg` may be the same. */
export const isSameMass = (firstKg: number, secondKg: number, loadKg: number): boolean => {
    const toleranceKg = MASS_TOLERANCE_KG + MASS_TOLERANCE_PER_LOAD_KG * loadKg;
    return roundToStoredPrecision(Math.abs(firstKg - secondKg) - toleranceKg) <= 0;
};

export const getMeasuredLoadKg = (
    { systemMassKg, bodyMassKg, hasSensorFault }: ParsedUpload['measurement'],
    profileWeightKg: number | null,
): number | null => {
    const lifterMassKg = bodyMassKg ?? profileWeightKg;
    if (hasSensorFault || systemMassKg === null || lifterMassKg === null) return null;
    return Math.max(0, roundToStoredPrecision(systemMassKg - lifterMassKg));
};

const getLifterMassKg = ({
    loadKg,
    systemMassKg,
    bodyMassKg,
    hasSensorFault,
}: WeighedSet): number | null =>
    hasSensorFault ? null : (bodyMassKg ?? (systemMassKg === null ? null : systemMassKg - loadKg));

/**
 * Returns the most central mass of the sets that the phone attended, or else the first mass.
 * Later sets are no reference: a stranger's are confirmed for 10 minutes after the user leaves.
 */
const getReferenceMassKg = (pairing: PairingRow, workoutSets: WeighedSet[]): number | undefined => {
    const absenceStart = getFirstAbsenceStart(pairing);
    const masses = workoutSets
        .filter((set) => getLifterMassKg(set) !== null)
        .sort((first, second) => first.recordedAt.getTime() - second.recordedAt.getTime())
        .filter(({ recordedAt }, index) => index === 0 || recordedAt <= absenceStart)
        .flatMap((set) => getLifterMassKg(set) ?? []);
    const distances = masses.map((mass) =>
        sumValues(masses.map((other) => Math.abs(other - mass))),
    );
    return masses[distances.indexOf(Math.min(...distances))];
};

/** Compares the weight of the lifter of `set` with that in the user's `workoutSets`. */
export const compareLifterMass = (
    set: WeighedSet,
    pairing: PairingRow,
    workoutSets: WeighedSet[],
): 'same' | 'different' | 'unknown' => {
    const massKg = getLifterMassKg(set);
    const referenceMassKg = getReferenceMassKg(pairing, workoutSets);
    if (massKg === null || referenceMassKg === undefined) return 'unknown';
    if (isSameMass(massKg, referenceMassKg, set.loadKg)) return 'same';
    const hasUserConfirmedMass = workoutSets.some(
        (other) =>
            hasPhoneBeenAbsent(pairing, other.recordedAt) &&
            isSameMass(massKg, getLifterMassKg(other) ?? Infinity, set.loadKg),
    );
    return hasUserConfirmedMass ? 'unknown' : 'different';
};
