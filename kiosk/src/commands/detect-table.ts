import {
    analyzeSet,
    getMean,
    type SetMeasurement,
    splitBalance,
    toFrameChannels,
} from '@solemap/core';

const HEADER = ['Set', 'Start', 'Reps', 'Mass', 'Mean rise', 'Left / right', 'Zones', 'Sensors'];

export const formatSetRow = (
    setNumber: number,
    startMs: number,
    measurement: SetMeasurement,
): string[] => {
    const { reps, frames, repBoundaries, systemMassKg, zoneSource, hasSensorFault } = measurement;
    const { metrics } = analyzeSet(toFrameChannels(frames), repBoundaries);
    const { left, right } = splitBalance(metrics.leftShare);
    const meanRiseM = getMean(repBoundaries.flatMap(({ displacementM }) => displacementM ?? []));
    return [
        `${setNumber}`,
        `${(startMs / 1000).toFixed(1)} s`,
        `${reps}`,
        `${systemMassKg?.toFixed(1)} kg`,
        `${Math.round(meanRiseM * 100)} cm`,
        [left, right].map((share) => Math.round((share ?? 0) * 100)).join(' / '),
        `${zoneSource}`,
        hasSensorFault ? 'fault' : 'ok',
    ];
};

export const formatSetTable = (setRows: string[][]): string => {
    const rows = [HEADER, ...setRows];
    const widths = HEADER.map((_, column) => Math.max(...rows.map((row) => row[column].length)));
    return rows
        .map((row) => row.map((cell, column) => cell.padStart(widths[column])).join('  '))
        .join('\n');
};
