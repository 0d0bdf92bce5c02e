import {
    convertFromKg,
    type ExportOptions,
    getLocalTimeMs,
    getSetVolumeKg,
    type Unit,
    ZONE_NAMES,
    type Zones,
} from '@solemap/core';

import type { ExportedSet } from './history';

export type Cell = string | number | boolean | null | undefined;
export type Columns = Record<string, (set: ExportedSet) => Cell>;

const createZoneColumns = (
    prefix: string,
    getShares: (set: ExportedSet) => Zones | null,
): Columns =>
    Object.fromEntries(
        ZONE_NAMES.map((zone) => [`${prefix}.${zone}`, (set) => getShares(set)?.[zone]]),
    );

/** A request without options gets exactly these, as programs may read them by position. */
const BASE_COLUMNS: Columns = {
    recordedAt: (set) => set.recordedAt.toISOString(),
    kioskName: (set) => set.kioskName,
    mode: (set) => set.mode,
    exercise: (set) => set.exercise,
    index: (set) => set.index,
    isWarmup: (set) => set.isWarmup,
    loadKg: (set) => set.loadKg,
    reps: (set) => set.reps,
    volumeKg: getSetVolumeKg,
    ...createZoneColumns('meanShares', (set) => set.analysis.meanShares),
    ...createZoneColumns('leftMeanShares', (set) => set.analysis.metrics.leftMeanShares),
    ...createZoneColumns('rightMeanShares', (set) => set.analysis.metrics.rightMeanShares),
    leftShare: (set) => set.analysis.metrics.leftShare,
    cogPathLength: (set) => set.analysis.metrics.cogPathLength,
    cogRangeX: (set) => set.analysis.metrics.cogRangeX,
    cogRangeY: (set) => set.analysis.metrics.cogRangeY,
    cogEllipseArea: (set) => set.analysis.metrics.cogEllipseArea,
    flags: (set) => set.analysis.flags.join(' '),
    coachNote: (set) => set.coachNote,
    sessionId: (set) => set.sessionId,
    setId: (set) => set.id,
};

const EXTENDED_COLUMNS: Columns = {
    tags: (set) => set.tags.join(', '),
    isExcludedFromTrends: (set) => set.isExcludedFromTrends,
    excludedRepIndexes: (set) => set.excludedRepIndexes.join(' '),
    missedRepCount: (set) => set.missedRepCount,
    ascentLeftShare: (set) => set.overview.ascentLeftShare,
    meanSpeedMps: (set) => set.overview.meanSpeedMps,
    measuredLoadKg: (set) => set.measuredLoadKg,
    systemMassKg: (set) => set.systemMassKg,
    bodyMassKg: (set) => set.bodyMassKg,
    zoneSource: (set) => set.zoneSource,
    hasSensorFault: (set) => set.hasSensorFault,
    utcOffsetMinutes: (set) => set.utcOffsetMinutes,
};

const createLocalTimeColumns = (timeZone: string): Columns => {
    const formatLocalTime = ({ recordedAt, utcOffsetMinutes }: ExportedSet): string => {
        const time = { recordedAt: recordedAt.toISOString(), utcOffsetMinutes };
        return new Date(getLocalTimeMs(time, timeZone)).toISOString();
    };
    return {
        localDate: (set) => formatLocalTime(set).slice(0, 10),
        localTime: (set) => formatLocalTime(set).slice(11, 19),
    };
};

const createMassColumns = (unit: Unit): Columns => {
    // Keeps a fractional plate, and drops the error of a conversion to kilograms and back.
    const convertMass = (kg: number): number => Number(convertFromKg(kg, unit).toFixed(3));
    return {
        load: (set) => convertMass(set.loadKg),
        volume: (set) => convertMass(getSetVolumeKg(set)),
        unit: () => unit,
    };
};

export const selectColumns = ({ decimalSeparator, unit, timeZone }: ExportOptions): Columns => ({
    ...(timeZone && createLocalTimeColumns(timeZone)),
    ...(unit && createMassColumns(unit)),
    ...BASE_COLUMNS,
    ...((decimalSeparator || unit || timeZone) && EXTENDED_COLUMNS),
});
