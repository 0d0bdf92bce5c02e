import { sumValues } from '@solemap/core';

import type { PairingRow, SetContent } from '../../db/schema';
import { getFirstAbsenceStart } from '../pairings/lifecycle';
import { type ParsedUpload, roundToStoredPrecision } from './parse-upload';

const MASS_TOLERANCE_KG = 2;
const MASS_TOLERANCE_PER_LOAD_KG = 0.02;

type WeighedSet = Pick<
    SetContent,
    'recordedAt' | 'loadKg' | 'systemMassKg' | 'bodyMassKg' | 'hasSensorFault'
>;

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
const getReferenceMassKg = (
    pairing: PairingRow,
    confirmedSets: WeighedSet[],
): number | undefined => {
    const absenceStart = getFirstAbsenceStart(pairing);
    const masses = confirmedSets
        .filter((set) => getLifterMassKg(set) !== null)
        .sort((first, second) => first.recordedAt.getTime() - second.recordedAt.getTime())
        .filter(({ recordedAt }, index) => index === 0 || recordedAt <= absenceStart)
        .flatMap((set) => getLifterMassKg(set) ?? []);
    const distances = masses.map((mass) =>
        sumValues(masses.map((other) => Math.abs(other - mass))),
    );
    return masses[distances.indexOf(Math.min(...distances))];
};

/** Whether the lifter of `set` weighs the same as that of the workout's `confirmedSets`. */
export const hasSameLifterMass = (
    set: WeighedSet,
    pairing: PairingRow,
    confirmedSets: WeighedSet[],
): boolean => {
    const massKg = getLifterMassKg(set);
    const referenceMassKg = getReferenceMassKg(pairing, confirmedSets);
    if (massKg === null || referenceMassKg === undefined) return false;
    const toleranceKg = MASS_TOLERANCE_KG + MASS_TOLERANCE_PER_LOAD_KG * set.loadKg;
    return roundToStoredPrecision(Math.abs(massKg - referenceMassKg) - toleranceKg) <= 0;
};
